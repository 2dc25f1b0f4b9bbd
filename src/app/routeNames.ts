import type { Routes } from '@/shared/config/routes';

/** Routes whose code loads after Home. `screens.ts` exports a `<name>Screen` for each. */
export const LATER_ROUTES = [
  'Games',
  'GameDetail',
  'GameEditor',
  'Money',
  'OtherSeasons',
  'Payer',
  'RecordPayment',
  'PaymentsReceived',
  'CheckDetail',
  'Costs',
  'TripEditor',
  'ExpenseEditor',
  'Performance',
  'ReviewDetail',
  'ReviewEditor',
  'Crew',
  'CrewDetail',
  'CrewEditor',
  'Import',
  'Export',
  'Settings',
  'Paywall',
] as const satisfies (keyof Routes)[];

export type LaterRoute = (typeof LATER_ROUTES)[number];
