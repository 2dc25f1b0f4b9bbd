// Version 1 is version 2 less what this file adds. It is frozen: the format 1 fixtures pin it.
import { clockTimeOf, FIRST_DATE, isInstant, LAST_DATE, localMoment } from './calendar';
import type { Unchecked } from './checkRecords';

type Entry = Record<string, unknown>;

/** Version 1 could save a start in the UTC year 10000 or 0999, and then not read it. */
function readableStart(startAt: unknown) {
  if (typeof startAt !== 'string' || isInstant(startAt) || !/^(\+010000|0999)-/.test(startAt)) return startAt;
  const start = new Date(startAt);
  if (Number.isNaN(start.getTime())) return startAt;
  return localMoment(start.getTime() > 0 ? LAST_DATE : FIRST_DATE, clockTimeOf(start)).toISOString();
}

function upgradeGame(game: Entry): Entry {
  const startAt = readableStart(game.startAt);
  return { ...game, startAt, postponedFrom: game.status === 'postponed' ? startAt : null, lastSeen: null };
}

const each = (list: unknown, upgrade: (entry: Entry) => Entry) =>
  Array.isArray(list) ? list.map((entry) => upgrade(entry ?? {})) : list;

/** The one way from version 1 records to version 2. It refuses nothing: the result is checked as usual. */
export const upgradeFromVersion1 = (records: Unchecked): Unchecked => ({
  ...records,
  games: each(records.games, upgradeGame),
  adjustments: [],
  feeds: each(records.feeds, (feed) => ({ ...feed, importedUids: [] })),
});
