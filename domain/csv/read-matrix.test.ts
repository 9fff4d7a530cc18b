import * as fc from "fast-check";
import { readFileSync } from "node:fs";

import { assertProperty } from "@/testing/assertions";
import expected from "@/testing/fixtures/inputs/expected.json";

import { Refusal } from "@/domain/refusal";
import { runToEnd } from "@/math";
import { readMatrix, requireMatrix } from "./read-matrix";

const sheetOf = (content, options?) => runToEnd(readMatrix(Buffer.from(content), options));
const read = (content, options?) => requireMatrix(sheetOf(content, options));
const fixture = (file) => readFileSync(`testing/fixtures/inputs/${file}`);
const VALUES = [
  [1, 0.62, -0.18],
  [0.62, 1, 0.35],
  [-0.18, 0.35, 1],
];

test.each(Object.keys(expected).filter((file) => expected[file].matrix))(
  "%s reads right",
  (file) => {
    const { names, matrix } = expected[file];
    expect(read(fixture(file))).toMatchObject({
      values: matrix,
      ...(names && { varNames: names }),
    });
  },
);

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
  [",a,b\na,-2.9,\nb,0.5,0.8", "a × a is “-2.9”"],
  [fixture("matrix-of-covariances.csv").toString(), "variances or reliabilities"],
  ["a,b,c\n1,.5,\n.5,1,.2\n,.2,1", "a × c is empty"],
  [",a,b\nb,1,.5\na,.5,1", "different orders"],
  ["1", "2 to 30"],
  ["id,x,y\nA,.1,.2\nB,.3,.4\nC,.5,.6", "import it as samples"],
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

const STATA_WRAPPED = `. pwcorr a b c, sig obs

     |      a       b
-----+---------------
   a | 1.0000
     |
     |     74
     |
   b | 0.6200* 1.0000
     | 0.0000
     |     74      74
     |
   c |-0.1800  0.3500  
     | 0.1200  0.0020
     |     69      69

     |      c
-----+-------
   c | 1.0000
     |
     |     69`;

test.each([
  [STATA_WRAPPED, 69],
  ["(obs=74)\n\n | a b c\n---+---\na | 1.0000\nb | 0.6200 1.0000\nc | -0.1800 0.3500 1.0000", 74],
  ["     a    b\na 1.00 0.62\nb 0.62 1.00\nc -0.18 0.35\n     c\na -0.18\nb 0.35\nc 1.00", null],
  ["a b c\na 1 .62 -.18\nb 1 .35\nc 1", null],
  [
    "| | a | b | c |\n|:--|--:|--:|--:|\n| a | 1 | | |\n| b | .62 | 1 | |\n| c | -.18 | .35 | 1 |",
    null,
  ],
  [",a,b,c\na,1,NA,NA\nb,.62,1,NA\nc,-.18,.35,1\nNote. N = 1,245.", 1245],
  [
    ",a,b,c\na,1,.62,-.18\nSig.,,.01,.2\nN,60,60,60\nb,.62,1,.35\nSig.,.01,,.03\nN,60,60,60\nc,-.18,.35,1\nSig.,.2,.03,\nN,60,60,60",
    60,
  ],
  [
    ";;a;b;c\na;Korrelation;1;,62**;-,18\n;Signifikanz;;<,001;,2\n;Anzahl;60;61;62\nb;Korrelation;,62**;1;,35\n;Signifikanz;<,001;;,03\n;Anzahl;61;61;61\nc;Korrelation;-,18;,35;1\n;Signifikanz;,2;,03;\n;Anzahl;62;61;62",
    60,
  ],
  [
    ",,a,b,c\nCorrelation,a,1,.62,-.18\n,b,.62,1,.35\n,c,-.18,.35,1\nSig.,a,,.01,.2\n,b,.01,,.03\n,c,.2,.03,",
    null,
  ],
])("the output of program %# reads right, with its n", (content, n) =>
  expect(read(content)).toEqual({ varNames: ["a", "b", "c"], values: VALUES, n }),
);

test.each([
  [["NA", "INF", "N"]],
  [["M", "SD", "n"]],
  [["2021", "2020", "0.5"]],
  [["'=a", "'-b", "# of children"]],
  [["1. a", "r", "Note"]],
])("an export with the names %j imports back", (names) => {
  const rows = [["r", ...names], ...VALUES.map((row, i) => [names[i], ...row])];
  const facts = "\n\nResult,Correlation matrix\nMatrix,7\nn,2481\nNote,It was n = 2800 at first.";
  expect(read(rows.join("\n") + facts)).toEqual({
    varNames: names.map((name) => name.replace("'", "")),
    values: VALUES,
    n: 2481,
  });
});

test.each([
  [".9\n.5,.8", [2, 2, 3]],
  [",a,b\na,1,\nb,.3,1\nFiabilité,.8,.7", [3, 2]],
  [",a,b\na,1,\nb,.3,1\nMittel,3.1,4.2\nStreuung,.8,.7", [3, 2]],
  [",a,b,Fiabilité\na,1,.3,.8\nb,.3,1,.7\nSource", [3, 2]],
  [",Écart,a,b\na,.8,1,\nb,.7,.3,1", [3, 2]],
])("%j is asked about, and each answer settles it", (content, sizes) => {
  const { answers } = sheetOf(content).question;
  expect(answers.map(({ options }) => read(content, options).values.length)).toEqual(sizes);
});

test.each([
  ",a,b\na,4,\nb,-3,9",
  "a,b\n4.0,-3.0\n-3.0,9.0",
  "4.0\n-3.0,9.0",
  "Covariances\n,a,b\na,.64,\nb,-.32,.64",
  ",a,b\na,.04,-.03\nb,-.03,.09",
])("%j is asked about, and its covariances converted", (content) => {
  const [{ options }] = sheetOf(content).question.answers;
  expect(read(content, options).values[0][1]).toBeCloseTo(-0.5, 14);
});

test.each([
  ["N = 1,204 (men n = 580; women n = 624)", 1204],
  ["n = 1204 (women: n = 624)", 1204],
  ["Men n = 580; N = 1204", 1204],
  ["Total n = 1204, men n = 580, women n = 624", 1204],
  ["N = 580 to 624", 580],
])("the note %j gives n %i", (note, n) =>
  expect(read(`,a,b\na,1,\nb,.3,1\nNote. ${note}.`).n).toBe(n),
);

test("a file far larger than a matrix is refused at once", () => {
  expect(() => sheetOf("x,y\n" + "1,2\n".repeat(700))).toThrow("too large");
});

test("printed names keep their spaces and numbers", () => {
  const content =
    "       Item 1 Item 2 Item\nItem 1 1.00 0.62 -0.18\nItem 2 0.62 1.00 0.35\nItem -0.18 0.35 1.00";
  expect(read(content)).toMatchObject({ varNames: ["Item 1", "Item 2", "Item"], values: VALUES });
});

test("rows show their roles, and the user can overrule them", () => {
  const content = "Table 1\n\n,a,b\na,1,\nb,.3,1\n,(.01),\nM,3.1,4.2";
  const { rows, notes } = sheetOf(content);
  const all = Array.from({ length: rows.count }, (_, i) => rows.at(i + 1));
  expect(all.map(({ number, role, reason }) => `${number} ${reason || role}`)).toEqual([
    "1 a note",
    "2 empty",
    "3 header",
    "4 data",
    "5 data",
    "6 p-values or intervals",
    "7 means",
  ]);
  expect(notes[0]).toContain("“M”");
  expect(sheetOf(content, { rowRoles: { 7: "data" } }).problem).toContain("M × a is “3.1”");
});

const dresses = fc.record({
  k: fc.integer({ min: 2, max: 6 }),
  hundredths: fc.array(fc.integer({ min: -95, max: 95 }), { minLength: 36, maxLength: 36 }),
  triangle: fc.constantFrom("both", "lower", "upper"),
  diagonal: fc.constantFrom("1", "1.00", "—", "", "(.81)", ".81"),
  heading: fc.constantFrom("name", "#", "(#)", "#."),
  numbered: fc.boolean(),
  trimmed: fc.boolean(),
  statistics: fc.constantFrom("none", "before", "after", "below"),
  mean: fc.constantFrom("3.41", "0.41"),
  suffix: fc.constantFrom("", "**", "†", "ᵃ", "b", " (.03)", "* [.10, .50]"),
  under: fc.constantFrom("", "(.03)", ".030", "[.10, .50]"),
  dialect: fc.constantFrom([",", "."], [";", ","], ["\t", "."], ["|", "."]),
  titled: fc.boolean(),
});

function dressed(dress) {
  const {
    k,
    triangle,
    statistics,
    dialect: [gap, mark],
  } = dress;
  const names = ["Worry", "NA", "# of children", "Life events", "INF", "Age"].slice(0, k);
  const r = (i, j) => (i === j ? 1 : dress.hundredths[6 * Math.min(i, j) + Math.max(i, j)] / 100);
  const shows = (i, j) => i !== j && triangle !== (j > i ? "lower" : "upper");
  const cut =
    k > 2 &&
    dress.trimmed &&
    ["", "—"].includes(dress.diagonal) &&
    { lower: k - 1, upper: 0 }[triangle];
  const columns = names.map((_, j) => j).filter((j) => j !== cut);
  const line = (label, cells, extra) => [
    label,
    ...(statistics === "before" ? extra : []),
    ...cells,
    ...(statistics === "after" ? extra : []),
  ];
  const printed = (i, j) => r(i, j).toFixed(2).replace("0.", ".").replace("-", "−") + dress.suffix;
  const body = names.flatMap((name, i) => [
    line(
      dress.numbered ? `${i + 1}. ${name}` : name,
      columns.map((j) => (i === j ? dress.diagonal : shows(i, j) ? printed(i, j) : "")),
      [dress.mean, "0.72"],
    ),
    line(
      "",
      columns.map((j) => (shows(i, j) ? dress.under : "")),
      ["", ""],
    ),
  ]);
  const headings = columns.map((j) =>
    dress.heading === "name" ? names[j] : dress.heading.replace("#", j + 1),
  );
  const below = [
    ["M", ...columns.map(() => dress.mean)],
    ["SD", ...columns.map(() => "0.72")],
  ];
  const table = [
    line("Variable", headings, ["M", "SD"]),
    ...body,
    ...(statistics === "below" ? below : []),
  ].map((row) =>
    row
      .map((cell) => cell.replace(/\.(?=\d)/g, mark))
      .map((cell) => (cell.includes(gap) ? `"${cell}"` : cell))
      .join(gap),
  );
  const content = (dress.titled ? ["Table 2", ...table, "Note. N = 245. * p < .05"] : table).join(
    "\n",
  );
  return { content, names, values: names.map((_, i) => names.map((__, j) => r(i, j))) };
}

test("a matrix in any published dress comes back, or a question whose answer brings it back", () => {
  assertProperty(
    fc.property(
      dresses.map((dress) => ({ ...dressed(dress), n: dress.titled ? 245 : null })),
      ({ content, names, values, n }) => {
        const readings = (options?) => {
          const sheet = sheetOf(content, options);
          return sheet.question?.answers.flatMap((answer) => readings(answer.options)) ?? [sheet];
        };
        expect(
          readings().map(
            (sheet) =>
              sheet.problem ?? {
                names: sheet.matrix.varNames.map((name) => name.replace(/^\d\. /, "")),
                values: sheet.matrix.values,
                n: sheet.n,
              },
          ),
        ).toContainEqual({ names, values, n });
      },
    ),
    1500,
  );
});
