import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { lacksFee } from '@/domain/agenda';
import type { GameBalance } from '@/domain/balances';
import { canBecome } from '@/domain/status';
import { AdjustmentSheet, PaymentSheet } from '@/features/payments';
import { Button } from '@/shared/components/ui/Button';

type Paying = Pick<ComponentProps<typeof PaymentSheet>, 'completes' | 'resumed'>;

/** Game Detail's footer: the next thing to do about this game's money. */
export function PayActions({ gameBalance }: { gameBalance: GameBalance }) {
  const navigation = useNavigation();
  const [paying, setPaying] = useState<Paying>();
  const [charging, setCharging] = useState(false);
  const { game, balance, steps } = gameBalance;
  const canceled = game.status === 'canceled';
  const canComplete = balance > 0 && canBecome(game.status, 'completed');

  return (
    <>
      <Button
        grow
        variant={canComplete || balance === 0 ? 'secondary' : 'primary'}
        label="Add payment"
        onPress={() => setPaying({})}
      />
      {canComplete && (
        <Button grow label="Complete and get paid" onPress={() => setPaying({ completes: true })} />
      )}
      {canceled && steps.cancellation_fee === 0 && (
        <Button grow label="Add cancellation fee" onPress={() => setCharging(true)} />
      )}
      {!canceled && !canComplete && lacksFee(game) && (
        <Button
          grow
          label="Set the fee"
          onPress={() => navigation.navigate('GameEditor', { gameId: game.id })}
        />
      )}
      {paying && (
        <PaymentSheet
          {...paying}
          gameBalance={gameBalance}
          onPaywallDismissed={(resumed) => setPaying({ completes: true, resumed })}
          onClosed={() => setPaying(undefined)}
        />
      )}
      {charging && <AdjustmentSheet gameBalance={gameBalance} onClosed={() => setCharging(false)} />}
    </>
  );
}
