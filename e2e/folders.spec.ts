import { expect, SAMPLE_A, test } from "./user";

test("acceptance 10: deleting a folder takes its contents, and another becomes active", async ({
  user,
  page,
}) => {
  await user.tap("Active folder: Default", "New folder");
  await user.field("Name").fill("Lab");
  await user.tap("Save");
  await user.row("Lab").click();
  await user.tab("Samples");
  await user.createSample("A", SAMPLE_A);
  await user.saveResult("Descriptives");
  await user.tap("Back");
  await user.createSample("B", "1 2");
  await user.tap("Back", "Active folder: Lab", "Actions for Lab", "Delete");
  await expect(await user.front()).toContainText("2 samples, 0 matrices, 1 result");
  await user.tap("Delete");
  await expect(user.row("Lab")).toHaveCount(0);
  await expect(user.row("Default")).toHaveAccessibleName(/Active/);
  await expect
    .poll(() =>
      page.evaluate(
        () => Object.keys(localStorage).filter((key) => /^(bulk|samples):/.test(key)).length,
      ),
    )
    .toBe(1);
  await user.tap("Actions for Default", "Delete", "Delete");
  await expect(user.row("Default")).toHaveAccessibleName(/Active/);
});

test("acceptance 12: editing a value makes the saved result stale", async ({ user }) => {
  await user.createSample("A", SAMPLE_A);
  await user.saveResult("Intervals");
  await expect(user.row("Intervals")).not.toContainText("Stale");
  await user.tap("Edit sample");
  await user.field("Value 1").fill("3");
  await user.tap("Save");
  await user.row("Intervals").click();
  await expect(user.text("Stale: the data behind this")).toBeVisible();
  await expect(user.cells(user.page, "Mean").first()).toHaveText("5.000");
  expect(await user.fileFrom(user.button("Export"))).toContain("Intervals (stale)");
});

test("a deleted sample's result stays, stale, and its histogram goes", async ({ user }) => {
  await user.createSample("A", SAMPLE_A);
  await user.saveResult("Descriptives");
  await user.tab("Histogram");
  await user.tap("Open histogram and fit", "Save histogram", "Back");
  await expect(user.row("Histogram of 4 bins")).toBeVisible();
  await user.tap("Back", "Actions for A", "Delete", "Delete");
  await user.tab("Folders");
  await expect(user.row("Default")).toContainText("1 result, 0 histograms");
  await user.tap("Saved results");
  await user.row("Descriptives, Stale").click();
  await user.tap("Delete result", "Delete");
  await expect(user.text("Nothing saved yet")).toBeVisible();
});

test("exported values import back, beside the sample whose name they share", async ({ user }) => {
  await user.createSample("=1+1", "-1.5 0.1 1e-7");
  const csv = await user.exported("Values");
  await user.tap("Back");
  await user.openCsv("values.csv", csv);
  await user.tap("Import 1 sample");
  await user.row("=1\\+1 \\(2\\)").click();
  expect((await user.exported("Values")).split("\r\n").slice(1)).toEqual([
    "-1.5",
    "0.1",
    "1e-7",
    "",
  ]);
});

test("an oversized, binary or ambiguous file gets a message that names the cause", async ({
  user,
}) => {
  await user.openCsv("big.csv", "1\n".repeat(2_700_000));
  await expect(user.text("limit of 5 MB")).toBeVisible();
  await user.openCsv("book.csv", "PK\u0003\u0004\u0014\u0000");
  await expect(user.text("not a text file")).toBeVisible();
  await user.tap("Back");
  await user.openCsv("either.csv", "1,20\n2,30");
  await expect(user.text("can be one number or several columns")).toBeVisible();
  await user.tap("One column");
  await expect(user.row("Column 1", "checkbox")).toContainText("max 2.3");
});
