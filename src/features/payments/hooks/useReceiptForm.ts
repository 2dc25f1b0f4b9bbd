import { amountDraft } from '@/domain/numberText';
import { amountToCover } from '@/domain/splitPayment';
import { useForm } from '@/shared/components/forms/useForm';
import { toggled } from '@/shared/utils/toggled';
import { saveReceipt } from '@/state/actions/payments';
import { claimsOf, receiptSchema, type ReceiptDraft, type ReceiptSource } from '../utils/receiptDraft';
import { planReceipt } from '../utils/receiptPlan';

/** The one form behind the Payment sheet and Record payment. */
export function useReceiptForm(source: ReceiptSource, resumed?: ReceiptDraft) {
  const form = useForm(resumed ?? source.opening, receiptSchema);
  const { follower, typedShares } = form.values;
  const plan = planReceipt(source, form.values);
  const otherShares = (gameId: string) => typedShares.filter(([id]) => id !== gameId);

  function choose(choices: Pick<ReceiptDraft, 'ticked' | 'typedShares'>) {
    if (follower !== 'amount') return form.update({ ...choices, follower: 'neither' });
    form.update({ ...choices, amount: amountDraft(amountToCover(claimsOf(source.offers, choices))) });
  }

  return {
    form,
    plan,
    amountField: {
      ...form.textField('amount'),
      error: plan.amountError ?? form.errorAt('amount'),
      onChange: (text: string) =>
        form.update({ amount: text, follower: follower === 'amount' ? 'neither' : follower }),
    },
    toggle: (gameId: string) =>
      choose({ ticked: toggled(plan.ticked, gameId), typedShares: otherShares(gameId) }),
    typeShare: (gameId: string, text: string) =>
      choose({ ticked: plan.ticked, typedShares: [...otherShares(gameId), [gameId, text]] }),
    /** The save, to be run through the free-limit gate; undefined while a field is wrong. */
    prepareSave(onSaved: () => void) {
      const entered = form.validate();
      if (!entered) return undefined;
      const { paidOn, method, note } = entered;
      const payments = plan.receipt.payments.map((payment) => ({ ...payment, paidOn, method, note }));
      const completes = plan.lines
        .filter((line) => line.completes)
        .map(({ gameBalance }) => gameBalance.game);
      return () =>
        form.finish(() => {
          saveReceipt({ receipt: { ...plan.receipt, payments }, before: source.before, completes });
          onSaved();
        });
    },
  };
}

export type ReceiptForm = ReturnType<typeof useReceiptForm>;
