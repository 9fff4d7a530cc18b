import { histogramOf, loadSample } from "@/domain/analysis/sample-analysis";
import { factorReport } from "@/domain/factors/factor-report";
import { groupResult } from "@/domain/groups/group-result";
import { studyOfSamples } from "@/domain/groups/group-study";
import { testResult } from "@/domain/inference/hypothesis";
import { sizeResult } from "@/domain/inference/sample-size";
import { meanStudy } from "@/domain/inference/summary-studies";
import { savedRows } from "@/domain/records/saved-rows";
import { pairStudySteps } from "@/domain/relation/pair-study";
import { relationResult } from "@/domain/relation/relation-result";
import { scaleResult } from "@/domain/scales/scale-result";
import { studyScale } from "@/domain/scales/scale-study";
import { sampleColumn } from "@/domain/tables/column";
import { runToEnd } from "@/math";
import { studyOf } from "@/testing/factor-study";
import { MemoryStore } from "@/testing/memory-store";

import { activeFolder } from "./catalog";
import { Library } from "./library";
import { addSample } from "./samples";
import { saveHistogram, saveResult } from "./saved";

const ANSWERS = [
  [1, 2, 2, 3, 3, 4, 5, 5],
  [2, 1, 3, 3, 4, 3, 5, 4],
  [1, 3, 2, 4, 3, 5, 4, 5],
];
const places = [0, 1, 2, 3, 4, 5];
const TWO_TRAITS = {
  varNames: places.map((i) => `V${i + 1}`),
  values: places.map((i) => places.map((j) => (i === j ? 1 : i < 3 === j < 3 ? 0.6 : 0.2))),
};

let library, folderId, columns;
const everything = () => library.catalog.getState().contentsByFolder;
const lines = (all = everything()) => savedRows(all, folderId).map(({ figures }) => figures);

beforeEach(async () => {
  library = await Library.open(new MemoryStore());
  folderId = activeFolder(library.catalog.getState()).id;
  columns = [];
  for (const [i, values] of ANSWERS.entries()) {
    await addSample(library, folderId, { name: `Q${i + 1}`, values });
    columns.push(sampleColumn(everything()[folderId].samples[0], values));
  }
});

async function saveAll(reports) {
  for (const report of reports) {
    await saveResult(library, folderId, { report, sources: [] });
  }
}

const solution = (settings) =>
  factorReport(studyOf(TWO_TRAITS, { rotation: "oblimin", ...settings }));
const named = (name) => solution({ names: [{ name, markers: [0, 1, 2] }] });
const scale = (turned) =>
  scaleResult(
    runToEnd(
      studyScale(
        columns.map((column, i) => ({ column, reversed: turned.includes(i) })),
        {},
      ),
    ),
    0.95,
  ).report;
const typedTest = (mean, sd) =>
  testResult(meanStudy([{ n: 20, mean, sd }], false), {
    about: "mean",
    nullValue: 0,
    alternative: "twoSided",
    alpha: 0.05,
    sigma: null,
  }).report;

test.each([
  [
    "Kaiser normalization",
    () => [solution({ kaiser: true }), solution({ kaiser: false })],
    ["On, as in SPSS", "Off, as in R"],
  ],
  ["a factor's name", () => [named("Verbal"), named("Reading")], ["Verbal", "Reading"]],
  [
    "the variable left out",
    () => [solution({ leftOut: [0] }), solution({ leftOut: [1] })],
    ["V1", "V2"],
  ],
  [
    "the groups' level",
    () =>
      [0.9, 0.99].map(
        (level) => groupResult(runToEnd(studyOfSamples({ samples: columns })), level).report,
      ),
    ["90%", "99%"],
  ],
  [
    "a prediction",
    () =>
      [2.25, 4.75].map(
        (x) => relationResult(runToEnd(pairStudySteps(columns.slice(0, 2))), 0.95, x).report,
      ),
    ["2.25", "4.75"],
  ],
  ["a reversal", () => [scale([]), scale([0, 1, 2])], ["none", "Q1, Q2, Q3"]],
  ["a typed mean and SD", () => [typedTest(10, 40), typedTest(20, 80)], ["40", "80"]],
  [
    "the assumed SD",
    () => [10.01, 10.02].map((sd) => sizeResult({ assumed: "s", values: [sd] }, 5, 0.95).report),
    ["10.01", "10.02"],
  ],
])("results that differ only in %s are listed with it", async (_, reports, words) => {
  await saveAll(reports());
  expect(lines()).toHaveLength(2);
  for (const word of words) {
    expect(lines().filter((line) => line.includes(word))).toHaveLength(1);
  }
});

test("histograms are told apart by their curves, bars and exclusions", async () => {
  const [{ record, cells }] = columns;
  const plain = { binCount: 5, isCentred: false, curves: [] };
  for (const [excluded, choices] of [
    [[], plain],
    [[], { ...plain, curves: ["normal"] }],
    [[], { ...plain, isCentred: true }],
    [[3], plain],
  ]) {
    const sample = loadSample(sampleColumn({ ...record, excluded }, cells));
    await saveHistogram(library, record, histogramOf(sample, choices));
  }
  expect(new Set(lines()).size).toBe(4);
});

test("a result with no like, and one stored without facts, keep their own line", async () => {
  await saveAll([named("Verbal")]);
  const [line] = lines();
  expect(line).toBe(everything()[folderId].results[0].line);
  await saveAll([named("Reading")]);
  const contents = everything()[folderId];
  const results = contents.results.map((record) => ({ ...record, facts: undefined }));
  expect(lines({ [folderId]: { ...contents, results } })).toEqual([line, line]);
});
