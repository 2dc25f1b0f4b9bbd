// A zone from a calendar's own VTIMEZONE, which is how Outlook's zone names arrive.
import { DAY_MS, zoneOfOffsets } from '@/domain/wallTime';
import { remembered } from '@/domain/remembered';
import { readOffset, type Zone } from './zones';
import { readStamp, type Properties } from './calendarSyntax';

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const LONGEST_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);
const UNDERSTOOD_PART = /^(FREQ=YEARLY|INTERVAL=1|(BYMONTH|BYDAY|BYMONTHDAY|BYSETPOS|UNTIL|COUNT|WKST)=.+|)$/;

interface Observance {
  offsetBefore: number;
  offset: number;
  /** The instants at which it may last have begun, for any time in that year. */
  onsetsFor(year: number): number[];
}

const yearOf = (time: number) => new Date(time).getUTCFullYear();

/** The wall times that a yearly rule gives in a year and the one before; undefined for any other rule. */
function yearlyRule(text: string, first: number): ((year: number) => number[]) | undefined {
  const parts = text.toUpperCase().split(';');
  if (!parts.every((part) => UNDERSTOOD_PART.test(part))) return undefined;
  const rule: Partial<Record<string, string>> = Object.fromEntries(parts.map((part) => part.split('=')));
  const [, ordinal, weekday] = /^([+-]?[1-5])?([A-Z]{2})$/.exec(rule.BYDAY ?? '') ?? [];
  const month = Number(rule.BYMONTH ?? new Date(first).getUTCMonth() + 1) - 1;
  if ((rule.BYDAY && !WEEKDAYS.includes(weekday ?? '')) || Number.isNaN(month)) return undefined;

  const days =
    rule.BYMONTHDAY?.split(',', LONGEST_MONTH.length).map(Number) ??
    (weekday ? LONGEST_MONTH : [new Date(first).getUTCDate()]);
  const position = Number(ordinal ?? rule.BYSETPOS ?? 1);
  const timeOfDay = first - Math.floor(first / DAY_MS) * DAY_MS;
  // UNTIL is in UTC or a bare date; a day's grace covers both, since the next onset is a year away.
  const until = (readStamp(rule.UNTIL)?.wall ?? Infinity) + DAY_MS;
  const lastYear = Math.min(
    yearOf(first) + Number(rule.COUNT ?? Infinity) - 1,
    Number.isFinite(until) ? yearOf(until) : Infinity,
  );

  function onsetIn(year: number) {
    const fitting = days
      .map((day) => new Date(Date.UTC(year, month, day) + timeOfDay))
      .filter((date) => date.getUTCMonth() === month && (!weekday || WEEKDAYS[date.getUTCDay()] === weekday));
    return fitting.at(position > 0 ? position - 1 : position)?.getTime() ?? NaN;
  }

  return (year) => {
    const latest = Math.min(year, lastYear);
    return [onsetIn(latest - 1), onsetIn(latest)].filter((wall) => wall >= first && wall <= until);
  };
}

function readObservance(properties: Properties): Observance | undefined {
  const { DTSTART, RRULE, RDATE = '', TZOFFSETTO = '', TZOFFSETFROM = TZOFFSETTO } = properties;
  const first = readStamp(DTSTART)?.wall;
  const offset = readOffset(TZOFFSETTO);
  const offsetBefore = readOffset(TZOFFSETFROM);
  if (first === undefined || offset === undefined || offsetBefore === undefined) return undefined;
  const repeats = RRULE ? yearlyRule(RRULE, first) : () => [];
  if (!repeats) return undefined;

  const listed = [first, ...RDATE.split(',').flatMap((date) => readStamp(date)?.wall ?? [])];
  return {
    offsetBefore,
    offset,
    onsetsFor: (year) => [...listed, ...repeats(year)].map((wall) => wall - offsetBefore),
  };
}

/** Undefined unless every part is understood: half a zone would put games an hour off. */
export function definedZone(definitions: Properties[]): Zone | undefined {
  const observances = definitions.flatMap((properties) => readObservance(properties) ?? []);
  if (observances.length === 0 || observances.length < definitions.length) return undefined;

  const changesFor = remembered((year: number) =>
    observances
      .flatMap((observance) => observance.onsetsFor(year).map((onset) => ({ onset, observance })))
      .sort((a, b) => b.onset - a.onset),
  );
  return zoneOfOffsets((instant) => {
    const newestFirst = changesFor(yearOf(instant));
    const inForce = newestFirst.find(({ onset }) => onset <= instant);
    return inForce?.observance.offset ?? newestFirst.at(-1)?.observance.offsetBefore ?? 0;
  });
}
