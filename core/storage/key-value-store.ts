/** All that the app asks of the device's storage. A call that fails rejects. */
export interface KeyValueStore {
  /** Resolves once this window alone may use the store, and calls `onWait` if another holds it. */
  acquire(onWait: () => void): Promise<void>;
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}
