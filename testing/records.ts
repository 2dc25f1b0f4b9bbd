// Small records for tests, with everything that a test does not name filled in.
import { calendarDateOf, DAY_MS } from '@/domain/calendar';
import { blankGame } from '@/domain/changes/games';
import {
  NO_RECORDS,
  SUGGESTED_SETTINGS,
  type Adjustment,
  type CrewMember,
  type Entitlement,
  type Expense,
  type Game,
  type Payment,
  type Records,
  type Review,
  type Trip,
} from '@/domain/records';
import { sportOf } from '@/domain/sports';

let lastId = 0;
// As long as the app's own ids, which are a good part of what is stored.
const UUID_LENGTH = 36;
const nextId = (kind: string) => `${kind}-${++lastId}`.padEnd(UUID_LENGTH, '_');
const today = () => calendarDateOf(new Date());

export const daysFromNow = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

export const PRO: Entitlement = {
  isPro: true,
  plan: 'yearly',
  expiresAt: daysFromNow(200),
  lastVerifiedAt: null,
  freeGamesUsed: 0,
};
export const AT_FREE_LIMIT: Entitlement = { ...NO_RECORDS.entitlement, freeGamesUsed: 5 };

/** A scheduled $60 soccer game, today. */
export const aGame = (changes: Partial<Game> = {}): Game => ({
  ...blankGame(nextId('game'), 'soccer', daysFromNow(0), new Date()),
  homeTeam: 'Jefferson',
  awayTeam: 'Lincoln',
  fee: 6000,
  countsTowardFree: changes.status === 'completed',
  postponedFrom: changes.status === 'postponed' ? (changes.startAt ?? daysFromNow(0)) : null,
  ...changes,
});

/** Completed games of one payer, oldest first and all in the last few minutes, so in this season. */
export const owedGames = (fees: number[], changes: Partial<Game> = {}) =>
  fees.map((fee, index) =>
    aGame({
      status: 'completed',
      payer: 'Metro',
      fee,
      homeTeam: `Team ${index + 1}`,
      startAt: daysFromNow((index - fees.length) / 1e5),
      ...changes,
    }),
  );

export const aPayment = (game: Game, amount: number, changes: Partial<Payment> = {}): Payment => ({
  id: nextId('payment'),
  gameId: game.id,
  amount,
  paidOn: today(),
  method: 'cash',
  note: '',
  batchId: null,
  ...changes,
});

export const anAdjustment = (
  game: Game,
  kind: Adjustment['kind'],
  amount: number,
  paymentId: string | null = null,
): Adjustment => ({ id: nextId('adjustment'), gameId: game.id, kind, amount, note: '', paymentId });

export const aTrip = (changes: Partial<Trip> = {}): Trip => ({
  id: nextId('trip'),
  gameId: null,
  date: today(),
  from: '',
  to: '',
  miles: 12.5,
  roundTrip: true,
  rateCents: 70,
  ...changes,
});

export const anExpense = (changes: Partial<Expense> = {}): Expense => ({
  id: nextId('expense'),
  gameId: null,
  date: today(),
  category: 'meals',
  amount: 1250,
  note: '',
  ...changes,
});

export const aReview = (game: Game, ratings = [4, 4, 4, 3, 3, 3], comment = ''): Review => ({
  id: nextId('review'),
  gameId: game.id,
  sport: game.sport,
  answers: sportOf(game.sport).questions.map(({ id, scope, text }, index) => ({
    questionId: id,
    scope,
    text,
    rating: ratings[index] ?? 3,
    comment,
  })),
  overallNote: comment,
  completedAt: game.startAt,
});

export const aCrewMember = (changes: Partial<CrewMember> = {}): CrewMember => ({
  id: nextId('crew'),
  name: 'Partner A',
  phoneE164: null,
  phoneText: '',
  sports: [],
  level: '',
  notes: '',
  ...changes,
});

export const recordsWith = (changes: Partial<Records> = {}): Records => ({
  ...NO_RECORDS,
  settings: { ...SUGGESTED_SETTINGS, defaultSports: ['soccer'] },
  ...changes,
});

/** The heaviest realistic ledger: every game with a payment, a trip and a long review. */
export function wordyRecords(gameCount: number): Records {
  const comment = 'Held the whistle well on the far side, déjà vu in the second half 🏁. '.repeat(2);
  const games = Array.from({ length: gameCount }, () => aGame({ status: 'completed', notes: comment }));
  return recordsWith({
    games,
    payments: games.map((game) => aPayment(game, 6000)),
    mileage: games.map(({ id }) => aTrip({ gameId: id })),
    reviews: games.map((game) => aReview(game, undefined, comment)),
  });
}
