import { create } from 'zustand';
import { calendarDateOf, monthNumberOfDate } from '@/domain/calendar';
import { seasonOfMonth } from '@/domain/season';
import { useSettings } from './recordsStore';

/** State, not a clock read, so that an app left open overnight moves on to the new day. */
export const useToday = create(() => calendarDateOf(new Date()));

export const refreshToday = () => useToday.setState(calendarDateOf(new Date()), true);

export const useCurrentSeason = () =>
  seasonOfMonth(monthNumberOfDate(useToday()), useSettings().seasonStartMonth);
