import type { ImportPlan } from '@/domain/changes/imports';
import { pluralize, joinWithDots } from '@/domain/wording';
import { formatTime, formatWeekdayAndDay } from '@/shared/utils/formatDate';
import type { PreviewLine } from './preview';

export function dayAndTime(instant: string): string {
  const moment = new Date(instant);
  return `${formatWeekdayAndDay(moment)}, ${formatTime(moment)}`;
}

/** Why a line starts unticked. */
export function reasonOf({ row, standing, stored, move }: PreviewLine): string | undefined {
  if (standing === 'waiting') return 'Left for the next import';
  if (!stored) return row.objection;
  if (standing === 'duplicate') return joinWithDots('Duplicate', row.objection);
  const was = joinWithDots(dayAndTime(stored.startAt), stored.location);
  const effect = move ? 'Tick to update it.' : `It is ${stored.status}, so ticking adds another game.`;
  return `Changed from ${was}. ${effect}`;
}

export function outcomeOf(
  { additions, moves }: Pick<ImportPlan, 'additions' | 'moves'>,
  left: number,
): string {
  return joinWithDots(
    additions.length > 0 && `${pluralize(additions.length, 'game')} imported`,
    moves.length > 0 && `${pluralize(moves.length, 'game')} updated`,
    left > 0 && `${left} left for the next import`,
  );
}
