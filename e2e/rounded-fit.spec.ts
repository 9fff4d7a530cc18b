import { expect, test } from "./user";

test("a fair die is uniform in the section, the report and the fit view", async ({
  user,
  page,
}) => {
  await user.createSample("Die", "1 2 3 4 5 6 ".repeat(20));
  await user.tab("Normality/Fit");
  await expect(user.card("Verdicts")).toContainText("Uniform: not rejected");
  await user.tap("Report");
  await expect(page.frameLocator("iframe[title=Print]").locator("body")).toContainText(
    "χ², allowing for rounding to steps of 1p 1.000not rejected",
  );
  await user.tab("Histogram");
  await user.tap("Open histogram and fit");
  await expect(user.card("Verdicts")).toContainText("Uniform: not rejected");
});
