import { View } from 'react-native';
import { IF_OVER, IF_SHORT } from '@/domain/splitPayment';
import { ADJUSTMENT_NAMES } from '@/domain/wording';
import { Chip, ChipRow } from '@/shared/components/ui/Chip';
import { Text } from '@/shared/components/ui/Text';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useMoney } from '@/shared/hooks/useMoney';
import type { ReceiptForm } from '../hooks/useReceiptForm';
import { Remaining } from './Remaining';

const CHOICES = { ifShort: IF_SHORT, ifOver: IF_OVER };
const CHOICE_NAMES = { ...ADJUSTMENT_NAMES, owed: 'Still owed', overpaid: 'Overpaid' };

/** What the payment leaves owed and, when it differs from the balance, the one row of choices. */
export function Outcome({ form, plan }: Pick<ReceiptForm, 'form' | 'plan'>) {
  const money = useMoney();
  const { amount, owed, difference, balance, over, lines } = plan;
  const warning = over > 0 ? `This overpays by ${money(over)}. You can still save it.` : undefined;
  const gap =
    difference && `${money(Math.abs(amount - owed))} ${amount < owed ? 'less' : 'more'} than the balance`;
  useAnnouncement(warning);
  return (
    <View className="gap-2">
      {!!(warning ?? gap) && (
        <Text role={warning ? 'alert' : undefined} variant="label" tone={warning ? 'yellow' : 'muted'}>
          {warning ?? gap}
        </Text>
      )}
      {difference && (
        <View role="group" aria-label="The difference is">
          <ChipRow>
            {CHOICES[difference].map((choice) => (
              <Chip
                key={choice}
                label={CHOICE_NAMES[choice]}
                chosen={form.values[difference] === choice}
                onPress={() => form.update({ [difference]: choice })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <Remaining balance={balance} nothingDue={lines.every(({ after }) => after.due === 0)} />
    </View>
  );
}
