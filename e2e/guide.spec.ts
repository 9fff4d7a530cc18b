import { readFileSync } from "node:fs";

import { expect, test } from "./user";

// The figures are from R: psych's KMO and alpha, factanal and t.test.
test("the user guide's worked example goes as it says", async ({ user, page }) => {
  await user.openCsv(
    "pupils.csv",
    readFileSync("testing/fixtures/reference/holzinger-swineford.csv"),
  );
  await user.tap("Import 9 samples", "Select", "Select all", "Build correlation matrix");
  await user.tap("Use suggested settings");
  await expect(user.row("Factor settings")).toContainText(
    "Principal factors · 3 factors · Oblimin",
  );
  await user.tab("Suitability");
  await expect(user.text("KMO is 0.752")).toBeVisible();
  await user.tab("Loadings");
  await expect(user.card("Scales and scores")).toContainText(
    "F1Paragraphs, Sentences, Word meaning",
  );
  await user.tap("Name the factors");
  await user.fill({ "Name of F1": "Verbal" });
  await user.tap("Done", "Make a scale of F1 Verbal", "Copy report line");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    "Cronbach’s α = 0.883, 95% CI [0.858, 0.904], ω = 0.886, 3 items, n = 301.",
  );
  await user.tap("Save as a sample");
  await expect(user.text("[3.075, 3.317]")).toBeVisible();
  await user.tap("By group");
  await expect(user.text("Verbal is higher in Grant-White, by 0.586.")).toBeVisible();
});
