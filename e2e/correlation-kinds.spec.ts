import { readFileSync } from "node:fs";

import { expect, test } from "./user";

const { items } = JSON.parse(readFileSync("testing/fixtures/reference/studies.json", "utf8"));
const [{ columns }] = items;
const CSV = [
  columns.map((_, i) => `Q${i + 1}`),
  ...columns[0].map((_, row) => columns.map((cells) => cells[row] ?? "")),
]
  .map((cells) => cells.join())
  .join("\n");

test("ratings with blanks are correlated pairwise, then rebuilt as polychoric", async ({
  user,
  page,
}) => {
  await user.openCsv("ratings.csv", CSV);
  await user.tap("Import 8 samples");
  await user.tab("Factors");
  await user.tap("From samples", "Select all", "Build correlation matrix", "Correlate pairwise");
  await expect(user.text("n = 225 · Pearson, pairwise")).toBeVisible();
  await expect(user.text("polychoric is suggested")).toBeVisible();
  await user.tap("Change the correlations");
  await user.choose("Polychoric");
  await user.choose("Complete rows");
  await user.tap("Rebuild");
  await expect(user.text("n = 200 · Polychoric")).toBeVisible();
  await expect(page.getByText("polychoric is suggested")).toBeHidden();
  await user.tab("Suitability");
  await expect(user.card("Is the matrix suitable?")).toContainText("same rows’ Pearson");
  await user.tab("Matrix");
  await expect(user.text("Polychoric, on complete rows.")).toBeVisible();
});
