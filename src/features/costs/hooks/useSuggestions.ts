import { useState } from 'react';
import type { Form } from '@/shared/components/forms/useForm';

/** Fills in a form's fields without overwriting one that is `kept` or that the user has set. */
export function useSuggestions<Values extends object>(form: Form<Values>, kept: (keyof Values)[]) {
  const [settled, setSettled] = useState(kept);
  const isOpen = (key: keyof Values) => !settled.includes(key);
  return {
    isOpen,
    suggest(changes: Partial<Values>) {
      const open = Object.entries(changes).filter(([key]) => isOpen(key as keyof Values));
      form.update(Object.fromEntries(open) as Partial<Values>);
    },
    /** A field's `onChange`, for when the user sets it. */
    setByHand:
      <Key extends keyof Values>(key: Key) =>
      (value: Values[Key]) => {
        if (isOpen(key)) setSettled([...settled, key]);
        form.field(key).onChange(value);
      },
  };
}
