import memoize from 'lodash/memoize';
import { useRef, useState } from 'react';
import * as v from 'valibot';

interface Focusable {
  focus(): void;
}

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
  /** For a field inside a list, as in `answers.2.rating`. */
  errorAt(path: string): string | undefined;
  update(changes: Partial<Values>): void;
  field<Key extends keyof Values>(key: Key): Binding<Values[Key]>;
  textField<Key extends keyof Values>(
    key: Key,
  ): Binding<Values[Key]> & { inputRef: (input: Focusable | null) => void; onNext: () => void };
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
  const [showsErrors, setShowsErrors] = useState(false);
  const [inputs] = useState(() => new Map<keyof Values, Focusable | null>());
  // One setter per field for good, so a keystroke does not draw the other fields again.
  const [setterOf] = useState(() =>
    memoize(
      (key: keyof Values) => (value: unknown) => setValues((current) => ({ ...current, [key]: value })),
    ),
  );
  const finished = useRef(false);

  const keys = Object.keys(start) as (keyof Values)[];
  const result = v.safeParse(schema, values);
  const errorOf = (path: PropertyKey) =>
    result.issues?.find((issue) => v.getDotPath(issue) === path)?.message;
  const errorAt = (path: PropertyKey) => (showsErrors ? errorOf(path) : undefined);
  const focusFirst = (among: (keyof Values)[]) =>
    among
      .map((key) => inputs.get(key))
      .find(Boolean)
      ?.focus();

  const field: Form<Values>['field'] = (key) => ({
    value: values[key],
    onChange: setterOf(key),
    error: errorAt(key),
  });

  return {
    values,
    changed: JSON.stringify(values) !== JSON.stringify(start),
    blocked: showsErrors && !result.success,
    update: (changes) => setValues((current) => ({ ...current, ...changes })),
    field,
    errorAt,
    textField: (key) => ({
      ...field(key),
      inputRef: (input) => void inputs.set(key, input),
      onNext: () => focusFirst(keys.slice(keys.indexOf(key) + 1)),
    }),
    validate() {
      if (result.success) return result.output;
      setShowsErrors(true);
      focusFirst(keys.filter(errorOf));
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
