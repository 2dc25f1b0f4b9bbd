import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Account } from '@/domain/accounts';
import { lacksFee } from '@/domain/agenda';
import type { Game, Payment } from '@/domain/records';
import { canBecome } from '@/domain/status';
import { paymentInFull, PaymentSheet } from '@/features/payments';
import { isGated, useFreeLimitGate } from '@/features/subscription';
import type { SheetControl } from '@/shared/components/layout/useSheet';
import { Button } from '@/shared/components/ui/Button';
import { saveGameWithPayment } from '@/state/actions/payments';

const COMPLETE = 'Complete and get paid';

/** Game Detail's footer: the next thing to do about this game's money. */
export function PayActions({ account }: { account: Account }) {
  const navigation = useNavigation();
  const gate = useFreeLimitGate();
  const [draft, setDraft] = useState<{ payment: Payment; completes: boolean }>();
  const { game, balance } = account;
  const canComplete = balance > 0 && canBecome(game.status, 'completed');
  const needsFee = lacksFee(game) && game.status !== 'canceled';
  const open = (completes: boolean) => setDraft({ payment: paymentInFull(account), completes });

  function completeWith(payment: Payment, sheet: SheetControl) {
    const completed: Game = { ...game, status: 'completed' };
    const save = () => saveGameWithPayment(completed, payment);
    if (isGated(completed))
      return sheet.close(() => gate(completed, save, () => setDraft({ payment, completes: true })));
    save();
    sheet.close();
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
          account={account}
          payment={draft.payment}
          onSave={draft.completes ? completeWith : undefined}
          onClosed={() => setDraft(undefined)}
        />
      )}
    </>
  );
}
