import { View } from 'react-native';
import { chosenState } from './Chip';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  onPress: () => void;
  detail?: string;
  icon?: IconName;
  /** Left out when a tap acts at once. */
  chosen?: boolean;
}

export function ChoiceRow({ title, onPress, detail, icon, chosen }: Props) {
  return (
    <Tappable
      role="button"
      {...(chosen === undefined ? null : chosenState(chosen))}
      onPress={onPress}
      className={`min-h-[54px] flex-row items-center gap-3 rounded-2xl border p-3.5 active:opacity-80 ${
        chosen ? 'border-lime bg-lime/10' : 'border-raised bg-raised'
      }`}
    >
      {icon && <Icon name={icon} size={22} tone={chosen ? 'lime' : 'muted'} />}
      <View className="flex-1">
        <Text variant="strong" tone={chosen ? 'lime' : 'white'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {chosen && <Icon name="checkmark-circle" tone="lime" />}
    </Tappable>
  );
}
