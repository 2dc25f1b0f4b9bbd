import { totalPaid } from '@/domain/accounts';
import { sharesOf } from '@/domain/receipts';
import type { Payment } from '@/domain/records';
import { counted } from '@/domain/wording';
import { Notice } from '@/shared/components/feedback/Notice';
import { Button } from '@/shared/components/ui/Button';
import { useMoney } from '@/shared/hooks/useMoney';
import { useAccount } from '@/state/accounts';
import { deleteCheck, deletePayment } from '@/state/actions/payments';
import { useRecords } from '@/state/recordsStore';
import { lumpName } from '../utils/paymentDraft';
import { PaymentSheet } from './PaymentSheet';

export function EditPaymentSheet({ payment, onClosed }: { payment: Payment; onClosed: () => void }) {
  const money = useMoney();
  const account = useAccount(payment.gameId);
  const payments = useRecords((records) => records.payments);
  const { id, batchId } = payment;
  const shares = batchId === null ? [] : sharesOf(payments, batchId);
  const lump = lumpName(payment);
  if (!account) return null;

  return (
    <PaymentSheet title="Edit payment" account={account} payment={payment} onClosed={onClosed}>
      {(sheet) => (
        <>
          {shares.length > 1 && (
            <Notice
              message={`Part of a ${money(totalPaid(shares))} ${lump} for ${counted(shares.length, 'game')}. The date, method and note apply to all of it.`}
            />
          )}
          <Button
            kind="destructive"
            icon="trash-outline"
            label="Delete payment"
            onPress={() => sheet.close(() => deletePayment(id))}
          />
          {batchId !== null && shares.length > 1 && (
            <Button
              kind="destructive"
              icon="trash-outline"
              label={`Delete whole ${lump}`}
              onPress={() => sheet.close(() => deleteCheck(batchId))}
            />
          )}
        </>
      )}
    </PaymentSheet>
  );
}
