import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./user";

// Calm and Rested face the other way. The expected figures are from R's psych::alpha and t.test.
const ANSWERS = `Tense,Calm,Worried,Rested,Age
1,4,1,4,21
2,5,3,4,34
3,3,2,2,45
4,1,4,2,29
5,2,5,1,52
3,3,4,4,38
2,3,2,5,41
4,2,3,1,27
5,,4,2,33
,,1,5,60
`;

async function openScale(user, items) {
  await user.openCsv("mood.csv", ANSWERS);
  await user.page.getByRole("button", { name: /^Import \d/ }).click();
  await user.tap("Select");
  for (const item of items) {
    await user.row(item, "checkbox").click();
  }
  await user.tap("Make a scale");
}

test("a forgotten reversal of half the items is named everywhere, and mended in a tap", async ({
  user,
  page,
}) => {
  await openScale(user, ["Tense", "Calm", "Worried", "Rested"]);
  await expect(user.text("Calm, Rested run against the rest.")).toBeVisible();
  await expect(user.text("A negative α is no reliability")).toBeVisible();
  const scan = new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]);
  expect((await scan.analyze()).violations).toEqual([]);
  expect(await user.fileFrom(user.button("Export"))).toContain("run against the rest");
  await user.tap("Save as a sample");
  await expect(user.text("would cancel part of the score")).toBeVisible();
  await user.tap("Reverse, and look again");

  await expect(user.text("4 items, 2 reversed on 1 to 5")).toBeVisible();
  await expect(user.text("95% CI [0.689, 0.976]")).toBeVisible();
  await expect(user.text("8 of 10 rows complete")).toBeVisible();
  await expect(page.getByText(/against the rest/i)).toHaveCount(0);
  await user.saveResult();
  await user.tap("Print");
  await expect(page.frameLocator("iframe[title=Print]").locator("body")).toContainText(
    /Calm, Rested, on 1 to 5.*Cronbach’s α0.895/,
  );

  await user.tap("Scoring");
  await user.choose("Sum");
  await user.fill({ Name: "Strain", "Least share answered, in %": "75" });
  await user.button("Save as a sample").dblclick();
  await expect(user.card("Interval for the mean")).toContainText("[9.164, 16.466]");
  await user.tap("Back", "Save as a sample");
  await expect(user.text("That name is already in use.")).toBeVisible();
});

test("a saved scale opens on its α and its warning, above the tables", async ({ user }) => {
  await openScale(user, ["Tense", "Calm", "Worried", "Rested"]);
  await user.saveResult();
  await user.tap("Back");
  await user.tab("Folders");
  await user.tap("Saved results");
  await user.row("Reliability").click();
  await expect(user.text(/^α = .*95% CI/)).toBeInViewport();
  const [warning, table] = await Promise.all(
    ["A negative α is no reliability", "Coefficient"].map((text) => user.text(text).boundingBox()),
  );
  expect(warning.y).toBeLessThan(table.y);
});

test("items and their range can be changed, and changed back", async ({ user, page }) => {
  await openScale(user, ["Tense", "Worried"]);
  await expect(user.text("none (needs 3 items)")).toBeVisible();
  await user.tap("Leave out Worried");
  await expect(user.text("A scale has 2 to 30 items.")).toBeVisible();
  await expect(user.button("Save as a sample")).toBeDisabled();
  await user.tap("Put back Worried", "Add items");
  await page.getByRole("checkbox", { name: "Age" }).dblclick();
  await expect(user.text(/^3 items$/)).toBeVisible();
  await expect(user.text("Tense has 1 to 5, and Age has 21 to 60")).toBeVisible();
  await user.tap("Leave out Age");
  await page.getByRole("checkbox", { name: "Calm" }).click();
  await expect(user.card("Calm")).toContainText("Runs against the rest");
  await user.button("Reverse it").dblclick();
  await user.tap("Unreverse Calm", "Reverse Calm", "Reverse Tense", "Unreverse it", "Answer range");
  await user.fill({ "Highest answer": "4" });
  await expect(user.text("“Tense” has 5 in row 5, outside the answer range 1 to 4")).toBeVisible();
  await user.fill({ "Highest answer": "7" });
  await expect(user.text("3 items, 1 reversed on 1 to 7")).toBeVisible();
  await user.tap("Back", "Make a scale");
  await expect(user.text("3 items, 1 reversed on 1 to 7")).toBeVisible();
  await expect(user.button("Put back Age")).toBeVisible();
  await user.tap("Save as a sample");
  await expect(user.text("Calm (reversed on 1 to 7)")).toBeVisible();
});

test("samples of no table have an α by position, or a reason, and no score", async ({ user }) => {
  for (const [name, values] of Object.entries({ a: "1 2 3", b: "1 3 2", c: "1 2 3 4" })) {
    await user.createSample(name, values);
    await user.tap("Back");
  }
  await user.tap("Select", "Select all", "Make a scale");
  await expect(user.text("their rows cannot be matched")).toBeVisible();
  await user.tap("Leave out c");
  await expect(user.text(/^0\.667$/)).toBeVisible();
  await expect(user.text("3 of 3 rows complete, paired by position")).toBeVisible();
  await expect(user.text("the items must be columns of one table")).toBeVisible();
});
