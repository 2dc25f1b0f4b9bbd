import memoize from 'lodash/memoize';
import { useRef, useState } from 'react';
import * as v from 'valibot';
import { inputChain, type ChainLink } from './inputChain';

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface Form<Values, Output = unknown> {
  values: Values;
  changed: boolean;
  /** A save was turned down, and a field is still wrong. */
  blocked: boolean;
  /** How many saves were turned down. Each brings the first error into view. */
  rejections: number;
  /** For a field inside a list, as in `answers.2.rating`. */
  errorAt(path: string): string | undefined;
  update(changes: Partial<Values>): void;
  field<Key extends keyof Values>(key: Key): Binding<Values[Key]>;
  textField<Key extends keyof Values>(key: Key): Binding<Values[Key]> & { link: ChainLink };
  /** The stored form of the draft; or undefined, with the errors shown and the first one focused. */
  validate(): Output | undefined;
  /** Runs the save once: the second tap of a double tap does nothing. A save that throws can be tried again. */
  finish(save: () => void): void;
  isFinished(): boolean;
}

/** A draft and its errors. Next moves through the text fields in the order of `initial`'s keys. */
export function useForm<Values extends object, Output>(
  initial: Values,
  schema: v.GenericSchema<unknown, Output>,
): Form<Values, Output> {
  const [start] = useState(initial);
  const [values, setValues] = useState(initial);
  const [rejections, setRejections] = useState(0);
  const keys = Object.keys(start) as (keyof Values)[];
  const [linkOf] = useState(() => inputChain(keys));
  // One setter per field for good, so a keystroke does not draw the other fields again.
  const [setterOf] = useState(() =>
    memoize(
      (key: keyof Values) => (value: unknown) => setValues((current) => ({ ...current, [key]: value })),
    ),
  );
  const finished = useRef(false);

  const showsErrors = rejections > 0;
  const result = v.safeParse(schema, values);
  const errorOf = (path: PropertyKey) =>
    result.issues?.find((issue) => v.getDotPath(issue) === path)?.message;
  const errorAt = (path: PropertyKey) => (showsErrors ? errorOf(path) : undefined);

  const field: Form<Values>['field'] = (key) => ({
    value: values[key],
    onChange: setterOf(key),
    error: errorAt(key),
  });

  return {
    values,
    changed: JSON.stringify(values) !== JSON.stringify(start),
    blocked: showsErrors && !result.success,
    rejections,
    update: (changes) => setValues((current) => ({ ...current, ...changes })),
    field,
    errorAt,
    textField: (key) => ({ ...field(key), link: linkOf(key) }),
    validate() {
      if (result.success) return result.output;
      setRejections(rejections + 1);
      const firstWrong = keys.find(errorOf);
      if (firstWrong) linkOf(firstWrong).focus();
      return undefined;
    },
    finish(save) {
      if (finished.current) return;
      finished.current = true;
      try {
        save();
      } catch (error) {
        finished.current = false;
        throw error;
      }
    },
    isFinished: () => finished.current,
  };
}
