import {
  clockTimeOf,
  dayOfMonthNumber,
  dayOfMonthOf,
  calendarDateOf,
  localMoment,
  MINUTE_MS,
  monthNumberOf,
} from '@/domain/calendar';
import type { Plan } from './BillingService';

const MONTHS: Record<Plan, number> = { monthly: 1, yearly: 12 };

/** A plan starts when the paid time ends, and runs to that day of a later month, or its last if it is shorter. */
export function expiryAfterBuying(plan: Plan, paidUntil: string | null, nowMs: number): string {
  const startMs = Math.max(nowMs, paidUntil === null ? 0 : Date.parse(paidUntil));
  const month = monthNumberOf(new Date(startMs)) + MONTHS[plan];
  const lastDay = dayOfMonthOf(dayOfMonthNumber(month + 1, 0));
  const date = calendarDateOf(dayOfMonthNumber(month, Math.min(dayOfMonthOf(startMs), lastDay)));
  return new Date(localMoment(date, clockTimeOf(startMs)).getTime() + (startMs % MINUTE_MS)).toISOString();
}
