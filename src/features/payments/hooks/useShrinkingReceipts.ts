import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import type { Payment } from '@/domain/records';
import { totalAmount } from '@/domain/sums';
import { pluralize } from '@/domain/wording';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatDate } from '@/shared/utils/formatDate';
import { useRecords } from '@/state/recordsStore';
import { receiptNoun } from '../utils/receiptNoun';

const MOST_NAMED = 3;

/** For confirming a deletion: the checks that would get smaller without these payments, and the way to edit each. */
export function useShrinkingReceipts(doomed: readonly Payment[]) {
  const navigation = useNavigation();
  const money = useMoney();
  const payments = useRecords((records) => records.payments);
  const going = new Set(doomed.filter(({ batchId }) => batchId !== null));
  const batchIds = new Set([...going].map(({ batchId }) => batchId));
  const shares = batchIds.size === 0 ? [] : payments.filter(({ batchId }) => batchIds.has(batchId));

  const shrinking = Object.entries(groupBy(shares, 'batchId')).flatMap(([batchId, all]) => {
    const left = all.filter((share) => !going.has(share));
    const [lead] = left;
    return lead ? { batchId, lead, name: `${money(totalAmount(all))} ${receiptNoun(lead)}`, left } : [];
  });
  const named = shrinking.slice(0, MOST_NAMED);
  const sentences = named.map(
    ({ lead, name, left }) =>
      `The ${name} of ${formatDate(lead.paidOn)}${lead.note && ` (${lead.note})`} becomes ${money(totalAmount(left))}.`,
  );
  if (shrinking.length > named.length)
    sentences.push(`${pluralize(shrinking.length - named.length, 'other')} will shrink too.`);

  return {
    /** A paragraph to add to the message; empty when no check shrinks. */
    warning: sentences.length > 0 ? `\n\n${sentences.join(' ')}` : '',
    alternatives: named.map(({ batchId, lead, name }) => ({
      label: `Edit the ${named.length > 1 ? name : receiptNoun(lead)} first`,
      onPress: () => navigation.navigate('RecordPayment', { batchId }),
    })),
  };
}
