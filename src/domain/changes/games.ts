import type { Game, Records, SportCode } from '../records';
import { amend, upsert, without } from './lists';
import { withoutPayments } from './payments';

export function blankGame(id: string, sport: SportCode, startAt: string, now: Date): Game {
  return {
    id,
    sport,
    startAt,
    location: '',
    homeTeam: '',
    awayTeam: '',
    assignmentLevel: '',
    positionId: '',
    crewIds: [],
    fee: 0,
    payer: '',
    volunteer: false,
    status: 'scheduled',
    postponedFrom: null,
    notes: '',
    source: 'manual',
    externalUid: null,
    lastSeen: null,
    countsTowardFree: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export const withGames = (records: Records, games: Game[]): Records => ({
  ...records,
  games: upsert(records.games, games),
});

/** Their expenses stay, unlinked: the money was still spent. */
export function withoutGames(records: Records, ids: string[]): Records {
  const gone = new Set<string | null>(ids);
  const ofGoneGame = ({ gameId }: { gameId: string | null }) => gone.has(gameId);
  const { payments, adjustments } = withoutPayments(records, ofGoneGame);
  return {
    ...records,
    games: without(records.games, ({ id }) => gone.has(id)),
    payments,
    adjustments: without(adjustments, ofGoneGame),
    mileage: without(records.mileage, ofGoneGame),
    reviews: without(records.reviews, ofGoneGame),
    expenses: amend(records.expenses, ofGoneGame, (expense) => ({ ...expense, gameId: null })),
  };
}
