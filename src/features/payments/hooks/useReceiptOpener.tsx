import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Receipt } from '@/domain/receipts';
import type { Payment } from '@/domain/records';
import { EditPaymentSheet } from '../components/EditPaymentSheet';

/** A single payment opens in `sheet`, and one for several games on a screen of its own. */
export function useReceiptOpener() {
  const navigation = useNavigation();
  const [editing, setEditing] = useState<Payment>();
  return {
    open: ({ lead }: Receipt) =>
      lead.batchId === null
        ? setEditing(lead)
        : navigation.navigate('ReceiptDetail', { batchId: lead.batchId }),
    sheet: editing && <EditPaymentSheet payment={editing} onClosed={() => setEditing(undefined)} />,
  };
}
