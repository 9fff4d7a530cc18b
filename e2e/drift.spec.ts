import groups from "@/testing/fixtures/reference/groups.json";

import { expect, SAMPLE_A, test } from "./user";

const [michelson] = groups.series;

test("A, and Michelson's values once sorted, have no drift caution", async ({ user }) => {
  const card = user.card("Interval for the mean");
  await user.createSample("A", SAMPLE_A);
  await expect(card).toContainText("[3.213, 6.787]");
  await expect(card).not.toContainText("drift");
  await user.tap("Back");
  await user.createSample("Sorted", [...michelson.values].sort((a, b) => a - b).join("\n"));
  await expect(card).toContainText("[836.723, 868.077]");
  await expect(card).not.toContainText("drift");
});

test("the Michelson example drifts: on its card, export, run chart and test", async ({
  user,
  page,
}) => {
  await user.tap("Load the example");
  const card = user.card("Interval for the mean");
  await expect(card).toContainText(/\[836.723, 868.077\].*Allowing for drift\[816.373, 888.427\]/);
  await expect(card).toContainText("serial correlation 0.535");
  await expect(card).not.toContainText("skew");
  expect(await user.exported("Intervals")).toMatch(
    /Allowing for drift,852.4,816.37.*correlation 0.535/s,
  );
  await user.tab("Descriptives");
  await expect(page.getByRole("img", { name: /^Run chart.*value 47.*value 4\./ })).toBeVisible();
  await user.tab("Hypotheses");
  await user.tap("Test the mean");
  await user.fill({ "Hypothesized μ0": "792" });
  await expect(user.text(/serial correlation 0.535.*p-value may be far too small/)).toBeVisible();
});

test("two slipped decimals are both named, and go in one tap", async ({ user }) => {
  await user.createSample("g", "9.8 9.7 98.2 9.9 9.8 98.4 9.7 9.9".replaceAll(" ", "\n"));
  const card = user.card("Interval for the mean");
  await expect(card).toContainText(
    "Values 3 and 6, 98.2 and 98.4, lie far from the rest. Without them: [9.706, 9.894].",
  );
  await expect(card).not.toContainText("skew");
  await user.tap("Exclude values 3 and 6");
  await expect(card).toContainText(
    /\[9.706, 9.894\].*Excluded: value 3 \(98.2\), value 6 \(98.4\)/,
  );
  await expect(card).not.toContainText("far from the rest");
});

test("an outlying difference names its row, and is excluded and included again", async ({
  user,
}) => {
  const rows = ["11,10", ",20", "32,30", "43,40", "51,50", "62,20", "72,70", "83,80"];
  await user.openCsv("pairs.csv", ["After,Before", ...rows].join("\n"));
  await user.tap("Import 2 samples", "Select", "Select all", "Compare");
  await user.choose("Paired");
  await user.tap("Use the 7 complete rows");
  const card = user.card("Interval for the mean difference");
  await expect(card).toContainText("The difference in row 6, 42.000, lies far from the rest.");
  await user.tap("Exclude row 6");
  await expect(card).toContainText(/\[1.061, 2.939\].*Excluded: row 6 \(62 and 20\)/);
  await user.choose("Independent");
  await expect(user.text("Excluded:")).toHaveCount(0);
  await user.choose("Paired");
  await user.tap("Swap");
  await expect(card).toContainText("[-2.939, -1.061]");
  await user.tap("Include again");
  await expect(user.button("Exclude row 6")).toBeVisible();
});
