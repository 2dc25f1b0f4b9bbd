import type { GameBalance } from '@/domain/balances';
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

const keyOf = ({ payer, sport, assignmentLevel }: Assignment) =>
  `${sport} ${nameKey(payer)} ${nameKey(assignmentLevel)}`;

/** Looks up the fee of the latest game with the same payer, sport and level. `balances` are oldest first. */
export function lastFees(balances: GameBalance[], exceptId: string | undefined) {
  const fees = new Map<string, number>();
  for (const { game } of balances) if (game.fee > 0 && game.id !== exceptId) fees.set(keyOf(game), game.fee);
  return (assignment: Assignment) => fees.get(keyOf(assignment));
}
