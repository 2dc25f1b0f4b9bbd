import { DAY_MS } from '@/domain/calendar';
import type { Game } from '@/domain/records';
import type { DatedRow, ImportRow } from '../types';
import { lastSighting } from './lastSeen';
import {
  byUid,
  firmLikenesses,
  reissued,
  SAME_DAY,
  SHARINGS,
  type GameTraits,
  type Likeness,
  type RowTraits,
} from './likenesses';
import { traitsOf, type Traits } from './traits';

export interface Match {
  game: Game;
  by: Likeness['by'];
}

type Index = Map<string | number | null, GameTraits[]>;

/** Unless both teams are named, the place and level tell games apart. */
const teamsKey = ({ names, teams, location, level }: Traits) =>
  names.length === 2 ? teams : `${teams}\n${location}\n${level}`;

function file(index: Index, key: string | number, traits: GameTraits) {
  const filed = index.get(key);
  if (filed) filed.push(traits);
  else index.set(key, [traits]);
}

function indexesOf(games: Game[]) {
  const indexes: Record<Likeness['sharing'], Index> = { uid: new Map(), minute: new Map(), teams: new Map() };
  for (const game of games) {
    const seen = lastSighting(game);
    for (const sighting of seen ? [seen, game] : [game]) {
      const traits = Object.assign(traitsOf(sighting), { game });
      if (game.externalUid) file(indexes.uid, game.externalUid, traits);
      file(indexes.minute, traits.minute, traits);
      file(indexes.teams, teamsKey(traits), traits);
    }
  }
  return indexes;
}

const keyOf = (traits: RowTraits, sharing: Likeness['sharing']) =>
  sharing === 'uid' ? traits.row.externalUid : sharing === 'minute' ? traits.minute : teamsKey(traits);

type Placed = Pick<Game, 'startAt' | 'externalUid'> & Partial<Pick<Game, 'lastSeen'>>;

const dayNumber = (startAt: string) => Math.floor(Date.parse(startAt) / DAY_MS);

/** Whether something shares a UID with one of these, or starts within a day of it. Years of games do neither. */
function nearAnyOf(items: Placed[]) {
  const uids = new Set(items.map(({ externalUid }) => externalUid));
  const days = new Set(items.map(({ startAt }) => dayNumber(startAt)));
  for (const { lastSeen } of items) if (lastSeen) days.add(dayNumber(lastSeen.startAt));
  function isNear(startAt: string) {
    const day = dayNumber(startAt);
    return days.has(day) || days.has(day - 1) || days.has(day + 1);
  }
  return ({ startAt, externalUid, lastSeen }: Placed) =>
    (!!externalUid && uids.has(externalUid)) || isNear(startAt) || (!!lastSeen && isNear(lastSeen.startAt));
}

/** Pairs rows with stored games, one to one. */
export function matchGames(rows: DatedRow[], games: Game[], ownUids: ReadonlySet<string>, now: number) {
  const matches = new Map<ImportRow, Match>();
  if (games.length === 0) return matches;
  // Each side is narrowed by the other, the longer one first.
  const narrowed = (all: DatedRow[], by: Game[]) => (ownUids.size > 0 ? all : all.filter(nearAnyOf(by)));
  const rowsFirst = rows.length > games.length ? narrowed(rows, games) : undefined;
  const nearRows = nearAnyOf(rowsFirst ?? rows);
  const nearby = games.filter((game) => ownUids.has(game.externalUid ?? '') || nearRows(game));
  const indexes = indexesOf(nearby);
  const taken = new Set<Game>();

  /** Gives the rows that are left. */
  const pairUp = (group: RowTraits[], likenesses: Likeness[]) =>
    likenesses.reduce(
      (waiting, { by, sharing, fits }) =>
        waiting.filter((traits) => {
          const candidates = indexes[sharing].get(keyOf(traits, sharing));
          const game = candidates?.find((other) => !taken.has(other.game) && fits(traits, other))?.game;
          if (!game) return true;
          matches.set(traits.row, { game, by });
          taken.add(game);
          return false;
        }),
      group,
    );

  const worthALook = rowsFirst ?? narrowed(rows, nearby);
  const all = worthALook
    .map((row) => Object.assign(traitsOf(row), { row }))
    .filter((traits) => SHARINGS.some((sharing) => indexes[sharing].has(keyOf(traits, sharing))));
  const isLive = ({ row }: RowTraits) => !row.objection && !row.calledOff;
  // A canceled event must not take the game from the live one that replaced it, which would then look new.
  const left = [all.filter(isLive), all.filter((traits) => !isLive(traits))].flatMap((group) =>
    pairUp(group, firmLikenesses(group, ownUids)),
  );
  pairUp(left, [reissued(ownUids, now), byUid(ownUids), SAME_DAY]);
  return matches;
}
