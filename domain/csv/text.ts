import { ensureString } from "ensure-string";

import { Refusal } from "@/domain/refusal";
import type { CsvOptions, Separator } from "./options";

const BINARY = /^%PDF|[\u0000-\u0008\u000e-\u0019]/;
const EXCEL_HINT = /^"?sep=([,;\t])"?\n/i;
const HINTED: Record<string, Separator> = { ",": "comma", ";": "semicolon", "\t": "tab" };

/** The text with one kind of line end, and the separator if the user or the file states it. */
export function csvText(
  bytes: Uint8Array,
  { encoding, separator }: CsvOptions,
): { text: string; separator: Separator | undefined } {
  const decoded = ensureString(bytes, { encoding });
  if (BINARY.test(decoded.slice(0, 2000))) {
    throw new Refusal(
      "This is not a text file. If it is a workbook, save it as CSV first. If it is text, choose its encoding.",
    );
  }
  // Papa Parse takes the first kind of line end that it meets, and merges rows that use another.
  const text = decoded.includes("\r")
    ? decoded.split("\r\n").join("\n").split("\r").join("\n")
    : decoded;
  if (text.trim() === "") {
    throw new Refusal("This file is empty.");
  }
  const hint = EXCEL_HINT.exec(text.slice(0, 10));
  if (!hint) {
    return { text, separator };
  }
  return { text: text.slice(hint[0].length - 1), separator: separator ?? HINTED[hint[1]] };
}
