import { withLineFeeds } from "./text";

/** Longer printed output is not searched. */
const LONGEST_PRINT = 200_000;

const wordsIn = (line: string): string[] => line.trim().split(/\s+/);

/**
 * Where spaces separate, puts quotes around the names that hold one: headings that two spaces set
 * apart, and the row names of R's print, whose headings are indented.
 */
export function withNamesQuoted(text: string): string {
  const [head, ...rows] = text.length > LONGEST_PRINT ? [] : withLineFeeds(text).split("\n");
  const filled = rows.filter((row) => row.trim() !== "");
  if (filled.length === 0 || /["\t;|]|\D,/.test(text) || !/^\s*[^\s\d.+-]/.test(head)) {
    return text;
  }
  const headings = head.trim().split(/\s{2,}/);
  if (headings.length > 1 && filled.every((row) => wordsIn(row).length === headings.length)) {
    return [headings.map((name) => `"${name}"`).join(" "), ...rows].join("\n");
  }
  const count = wordsIn(head).length;
  const isPrint =
    /^\s/.test(head) && filled.every((row) => /^[^\s\d]/.test(row) && wordsIn(row).length > count);
  const named = (words: string[]): string =>
    [`"${words.slice(0, -count).join(" ")}"`, ...words.slice(-count)].join(" ");
  return isPrint
    ? [head, ...rows.map((row) => row.trim() && named(wordsIn(row)))].join("\n")
    : text;
}
