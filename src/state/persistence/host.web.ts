import { sumOf } from '@/domain/sums';

// On a reload the old page lets go of the lock a moment after the new one asks.
const PATIENCE_MS = 400;
let held: Promise<void> | undefined;

/** Resolves once no other tab has the records open. This tab then keeps them until it closes. */
export function becomeOnlyWriter(onLockedOut: (reason: string) => void): Promise<void> {
  held ??= new Promise((resolve) => {
    if (!window.isSecureContext) {
      return onLockedOut('To keep your records safe, the app runs only from an https or localhost address.');
    }
    const timer = setTimeout(
      () => onLockedOut('The app is open in another tab. Use that one, or close it to carry on here.'),
      PATIENCE_MS,
    );
    void navigator.locks.request('officiating:writer', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => undefined);
    });
  });
  return held;
}

// Chromium allows an address this many characters, keys included.
const CAPACITY = 5 * 1024 * 1024;

export const isNearlyFull = () =>
  sumOf(Object.entries<string>(localStorage), ([key, value]) => key.length + value.length) > 0.8 * CAPACITY;

/** Returns a function that stops asking. */
export function askBeforeLeaving(hasUnsavedChanges: () => boolean): () => void {
  const ask = (event: BeforeUnloadEvent) => hasUnsavedChanges() && event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
