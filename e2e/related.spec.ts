import { AxeBuilder } from "@axe-core/playwright";
import { readFileSync } from "node:fs";

import { expect, test } from "./user";

const fixture = (name) => readFileSync(`testing/fixtures/reference/${name}`, "utf8");
const [cars] = JSON.parse(fixture("studies.json")).pairs;
const CARS = `Speed,Distance\n${cars.x.map((x, i) => `${x},${cars.y[i]}`).join("\n")}\n`;

async function selectAll(user, csv) {
  await user.openCsv("study.csv", csv);
  await user.page.getByRole("button", { name: /^Import \d/ }).click();
  await user.tap("Select", "Select all");
}

async function expectAccessible(page) {
  const scan = new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]);
  expect((await scan.analyze()).violations).toEqual([]);
}

test("cars under Compare give r, the line and a prediction, which are saved and exported", async ({
  user,
  page,
}) => {
  await selectAll(user, CARS);
  await user.tap("Compare");
  await user.choose("Related");
  await expect(user.text("Distance tends to rise as Speed rises.")).toBeVisible();
  await expect(user.text("r = 0.807, 95% CI [0.682, 0.886]")).toBeVisible();
  await expect(user.card("Line")).toContainText(/Distance = [-−]17.579 \+ 3.932 × Speed/);
  await expect(user.card("Line")).toContainText("[3.097, 4.768]");
  await user.field("Predict at x").click();
  await user.slowCpu(4);
  await user.page.keyboard.type("1234.5");
  await expect(user.field("Predict at x")).toHaveValue("1234.5");
  await user.slowCpu(1);
  await user.fill({ "Predict at x": "40" });
  await expect(user.card("Line")).toContainText("40 lies outside the data");
  await user.fill({ "Predict at x": "21" });
  await expect(user.card("Line")).toContainText("65.001, 95% prediction interval [33.423, 96.580]");
  await expectAccessible(page);
  await user.tap("Swap x and y");
  await expect(user.card("Line")).toContainText("Speed = 8.284 + 0.166 × Distance");
  await expect(user.field("Predict at x")).toHaveValue("");
  await user.tap("Swap x and y");
  expect(await user.fileFrom(user.button("Export"))).toContain("Prediction at x = 21,65.00148905");
  await user.saveResult();
  await page.reload();
  await user.row("Speed").click();
  await page.getByRole("button", { name: /^Related/ }).click();
  await expect(
    page.getByRole("img", { name: /^Scatter plot of Distance against Speed, 50 points/ }),
  ).toBeVisible();
  await user.tap("Print");
  await expect(page.frameLocator("iframe[title=Print]").locator("body")).toContainText(
    "Distance tends to rise",
  );
});

test("correlating two samples gives r at once, and keeps their matrix", async ({ user }) => {
  await selectAll(user, CARS);
  await user.tap("Build correlation matrix");
  await expect(user.text("Distance tends to rise as Speed rises.")).toBeVisible();
  await user.tap("Open the matrix");
  await expect(user.text("2 variables · n = 50")).toBeVisible();
});

test("a constant sample is named", async ({ user }) => {
  await selectAll(user, "a,b\n1,5\n2,5\n4,5\n");
  await user.tap("Compare");
  await user.choose("Related");
  await expect(user.text("“b” has the same value in every pair")).toBeVisible();
});

test("a cell of the heat map opens its pair, by a tap or by name", async ({ user, page }) => {
  await selectAll(user, fixture("holzinger-swineford.csv"));
  await user.tap("Build correlation matrix");
  await user.tab("Matrix");
  await page.getByRole("checkbox", { name: "Order by factor" }).click();
  await expectAccessible(page);
  const map = page.getByRole("img", { name: /^Heat map/ });
  const { x, y, width } = await map.boundingBox();
  await page.mouse.click(x + width - 5, y + 22);
  await expect(page.getByRole("img", { name: /^Scatter plot/ })).toBeVisible();
  await expect(user.text("The matrix has")).toHaveCount(0);
  await user.tap("Back", "Choose a pair by name", "Show this pair");
  await expect(page.getByRole("img", { name: /^Scatter plot/ })).toBeVisible();
});

test("a typed matrix says what it knows of a pair", async ({ user }) => {
  await user.createMatrix("Typed", 2, [0.6]);
  await user.tab("Matrix");
  await user.tap("Choose a pair by name", "Show this pair");
  await expect(await user.front()).toContainText("r = 0.600This matrix holds no data");
});
