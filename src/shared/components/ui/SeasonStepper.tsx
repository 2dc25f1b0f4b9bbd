import { View } from 'react-native';
import { seasonName, type Season } from '@/domain/season';
import { formatSeasonRange } from '../../utils/formatDate';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function SeasonStepper({ season, onChange }: { season: Season; onChange: (season: Season) => void }) {
  return (
    <View className="flex-row items-center rounded-xl border border-raised bg-card p-1.5">
      <IconButton label="Previous season" icon="chevron-back" onPress={() => onChange(season - 12)} />
      <View className="flex-1" aria-live="polite">
        <Text variant="strong" className="text-center uppercase tracking-[1.2px]">
          Season {seasonName(season)}
        </Text>
        <Text variant="caption" tone="faint" className="text-center">
          {formatSeasonRange(season)}
        </Text>
      </View>
      <IconButton label="Next season" icon="chevron-forward" onPress={() => onChange(season + 12)} />
    </View>
  );
}
