import { aGame, anAdjustment, recordsWith } from '@testing/records';
import { balancesOf } from './balances';
import { gapsIn, nextThreeGames } from './agenda';
import {
  calendarDateOf,
  daysBetween,
  isCalendarDate,
  isInstant,
  localMoment,
  monthNumberOfDate,
} from './calendar';
import { seasonName, seasonOfMonth, seasonRange } from './season';

test('these tests run far from UTC', () => {
  expect([360, -780]).toContain(new Date(2027, 0, 1).getTimezoneOffset());
});

test('1 January stays 1 January', () => {
  expect(localMoment('2027-01-01').getDate()).toBe(1);
  expect(calendarDateOf(localMoment('2027-01-01', '00:00'))).toBe('2027-01-01');
  expect(calendarDateOf(localMoment('2027-01-01', '23:59'))).toBe('2027-01-01');
});

test('only real days are dates', () => {
  expect(['2028-02-29', '2027-02-29', '2027-04-31', '0027-01-01', ''].map(isCalendarDate)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});

test('the date pattern agrees with the calendar from 1896 to 2104', () => {
  const disagreements = [];
  for (let year = 1896; year <= 2104; year++) {
    for (let month = 1; month <= 12; month++) {
      for (const day of [1, 10, 28, 29, 30, 31]) {
        const text = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
        if (isCalendarDate(text) !== new Date(text).toISOString().startsWith(text)) disagreements.push(text);
      }
    }
  }
  expect(disagreements).toEqual([]);
});

test('only real moments with a zone are instants', () => {
  const good = ['2027-01-31T23:59:59.999Z', '2027-04-10T09:00-05:00'];
  const bad = ['2027-02-31T10:00:00Z', '2027-04-10T25:00:00Z', '2027-04-10T09:00:00', '2027-04-10', null];
  expect([...good, ...bad].filter(isInstant)).toEqual(good);
});

test('days are counted whole across a clock change', () =>
  expect(daysBetween('2027-03-01', '2027-04-30')).toBe(60));

test.each([
  ['2027-07-31', 8, '2026–27', '2026-08-01', '2027-07-31'],
  ['2027-08-01', 8, '2027–28', '2027-08-01', '2028-07-31'],
  ['2027-01-01', 1, '2027', '2027-01-01', '2027-12-31'],
])('%s, with seasons from month %i, is in %s', (date, startMonth, name, first, last) => {
  const season = seasonOfMonth(monthNumberOfDate(date), startMonth);
  expect(seasonName(season)).toBe(name);
  expect(Object.values(seasonRange(season)).map(calendarDateOf)).toEqual([first, last]);
});

test('Home looks ahead from the start of today, and flags what is missing before it', () => {
  const on = (id, day, hour, changes) =>
    aGame({ id, startAt: new Date(2027, 4, day, hour).toISOString(), ...changes });
  const games = [
    on('no fee', 1, 9, { status: 'completed', fee: 0 }),
    on('volunteer', 2, 9, { status: 'completed', fee: 0, volunteer: true }),
    on('yesterday', 9, 23),
    on('this morning', 10, 0),
    on('postponed', 11, 9, { status: 'postponed' }),
    ...[12, 13, 14].map((day) => on(`on ${day}`, day, 9)),
  ];
  const balances = balancesOf(recordsWith({ games }));
  expect(nextThreeGames(balances, '2027-05-10').map(({ game }) => game.id)).toEqual([
    'this morning',
    'on 12',
    'on 13',
  ]);
  expect(
    gapsIn(balances, '2027-05-10').map(({ gameBalance, missing }) => [gameBalance.game.id, missing]),
  ).toEqual([
    ['yesterday', 'status'],
    ['no fee', 'fee'],
  ]);
});

test('a game that has earned only travel money still lacks its fee', () => {
  const game = aGame({ status: 'completed', fee: 0 });
  const records = recordsWith({ games: [game], adjustments: [anAdjustment(game, 'travel', 1500)] });
  expect(gapsIn(balancesOf(records), '2027-05-10')).toMatchObject([{ missing: 'fee' }]);
});
