import type { Game, ReviewScope, SportCode } from './records';
import catalog from './sportCatalog.json';

export interface Sport {
  code: SportCode;
  name: string;
  positions: { id: string; label: string }[];
  questions: { id: string; scope: ReviewScope; text: string }[];
}

// JSON has no literal types; sports.test.ts checks the catalog's shape.
const SPORTS = catalog as Record<SportCode, Sport>;

export const sportOf = (code: SportCode) => SPORTS[code];

/** Undefined when the position is unset or belongs to another sport. */
export const positionOf = ({ sport, positionId }: Pick<Game, 'sport' | 'positionId'>) =>
  sportOf(sport).positions.find(({ id }) => id === positionId);
