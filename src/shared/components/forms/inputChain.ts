import memoize from 'lodash/memoize';
import { createStore } from 'zustand';

interface Focusable {
  focus(): void;
}

export interface ChainLink {
  attach?: (input: Focusable | null) => void;
  /** Tells when a field comes or goes, which can make another one the last. */
  watch: (onChange: () => void) => () => void;
  isLast: () => boolean;
  focus: () => void;
  focusNext: () => void;
}

const nothing = () => undefined;

export const UNCHAINED: ChainLink = {
  watch: () => nothing,
  isLast: () => true,
  focus: nothing,
  focusNext: nothing,
};

/** Leads the keyboard's Next key through those of `keys` that are on the screen as text fields. */
export function inputChain<Key extends PropertyKey>(keys: Key[]) {
  const inputs = createStore<Partial<Record<PropertyKey, Focusable | null>>>(() => ({}));
  const inputOf = (key: Key) => inputs.getState()[key];

  return memoize((key: Key): ChainLink => {
    const later = keys.slice(keys.indexOf(key) + 1);
    const next = () => later.map(inputOf).find(Boolean);
    return {
      attach: (input) => inputs.setState({ [key]: input }),
      watch: inputs.subscribe,
      // Not before it is attached, so that opening a form draws only its last field twice.
      isLast: () => inputOf(key) !== undefined && !next(),
      focus: () => inputOf(key)?.focus(),
      focusNext: () => next()?.focus(),
    };
  });
}
