import { DateTimeField } from '@/shared/components/forms/DateTimeField';
import { FieldPair } from '@/shared/components/forms/Field';
import type { Form } from '@/shared/components/forms/useForm';

type Start = { date: string; time: string };

interface Props {
  form: Pick<Form<Start>, 'field'>;
  onChange: (changes: Partial<Start>) => void;
}

export function StartFields({ form, onChange }: Props) {
  return (
    <FieldPair>
      <DateTimeField
        mode="date"
        label="Date"
        {...form.field('date')}
        onChange={(date) => onChange({ date })}
      />
      <DateTimeField
        mode="time"
        label="Time"
        {...form.field('time')}
        onChange={(time) => onChange({ time })}
      />
    </FieldPair>
  );
}
