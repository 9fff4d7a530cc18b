import type { KeyValueStore } from "@/core/storage/key-value-store";

export interface Fault {
  /** How many writes and removals succeed first. */
  after: number;
  /** Every later one fails too, as when the app dies or the disk stays full. */
  lasting?: boolean;
  /** The failed call still takes effect, as on iOS. */
  lands?: boolean;
}

/** Storage in memory. Like Android's, it accepts a value over 1 MB but cannot read it back. */
export class MemoryStore implements KeyValueStore {
  data = new Map<string, string>();
  reads: string[] = [];
  unreadable = new Set<string>();
  fault: Fault | null = null;
  /** In characters of keys and values, as in a browser. */
  capacity = Infinity;

  /** `entries` is an object or a Map, and is copied. */
  static holding(entries) {
    const data = new Map(entries instanceof Map ? entries : Object.entries(entries));
    return Object.assign(new MemoryStore(), { data });
  }

  async acquire() {}

  async get(key) {
    this.reads.push(key);
    const value = this.data.get(key) ?? null;
    if (this.unreadable.has(key) || Buffer.byteLength(value ?? "") > 1e6) {
      throw new Error("Row too big");
    }
    return value;
  }

  get size() {
    return [...this.data].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  async set(key, value) {
    const growth = value.length - (this.data.get(key)?.length ?? -key.length);
    if (this.capacity < Infinity && growth > 0 && this.size + growth > this.capacity) {
      throw new Error("The quota has been exceeded");
    }
    this.write(() => this.data.set(key, value));
  }

  async remove(keys) {
    this.write(() => keys.forEach((key) => this.data.delete(key)));
  }

  async keys() {
    return [...this.data.keys()];
  }

  private write(apply) {
    const left = this.fault ? this.fault.after-- : 1;
    const fails = left === 0 || (left < 0 && this.fault.lasting);
    if (!fails || (left === 0 && this.fault.lands)) {
      apply();
    }
    if (fails) {
      throw new Error("database or disk is full");
    }
  }
}
