import type { Adjustment, AdjustmentKind, Game } from './records';

/** How much of each kind of adjustment counts. */
export type Steps = Readonly<Record<AdjustmentKind, number>>;

export interface Due {
  due: number;
  steps: Steps;
}

const NO_STEPS: Steps = { travel: 0, bonus: 0, deduction: 0, write_off: 0, cancellation_fee: 0 };

export const lowersDue = (kind: AdjustmentKind) => kind === 'deduction' || kind === 'write_off';

/** The kinds that count on a game of its status. */
export const kindsFor = ({ status }: Game): [AdjustmentKind, ...AdjustmentKind[]] =>
  status === 'canceled'
    ? ['cancellation_fee', 'deduction', 'write_off']
    : ['travel', 'bonus', 'deduction', 'write_off'];

/** What a game should bring in. Every figure of money owed starts here, never from the fee itself. */
export function dueFor(game: Game, adjustments: readonly Adjustment[], paid: number): Due {
  const canceled = game.status === 'canceled';
  if (adjustments.length === 0) return { due: canceled ? 0 : game.fee, steps: NO_STEPS };

  const steps = { ...NO_STEPS };
  for (const { kind, amount } of adjustments) steps[kind] += amount;
  if (canceled) steps.travel = steps.bonus = 0;
  else steps.cancellation_fee = 0;

  const gross = canceled ? steps.cancellation_fee : game.fee + steps.travel + steps.bonus;
  steps.deduction = Math.min(steps.deduction, gross);
  const net = gross - steps.deduction;
  // Only up to what is unpaid, so that money which comes after all is not an overpayment.
  steps.write_off = Math.min(steps.write_off, Math.max(0, net - paid));
  return { due: net - steps.write_off, steps };
}
