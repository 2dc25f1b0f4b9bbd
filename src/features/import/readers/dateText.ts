import { DAY_MS } from '@/domain/calendar';
import type { DateOrder } from '../types';

/** A date's midnight as a wall time, under each order; undefined where that order gives no date. */
export interface DateReadings extends Partial<Record<DateOrder, number>> {
  yearless?: boolean;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const WEEKDAY = '(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*';
const FILLER = new RegExp(`^(?:${WEEKDAY}|mo|tu|we|th|fr|sa|su|st|nd|rd|of|at)$`);
const NUMERIC = /^(\d{1,4})[-/.](\d\d?)[-/.](\d{1,4})$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const LONGEST_START = 80;
const LAST_SHORT_YEAR = 60;

function midnightOf(year: number, month: number, day: number): number | undefined {
  if (!(day >= 1 && day <= (MONTH_LENGTHS[month - 1] ?? 0) && year >= 1000)) return undefined;
  const midnight = Date.UTC(year, month - 1, day);
  return month === 2 && midnight === Date.UTC(year, 2, 1) ? undefined : midnight;
}

function fullYear(digits: string): number {
  const year = Number(digits);
  if (digits.length !== 2) return digits.length === 4 ? year : NaN;
  return year + (year > LAST_SHORT_YEAR ? 1900 : 2000);
}

function nearest(near: number, month: number, day: number): number | undefined {
  const year = new Date(near).getUTCFullYear();
  return [year - 1, year, year + 1]
    .flatMap((candidate) => midnightOf(candidate, month, day) ?? [])
    .sort((a, b) => Math.abs(a - near) - Math.abs(b - near))[0];
}

const certain = (midnight: number | undefined): DateReadings => ({
  monthFirst: midnight,
  dayFirst: midnight,
  yearFirst: midnight,
});

function threeNumbers(a: string, b: string, c: string): DateReadings {
  if (a.length === 4) return certain(midnightOf(+a, +b, +c));
  const year = fullYear(c);
  return {
    monthFirst: midnightOf(year, +a, +b),
    dayFirst: midnightOf(year, +b, +a),
    yearFirst: c.length > 2 ? undefined : midnightOf(fullYear(a), +b, +c),
  };
}

function withMonthName(month: number, [a = '', b, extra]: string[], near: number): DateReadings {
  if (extra) return {};
  if (!b) return { ...certain(nearest(near, month, +a)), yearless: true };
  return certain(a.length === 4 ? midnightOf(+a, month, +b) : midnightOf(fullYear(b), month, +a));
}

/** A date with no year is the one nearest to `near`. A library's format parsers cost a phone seconds a file. */
export function readDate(text: string, near?: number): DateReadings {
  const plain = NUMERIC.exec(text);
  if (plain) return threeNumbers(plain[1] ?? '', plain[2] ?? '', plain[3] ?? '');
  if (/^\d{5}$/.test(text)) return certain(SPREADSHEET_EPOCH + Number(text) * DAY_MS);
  if (/^\d{8}$/.test(text)) return threeNumbers(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  if (text.length > LONGEST_START) return {};

  const numbers = text.match(/\d+/g) ?? [];
  const [name, otherWord] = (text.toLowerCase().match(/[a-z]+/g) ?? []).filter((word) => !FILLER.test(word));
  const today = near ?? Date.now();
  if (name) return otherWord ? {} : withMonthName(MONTHS.indexOf(name.slice(0, 3)) + 1, numbers, today);
  const [a, b, c, extra] = numbers;
  if (!a || !b || extra) return {};
  if (c) return threeNumbers(a, b, c);
  const monthFirst = nearest(today, +a, +b);
  return { monthFirst, dayFirst: nearest(today, +b, +a), yearFirst: monthFirst, yearless: true };
}

export const isSomeDate = ({ monthFirst, dayFirst, yearFirst }: DateReadings) =>
  (monthFirst ?? dayFirst ?? yearFirst) !== undefined;

const TIME_OPENING = new RegExp(
  `(^|[\\s,@(]|\\dT|\\b${WEEKDAY}\\.?)(?:\\d{1,2}(?:[:h]\\d\\d| ?[ap]\\.?m?\\b|\\.\\d\\d(?![.\\d]))|noon|tb[ad])`,
  'i',
);

/** Parts a line of text that holds a date, a time or both. */
export function splitDateAndTime(text: string): { date: string; time: string } {
  if (text.length > LONGEST_START || NUMERIC.test(text)) return { date: text, time: '' };
  const [, days, fraction] = /^(\d{5}|0)([.,]\d+)$/.exec(text) ?? [];
  if (days && fraction) return { date: days, time: `0${fraction}` };
  const found = TIME_OPENING.exec(text);
  if (!found) return { date: text, time: '' };
  const timeFrom = found.index + (found[1]?.length ?? 0);
  const date = text.slice(0, timeFrom).trim();
  // An ISO time is on the 24-hour clock, and keeps its T to say so.
  return /\dT$/i.test(date)
    ? { date: date.slice(0, -1), time: text.slice(timeFrom - 1) }
    : { date, time: text.slice(timeFrom) };
}

export function prefersDayFirst(locale?: string): boolean {
  const format = new Intl.DateTimeFormat(locale, { month: 'numeric', day: 'numeric', timeZone: 'UTC' });
  return !/11.*22/.test(format.format(Date.UTC(2000, 10, 22)));
}
