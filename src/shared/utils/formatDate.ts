import { dayOfMonthNumber, localMoment } from '@/domain/calendar';
import { seasonRange, type Season } from '@/domain/season';
import { device } from '../config/device';

// Building a formatter is slow on Hermes, so each is built once, when first used.
function formatter(options: Intl.DateTimeFormatOptions) {
  let built: Intl.DateTimeFormat | undefined;
  return (moment: Date | number) =>
    (built ??= new Intl.DateTimeFormat(device.locale, options)).format(moment);
}

export const formatDay = formatter({ month: 'short', day: 'numeric', year: 'numeric' });
export const formatWeekdayAndDay = formatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
export const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });
export const formatShortMonth = formatter({ month: 'short' });
export const formatMonthName = formatter({ month: 'long' });
const formatMonthAndYear = formatter({ month: 'long', year: 'numeric' });

export const formatDate = (calendarDate: string) => formatDay(localMoment(calendarDate));

export const formatMonth = (monthNumber: number) => formatMonthAndYear(dayOfMonthNumber(monthNumber));

export function formatSeasonRange(season: Season): string {
  const { first, last } = seasonRange(season);
  return `${formatDay(first)} – ${formatDay(last)}`;
}
