import { adequacy } from "@/math";
import { expectClose } from "@/testing/assertions";
import others from "@/testing/fixtures/reference/adequacy.json";
import studies from "@/testing/fixtures/reference/studies.json";

import { identity } from "../linear-algebra/matrix";

const pair = (r) => [
  [1, r],
  [r, 1],
];

test.each([...studies.matrices, ...others])("$name agrees with psych", (row) => {
  const { kmo, msa, bartlett } = adequacy(row.matrix, row.n);
  expectClose(kmo, row.kmo, 1e-9);
  row.msa.forEach((value, i) => expectClose(msa[i], value, 1e-9));
  expectClose(bartlett.statistic, row.bartlett.statistic, 1e-9);
  expectClose(bartlett.p, row.bartlett.p, 1e-7);
  expect(bartlett.df).toBe(row.bartlett.df);
});

test.each(others)("$name has R's determinant", ({ matrix, determinant }) => {
  expectClose(adequacy(matrix).determinant, determinant, 1e-9);
});

test.each([
  [undefined, "needs n"],
  [2, "n must exceed the number of variables"],
  [-5, "n must exceed the number of variables"],
  [20.5, "n must be a whole number of at most 15 digits"],
  [NaN, "n must be a whole number of at most 15 digits"],
  [1e300, "n must be a whole number of at most 15 digits"],
])("with n = %p, only Bartlett's test is missing", (n, unavailable) => {
  expect(adequacy(pair(0.6), n)).toMatchObject({
    kmo: expect.closeTo(0.5, 12),
    determinant: expect.closeTo(0.64, 12),
    bartlett: { unavailable },
  });
});

test("a huge n gives p = 0", () => {
  expect(adequacy(pair(0.6), 1e15).bartlett.p).toBe(0);
});

test("a singular matrix has only its determinant", () => {
  const singular = { unavailable: "the matrix is singular" };
  expect(adequacy(pair(-1), 50)).toEqual({
    kmo: singular,
    msa: singular,
    determinant: 0,
    bartlett: singular,
  });
});

test("the identity has no KMO, and is spherical", () => {
  const none = { unavailable: "no variables correlate" };
  expect(adequacy(identity(4), 50)).toEqual({
    kmo: none,
    msa: none,
    determinant: 1,
    bartlett: { statistic: 0, df: 6, p: 1 },
  });
});

test("an unrelated variable leaves the overall KMO", () => {
  expect(
    adequacy([
      [1, 0.5, 0],
      [0.5, 1, 0],
      [0, 0, 1],
    ]),
  ).toMatchObject({
    kmo: expect.closeTo(0.5, 12),
    msa: { unavailable: "a variable correlates with no other" },
  });
});

test("what cannot be factorized is refused", () => {
  for (const matrix of [
    [],
    [[1]],
    pair(NaN),
    pair(2),
    [
      [1, 0.5],
      [0.4, 1],
    ],
  ]) {
    expect(adequacy(matrix, 50)).toEqual({ unavailable: "not a correlation matrix" });
  }
  expect(
    adequacy(
      [
        [1, 0.9, -0.9],
        [0.9, 1, 0.9],
        [-0.9, 0.9, 1],
      ],
      50,
    ),
  ).toEqual({ unavailable: "not positive semidefinite" });
});
