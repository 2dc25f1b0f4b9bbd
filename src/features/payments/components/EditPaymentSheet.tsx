import { useNavigation } from '@react-navigation/native';
import type { Payment } from '@/domain/records';
import { totalAmount } from '@/domain/sums';
import { pluralize } from '@/domain/wording';
import { Notice } from '@/shared/components/feedback/Notice';
import { Button } from '@/shared/components/ui/Button';
import { useMoney } from '@/shared/hooks/useMoney';
import { useGameBalance } from '@/state/balances';
import { deleteReceipt, deletePayment } from '@/state/actions/payments';
import { useRecords } from '@/state/recordsStore';
import { receiptNoun } from '../utils/receiptNoun';
import { PaymentSheet } from './PaymentSheet';

export function EditPaymentSheet({ payment, onClosed }: { payment: Payment; onClosed: () => void }) {
  const navigation = useNavigation();
  const money = useMoney();
  const gameBalance = useGameBalance(payment.gameId);
  const payments = useRecords((records) => records.payments);
  const { id, batchId } = payment;
  const shares = batchId === null ? [] : payments.filter((share) => share.batchId === batchId);
  const noun = receiptNoun(payment);
  if (!gameBalance) return null;

  return (
    <PaymentSheet gameBalance={gameBalance} payment={payment} onClosed={onClosed}>
      {(sheet) => (
        <>
          {batchId !== null && shares.length > 1 && (
            <>
              <Notice
                message={`Part of a ${money(totalAmount(shares))} ${noun} for ${pluralize(shares.length, 'game')}. The date, method and note apply to all of it.`}
              />
              <Button
                variant="secondary"
                icon="create-outline"
                label={`Edit whole ${noun}`}
                onPress={() => sheet.close(() => navigation.navigate('RecordPayment', { batchId }))}
              />
            </>
          )}
          <Button
            variant="destructive"
            icon="trash-outline"
            label="Delete payment"
            onPress={() => sheet.close(() => deletePayment(id))}
          />
          {batchId !== null && shares.length > 1 && (
            <Button
              variant="destructive"
              icon="trash-outline"
              label={`Delete whole ${noun}`}
              onPress={() => sheet.close(() => deleteReceipt(batchId))}
            />
          )}
        </>
      )}
    </PaymentSheet>
  );
}
