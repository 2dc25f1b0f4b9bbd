import type { GameBalance } from '@/domain/balances';
import { totalOutstanding } from '@/domain/totals';
import { pluralize } from '@/domain/wording';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { GameList } from '@/shared/components/game/GameList';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { useMoney } from '@/shared/hooks/useMoney';

export function UnpaidGames({ unpaid }: { unpaid: GameBalance[] }) {
  const money = useMoney();
  const total = (
    <Card>
      <Fact
        name={`Owed for ${pluralize(unpaid.length, 'game')}`}
        value={money(totalOutstanding(unpaid))}
        tone="yellow"
      />
    </Card>
  );
  return (
    <GameList
      balances={unpaid}
      header={unpaid.length > 0 ? total : undefined}
      empty={
        <EmptyState icon="checkmark-done-outline" title="Paid up" advice="Nothing here is outstanding." />
      }
    />
  );
}
