import { MAX_VALUES } from "../limits";
import { exactText, parseMarked, parseToken } from "./token";

export type CommaRole = "separator" | "decimal" | "thousands";

export interface CommaReading {
  readonly role: CommaRole;
  readonly tokens: string[];
}

// A no-break space before three digits may be a thousands mark, so it stays inside its token.
const SPACES = "\\t-\\r \\u2000-\\u200a\\u2028\\u2029\\u3000\\ufeff";
const CHUNK_BREAK = new RegExp(`[${SPACES};]+`);
const TOKEN_BREAK = new RegExp(`[${SPACES};,]+`);
const PLAIN_NO_BREAK_SPACE = /[\u00a0\u202f](?!\d{3}(?!\d))/g;

/** Splitting stops just past the limit, so an oversized paste costs no more than a full one. */
function pieces(text: string, at: RegExp): string[] {
  return text.split(at, MAX_VALUES + 2).filter((piece) => piece !== "");
}

function withoutOuterCommas(chunk: string): string {
  return chunk.slice(
    chunk.startsWith(",") && !/^,\d/.test(chunk) ? 1 : 0,
    chunk.endsWith(",") ? -1 : undefined,
  );
}

/** The chunks as single numbers, or null unless most of those with a comma read so. */
function readWhole(chunks: readonly string[], role: "decimal" | "thousands"): CommaReading | null {
  const mark = role === "decimal" ? "comma" : "point";
  // 1.234 is 1234 only beside a number such as 1.234,5.
  const pointsGroup = role === "decimal" && chunks.some((chunk) => /\.\d{3},/.test(chunk));
  let balance = 0;
  const tokens = chunks.map((chunk) => {
    const hasComma = chunk.includes(",");
    const value = hasComma || pointsGroup ? parseMarked(chunk, mark) : parseToken(chunk);
    const valid = !Number.isNaN(value);
    if (hasComma) balance += valid ? 1 : -1;
    return valid ? exactText(value) : chunk;
  });
  return balance > 0 ? { role, tokens } : null;
}

/**
 * Each way to read typed values; commas as separators comes last. There are several when the
 * commas could be decimal or thousands marks. A lone chunk is in doubt only if it `continues`
 * earlier values.
 */
export function readingsOf(typed: string, continues: boolean): CommaReading[] {
  const text = typed.replace(PLAIN_NO_BREAK_SPACE, " ");
  const separated: CommaReading = { role: "separator", tokens: pieces(text, TOKEN_BREAK) };
  if (!/,\d/.test(text)) return [separated];
  const chunks = pieces(text, CHUNK_BREAK)
    .map(withoutOuterCommas)
    .filter((chunk) => chunk !== "");
  if (chunks.length < (continues ? 1 : 2)) return [separated];
  if (chunks.length > MAX_VALUES) return [separated];
  const whole = [readWhole(chunks, "decimal"), readWhole(chunks, "thousands")];
  return [...whole.filter((reading) => reading !== null), separated];
}
