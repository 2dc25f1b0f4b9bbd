import Papa from 'papaparse';
import { aGame, aPayment, aTrip, recordsWith } from '@testing/records';
import { spreadsheetText } from './utils/spreadsheetText';
import { TABLES, yearsIn } from './utils/tables';

const csv = (name, records, year = 'all', decimalMark = '.') =>
  spreadsheetText(TABLES[name](records, year), decimalMark);
const rowsOf = (text) => Papa.parse(text, { header: true }).data;

test('text stays text, with its accents, also in a cell of several lines', () => {
  const text = csv(
    'games',
    recordsWith({ games: [aGame({ homeTeam: '=1+1', awayTeam: 'Peña, "A"', notes: '=1+1\n@second line' })] }),
  );
  expect(text.startsWith('\uFEFF')).toBe(true);
  expect(rowsOf(text)).toMatchObject([
    { 'Home team': "'=1+1", 'Away team': 'Peña, "A"', Notes: "'=1+1\n@second line", Fee: '60.00' },
  ]);
});

test('a year takes games by their local date and payments by the date paid', () => {
  const game = aGame({ status: 'completed', startAt: new Date(2026, 11, 31, 23, 30).toISOString() });
  const records = recordsWith({ games: [game], payments: [aPayment(game, 2500, { paidOn: '2027-01-01' })] });
  expect(yearsIn(records)).toEqual([2027, 2026]);
  expect(rowsOf(csv('games', records, 2026))).toMatchObject([
    { Date: '2026-12-31', Time: '23:30', Paid: '25.00', Balance: '35.00' },
  ]);
  expect(rowsOf(csv('payments', records, 2026))).toEqual([]);
  expect(rowsOf(csv('payments', records, 2027))).toMatchObject([
    { Date: '2027-01-01', Amount: '25.00', 'Game date': '2026-12-31' },
  ]);
});

test('a canceled game keeps its fee and has no balance', () => {
  expect(rowsOf(csv('games', recordsWith({ games: [aGame({ status: 'canceled' })] })))).toMatchObject([
    { Fee: '60.00', Balance: '0.00' },
  ]);
});

test('where decimals take a comma, numbers do and text does not', () => {
  const text = csv(
    'mileage',
    recordsWith({ mileage: [aTrip({ date: '2027-04-03', from: 'St. Paul', rateCents: 72.5 })] }),
    'all',
    ',',
  );
  expect(text).toContain('2027-04-03;St. Paul;;Yes;25,0;0,725;18,13;');
});
