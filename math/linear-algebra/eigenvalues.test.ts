import factorizations from "@/testing/fixtures/reference/factorizations.json";
import { draw, seededRandom } from "@/testing/random";

import { eigenvalues } from "./eigenvalues";
import { decompose, eigenvaluesOf } from "./jacobi";
import { identity } from "./matrix";

const near = (values, digits = 12) => values.map((x) => expect.closeTo(x, digits));

test.each(factorizations)("$name meets the reference", (row) => {
  expect(eigenvalues(row.matrix)).toEqual(near(row.eigenvalues));
});

test.each([1, 2, 3, 30])("repeated eigenvalues at size %i", (k) => {
  expect(eigenvalues(identity(k))).toEqual(draw(k, () => 1));
  for (const r of [1, 0.3, 1e-170]) {
    const equal = identity(k).map((row) => row.map((x) => x || r));
    expect(eigenvalues(equal)).toEqual(near([1 + (k - 1) * r, ...draw(k - 1, () => 1 - r)]));
  }
});

test("full and sparse matrices agree with Jacobi's method, and are left as they were", () => {
  const { normal, uniform } = seededRandom(4);
  for (let run = 0; run < 150; run++) {
    const share = [1, 0.3, 0.05][run % 3];
    const lower = draw(2 + (run % 29), (i) =>
      draw(i + 1, () => (uniform() < share ? normal() : 0)),
    );
    const matrix = lower.map((row, i) => lower.map((other, j) => row[j] ?? other[i]));
    const expected = eigenvaluesOf(decompose(matrix));
    expect(eigenvalues(lower.map(Object.freeze))).toEqual(near(expected, 11));
  }
});
