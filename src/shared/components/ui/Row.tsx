import { Pressable, View } from 'react-native';
import type { Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { TitledLines, type Lines } from './TitledLines';

interface Props {
  title: string;
  onPress: () => void;
  icon?: IconName;
  details?: Lines;
  figure?: string;
  tone?: Tone;
  testID?: string;
}

/** The compact card that every list but the games' is made of. */
export function Row({ title, onPress, icon, details, figure, tone, testID }: Props) {
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 rounded-2xl border border-raised bg-card p-3 active:bg-raised"
    >
      {icon && <IconDisc name={icon} tone={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="grow basis-32">
          <TitledLines title={title} details={details} />
        </View>
        {figure !== undefined && (
          <Text variant="cardTitle" tone={tone} tabular>
            {figure}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={16} />
    </Pressable>
  );
}
