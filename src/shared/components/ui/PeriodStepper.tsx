import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** As in "Previous year". */
  period: string;
  title: string;
  caption: string;
  onStep: (by: -1 | 1) => void;
}

export function PeriodStepper({ period, title, caption, onStep }: Props) {
  return (
    <View className="flex-row items-center rounded-xl border border-raised bg-card p-1.5">
      <IconButton repeats label={`Previous ${period}`} icon="chevron-back" onPress={() => onStep(-1)} />
      <View className="flex-1" aria-live="polite">
        <Text variant="strong" className="text-center uppercase tracking-[1.2px]">
          {title}
        </Text>
        <Text variant="caption" tone="faint" className="text-center">
          {caption}
        </Text>
      </View>
      <IconButton repeats label={`Next ${period}`} icon="chevron-forward" onPress={() => onStep(1)} />
    </View>
  );
}
