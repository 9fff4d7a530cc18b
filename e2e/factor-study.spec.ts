import { seededRandom } from "../testing/random";
import { expect, test } from "./user";

async function loadExample(user) {
  await user.tab("Factors");
  await expect(user.text("K. J. Holzinger")).toBeVisible();
  await user.tap("Load the example");
  await expect(user.card("Loadings")).toBeVisible();
}

const table = (page, name) => page.getByRole("table", { name, exact: true });
const csvOf = (user) => user.fileFrom(user.button("Share").last());

test("the example gives the figures of R's psych", async ({ user, page }) => {
  await loadExample(user);
  await expect(user.row("Factor settings")).toContainText(
    "Principal components · Eigenvalue > 1 · No rotation",
  );
  await user.tab("Suitability");
  await expect(user.card("Is the matrix suitable?")).toContainText(
    /KMO is 0.752.*χ²\(36\) = 904.1/,
  );
  await user.tab("Count");
  await expect(user.card("How many factors?")).toContainText(
    /Suggested3 factors.*Parallel analysis: 3.*NEST: 3.*Eigenvalue > 1: 3/,
  );
  await user.tab("Loadings");
  await user.tap("Use suggested settings");
  await expect(user.row("Factor settings")).toContainText(
    "Principal factors · 3 factors · Oblimin",
  );
  await user.setFactors("Maximum likelihood");
  await expect(user.cells(table(page, "Pattern loadings"), "Sentences").first()).toHaveText(
    "0.889",
  );
  for (const r of ["0.216", "0.331", "0.235"]) {
    await expect(table(page, "Factor correlations")).toContainText(r);
  }
  await user.tap("Copy methods and results");
  await expect(user.button("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("χ²(12) = 22.38");
  await user.tab("Fit");
  await expect(user.card("How well does it fit?")).toContainText(
    /χ²\(12\) = 22.38.*RMSEA = 0?.054, 90% CI \[0?.015, 0?.088\], TLI = 0?.964/,
  );
  await user.tap("Back");
  await user.tab("Samples");
  await user.row("Sentences").click();
  await user.tap("By group");
  await expect(user.text("Grant-White")).toBeVisible();
});

test("names, the display and a variable left out are kept, and reach the export", async ({
  user,
  page,
}) => {
  await loadExample(user);
  await user.tap("Use suggested settings", "Name the factors");
  await user.field("Name of F1").pressSequentially("Verbal skill");
  await user.field("Name of F2").pressSequentially("verbal skill");
  await expect(user.text("F1 has that name too.")).toBeVisible();
  await expect(user.button("Done")).toBeDisabled();
  await user.field("Name of F1").fill("Reading");
  await user.tap("Done");
  await expect(user.text("F1 Reading · F2 verbal skill")).toBeVisible();
  await user.tap("Name the factors");
  await user.fill({ "Name of F2": "", "Name of F1": "Verbal skill" });
  await user.tap("Done");
  const loadings = table(page, "Pattern loadings");
  await expect(user.cells(loadings, "Sentences").nth(1)).toHaveText("");
  await user.tap("Display");
  await user.choose("Show all");
  await user.choose("As in the matrix");
  await user.tap("Done");
  await user.row("Factor settings").click();
  await user.tap("Leave variables out");
  await page.getByRole("checkbox", { name: "Cubes" }).click();
  await page.getByRole("checkbox", { name: "Kaiser normalization" }).click();
  await user.tap("Done");
  await page.reload();
  await user.tab("Factors");
  await user.row("Holzinger and Swineford 1939").click();
  await expect(loadings.getByRole("rowheader").nth(1)).toContainText("Lozenges");
  await expect(user.cells(loadings, "Sentences").nth(1)).toHaveText(/0\.\d{3}/);
  const csv = await csvOf(user);
  for (const line of ["Variable,F1 Verbal skill,F2", "Left out,Cubes", "Off, as in R", "NEST"]) {
    expect(csv).toContain(line);
  }
  await user.row("Factor settings").click();
  await user.tap("Leave variables out");
  await page.getByRole("checkbox", { name: "Cubes" }).click();
  await user.tap("Done");
  await expect(loadings.getByRole("rowheader")).toHaveCount(9);
  expect(await csvOf(user)).not.toContain("Left out");
});

test("a Report asked for at once still has the counts", async ({ user, page }) => {
  await loadExample(user);
  await user.tap("Report");
  await expect(page.frameLocator("iframe[title=Print]").locator("body")).toContainText(
    /Holzinger and Swineford 1939.*NEST.*Sentences/s,
  );
});

test("By hand starts from the current count, and a refusal leaves the settings in reach", async ({
  user,
}) => {
  await loadExample(user);
  await user.row("Factor settings").click();
  await user.choose("By hand");
  await expect(user.field("Number of factors")).toHaveValue("3");
  await user.tap("Done");
  await user.setFactors("Maximum likelihood", 8);
  await expect(user.text("cannot be factorized")).toBeVisible();
  await expect(user.button("Save result")).toHaveCount(0);
  await user.tab("Count");
  await user.tap("Use NEST");
  await user.tab("Loadings");
  await expect(user.card("Loadings")).toContainText("3 factors");
});

test("n is asked for where it is needed, and an edit keeps it", async ({ user }) => {
  await user.createMatrix("M", 3, [0.5, 0.5, 0.5]);
  await user.tap("Enter n");
  await user.field("Sample size n").fill("2");
  await user.tap("Use this n");
  await expect(user.text("n must be a whole number, from 3")).toBeVisible();
  await user.field("Sample size n").fill("100");
  await user.tap("Use this n");
  await expect(user.card("How many factors?")).toContainText("Suggested1 factor");
  await user.tab("Suitability");
  await user.tap("Edit matrix");
  await expect(user.field("Sample size n")).toHaveValue("100");
  await user.field("V1 × V2").fill("0");
  await user.tap("Save");
  // The determinant is 0.5, and −(99 − 11/6) ln 0.5 = 67.35.
  await expect(user.card("Is the matrix suitable?")).toContainText("χ²(3) = 67.35");
});

for (const [width, factors, tables] of [
  [390, 6, 1],
  [320, 5, 1],
  [320, 12, 3],
]) {
  test(`${factors} factors are all on a screen ${width} wide, under a header that stays`, async ({
    user,
    page,
  }) => {
    await page.setViewportSize({ width, height: 640 });
    const { normal } = seededRandom(3);
    const row = (cell) => Array.from({ length: 30 }, (_, item) => cell(item)).join();
    const rows = Array.from({ length: 200 }, () => {
      const traits = Array.from({ length: 6 }, normal);
      return row((item) => ((item % 4 ? 1 : -1) * traits[item % 6] + normal()).toFixed(2));
    });
    await user.openCsv("items.csv", [row((item) => `Q${item}`), ...rows].join("\n"));
    await user.tap("Import 30 samples", "Select", "Select all", "Build correlation matrix");
    await user.setFactors("Varimax", factors);
    const card = user.card("Rotated loadings");
    await expect(card.getByRole("table")).toHaveCount(tables);
    const cut = await card
      .getByRole("cell")
      .evaluateAll(
        (cells) =>
          cells.filter(
            (cell) =>
              cell.getBoundingClientRect().right > innerWidth ||
              cell.scrollWidth > cell.clientWidth ||
              cell.clientHeight > 30,
          ).length,
      );
    expect(cut).toBe(0);
    await card.getByRole("row").last().scrollIntoViewIfNeeded();
    await expect(card.getByRole("columnheader", { name: `PC${factors}` })).toBeInViewport();
  });
}
