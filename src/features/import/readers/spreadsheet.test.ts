import { FORTY_GAMES } from '@testing/feedServer';
import { imported, previewOf, readingOf } from '@testing/importing';
import { aGame, PRO, recordsWith } from '@testing/records';
import { balancesOf } from '@/domain/balances';
import { localMoment } from '@/domain/calendar';
import { NeedsPro } from '@/domain/freeLimit';
import { totalsOf } from '@/domain/totals';
import { readAmountCell } from './cellText';

const ON = { withMoney: true };
const asPro = (games = []) => recordsWith({ entitlement: PRO, games });
const rowOf = (headers: string, cells: string, date = '3/15/2025') =>
  readingOf(`Date;Home;${headers}\n${date};Otters;${cells}`, ON).rows[0];

const LEDGER = [
  'Winter ledger',
  'Date,Sport,Home,Away,Bill-To,Game Fee,Paid,Date Paid,Method,Status',
  '1/18/2025,Hockey,Otters,Voles,Weir League,$70.00,$70.00,2/14/2025,Cheque,Worked',
  '1/25/2025,Hockey,Wrens,Otters,Weir League,$52.25,$30.00,2/20/2025,Zelle,',
  '2/15/2025,Hockey,Voles,Wrens,Weir League,$52.25,,,,Canceled',
  '2/22/2025,Wrestling,Kestrels,Voles,Kestrel High,"$1,100.00",no,,,Accepted',
  'Totals,,,,,"$1,274.50",$100.00,,,',
].join('\n');

test.each([
  ['as saved', LEDGER],
  ['in capitals', LEDGER.toUpperCase()],
  ['with ISO dates', LEDGER.replace(/(\d)\/(\d+)\/2025/g, '2025-0$1-$2')],
  ['day first', LEDGER.replace(/(\d)\/(\d+)\/2025/g, '$2.$1.2025')],
  ['with empty rows', LEDGER.replaceAll('\n', '\r\n,,,,,,,,,\r\n')],
])('a ledger %s gives its totals', (_, text) => {
  const records = imported(text, asPro(), ON);
  expect(totalsOf(balancesOf(records))).toMatchObject({ earned: 122225, paid: 10000, outstanding: 112225 });
  expect(records.games.map(({ sport, status }) => `${sport} ${status}`)).toEqual([
    'ice_hockey completed',
    'ice_hockey completed',
    'ice_hockey canceled',
    'wrestling completed',
  ]);
  expect(records.payments).toMatchObject([
    { amount: 7000, paidOn: '2025-02-14', method: 'check' },
    { amount: 3000, paidOn: '2025-02-20', method: 'payment_app' },
  ]);
  expect(imported(text, records, ON)).toEqual(records);
});

test('with the switch off games arrive scheduled, with their sport and no money', () => {
  const { games, payments } = imported(LEDGER, asPro());
  expect(games).toHaveLength(3);
  expect(games[2]).toMatchObject({ sport: 'wrestling', status: 'scheduled', fee: 0, payer: '' });
  expect(payments).toEqual([]);
});

test.each([
  ...['yes', 'Y', 'x', 'TRUE', '1', '1.0', 'Paid', '✓', 'cash', '4/20/2025'].map((cell) => [cell, 4550]),
  ...['', 'no', 'FALSE', '0', 'Unpaid', '$0.00', '-'].map((cell) => [cell, undefined]),
  ['$1.00', 100],
  ['20,5', 2050],
])('Paid %j is a payment of %p', (cell, amount) => {
  const row = rowOf('Fee;Paid', `45.50;${cell}`);
  expect(row.money.payment?.amount).toBe(amount);
  expect(row.objection).toBeUndefined();
});

test.each([
  ['Fee;Paid', '45;y', { payment: { paidOn: '2025-03-15', method: 'other' } }],
  ['Fee;Date paid', '45;Apr 2', { payment: { amount: 4500, paidOn: '2025-04-02' } }],
  ['Fee;Status', '45;Paid', { status: 'completed', payment: { amount: 4500 } }],
  ['Default Fee;Actual Fee', '45;60', { fee: 6000 }],
  ['Default Fee;Actual Fee', '45;', { fee: 4500 }],
  ['Amount Paid', '45', { fee: 4500, payment: { amount: 4500 } }],
  ['Amt;Pd', '45;X', { fee: 4500, payment: { amount: 4500 } }],
  ['Fee;Payment', '45;Paid', { payment: { amount: 4500 } }],
  ['Amount Owed;Amount Paid;Balance', '45;20;25', { fee: 4500, payment: { amount: 2000 } }],
  ['Fee;Status', '45;CXL', { status: 'canceled' }],
  ['Payor;Status', 'Weir League;Postponed', { payer: 'Weir League', status: 'postponed' }],
])('%s with %s', (headers, cells, money) => expect(rowOf(headers, cells).money).toMatchObject(money));

test('a future game is scheduled, and a declined one stays unticked', () => {
  expect(rowOf('Fee', '45', '3/15/2125').money.status).toBe('scheduled');
  expect(rowOf('Fee;Status', '45;Declined').objection).toBe('Declined');
});

test.each(['Forfeit', 'No show', 'Rain', 'Didn’t work'])(
  '%s is not owed unasked, unless it was paid',
  (status) => {
    expect(rowOf('Fee;Paid;Status', `45;;${status}`).objection).toMatch(`The status is “${status}”`);
    expect(rowOf('Fee;Paid;Status', `45;yes;${status}`).objection).toBeUndefined();
  },
);

test.each([
  ['forty;;', /^Fee is “forty”/],
  ['-45;;', /negative/],
  ['100000.01;;', /most allowed/],
  ['45;half;', /^Paid is “half”/],
  ['45;yes;soon', /date paid is “soon”/],
  ['45;yes;1/20/9999', /date paid/],
])('%s unticks its row, says why, and cannot spoil the import', (cells, reason) => {
  const text = `Date;Home;Fee;Paid;Date paid\n3/15/2025;Otters;${cells}\n3/16/2025;Voles;45;;`;
  expect(previewOf(text, asPro(), ON)).toMatchObject([
    { standing: 'questioned', row: { objection: expect.stringMatching(reason) } },
    { standing: 'new' },
  ]);
  expect(imported(text, asPro(), { ...ON, isTicked: () => true }).games).toHaveLength(2);
});

test('a stored game gains the fee and payment that it lacks, and keeps a fee that it has', () => {
  const stored = (date, homeTeam, awayTeam, fee) =>
    aGame({ startAt: localMoment(date, '19:00').toISOString(), homeTeam, awayTeam, fee });
  const games = [stored('2025-01-18', 'Otters', 'Voles', 0), stored('2025-02-22', 'Kestrels', 'Voles', 9000)];
  const after = imported(LEDGER, asPro(games), ON);
  expect(after.games).toHaveLength(4);
  expect(after.games[0]).toMatchObject({ startAt: games[0].startAt, fee: 7000, status: 'completed' });
  expect(after.games[1].fee).toBe(9000);
  expect(after.payments[0]).toMatchObject({ gameId: games[0].id, amount: 7000 });
});

test('completed games meet the free limit', () =>
  expect(() => imported(FORTY_GAMES, recordsWith(), ON)).toThrow(NeedsPro));

test.each(['1,045.50', '1.045,50', '1 045,50 €', '1’045.50'])('%s needs no help from the device', (text) =>
  expect(readAmountCell(text, { header: 'Fee', groupingMark: ',' })).toEqual({ cents: 104_550 }),
);
