// The app runs only in a secure context, where every browser has this.
export const newId = (): string => globalThis.crypto.randomUUID();
