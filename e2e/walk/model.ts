import { type Change, changeOf, factsOf, subjectOf } from "./changes";
import { sourceIdsOf, wrongRow } from "./derived";
import type { Look, Tap } from "./in-page";
import { type Item, type Items, readItems } from "./items";
import { hasStudy, STUDY_FILE } from "./study";

const stampOf = (item?: Item) => (item?.record.derived ?? item?.record)?.sourceFingerprint;

/** What the app should hold, given the taps that it got. */
export class Model {
  items: Items = {};
  lastTap?: Tap;
  /** What the open sheet or editor is about. */
  subject?: Item;
  /** The file that was picked since the last tap. */
  picked?: string;
  private allowed: Change[] = [];
  private due?: Change["isMade"];
  /** What each computed item's sources held when it was computed, if the walk saw that. */
  private readonly bases = new Map<string, string>();

  note(taps: readonly Tap[]) {
    for (const tap of taps) {
      const { items } = this;
      const change = changeOf(tap, items, items[this.subject?.id]);
      const importsStudy = this.picked === STUDY_FILE && /^Import \d/.test(tap.name);
      const isMade = importsStudy ? (now) => hasStudy(now, items) : change?.isMade;
      this.allowed = [...this.allowed, ...(change ? [change] : [])].slice(-3);
      // The app may drop either half of a double tap.
      this.due = taps.length === 1 && tap.isPress ? isMade : undefined;
      this.subject = subjectOf(tap, items) ?? this.subject;
      this.lastTap = tap;
      this.picked = undefined;
    }
  }

  /** Takes on what is stored, or says why that cannot be right. */
  follow({ store, hasAlert, title, sheet }: Look): string | undefined {
    const now = readItems(store);
    for (const before of Object.values(this.items)) {
      const after = now[before.id];
      const [was, is] = [factsOf(before), factsOf(after)];
      if (was !== is && !this.allowed.some(({ explains }) => explains(before, after, now))) {
        return `No tap explains that the ${before.kind} ${was} is now ${is ?? "lost"}`;
      }
    }
    const isRefused = hasAlert && title === this.lastTap?.title && sheet === this.lastTap.sheet;
    if (this.due?.(now) === false && !isRefused) {
      return `“${this.lastTap.name}” was not stored as asked, nor refused`;
    }
    this.due = undefined;
    return this.followComputed(now);
  }

  /** Undefined where the model cannot tell. */
  isStale(item: Item): boolean | undefined {
    const sources = sourceIdsOf(item).map((id) => this.items[id]);
    if (sources.length === 0) {
      return stampOf(item) ? undefined : false;
    }
    if (sources.includes(undefined)) {
      return true;
    }
    const basis = this.bases.get(item.id);
    const verdicts = [
      basis && basis !== this.basisOf(item, this.items),
      ...sources.map((source) => this.isStale(source)),
    ];
    return verdicts.includes(true) || (verdicts.includes(undefined) ? undefined : false);
  }

  private basisOf(item: Item, items: Items): string {
    const held = ({ kind, cells, record }: Item) =>
      kind === "matrix" ? [record.valuesFingerprint, record.n] : [cells, record.labels];
    return JSON.stringify(sourceIdsOf(item).map((id) => items[id] && held(items[id])));
  }

  private followComputed(now: Items): string | undefined {
    // What was there at launch, or came from a backup, was computed from who knows what.
    const isInherited = ({ id, record }: Item) =>
      !this.items[id] && (!this.lastTap || record.bulk.id.includes("-"));
    for (const item of Object.values(now)) {
      const stamp = stampOf(item);
      if (stamp && stamp !== stampOf(this.items[item.id]) && !isInherited(item)) {
        const row = item.record.derived ? wrongRow(item, now) : -1;
        if (row >= 0) {
          return `Row ${row + 1} of ${factsOf(item)} does not follow from ${this.basisOf(item, now)}`;
        }
        this.bases.set(item.id, this.basisOf(item, now));
      }
    }
    this.items = now;
  }
}
