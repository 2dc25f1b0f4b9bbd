import { MINUTE_MS } from '@/domain/calendar';
import type { Game } from '@/domain/records';
import { nameKey } from '@/domain/wording';
import type { ImportRow } from '../types';

type Described = Pick<
  ImportRow,
  'startAt' | 'homeTeam' | 'awayTeam' | 'assignmentLevel' | 'location' | 'externalUid'
>;

const OPEN_TEAM = /^(|t\.?b\.?[acd]\.?)$/;

export const minuteOf = (startAt: string) => Math.floor(Date.parse(startAt) / MINUTE_MS);

function traitsOf({ startAt, homeTeam, awayTeam, assignmentLevel, location, externalUid }: Described) {
  const names = [homeTeam, awayTeam].map(nameKey).map((name) => (OPEN_TEAM.test(name) ? '' : name));
  return {
    uid: externalUid,
    minute: startAt && minuteOf(startAt),
    // A game typed with home and away the other way round is still that game.
    teams: names.sort().join('\n'),
    teamsKnown: names.every(Boolean),
    level: nameKey(assignmentLevel),
    location: nameKey(location),
  };
}

type Traits = ReturnType<typeof traitsOf>;

interface Likeness {
  /** Null when this likeness cannot apply. */
  keyOf: (traits: Traits) => string | null;
  /** The same assignment for certain, so a new time or place is a move. */
  tracked?: boolean;
}

// Closest first, so that a loose likeness never takes a game that another row matches exactly.
const LIKENESSES: Likeness[] = [
  { keyOf: ({ uid, teams, level, minute }) => uid && `${uid}\n${teams}\n${level}\n${minute}`, tracked: true },
  { keyOf: ({ uid, teams, level }) => uid && `${uid}\n${teams}\n${level}`, tracked: true },
  { keyOf: ({ minute, teams, level, location }) => `${minute}\n${teams}\n${level}\n${location}` },
  {
    keyOf: ({ minute, teams, teamsKnown, location }) => `${minute}\n${teams}\n${teamsKnown ? '' : location}`,
  },
  { keyOf: ({ uid }) => uid },
];

export interface Match {
  game: Game;
  tracked: boolean;
}

/** Pairs rows with stored games, one to one, through an index for each likeness. */
export function matchGames(rows: ImportRow[], games: Game[]): Map<ImportRow, Match> {
  const matches = new Map<ImportRow, Match>();
  const free = new Map(games.map((game) => [game, traitsOf(game)]));

  function pairUp(group: ImportRow[]) {
    const waiting = new Map(group.map((row) => [row, traitsOf(row)]));
    for (const { keyOf, tracked = false } of LIKENESSES) {
      if (waiting.size === 0) return;
      const rowsByKey = lastFirstBy(waiting, keyOf);
      for (const [game, traits] of free) {
        const row = rowsByKey.get(keyOf(traits) ?? '')?.pop();
        if (!row) continue;
        matches.set(row, { game, tracked });
        waiting.delete(row);
        free.delete(game);
      }
    }
  }

  // A canceled event must not take the game from the live one that replaced it, which would then look new.
  pairUp(rows.filter(({ objection }) => !objection));
  pairUp(rows.filter(({ objection, startAt }) => objection && startAt));
  return matches;
}

function lastFirstBy(rows: Map<ImportRow, Traits>, keyOf: Likeness['keyOf']): Map<string, ImportRow[]> {
  const groups = new Map<string, ImportRow[]>();
  for (const [row, traits] of [...rows].reverse()) {
    const key = keyOf(traits);
    if (!key) continue;
    const group = groups.get(key) ?? [];
    group.push(row);
    groups.set(key, group);
  }
  return groups;
}
