// What is compared when asking whether a row and a game are one assignment.
import { calendarDateOf, MINUTE_MS } from '@/domain/calendar';
import { nameKey } from '@/domain/wording';
import type { DatedRow, ImportRow } from '../types';
import type { Sighting } from './lastSeen';

const OPEN_NAME = /^(tb[acd]|\?+|-+)$/;

/** Empty for a name that is left open. */
export function knownName(name: string): string {
  const key = nameKey(name);
  return key.length <= 3 && OPEN_NAME.test(key) ? '' : key;
}

export const isDated = (row: ImportRow): row is DatedRow => row.startAt !== null;

export const minuteOf = (startAt: string) => Math.floor(Date.parse(startAt) / MINUTE_MS);

export const dayOfMinute = (minute: number) => calendarDateOf(minute * MINUTE_MS);

export function traitsOf({ startAt, homeTeam, awayTeam, assignmentLevel, location }: Sighting) {
  const home = knownName(homeTeam);
  const away = knownName(awayTeam);
  return {
    minute: minuteOf(startAt),
    names: home && away ? [home, away] : home || away ? [home || away] : [],
    // A game typed with home and away the other way round is still that game.
    teams: home < away ? `${home}\n${away}` : `${away}\n${home}`,
    level: nameKey(assignmentLevel),
    location: knownName(location),
  };
}

export type Traits = ReturnType<typeof traitsOf>;
