import { CURRENCY_NAMES } from './currencies';
import { MAX_CENTS, MAX_MILES } from './limits';
import { Refusal } from './refusal';

const SIGN = `(?:${Object.keys(CURRENCY_NAMES).join('|')}|[A-Z]{0,2}\\$(?:US|CA|AU|NZ|MX|SG)?|[€£₹₱]|zł|kr\\.?|R)`;
const SIGN_AT_AN_END = new RegExp(`^${SIGN}\\s*|\\s*${SIGN}$`);
// Also fits Indian grouping, as in 1,00,000.
const GROUPED = /^[1-9]\d{0,2}(_\d{2,3})*_\d{3}$/;
const MAX_RATE_MILLS = 100_000;

interface Reading {
  decimals: number;
  max: number;
  example: string;
  tooLarge: string;
  groupingMark?: string;
  /** Zeros past the last decimal are let through. Not for money, where 1,250 may mean thousands. */
  padded?: boolean;
}

// Keyboards type a plain space or apostrophe where locales print a typographic one.
const plainMarks = (text: string) => text.replace(/\s/g, ' ').replace(/’/g, "'");

/** Reads digits straight into a whole number of 10^-decimals, never through a float. */
function readScaled(typed: string, reading: Reading): number {
  const { decimals, max, example, tooLarge, groupingMark, padded } = reading;
  const text = plainMarks(typed.trim());
  if (text === '') throw new Refusal(`Enter a number, like ${example}.`);
  if (/^[-−–]/.test(text)) throw new Refusal('It cannot be negative.');
  if (!/^[\d.,' ]+$/.test(text) || !/\d/.test(text)) throw new Refusal(`Use digits only, like ${example}.`);

  const [, whole = text, mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const marksThousands = mark === groupingMark && fraction.length === 3 && /^[1-9]/.test(whole);
  const [integer, decimalDigits] = marksThousands
    ? [text, '']
    : [whole, padded ? fraction.replace(/0+$/, '') : fraction];
  if (decimalDigits.length > decimals) {
    throw new Refusal(`Use at most ${decimals} ${decimals === 1 ? 'decimal' : 'decimals'}, like ${example}.`);
  }

  const grouped = groupingMark ? integer.split(plainMarks(groupingMark)).join('_') : integer;
  const wellGrouped = GROUPED.test(grouped) && (marksThousands || mark !== groupingMark);
  if (!/^\d*$/.test(grouped) && !wellGrouped)
    throw new Refusal(`Check the separators. Write it like ${example}.`);

  const scaled = Number(grouped.replace(/_/g, '') + decimalDigits.padEnd(decimals, '0'));
  if (scaled > max) throw new Refusal(tooLarge);
  return scaled;
}

const withoutCurrency = (text: string) => text.trim().replace(SIGN_AT_AN_END, '') || text;

export const readCents = (text: string, groupingMark: string) =>
  readScaled(withoutCurrency(text), {
    decimals: 2,
    max: MAX_CENTS,
    example: '60.50',
    tooLarge: 'The most allowed is 100,000.00.',
    groupingMark,
  });

export const readMiles = (text: string, groupingMark: string) =>
  readScaled(text, {
    decimals: 1,
    max: MAX_MILES * 10,
    example: '12.5',
    tooLarge: 'The most allowed is 2,000 miles.',
    groupingMark,
    padded: true,
  }) / 10;

/** A rate is typed per mile (0.725) and kept in cents (72.5). */
export const readRateCents = (text: string) =>
  readScaled(withoutCurrency(text), {
    decimals: 3,
    max: MAX_RATE_MILLS,
    example: '0.725',
    tooLarge: 'The most allowed is 100.00 a mile.',
    padded: true,
  }) / 10;

export const centsText = (cents: number) => (cents / 100).toFixed(2);

/** What an amount's field opens with: empty rather than 0.00, which would have to be cleared. */
export const amountDraft = (cents: number) => (cents > 0 ? centsText(cents) : '');

export const rateText = (rateCents: number) => (rateCents / 100).toFixed(3).replace(/0$/, '');
