import type { Payer } from '@/domain/payers';
import { gameTitle, pluralize } from '@/domain/wording';
import { formatDay, formatTime } from '@/shared/utils/formatDate';
import type { MoneyFormat } from '@/shared/utils/moneyFormat';

export function reminderText({ name, unpaid, owed }: Payer, money: MoneyFormat): string {
  const lines = unpaid.map(({ game, startMs, outstanding, paid }) => {
    const what = game.status === 'canceled' ? ' (cancellation fee)' : '';
    const part = paid > 0 ? ` (${money(paid)} received)` : '';
    return `${formatDay(startMs)}, ${formatTime(startMs)}: ${gameTitle(game)}${what}, ${money(outstanding)}${part}`;
  });
  const opening = `Hello. My records show ${pluralize(unpaid.length, 'game')} still unpaid${name && ` by ${name}`}:`;
  return [opening, '', ...lines, '', `Total: ${money(owed)}`, 'Thank you.'].join('\n');
}
