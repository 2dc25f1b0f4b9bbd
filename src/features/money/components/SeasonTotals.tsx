import type { Totals } from '@/domain/totals';
import { AmountTile } from '@/shared/components/ui/AmountTile';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Rise } from '@/shared/components/ui/Rise';
import { Total } from '@/shared/components/ui/Total';
import { useMoney } from '@/shared/hooks/useMoney';

export function SeasonTotals({ totals: { earned, paid, outstanding, upcoming } }: { totals: Totals }) {
  const money = useMoney();
  return (
    <>
      <Rise className="flex-row gap-3">
        <AmountTile label="Earned" icon="trending-up-outline" cents={earned} testID="money-earned" />
        <AmountTile
          label="Paid"
          icon="wallet-outline"
          cents={paid}
          tone={paid > 0 ? 'green' : 'white'}
          testID="money-paid"
        />
      </Rise>
      <Rise order={1}>
        <Card>
          <Total name="Outstanding" cents={outstanding} tone="yellow" testID="money-outstanding" />
          {upcoming > 0 && <Fact name="Upcoming fees, not owed yet" value={money(upcoming)} tone="muted" />}
        </Card>
      </Rise>
    </>
  );
}
