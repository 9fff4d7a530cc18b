import * as fc from "fast-check";
import { readFileSync } from "node:fs";

import { assertProperty } from "@/testing/assertions";
import expected from "@/testing/fixtures/inputs/expected.json";

import { Refusal } from "@/domain/refusal";
import { readMatrix } from "./read-matrix";

const read = (content) => readMatrix(Buffer.from(content));
const fixture = (file) => readFileSync(`testing/fixtures/inputs/${file}`);
const VALUES = [
  [1, 0.62, -0.18],
  [0.62, 1, 0.35],
  [-0.18, 0.35, 1],
];

test.each(["matrix-named.csv", "matrix-lower-triangle.csv"])("%s reads right", (file) => {
  expect(read(fixture(file))).toMatchObject({
    varNames: expected[file].names,
    values: expected[file].matrix,
  });
});

test("every mix of names, triangle, diagonal and dialect gives the same matrix", () => {
  const names = ["Item 1", "Item 2", "Item 3"];
  assertProperty(
    fc.property(
      fc.boolean(),
      fc.boolean(),
      fc.constantFrom("both", "upper", "lower"),
      fc.constantFrom("1", "1.000", "", "-"),
      fc.constantFrom([",", "."], [";", ","], ["\t", "."], ["\t", ","]),
      fc.boolean(),
      (top, left, triangle, diagonal, [gap, mark], titled) => {
        const blank = (i, j) => (triangle === "upper" && j < i) || (triangle === "lower" && j > i);
        const cell = (r, i, j) =>
          (i === j ? diagonal : blank(i, j) ? "" : `${r}**`).replace(".", mark);
        const rows = VALUES.map((row, i) => [
          ...(left ? [names[i]] : []),
          ...row.map((r, j) => cell(r, i, j)),
        ]);
        const lines = [...(top ? [[...(left ? [""] : []), ...names]] : []), ...rows].map((row) =>
          row.join(gap),
        );
        const content = [
          ...(titled ? ["Correlations", ""] : []),
          ...lines,
          ...(titled ? ["** p < .01"] : []),
        ].join("\n");
        expect(read(content)).toMatchObject({
          varNames: top || left ? names : ["V1", "V2", "V3"],
          values: VALUES,
        });
      },
    ),
    1500,
  );
});

test.each([
  ["1\n.62 1\n-.18 .35 1", ["V1", "V2", "V3"]],
  [",,,,\n,,a,b,c\n,a,1,,\n,b,.62,1,\n,c,-.18,.35,1\n,N,200,200,200", ["a", "b", "c"]],
  ["1 0,62 -0,18\n0,62 1 0,35\n-0,18 0,35 1", ["V1", "V2", "V3"]],
  ['"a" "b" "c"\n"a" 1 .62 -.18\n"b" .62 1 .35\n"c" -.18 .35 1', ["a", "b", "c"]],
  [",0,1,2\n0,1,.62,-.18\n1,.62,1,.35\n2,-.18,.35,1", ["0", "1", "2"]],
  ["Variable,1,2\n1. Age,,\n2. Pay,.62*,\n3. Rank,−.18,.35", ["1. Age", "2. Pay", "3. Rank"]],
  [
    "Variable,1,2,3\n1. Age,—,,\n2. Pay,.62*,—,\n3. Rank,−.18,.35,—",
    ["1. Age", "2. Pay", "3. Rank"],
  ],
])("%j reads right", (content, varNames) =>
  expect(read(content)).toMatchObject({ varNames, values: VALUES }),
);

test.each([
  [fixture("matrix-not-square.csv").toString(), expected["matrix-not-square.csv"].refused],
  ["a,b\n1,0.5\n0.4,1", "a × b is 0.5 above the diagonal but 0.4 below"],
  ["a,b\n1,1.5\n1.5,1", "a × b is “1.5”"],
  ["a,b\n0.9,\n0.5,0.8", "a × a is “0.9”"],
  ["a,b,c\n1,.5,\n.5,1,.2\n,.2,1", "a × c is empty"],
  [",a,b\nb,1,.5\na,.5,1", "different orders"],
  ["1", "2 to 30"],
  ["x,y\n" + "1,2\n".repeat(500), "import it as samples"],
])("case %# is refused with its cause", (content, cause) =>
  expect(() => read(content)).toThrow(cause),
);

test("whole correlations are not taken for decimal commas", () => {
  expect(read("1,0\n0,1").values).toEqual([
    [1, 0],
    [0, 1],
  ]);
});

test("any text is read or refused, and never crashes the reader", () => {
  assertProperty(
    fc.property(
      fc.string({
        unit: fc.constantFrom("1", "2", ".5", ",", ",", "\n", "\n", " ", "a", "*"),
        maxLength: 24,
        size: "max",
      }),
      (content) => {
        try {
          return read(content)
            .values.flat()
            .every((r) => Math.abs(r) <= 1);
        } catch (error) {
          if (error instanceof Refusal) {
            return true;
          }
          throw error;
        }
      },
    ),
    5000,
  );
});
