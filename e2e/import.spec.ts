import { readFileSync } from "node:fs";

import expected from "@/testing/fixtures/inputs/expected.json";

import { expect, test } from "./user";

/** The values that the store holds, by sample name, in the list's order. */
function storedSamples() {
  const index = Object.keys(localStorage).find((key) => key.startsWith("samples:"));
  return JSON.parse(localStorage[index]).map(({ name, bulk }) => [
    name,
    JSON.parse(localStorage[`bulk:${bulk.id}:0`]),
  ]);
}

const files = Object.entries(expected).map(([name, reading]) => ({
  name,
  ...reading,
  bytes: readFileSync(`testing/fixtures/inputs/${name}`),
}));

test("every sample file imports as expected, with one tap unless it may ask", async ({
  user,
  page,
}) => {
  test.slow();
  for (const { name, bytes, samples, values, optional = [], mayAsk } of files.filter(
    (file) => file.samples ?? file.values,
  )) {
    await user.openCsv(name, bytes);
    const importButton = page.getByRole("button", { name: /^Import \d/ });
    await expect(user.text("Tap a row"), name).toBeVisible();
    if (mayAsk && (await importButton.count()) === 0) {
      await page
        .getByRole("status")
        .filter({ hasText: mayAsk })
        .locator("+ div")
        .getByRole("button")
        .first()
        .click();
    }
    await importButton.click();
    await expect(user.button("New sample")).toBeVisible();
    const stored = (await page.evaluate(storedSamples)).filter(
      ([title]) => !optional.includes(title),
    );
    const withoutUnit = ([title, numbers]) => [
      title in samples ? title : title.replace(/ [([].*[)\]]$/, ""),
      numbers,
    ];
    expect(
      samples ? Object.fromEntries(stored.map(withoutUnit)) : stored.map(([, numbers]) => numbers),
      name,
    ).toEqual(samples ?? values);
    await page.evaluate(() => localStorage.clear());
    await page.reload();
  }
});

test("every matrix file imports as expected", async ({ user, page }) => {
  await user.tab("Factors");
  for (const { name, bytes, names, matrix } of files.filter((file) => file.matrix)) {
    await user.openCsv(name, bytes);
    await user.tap("Import matrix");
    await user.tab("Matrix");
    const table = user.card("Correlation matrix");
    await expect(table.getByRole("cell"), name).toHaveText(matrix.flat().map((r) => r.toFixed(3)));
    await expect(table.getByRole("rowheader")).toHaveText(names ?? matrix.map(() => /./));
    await user.tap("Back");
  }
  await user.openCsv("bad.csv", files.find(({ refused }) => refused).bytes);
  await expect(page.getByRole("alert")).toContainText("it has 2 rows and 3 columns");
  await expect(user.button("Import matrix")).toBeDisabled();
});

test("a tap overrules a row's role, a code can be named, and the ticks stay", async ({ user }) => {
  await user.openCsv(
    "t.csv",
    "Site,Time,Beds\nA,1700000000123,4\nB,1700000000456,7\nC,1700000000001,9\nD,1700000000002,5\nTotal,6800000000582,25",
  );
  await expect(user.row("Row 6")).toHaveAccessibleName(/Left out/);
  await expect(user.row("Time", "checkbox")).toContainText("max 1700000000456");
  await user.row("Time", "checkbox").click();
  await user.row("Row 6").click();
  await expect(user.row("Beds", "checkbox")).toContainText("n 5");
  await user.tap("Change how it is read");
  await user.field("Missing-value codes").pressSequentially("9,25");
  await user.tap("Import 1 sample");
  await user.row("Beds").click();
  expect(await user.savedValues()).toEqual([4, 7, NaN, 5, NaN]);
});

test("any row of a long file is found, left out, taken back or made a header", async ({ user }) => {
  const lines = Array.from({ length: 3000 }, (_, i) => `${(i * 7) % 13},${(i * i) % 17}`);
  lines[1500] = "Checked by Ann";
  await user.openCsv("long.csv", ["x,y", ...lines].join("\n"));
  await user.tap("Show row 1502");
  await expect(user.row("Row 1502")).toBeInViewport();
  await user.row("Row 1503").click();
  await expect(user.row("x", "checkbox")).toContainText("n 2,998");
  await user.row("Row 1503").click();
  await expect(user.row("x", "checkbox")).toContainText("n 2,999");
  await user.choose("Header");
  await expect(user.row("x", "checkbox")).toContainText("n 1,500");
  await user.tap("Undo my changes");
  await expect(user.row("x", "checkbox")).toContainText("n 2,999");
});

test("a code applies to every column that is not named, and each can be switched", async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1600 });
  const line = (i) => [i % 10 === 3 ? 99 : 1 + ((i * i) % 5), 70 + ((i * 7) % 40), "FM"[i % 2]];
  await user.openCsv(
    "q.csv",
    ["item,kg,sex", ...Array.from({ length: 40 }, (_, i) => line(i))].join("\n"),
  );
  const [item, kg] = [user.row("item", "checkbox"), user.row("kg", "checkbox")];
  await user.tap("Missing");
  await expect(user.text("99 is kept as a value in “kg”.")).toBeVisible();
  await expect(user.row("sex", "checkbox")).toBeChecked();
  await expect(item).toContainText("n 36");
  await page.getByRole("checkbox", { name: "99 is missing in item" }).click();
  await page.getByRole("checkbox", { name: "99 is missing in kg" }).click();
  await user.tap("Change how it is read");
  await user.choose("Semicolon");
  await page.getByRole("radio", { name: "Automatic" }).first().click();
  await expect(user.text("99 is kept as a value in “item”.")).toBeVisible();
  await expect(item).toContainText("n 40");
  await expect(kg).toContainText("n 39");
  await user.field("Missing-value codes").clear();
  await user.field("Missing-value codes").pressSequentially("99,70");
  await expect(user.text("99 is kept as a value in “item”.")).toBeVisible();
  await expect(item).toContainText("n 40");
  await expect(kg).toContainText("n 38");
});
