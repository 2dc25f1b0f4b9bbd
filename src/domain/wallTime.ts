// The one place that turns an instant into what the device's clock shows, and back. A wall time is that
// reading, held as the milliseconds it would be in UTC.
//
// Offsets come from Intl, which knows a zone's history as the phone's pickers do. Hermes's Date does not:
// its local getters are an hour off wherever a zone's standard time has changed.
import { remembered } from './remembered';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const FORTNIGHT_MS = 14 * DAY_MS;

type OffsetAt = (instant: number) => number;

/** Asking Intl is slow, so it is asked once a fortnight, and by halves where the offset changes. */
export function askedSparingly(offsetAt: OffsetAt): OffsetAt {
  const asked = remembered(offsetAt);
  // Moments mostly come in order, so the last answer usually holds.
  let last = { from: 0, to: 0, offset: 0 };
  function offsetWithin(span: number, instant: number): number {
    const from = Math.floor(instant / span) * span;
    const offset = asked(from);
    if (offset !== asked(from + span))
      return span > HOUR_MS ? offsetWithin(span / 2, instant) : offsetAt(instant);
    last = { from, to: from + span, offset };
    return offset;
  }
  return (instant) =>
    instant >= last.from && instant < last.to ? last.offset : offsetWithin(FORTNIGHT_MS, instant);
}

/** Wall time to instant. As RFC 5545 has it, a skipped or repeated hour takes the offset from before the change. */
export function zoneOfOffsets(offsetAt: OffsetAt): (wall: number) => number {
  return (wall) => {
    const before = offsetAt(wall - DAY_MS);
    const after = offsetAt(wall + DAY_MS);
    if (before === after || offsetAt(wall - before) === before) return wall - before;
    return wall - (offsetAt(wall - after) === after ? after : before);
  };
}

const newClock = () =>
  new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
    hour12: false,
  });

function zoneOf(clock: Intl.DateTimeFormat) {
  function readOffset(instant: number) {
    if (Number.isNaN(instant)) return NaN;
    const second = Math.floor(instant / 1000) * 1000;
    const [month = 1, day, year = NaN, hour = 0, ...rest] = (clock.format(second).match(/\d+/g) ?? []).map(
      Number,
    );
    // Some engines call midnight 24:00.
    return Date.UTC(year, month - 1, day, hour % 24, ...rest) - second;
  }
  return { name: clock.resolvedOptions().timeZone, offsetAt: askedSparingly(readOffset) };
}

let zone: ReturnType<typeof zoneOf> | undefined;
const currentZone = () => (zone ??= zoneOf(newClock()));

export const zoneName = () => currentZone().name;

/** A formatter keeps the zone in which it was made, so only a new one can tell that the device has moved. */
export function followDeviceZone() {
  const found = zoneOf(newClock());
  if (found.name !== zone?.name) zone = found;
}

export const wallTimeOf = (instant: Date | number) =>
  Number(instant) + currentZone().offsetAt(Number(instant));

export const instantOf = zoneOfOffsets((instant) => currentZone().offsetAt(instant));
