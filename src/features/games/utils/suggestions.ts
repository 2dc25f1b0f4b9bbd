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
