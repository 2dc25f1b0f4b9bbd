import type { Update } from '@/domain/changes/imports';
import { groupsOf } from '@/domain/groups';
import { MAX_IMPORT_ROWS } from '@/domain/limits';
import type { Feed, Game, Records } from '@/domain/records';
import { isAhead, wasPlayed } from '@/domain/status';
import type { DatedRow, ImportRow } from '../types';
import { assignersChanges, missingMoney } from './gameChanges';
import { asLastSeen } from './lastSeen';
import { matchGames, type Match } from './matchGames';
import { withRepeatsMarked } from './repeats';
import { isDated } from './traits';

export interface PreviewLine {
  row: ImportRow;
  /** A `doubtful` line would change a stored game, but may be another game. One `waiting` is past the cap. */
  standing:
    'new' | 'changed' | 'doubtful' | 'waiting' | 'duplicate' | 'deleted' | 'questioned' | 'unreadable';
  stored?: Game;
  /** What ticking does instead of adding a game. */
  update?: Update;
  /** Makes a duplicate follow this row from now on. */
  tie?: Update;
}

/** The records besides the games, and the feed if the rows come from one. */
export type Surroundings = Partial<Pick<Records, 'feeds' | 'payments' | 'adjustments'>> & { feed?: Feed };

function lineMaker(games: Game[], { feed, feeds = [], payments = [], adjustments = [] }: Surroundings) {
  const importedUids = new Set(feed?.importedUids);
  const othersUids = new Set(feeds.flatMap(({ id, importedUids: uids }) => (id === feed?.id ? [] : uids)));
  const heldUids = new Set(feed && games.map(({ externalUid }) => externalUid));
  let paidGames: Set<string> | undefined;
  const hasPayments = ({ id }: Game) => (paidGames ??= new Set(payments.map(({ gameId }) => gameId))).has(id);
  const hasCancellationFee = ({ id }: Game) =>
    adjustments.some(({ gameId, kind }) => gameId === id && kind === 'cancellation_fee');

  /** A game that another feed keeps up to date must not lose its tie to that feed. */
  function tieFor(game: Game, row: DatedRow): Partial<Game> | undefined {
    const uid = game.externalUid;
    const anothers = othersUids.has(uid ?? '') || (!feed && feeds.length > 0 && game.source === 'feed');
    if (uid && uid !== row.externalUid && anothers) return undefined;
    return { externalUid: row.externalUid ?? uid, lastSeen: asLastSeen(row) };
  }

  const isTied = ({ externalUid, lastSeen }: Game, tie: Partial<Game>) =>
    externalUid === tie.externalUid &&
    JSON.stringify(lastSeen) === JSON.stringify(tie.lastSeen) &&
    (!feed || !externalUid || importedUids.has(externalUid));

  function matchedLine(row: DatedRow, match: Match): PreviewLine {
    const { game } = match;
    const tie = tieFor(game, row);
    const money = missingMoney(game, row, !!row.money && hasPayments(game));
    const changes = { ...money.fields, ...assignersChanges(match, row, !!tie) };
    const questioned = !!row.objection && !row.calledOff;
    if (Object.keys(changes).length === 0 && !money.payment) {
      const needed = tie && !questioned && match.by !== 'guess' && !isTied(game, tie);
      return {
        row,
        stored: game,
        standing: 'duplicate',
        tie: needed ? { id: game.id, fields: tie } : undefined,
      };
    }
    const doubtful =
      questioned ||
      (changes.startAt && (match.by === 'guess' || wasPlayed(game.status))) ||
      (game.status === 'canceled' && changes.status && hasCancellationFee(game));
    const update = { id: game.id, fields: { ...changes, ...tie }, payment: money.payment };
    return { row, stored: game, standing: doubtful ? 'doubtful' : 'changed', update };
  }

  return {
    ownUids: new Set([...importedUids].filter((uid) => !othersUids.has(uid))),
    lineFor(row: ImportRow, match: Match | undefined): PreviewLine {
      if (!isDated(row)) return { row, standing: 'unreadable' };
      if (match) return matchedLine(row, match);
      if (row.objection) return { row, standing: 'questioned' };
      const uid = row.externalUid;
      return { row, standing: uid && importedUids.has(uid) && !heldUids.has(uid) ? 'deleted' : 'new' };
    },
  };
}

export const startsTicked = ({ standing }: PreviewLine) => standing === 'new' || standing === 'changed';

/** Most files are in order already, and sorting by a function is slow on a phone. */
function earliestFirst(rows: ImportRow[]): ImportRow[] {
  const inOrder = rows.every((row, index) => (rows[index - 1]?.startAt ?? '') <= (row.startAt ?? ''));
  if (inOrder) return rows;
  const byStart = groupsOf(rows, ({ startAt }) => startAt ?? '');
  return [...byStart.keys()].sort().flatMap((startAt) => byStart.get(startAt) ?? []);
}

/** Changes first, then the rows that cannot be read, then the rest; each earliest first. */
export function previewLines(fileRows: ImportRow[], games: Game[], around: Surroundings = {}): PreviewLine[] {
  const rows = withRepeatsMarked(fileRows);
  const { ownUids, lineFor } = lineMaker(games, around);
  const matches = matchGames(rows.filter(isDated), games, ownUids, Date.now());
  const byStart = earliestFirst(rows).map((row) => lineFor(row, matches.get(row)));
  const lines = byStart.filter(({ update }) => update).concat(byStart.filter(({ update }) => !update));
  for (const line of lines.filter(startsTicked).slice(MAX_IMPORT_ROWS)) line.standing = 'waiting';
  return lines;
}

/** Future games that the feed brought in and no longer lists. */
export function gamesGoneFrom(feed: Feed, lines: PreviewLine[], games: Game[]): Game[] {
  const gone = new Set<string | null>(feed.importedUids);
  for (const { row } of lines) gone.delete(row.externalUid);
  const matched = new Set(lines.map(({ stored }) => stored));
  const now = Date.now();
  return games.filter(
    (game) =>
      gone.has(game.externalUid) &&
      !matched.has(game) &&
      isAhead(game.status) &&
      Date.parse(game.startAt) > now,
  );
}
