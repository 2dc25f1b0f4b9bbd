import { useState } from 'react';
import { View } from 'react-native';
import type { GameBalance } from '@/domain/balances';
import { lowersDue } from '@/domain/due';
import type { Adjustment } from '@/domain/records';
import { totalAmount } from '@/domain/sums';
import { ADJUSTMENT_NAMES } from '@/domain/wording';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Row } from '@/shared/components/ui/Row';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useMoney } from '@/shared/hooks/useMoney';
import type { MoneyFormat } from '@/shared/utils/moneyFormat';
import { AdjustmentSheet } from './AdjustmentSheet';

function whyLessCounts({ kind }: Adjustment, { adjustments, steps }: GameBalance, money: MoneyFormat) {
  if (steps[kind] === totalAmount(adjustments.filter((other) => other.kind === kind))) return undefined;
  if (!lowersDue(kind)) return 'Not counted while the game has this status';
  return `Only ${money(steps[kind])} counts, since no more is ${kind === 'write_off' ? 'unpaid' : 'due'}`;
}

/** The fee, each adjustment under it, and what they come to. */
export function GameFee({ gameBalance }: { gameBalance: GameBalance }) {
  const money = useMoney();
  const [editing, setEditing] = useState<{ adjustment?: Adjustment }>();
  const { game, adjustments, due } = gameBalance;
  return (
    <View className="gap-2">
      <SectionHeading title="Pay" link={{ label: 'Add adjustment', onPress: () => setEditing({}) }} />
      <Card>
        <Fact name={game.status === 'canceled' ? 'Fee, had it been played' : 'Fee'} value={money(game.fee)} />
      </Card>
      {adjustments.map((adjustment) => (
        <Row
          key={adjustment.id}
          title={ADJUSTMENT_NAMES[adjustment.kind]}
          figure={`${lowersDue(adjustment.kind) ? '−' : '+'}${money(adjustment.amount)}`}
          details={[adjustment.note, whyLessCounts(adjustment, gameBalance, money)]}
          onPress={() => setEditing({ adjustment })}
        />
      ))}
      {adjustments.length > 0 && (
        <Card>
          <Fact name="Due in all" value={money(due)} />
        </Card>
      )}
      {editing && (
        <AdjustmentSheet {...editing} gameBalance={gameBalance} onClosed={() => setEditing(undefined)} />
      )}
    </View>
  );
}
