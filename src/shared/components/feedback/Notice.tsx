import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONES } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const VARIANTS = {
  info: { tone: 'muted', icon: 'information-circle-outline' },
  warning: { tone: 'yellow', icon: 'warning-outline' },
  error: { tone: 'red', icon: 'alert-circle-outline' },
} as const;

export function Notice({ variant = 'info', message }: { variant?: keyof typeof VARIANTS; message: string }) {
  const { tone, icon } = VARIANTS[variant];
  const urgent = variant !== 'info';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View className={`flex-row gap-2.5 rounded-xl p-3 ${TONES[tone].tint}`}>
      <Icon name={icon} tone={tone} />
      <Text role={urgent ? 'alert' : undefined} tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
