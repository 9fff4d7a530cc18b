import * as fc from "fast-check";

import { chartOf } from "@/domain/charts/chart-spec";
import { PRINT_THEME } from "@/domain/charts/print-theme";
import { reportCsv } from "@/domain/reports/csv-export";
import { printPage, reportPageHtml } from "@/domain/reports/print-page";
import { reportSchema, showLine, showReport } from "@/domain/reports/report";
import { runToEnd } from "@/math";
import { assertProperty } from "@/testing/assertions";
import reference from "@/testing/fixtures/reference/groups.json";
import { draw } from "@/testing/random";

import { groupPage, groupResult } from "./group-result";
import { studyByColumn } from "./group-study";
import { codeCount, possibleCodeColumns } from "./groupings";
import { missingSplits } from "./split";

const column = (name, cells, excluded = []) => ({
  record: {
    id: name,
    name,
    n: cells.length,
    excluded,
    tableId: "t",
    derived: null,
    mean: cells.reduce((a, b) => a + b, 0) / cells.length,
  },
  cells,
  excluded,
});

function studyOf(groups, { labels = groups.map((_, i) => "ABCDEFG"[i]), excluded = [] } = {}) {
  const codes = groups.flatMap((values, i) => values.map(() => i));
  const by = { record: { id: "Line", name: "Line" }, labels, codes };
  return runToEnd(
    studyByColumn({ samples: [column("Mass", groups.flat(), excluded)], groups: [by] }),
  );
}

const said = (study) => showLine(groupResult(study, 0.95).line, 3);
const PLANTS = reference.groups[0].groups;

test("the clearest pair is worded from the higher group", () => {
  expect(said(studyOf(PLANTS))).toContain(
    "1 of 3 pairs differs: C is higher than B by 0.865, adjusted 95% CI [0.087",
  );
});

test("a group of one changes no test, and is said to be left out", () => {
  const line = said(studyOf([...PLANTS, [99]]));
  expect(line).toContain("F(2, 17.128) = 5.181");
  expect(line).toContain("fewer than 2 values: D.");
  expect(said(studyOf([[1, 2], [3]]))).toMatch(/^Nothing to compare/);
});

test("an excluded value is in no figure", () => {
  const line = said(studyOf([[500, ...PLANTS[0]], PLANTS[1], PLANTS[2]], { excluded: [0] }));
  expect(line).toContain("F(2, 17.128) = 5.181");
  expect(line).toContain("Excluded: row 1 (500) of Mass.");
});

test("drift and an outlier are cautioned with their group", () => {
  const line = said(studyOf([reference.series[0].values, [...PLANTS[0], 98]]));
  expect(line).toContain("drift or cluster within A,");
  expect(line).toMatch(/Far from the rest of their group: [\d.-]+ in B\./);
});

test("codes are whole numbers that repeat", () => {
  const [mass, codes, rowNumbers] = [
    column("Mass", [1.5, 2, 3, 4]),
    column("Code", [1, 2, 1, 2]),
    column("Row", [1, 2, 3, 4]),
  ];
  const samples = [mass, codes, rowNumbers].map(({ record }) => record);
  expect(possibleCodeColumns({ samples }, codes.record)).toEqual([rowNumbers.record]);
  expect([mass, codes, rowNumbers].map(codeCount)).toEqual([null, 2, null]);
});

test("a split adds only the groups that have no sample yet", () => {
  const study = studyOf([[1, 2], [3, 4], [5]]);
  const [first] = missingSplits(study, []);
  expect(missingSplits(study, [{ derived: first }]).map(({ name }) => name)).toEqual(["Mass (B)"]);
});

test("any groups give a report that can be stored, drawn and printed, with labels as text", () => {
  const value = fc.constantFrom(0, 0.1, 0.3, 1, 2, -7, 1e12);
  const groups = fc.array(fc.array(value, { maxLength: 4 }), { minLength: 2, maxLength: 5 });
  assertProperty(
    fc.property(groups, fc.constantFrom(1, 1e-200, 1e137), (values, unit) => {
      const labels = draw(values.length, (i) => `<b>${i}`);
      const study = studyOf(
        values.map((group) => group.map((x) => x * unit)),
        { labels },
      );
      const result = groupResult(study, 0.95);
      const { report } = result;
      expect(reportSchema.parse(JSON.parse(JSON.stringify(report))).tables).toHaveLength(
        report.tables.length,
      );
      const page = reportPageHtml(groupPage(study, result, 3), {
        stale: false,
        note: "",
        fileNames: [],
      });
      const charts = report.charts.map(chartOf).map((chart) => chart.draw(250, PRINT_THEME));
      expect([page, printPage(showReport(report, 3)), ...charts].join()).not.toMatch(
        /NaN|Infinity|undefined|<b>/,
      );
      expect(reportCsv(report)).not.toMatch(/NaN|Infinity/);
    }),
  );
});
