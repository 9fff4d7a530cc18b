export const CHIP_GAP = 8;
export const CHIP_PADDING = 6;
const LETTER = 7.4;
const TICK = 20;

interface ChipText {
  readonly label: string;
  readonly role: "radio" | "checkbox";
}

function widthOf(text: string, { role }: ChipText, fontScale: number): number {
  return (
    text.length * LETTER * fontScale + 2 * (CHIP_PADDING + 1) + (role === "checkbox" ? TICK : 0)
  );
}

/** The least width at which the label takes two lines at most, and no word breaks. */
export function narrowestWidth(chip: ChipText, fontScale: number): number {
  const words = chip.label.split(" ");
  const longerLines = words.map((_, at) =>
    Math.max(
      ...[words.slice(0, at), words.slice(at)].map((line) =>
        widthOf(line.join(" "), chip, fontScale),
      ),
    ),
  );
  return Math.min(...longerLines);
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
  const fit = (rows: Chip[][], width: (chip: Chip) => number): boolean =>
    rows.every(
      (row) => row.reduce((sum, chip) => sum + width(chip) + CHIP_GAP, -CHIP_GAP) <= available,
    );
  const most = Math.floor(chips.length / 2);
  for (let count = 1; count <= most; count++) {
    const rows = dealt(chips, count);
    const mayWrap = count === most;
    if (
      fit(rows, (chip) =>
        mayWrap ? narrowestWidth(chip, fontScale) : widthOf(chip.label, chip, fontScale),
      )
    ) {
      return rows;
    }
  }
  return dealt(chips, chips.length);
}
