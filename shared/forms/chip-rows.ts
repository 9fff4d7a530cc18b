export const CHIP_GAP = 8;
export const CHIP_PADDING = 6;
const TICK = 20;
/** A touch target's width. */
const NARROWEST_CHIP = 44;
/** A longer label takes more than two lines, and does not turn its whole group into a list. */
const LONGEST_LINE = 90;
/** A shorter label, such as "Item 12", stays on one line. */
const SHORTEST_WRAPPED = 50;
const LETTER = 8;
const OTHER_LETTERS: readonly (readonly [RegExp, number])[] = [
  [/[ijlI .,:]/, 3.7],
  [/[ftr1()-]/, 5.8],
  [/[mwMW%]|[^\u0000-\u2e7f]/, 12.5],
  [/[A-Z]/, 9.4],
];

interface ChipText {
  readonly label: string;
  readonly role: "radio" | "checkbox";
}

function textWidth(text: string): number {
  return Array.from(text).reduce(
    (sum, letter) => sum + (OTHER_LETTERS.find(([kind]) => kind.test(letter))?.[1] ?? LETTER),
    0,
  );
}

function chipWidth(line: number, { role }: ChipText, fontScale: number): number {
  const frame = 2 * (CHIP_PADDING + 1) + (role === "checkbox" ? TICK : 0);
  return Math.max(NARROWEST_CHIP, line * fontScale + frame);
}

/** The least width at which the label takes two lines, and no word breaks. */
export function narrowestWidth(chip: ChipText, fontScale: number): number {
  const words = chip.label.split(" ").map(textWidth);
  const whole = textWidth(chip.label);
  const space = textWidth(" ");
  let [first, line] = [-space, whole];
  for (const word of words) {
    first += space + word;
    line = Math.min(line, Math.max(first, whole - first - space));
  }
  return chipWidth(
    whole < SHORTEST_WRAPPED ? whole : Math.max(...words, Math.min(line, LONGEST_LINE)),
    chip,
    fontScale,
  );
}

function dealt<Chip>(chips: readonly Chip[], rowCount: number): Chip[][] {
  const start = (row: number): number => Math.ceil((row * chips.length) / rowCount);
  return Array.from({ length: rowCount }, (_, row) => chips.slice(start(row), start(row + 1)));
}

/**
 * The fewest even rows that fit, each of two chips or more. Failing that, the labels wrap; and
 * failing that too, every chip takes a row, as in a list.
 */
export function chipRows<Chip extends ChipText>(
  chips: readonly Chip[],
  available: number,
  fontScale: number,
): Chip[][] {
  const whole = new Map(
    chips.map((chip) => [chip, chipWidth(textWidth(chip.label), chip, fontScale)]),
  );
  const most = Math.floor(chips.length / 2);
  for (let count = 1; count <= most; count++) {
    const rows = dealt(chips, count);
    const width = (chip: Chip): number =>
      count === most ? narrowestWidth(chip, fontScale) : (whole.get(chip) ?? 0);
    const fits = (row: readonly Chip[]): boolean =>
      row.reduce((sum, chip) => sum + width(chip) + CHIP_GAP, -CHIP_GAP) <= available;
    if (rows.every(fits)) {
      return rows;
    }
  }
  return dealt(chips, chips.length);
}
