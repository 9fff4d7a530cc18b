import { runToEnd } from "@/math";
import { draw, seededRandom } from "@/testing/random";

import { sortedRows } from "./sorted-rows";

test("orders rows as a stable sort does, without the blanks", () => {
  const { uniform, normal } = seededRandom(5);
  for (let n = 0; n < 200; n++) {
    const cells = draw(n, () => (uniform() < 0.1 ? NaN : Number(normal().toFixed(n % 4))));
    const expected = [...cells.keys()]
      .filter((row) => !Number.isNaN(cells[row]))
      .sort((a, b) => cells[a] - cells[b]);
    expect([...runToEnd(sortedRows(cells))]).toEqual(expected);
  }
});
