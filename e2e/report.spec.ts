import { readFileSync } from "node:fs";

import { expect, SAMPLE_A, test } from "./user";

test("each section has its figures, and the report repeats them with its charts", async ({
  user,
  page,
}) => {
  await user.createSample("<b>x</b>", SAMPLE_A);
  await expect(user.cells(page, "SD, Bonett")).toHaveText(["2.138", "1.024", "5.911"]);
  await user.tab("Descriptives");
  for (const [label, figure] of Object.entries({
    "First quartile": "4.000",
    Median: "4.500",
    "Third quartile": "5.500",
    "Standard error": "0.756",
    "Coefficient of variation": "0.428",
  })) {
    await expect(user.cells(page, label)).toHaveText(figure);
  }
  await user.tab("Normality/Fit");
  await expect(user.card("Verdicts")).toContainText("Normal: not rejected");
  await expect(user.cells(page.getByRole("table", { name: "Shapiro–Wilk" }), "Normal")).toHaveText([
    "0.917",
    "0.403",
    "Accept (do not reject)",
  ]);
  await user.tab("Histogram");
  await user.choose("A bar for each value");
  await expect(page.getByRole("img", { name: /counts 1, 0, 3, 2, 0, 1, 0, 1/ })).toBeVisible();
  await user.tap("Report");
  const printed = page.frameLocator("iframe[title=Print]");
  await expect(printed.locator("h1")).toHaveText("<b>x</b>");
  await expect(printed.locator("body")).toContainText(
    /\[3.213, 6.787\].*1.0245.911.*Median4.500.*p 0.403not rejected.*Methods/,
  );
  await expect(printed.locator("svg")).toHaveCount(5);
  await expect(printed.locator("b, img, link, script")).toHaveCount(0);
});

test("the report opens with the conclusion and the caution, and follows what was chosen", async ({
  user,
  page,
}) => {
  await user.openCsv("bench <i>.csv", "Length\n3.1\n2.9\n3.4\n3.0\n3.3\n28.9\n3.2\n2.8");
  await user.tap("Import 1 sample");
  await user.row("Length").click();
  await user.tab("Hypotheses");
  await user.tap("Test the mean");
  await user.field("Hypothesized μ0").fill("20");
  await user.tap("Close");
  await user.tab("Histogram");
  await user.tap("Open histogram and fit");
  await user.field("Bins").fill("7");
  await user.tap("Back", "Note for the report");
  await user.field("Note").fill("<b>Gauge 4</b>\nSecond shift");
  await user.tap("Report");
  const printed = page.frameLocator("iframe[title=Print]");
  await expect(printed.locator("body")).toContainText(
    /Source: bench <i>.csv.*Conclusion.*the mean is below 20\..*28.9.*Note<b>Gauge 4<\/b>\sSecond shift.*t test of the mean.*7 bars/s,
  );
  await expect(printed.locator("b, i")).toHaveCount(0);
});

test("a double tap saves once, a saved result prints its chart, and a chart leaves as a PNG", async ({
  user,
  page,
}) => {
  await user.createSample("A", SAMPLE_A);
  await user.button("Save result").dblclick();
  await expect(user.row("Intervals")).toHaveCount(1);
  await expect(user.row("Intervals")).toContainText("95% CI [3.213, 6.787]");
  await user.row("Intervals").click();
  await user.tap("Print");
  await expect(page.frameLocator("iframe[title=Print]").locator("svg")).toHaveCount(1);
  const download = page.waitForEvent("download");
  await user.tap("Share chart as image");
  expect((await download).suggestedFilename()).toBe("A - Confidence intervals.png");
  expect(readFileSync(await (await download).path(), "latin1").slice(1, 4)).toBe("PNG");
});

test.describe("on the smallest phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("long limits are stacked, not scrolled, and every section's tab is in view", async ({
    user,
    page,
  }) => {
    await user.createSample(
      "Big",
      "123456789012 223456789012 423456789012 523456789012 923456789012",
    );
    await expect(page.getByText("Scroll for more columns")).toHaveCount(0);
    for (const tab of await page.getByRole("tab").all()) {
      await expect(tab).toBeInViewport({ ratio: 1 });
    }
  });
});
