import { readFileSync } from "node:fs";

import { expect, roomyStorage, test } from "./user";

test("acceptance 6: unequal samples are listed, and no matrix is made", async ({ user }) => {
  await user.createSample("Five", "1 2 3 4 5");
  await user.tap("Back");
  await user.createSample("Six", "1 2 3 4 5 7");
  await user.tap("Back");
  await user.row("Five").click({ delay: 700 });
  await user.row("Six", "checkbox").click();
  await user.tap("Build correlation matrix");
  await expect(user.text("equal lengths")).toContainText("Five: n = 5; Six: n = 6");
  await user.tap("Back");
  await user.tab("Factors");
  await expect(user.text("No matrices yet")).toBeVisible();
});

test("acceptance 7: r = 0.6 gives eigenvalues 1.6 and 0.4, and 80% for the first", async ({
  user,
  page,
}) => {
  await user.createMatrix("M", 2, [0.6]);
  await user.setFactors("Principal components");
  await user.tab("Count");
  const table = page.getByRole("table", { name: "Initial eigenvalues" });
  await expect(user.cells(table, "1")).toHaveText(["1.600", "80.000", "80.000"]);
  await expect(user.cells(table, "2")).toHaveText(["0.400", "20.000", "100.000"]);
});

test("acceptance 8: a matrix that is not positive semidefinite gives no result", async ({
  user,
}) => {
  await user.createMatrix("Bad", 3, [0.9, 0.9, -0.9]);
  await expect(user.text("not positive semidefinite")).toContainText("-0.800");
  await expect(user.card("Loadings")).toHaveCount(0);
  await expect(user.button("Save result")).toHaveCount(0);
  await user.tap("Back");
  await user.row("Bad, Cannot be factorized").click();
  await user.tap("Edit matrix");
  await user.field("V2 × V3").fill("0,9");
  await user.tap("Save");
  await user.tab("Count");
  await expect(user.card("Eigenvalues")).toContainText("2.800");
});

test("acceptance 11: a saved factorization is shared as a CSV with the screen's headers", async ({
  user,
  page,
}) => {
  await user.createMatrix("M", 3, [0.8, 0.7, 0.4]);
  await user.setFactors("Principal factors");
  await user.saveResult();
  await user.row("Principal factors").click();
  await expect(user.button("Delete result")).toBeVisible();
  await expect(user.text("Heywood case")).toBeVisible();
  const lines = (await user.fileFrom(user.button("Share"))).replace("\ufeff", "").split("\r\n");
  await expect(page.getByRole("table")).toHaveCount(8);
  const tables = await page.getByRole("table").all();
  const headers = await Promise.all(
    tables.map(async (table) => (await table.getByRole("columnheader").allInnerTexts()).join()),
  );
  expect(lines[0]).toBe(headers[0]);
  expect(lines).toEqual(expect.arrayContaining(headers));
});

test("gaps are aligned once the user agrees, and editing a sample makes the factorization stale", async ({
  user,
}) => {
  await user.openCsv("gaps.csv", readFileSync("testing/fixtures/inputs/gaps.csv"));
  await expect(user.row("x", "checkbox")).toContainText("row 3 (empty)");
  await user.tap("Import 2 samples");
  await user.tab("Factors");
  await user.tap(
    "From samples",
    "Select all",
    "Build correlation matrix",
    "Use the 4 complete rows",
    "Open the matrix",
  );
  await expect(user.text("4 of the 6 rows are complete.")).toBeVisible();
  await user.saveResult();
  await user.tab("Matrix");
  await expect(user.cells(user.card("Correlation matrix"), "x")).toHaveText(["1.000", "1.000"]);
  await expect(user.text("2 variables · n = 4")).toBeVisible();
  await user.tap("Back");
  await expect(user.row("x, y")).toBeVisible();
  await user.tab("Samples");
  await user.tap("Actions for x", "Edit values");
  await user.field("Row 1").fill("4");
  await user.tap("Save", "Back");
  await user.tab("Factors");
  await user.row("x, y, Stale").click();
  await expect(user.row("Principal components, Stale")).toBeVisible();
});

test("the editor keeps what was typed as k changes, turns its page on Next, and finds a bad cell", async ({
  user,
}) => {
  await user.tab("Factors");
  await user.tap("New matrix");
  await user.field("Name").fill("Big");
  await user.field("V2 × V3").fill("1.5");
  await user.field("Size k").fill("30");
  await user.field("V1 × V30").press("Enter");
  await expect(user.field("V2 × V3")).toBeFocused();
  await expect(user.field("V2 × V3")).toBeInViewport();
  await expect(user.field("V2 × V3")).toHaveValue("1.5");
  await user.tap("Save");
  await expect(user.text("V1 × V2: Enter a number.")).toBeInViewport();
  await user.tap("Next pairs");
  await expect(user.text("V2 × V3: It must be from −1 to 1.")).toBeVisible();
});

test("a long import and correlation show progress, and cancelling makes no matrix", async ({
  user,
  page,
}) => {
  await page.addInitScript(roomyStorage);
  await page.reload();
  const row = (cell) => Array.from({ length: 24 }, (_, c) => cell(c)).join();
  const rows = Array.from({ length: 100_000 }, (_, r) =>
    row((c) => (r * (c + 1)) % 7 || 7 + (r % 2)),
  );
  await page.evaluate(() => {
    window.sawReading = false;
    const look = () =>
      (window.sawReading ||=
        document.querySelector("[role=progressbar][aria-label=Reading]") !== null);
    new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
  });
  await user.openCsv("big.csv", [row((c) => `x${c}`), ...rows].join("\n"));
  await user.tap("Import 24 samples", "Select", "Select all");
  expect(await page.evaluate(() => window.sawReading)).toBe(true);
  // A clock that only moves when told to holds the work between two of its steps.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.evaluate(() => {
    let now = 0;
    Date.now = () => (now += 100);
  });
  await user.tap("Build correlation matrix");
  await expect(page.getByRole("progressbar", { name: "Correlating" })).toBeVisible();
  // The spot of the last tap is shielded for as long as the clock stands still.
  await user.button("Cancel").click({ position: { x: 30, y: 24 } });
  await page.clock.resume();
  await user.tab("Factors");
  await page.clock.runFor(5000);
  await expect(user.text("No matrices yet")).toBeVisible();
});

const SURVEY =
  "A1,A2,A3,A4,A5\n1,2,5,1,3\n2,,4,3,1\n,1,1,2,2\n4,5,3,5,6\n5,4,2,4,4\n6,6,6,1,5\n3,3,1,6,2";

test("a corrected sample keeps its rows, and its stale matrix stays so until one tap rebuilds it", async ({
  user,
}) => {
  await user.openCsv("s.csv", SURVEY);
  await user.tap("Import 5 samples", "Select");
  for (const name of ["A1", "A2", "A3", "A5"]) {
    await user.row(name, "checkbox").click();
  }
  await user.tap("Build correlation matrix", "Use the 5 complete rows");
  await user.setFactors("Varimax", 1);
  await expect(user.card("Loadings")).toContainText("1 component");
  await user.tap("Back");
  await user.tab("Samples");
  await user.tap("Actions for A1", "Edit values", "Clear row 1");
  await user.field("Row 7").fill("2");
  await user.tap("Save", "Edit sample");
  await user.keys("7");
  // A value added at the end makes a new row, which the other columns lack.
  await user.tap("Save", "Back");
  await user.tab("Factors");
  await user.row("A1, A2, A3, A5, Stale").click();
  await user.tap("Edit matrix");
  await user.field("A1 × A2").fill("0.85");
  await user.tap("Save", "Rebuild from its samples");
  await expect(user.text("4 variables · n = 4")).toBeVisible();
  await expect(user.row("Factor settings")).toContainText("1 component");
  await expect(user.text("Stale")).toHaveCount(0);
  await user.tab("Matrix");
  // Of (4, 5, 6, 2) and (5, 4, 6, 3): 5.5 / √(8.75 × 5).
  await expect(user.cells(user.card("Correlation matrix"), "A1").nth(1)).toHaveText("0.832");
});

test("a matrix paired by position says so, and its export imports back unchanged", async ({
  user,
}) => {
  for (const [name, values] of [
    ["=x", "1 2 3 5"],
    ["NA", "2 1 7 4"],
  ]) {
    await user.createSample(name, values);
    await user.tap("Back");
  }
  await user.tap("Select", "Select all", "Build correlation matrix", "Open the matrix");
  await expect(user.text("n = 4 · paired by position")).toBeVisible();
  const exported = async () => {
    await user.tab("Matrix");
    return user.fileFrom(user.button("Export"));
  };
  const csv = await exported();
  expect(csv).toContain("Rows,paired by position");
  await user.tap("Back");
  await user.openCsv("m.csv", csv);
  await user.tap("Import matrix");
  const again = await exported();
  expect([again.split("\r\n").slice(0, 3), again.includes("\r\nn,4\r\n")]).toEqual([
    csv.split("\r\n").slice(0, 3),
    true,
  ]);
});

test("the loadings lead, with their communalities, and a name's error goes with its cause", async ({
  user,
  page,
}) => {
  await user.createMatrix("M", 2, [0.6]);
  const loadings = page.getByRole("table").first();
  await expect(user.cells(loadings, "V1")).toHaveText(["0.894", "0.800"]);
  await user.tap("Edit matrix");
  await user.field("Variable 1").fill("V2");
  await user.tap("Save");
  await expect(user.text("already in use")).toBeVisible();
  await user.field("Variable 1").fill("W");
  await expect(user.text("already in use")).toHaveCount(0);
  await user.tap("Save", "Back");
  await user.openCsv("bad.csv", "a,b,c\n1,.9,.9\n.9,1,-.9\n.9,-.9,1");
  await expect(user.text("not positive semidefinite")).toBeVisible();
});

test("a key replaces a tapped size, however often it is tapped", async ({ user }) => {
  await user.tab("Factors");
  await user.tap("New matrix");
  for (const size of ["2", "22", "4"]) {
    await user.field("Size k").click();
    await user.keys(size);
    await expect(user.field("Size k")).toHaveValue(size);
  }
  await user.field("Variable 1").fill("Age");
  await user.keys(".5");
  await expect(user.field("Size k")).toHaveValue("4");
  await expect(user.field("Age × V2")).toHaveValue(".5");
});

test("minus changes a tapped cell's sign, Next selects a cell, and no key lands unseen", async ({
  user,
}) => {
  await user.createMatrix("M", 3, [-0.464, -0.2, 0.1]);
  await user.tap("Edit matrix");
  await user.keys("5");
  await expect(user.field("V1 × V2")).toHaveValue("-0.464");
  await user.field("V1 × V2").click();
  await user.keys("- -.3 25e2-");
  await expect(user.field("V1 × V2")).toHaveValue("0.464");
  await user.tap("Save");
  await user.tab("Matrix");
  const matrix = user.card("Correlation matrix");
  await expect(user.cells(matrix, "V1")).toHaveText(["1.000", "0.464", "-0.300"]);
  await expect(user.cells(matrix, "V2")).toHaveText(["0.464", "1.000", "0.250"]);
});
