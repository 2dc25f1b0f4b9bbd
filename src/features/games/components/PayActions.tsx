import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { GameBalance } from '@/domain/balances';
import { lacksFee } from '@/domain/agenda';
import type { Payment } from '@/domain/records';
import { canBecome } from '@/domain/status';
import { paymentInFull, PaymentSheet } from '@/features/payments';
import { useFreeLimitGate } from '@/features/subscription';
import type { SheetControl } from '@/shared/components/layout/useSheet';
import { Button } from '@/shared/components/ui/Button';
import { saveGameWithPayment } from '@/state/actions/payments';

const COMPLETE = 'Complete and get paid';

/** Game Detail's footer: the next thing to do about this game's money. */
export function PayActions({ gameBalance }: { gameBalance: GameBalance }) {
  const navigation = useNavigation();
  const gate = useFreeLimitGate();
  const [draft, setDraft] = useState<{ payment: Payment; completes: boolean }>();
  const { game, balance } = gameBalance;
  const canComplete = balance > 0 && canBecome(game.status, 'completed');
  const needsFee = lacksFee(game) && game.status !== 'canceled';
  const open = (completes: boolean) => setDraft({ payment: paymentInFull(gameBalance), completes });

  function completeWith(payment: Payment, sheet: SheetControl) {
    function save() {
      saveGameWithPayment({ ...game, status: 'completed' }, payment);
      sheet.close();
    }
    gate(save, { sheet, onDismissed: () => setDraft({ payment, completes: true }) });
  }

  return (
    <>
      <Button
        grow
        kind={canComplete || balance === 0 ? 'quiet' : 'main'}
        label="Add payment"
        onPress={() => open(false)}
      />
      {canComplete && <Button grow label={COMPLETE} onPress={() => open(true)} />}
      {needsFee && (
        <Button
          grow
          label="Set the fee"
          onPress={() => navigation.navigate('GameEditor', { gameId: game.id })}
        />
      )}
      {draft && (
        <PaymentSheet
          title={draft.completes ? COMPLETE : 'New payment'}
          gameBalance={gameBalance}
          payment={draft.payment}
          onSave={draft.completes ? completeWith : undefined}
          onClosed={() => setDraft(undefined)}
        />
      )}
    </>
  );
}
