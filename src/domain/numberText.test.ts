import * as fc from 'fast-check';
import { moneyFormat } from '@/shared/utils/moneyFormat';
import { CURRENCY_NAMES } from './currencies';
import { tripValue } from './mileage';
import { centsText, rateText, readCents, readMiles, readRateCents } from './numberText';

test.each([
  ['60', 6000],
  ['60.5', 6050],
  ['.50', 50],
  ['60.', 6000],
  ['64.35', 6435],
  ['$1,250.00', 125_000],
  ['1,250', 125_000],
  [' 60 ', 6000],
  ['60,50', 6050],
  ['100000', 10_000_000],
])('on a US phone %j is %i cents', (text, cents) => expect(readCents(text, ',')).toBe(cents));

test.each([
  ['12.345', /at most 2 decimals/],
  ['0,500', /at most 2 decimals/],
  ['-5', /negative/],
  ['$-5', /negative/],
  ['1e3', /digits only/],
  ['abc', /digits only/],
  ['5k', /digits only/],
  ['$', /digits only/],
  ['1.2.3', /separators/],
  ['6 0', /separators/],
  ['1,250,50', /separators/],
  ['100,000.01', /100,000.00/],
  ['9'.repeat(400), /100,000.00/],
])('on a US phone %j is refused', (text, reason) => expect(() => readCents(text, ',')).toThrow(reason));

test('three digits after a separator follow the locale', () => {
  expect(readCents('12.345', '.')).toBe(1_234_500);
  expect(() => readCents('1,250', '.')).toThrow(/decimals/);
});

test.each(['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR', 'sv-SE', 'en-CA'])(
  'formatting then parsing returns the amount in %s',
  (locale) => {
    const groupingMark = (10_000).toLocaleString(locale)[2];
    const local = {
      'en-IN': 'INR',
      'de-DE': 'EUR',
      'de-CH': 'CHF',
      'fr-FR': 'EUR',
      'pt-BR': 'BRL',
      'sv-SE': 'SEK',
    }[locale];
    const formats = (local ? [local] : Object.keys(CURRENCY_NAMES)).map((currency) =>
      moneyFormat(locale, currency),
    );
    const property = fc.property(
      fc.nat(10_000_000),
      fc.constantFrom(centsText, ...formats),
      (cents, format) => {
        expect(readCents(format(cents), groupingMark)).toBe(cents);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 300 });
  },
);

test('a rate takes either decimal mark and three decimals', () => {
  expect(['0.725', '0,725', '.7', '$0.655'].map(readRateCents)).toEqual([72.5, 72.5, 70, 65.5]);
  expect([72.5, 70].map(rateText)).toEqual(['0.725', '0.70']);
  expect(() => readRateCents('0.7255')).toThrow(/3 decimals/);
  expect(() => readRateCents('1,000.5')).toThrow(/separators/);
});

test('miles run from 0 to 2,000 with one decimal', () => {
  expect(['0', '12,5', '2,000'].map((text) => readMiles(text, ','))).toEqual([0, 12.5, 2000]);
  expect(() => readMiles('12.55', ',')).toThrow(/1 decimal/);
  expect(() => readMiles('2000.1', ',')).toThrow(/2,000 miles/);
});

test('zeros past the last decimal change nothing, and thousands stay thousands', () => {
  const typed = ['12.50', '12.00', '12.500', '.50', '0.00', '1,200', '1,200.50'];
  expect(typed.map((text) => readMiles(text, ','))).toEqual([12.5, 12, 12.5, 0.5, 0, 1200, 1200.5]);
  expect(['12,50', '1.200'].map((text) => readMiles(text, '.'))).toEqual([12.5, 1200]);
  expect(() => readMiles('12.05', ',')).toThrow(/1 decimal/);
  expect(readRateCents('0.7250')).toBe(72.5);
});

test.each([
  [12.5, true, 70, 1750],
  [12.5, true, 72.5, 1813],
  [4.1, false, 65, 267],
])('%d miles (round trip: %s) at %d cents is worth %i cents', (miles, roundTrip, rateCents, value) =>
  expect(tripValue({ miles, roundTrip, rateCents })).toBe(value),
);
