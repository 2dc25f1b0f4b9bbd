import { ClockField } from '@/shared/components/forms/ClockField';
import { FieldPair } from '@/shared/components/forms/Field';
import type { Form } from '@/shared/components/forms/useForm';

export function StartFields({ form }: { form: Pick<Form<{ date: string; time: string }>, 'field'> }) {
  return (
    <FieldPair>
      <ClockField mode="date" label="Date" {...form.field('date')} />
      <ClockField mode="time" label="Time" {...form.field('time')} />
    </FieldPair>
  );
}
