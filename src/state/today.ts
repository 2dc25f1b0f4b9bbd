import { create } from 'zustand';
import { calendarDateOf, monthNumberOfDate } from '@/domain/calendar';
import { seasonOfMonth } from '@/domain/season';
import { followDeviceZone, zoneName } from '@/domain/wallTime';
import { useSettings } from './recordsStore';

/** State, not a clock read, so that an app left open overnight moves on to the new day. */
export const useToday = create(() => calendarDateOf(new Date()));

/** The name of the device's time zone, which can change while the app is open. */
export const useZone = create(zoneName);

export function refreshToday() {
  followDeviceZone();
  useZone.setState(zoneName(), true);
  useToday.setState(calendarDateOf(new Date()), true);
}

export const useCurrentSeason = () =>
  seasonOfMonth(monthNumberOfDate(useToday()), useSettings().seasonStartMonth);
