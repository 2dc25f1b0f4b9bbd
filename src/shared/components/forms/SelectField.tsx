import { useState } from 'react';
import type { FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerBox } from './PickerBox';

interface Props<Value> extends FieldProps<Value> {
  options: readonly Value[];
  nameOf: (option: Value) => string;
  detailOf?: (option: Value) => string;
}

/** One choice among many, from a sheet. */
export function SelectField<Value extends string | number | null>(props: Props<Value>) {
  const { value, onChange, options, nameOf, detailOf, ...field } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox {...field} shown={nameOf(value)} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          keyOf={String}
          nameOf={nameOf}
          detailOf={detailOf}
          isChosen={(option) => option === value}
          onPick={onChange}
          onClosed={() => setOpen(false)}
        />
      )}
    </>
  );
}
