import { expect, test } from "./user";

test("a summary gives intervals and tests, and impossible input names its field", async ({
  user,
  page,
}) => {
  await user.tap("From a summary");
  await user.fill({ "Sample size n": "1", Mean: "72.5", "SD s": "-8.4" });
  await expect(user.text("n must be a whole number, at least 2.")).toBeVisible();
  await expect(user.text("The SD s cannot be negative.")).toBeVisible();
  await user.fill({ "Sample size n": "40", "SD s": "8.4" });
  await user.choose("Other");
  await user.field("Level in %").fill("96");
  await expect(user.text("[69.678, 75.322]")).toBeVisible();
  await expect(user.card("Variance and SD")).toContainText("70.560");
  await user.choose("Mean and σ");
  await expect(user.text("[69.772, 75.228]")).toBeVisible();
  await user.tab("Test");
  await user.field("Hypothesized μ0").fill("70");
  // z = 2.5 / (8.4 / √40)
  await expect(user.cells(user.card("Test"), "z")).toHaveText("1.882");
  await user.tab("Interval");
  await user.choose("95%");
  await user.choose("Proportion");
  await user.fill({ Successes: "42" });
  await expect(user.text("Successes must be a whole number, from 0 to 40.")).toBeVisible();
  await user.fill({ "Sample size n": "150" });
  await expect(user.card("Interval for the proportion")).toContainText(
    /\[0.214, 0.357\].*Textbook x\/n ± z·SE\[0.208, 0.352\]/,
  );
  await user.tap("The working");
  // 1.95996 × √(0.28 × 0.72 / 150)
  await expect(user.card("Interval for the proportion")).toContainText(/Textbook margin.*?0.0719/);
  await user.fill({ Successes: "0", "Sample size n": "20" });
  await user.tab("Sample size");
  await user.fill({ Margin: "0.03" });
  await expect(user.text("n = 1,068")).toBeVisible();
  await user.tab("Interval");
  await expect(user.text("[0, 0.161]")).toBeVisible();
  await user.tap("Save result", "Back");
  await user.tab("Folders");
  await user.tap("Saved results");
  await user.row("Intervals").click();
  await expect(user.cells(page, "Proportion")).toHaveText(["0.000", "0", "0.161"]);
});

test("a result whose variance is out of range saves and opens", async ({ user, page }) => {
  await user.tap("From a summary");
  await user.fill({ "Sample size n": "2", Mean: "0", "SD s": "1e149" });
  await user.choose("Other");
  await user.field("Level in %").fill("99.999");
  await user.tap("Save result", "Back");
  await user.tab("Folders");
  await user.tap("Saved results");
  await user.row("Intervals").click();
  await expect(user.cells(page, "Variance")).toHaveText("out of range");
  await expect(user.cells(page, "SD")).toHaveText(["1.00e149", "2.19e148", "1.60e154"]);
});

// The expected values are from R.
test("two means get Welch's t, or z with known σs, and a size for each sample", async ({
  user,
}) => {
  await user.tap("From a summary");
  await user.choose("Two samples");
  await user.fill({ "Sample size n1": "12", "Mean 1": "31.4", "SD s1": "4.2" });
  await user.fill({ "Sample size n2": "15", "Mean 2": "27.9", "SD s2": "6.1" });
  await expect(user.text("[-0.597, 7.597]")).toBeVisible();
  await user.tab("Test");
  const card = user.card("Test");
  await expect(user.cells(card, "df")).toHaveText("24.541");
  await expect(user.cells(card, "p")).toHaveText("0.0907");
  await expect(card.getByRole("img", { name: /up to -1.76 and from 1.76 up/ })).toBeVisible();
  await expect(user.text("that the first mean differs from the second")).toBeInViewport();
  await user.tap("Edit the summary");
  await user.choose("Mean and σ");
  await expect(user.cells(card, "p")).toHaveText("0.0783");
  await user.tab("Interval");
  await expect(user.text("[-0.396, 7.396]")).toBeVisible();
  await user.tab("Sample size");
  await user.fill({ Margin: "2" });
  await expect(user.text("n = 53 in each sample")).toBeVisible();
  await user.tap("Edit the summary");
  await user.choose("Mean and s");
  await expect(user.text("n = 55 in each sample")).toBeVisible();
});

test("two proportions are tested against no difference, and the test is saved as one", async ({
  user,
  page,
}) => {
  await user.tap("From a summary");
  await user.choose("Two samples");
  await user.tab("Test");
  await user.fill({ "Sample size n1": "70", "Mean 1": "1", "SD s1": "1" });
  await user.fill({ "Sample size n2": "80", "Mean 2": "1", "SD s2": "1" });
  await user.fill({ "Hypothesized difference": "x" });
  await user.choose("Proportion");
  await user.fill({ "Successes 1": "56", "Successes 2": "81" });
  await expect(user.text("Successes must be a whole number, from 0 to 80.")).toBeVisible();
  await user.fill({ "Successes 2": "48" });
  await expect(user.field("Hypothesized difference")).toHaveCount(0);
  await expect(user.cells(page, "z test’s p")).toHaveText("0.00805");
  await expect(user.cells(page, "Fisher’s exact p")).toHaveText("0.0125");
  await expect(user.text("evidence that the first proportion is above the second.")).toBeVisible();
  await user.saveResult();
  await user.tab("Interval");
  await expect(user.text("[0.052, 0.334]")).toBeVisible();
  await user.saveResult();
  await expect(user.row("Interval for the difference of proportions")).toContainText(
    "95% CI [0.052, 0.334]",
  );
  await user.row("Fisher’s exact test").click();
  await expect(page.getByRole("img", { name: /the p-value of z = 2.65/ })).toBeVisible();
});
