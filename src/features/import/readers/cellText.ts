// What the text of one cell means. Each takes a trimmed line, and an empty one for a column that is absent.
import { readCents } from '@/domain/numberText';
import { SPORT_CODES, type GameStatus, type PayMethod, type SportCode } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import { isTimeOpen, readClock, type Clock } from './clockText';
import { isSomeDate, readDate, splitDateAndTime, type DateReadings } from './dateText';
import { calledOffByStatus, otherEventIn } from './notAGame';
import { quoted } from './start';

export interface CellContext {
  header: string;
  groupingMark: string;
}

type Words<Meaning> = [RegExp, Meaning][];
const meaningOf = <Meaning>(words: Words<Meaning>, text: string) =>
  words.find(([pattern]) => pattern.test(text))?.[1];

// A spreadsheet may format the flag 1 as 1.00.
const YES = /^(yes|y|x|true|1([.,]0+)?|paid( in full)?|pd|received|[✓✔☑✅]\uFE0F?)$/i;
const NOTHING = /^(|no|n|false|0|none|n\/?a|\$? ?[-–—]+|unpaid|not (paid|yet)|pending|owed|due|☐)$/i;

export const isYes = (text: string) => YES.test(text);
export const isNothing = (text: string) => NOTHING.test(text);

export interface TimeCell {
  text: string;
  /** Blank, or to be decided. */
  open: boolean;
  clock?: Clock;
}

export function readTimeCell(cell: string): TimeCell {
  const text = splitDateAndTime(cell).time || cell;
  return { text, open: isTimeOpen(text), clock: readClock(text) };
}

const NO_TIME = readTimeCell('');
// Spreadsheets write a date alone with a time of midnight.
const MIDNIGHT = /^(T?0?0:00(:00(\.0+)?)?|12:00(:00)? ?am)$/i;

export interface DateCell {
  text: string;
  dates: DateReadings;
  time: TimeCell;
}

export function readDateCell(cell: string): DateCell {
  const dates = readDate(cell);
  if (!dates.yearless && isSomeDate(dates)) return { text: cell, dates, time: NO_TIME };
  const { date, time } = splitDateAndTime(cell);
  return {
    text: date,
    dates: readDate(date),
    time: time && !MIDNIGHT.test(time) ? readTimeCell(time) : NO_TIME,
  };
}

export interface AmountCell {
  /** Left out when the cell is blank or cannot be read. */
  cents?: number;
  problem?: string;
}

// An amount with both marks shows its own, whatever device the file came from.
const OWN_GROUPING = /\d([.,\s'’])\d{3}[.,]\d\d?(?!\d)/;

export function readAmountCell(text: string, { header, groupingMark }: CellContext): AmountCell {
  if (isNothing(text)) return text === '' ? {} : { cents: 0 };
  try {
    return { cents: readCents(text, OWN_GROUPING.exec(text)?.[1] ?? groupingMark) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { problem: `${header || 'An amount'} is ${quoted(text)}. ${error.message}` };
  }
}

const METHODS: Words<PayMethod> = [
  [
    /\b(venmo|paypal|zelle|cash ?app|apple ?(pay|cash)|google ?pay|arbiter ?pay|ref ?pay|app)\b/i,
    'payment_app',
  ],
  [/\bcash\b/i, 'cash'],
  [/\b(check|cheque|chk|ck)(\b|\d)/i, 'check'],
  [/\b(bank|e?transfer|deposit|ach|eft|wire|bacs)\b/i, 'bank_transfer'],
  [/\b(payroll|paycheck)\b/i, 'payroll'],
];

export const readMethod = (text: string) => meaningOf(METHODS, text.replace(/_/g, ' '));

export interface PaidCell extends AmountCell {
  whole?: boolean;
  /** People also mark a game paid by writing when, or how. */
  when?: string;
  how?: string;
}

export function readPaidCell(text: string, context: CellContext): PaidCell {
  if (isYes(text)) return { whole: true };
  const amount = readAmountCell(text, context);
  if (!amount.problem) return amount;
  if (/[/a-z]|\d[-.]\d+[-.]\d/i.test(text) && isSomeDate(readDateCell(text).dates))
    return { whole: true, when: text };
  if (/^[a-z ]+$/i.test(text) && !/\b(no|not|due|owed|pending)\b/i.test(text) && readMethod(text))
    return { whole: true, how: text };
  return /[a-z]/i.test(text)
    ? { problem: `${context.header || 'Paid'} is ${quoted(text)}. Write an amount, yes or no.` }
    : amount;
}

const STATUSES: Words<GameStatus> = [
  [/^(played|completed?|done|final|finished|worked)\b/i, 'completed'],
  [/^(suspended|abandoned)\b/i, 'suspended'],
  [/^(scheduled|upcoming|not played)\b/i, 'scheduled'],
];

// Some leagues pay for these, and some do not.
const PERHAPS_UNEARNED =
  /\b(forfeit\w*|no[ -]?show|(not|didn.?t) work(ed)?|rain|snow|weather|void|swapped|traded)\b/i;

export const readStatusCell = (text: string) => ({
  doubt: PERHAPS_UNEARNED.test(text)
    ? `The status is ${quoted(text)}. Tick it if the fee is owed.`
    : undefined,
  status: meaningOf(STATUSES, text),
  saysPaid: /^paid( in full)?$/i.test(text),
  notAGame: calledOffByStatus(text) ?? otherEventIn(text),
});

const SPORTS: Words<SportCode> = [
  ...SPORT_CODES.map((code): Words<SportCode>[0] => [new RegExp(code.replace('_', '[ _-]?'), 'i'), code]),
  [/hockey/i, 'ice_hockey'],
  [/futsal/i, 'soccer'],
  [/fast ?pitch|slow ?pitch/i, 'softball'],
  [/\blax\b/i, 'lacrosse'],
];

export const readSportCell = (text: string) => ({ text, sport: meaningOf(SPORTS, text.normalize('NFKC')) });
