import { dayOfMonthNumber, wallTimeAt } from '@/domain/calendar';
import { seasonRange, type Season } from '@/domain/season';
import { wallTimeOf } from '@/domain/wallTime';
import { device } from '../config/device';

// Building a formatter is slow on Hermes, so each is built once, when first used. It reads wall times as
// UTC, so it stays right when the device changes zone.
function wallFormatter(options: Intl.DateTimeFormatOptions) {
  let built: Intl.DateTimeFormat | undefined;
  return (wall: number) =>
    (built ??= new Intl.DateTimeFormat(device.locale, { ...options, timeZone: 'UTC' })).format(wall);
}

const ofMoments = (formatWall: (wall: number) => string) => (moment: Date | number) =>
  formatWall(wallTimeOf(moment));

const formatter = (options: Intl.DateTimeFormatOptions) => ofMoments(wallFormatter(options));

const wallDay = wallFormatter({ month: 'short', day: 'numeric', year: 'numeric' });
const wallClock = wallFormatter({ hour: 'numeric', minute: '2-digit' });

export const formatDay = ofMoments(wallDay);
export const formatWeekdayAndDay = formatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
export const formatTime = ofMoments(wallClock);
export const formatWeekday = formatter({ weekday: 'short' });
export const formatShortMonth = formatter({ month: 'short' });
export const formatMonthName = formatter({ month: 'long' });
const formatMonthAndYear = formatter({ month: 'long', year: 'numeric' });

export const formatDate = (calendarDate: string) => wallDay(wallTimeAt(calendarDate));

export const formatClockTime = (clockTime: string) => wallClock(wallTimeAt('2000-01-01', clockTime));

export const formatMonth = (monthNumber: number) => formatMonthAndYear(dayOfMonthNumber(monthNumber));

export function formatSeasonRange(season: Season): string {
  const { first, last } = seasonRange(season);
  return `${formatDay(first)} – ${formatDay(last)}`;
}
