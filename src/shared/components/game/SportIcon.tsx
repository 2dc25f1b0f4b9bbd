import type { SportCode } from '@/domain/records';
import { SPORT_DRAWINGS } from '../../styles/drawings';
import { colors, type Tone } from '../../styles/theme';
import { Outline } from '../ui/Outline';

export function SportIcon({
  sport,
  size = 18,
  tone = 'lime',
}: {
  sport: SportCode;
  size?: number;
  tone?: Tone;
}) {
  return <Outline path={SPORT_DRAWINGS[sport]} size={size} color={colors[tone]} />;
}
