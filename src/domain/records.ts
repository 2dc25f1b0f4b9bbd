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
export const REVIEW_SCOPES = ['position', 'crew'] as const;

// Single checks, since a pipe costs several steps a field and every record is checked at launch.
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
  notes: text,
  source: v.picklist(['manual', 'feed', 'file']),
  externalUid: v.nullable(text),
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
  batchId: v.nullable(id),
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
});

const settings = v.object({
  currency: v.pipe(text, v.regex(/^[A-Z]{3}$/)),
  mileageRateCents: rateCents,
  seasonStartMonth: wholeNumber(1, 12),
  defaultSports: v.array(sport),
});

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  plan: v.nullable(v.picklist(['monthly', 'yearly'])),
  expiresAt: v.nullable(instant),
  lastVerifiedAt: v.nullable(instant),
  freeGamesUsed: wholeNumber(0, Number.MAX_SAFE_INTEGER),
});

export const recordsSchema = v.object({
  games: v.array(game),
  payments: v.array(payment),
  mileage: v.array(trip),
  expenses: v.array(expense),
  reviews: v.array(review),
  crew: v.array(crewMember),
  feeds: v.array(feed),
  settings: v.nullable(settings),
  entitlement: entitlementSchema,
});

export type Records = v.InferOutput<typeof recordsSchema>;
export type Game = v.InferOutput<typeof game>;
export type Payment = v.InferOutput<typeof payment>;
export type Trip = v.InferOutput<typeof trip>;
export type Expense = v.InferOutput<typeof expense>;
export type Answer = v.InferOutput<typeof answer>;
export type Review = v.InferOutput<typeof review>;
export type CrewMember = v.InferOutput<typeof crewMember>;
export type Feed = v.InferOutput<typeof feed>;
export type Settings = v.InferOutput<typeof settings>;
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type SportCode = Game['sport'];
export type GameStatus = Game['status'];
export type PayMethod = Payment['method'];
export type ReviewScope = Answer['scope'];

export const LIST_NAMES = ['games', 'payments', 'mileage', 'expenses', 'reviews', 'crew', 'feeds'] as const;
export const COLLECTION_NAMES = [...LIST_NAMES, 'settings', 'entitlement'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export const NO_RECORDS: Records = {
  games: [],
  payments: [],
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
