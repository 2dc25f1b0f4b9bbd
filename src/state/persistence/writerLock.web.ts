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
