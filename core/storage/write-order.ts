import { isBulkKey } from "./bulk";
import { COPY_PREFIX } from "./index-copy";

export const FORMAT_KEY = "format";
/** While it is there, the copies may hold part of a change, and the indexes are believed. */
export const UNFINISHED = "unfinished";
/** The ids of what is deleted, until no index lists it. */
export const DELETED = "deleted";
/** While it is there, bulk that no index points at is recovered, never swept. */
export const RECOVERY_MARK = "recovery";
/** A restore that format 2 had not finished. */
export const JOURNAL = "journal";

const copyOf =
  (...names: string[]) =>
  (key: string): boolean =>
    names.some((name) => key.startsWith(COPY_PREFIX + name));

const STAGES: readonly ((key: string) => boolean)[] = [
  (key) => key === RECOVERY_MARK || isBulkKey(key),
  // An item leaves its list before its owner does, as DELETED may name only the owner.
  copyOf("histograms", "results", "matrices"),
  copyOf("samples"),
  copyOf("tables", "settings", "set-aside"),
  // This copy tells the format, so it follows all the others.
  copyOf("folders"),
  (key) => key === UNFINISHED,
  (key) => key === FORMAT_KEY,
  (key) => key !== DELETED && key !== JOURNAL,
  () => true,
];

/** The order in which owed keys are written or removed, so that a kill at any point is safe. */
export function inWriteOrder(keys: Iterable<string>): string[] {
  const stageOf = (key: string): number => STAGES.findIndex((holds) => holds(key));
  return [...keys].sort((a, b) => stageOf(a) - stageOf(b));
}
