import * as fc from 'fast-check';
import { DAY_MS, HOUR_MS, localMoment } from '@/domain/calendar';
import { hasPro } from '@/domain/freeLimit';
import { expiryAfterBuying } from './paidTime';

const at = (date, time) => localMoment(date, time).toISOString();

describe.each(['00:10', '23:50'])('bought at %s', (time) =>
  test.each([
    ['monthly', '2027-01-31', '2027-02-28'],
    ['monthly', '2028-01-30', '2028-02-29'],
    ['monthly', '2027-03-31', '2027-04-30'],
    ['monthly', '2027-02-28', '2027-03-28'],
    ['monthly', '2026-12-31', '2027-01-31'],
    ['yearly', '2028-02-29', '2029-02-28'],
    ['yearly', '2027-03-01', '2028-03-01'],
  ])('%s from %s ends on %s', (plan, start, end) => {
    const nowMs = Date.parse(at(start, time));
    expect(expiryAfterBuying(plan, null, nowMs)).toBe(at(end, time));
    expect(expiryAfterBuying(plan, at('2020-05-05'), nowMs)).toBe(at(end, time));
    expect(expiryAfterBuying(plan, at(start, time), nowMs - 200 * DAY_MS)).toBe(at(end, time));
  }),
);

test('whatever the clock says, a purchase adds its whole term to the paid time', () => {
  const moments = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  const terms = fc.constantFrom(['monthly', 28, 31], ['yearly', 365, 366]);
  const property = fc.property(terms, moments, moments, ([plan, fewest, most], paidMs, nowMs) => {
    const expiry = expiryAfterBuying(plan, new Date(paidMs).toISOString(), nowMs);
    const added = Date.parse(expiry) - Math.max(paidMs, nowMs);
    expect(added).toBeGreaterThanOrEqual(fewest * DAY_MS - HOUR_MS);
    expect(added).toBeLessThanOrEqual(most * DAY_MS + HOUR_MS);
  });
  fc.assert(property, { seed: 15, numRuns: 200 });
});

test('Pro that a clock ended returns with the clock, and Pro that the store took back early does not', () => {
  const ended = { isPro: false, plan: 'yearly', expiresAt: at('2027-06-01') };
  const hasProOn = (date, lastVerifiedAt) => hasPro({ ...ended, lastVerifiedAt }, Date.parse(at(date)));
  expect(hasProOn('2027-01-06', at('2028-01-06'))).toBe(true);
  expect(hasProOn('2027-06-02', at('2028-01-06'))).toBe(false);
  expect(hasProOn('2027-01-06', at('2027-01-05'))).toBe(false);
});
