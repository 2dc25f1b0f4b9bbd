import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { moveDeviceTo } from '@testing/deviceZone';
import { aGame, recordsWith } from '@testing/records';
import { balancesOf } from './balances';
import {
  calendarDateOf,
  clockTimeOf,
  localMoment,
  monthNumberOf,
  monthNumberOfDate,
  yearOf,
} from './calendar';
import { earnedByMonth, inSeason, unpaidOutside } from './totals';
import { askedSparingly, followDeviceZone, HOUR_MS, MINUTE_MS } from './wallTime';

afterEach(() => jest.restoreAllMocks());

function arriveIn(zone) {
  moveDeviceTo(zone);
  followDeviceZone();
}

// Whitehorse went from UTC-8 to UTC-7 for good in 2020.
test.each([
  ['America/Whitehorse', '2020-01-15', '19:00', '2020-01-16T03:00:00.000Z'],
  ['America/Whitehorse', '2024-01-15', '19:00', '2024-01-16T02:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-01', '00:00', '2026-12-31T18:15:00.000Z'],
])('in %s, %s at %s is %s, whatever Date believes', (zone, date, time, instant) => {
  moveDeviceTo(zone);
  const moment = localMoment(date, time);
  expect([moment.toISOString(), calendarDateOf(moment), clockTimeOf(moment)]).toEqual([instant, date, time]);
});

test('a skipped time moves forward, and a repeated one is the first of the two', () => {
  moveDeviceTo('America/New_York');
  expect(clockTimeOf(localMoment('2025-03-09', '02:30'))).toBe('03:30');
  expect(localMoment('2025-11-02', '01:30').toISOString()).toBe('2025-11-02T05:30:00.000Z');
});

test.each(['America/Vancouver', 'America/Edmonton', 'Asia/Almaty', 'Pacific/Apia', 'Australia/Lord_Howe'])(
  'dates, times and months in %s agree with Luxon',
  (zone) => {
    arriveIn(zone);
    const moments = fc.date({
      min: new Date('1990-01-01'),
      max: new Date('2040-01-01'),
      noInvalidDate: true,
    });
    const agrees = fc.property(moments, (moment) => {
      const expected = DateTime.fromJSDate(moment, { zone });
      expect(`${calendarDateOf(moment)} ${clockTimeOf(moment)}`).toBe(expected.toFormat('yyyy-MM-dd HH:mm'));
      expect(monthNumberOf(moment)).toBe(expected.year * 12 + expected.month - 1);
    });
    fc.assert(agrees, { seed: 14, numRuns: 300 });
  },
);

test('around a clock change every minute has its own offset, for few questions', () => {
  const change = Date.parse('2025-03-09T07:00:00Z');
  const offsetAt = jest.fn((instant) => (instant < change ? 0 : HOUR_MS));
  const minutes = Array.from({ length: 60_000 }, (_, index) => change + (index - 30_000) * MINUTE_MS);
  const offsets = minutes.map(askedSparingly(offsetAt));
  expect([offsets.lastIndexOf(0), offsets.indexOf(HOUR_MS)]).toEqual([29_999, 30_000]);
  expect(offsetAt.mock.calls.length).toBeLessThan(100);
});

function playedAt(...moments) {
  const games = moments.map((moment) => aGame({ status: 'completed', startAt: moment.toISOString() }));
  return balancesOf(recordsWith({ games }));
}

const earnedAroundNewYear = (balances) =>
  earnedByMonth(balances, monthNumberOfDate('2024-12-01'))
    .slice(0, 2)
    .map(({ earned }) => earned);

test.each(['Pacific/Kiritimati', 'America/Vancouver', 'Etc/GMT+12'])(
  'the year turns at midnight in %s',
  (zone) => {
    arriveIn(zone);
    const moments = [localMoment('2024-12-31', '23:59'), localMoment('2025-01-01', '00:00')];
    expect(moments.map(yearOf)).toEqual([2024, 2025]);
    expect(moments.map(monthNumberOf)).toEqual(['2024-12-31', '2025-01-01'].map(monthNumberOfDate));
    const balances = playedAt(...moments);
    const season = monthNumberOfDate('2025-01-01');
    expect(earnedAroundNewYear(balances)).toEqual([6000, 6000]);
    expect([unpaidOutside(balances, season), inSeason(balances, season)]).toEqual([
      [balances[0]],
      [balances[1]],
    ]);
  },
);

test('a game near midnight moves to the month that it has in the new zone', () => {
  const balances = playedAt(new Date('2025-01-01T06:00:00.000Z'));
  arriveIn('America/Los_Angeles');
  expect(earnedAroundNewYear(balances)).toEqual([6000, 0]);
  arriveIn('America/New_York');
  expect(earnedAroundNewYear(balances)).toEqual([0, 6000]);
});
