// For what a desktop Hermes lacks of Intl, which on a phone is native code. It knows US English, dollars, UTC
// and the device's own zone.

const MONTHS = 'January February March April May June July August September October November December';
const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday';
const DEVICE_ZONE = 'Device';

const twoDigits = (value: number) => String(value).padStart(2, '0');
const named = (names: string, index: number, style?: string) =>
  style && names.split(' ')[index]?.slice(0, style === 'long' ? undefined : 3);

function dayText(wall: Date, { weekday, month, day, year }: Intl.DateTimeFormatOptions) {
  const [dayNumber, yearNumber] = [day && wall.getUTCDate(), year && wall.getUTCFullYear()];
  if (month === 'numeric') return [wall.getUTCMonth() + 1, dayNumber, yearNumber].filter(Boolean).join('/');
  const monthAndDay = [named(MONTHS, wall.getUTCMonth(), month), dayNumber].filter(Boolean).join(' ');
  const parts = [named(WEEKDAYS, wall.getUTCDay(), weekday), monthAndDay, yearNumber];
  return parts.filter(Boolean).join(day ? ', ' : ' ');
}

function timeText(wall: Date, { hour12 }: Intl.DateTimeFormatOptions) {
  const [hour, minute] = [wall.getUTCHours(), twoDigits(wall.getUTCMinutes())];
  if (hour12 === false) return `${hour}:${minute}:${twoDigits(wall.getUTCSeconds())}`;
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

function DateTimeFormat(_locale: string, options: Intl.DateTimeFormatOptions = {}) {
  const { timeZone = DEVICE_ZONE } = options;
  if (timeZone !== 'UTC' && timeZone !== DEVICE_ZONE) throw new RangeError(`Unknown zone ${timeZone}`);
  return {
    resolvedOptions: () => ({ locale: 'en-US', timeZone }),
    format(moment: Date | number) {
      const behind = timeZone === 'UTC' ? 0 : new Date(moment).getTimezoneOffset();
      const wall = new Date(Number(moment) - behind * 60_000);
      return [dayText(wall, options), options.hour && timeText(wall, options)].filter(Boolean).join(', ');
    },
  };
}

function NumberFormat(_locale: string, options: Intl.NumberFormatOptions = {}) {
  const { style, minimumFractionDigits = 0, maximumFractionDigits = 3 } = options;
  return {
    format(value: number) {
      const [whole = '', fraction = ''] = Math.abs(value).toFixed(maximumFractionDigits).split('.');
      const decimals = fraction.replace(/0+$/, '').padEnd(minimumFractionDigits, '0');
      const sign = `${value < 0 ? '-' : ''}${style === 'currency' ? '$' : ''}`;
      return `${sign}${whole.replace(/\B(?=(\d{3})+$)/g, ',')}${decimals && '.'}${decimals}`;
    },
  };
}

/** Built with Intl on Linux, Hermes formats dates, but its NumberFormat is a stub. */
export function completedIntl(own: typeof Intl | undefined) {
  if (!own) return { DateTimeFormat, NumberFormat };
  return new own.NumberFormat('en-US').format(1) === '1' ? own : Object.assign(own, { NumberFormat });
}
