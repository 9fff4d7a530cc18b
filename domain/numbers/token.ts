export type DecimalMark = "point" | "comma";

const DECIMAL = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const NON_ZERO = /^[^e]*[1-9]/i;
const NON_ASCII = /[^ -~]/;
const DASH = /[\u2010-\u2015\u2212]/g;
const FULL_WIDTH = /[\uff0b-\uff19]/g;
// Tabs and line ends are no thousands marks, so these cannot use \s.
const GROUPED: Record<DecimalMark, RegExp> = {
  point:
    /^[+-]?[1-9]\d{0,2}(?:,\d\d)*([,'’ \u00a0\u2000-\u200a\u202f])\d{3}(?:\1\d{3})*(?:\.\d*)?$/,
  comma: /^[+-]?[1-9]\d{0,2}([.'’ \u00a0\u2000-\u200a\u202f])\d{3}(?:\1\d{3})*(?:,\d*)?$/,
};

/** Trimmed, with dashes and full-width digits, signs and marks in ASCII. */
export function tidy(text: string): string {
  const trimmed = text.trim();
  if (!NON_ASCII.test(trimmed)) {
    return trimmed;
  }
  return trimmed
    .replace(DASH, "-")
    .replace(FULL_WIDTH, (char) => String.fromCharCode(char.charCodeAt(0) - 0xfee0));
}

function parseCarefully(text: string): number {
  // A letter or nothing at the start rules it out, with no need for a pattern.
  if (text === "" || (text > "A" && text < "{")) {
    return NaN;
  }
  const token = tidy(text);
  if (!DECIMAL.test(token)) {
    return NaN;
  }
  const value = Number(token);
  const lost = value === 0 ? NON_ZERO.test(token) : !Number.isFinite(value);
  return lost ? NaN : value;
}

/** A whole decimal number with a point, or NaN. `0x10`, `Infinity`, `1e999` and "" are NaN. */
export function parseToken(text: string): number {
  const value = +text;
  // Unary plus accepts too much, but all of that comes out whole or infinite.
  const fraction = value % 1;
  if (fraction > 0 || fraction < 0) {
    return value;
  }
  // It is safe too after a minus or a digit from 1 to 9, unless it has underflowed.
  const first = text.charCodeAt(0);
  if ((first > 48 || first === 45) && value !== 0 && fraction === 0 && first < 58) {
    return value;
  }
  if (text === "0") {
    return 0;
  }
  return parseCarefully(text);
}

/** As `parseToken`, with the given decimal mark and any thousands marks that go with it. */
export function parseMarked(text: string, mark: DecimalMark): number {
  const token = tidy(text);
  const grouped = GROUPED[mark].exec(token);
  const bare = grouped ? token.split(grouped[1]).join("") : token;
  if (mark === "point") {
    return parseToken(bare);
  }
  return bare.includes(".") ? NaN : parseToken(bare.replace(",", "."));
}

/** A field that holds one number. `0,6` is 0.6; `1,000` reads two ways and is NaN. */
export function parseField(text: string): number {
  const plain = parseToken(text);
  if (!Number.isNaN(plain)) {
    return plain;
  }
  const point = parseMarked(text, "point");
  const comma = parseMarked(text, "comma");
  if (Number.isNaN(point)) {
    return comma;
  }
  return Number.isNaN(comma) || comma === point ? point : NaN;
}

/** `5%` becomes `0.05`. Any other text stays as it is. */
export function percentAsShare(text: string): string {
  const percent = /[%％]\s*$/.test(text) ? parseField(text.trimEnd().slice(0, -1)) : NaN;
  if (Number.isNaN(percent)) {
    return text;
  }
  // Dividing would round a second time: 1.1 / 100 is not 0.011.
  const [digits, exponent] = percent.toExponential().split("e");
  return String(Number(`${digits}e${Number(exponent) - 2}`));
}

export function quoted(text: string): string {
  return `“${text.length > 24 ? `${text.slice(0, 24)}…` : text}”`;
}

/** Why `parseField` gave NaN. */
export function fieldProblem(text: string): string {
  if (text.trim() === "") {
    return "Enter a number.";
  }
  const point = parseMarked(text, "point");
  if (Number.isNaN(point)) {
    return `${quoted(text)} is not a number.`;
  }
  return `${quoted(text)} reads two ways. Write ${point} or ${parseMarked(text, "comma")}.`;
}

/** The shortest text that reads back as the same double, the sign of zero included. */
export function exactText(value: number): string {
  return value === 0 && 1 / value < 0 ? "-0" : String(value);
}
