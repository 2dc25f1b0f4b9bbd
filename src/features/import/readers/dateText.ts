import { DateTime } from 'luxon';
import { DAY_MS } from '@/domain/calendar';

/** A date's midnight as a wall time, under each order; undefined where that order gives no date. */
export interface DateReadings {
  monthFirst?: number;
  dayFirst?: number;
}

const ENGLISH = { locale: 'en-US', zone: 'utc' };
const parsers = (...formats: string[]) =>
  formats.map((format) => DateTime.buildFormatParser(format, ENGLISH));
const UNAMBIGUOUS = parsers('yyyy M d', 'MMM d yy', 'd MMM yy', 'yyyy MMM d', 'yyyyMMdd');
const MONTH_FIRST = parsers('M d yy');
const DAY_FIRST = parsers('d M yy');

const FILLER = /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|of|at)\b/g;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const LONGEST_START = 80;

export function readDate(text: string): DateReadings {
  if (/^\d{5}$/.test(text)) {
    const midnight = SPREADSHEET_EPOCH + Number(text) * DAY_MS;
    return { monthFirst: midnight, dayFirst: midnight };
  }
  if (text.length > LONGEST_START) return {};
  const words = text
    .toLowerCase()
    .replace(FILLER, ' ')
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1')
    .match(/\d+|[a-z]+/g);
  const plain = (words ?? []).map((word) => (/\d/.test(word) ? word : word.slice(0, 3))).join(' ');
  const readBy = (choices: typeof UNAMBIGUOUS) =>
    choices
      .map((parser) => DateTime.fromFormatParser(plain, parser, ENGLISH))
      .find((date) => date.isValid)
      ?.toMillis();

  const certain = readBy(UNAMBIGUOUS);
  return { monthFirst: certain ?? readBy(MONTH_FIRST), dayFirst: certain ?? readBy(DAY_FIRST) };
}

const TIME_OPENING = /(^|[\s,@(]|\dT)(?:\d{1,2}(?:[:h]\d\d| ?[ap]\.?m?\b|\.\d\d(?![.\d]))|noon|tb[ad])/i;

/** Parts a cell that holds a date, a time or both. */
export function splitDateAndTime(cell: string): { date: string; time: string } {
  const text = cell.replace(/\s+/g, ' ');
  const [, days, fraction] = /^(\d{5}|0)([.,]\d+)$/.exec(text) ?? [];
  if (days && fraction) return { date: days, time: `0${fraction}` };
  const found = TIME_OPENING.exec(text);
  if (!found) return { date: text, time: '' };
  const timeFrom = found.index + (found[1]?.length ?? 0);
  return {
    date: text
      .slice(0, timeFrom)
      .replace(/(\d)T$/i, '$1')
      .trim(),
    time: text.slice(timeFrom),
  };
}

export function prefersDayFirst(locale?: string): boolean {
  const november22 = new Date(2000, 10, 22);
  return !/11.*22/.test(
    new Intl.DateTimeFormat(locale, { month: 'numeric', day: 'numeric' }).format(november22),
  );
}
