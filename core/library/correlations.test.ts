import { countAdvice } from "@/domain/factors/counts";
import { modelFit } from "@/domain/factors/model-fit";
import { methodsParagraph } from "@/domain/factors/paragraph";
import { unfactorableMessage } from "@/domain/factors/unfactorable";
import { matrixFacts, matrixReport } from "@/domain/factors/matrix-table";
import { factorize } from "@/math";
import { studyOf, withCounts } from "@/testing/factor-study";
import { items } from "@/testing/fixtures/reference/studies.json";
import { draw } from "@/testing/random";
import { openStudy } from "@/testing/study";

import { buildMatrix } from "./correlations";
import { editMatrix, readCorrelations } from "./matrices";
import { importTable } from "./tables";
import { activeFolder } from "./catalog";
import { packColumn } from "@/domain/tables/column";

const _ = NaN;
const PAIRWISE = { kind: "pearson", pairwise: true };
const POLYCHORIC = { kind: "polychoric", pairwise: false };
const ANSWERS = items[0].columns.map((column) => column.map((x) => x ?? NaN));

/** The columns are named a, b, c and so on. Each build after the first is of the same matrix. */
async function tableOf(columns) {
  const { library, named } = await openStudy();
  const folderId = activeFolder(library.catalog.getState()).id;
  const samples = columns.map((cells, i) => ({
    name: "abcdefgh"[i],
    ...packColumn({ cells, excluded: [] }),
  }));
  await importTable(library, folderId, { name: "T", fileName: "T.csv", samples, groups: [] });
  const sampleIds = samples.map(({ name }) => named(name).id);
  const record = () => library.catalog.getState().contentsByFolder[folderId].matrices[0];
  const build = async (method?) => {
    const request = { sampleIds, matrixId: record()?.id, method, agreed: true };
    await buildMatrix(library, request, async () => undefined);
    return { record: record(), content: await readCorrelations(library, record()) };
  };
  return { library, record, build };
}

test("a matrix states its kind, and keeps it through a rebuild", async () => {
  const { build } = await tableOf(ANSWERS);
  expect((await build()).record).toMatchObject({
    n: 200,
    hasFewAnswers: true,
    correlation: { kind: "pearson" },
  });
  await build(PAIRWISE);
  const { record, content } = await build();
  expect(matrixFacts(record)).toBe("8 variables · n = 225 · Pearson, pairwise");
  expect(matrixReport(record, content).params).toContainEqual([
    "Correlations",
    "Pearson, pairwise",
  ]);
  expect(content.values[0][1]).toBeCloseTo(items[0].pairwise[0][1], 12);
});

test("a polychoric study counts and tests on Pearson's r, says so, and has no χ² fit", async () => {
  const { library, record, build } = await tableOf(ANSWERS);
  const solved = async (method?) => {
    const built = await build(method);
    const settings = { method: "maximumLikelihood", factors: 2, leftOut: [7] };
    return withCounts(studyOf(built.content, settings, built.record));
  };
  const [plain, study] = [await solved(), await solved(POLYCHORIC)];
  expect(study.variables.values[0][1]).toBeCloseTo(items[0].polychoric[0][1], 4);
  expect([study.counts, study.adequacy.bartlett]).toEqual([plain.counts, plain.adequacy.bartlett]);
  expect(countAdvice(study).sentence).toContain("Pearson correlations");
  expect(modelFit(study).line).toMatch(/^RMSR/);
  expect(methodsParagraph(study)).toMatch(
    /^The polychoric correlations.*sphericity \(on the same rows’ Pearson/,
  );

  const { values, pearson } = await readCorrelations(library, record());
  await editMatrix(library, record(), { name: "M", varNames: [..."stuvwxyz"], values });
  expect((await readCorrelations(library, record())).pearson).toEqual(pearson);
});

test("a corrected table is said", async () => {
  const { build } = await tableOf([
    [0, 0, 1, 1, 1],
    [0, 0, 0, 1, 1],
  ]);
  expect((await build(POLYCHORIC)).record.remarks).toEqual([
    expect.stringMatching(/corrected by ½.*a × b/),
  ]);
});

test("polychoric on measurements names one, and leaves the matrix as it was", async () => {
  const { build, record } = await tableOf([draw(12, (i) => i % 3), draw(12, (i) => i * i)]);
  const before = (await build()).record;
  await expect(build(POLYCHORIC)).rejects.toThrow("“b” has more than 10 different answers");
  expect(record()).toEqual({ ...before, hasFewAnswers: false });
});

test.each([
  [[_, _, _, 1, 2, 3], "“b” and “c” have fewer than 3 rows in common"],
  [[5, 5, 5, 1, 2, 3], "“c” is constant on the rows that it shares with “b”"],
  [[5, 5, _, 5, 5, 5], "“c” is constant, so"],
])("pairwise with %j gives a reason", async (third, reason) => {
  const { build } = await tableOf([[1, 2, 3, 4, 5, 7], [1, 3, 2, _, _, _], third]);
  await expect(build(PAIRWISE)).rejects.toThrow(reason);
});

test("a pairwise matrix that no data could have is blocked, with the ways out", async () => {
  const { build } = await tableOf([
    [1, 2, 3, 1, 2, 3, _, _, _],
    [1, 2, 3, _, _, _, 1, 2, 3],
    [_, _, _, 1, 2, 3, 3, 2, 1],
  ]);
  const { record, content } = await build(PAIRWISE);
  const result = factorize(content.values, { method: "components", rotation: "none" });
  expect(record.isFactorizable).toBe(false);
  expect(unfactorableMessage(result, content, record.correlation)).toMatch(
    /complete rows, or leave out/,
  );
});
