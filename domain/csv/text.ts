import { ensureString } from "ensure-string";

import { Refusal } from "@/domain/refusal";
import type { CsvOptions, Separator } from "./options";

const BINARY = /^%PDF|[\u0000-\u0008\u000e-\u0019]/;
const EXCEL_HINT = /^"?sep=([,;\t|])"?\n/i;
const HINTED: Record<string, Separator> = {
  ",": "comma",
  ";": "semicolon",
  "\t": "tab",
  "|": "pipe",
};
const PIECE_BYTES = 65_536;
const BYTE_ORDERS: Partial<Record<string, "utf-16le" | "utf-16be">> = {
  "255,254": "utf-16le",
  "254,255": "utf-16be",
};

export interface CsvText {
  /** With one kind of line end. */
  readonly text: string;
  /** If the user or the file states it. */
  readonly separator: Separator | undefined;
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
function withLineFeeds(piece: string): string {
  const joined = piece.includes("\r") ? piece.split("\r\n").join("\n") : piece;
  return joined.includes("\r") ? joined.split("\r").join("\n") : joined;
}

function* decode(bytes: Uint8Array, stated: CsvOptions["encoding"]): Generator<number, string> {
  const encoding = stated ?? BYTE_ORDERS[`${bytes[0]},${bytes[1]}`];
  const pieces: string[] = [];
  for (let from = 0, afterReturn = false; from < bytes.length;) {
    const end = pieceEnd(bytes, from, encoding);
    const piece = ensureString(bytes.subarray(from, end), { encoding });
    if (from === 0 && BINARY.test(piece.slice(0, 2000))) {
      throw new Refusal(
        "This is not a text file. If it is a workbook, save it as CSV first. If it is text, choose its encoding.",
      );
    }
    pieces.push(withLineFeeds(afterReturn && piece[0] === "\n" ? piece.slice(1) : piece));
    afterReturn = piece.endsWith("\r");
    from = end;
    yield 0;
  }
  if (pieces.every((piece) => piece.trim() === "")) {
    throw new Refusal("This file is empty.");
  }
  return pieces.join("");
}

/** Decodes a file a piece at a time. Its steps all report a share of 0. */
export function* csvText(bytes: Uint8Array, options: CsvOptions): Generator<number, CsvText> {
  const text = yield* decode(bytes, options.encoding);
  const hint = EXCEL_HINT.exec(text.slice(0, 10));
  if (!hint) {
    return { text, separator: options.separator };
  }
  return { text: text.slice(hint[0].length - 1), separator: options.separator ?? HINTED[hint[1]] };
}
