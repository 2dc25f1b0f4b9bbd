import { seasonName, type Season } from '@/domain/season';
import { formatSeasonRange } from '../../utils/formatDate';
import { PeriodStepper } from './PeriodStepper';

export function SeasonStepper({ season, onChange }: { season: Season; onChange: (season: Season) => void }) {
  return (
    <PeriodStepper
      period="season"
      title={`Season ${seasonName(season)}`}
      caption={formatSeasonRange(season)}
      onStep={(by) => onChange(season + 12 * by)}
    />
  );
}
