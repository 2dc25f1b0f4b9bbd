// The syntax of RFC 5545, as far as games need it.
import { MAX_FILE_ROWS } from '@/domain/limits';
import { tooManyRows } from './fileLimits';

const PROPERTY_NAMES = [
  'UID',
  'DTSTART',
  'SUMMARY',
  'LOCATION',
  'DESCRIPTION',
  'STATUS',
  'SEQUENCE',
  'RECURRENCE-ID',
  'RRULE',
  'RDATE',
  'TZID',
  'TZOFFSETFROM',
  'TZOFFSETTO',
] as const;
type PropertyName = (typeof PROPERTY_NAMES)[number];

/** Values as written. An event's TZID is that of its DTSTART. */
export type Properties = Partial<Record<PropertyName, string>>;

export interface CalendarParts {
  events: Properties[];
  zones: { properties: Properties; observances: Properties[] }[];
  /** The event that the text stops in. */
  unfinished?: Properties;
  ended: boolean;
}

// Bounded repeats keep both patterns linear on any text.
const FOLD = /[\r\n]{1,4}[ \t]/g;
// A colon inside a quoted parameter does not start the value.
const PARAMETERS = ';[^:"\\r\\n]*(?:"[^"\\r\\n]*"[^:"\\r\\n]*){0,20}';
const KEPT_LINE = new RegExp(
  `[\\r\\n](BEGIN|END|${PROPERTY_NAMES.join('|')})(${PARAMETERS})?:([^\\r\\n]*)`,
  'gi',
);
const ZONE_PARAMETER = /;TZID=(?:"([^"]*)"|([^;]*))/i;

/** A missing END spoils nothing: the next event starts afresh. */
export function calendarParts(text: string): CalendarParts {
  const parts: CalendarParts = { events: [], zones: [], ended: false };
  let filling: Properties | undefined;

  function begin(component: string) {
    filling = {};
    parts.ended = false;
    if (component === 'VEVENT') parts.events.push((parts.unfinished = filling));
    else if (component === 'VTIMEZONE') parts.zones.push({ properties: filling, observances: [] });
    else if (component === 'STANDARD' || component === 'DAYLIGHT')
      parts.zones.at(-1)?.observances.push(filling);
  }

  function end(component: string) {
    parts.ended = component.startsWith('VCALENDAR');
    if (parts.ended || component === 'VEVENT') parts.unfinished = undefined;
    const inZone = component === 'STANDARD' || component === 'DAYLIGHT';
    filling = inZone ? parts.zones.at(-1)?.properties : parts.unfinished;
  }

  for (const line of text.replace(FOLD, '').matchAll(KEPT_LINE)) {
    const name = line[1]?.toUpperCase() as PropertyName | 'BEGIN' | 'END';
    const value = line[3]?.trim() ?? '';

    if (parts.events.length + parts.zones.length > MAX_FILE_ROWS) throw tooManyRows();
    if (name === 'BEGIN') begin(value.toUpperCase());
    else if (name === 'END') end(value.toUpperCase());
    else if (filling) {
      filling[name] = name === 'RDATE' && filling.RDATE ? `${filling.RDATE},${value}` : value;
      if (name === 'DTSTART') {
        const zone = ZONE_PARAMETER.exec(line[2] ?? '');
        filling.TZID = zone?.[1] ?? zone?.[2];
      }
    }
  }
  return parts;
}

export function unescaped(text = ''): string {
  if (!text.includes('\\')) return text;
  if (text.includes('\\\\')) return text.split('\\\\').map(unescaped).join('\\');
  return text.replace(/\\n/gi, '\n').replace(/\\(?=[;,:"])/g, '');
}

const STAMP = /^([1-9]\d{3})-?(0[1-9]|1[0-2])-?(\d\d)(?:T([01]\d|2[0-3]):?([0-5]\d):?([0-5]\d)?(Z)?)?$/i;

export function readStamp(text = ''): { wall: number; hasTime: boolean; utc: boolean } | undefined {
  const found = STAMP.exec(text);
  if (!found) return undefined;
  const part = (index: number) => Number(found[index] ?? 0);
  const wall = Date.UTC(part(1), part(2) - 1, part(3), part(4), part(5), part(6));
  const dayExists = new Date(wall).getUTCDate() === part(3);
  return dayExists ? { wall, hasTime: found[4] !== undefined, utc: found[7] !== undefined } : undefined;
}

const OPENING_BYTES = 1024;

/** Writers that fold a calendar by bytes can split a character, which must be whole before it is decoded. */
export function withCharactersRejoined(bytes: Uint8Array): Uint8Array {
  if (!/BEGIN:VCALENDAR/i.test(String.fromCharCode(...bytes.subarray(0, OPENING_BYTES)))) return bytes;
  const [LF, CR, SPACE, TAB] = [10, 13, 32, 9];
  let joined: Uint8Array | undefined;
  let kept = 0;
  let from = 0;
  for (let at = bytes.indexOf(LF); at >= 0; at = bytes.indexOf(LF, at + 1)) {
    if (bytes[at + 1] !== SPACE && bytes[at + 1] !== TAB) continue;
    const fold = bytes[at - 1] === CR ? at - 1 : at;
    if ((bytes[fold - 1] ?? 0) < 0x80 || (bytes[at + 2] ?? 0) >> 6 !== 0b10) continue;
    (joined ??= new Uint8Array(bytes.length)).set(bytes.subarray(from, fold), kept);
    kept += fold - from;
    from = at + 2;
  }
  joined?.set(bytes.subarray(from), kept);
  return joined?.subarray(0, kept + bytes.length - from) ?? bytes;
}
