import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { calendarDateOf, DAY_MS } from '@/domain/calendar';
import { EXPENSE_KINDS, PAY_METHODS, type Game, type Records } from '@/domain/records';
import { sportOf } from '@/domain/sports';
import { aCrewMember, aGame, anExpense, aPayment, aReview, aTrip, PRO, recordsWith } from './records';

const SCHOOLS = [
  'Lincoln',
  'Jefferson',
  'Riverside',
  'Oak Park',
  'St. Mary’s',
  'Westview',
  'Central',
  'Lakeland',
  'North Ridge',
  'San José Prep',
];
const PAYERS = [
  'County Youth League',
  'Metro Officials Association',
  'Lincoln High School',
  'Riverside Parks',
  'Valley Conference',
];
const SPORTS = ['soccer', 'basketball', 'baseball', 'volleyball'] as const;
const DAYS_PER_GAME = 365 / 250;
const GAMES_AHEAD = 12;

export function seededRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  const between = (low: number, high: number) => unsafeUniformIntDistribution(low, high, generator);
  const pick = <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item;
  return { between, pick, chance: (percent: number) => between(1, 100) <= percent };
}

/** A made-up career of 250 games a year that ends a little after `now`: mostly paid, recent ones less so. */
export function career(gameCount: number, seed = 1, now = new Date()): Records {
  const { between, pick, chance } = seededRandom(seed);
  const crew = Array.from({ length: 24 }, (_, index) =>
    aCrewMember({ name: `Partner ${index + 1}`, level: 'State', sports: [pick(SPORTS)] }),
  );
  const records = recordsWith({
    crew,
    games: [],
    payments: [],
    mileage: [],
    expenses: [],
    reviews: [],
    entitlement: PRO,
  });

  for (let index = 0; index < gameCount; index++) {
    const daysAgo = Math.round((gameCount - GAMES_AHEAD - index) * DAYS_PER_GAME);
    const start = new Date(now.getTime() - daysAgo * DAY_MS);
    start.setHours(between(9, 19), pick([0, 30]), 0, 0);
    const sport = pick(SPORTS);
    const homeTeam = pick(SCHOOLS);
    const status: Game['status'] = daysAgo <= 0 ? 'scheduled' : chance(96) ? 'completed' : 'canceled';
    const game = aGame({
      sport,
      status,
      startAt: start.toISOString(),
      homeTeam,
      awayTeam: pick(SCHOOLS.filter((school) => school !== homeTeam)),
      location: `${homeTeam} ${pick(['Field 1', 'Gym', 'Stadium'])}`,
      assignmentLevel: pick(['Varsity', 'JV', 'U14', 'U12']),
      positionId: pick(sportOf(sport).positions).id,
      crewIds: [pick(crew).id],
      fee: pick([4500, 6000, 6435, 7500, 9000]),
      payer: pick(PAYERS),
    });
    records.games.push(game);
    if (status !== 'completed') continue;

    const date = calendarDateOf(start);
    if (chance(daysAgo > 60 ? 99 : 45)) {
      const paidOn = calendarDateOf(new Date(start.getTime() + Math.min(daysAgo, between(0, 30)) * DAY_MS));
      records.payments.push(
        aPayment(game, chance(daysAgo > 60 ? 99 : 80) ? game.fee : 2500, {
          paidOn,
          method: pick(PAY_METHODS),
        }),
      );
    }
    if (chance(60))
      records.mileage.push(
        aTrip({ gameId: game.id, date, from: 'Home', to: game.location, miles: between(20, 400) / 10 }),
      );
    if (chance(10))
      records.expenses.push(anExpense({ date, category: pick(EXPENSE_KINDS), amount: between(500, 9000) }));
    if (index % 5 === 0)
      records.reviews.push(
        aReview(
          game,
          Array.from({ length: 6 }, () => between(2, 5)),
        ),
      );
  }
  return records;
}
