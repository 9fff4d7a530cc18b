/** A phone runs one instance of the app. */
export async function acquireStoreLock(_onWait: () => void): Promise<void> {}
