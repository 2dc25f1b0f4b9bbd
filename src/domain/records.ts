import * as v from 'valibot';
import { isCalendarDate, isInstant } from './calendar';
import { MAX_CENTS, MAX_MILES } from './limits';

export const SPORT_CODES = [
  'baseball',
  'softball',
  'football',
  'basketball',
  'soccer',
  'volleyball',
  'field_hockey',
  'ice_hockey',
  'lacrosse',
  'wrestling',
] as const;
export const GAME_STATUSES = ['scheduled', 'completed', 'postponed', 'suspended', 'canceled'] as const;
export const PAY_METHODS = ['cash', 'check', 'bank_transfer', 'payment_app', 'payroll', 'other'] as const;
export const EXPENSE_KINDS = ['equipment', 'uniform', 'dues', 'training', 'meals', 'other'] as const;
export const ADJUSTMENT_KINDS = ['travel', 'bonus', 'deduction', 'write_off', 'cancellation_fee'] as const;
export const REVIEW_SCOPES = ['position', 'crew'] as const;

// Single checks, since a pipe costs several steps a field and every loaded record is checked.
const upTo = (max: number) =>
  v.custom<number>((value) => typeof value === 'number' && value >= 0 && value <= max);
const wholeNumber = (min: number, max: number) =>
  v.custom<number>(
    (value) => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
  );

const text = v.string();
const id = v.custom<string>((value) => typeof value === 'string' && value !== '');
const instant = v.custom<string>(isInstant);
const calendarDate = v.custom<string>(isCalendarDate);
const cents = wholeNumber(0, MAX_CENTS);
const rateCents = upTo(MAX_CENTS);
const sport = v.picklist(SPORT_CODES);

const game = v.object({
  id,
  sport,
  startAt: instant,
  location: text,
  homeTeam: text,
  awayTeam: text,
  assignmentLevel: text,
  positionId: text,
  crewIds: v.array(id),
  fee: cents,
  payer: text,
  volunteer: v.boolean(),
  status: v.picklist(GAME_STATUSES),
  /** The start that was called off, while the game is postponed. */
  postponedFrom: v.nullable(instant),
  notes: text,
  source: v.picklist(['manual', 'feed', 'file']),
  externalUid: v.nullable(text),
  /** What the feed or file last said, so that only the assigner's changes count as changes. */
  lastSeen: v.nullable(v.object({ startAt: instant, location: text, title: text })),
  countsTowardFree: v.boolean(),
  createdAt: instant,
  updatedAt: instant,
});

const payment = v.object({
  id,
  gameId: id,
  amount: wholeNumber(1, MAX_CENTS),
  paidOn: calendarDate,
  method: v.picklist(PAY_METHODS),
  note: text,
  /** Ties together the shares of one receipt. */
  batchId: v.nullable(id),
});

const adjustment = v.object({
  id,
  gameId: id,
  kind: v.picklist(ADJUSTMENT_KINDS),
  amount: wholeNumber(1, MAX_CENTS),
  note: text,
  /** The payment that it was made with. It is another game's share when this game got none. */
  paymentId: v.nullable(id),
});

const trip = v.object({
  id,
  gameId: v.nullable(id),
  date: calendarDate,
  from: text,
  to: text,
  miles: upTo(MAX_MILES),
  roundTrip: v.boolean(),
  rateCents,
});

const expense = v.object({
  id,
  gameId: v.nullable(id),
  date: calendarDate,
  category: v.picklist(EXPENSE_KINDS),
  amount: cents,
  note: text,
});

const answer = v.object({
  questionId: id,
  scope: v.picklist(REVIEW_SCOPES),
  text,
  rating: wholeNumber(1, 5),
  comment: text,
});

const review = v.object({
  id,
  gameId: id,
  sport,
  answers: v.pipe(v.array(answer), v.length(6)),
  overallNote: text,
  completedAt: instant,
});

const crewMember = v.object({
  id,
  name: text,
  phoneE164: v.nullable(text),
  phoneText: text,
  sports: v.array(sport),
  level: text,
  notes: text,
});

const feed = v.object({
  id,
  url: text,
  sport,
  lastFetchedAt: v.nullable(instant),
  lastError: v.nullable(text),
  importedUids: v.array(text),
});

const settings = v.object({
  currency: v.pipe(text, v.regex(/^[A-Z]{3}$/)),
  mileageRateCents: rateCents,
  seasonStartMonth: wholeNumber(1, 12),
  defaultSports: v.array(sport),
});

const entitlement = v.object({
  isPro: v.boolean(),
  plan: v.nullable(v.picklist(['monthly', 'yearly'])),
  expiresAt: v.nullable(instant),
  lastVerifiedAt: v.nullable(instant),
  freeGamesUsed: wholeNumber(0, Number.MAX_SAFE_INTEGER),
});

/** The schema of one entry of each collection. Saving, loading and restoring all check by these. */
export const ENTRY_SCHEMAS = {
  games: game,
  payments: payment,
  adjustments: adjustment,
  mileage: trip,
  expenses: expense,
  reviews: review,
  crew: crewMember,
  feeds: feed,
  settings,
  entitlement,
};

export type Game = v.InferOutput<typeof game>;
export type Payment = v.InferOutput<typeof payment>;
export type Adjustment = v.InferOutput<typeof adjustment>;
export type Trip = v.InferOutput<typeof trip>;
export type Expense = v.InferOutput<typeof expense>;
export type Answer = v.InferOutput<typeof answer>;
export type Review = v.InferOutput<typeof review>;
export type CrewMember = v.InferOutput<typeof crewMember>;
export type Feed = v.InferOutput<typeof feed>;
export type Settings = v.InferOutput<typeof settings>;
export type Entitlement = v.InferOutput<typeof entitlement>;
export type SportCode = Game['sport'];
export type GameStatus = Game['status'];
export type PayMethod = Payment['method'];
export type AdjustmentKind = Adjustment['kind'];
export type ReviewScope = Answer['scope'];

export const LIST_NAMES = [
  'games',
  'payments',
  'adjustments',
  'mileage',
  'expenses',
  'reviews',
  'crew',
  'feeds',
] as const;
export const COLLECTION_NAMES = [...LIST_NAMES, 'settings', 'entitlement'] as const;
export type ListName = (typeof LIST_NAMES)[number];
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export type Records = { [Name in ListName]: v.InferOutput<(typeof ENTRY_SCHEMAS)[Name]>[] } & {
  /** Null until Onboarding is done. */
  settings: Settings | null;
  entitlement: Entitlement;
};

export const NO_RECORDS: Records = {
  games: [],
  payments: [],
  adjustments: [],
  mileage: [],
  expenses: [],
  reviews: [],
  crew: [],
  feeds: [],
  settings: null,
  entitlement: { isPro: false, plan: null, expiresAt: null, lastVerifiedAt: null, freeGamesUsed: 0 },
};

export const SUGGESTED_SETTINGS: Settings = {
  currency: 'USD',
  mileageRateCents: 70,
  seasonStartMonth: 1,
  defaultSports: [],
};

export const holdsRecords = (records: Records) => LIST_NAMES.some((name) => records[name].length > 0);
