// A wall time is what a clock shows, held as the milliseconds it would be in UTC.
import { IANAZone } from 'luxon';
import { askedSparingly, HOUR_MS, MINUTE_MS, zoneOfOffsets } from '@/domain/wallTime';

/** Turns a wall time into an instant; undefined when the zone's name does not fit that date. */
export type Zone = (wall: number) => number | undefined;

export const utcZone: Zone = (wall) => wall;

function ianaZone(name: string): Zone | undefined {
  const zone = IANAZone.create(name);
  if (!zone.isValid || Number.isNaN(zone.offset(0))) return undefined;
  return zoneOfOffsets(askedSparingly((instant) => Math.round(zone.offset(instant) * MINUTE_MS)));
}

/** Reads "-0500", "+05:30" and "-5". */
export function readOffset(text: string): number | undefined {
  const [, sign, hours, minutes = 0] = /^([+-])([01]?\d)(?::?([0-5]\d)(?:\d\d)?)?$/.exec(text) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS) : undefined;
}

const US_ZONES: Record<string, { name: string; winterHours: number }> = {
  E: { name: 'America/New_York', winterHours: -5 },
  C: { name: 'America/Chicago', winterHours: -6 },
  M: { name: 'America/Denver', winterHours: -7 },
  P: { name: 'America/Los_Angeles', winterHours: -8 },
};

/** "EST" in July may mean either of two hours, so it gives neither. */
function abbreviatedZone(abbreviation: string): Zone | undefined {
  const [, letter = '', season] = /^([ECMP])([SD])?T$/.exec(abbreviation) ?? [];
  const region = US_ZONES[letter];
  const zone = region && ianaZone(region.name);
  if (!zone || !season) return zone;
  const offset = (region.winterHours + (season === 'D' ? 1 : 0)) * HOUR_MS;
  return (wall) => (zone(wall) === wall - offset ? wall - offset : undefined);
}

// Outlook's names for zones, which other programs pass on with no definition.
const WINDOWS_ZONES: [RegExp, string][] = [
  [/^eastern$/, 'America/New_York'],
  [/^central$/, 'America/Chicago'],
  [/^mountain$/, 'America/Denver'],
  [/^pacific$/, 'America/Los_Angeles'],
  [/^(us mountain|arizona)$/, 'America/Phoenix'],
  [/^(us eastern|indiana \(east\))$/, 'America/Indiana/Indianapolis'],
  [/^alaskan?$/, 'America/Anchorage'],
  [/^hawaii(an)?$/, 'Pacific/Honolulu'],
  [/^atlantic$/, 'America/Halifax'],
  [/^newfoundland$/, 'America/St_Johns'],
  [/^(canada central|saskatchewan)$/, 'America/Regina'],
  [/^(gmt$|dublin, )/, 'Europe/London'],
  [/^((w\. europe|romance|central europe(an)?)$|amsterdam, |brussels, )/, 'Europe/Berlin'],
  [/^(aus eastern$|canberra, )/, 'Australia/Sydney'],
  [/^(new zealand$|auckland, )/, 'Pacific/Auckland'],
];

function windowsZone(name: string): Zone | undefined {
  const place = name
    .toLowerCase()
    .replace(/^\((utc|gmt)[^)]*\) ?/, '')
    .replace(/( standard| daylight)? time( \((us (&|and) )?canada\))?$/, '');
  const known = WINDOWS_ZONES.find(([pattern]) => pattern.test(place));
  return known && ianaZone(known[1]);
}

export function zoneNamed(name: string): Zone | undefined {
  const capitals = name.toUpperCase();
  const offset = readOffset(capitals.replace(/^(Z|UTC|GMT) ?/, '') || '+0');
  if (offset !== undefined) return (wall) => wall - offset;
  // Intl accepts abbreviations in senses of its own: its BST is Bangladesh.
  return /^(?![CEW]ET)[A-Z]{2,3}$/.test(capitals)
    ? abbreviatedZone(capitals)
    : (windowsZone(name) ?? ianaZone(name));
}
