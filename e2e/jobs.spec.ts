import reference from "@/testing/fixtures/reference/samples.json";
import { draw, seededRandom } from "@/testing/random";

import { expect, test } from "./user";

// The `user` fixture fails a test that makes any request beyond the app's own files.

test("with no request: ten lab readings become an interval in a printed table", async ({
  user,
  page,
}) => {
  const { values, intervals } = reference.find(({ name }) => name.startsWith("Student"));
  await user.createSample("<b>x</b>", values.join("\n"));
  await user.tap("Print");
  const printed = page.frameLocator("iframe[title=Print]").locator("body");
  await expect(printed).toContainText("Sample: <b>x</b> · n: 10 · Confidence: 95%");
  await expect(printed.locator("tbody tr").first().locator("td")).toHaveText([
    "1.580",
    ...intervals[1].mean.map((limit) => limit.toFixed(3)),
  ]);
});

test("with no request: a skewed sample gets its fit verdict", async ({ user, page }) => {
  const { values } = reference.find(({ name }) => name === "exponential");
  await user.createSample("Waits", values.join(" "));
  await user.tab("Histogram");
  await user.tap("Open histogram and fit");
  await page.getByRole("checkbox", { name: "Uniform" }).click();
  await expect(user.card("Empirical and fitted CDF")).not.toContainText("Uniform");
  await expect(user.card("Verdicts")).toContainText(
    /Normal: rejected.*Uniform: rejected.*Exponential: not rejected/,
  );
});

test("with no request: a questionnaire file becomes shared loadings", async ({ user }) => {
  const { normal, uniform } = seededRandom(5);
  const rows = draw(400, () => {
    const traits = [normal(), normal()];
    return draw(6, (item) =>
      uniform() < 0.02 ? "" : Math.round(4 + traits[item % 2] + 0.5 * normal()),
    ).join(";");
  });
  await user.openCsv("survey.csv", ["a1;b1;a2;b2;a3;b3", ...rows].join("\n"));
  await user.tap("Import 6 samples", "Select", "Select all", "Build correlation matrix");
  await user.tap(
    `Use the ${rows.filter((row) => !row.split(";").includes("")).length} complete rows`,
  );
  await user.setFactors("Principal factors", "Varimax");
  const csv = await user.fileFrom(user.button("Share").last());
  const loadings = csv
    .split("Variable,F1,F2,h²\r\n")[1]
    .split("\r\n")
    .slice(0, 6)
    .map((line) => line.split(",").slice(1, 3).map(Number));
  const strong = loadings.map((row) => row.findIndex((loading) => loading > 0.75));
  expect([
    [0, 1, 0, 1, 0, 1],
    [1, 0, 1, 0, 1, 0],
  ]).toContainEqual(strong);
});

test("with no request: a stale matrix's scree chart leaves marked as stale", async ({
  user,
  page,
}) => {
  await user.openCsv("x.csv", "a,b\n1,2\n3,7\n4,4\n8,9");
  await user.tap("Import 2 samples", "Select", "Select all", "Build correlation matrix");
  await user.tap("Open the matrix");
  await expect(user.button("Save result")).toBeVisible();
  const name = await page.getByRole("heading").first().textContent();
  await user.tap("Back");
  await user.tab("Samples");
  await user.tap("Actions for a", "Edit values");
  await user.field("Row 1").fill("2");
  await user.tap("Save");
  await expect(user.card("Interval for the mean")).toBeVisible();
  await user.tap("Back");
  await user.tab("Factors");
  await user.text(name).click();
  await user.tab("Count");
  const download = page.waitForEvent("download");
  await user.tap("Share chart as image");
  expect((await download).suggestedFilename()).toContain("(stale)");
});
