import { expect, test } from "./user";

test("an exported sample imports back with its exclusion, and gives the same interval", async ({
  user,
}) => {
  // R: t.test(c(10, 11, 12, 10, 11)) gives [9.761149, 11.838851].
  const interval = "[9.761, 11.839]";
  const card = user.card("Interval for the mean");
  await user.createSample("R", "10, 11, 12, 10, 11, 600");
  await user.tap("Exclude value 6");
  await expect(card).toContainText(interval);
  const csv = await user.exported("Values");
  await user.tap("Back");
  await user.openCsv("values.csv", csv);
  await expect(user.page.getByText("1 value excluded.")).toBeVisible();
  await user.tap("Import 1 sample");
  await user.row("R \\(2\\)").click();
  await expect(card).toContainText(interval);
  await expect(card).toContainText("Excluded: row 6 (600).");
});

test("the preview lists a group column, ticked, with its labels", async ({ user, page }) => {
  await user.openCsv(
    "trial.csv",
    "arm,x,x status\nDrug,1.5,\nPlacebo,2.1,excluded\nDrug,4,\nPlacebo,2.7,\n",
  );
  await expect(page.getByRole("checkbox", { name: /^arm/ })).toBeChecked();
  await expect(page.getByText("2 groups: “Drug”, “Placebo”.")).toBeVisible();
});
