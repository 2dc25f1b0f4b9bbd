import maxBy from 'lodash/maxBy';
import type { GameBalance } from '@/domain/balances';
import { groupsOf } from '@/domain/groups';
import type { Game } from '@/domain/records';
import { nameKey } from '@/domain/wording';

/** Each distinct entry once, the most recently added first. */
export function earlierEntries(games: Game[], field: 'payer' | 'location', first = ''): string[] {
  const spellings = new Set([first, ...games.map((game) => game[field]).reverse()]);
  const byKey = new Map<string, string>();
  for (const spelling of spellings) if (!byKey.has(nameKey(spelling))) byKey.set(nameKey(spelling), spelling);
  byKey.delete('');
  return [...byKey.values()];
}

export const suggestionsFor = (entries: string[], typed: string) =>
  entries.filter((entry) => nameKey(entry).includes(nameKey(typed))).slice(0, 5);

type Assignment = Pick<Game, 'payer' | 'sport' | 'assignmentLevel'>;

/** Looks up the fee of the latest game with the same payer, sport and level. `balances` are oldest first. */
export function lastFees(balances: GameBalance[], exceptId: string | undefined) {
  // Grouped by the payer as spelled, so that opening the editor compares no names.
  const bySpelling = groupsOf(balances, ({ game }) => game.payer);

  return ({ payer, sport, assignmentLevel }: Assignment) => {
    const [payerKey, levelKey] = [nameKey(payer), nameKey(assignmentLevel)];
    const fits = ({ game }: GameBalance) =>
      game.sport === sport &&
      game.fee > 0 &&
      game.id !== exceptId &&
      nameKey(game.assignmentLevel) === levelKey;
    const latest = [...bySpelling].map(([spelling, group]) =>
      nameKey(spelling) === payerKey ? group.findLast(fits) : undefined,
    );
    return maxBy(latest, 'startMs')?.game.fee;
  };
}
