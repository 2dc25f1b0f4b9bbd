import type { AdjustmentKind, Expense, Game, GameStatus, PayMethod } from './records';
import { remembered } from './remembered';
import { sportOf } from './sports';

export const STATUS_NAMES: Record<GameStatus, string> = {
  scheduled: 'Scheduled',
  completed: 'Completed',
  postponed: 'Postponed',
  suspended: 'Suspended',
  canceled: 'Canceled',
};

export const METHOD_NAMES: Record<PayMethod, string> = {
  cash: 'Cash',
  check: 'Check',
  bank_transfer: 'Bank transfer',
  payment_app: 'Payment app',
  payroll: 'Payroll',
  other: 'Other',
};

export const ADJUSTMENT_NAMES: Record<AdjustmentKind, string> = {
  travel: 'Travel',
  bonus: 'Bonus',
  deduction: 'Deduction',
  write_off: 'Write off',
  cancellation_fee: 'Cancellation fee',
};

export const EXPENSE_NAMES: Record<Expense['category'], string> = {
  equipment: 'Equipment',
  uniform: 'Uniform',
  dues: 'Dues',
  training: 'Training',
  meals: 'Meals',
  other: 'Other',
};

export function gameTitle(game: Pick<Game, 'sport' | 'homeTeam' | 'awayTeam' | 'assignmentLevel'>): string {
  const teams = [game.homeTeam, game.awayTeam].filter(Boolean).join(' vs ');
  return teams || game.assignmentLevel || `${sportOf(game.sport).name} game`;
}

export const pluralize = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const joinWithDots = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** What two spellings of one name have in common: case, spacing, accents, full stops and apostrophes aside. */
export const nameKey = remembered((name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s.'‘’‛ʼ`´′]/g, '')
    .toLowerCase(),
);
