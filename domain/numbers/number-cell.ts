import { parseMarked, tidy } from "./token";

/** How a cell writes its number. Pastes and files are both read through this. */
export interface NumberCell {
  /** The number alone, with its sign or ledger brackets. */
  readonly digits: string;
  /** A unit, percent or currency sign; empty if none. */
  readonly unit: string;
}

/** The value under each decimal mark; NaN under one that does not fit. */
export interface ValuesByMark {
  readonly point: number;
  readonly comma: number;
}

export const LONGEST_NUMBER = 400;
export const LETTER = "A-Za-zµ\\u00c0-\\u1fff\\u2100-\\u214f\\u3040-\\ud7ff";

const CURRENCY = "$¢£¥\\u20a0-\\u20bf";
const MONEY = `[A-Z]{0,2}[${CURRENCY}]`;
const SIGN = new RegExp(`^(?:[%‰]|°[CF]?|${MONEY})$`);
const DIGITS = "[-+]?[.,]?\\d(?:[\\d.,'’]|[ \\u00a0\\u2009\\u202f]\\d{3})*(?:[eE][-+]?\\d+)?";
const PREFIX = `${MONEY}|[A-Za-z]{2,3}\\.?(?=\\s[\\d.,'’]+[.,]\\d\\d$)`;
const UNIT_PART = `[${LETTER}${CURRENCY}%‰°º]+(?:[²³]|\\^?-?[123]|\\.)?`;
const UNIT = `${UNIT_PART}(?:[ /·*](?:100 ?)?${UNIT_PART}){0,2}`;
const WITH_UNIT = new RegExp(`^([-+]?|\\()(${PREFIX})?\\s*(\\(?${DIGITS})\\s*(${UNIT})?(\\)?)$`);
/** Excel's accounting format writes zero as `$-` or `- €`. */
const ACCOUNTING_ZERO = new RegExp(`^(?:(${MONEY})\\s*-|-\\s*(${MONEY}))$`);
const BARE = /^[\s\d()+\-.,'’e]*$/i;
const LEDGER_NEGATIVE = /^(?:\((.+)\)|(.+)-)$/;

/** A unit that no one would take for a word: %, °C, $. */
export function isUnitSign(text: string): boolean {
  return SIGN.test(text);
}

/** A cell that has no unit is all `digits`, be they a number or not. */
export function numberCell(cell: string): NumberCell {
  const text = tidy(cell);
  if (text.length > LONGEST_NUMBER || BARE.test(text)) {
    return { digits: text, unit: "" };
  }
  const match = WITH_UNIT.exec(text);
  if (match) {
    const unit = `${match[2] ?? ""} ${match[4] ?? ""}`.trim();
    return { digits: match[1] + match[3] + match[5], unit };
  }
  const zero = ACCOUNTING_ZERO.exec(text);
  return zero ? { digits: "0", unit: zero[1] ?? zero[2] } : { digits: text, unit: "" };
}

/** Null if it is no number. (1.5) and 1.5- are −1.5: skipping them would bias the sample. */
export function valuesByMark(digits: string): ValuesByMark | null {
  const text = tidy(digits);
  if (text.length > LONGEST_NUMBER || !BARE.test(text) || text.endsWith(",")) {
    return null;
  }
  const last = text[text.length - 1];
  const signed = last === ")" || last === "-" ? text.replace(LEDGER_NEGATIVE, "-$1$2") : text;
  const point = parseMarked(signed, "point");
  const comma = parseMarked(signed, "comma");
  return Number.isNaN(point) && Number.isNaN(comma) ? null : { point, comma };
}
