import { balancesOf } from '@/domain/balances';
import { calendarDateOf, clockTimeOf, compareDates, yearOf } from '@/domain/calendar';
import { crewNames } from '@/domain/crew';
import { milesDriven, tripValue } from '@/domain/mileage';
import { centsText, rateText } from '@/domain/numberText';
import type { Game, Records } from '@/domain/records';
import { positionOf, sportOf } from '@/domain/sports';
import { EXPENSE_NAMES, gameTitle, METHOD_NAMES, STATUS_NAMES } from '@/domain/wording';

/** A number's digits, kept apart from text so that it can take the spreadsheet's decimal mark. */
export type Cell = string | { digits: string };
export type Year = number | 'all';

type Columns<Entry> = Record<string, (entry: Entry) => Cell>;

const amount = (cents: number) => ({ digits: centsText(cents) });

function table<Entry>(
  entries: Entry[],
  dateOf: (entry: Entry) => string,
  year: Year,
  columns: Columns<Entry>,
): Cell[][] {
  const cells = Object.values(columns);
  const rows = entries
    .map((entry) => ({ entry, date: dateOf(entry) }))
    .filter(({ date }) => year === 'all' || date.startsWith(`${year}-`))
    .sort((a, b) => compareDates(a.date, b.date))
    .map(({ entry, date }) => [date, ...cells.map((cell) => cell(entry))]);
  return [['Date', ...Object.keys(columns)], ...rows];
}

function gameColumns({ games }: Records): Columns<{ gameId: string | null }> {
  const byId = new Map<string | null, Game>(games.map((game) => [game.id, game]));
  const column = (read: (game: Game) => string) => (entry: { gameId: string | null }) => {
    const game = byId.get(entry.gameId);
    return game ? read(game) : '';
  };
  return {
    Game: column(gameTitle),
    'Game date': column(({ startAt }) => calendarDateOf(new Date(startAt))),
    Payer: column(({ payer }) => payer),
  };
}

export const TABLES = {
  games: (records: Records, year: Year) =>
    table(balancesOf(records), ({ startMs }) => calendarDateOf(new Date(startMs)), year, {
      Time: ({ startMs }) => clockTimeOf(new Date(startMs)),
      Sport: ({ game }) => sportOf(game.sport).name,
      'Home team': ({ game }) => game.homeTeam,
      'Away team': ({ game }) => game.awayTeam,
      Location: ({ game }) => game.location,
      Level: ({ game }) => game.assignmentLevel,
      Position: ({ game }) => positionOf(game)?.label ?? '',
      Crew: ({ game }) => crewNames(records.crew, game.crewIds),
      Status: ({ game }) => STATUS_NAMES[game.status],
      Payer: ({ game }) => game.payer,
      Fee: ({ game }) => amount(game.fee),
      Earned: ({ earned }) => amount(earned),
      Paid: ({ paid }) => amount(paid),
      Balance: ({ balance }) => amount(balance),
      Outstanding: ({ outstanding }) => amount(outstanding),
      Notes: ({ game }) => game.notes,
      Travel: ({ steps }) => amount(steps.travel),
      Bonus: ({ steps }) => amount(steps.bonus),
      Deductions: ({ steps }) => amount(steps.deduction),
      'Written off': ({ steps }) => amount(steps.write_off),
      'Cancellation fee': ({ steps }) => amount(steps.cancellation_fee),
      Due: ({ due }) => amount(due),
    }),

  payments: (records: Records, year: Year) =>
    table(records.payments, ({ paidOn }) => paidOn, year, {
      Amount: (payment) => amount(payment.amount),
      Method: ({ method }) => METHOD_NAMES[method],
      Note: ({ note }) => note,
      ...gameColumns(records),
    }),

  mileage: (records: Records, year: Year) =>
    table(records.mileage, ({ date }) => date, year, {
      Start: ({ from }) => from,
      End: ({ to }) => to,
      'Round trip': ({ roundTrip }) => (roundTrip ? 'Yes' : 'No'),
      'Miles driven': (trip) => ({ digits: milesDriven([trip]).toFixed(1) }),
      Rate: ({ rateCents }) => ({ digits: rateText(rateCents) }),
      Value: (trip) => amount(tripValue(trip)),
      ...gameColumns(records),
    }),

  expenses: (records: Records, year: Year) =>
    table(records.expenses, ({ date }) => date, year, {
      Category: ({ category }) => EXPENSE_NAMES[category],
      Amount: (expense) => amount(expense.amount),
      Note: ({ note }) => note,
      ...gameColumns(records),
    }),
};

export type TableName = keyof typeof TABLES;

/** The years that have anything to export, latest first. */
export function yearsIn({ games, payments, mileage, expenses }: Records): number[] {
  const years = new Set(games.map(({ startAt }) => yearOf(Date.parse(startAt))));
  for (const { paidOn } of payments) years.add(parseInt(paidOn, 10));
  for (const { date } of [...mileage, ...expenses]) years.add(parseInt(date, 10));
  return [...years].sort((a, b) => b - a);
}
