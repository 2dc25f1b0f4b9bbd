// A wall time is what a clock shows, held as the milliseconds it would be in UTC.
import { IANAZone } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { remembered } from './remembered';

const FORTNIGHT_MS = 14 * DAY_MS;

/** Turns a wall time into an instant; undefined when the zone's name does not fit that date. */
export type Zone = (wall: number) => number | undefined;

export const utcZone: Zone = (wall) => wall;

/** As RFC 5545 has it: a skipped or repeated hour takes the offset from before the change. */
export function zoneOfOffsets(offsetAt: (instant: number) => number): (wall: number) => number {
  return (wall) => {
    const before = offsetAt(wall - DAY_MS);
    const after = offsetAt(wall + DAY_MS);
    if (before === after || offsetAt(wall - before) === before) return wall - before;
    return wall - (offsetAt(wall - after) === after ? after : before);
  };
}

export const deviceZone = zoneOfOffsets((instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS);

function ianaZone(name: string): Zone | undefined {
  const zone = IANAZone.create(name);
  if (!zone.isValid || Number.isNaN(zone.offset(0))) return undefined;
  const offsetAt = (instant: number) => Math.round(zone.offset(instant) * MINUTE_MS);
  // Asking Intl is slow, so it is asked once a fortnight, and exactly only where the offset changes.
  const offsetAtStartOf = remembered((fortnight: number) => offsetAt(fortnight * FORTNIGHT_MS));
  return zoneOfOffsets((instant) => {
    const fortnight = Math.floor(instant / FORTNIGHT_MS);
    const offset = offsetAtStartOf(fortnight);
    return offset === offsetAtStartOf(fortnight + 1) ? offset : offsetAt(instant);
  });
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

export function zoneNamed(name: string): Zone | undefined {
  const capitals = name.toUpperCase();
  const offset = readOffset(capitals.replace(/^(Z|UTC|GMT) ?/, '') || '+0');
  if (offset !== undefined) return (wall) => wall - offset;
  // Intl accepts abbreviations in senses of its own: its BST is Bangladesh.
  return /^(?![CEW]ET)[A-Z]{2,3}$/.test(capitals) ? abbreviatedZone(capitals) : ianaZone(name);
}
