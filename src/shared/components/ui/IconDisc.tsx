import { View } from 'react-native';
import { TONES, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

export function IconDisc({ name, tone = 'lime' }: { name: IconName; tone?: Tone }) {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-full ${TONES[tone].tint}`}>
      <Icon name={name} size={20} tone={tone} />
    </View>
  );
}
