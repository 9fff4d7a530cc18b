import { draw, seededRandom } from "@/testing/random";

import { eigenvalues } from "./eigenvalues";
import { countEigenvaluesAbove } from "./inertia";

test("counts the eigenvalues on either side of each one", () => {
  const { normal } = seededRandom(9);
  for (let k = 1; k <= 30; k++) {
    const matrix = draw(k, (i) => draw(i + 1, normal));
    eigenvalues(matrix).forEach((value, above) => {
      expect(countEigenvaluesAbove(matrix, value + 1e-7)).toBe(above);
      expect(countEigenvaluesAbove(matrix, value - 1e-7)).toBe(above + 1);
    });
  }
});
