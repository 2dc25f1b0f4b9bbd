import { useState } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { amountInput } from '@/domain/inputs';
import { TextField } from '@/shared/components/forms/TextField';
import { Button } from '@/shared/components/ui/Button';
import { device } from '@/shared/config/device';

const feeInput = amountInput(device.groupingMark);

interface Props {
  typed: string;
  onType: (text: string) => void;
  onSave: (fee: number) => void;
}

export function FeeEntry({ typed, onType, onSave }: Props) {
  const [tried, setTried] = useState(false);
  const fee = v.safeParse(feeInput, typed);
  const save = () => (fee.success ? onSave(fee.output) : setTried(true));
  return (
    <View className="w-[104px] gap-2">
      <TextField
        unlabelled
        variant="number"
        label="Fee"
        placeholder="Fee"
        value={typed}
        error={tried ? fee.issues?.[0].message : undefined}
        onChange={onType}
        onDone={save}
      />
      {typed !== '' && <Button label="Save" onPress={save} />}
    </View>
  );
}
