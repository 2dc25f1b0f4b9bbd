import groupBy from 'lodash/groupBy';
import { gameTitle } from '../wording';
import type { Outcome, SkipReason } from './manyGames';

const NAMED_PER_REASON = 2;

const REASONS: Record<SkipReason, (count: number) => string> = {
  completed: (count) => `Skipped ${count} already completed`,
  postponed: (count) => `Skipped ${count} postponed`,
  canceled: (count) => `Skipped ${count} canceled`,
  notStarted: (count) => `Skipped ${count} not started yet`,
  volunteer: (count) => `Skipped the fee of ${count} marked volunteer`,
  noHomeTeam: (count) => `Skipped the payer of ${count} with no home team`,
  noFee: (count) => `Skipped ${count} with no fee`,
  nothingOwed: (count) => `Skipped ${count} with nothing left to pay`,
};

/** Follows `headline` with a sentence for each reason, which names the first games and counts the rest. */
export function describeOutcome(headline: string, { skipped }: Pick<Outcome, 'skipped'>): string {
  if (skipped.length === 0) return headline;
  const sentences = Object.entries(groupBy(skipped, 'reason')).map(([reason, games]) => {
    const names = games.slice(0, NAMED_PER_REASON).map(({ game }) => gameTitle(game));
    const more = games.length > names.length ? ` and ${games.length - names.length} more` : '';
    return `${REASONS[reason as SkipReason](games.length)}: ${names.join(', ')}${more}.`;
  });
  return [`${headline}.`, ...sentences].join(' ');
}
