import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar';

export interface Clock {
  sinceMidnight: number;
  /** Whatever follows the time. */
  zoneName: string;
  /** "2:00", as against "2:00 PM", "02:00" or "14:00". */
  halfUnknown: boolean;
  /** "09:00" or "14:00". */
  twentyFourHour: boolean;
}

const CLOCK =
  /^(\d{1,2})(?:[:.h]?([0-5]\d)([:.][0-5]\d(?:[.,]\d+)?)?)?(?![\d:])h? ?(?:([ap])\.? ?m?\.?(?![a-z]))? ?(.*)$/i;
const DAY_FRACTION = /^0[.,]\d+$/;
const RANGE_END = /^(?:[-–—]|to) ?(\d.*)$/i;

export const isTimeOpen = (text: string) => /^(|[-–—?]+|t\.?b\.?[adc]\.?\)?|n\/a|all[ -]day)$/i.test(text);

function clockParts(text: string) {
  const [, hour, minute = 0, seconds, half, rest = ''] = CLOCK.exec(text) ?? [];
  if (hour === undefined) return undefined;
  return { hour: Number(hour), minute: Number(minute), seconds, half: half?.toLowerCase(), rest };
}

/** Of "2:00 - 4:00 PM" the start, which borrows its half of the day and its zone from the end. */
function openingParts(text: string) {
  const start = clockParts(text);
  const end = clockParts(RANGE_END.exec(start?.rest ?? '')?.[1] ?? '');
  if (!start || !end) return start;
  const isUtcOffset = /^-\d\d(:?\d\d)?$/.test(start.rest) && (start.seconds || end.hour < start.hour);
  if (isUtcOffset) return start;
  const crossesNoon = start.hour % 12 > end.hour % 12;
  return { ...start, half: start.half ?? (end.half && crossesNoon ? 'a' : end.half), rest: end.rest };
}

export function readClock(text: string): Clock | undefined {
  if (DAY_FRACTION.test(text)) {
    const minutes = Math.round((Number(text.replace(',', '.')) * DAY_MS) / MINUTE_MS);
    return { sinceMidnight: minutes * MINUTE_MS, zoneName: '', halfUnknown: false, twentyFourHour: true };
  }
  const parts = openingParts(text.replace(/^T/i, '').replace(/^(12(:00)? ?)?noon/i, '12 PM'));
  if (!parts || parts.hour > (parts.half === 'a' ? 12 : 23)) return undefined;
  const hour = parts.half ? (parts.hour % 12) + (parts.half === 'p' ? 12 : 0) : parts.hour;
  const twentyFourHour = !parts.half && (hour > 12 || /^([0T]|\d{4})/i.test(text));
  return {
    sinceMidnight: hour * HOUR_MS + parts.minute * MINUTE_MS,
    zoneName: parts.rest.replace(/^\(|\)$/g, ''),
    halfUnknown: !parts.half && !twentyFourHour && hour < 12,
    twentyFourHour,
  };
}
