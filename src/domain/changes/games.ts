import { calendarDateOf } from '../calendar';
import { isFirstCompletion, isPastFreeLimit } from '../freeLimit';
import type { Game, Records, SportCode } from '../records';
import { Refusal } from '../refusal';
import { canBecome, lacksNewDate, NEW_DATE_NEEDED } from '../status';
import { amend, byId, upsert, without } from './lists';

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
    notes: '',
    source: 'manual',
    externalUid: null,
    countsTowardFree: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export const needsPro = (records: Records, game: Game, now: Date) =>
  isFirstCompletion(byId(records.games, game.id), game) &&
  isPastFreeLimit(records.entitlement, now.getTime());

/** The one way in for a new or changed game, so no screen can skip the status table or the free limit. */
export function withGame(records: Records, game: Game, now: Date): Records {
  const saved = byId(records.games, game.id);
  if (saved && saved.status !== game.status) {
    if (!canBecome(saved.status, game.status))
      throw new Refusal(`A ${saved.status} game cannot be ${game.status}.`);
    if (lacksNewDate(saved, game.status, calendarDateOf(new Date(game.startAt))))
      throw new Refusal(NEW_DATE_NEEDED);
  }
  if (needsPro(records, game, now)) throw new Refusal('Completing more games needs Pro.');

  const qualifies = isFirstCompletion(saved, game);
  const countsTowardFree = qualifies || (saved?.countsTowardFree ?? false);
  const { entitlement } = records;
  return {
    ...records,
    games: upsert(records.games, { ...game, countsTowardFree, updatedAt: now.toISOString() }),
    entitlement: qualifies ? { ...entitlement, freeGamesUsed: entitlement.freeGamesUsed + 1 } : entitlement,
  };
}

/** Its expenses stay, unlinked: the money was still spent. */
export function withoutGame(records: Records, id: string): Records {
  const ofGame = ({ gameId }: { gameId: string | null }) => gameId === id;
  return {
    ...records,
    games: without(records.games, (game) => game.id === id),
    payments: without(records.payments, ofGame),
    mileage: without(records.mileage, ofGame),
    reviews: without(records.reviews, ofGame),
    expenses: amend(records.expenses, ofGame, (expense) => ({ ...expense, gameId: null })),
  };
}
