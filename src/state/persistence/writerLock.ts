/** A phone runs one copy of the app. The web twin makes other tabs wait. */
export async function becomeOnlyWriter(_onLockedOut: (reason: string) => void): Promise<void> {}
