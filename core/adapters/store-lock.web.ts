/** After a reload, the page that has gone holds the lock for a moment more. */
const PATIENCE_MS = 400;

let held: Promise<void> | undefined;

/** Held until the page closes. Browsers have Web Locks only on HTTPS and localhost. */
export async function acquireStoreLock(onWait: () => void): Promise<void> {
  const waiting = setTimeout(onWait, PATIENCE_MS);
  held ??= new Promise((granted, failed) => {
    const holdForever = (): Promise<never> => new Promise(() => granted());
    (navigator.locks?.request("factor-stats-store", holdForever) ?? holdForever()).catch(failed);
  });
  await held.finally(() => clearTimeout(waiting));
}
