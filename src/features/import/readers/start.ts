import { HOUR_MS, instantOf } from '@/domain/wallTime';
import type { ImportRow } from '../types';
import type { Zone } from './zones';

export type Start = Pick<ImportRow, 'startAt' | 'timeGiven' | 'objection'>;

const EARLIEST = Date.UTC(1900, 0);
const LATEST = Date.UTC(2200, 0);
const QUOTED_LENGTH = 40;

export const isWithinYears = (wall: number) => wall >= EARLIEST && wall < LATEST;

export const quoted = (text: string) =>
  `“${text.slice(0, QUOTED_LENGTH)}${text.length > QUOTED_LENGTH ? '…' : ''}”`;

export const unreadable = (reason: string): Start => ({
  startAt: null,
  timeGiven: false,
  objection: `Unreadable: ${reason}`,
});

export function startIn(zone: Zone | undefined, zoneName: string, wall: number): Start {
  if (!isWithinYears(wall)) return unreadable(`the year is ${new Date(wall).getUTCFullYear()}`);
  if (!zone) return unreadable(`unknown time zone ${quoted(zoneName)}`);
  const instant = zone(wall);
  if (instant === undefined) return unreadable(`${quoted(zoneName)} is not in force on that date`);
  return { startAt: new Date(instant).toISOString(), timeGiven: true };
}

export const startOnDevice = (wall: number) => startIn(instantOf, '', wall);

export const startAtNoon = (midnight: number): Start => ({
  ...startOnDevice(midnight + 12 * HOUR_MS),
  timeGiven: false,
});
