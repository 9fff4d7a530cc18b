/** What a derived sample must hold, worked out from its sources. */
import { cellAt, type Item, type Items, usedAt } from "./items";

export function sourceIdsOf({ record }: Item): string[] {
  const { sampleId, groupsId, items = [], sampleIds = [], matrixId } = record.derived?.recipe ?? {};
  const ids = [sampleId, groupsId, matrixId, ...sampleIds, ...items.map((one) => one.sampleId)];
  return record.sourceSampleIds ?? ids.filter(Boolean);
}

function scaleScore({ items: keys, range, score, leastShare }, items: Items, row: number) {
  const all = keys.flatMap(({ sampleId }) => items[sampleId].cells.map(Number)).filter(isFinite);
  const { min, max } = range ?? { min: Math.min(...all), max: Math.max(...all) };
  const answers = keys
    .map(({ sampleId, reversed }) => [usedAt(items[sampleId], row), reversed])
    .map(([answer, reversed]) => (reversed ? min + (max - answer) : answer))
    .filter(isFinite);
  const mean = answers.reduce((sum, x) => sum + x, 0) / answers.length;
  return answers.length / keys.length < leastShare
    ? NaN
    : mean * (score === "sum" ? keys.length : 1);
}

/** The first row that is wrong, or −1. Of factor scores, only the blanks are checked. */
export function wrongRow(sample: Item, items: Items): number {
  const { recipe } = sample.record.derived;
  const due = {
    group: (row) =>
      cellAt(items[recipe.groupsId], row) === recipe.label
        ? usedAt(items[recipe.sampleId], row)
        : NaN,
    scale: (row) => scaleScore(recipe, items, row),
    factor: (row) =>
      recipe.sampleIds.some((id) => isNaN(usedAt(items[id], row)))
        ? NaN
        : parseFloat(cellAt(sample, row)) || 0,
  }[recipe.kind];
  return Array.from({ length: items[sample.tableId].record.rowCount }).findIndex((_, row) => {
    const [found, wanted] = [parseFloat(cellAt(sample, row)), due(row)];
    return isNaN(found) !== isNaN(wanted) || Math.abs(found - wanted) > 1e-12 * Math.abs(wanted);
  });
}
