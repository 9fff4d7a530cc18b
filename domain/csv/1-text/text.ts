import { ensureString } from "ensure-string";

import { Refusal } from "@/domain/refusal";
import { type CsvOptions, DELIMITERS, type Separator } from "@/domain/csv/options";

const BINARY = /^%PDF|[\u0000-\u0008\u000e-\u0019]/;
const EXCEL_HINT = /^"?sep=([,;\t|])"?[\r\n]/i;
const SEPARATORS = Object.keys(DELIMITERS) as Separator[];
const PIECE_BYTES = 65_536;
const BYTE_ORDERS: Partial<Record<string, "utf-16le" | "utf-16be">> = {
  "255,254": "utf-16le",
  "254,255": "utf-16be",
};

export interface CodedText {
  readonly text: string;
  /** If the user or the file states it. */
  readonly separator: Separator | undefined;
  /** The ASCII code of each character, or 128 and above, and then a line feed. */
  readonly codes: Uint8Array;
}

/** A piece must not end inside a character. */
function pieceEnd(bytes: Uint8Array, from: number, encoding: string = ""): number {
  let end = from + PIECE_BYTES;
  if (encoding.startsWith("utf-16")) {
    const high = bytes[encoding === "utf-16le" ? end + 1 : end];
    return (high & 0xfc) === 0xdc ? end + 2 : end;
  }
  while ((bytes[end] & 0xc0) === 0x80 && end < from + PIECE_BYTES + 3) {
    end++;
  }
  return end;
}

/** Papa Parse takes the first kind of line end that it meets, and merges rows that use another. */
export function withLineFeeds(text: string): string {
  const joined = text.includes("\r") ? text.split("\r\n").join("\n") : text;
  return joined.includes("\r") ? joined.split("\r").join("\n") : joined;
}

function codesOf(text: string): Uint8Array {
  const codes = new Uint8Array(text.length);
  for (let i = 0; i < codes.length; i++) {
    const code = text.charCodeAt(i);
    codes[i] = code < 128 ? code : 128;
  }
  return codes;
}

function checkIsText(text: string): void {
  if (BINARY.test(text.slice(0, 2000))) {
    throw new Refusal(
      "This is not a text file. If it is a workbook, save it as CSV first. If it is text, choose its encoding.",
    );
  }
  if (text.trim() === "") {
    throw new Refusal("This file is empty.");
  }
}

/** The text with its line ends as they are, and a byte for each character. */
export function* codedText(bytes: Uint8Array, options: CsvOptions): Generator<number, CodedText> {
  const encoding = options.encoding ?? BYTE_ORDERS[`${bytes[0]},${bytes[1]}`];
  const codes = new Uint8Array(bytes.length + 1);
  const pieces: string[] = [];
  for (let from = 0, at = 0; from < bytes.length;) {
    const part = bytes.subarray(from, pieceEnd(bytes, from, encoding));
    const text = ensureString(part, { encoding });
    codes.set(text.length === part.length ? part : codesOf(text), at);
    pieces.push(text);
    from += part.length;
    at += text.length;
    yield 0;
  }
  const whole = pieces.join("");
  checkIsText(whole);
  codes[whole.length] = 10;
  // Excel's `sep=` line becomes an empty row, so that rows keep their numbers.
  const hint = EXCEL_HINT.exec(whole.slice(0, 10));
  const from = hint ? hint[0].length - 1 : 0;
  const separator = options.separator ?? SEPARATORS.find((name) => DELIMITERS[name] === hint?.[1]);
  return { text: whole.slice(from), separator, codes: codes.subarray(from) };
}
