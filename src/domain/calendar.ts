// A calendar date is the text YYYY-MM-DD and a clock time HH:mm, both on the device's own clock.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Patterns alone, since every loaded date is checked. Date.parse is slower, and takes 31 February.
const MONTH_AND_DAY =
  '(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)';
const LEAP_YEAR = '(?:[1-9]\\d(?:0[48]|[2468][048]|[13579][26])|(?:[2468][048]|[13579][26])00)';
const DAY = `(?:[1-9]\\d{3}-${MONTH_AND_DAY}|${LEAP_YEAR}-02-29)`;
const CLOCK = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const DATE = new RegExp(`^${DAY}$`);
const INSTANT = new RegExp(`^${DAY}T${CLOCK}(?::[0-5]\\d(?:\\.\\d+)?)?(?:Z|[+-]${CLOCK})$`);
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** What can be entered. A date that an earlier version stored outside these still opens. */
export const FIRST_DATE = '1900-01-01';
export const LAST_DATE = '2199-12-31';

export const isCalendarDate = (value: unknown) => typeof value === 'string' && DATE.test(value);

export const isInstant = (value: unknown) => typeof value === 'string' && INSTANT.test(value);

export const calendarDateOf = (moment: Date) =>
  `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;

export const clockTimeOf = (moment: Date) =>
  `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;

/** Noon by default, which no daylight-saving change moves to another day. */
export function localMoment(date: string, time = '12:00'): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

export const startOfDayMs = (date: string) => localMoment(date, '00:00').getTime();

export const daysBetween = (earlier: string, later: string) =>
  Math.round((Date.parse(later) - Date.parse(earlier)) / DAY_MS);

/** Months counted from year 0, so that they compare and add as plain numbers. */
export const monthNumberOf = (moment: Date) => moment.getFullYear() * 12 + moment.getMonth();

export const monthNumberOfDate = (date: string) =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

export const dayOfMonthNumber = (month: number, day = 1) =>
  new Date(Math.floor(month / 12), month % 12, day, 12);

export const compareDates = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
