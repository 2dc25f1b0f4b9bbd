import { View } from 'react-native';
import type { GameStatus } from '@/domain/records';
import { STATUS_NAMES } from '@/domain/wording';
import { TONES, type Tone } from '../../styles/theme';
import { Text } from '../ui/Text';

// Green and yellow are kept for money.
const STATUS_TONES: Record<GameStatus, Tone> = {
  scheduled: 'blue',
  completed: 'lime',
  postponed: 'muted',
  suspended: 'cyan',
  canceled: 'red',
};

export function StatusWord({ status }: { status: GameStatus }) {
  const tone = STATUS_TONES[status];
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${TONES[tone].fill}`} />
      <Text variant="label" tone={tone}>
        {STATUS_NAMES[status]}
      </Text>
    </View>
  );
}
