import * as fc from "fast-check";

import { chartOf } from "@/domain/charts/chart-spec";
import { PRINT_THEME } from "@/domain/charts/print-theme";
import { mirrored } from "@/domain/records/matrix";
import { factorSettingsSchema, resultSettingsSchema } from "@/domain/records/result-settings";
import { chartCaption } from "@/domain/reports/chart-caption";
import { reportCsv } from "@/domain/reports/csv-export";
import { printPage, reportPageHtml } from "@/domain/reports/print-page";
import { reportSchema, showReport } from "@/domain/reports/report";
import { studyOf, withCounts } from "@/testing/factor-study";
import studies from "@/testing/fixtures/reference/studies.json";

import { diagramSpec, screeSpec } from "./charts";
import { countAdvice } from "./counts";
import { factorLabels, renamedFactors } from "./factor-names";
import { factorPage } from "./factor-page";
import { exportedFactorReport, factorReport, solutionWarnings } from "./factor-report";
import { loadingsView } from "./loadings";
import { kaiserSentence, METHOD_OPTIONS, ROTATION_OPTIONS, suggestedSettings } from "./methods";
import { methodsParagraph } from "./paragraph";
import { keptVariables, toggledLeftOut } from "./study";
import { suitability } from "./suitability";

const TESTS = "Visual,Cubes,Lozenges,Paragraphs,Sentences,Words,Addition,Dots,Capitals".split(",");
const holzinger = { varNames: TESTS, values: studies.matrices[0].matrix };
const numbered = (values) => ({ varNames: values.map((_, i) => `V${i + 1}`), values });
const OBLIMIN = { method: "maximumLikelihood", rotation: "oblimin", factors: 3 };
const example = (settings) =>
  studyOf(holzinger, { ...OBLIMIN, ...settings }, { n: 301, origin: "computed" });
const pageOf = (study) =>
  reportPageHtml(factorPage(study), { stale: false, fileNames: [], note: "" });
const counted = withCounts(example());

test("settings stored by an earlier release get the defaults, and other results none of them", () => {
  const old = { method: "principalFactors", rotation: "varimax", factors: 2 };
  expect(factorSettingsSchema.parse(old)).toEqual({
    ...old,
    kaiser: true,
    leftOut: [],
    names: [],
    sorted: true,
    cutoff: 0.3,
  });
  expect(resultSettingsSchema.parse({ alpha: 0.05 })).toEqual({ alpha: 0.05 });
});

test("the example's paragraph has R's figures", () => {
  const paragraph = methodsParagraph(counted);
  for (const part of [
    "(N = 301). All 301 rows were complete",
    "adequacy was .75",
    "χ²(36) = 904.1",
    "indicated 3 factors",
    "χ²(12) = 22.38, p = .033, RMSEA = .054, 90% CI [.015, .088], TLI = .964",
    "and Kaiser normalization",
    "correlated from .22 to .33",
  ]) {
    expect(paragraph).toContain(part);
  }
  expect(methodsParagraph(example())).not.toContain("Parallel");
});

describe("the loadings", () => {
  test("are sorted by factor and size, or left in the matrix's order", () => {
    const names = (settings) => loadingsView(example(settings)).rows.map(({ name }) => name);
    expect(names({}).slice(0, 3)).toEqual(["Sentences", "Paragraphs", "Words"]);
    expect(names({ sorted: false })).toEqual(TESTS);
  });

  test("are hidden under the cut-off, and marked", () => {
    const hidden = (cutoff) =>
      loadingsView(example({ cutoff })).rows[0].loadings.map(({ isHidden }) => isHidden);
    expect([hidden(0.3), hidden(0)]).toEqual([
      [false, true, true],
      [false, false, false],
    ]);
    expect(loadingsView(example()).marks).toEqual([
      "* On several factors at 0.30 or more: Capitals.",
    ]);
    expect(loadingsView(example({ cutoff: 0.55 })).marks).toEqual([
      "° On no factor at 0.55 or more: Cubes and Capitals.",
      "† Fewer than 3 variables at 0.55 or more: F2 and F3.",
    ]);
  });
});

describe("a factor's name", () => {
  const names = renamedFactors(example(), ["Verbal", "Speed", "Spatial"]);
  const namesWith = (settings) =>
    factorLabels(example({ names, ...settings })).map(({ name }) => name);

  test("follows its variables to another column", () => {
    const { columns } = loadingsView(example({ names, method: "components", leftOut: [3] }));
    const leaders = Object.fromEntries(columns.map(({ name, variables }) => [name, variables]));
    expect(leaders.Verbal).toContain("Sentences");
    expect(leaders.Spatial).toContain("Lozenges");
    expect(leaders.Speed).toContain("Addition");
    const withoutVerbal = namesWith({ leftOut: [3, 4, 5], factors: 2 });
    expect(withoutVerbal.sort()).toEqual(["Spatial", "Speed"]);
  });

  test("does not pass to a merged factor", () => {
    expect(namesWith({ factors: 1 })).toEqual([""]);
    expect(namesWith({ factors: 2 })).toEqual(["Verbal", ""]);
  });

  test("can be replaced and removed", () => {
    const rename = (text) => namesWith({ names: renamedFactors(example({ names }), [text]) });
    expect(rename(" Language ")).toEqual(["Language", "Speed", "Spatial"]);
    expect(rename("")).toEqual(["", "Speed", "Spatial"]);
  });

  test("keeps a variable that was left out while another factor was renamed", () => {
    const study = example({ names, leftOut: [3] });
    const typed = factorLabels(study).map(({ name }) => (name === "Speed" ? "Pace" : name));
    expect(namesWith({ names: renamedFactors(study, typed) })).toEqual([
      "Verbal",
      "Pace",
      "Spatial",
    ]);
  });

  test("stays text on the page", () => {
    const study = example({ names: renamedFactors(example(), ["<i>&"]) });
    expect(pageOf(study)).toContain("F1 &#60;i&#62;&#38;");
    expect(pageOf(study)).not.toContain("<i>");
  });
});

test("a variable is left out and taken back, and every export says so", () => {
  const study = example({ leftOut: toggledLeftOut(example().variables, 1) });
  expect(study.solution.loadings).toHaveLength(8);
  expect(toggledLeftOut(study.variables, 1)).toEqual([]);
  const report = exportedFactorReport(study);
  expect(reportCsv(report)).toContain("Left out,Cubes");
  expect(printPage(showReport(report, 3))).toMatch(/Left out:.Cubes/);
  expect(chartCaption(report.charts[1], report, { decimals: 3, stale: false })[0]).toMatch(/Cubes/);
  expect(pageOf(study)).toContain("after leaving out Cubes");
  expect(keptVariables(numbered(mirrored(2, () => 0.5)), [1, 7]).places).toEqual([0, 1]);
});

test("neither the counts, the order nor the cut-off changes the result to save", () => {
  const report = factorReport(example());
  expect(factorReport(counted)).toEqual(report);
  expect(factorReport(example({ sorted: false, cutoff: 0.5 }))).toEqual(report);
  expect(reportCsv(exportedFactorReport(counted))).toMatch(/Suggested,3\r\nParallel analysis,3/);
  expect(chartOf(screeSpec(counted)).draw(300, PRINT_THEME)).toContain("Parallel analysis");
});

test.each([
  [{ parallel: 3, nest: 3, suggested: 3 }, 3, "agree on 3 factors"],
  [{ parallel: 5, nest: 8, suggested: 5 }, 5, "with more than 5 a factor has fewer"],
  [{ parallel: 2, nest: 4, suggested: 4 }, 4, "can miss related factors"],
  [{ parallel: 4, nest: 3, suggested: 3 }, 3, "NEST leads"],
  [{ parallel: 0, nest: 0, suggested: 0 }, null, "Neither"],
  [{ unavailable: "n too small" }, null, "not available: n too small"],
])("the counts %j are explained", (counts, suggested, words) => {
  expect(countAdvice({ ...counted, counts })).toMatchObject({
    suggested,
    sentence: expect.stringContaining(words),
  });
});

test("the suggested settings keep the rest, and only an oblique rotation has the switch", () => {
  const { settings } = example({ leftOut: [1], rotation: "varimax" });
  const suggested = suggestedSettings(settings, 2);
  expect(suggested).toMatchObject({ method: "principalFactors", factors: 2, leftOut: [1] });
  expect(kaiserSentence(settings)).toBeNull();
  expect(kaiserSentence(suggested)).toMatch(/^On: .*SPSS/);
  expect(kaiserSentence({ ...suggested, kaiser: false })).toMatch(/^Off: .*GPArotation/);
});

test.each([
  ["the example", holzinger.values, 301, "good"],
  ["the example with no n", holzinger.values, null, "good"],
  ["two variables", mirrored(2, () => 0.6), 100, "caution"],
  ["an identity matrix", mirrored(4, () => 0), 100, "bad"],
  ["a singular matrix", mirrored(3, () => 1), 100, "bad"],
])("the suitability of %s", (_, values, n, tone) => {
  expect(suitability(studyOf(numbered(values), {}, { n }))).toMatchObject({ tone, needsN: !n });
});

test("a Heywood case names its variable", () => {
  const { matrix, factors } = studies.matrices[3];
  const study = studyOf(numbered(matrix), { method: "maximumLikelihood", factors });
  expect(solutionWarnings(study)).toEqual([expect.stringMatching(/^Heywood case: .*“V2”/)]);
});

test("at 256 wide, no label of a diagram of 30 variables covers another or leaves it", () => {
  const values = mirrored(30, (i, j) => (i % 6 === j % 6 ? 0.5 : 0.15));
  const varNames = values.map((_, i) => `A rather long item, number ${i}`);
  const study = studyOf({ varNames, values }, { rotation: "promax", factors: 6 });
  const svg = chartOf(diagramSpec(study)).draw(256, PRINT_THEME);
  const boxes = [...svg.matchAll(/<text x="(.*?)" y="(.*?)" text-anchor="(.*?)".*?>(.*?)</g)].map(
    ([, x, y, anchor, text]) => {
      const width = text.length * 6.6;
      const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
      return { left, right: left + width, y: Number(y) };
    },
  );
  expect(boxes.length).toBeGreaterThan(66);
  expect(boxes.filter(({ left, right }) => left < 0 || right > 256)).toEqual([]);
  const covers = (a, b) => Math.abs(a.y - b.y) < 11 && a.left < b.right && b.left < a.right;
  expect(boxes.filter((a) => boxes.some((b) => a !== b && covers(a, b)))).toEqual([]);
});

test("any study that solves can be stored, and shows no NaN", () => {
  const matrices = [
    holzinger.values,
    mirrored(2, () => -0.6),
    mirrored(5, () => 0),
    mirrored(3, () => 1),
  ];
  const settings = fc.record({
    method: fc.constantFrom(...METHOD_OPTIONS),
    rotation: fc.constantFrom(...ROTATION_OPTIONS),
    factors: fc.constantFrom(null, 1, 2, 5),
    leftOut: fc.subarray([0, 2]),
  });
  const solved = (...given) => {
    try {
      return studyOf(...given);
    } catch (error) {
      // A reason is a plain Error, and a fault is not.
      expect(error.name).toBe("Error");
      return null;
    }
  };
  fc.assert(
    fc.property(
      fc.constantFrom(...matrices),
      settings,
      fc.constantFrom(null, 3, 200),
      (values, chosen, n) => {
        const study = solved(numbered(values), chosen, { n });
        fc.pre(study !== null);
        const report = factorReport(study);
        const stored = reportSchema.parse(JSON.parse(JSON.stringify(report)));
        expect(printPage(showReport(stored, 3)) + pageOf(study)).not.toMatch(
          /NaN|Infinity|undefined|out of range|[-−]0?\.0+\b/,
        );
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test("a solution says when its matrix is singular, uncorrelated or too small for its factors", () => {
  const study = (rs, settings, n = 100) => {
    const left = [...rs];
    const k = rs.length === 3 ? 3 : 4;
    return studyOf(numbered(mirrored(k, () => left.shift())), settings, { n });
  };
  const components = { method: "components", rotation: "none", factors: null };
  expect(methodsParagraph(study([1, 0.5, 0.3, 0.5, 0.3, 0.4], components))).toContain(
    "singular: V1 × V2 correlate perfectly",
  );
  expect(solutionWarnings(study([0, 0, 0], components))).toEqual([
    expect.stringContaining("arbitrary"),
  ]);
  const twoOfThree = { ...components, method: "principalFactors", factors: 2 };
  expect(solutionWarnings(study([0.5, 0.4, 0.3], twoOfThree))[0]).toContain("Too many factors");
  expect(suitability(study([0.8, 0.7, 0.4], components, 3)).tone).toBe("bad");
});
