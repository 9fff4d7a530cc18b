import * as fc from "fast-check";

import { fingerprintOfValues } from "./sample";
import { assertProperty } from "@/testing/assertions";

import {
  packColumn,
  rowOfUsed,
  sampleColumn,
  unpackCells,
  usedValues,
  withCells,
  withExclusion,
} from "./column";

const fates = fc.array(fc.constantFrom("used", "blank", "excluded"), { maxLength: 30 });
const rowsOf = (all, wanted) => all.flatMap((fate, row) => (fate === wanted ? row : []));
/** Each value is its row's number. */
const columnOf = (all) => ({
  cells: all.map((fate, row) => (fate === "blank" ? NaN : row)),
  excluded: rowsOf(all, "excluded"),
});

test("a stored column comes back with every value, blank and exclusion in its row", () => {
  assertProperty(
    fc.property(fates, (all) => {
      const packed = packColumn(columnOf(all));
      const record = { n: packed.values.length, excluded: packed.excluded };
      const read = sampleColumn(record, unpackCells(packed, all.length));
      expect(read).toEqual({ record, ...columnOf(all) });
      const used = rowsOf(all, "used");
      expect(usedValues(read)).toEqual(used);
      expect(used.map((_, index) => rowOfUsed(read, index))).toEqual(used);
    }),
  );
});

test("the same blanks give the same cells and fingerprint, however their runs are cut", () => {
  assertProperty(
    fc.property(fates, (all) => {
      const packed = packColumn(columnOf(all));
      const gaps = [0, 0, ...rowsOf(all, "blank").flatMap((row) => [row, 1]), all.length, 3];
      expect(unpackCells({ ...packed, gaps }, all.length)).toEqual(columnOf(all).cells);
      expect(fingerprintOfValues({ ...packed, gaps })).toBe(fingerprintOfValues(packed));
    }),
  );
});

test("the same values in other rows have another fingerprint", () => {
  const cells = fc.array(fc.constantFrom(1, NaN), { maxLength: 5 }).map((some) => [...some, 1]);
  const of = (one) => fingerprintOfValues(packColumn({ cells: one, excluded: [] }));
  assertProperty(
    fc.property(cells, cells, (a, b) => {
      expect(of(a) === of(b)).toBe(String(a) === String(b));
    }),
  );
});

test("Include takes back Exclude, and a correction or removal ends only its own exclusion", () => {
  assertProperty(
    fc.property(fates, fc.nat(30), fc.constantFrom(-1, NaN), (all, at, value) => {
      const [column, used] = [columnOf(all), rowsOf(all, "used")];
      const without = withExclusion(column, used, true);
      expect(without.excluded).toEqual(column.cells.filter(Number.isFinite));
      expect(withExclusion(without, used, false)).toEqual(column);
      const cells = column.cells.map((cell, row) => (row === at ? value : cell));
      expect(withCells(column, cells).excluded).toEqual(
        column.excluded.filter((row) => row !== at),
      );
    }),
  );
});
