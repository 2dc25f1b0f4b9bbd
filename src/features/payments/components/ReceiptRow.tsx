import type { Receipt } from '@/domain/receipts';
import { gameTitle, joinWithDots, METHOD_NAMES, pluralize } from '@/domain/wording';
import { Row } from '@/shared/components/ui/Row';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatDate } from '@/shared/utils/formatDate';

const GAMES_NAMED = 2;

export function ReceiptRow({ receipt, onOpen }: { receipt: Receipt; onOpen: (receipt: Receipt) => void }) {
  const money = useMoney();
  const { lead, games, amount } = receipt;
  const named = games.slice(0, GAMES_NAMED).map(gameTitle).join(', ');
  const more = games.length > GAMES_NAMED ? ` and ${games.length - GAMES_NAMED} more` : '';
  return (
    <Row
      testID="receipt-row"
      tone="green"
      title={joinWithDots(METHOD_NAMES[lead.method], games[0]?.payer)}
      figure={money(amount)}
      details={[
        joinWithDots(formatDate(lead.paidOn), games.length > 1 && pluralize(games.length, 'game'), lead.note),
        named + more,
      ]}
      onPress={() => onOpen(receipt)}
    />
  );
}
