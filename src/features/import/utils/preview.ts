import { calendarDateOf, compareDates } from '@/domain/calendar';
import type { ImportPlan, Move } from '@/domain/changes/imports';
import { MAX_IMPORT_ROWS } from '@/domain/limits';
import type { Game } from '@/domain/records';
import { isAhead } from '@/domain/status';
import { pluralize, joinWithDots, nameKey } from '@/domain/wording';
import type { ImportRow } from '../types';
import { matchGames, minuteOf, type Match } from './matchGames';

export interface PreviewLine {
  /** The row's index in its file. */
  key: number;
  row: ImportRow;
  /** Only a new line starts ticked. One that is `waiting` is new, but past the cap. */
  standing: 'new' | 'waiting' | 'duplicate' | 'changed' | 'questioned' | 'unreadable';
  stored?: Game;
  /** What ticking does instead of adding a game. */
  move?: Move;
}

const dayOf = (startAt: string) => calendarDateOf(new Date(startAt));

/** What a row leaves open does not undo the time or place that the user filled in. */
function moveOf(game: Game, startAt: string, { timeGiven, location }: ImportRow): Move | undefined {
  const sameTime = timeGiven
    ? minuteOf(startAt) === minuteOf(game.startAt)
    : dayOf(startAt) === dayOf(game.startAt);
  const samePlace = location === '' || nameKey(location) === nameKey(game.location);
  if (sameTime && samePlace) return undefined;
  return {
    id: game.id,
    startAt: sameTime ? game.startAt : startAt,
    location: samePlace ? game.location : location,
  };
}

function lineFor(key: number, row: ImportRow, match: Match | undefined): PreviewLine {
  if (row.startAt === null) return { key, row, standing: 'unreadable' };
  if (!match) return { key, row, standing: row.objection ? 'questioned' : 'new' };
  const stored = match.game;
  const move = match.tracked && !row.objection ? moveOf(stored, row.startAt, row) : undefined;
  if (!move) return { key, row, stored, standing: 'duplicate' };
  return { key, row, stored, standing: 'changed', move: isAhead(stored.status) ? move : undefined };
}

/** Earliest first, after the rows that cannot be read. */
export function previewLines(rows: ImportRow[], games: Game[]): PreviewLine[] {
  const matches = matchGames(rows, games);
  const lines = rows
    .map((row, key) => lineFor(key, row, matches.get(row)))
    .sort((a, b) => compareDates(a.row.startAt ?? '', b.row.startAt ?? ''));
  const pastTheCap = lines.filter(({ standing }) => standing === 'new').slice(MAX_IMPORT_ROWS);
  for (const line of pastTheCap) line.standing = 'waiting';
  return lines;
}

export const startsTicked = ({ standing }: PreviewLine) => standing === 'new';

export function previewSummary(lines: PreviewLine[]): string {
  function tally(standings: PreviewLine['standing'][], one: string, many = one) {
    const count = lines.filter(({ standing }) => standings.includes(standing)).length;
    return count > 0 && pluralize(count, one, many);
  }
  return joinWithDots(
    tally(['new', 'waiting'], 'new'),
    tally(['duplicate'], 'duplicate', 'duplicates'),
    tally(['changed'], 'changed'),
    tally(['questioned'], 'to check'),
    tally(['unreadable'], 'unreadable'),
  );
}

export function changesFor(ticked: PreviewLine[]): Pick<ImportPlan, 'additions' | 'moves'> {
  return {
    moves: ticked.flatMap(({ move }) => move ?? []),
    additions: ticked.flatMap(({ row, move }) => {
      const { startAt, homeTeam, awayTeam, location, assignmentLevel, notes, externalUid } = row;
      if (move || startAt === null) return [];
      return { startAt, homeTeam, awayTeam, location, assignmentLevel, notes, externalUid };
    }),
  };
}
