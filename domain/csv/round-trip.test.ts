import * as fc from "fast-check";

import "@/core/adapters/text-decoder";
import { columnsCsv } from "@/domain/reports/csv-export";
import { rowCountOf, rowsOfPlaces, unpackCells } from "@/domain/tables/column";
import { runToEnd } from "@/math";
import { assertProperty } from "@/testing/assertions";

import { isTickedAtFirst, readSamples } from "./read-samples";

const TEXTS = `x|x status|Status|1|2.5|-999|=1+1|@a|NA|none|excluded|Total|a, "b"|"|a;=b|'1|'tis|---|sep=;|dose 5|5 g|USD 5|1,234|#N/A|rownames|Größe 😀|(3)|a","b`;
const texts = (minLength, maxLength) =>
  fc.uniqueArray(fc.constantFrom(...TEXTS.split("|")), { minLength, maxLength });
const value = fc.oneof(
  fc.double({ min: -1e150, max: 1e150, noNaN: true }).map((x) => x + 0),
  fc.constantFrom(1, 2, 3, 1.234, -999),
);

/** Rows 3 and 4 are full, so that each column has two values or labels. */
const tables = fc.integer({ min: 4, max: 12 }).chain((rows) => {
  const column = (cell, blank, pair) =>
    fc
      .tuple(
        fc.array(fc.option(cell, { nil: blank, freq: 2 }), { minLength: rows, maxLength: rows }),
        pair,
      )
      .map(([cells, two]) => [...cells.slice(0, 2), ...two, ...cells.slice(4)]);
  const sample = (name) =>
    fc
      .tuple(column(value, NaN, fc.tuple(value, value)), fc.subarray([0, 1, 4, 5]))
      .map(([cells, picks]) => ({
        record: { name },
        cells,
        excluded: picks.filter((row) => Number.isFinite(cells[row])),
      }));
  const group = (name) =>
    fc.record({
      record: fc.constant({ name }),
      labels: texts(3, 3),
      codes: column(fc.nat(2), -1, fc.constant([0, 1])),
    });
  return fc.record({
    samples: texts(1, 4).chain((names) => fc.tuple(...names.map(sample))),
    groups: texts(0, 2).chain((names) => fc.tuple(...names.map(group))),
  });
});

const labelled = (name, { labels, codes }) => [name, codes.map((code) => labels[code] ?? null)];

function read(text) {
  const { question, columns, groups } = runToEnd(readSamples(Buffer.from(text)));
  expect(question).toBeNull();
  expect(columns.every(isTickedAtFirst) && groups.every(({ doubt }) => !doubt)).toBe(true);
  return {
    samples: columns.map((column) => {
      const cells = unpackCells(column, rowCountOf(column));
      return {
        record: { name: column.name },
        cells,
        excluded: rowsOfPlaces(cells, column.excluded ?? []),
      };
    }),
    groups: groups.map((column) => labelled(column.name, column)),
  };
}

test("an exported table imports back unchanged", () => {
  assertProperty(
    fc.property(tables, ({ samples, groups }) => {
      expect(read(runToEnd(columnsCsv({ samples, groups })))).toEqual({
        samples,
        groups: groups.map((column) => labelled(column.record.name, column)),
      });
    }),
  );
});

test.each([
  ['\ufeff"x",Status\r\n10\r\n11\r\n14,excluded\r\n12\r\n'],
  ["x,Status\n10,\n11,\n14,excluded\n12,\n"],
  ["x status;x\n;10\n;11\nexcluded;14\n;12\n"],
])("%j keeps its exclusion", (text) => {
  expect(read(text).samples).toEqual([
    { record: { name: "x" }, cells: [10, 11, 14, 12], excluded: [2] },
  ]);
});

test("a table that a spreadsheet saved again keeps its blanks, exclusions and groups", () => {
  expect(read("arm;x;x status\n'1;1,5;\n;NA;\n'2;2,5;excluded\n'1;;\n'2;3,5;\n'1;1,7;\n")).toEqual({
    samples: [{ record: { name: "x" }, cells: [1.5, NaN, 2.5, NaN, 3.5, 1.7], excluded: [2] }],
    groups: [["arm", ["1", null, "2", "1", "2", "1"]]],
  });
});
