import type { ReactNode } from 'react';
import type { PaymentDetails } from '@/domain/receipts';
import { PAY_METHODS } from '@/domain/records';
import { METHOD_NAMES } from '@/domain/wording';
import { Notice } from '@/shared/components/feedback/Notice';
import { ChipField } from '@/shared/components/forms/ChipField';
import { DateTimeField } from '@/shared/components/forms/DateTimeField';
import { FieldPair } from '@/shared/components/forms/Field';
import { TextField } from '@/shared/components/forms/TextField';
import type { Form } from '@/shared/components/forms/useForm';
import { useToday } from '@/state/today';

interface Props {
  form: Pick<Form<PaymentDetails>, 'field' | 'textField'>;
  /** The amount's field, which shares a line with the date. */
  amount: ReactNode;
}

export function DetailsFields({ form, amount }: Props) {
  const paidOn = form.field('paidOn');
  const today = useToday();
  return (
    <>
      <FieldPair>
        {amount}
        <DateTimeField mode="date" label="Date" {...paidOn} />
      </FieldPair>
      {paidOn.value > today && (
        <Notice variant="warning" message="This date is after today. You can still save it." />
      )}
      <ChipField
        label="Method"
        options={PAY_METHODS}
        nameOf={(method) => METHOD_NAMES[method]}
        {...form.field('method')}
      />
      <TextField variant="sentence" label="Note" placeholder="Check number" {...form.textField('note')} />
    </>
  );
}
