// What only a browser needs around its storage. See the web twin.

export async function becomeOnlyWriter(_onLockedOut: (reason: string) => void): Promise<void> {}

export const isNearlyFull = () => false;

export function askBeforeLeaving(_hasUnsavedChanges: () => boolean): () => void {
  return () => undefined;
}
