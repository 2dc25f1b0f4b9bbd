import { DAY_MS } from '@/domain/calendar';
import type { DateOrder, Mapping, TableReading } from '../types';
import type { DateReadings } from './dateText';

const TWO_YEARS_MS = 730 * DAY_MS;
const ORDER_WORDS = { monthFirst: 'month first', dayFirst: 'day first', yearFirst: 'year first' };

function spanOf(column: DateReadings[], order: DateOrder, including?: number): number {
  let first = including ?? Infinity;
  let last = including ?? -Infinity;
  for (const { [order]: midnight } of column) {
    if (midnight === undefined) continue;
    if (midnight < first) first = midnight;
    if (midnight > last) last = midnight;
  }
  return last - first;
}

const missesOf = (column: DateReadings[], order: DateOrder) =>
  column.reduce((misses, dates) => misses + (dates[order] === undefined ? 1 : 0), 0);

/** One mistyped 13/4 must not scatter the games of one month over the year. */
function looksMistyped(column: DateReadings[], own: DateOrder, other: DateOrder) {
  const either = column.filter((dates) => dates[own] !== undefined && dates[other] !== undefined);
  return either.length >= 2 && spanOf(either, own) * 4 < spanOf(either, other);
}

/** The order that reads the most of a column's different dates, with a warning unless it is surely right. */
export function orderOf(
  column: DateReadings[],
  mapping: Mapping,
): { order: DateOrder } & Pick<TableReading, 'dateOrder' | 'warning'> {
  const own: DateOrder = mapping.dayFirst ? 'dayFirst' : 'monthFirst';
  const other: DateOrder = mapping.dayFirst ? 'monthFirst' : 'dayFirst';
  const open = column.filter(
    ({ monthFirst, dayFirst, yearFirst = monthFirst }) => monthFirst !== dayFirst || monthFirst !== yearFirst,
  );
  if (open.length === 0) return { order: own };

  const [ownMisses, otherMisses] = [missesOf(open, own), missesOf(open, other)];
  const turns = otherMisses < ownMisses && !(ownMisses === 1 && looksMistyped(open, own, other));
  const usual = turns ? other : own;
  const mayBeYearFirst = missesOf(open, 'yearFirst') <= Math.min(ownMisses, otherMisses);
  const now = Date.now();
  const isYearFirst =
    mayBeYearFirst && spanOf(column, 'yearFirst', now) + TWO_YEARS_MS < spanOf(column, usual, now);
  const guess = isYearFirst ? 'yearFirst' : usual;
  const agree = open.every(({ monthFirst, dayFirst }) => monthFirst === dayFirst);
  if (guess === own && ownMisses === 0 && (otherMisses > 0 || agree)) return { order: own };

  const order = mapping.order ?? guess;
  const choices: DateOrder[] = ['monthFirst', 'dayFirst'];
  if (mayBeYearFirst) choices.push('yearFirst');
  return {
    order,
    dateOrder: { taken: order, choices },
    warning: mapping.order
      ? undefined
      : `The dates are read ${ORDER_WORDS[order]}. Check that this is right.`,
  };
}
