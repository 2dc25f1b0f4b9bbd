import { MAX_IMPORT_ROWS } from '../limits';
import type { Game, Records, SportCode } from '../records';
import { Refusal } from '../refusal';
import { blankGame } from './games';

export type ImportedFields = Pick<
  Game,
  'startAt' | 'homeTeam' | 'awayTeam' | 'location' | 'assignmentLevel' | 'notes' | 'externalUid'
>;

export type Move = Pick<Game, 'id' | 'startAt' | 'location'>;

export interface ImportPlan {
  sport: SportCode;
  source: Exclude<Game['source'], 'manual'>;
  additions: ImportedFields[];
  moves: Move[];
}

export const OVER_THE_CAP = `One import takes at most ${MAX_IMPORT_ROWS} games.`;

export function withImport(records: Records, plan: ImportPlan, newId: () => string, now: Date): Records {
  const { sport, source, additions, moves } = plan;
  if (additions.length + moves.length > MAX_IMPORT_ROWS) throw new Refusal(OVER_THE_CAP);

  const moveOf = new Map(moves.map((move) => [move.id, move]));
  const kept = records.games.map((game) =>
    moveOf.has(game.id) ? { ...game, ...moveOf.get(game.id) } : game,
  );
  const added = additions.map((fields) => ({
    ...blankGame(newId(), sport, fields.startAt, now),
    ...fields,
    source,
  }));
  return { ...records, games: [...kept, ...added] };
}
