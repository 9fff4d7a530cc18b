import { z } from "zod";

import { MAX_NAME } from "@/domain/limits";
import { shorten } from "@/domain/shorten";

export type NameRule = z.ZodType<string, string>;

interface Named {
  readonly id: string;
  readonly name: string;
}

/** The one rule for names, used by the forms and by the library. */
export function nameRule(
  siblings: readonly Named[],
  ownId?: string,
  maxLength: number = MAX_NAME,
): NameRule {
  return z
    .string()
    .trim()
    .min(1, "Enter a name.")
    .max(maxLength, `A name has at most ${maxLength} characters.`)
    .refine(
      (name) => !siblings.some((item) => item.name === name && item.id !== ownId),
      "That name is already in use.",
    );
}

/** `wanted`, cut to length and numbered if need be so that it is not in `taken`, which it joins. */
export function claimName(wanted: string, taken: Set<string>): string {
  const base = wanted.replace(/[\s\u0000-\u001f]+/g, " ").trim();
  let name = shorten(base, MAX_NAME);
  for (let number = 2; taken.has(name); number++) {
    const suffix = ` (${number})`;
    name = shorten(base, MAX_NAME - suffix.length) + suffix;
  }
  taken.add(name);
  return name;
}

export function namesOf(items: readonly Named[]): Set<string> {
  return new Set(items.map(({ name }) => name));
}

/** "Sample 3" beside two samples, or the next number that is free. */
export function nextNumberedName(kind: string, siblings: readonly Named[]): string {
  const taken = namesOf(siblings);
  let number = siblings.length + 1;
  while (taken.has(`${kind} ${number}`)) {
    number++;
  }
  return `${kind} ${number}`;
}

const NAMES_LISTED = 3;

/** "a, b, c and 4 more", or "a to g" for names that are neighbours. */
export function listName(names: readonly string[], areNeighbours: boolean = true): string {
  const more = names.length - NAMES_LISTED;
  if (more > 0 && areNeighbours) {
    return `${names[0]} to ${names[names.length - 1]}`;
  }
  return more > 1
    ? `${names.slice(0, NAMES_LISTED).join(", ")} and ${more} more`
    : names.join(", ");
}
