import { useState } from 'react';
import { View } from 'react-native';
import { readOrNull } from '@/domain/inputs';
import { amountDraft } from '@/domain/numberText';
import { Checkbox } from '@/shared/components/forms/Checkbox';
import { TextField } from '@/shared/components/forms/TextField';
import type { Form } from '@/shared/components/forms/useForm';
import { Chip } from '@/shared/components/ui/Chip';
import { Text } from '@/shared/components/ui/Text';
import { useMoney } from '@/shared/hooks/useMoney';
import { currentBalances } from '@/state/balances';
import { feeSchema, type GameDraft } from '../utils/gameDraft';
import { lastFees } from '../utils/suggestions';

export function FeeFields({ form, gameId }: { form: Form<GameDraft>; gameId: string | undefined }) {
  const money = useMoney();
  const [lastFeeFor] = useState(() => lastFees(currentBalances(), gameId));
  const { payer, sport, assignmentLevel } = form.values;
  const lastFee = lastFeeFor({ payer, sport, assignmentLevel });
  const fee = readOrNull(feeSchema, form.values.fee);
  return (
    <View className="gap-2">
      <TextField variant="number" label="Fee" placeholder="0.00" {...form.textField('fee')} />
      {lastFee !== undefined && (
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Chip
            label={money(lastFee)}
            chosen={fee === lastFee}
            onPress={() => form.update({ fee: amountDraft(lastFee) })}
          />
          <Text variant="caption" tone="faint" className="grow basis-32">
            Last used for this payer, sport and level
          </Text>
        </View>
      )}
      {fee === 0 && <Checkbox label="Volunteer game" {...form.field('volunteer')} />}
    </View>
  );
}
