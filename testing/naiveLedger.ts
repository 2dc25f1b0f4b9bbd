// The rules of docs/money.md in the plainest arithmetic, to check the app's totals against.
import type { Records } from '@/domain/records';

export const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

export function naiveTotals({ games, payments, adjustments }: Records) {
  const totals = { earned: 0, paid: 0, outstanding: 0, upcoming: 0 };
  for (const { id, fee, status } of games) {
    const paid = sum(payments.filter(({ gameId }) => gameId === id).map(({ amount }) => amount));
    const own = adjustments.filter(({ gameId }) => gameId === id);
    const of = (wanted: string) => sum(own.filter(({ kind }) => kind === wanted).map(({ amount }) => amount));
    const gross = status === 'canceled' ? of('cancellation_fee') : fee + of('travel') + of('bonus');
    const net = Math.max(0, gross - of('deduction'));
    const balance = Math.max(0, net - paid - of('write_off'));
    const played = status === 'completed' || status === 'suspended';
    totals.paid += paid;
    if (played) totals.earned += Math.min(net, paid) + balance;
    if (status === 'canceled') totals.earned += paid;
    totals[played || status === 'canceled' || paid > 0 ? 'outstanding' : 'upcoming'] += balance;
  }
  return totals;
}
