import { AxeBuilder } from "@axe-core/playwright";

import { expect, roomyStorage, test } from "./user";

const STUDY = "x,y\n10,11\n20,22\n,36\n40,42\n57,58\n60,62\n";

async function openTable(user, csv) {
  await user.openCsv("study.csv", csv);
  await user.page.getByRole("button", { name: /^Import \d/ }).click();
  await user.page.getByRole("button", { name: /^Open table/ }).click();
}

test("cells are corrected, filled, cleared and excluded in their own rows", async ({
  user,
  page,
}) => {
  await openTable(user, STUDY);
  await expect(user.text("6 rows · 2 columns")).toBeVisible();
  await user.tap("x, row 3: blank");
  await user.keys("-3.5 ");
  await expect(user.button("x, row 3: -3.5")).toBeVisible();
  await user.tap("x, row 2: 20");
  await user.tap("Clear");
  await user.tap("Save");
  await user.tap("y, row 1: 11");
  await user.tap("Clear");
  await user.keys("7 ");
  await expect(user.button("y, row 1: 7")).toBeVisible();
  for (const [cell, keys, button] of [
    ["x, row 1: 10", "12", "Save"],
    ["y, row 6: 62", "", "Exclude"],
    ["x, row 4: 40", "9", "Close"],
  ]) {
    await user.button(cell).click();
    await user.keys(keys);
    await user.button(button).click();
  }
  await expect(user.button("y, row 6: 62, excluded")).toBeVisible();
  for (const cell of ["x, row 1: 12", "x, row 2: blank", "x, row 4: 40", "y, row 2: 22"]) {
    await expect(user.button(cell)).toBeVisible();
  }
  expect(
    (await new AxeBuilder({ page }).include('[aria-label="Table"]').analyze()).violations,
  ).toEqual([]);
  expect(await user.fileFrom(user.button("Export"))).toMatch(/12,7.*\r\n.*,22.*\r\n.*-3.5,36/);
  await user.tap("Column y");
  await expect(user.card("Interval for the mean")).toBeVisible();
});

test("the grid scrolls to row 100,000 and to its last column, with both headings in view", async ({
  user,
  page,
}) => {
  test.slow();
  await page.addInitScript(roomyStorage);
  await page.reload();
  const rows = Array.from({ length: 100_000 }, (_, i) =>
    [1, 2, 3, 4, 5].map((c) => ((i * 7919 * c) % 99_991) + 0.25),
  );
  await openTable(user, ["a,b,c,d,e", ...rows].join("\n"));
  await user.button(`a, row 2: ${rows[1][0]}`).hover();
  await expect(
    page.getByRole("button", { name: /, row 2:/ }).filter({ hasText: "…" }),
  ).not.toHaveCount(0);
  await page.mouse.wheel(0, 5e6);
  await expect(user.text(/^100,000$/)).toBeInViewport();
  await page.mouse.wheel(2000, 0);
  const [last, heading] = [
    user.button(`e, row 100,000: ${rows.at(-1)[4]}`),
    user.button("Column e"),
  ];
  await expect(last).toHaveText(String(rows.at(-1)[4]));
  for (const part of [last, heading, user.text(/^100,000$/)]) {
    await expect(part).toBeInViewport({ ratio: 0.9 });
  }
  expect((await heading.boundingBox()).x).toBeCloseTo((await last.boundingBox()).x, 0);
  expect(await user.card("Table").getByRole("button").count()).toBeLessThan(250);
});

test("a long column that ends in blanks opens on the first of them", async ({ user, page }) => {
  const rows = Array.from({ length: 200 }, (_, i) => `${i + 0.5},${i < 198 ? 2 * i : ""}`);
  await user.openCsv("study.csv", ["x,y", ...rows].join("\n"));
  await page.getByRole("button", { name: /^Import \d/ }).click();
  await user.tap("Actions for y");
  await user.tap("Edit values");
  const row = page.getByLabel("Row 199", { exact: true });
  await expect(row).toBeInViewport();
  await user.keys("23");
  await expect(row).toHaveValue("23");
});
