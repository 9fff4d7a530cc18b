import { showCount } from "@/domain/numbers/display";
import { exactText, quoted } from "@/domain/numbers/token";
import type { ScaleRecipe } from "@/domain/records/recipe";
import { Refusal } from "@/domain/refusal";
import { type Column, type SampleColumn, usedCells } from "@/domain/tables/column";

export const USUAL_LEAST_SHARE = 0.8;

export type ScaleItem = ScaleRecipe["items"][number];
export type AnswerRange = NonNullable<ScaleRecipe["range"]>;

/** The lowest and highest answer to any of the items, or null. Excluded answers do not count. */
export function answerRange(items: readonly Column[]): AnswerRange | null {
  let [min, max] = [Infinity, -Infinity];
  for (const cells of items.map(usedCells)) {
    for (let row = 0; row < cells.length; row++) {
      min = cells[row] < min ? cells[row] : min;
      max = cells[row] > max ? cells[row] : max;
    }
  }
  return min <= max ? { min, max } : null;
}

export function rangeText({ min, max }: AnswerRange): string {
  return `${exactText(min)} to ${exactText(max)}`;
}

/** An item's answers as its scale counts them. One outside the range is refused. */
export function keyedCells(
  item: SampleColumn,
  reversed: boolean,
  range: AnswerRange | null,
): readonly number[] {
  const cells = usedCells(item);
  if (!range) {
    return cells;
  }
  const { min, max } = range;
  const row = cells.findIndex((answer) => answer < min || answer > max);
  if (row >= 0) {
    throw new Refusal(
      `${quoted(item.record.name)} has ${exactText(cells[row])} in row ${showCount(row + 1)}, outside the answer range ${rangeText(range)}. Correct or exclude that answer, or make the scale with a wider range.`,
    );
  }
  return reversed ? cells.map((answer) => min + (max - answer)) : cells;
}

/** How many of the items a row must answer. It divides, since 0.28 × 25 rounds to above 7. */
export function leastAnswers(itemCount: number, leastShare: number): number {
  let least = 1;
  while (least < itemCount && least / itemCount < leastShare) {
    least++;
  }
  return least;
}

/** One slip, such as 33 for 3, would stretch the range and so shift every reversed answer. */
function rangeForReversing(items: readonly SampleColumn[]): AnswerRange | null {
  const ranges = items.flatMap((item) => answerRange([item]) ?? []);
  const middle = (ends: number[]): number => ends.sort((a, b) => a - b)[(ends.length - 1) >> 1];
  const min = -middle(ranges.map((range) => -range.min));
  const max = middle(ranges.map((range) => range.max));
  const reach = Math.max(1, (max - min) / 2);
  for (const item of items) {
    const row = usedCells(item).findIndex((answer) => answer < min - reach || answer > max + reach);
    if (row >= 0) {
      throw new Refusal(
        `${quoted(item.record.name)} has ${exactText(item.cells[row])} in row ${showCount(row + 1)}, far outside the other items’ answers, so the range for reversing is not clear. Correct or exclude that answer, or type the answer range.`,
      );
    }
  }
  return answerRange(items);
}

/** A score for each row, or NaN. `columns` are the recipe's items, in its order. */
export function scaleScores(recipe: ScaleRecipe, columns: readonly SampleColumn[]): number[] {
  const reverses = recipe.items.some(({ reversed }) => reversed);
  const range = recipe.range ?? (reverses ? rangeForReversing(columns) : null);
  const keyed = columns.map((item, i) => keyedCells(item, recipe.items[i].reversed, range));
  const least = leastAnswers(keyed.length, recipe.leastShare);
  const times = recipe.score === "sum" ? keyed.length : 1;
  return keyed[0].map((_, row) => {
    let sum = 0;
    let answered = 0;
    for (let i = 0; i < keyed.length; i++) {
      const answer = keyed[i][row];
      if (answer === answer) {
        sum += answer;
        answered++;
      }
    }
    return answered < least ? NaN : (sum * times) / answered;
  });
}

/** Such as "the mean of A1 (reversed), A2, A3, for rows that answer all 3". */
export function describeScale(
  { items, range, score, leastShare }: ScaleRecipe,
  nameOf: (id: string) => string,
): string {
  const mark = range ? ` (reversed on ${rangeText(range)})` : " (reversed)";
  const names = items.map(({ sampleId, reversed }) => nameOf(sampleId) + (reversed ? mark : ""));
  const least = leastAnswers(items.length, leastShare);
  const isPartial = least < items.length;
  const what = score === "sum" && isPartial ? "prorated sum" : score;
  const rule = isPartial ? `at least ${least} of the` : "all";
  return `the ${what} of ${names.join(", ")}, for rows that answer ${rule} ${items.length}`;
}
