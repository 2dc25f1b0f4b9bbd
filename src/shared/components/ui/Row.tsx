import { View } from 'react-native';
import type { Tone } from '../../styles/theme';
import { Captions, type Lines } from './Captions';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Tappable } from './Tappable';
import { Text } from './Text';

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
    <Tappable
      role="button"
      testID={testID}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-2xl border border-raised bg-card p-3 active:bg-raised"
    >
      {icon && <IconDisc name={icon} tone={tone} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="rowTitle" className="grow basis-32">
            {title}
          </Text>
          {figure !== undefined && (
            <Text variant="cardTitle" tone={tone} tabular>
              {figure}
            </Text>
          )}
        </View>
        <Captions lines={details} />
      </View>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}
