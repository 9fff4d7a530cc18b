import { expect, SAMPLE_A, test } from "./user";

test("acceptance 5: with a negative value the exponential fit is not applicable", async ({
  user,
  page,
}) => {
  await user.createSample("N", "-1 2 3 5 8 13");
  await user.tab("Histogram");
  await user.tap("Open histogram and fit");
  const table = page.getByRole("table", { name: "Kolmogorov–Smirnov (p is approximate)" });
  await expect(user.cells(table, "Exponential")).toHaveText("not applicable");
  for (const fit of ["Normal", "Uniform"]) {
    await expect(user.cells(table, fit)).toHaveText([
      /^0\.\d+$/,
      /^\d\.\d+$/,
      "Accept (do not reject)",
    ]);
  }
  await expect(user.cells(page.getByRole("table", { name: "Pearson χ²" }), "Normal")).toHaveText(
    "not enough data",
  );
});

test("acceptance 9: the standard normal CDF at 1.96 is 0.975002", async ({ user }) => {
  await user.tab("Distributions");
  await expect(user.button("Compute")).toBeDisabled();
  await user.field("Value x").fill("1.96");
  await user.tap("Compute");
  await expect(user.text("0.975002")).toBeInViewport();
  await user.choose("Normal");
  await expect(user.card("Result")).toContainText("Normal(μ = 0, σ = 1)");
  await user.field("SD σ").fill("0");
  await expect(user.card("Result")).toHaveCount(0);
  await expect(user.text("σ must be above 0.")).toBeVisible();
  await expect(user.button("Compute")).toBeDisabled();
});

test("the hypothesis sheet gives the reference t and χ² tests", async ({ user }) => {
  await user.createSample("A", SAMPLE_A);
  await user.tab("Hypotheses");
  await user.tap("Test the mean");
  await user.field("Hypothesized μ0").fill("6.285079208231372");
  await user.choose("μ < μ0");
  await user.choose("0.10");
  await expect((await user.front()).getByRole("cell")).toHaveText([
    "-1.700",
    "7",
    "-1.415",
    "0.0665",
    "Reject",
  ]);
  await user.tap("Close", "Test the SD");
  await user.field("Hypothesized σ0").fill("1,92");
  await expect((await user.front()).getByRole("cell")).toHaveText([
    "8.681",
    "7",
    "2.167",
    "14.067",
    "0.553",
    "Accept (do not reject)",
  ]);
});

test("settings last, and change what the analysis shows", async ({ user, page }) => {
  await user.tab("Folders");
  await user.tap("Settings");
  for (const choice of ["99%", "5"]) {
    await user.choose(choice);
    await expect(page.getByRole("radio", { name: choice, exact: true })).toBeChecked();
  }
  await page.reload();
  await user.createSample("A", SAMPLE_A);
  await expect(user.card("Interval for the mean")).toContainText("[2.35464, 7.64536]");
});

test("a field keeps its place and its focus while its text passes through refused values", async ({
  user,
  page,
}) => {
  await user.createSample("A", SAMPLE_A);
  await user.tap("Options");
  await user.field("Known σ").click();
  const { y } = await user.field("Known σ").boundingBox();
  await page.keyboard.type("0");
  await expect(user.text("Nothing to save until “Known σ” is corrected.")).toBeInViewport();
  expect((await user.field("Known σ").boundingBox()).y).toBeCloseTo(y, -1);
  await page.keyboard.type(".5");
  // 5 ± 1.95996 × 0.5 / √8
  await expect(user.text("[4.654, 5.346]")).toBeVisible();
  await user.tap("Back", "From a summary");
  await user.fill({ "Sample size n": "40", Mean: "72.5", "SD s": "8.4" });
  await user.choose("Other");
  await page.keyboard.type("96");
  await expect(user.text("[69.678, 75.322]")).toBeVisible();
});
