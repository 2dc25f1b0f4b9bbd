// Every screen and sheet, and the taps that reach it from Home.
import type { Page } from '@playwright/test';
import { calendarDateOf } from '@/domain/calendar';
import type { Records } from '@/domain/records';
import { button, marked } from './browser';
import { career } from './career';
import { aCrewMember, aGame, anAdjustment, aPayment, aReview, aTrip, daysFromNow } from './records';

export type Tap = string | RegExp | { testId: string };

const GAME = { testId: 'game-row' };
const PAYER = { testId: 'payer-row' };
const REVIEW = / of 5 /;
const SELECTED = ['Games', 'Select', 'Select all'];
const RECEIVED = ['Money', 'Payments received'];

export const TOUR: Record<string, Tap[]> = {
  Home: [],
  'Needs attention': [/^Needs attention/],
  Games: ['Games'],
  'Selecting games': SELECTED,
  'Set fee and payer': [...SELECTED, 'Set fee and payer'],
  'Delete games': [...SELECTED, 'Delete'],
  'Game editor': ['Add game'],
  'Crew picker': ['Add game', /^Crew:/],
  'Game detail': [GAME],
  'Status sheet': [GAME, 'Change status'],
  'Payment sheet': [GAME, 'Add payment'],
  'Adjustment sheet': [GAME, 'Add adjustment'],
  'Delete confirmation': [GAME, 'Delete game'],
  Money: ['Money'],
  'Other seasons': ['Money', /^Owed from other seasons/],
  Payer: ['Money', PAYER],
  'Paid-up payers': ['Money', 'Paid-up payers'],
  'Write off': ['Money', PAYER, 'Write off'],
  'Rename payer': ['Money', PAYER, 'Rename'],
  'Record payment': ['Money', PAYER, 'Record payment'],
  'Payments received': RECEIVED,
  'Check detail': [...RECEIVED, /^Check · Tri-County/],
  'Edit check': [...RECEIVED, /^Check · Tri-County/, 'Edit'],
  'Edit payment': [...RECEIVED, /^Check · Tri-County/, GAME],
  Costs: ['Mileage & Expenses'],
  'Trip editor': ['Mileage & Expenses', 'Add mileage'],
  'Game picker': ['Mileage & Expenses', 'Add mileage', /^Game:/],
  'Expense editor': ['Mileage & Expenses', 'Add expense'],
  Performance: ['Performance'],
  'Review detail': ['Performance', REVIEW],
  'Review editor': ['Performance', REVIEW, 'Edit'],
  'Delete review': ['Performance', REVIEW, 'Delete review'],
  Crew: ['Crew'],
  'Crew detail': ['Crew', /^Partner 1\b/],
  'Crew editor': ['Crew', 'Add crew member'],
  Import: ['Import'],
  Settings: ['Settings'],
  Export: ['Settings', 'Export CSV'],
  'Delete all data': ['Settings', 'Delete all data'],
  Paywall: ['Settings', /^Subscription/],
  'Plan switch': ['Settings', /^Subscription/, /^Monthly/],
};

export const targetOf = (page: Page, tap: Tap) =>
  (typeof tap === 'object' && 'testId' in tap ? marked(page, tap.testId) : button(page, tap)).first();

export async function follow(page: Page, taps: Tap[]) {
  for (const tap of taps) await targetOf(page, tap).click();
}

/** A career plus what strains a screen: long names, a five-figure fee, a 50-game debt, loose ends. */
export function tourRecords(gameCount: number, seed?: number): Records {
  const base = career(gameCount, seed);
  const payer = 'Tri-County Interscholastic Officials Association';
  const long = {
    payer,
    homeTeam: 'Our Lady of the Lakes Regional Preparatory Academy',
    awayTeam: 'Northwestern Consolidated Technical High School',
    location: 'Memorial Athletic Complex, North Auxiliary Field 12',
  };
  const dawn = new Date(new Date().setHours(0, 5, 0, 0)).toISOString();
  const partner = aCrewMember({
    name: 'A partner whose name runs on for quite a while',
    phoneText: '555-01',
  });
  const next = aGame({ ...long, startAt: dawn, fee: 4_876_543, crewIds: [partner.id] });
  const paid = [1, 2].map(() => aGame({ ...long, startAt: dawn, status: 'completed', fee: 1_234_567 }));
  const crewIds = base.crew.slice(0, 1).map(({ id }) => id);
  const owing = Array.from({ length: 49 }, (_, week) =>
    aGame({ payer, crewIds, status: 'completed', startAt: daysFromNow(-7 - 8 * week) }),
  );
  const looseEnds = [2, 3, 4, 5].map((days) => aGame({ startAt: daysFromNow(-days) }));
  const check = {
    batchId: 'check',
    method: 'check',
    note: 'No. 1042',
    paidOn: calendarDateOf(new Date()),
  } as const;
  return {
    ...base,
    games: [...base.games, next, ...paid, ...owing, ...looseEnds],
    payments: [
      ...base.payments,
      aPayment(next, 2500),
      ...paid.map((game) => aPayment(game, game.fee - 98_765, { ...check, id: `share-${game.id}` })),
    ],
    adjustments: [
      anAdjustment(next, 'travel', 1_234_500),
      ...paid.map((game) => anAdjustment(game, 'deduction', 98_765, `share-${game.id}`)),
    ],
    mileage: [...base.mileage, aTrip({ gameId: next.id, from: 'Home', to: long.location })],
    reviews: [...base.reviews, ...paid.map((game) => aReview(game, undefined, 'Stayed wide on counters.'))],
    crew: [...base.crew, partner],
    feeds: [
      {
        id: 'feed',
        url: 'https://league.example/games.ics',
        sport: 'soccer',
        lastFetchedAt: dawn,
        lastError: 'Feed unreachable',
        importedUids: [],
      },
    ],
  };
}
