import type { Game } from '@/domain/records';
import type { CalledOff, GameTexts } from '../types';

/** What a feed or file says of a game. */
export interface Sighting extends GameTexts {
  startAt: string;
  calledOff?: CalledOff;
}

/** The title holds a line each for home, away, level and the word that called the game off. */
export const asLastSeen = (row: Sighting): NonNullable<Game['lastSeen']> => ({
  startAt: row.startAt,
  location: row.location,
  title: [row.homeTeam, row.awayTeam, row.assignmentLevel, row.calledOff ?? ''].join('\n'),
});

export function lastSighting({ lastSeen }: Game): Sighting | undefined {
  if (!lastSeen) return undefined;
  const [homeTeam = '', awayTeam = '', assignmentLevel = '', word] = lastSeen.title.split('\n');
  const calledOff = word === 'canceled' || word === 'postponed' ? word : undefined;
  return {
    startAt: lastSeen.startAt,
    location: lastSeen.location,
    homeTeam,
    awayTeam,
    assignmentLevel,
    calledOff,
  };
}
