import type { DateTimeFieldProps } from './DateTimeField';
import { Field, INPUT_TEXT, inputBox } from './Field';

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps) {
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={`${inputBox(field.error)} ${INPUT_TEXT} min-w-[9em]`}
      />
    </Field>
  );
}
