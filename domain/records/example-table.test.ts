import { readFileSync } from "node:fs";

import { EXAMPLE_SCHOOLS, EXAMPLE_TESTS } from "@/domain/tables/example-table";

test("the example is the published table, cell for cell", () => {
  const { name, labels, codes } = EXAMPLE_SCHOOLS;
  const lines = [
    [name, ...EXAMPLE_TESTS.map((test) => test.name)],
    ...codes.map((code, row) => [labels[code], ...EXAMPLE_TESTS.map(({ values }) => values[row])]),
  ];
  const published = readFileSync("testing/fixtures/reference/holzinger-swineford.csv", "utf8");
  expect(lines.map(String)).toEqual(published.trim().split(/\r?\n/));
});
