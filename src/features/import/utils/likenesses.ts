// The ways in which a row and a stored game can be one assignment.
import { DAY_MS, MINUTE_MS } from '@/domain/calendar';
import type { Game } from '@/domain/records';
import { wasPlayed } from '@/domain/status';
import type { DatedRow } from '../types';
import { dayOfMinute, type Traits } from './traits';

export interface RowTraits extends Traits {
  row: DatedRow;
}

/** A game as it stands, or as its source last described it. */
export interface GameTraits extends Traits {
  game: Game;
}

export const SHARINGS = ['uid', 'minute', 'teams'] as const;

export interface Likeness {
  /** By UID, by start and teams, or only a likely move. */
  by: 'uid' | 'start' | 'guess';
  /** What the two share before `fits` is asked. */
  sharing: (typeof SHARINGS)[number];
  fits: (row: RowTraits, game: GameTraits) => boolean;
}

/** The UIDs that the feed being read, and no other, has brought in. */
type OwnUids = ReadonlySet<string>;

// A game number or a row count, which every league and every season uses again.
const COUNTER = /^(#|\d{1,6}$)/;
const DAY_MINUTES = DAY_MS / MINUTE_MS;
const SEASON_MINUTES = 180 * DAY_MINUTES;

const sameUid = ({ row }: RowTraits, { game }: GameTraits) =>
  !!row.externalUid && row.externalUid === game.externalUid;
const samePlace = (a: Traits, b: Traits) => a.location !== '' && a.location === b.location;
const sameTeams = (a: Traits, b: Traits) =>
  a.teams === b.teams && (a.names.length === 2 || a.location === b.location);
const sameDetails = (a: Traits, b: Traits) => a.level === b.level && a.location === b.location;
const sharesTeam = (a: Traits, b: Traits) => a.names.some((name) => b.names.includes(name));
const sameDay = (a: Traits, b: Traits) =>
  Math.abs(a.minute - b.minute) < 2 * DAY_MINUTES && dayOfMinute(a.minute) === dayOfMinute(b.minute);

/** At one time and place, a team was filled in or replaced. */
function retitled(a: RowTraits, b: Traits) {
  if (!a.row.timeGiven || a.teams === b.teams) return false;
  if (a.names.length === 0 || b.names.length === 0) return samePlace(a, b);
  return sharesTeam(a, b) && (samePlace(a, b) || a.location === '' || b.location === '');
}

/** A counter ties a row to a game only if something else agrees, or this very feed gave it out. */
export const byUid = (ownUids: OwnUids): Likeness => ({
  by: 'uid',
  sharing: 'uid',
  fits(a, b) {
    const uid = a.row.externalUid ?? '';
    if (!COUNTER.test(uid) || ownUids.has(uid)) return true;
    if (Math.abs(a.minute - b.minute) > SEASON_MINUTES) return false;
    if (sharesTeam(a, b)) return a.teams === b.teams || a.names.length !== b.names.length || sameDay(a, b);
    return samePlace(a, b) && (sameDay(a, b) || (b.names.length === 0 && a.level === b.level));
  },
});

/** Closest first, so that a loose likeness never takes a game that another row matches exactly. */
export function firmLikenesses(rows: RowTraits[], ownUids: OwnUids): Likeness[] {
  const listed = new Set(rows.map(({ row, teams }) => row.externalUid && `${row.externalUid}\n${teams}`));
  const lostItsRow = ({ game, teams }: GameTraits) => !listed.has(`${game.externalUid}\n${teams}`);
  const credible = byUid(ownUids).fits;
  const sameGame = (a: Traits, b: Traits) =>
    a.teams === b.teams && (a.names.length > 0 || a.level === b.level);
  return [
    {
      by: 'uid',
      sharing: 'minute',
      fits: (a, b) => sameUid(a, b) && a.teams === b.teams && sameDetails(a, b),
    },
    { by: 'uid', sharing: 'minute', fits: (a, b) => sameUid(a, b) && a.teams === b.teams },
    // Before a UID at another time, or numbers that all shifted by one would move a doubleheader.
    { by: 'start', sharing: 'minute', fits: (a, b) => sameTeams(a, b) && sameDetails(a, b) && lostItsRow(b) },
    { by: 'uid', sharing: 'uid', fits: (a, b) => sameGame(a, b) && credible(a, b) },
    { by: 'start', sharing: 'minute', fits: (a, b) => sameTeams(a, b) && sameDetails(a, b) },
    { by: 'start', sharing: 'minute', fits: sameTeams },
    { by: 'uid', sharing: 'minute', fits: (a, b) => sameUid(a, b) && credible(a, b) },
    { by: 'start', sharing: 'minute', fits: retitled },
  ];
}

/** A game of this feed, not yet played, whose teams turn up under another UID. */
export const reissued = (ownUids: OwnUids, now: number): Likeness => ({
  by: 'guess',
  sharing: 'teams',
  fits: ({ names }, { game, minute }) =>
    names.length > 0 &&
    ownUids.has(game.externalUid ?? '') &&
    (game.status === 'postponed' || (!wasPlayed(game.status) && minute * MINUTE_MS > now)),
});

export const SAME_DAY: Likeness = { by: 'guess', sharing: 'teams', fits: sameDay };
