import { MAX_GROUPS, MIN_GROUPS } from "@/domain/limits";
import { exactText } from "@/domain/numbers/token";
import { fingerprint } from "@/domain/records/fingerprint";
import type { GroupColumnRecord } from "@/domain/records/index-records";
import { claimName } from "@/domain/records/names";
import { Refusal } from "@/domain/refusal";

import { type Column, usedCells } from "./column";

export const NO_GROUP = -1;

/** The group of each row. */
export interface Groups {
  readonly labels: readonly string[];
  /** Places among the labels, or NO_GROUP. */
  readonly codes: readonly number[];
}

export interface GroupColumn extends Groups {
  readonly record: GroupColumnRecord;
}

/** Letter case and outer spaces make no new label. */
function labelKey(label: string): string {
  return label.trim().toLowerCase();
}

function tidyLabel(text: string): string {
  return claimName(text, new Set());
}

/** Labels are in the order and spelling in which they first occur. Null unless there are 2 to 30. */
export function groupsOfTexts(texts: readonly string[]): Groups | null {
  const labels: string[] = [];
  const byText = new Map<string, number>();
  const codes = new Array<number>(texts.length);
  for (let row = 0; row < texts.length && labels.length <= MAX_GROUPS; row++) {
    let code = byText.get(texts[row]);
    if (code === undefined) {
      const label = tidyLabel(texts[row]);
      const known = labels.findIndex((other) => labelKey(other) === labelKey(label));
      code = label === "" ? NO_GROUP : known < 0 ? labels.push(label) - 1 : known;
      byText.set(texts[row], code);
    }
    codes[row] = code;
  }
  return labels.length >= MIN_GROUPS && labels.length <= MAX_GROUPS ? { labels, codes } : null;
}

/** A sample read as codes, in ascending order. Null unless it holds 2 to 30 whole numbers. */
export function groupsOfCodes(column: Column): Groups | null {
  const cells = usedCells(column);
  const found = new Set<number>();
  for (const value of cells) {
    if (value === value && (!Number.isInteger(value) || found.add(value).size > MAX_GROUPS)) {
      return null;
    }
  }
  const values = [...found].sort((a, b) => a - b);
  return values.length < MIN_GROUPS
    ? null
    : { labels: values.map(exactText), codes: cells.map((value) => values.indexOf(value)) };
}

/** With exactly this many rows. */
export function withRowCount({ labels, codes }: Groups, rowCount: number): Groups {
  if (codes.length === rowCount) {
    return { labels, codes };
  }
  const blanks = new Array<number>(Math.max(0, rowCount - codes.length)).fill(NO_GROUP);
  return { labels, codes: codes.slice(0, rowCount).concat(blanks) };
}

/** As it is stored: a row that another column adds changes nothing. */
export function withoutTrailingBlanks(groups: Groups): Groups {
  let rowCount = groups.codes.length;
  while (groups.codes[rowCount - 1] === NO_GROUP) {
    rowCount--;
  }
  return withRowCount(groups, rowCount);
}

export function fingerprintOfGroups({ labels, codes }: Groups): string {
  return fingerprint(labels, codes);
}

/** The label that `name` would merge this one into, if any. */
export function mergeTarget({ labels }: Groups, label: string, name: string): string | undefined {
  return labels.find((other) => other !== label && labelKey(other) === labelKey(tidyLabel(name)));
}

/** Giving a label the name of another merges the two. `label` is what its rows are then called. */
export function withRenamedLabel(
  groups: Groups,
  old: string,
  name: string,
): Groups & { readonly label: string } {
  const target = mergeTarget(groups, old, name);
  const label = target ?? tidyLabel(name);
  const renamed = groups.labels.map((other) => (other === old ? label : other));
  const labels = target ? groups.labels.filter((other) => other !== old) : renamed;
  if (label === "" || labels.length < MIN_GROUPS) {
    throw new Refusal(
      label ? `A group column needs at least ${MIN_GROUPS} labels.` : "Enter a name.",
    );
  }
  const newCodes = renamed.map((other) => labels.indexOf(other));
  return { label, labels, codes: groups.codes.map((code) => newCodes[code] ?? NO_GROUP) };
}
