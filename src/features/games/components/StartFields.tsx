import { DateTimeField } from '@/shared/components/forms/DateTimeField';
import { FieldPair } from '@/shared/components/forms/Field';
import type { Form } from '@/shared/components/forms/useForm';

export function StartFields({ form }: { form: Pick<Form<{ date: string; time: string }>, 'field'> }) {
  return (
    <FieldPair>
      <DateTimeField mode="date" label="Date" {...form.field('date')} />
      <DateTimeField mode="time" label="Time" {...form.field('time')} />
    </FieldPair>
  );
}
