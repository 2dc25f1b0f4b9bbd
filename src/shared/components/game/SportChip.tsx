import type { SportCode } from '@/domain/records';
import { sportOf } from '@/domain/sports';
import { Chip } from '../ui/Chip';
import { SportIcon } from './SportIcon';

export function SportChip({
  sport,
  chosen,
  onPress,
}: {
  sport: SportCode;
  chosen: boolean;
  onPress: () => void;
}) {
  return (
    <Chip
      label={sportOf(sport).name}
      chosen={chosen}
      onPress={onPress}
      icon={<SportIcon sport={sport} tone={chosen ? 'page' : 'muted'} />}
    />
  );
}
