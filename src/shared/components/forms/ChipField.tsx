import { View } from 'react-native';
import { Chip, ChipRow } from '../ui/Chip';
import { Field, type FieldProps } from './Field';

interface Props<Value> extends FieldProps<Value> {
  options: readonly Value[];
  nameOf: (option: Value) => string;
}

/** One choice among a few, all in view. */
export function ChipField<Value extends string | number>({
  value,
  onChange,
  options,
  nameOf,
  ...field
}: Props<Value>) {
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label}>
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={option}
              label={nameOf(option)}
              chosen={option === value}
              onPress={() => onChange(option)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
