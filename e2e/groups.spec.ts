import { AxeBuilder } from "@axe-core/playwright";
import { readFileSync } from "node:fs";

import { expect, test } from "./user";

const fixture = (name) => readFileSync(`testing/fixtures/reference/${name}`, "utf8");
const PLANTS = JSON.parse(fixture("groups.json")).groups[0].groups;
const plants = (labels) =>
  `Weight,Treatment\n${PLANTS.flatMap((values, i) => values.map((x) => `${x},${labels[i]}`)).join("\n")}\n`;

async function importFile(user, csv) {
  await user.openCsv("study.csv", csv);
  await user.page.getByRole("button", { name: /^Import \d/ }).click();
}

async function byGroup(user, csv, sample) {
  await importFile(user, csv);
  await user.row(sample).click();
  await user.tap("By group");
}

test("two schools are compared in two taps, and split into samples", async ({ user, page }) => {
  await byGroup(user, fixture("holzinger-swineford.csv"), "Paragraphs");
  await expect(user.text("Paragraphs is higher in Grant-White, by 0.495.")).toBeVisible();
  await expect(user.text("95% CI [0.236, 0.753]")).toBeVisible();
  await expect(user.text("p = 0.000200")).toBeVisible();
  await expect(user.cells(user.card("Groups"), "Pasteur").first()).toHaveText("156");
  const scan = new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]);
  expect((await scan.analyze()).violations).toEqual([]);
  await user.tap("Report");
  await expect(page.frameLocator("iframe[title=Print]").locator("body")).toContainText(
    /Source: study.csv.*ConclusionParagraphs is higher in Grant-White/,
  );
  await user.button("Split into samples").dblclick();
  await expect(user.text("Each group has its own sample in the list.")).toBeVisible();
  await user.tap("Back", "Back");
  await page.getByRole("textbox", { name: /^Search/ }).fill("Paragraphs (");
  await expect(page.getByRole("button", { name: /^Paragraphs \(/ })).toHaveCount(2);
});

test("three groups get both tests and their pairs, and the result is saved and goes stale", async ({
  user,
  page,
}) => {
  await byGroup(user, plants(["ctrl", "trt1", "trt2"]), "Weight");
  await expect(
    user.text("Weight differs by group: highest in trt2, lowest in trt1."),
  ).toBeVisible();
  await expect(user.text("Welch’s F(2, 17.128) = 5.181, p = 0.0174")).toBeVisible();
  const card = user.card("Comparison");
  await expect(user.cells(card, "Classic")).toHaveText(["4.846", "2", "27", "0.0159"]);
  await user.tap("Each pair");
  await expect(card).toContainText(/trt1 − trt2.*-0\.865.*-1\.643.*-0\.087/);
  expect(await user.fileFrom(user.button("Export"))).toContain("Welch,5.18097240811");
  await user.saveResult();
  await user.tap("Back");
  await user.tap("Back");
  await page.getByRole("button", { name: /^Open table/ }).click();
  await user.tap("Weight, row 1: 4.17", "Exclude", "Back");
  await user.row("Weight").click();
  await user.row("By group").click();
  await expect(user.text(/^Stale/)).toBeVisible();
  await expect(user.text("Weight differs by group")).toBeVisible();
});

test("the column with the fewest codes groups first, and another can be chosen", async ({
  user,
}) => {
  const rows = PLANTS.flatMap((values, i) => values.map((x, j) => `${x},${j % 5},${i + 1}`));
  await byGroup(user, `Weight,Shelf,Batch\n${rows.join("\n")}\n`, "Weight");
  await expect(user.text("highest in Batch 3, lowest in Batch 2")).toBeVisible();
  await user.tap("Group by");
  await user.choose("Shelf");
  await expect(user.text("No difference in Weight is shown among the 5 groups.")).toBeVisible();
});

test("three selected samples get the same screen", async ({ user }) => {
  await importFile(
    user,
    `a,b,c\n${PLANTS[0].map((_, i) => PLANTS.map((values) => values[i]).join()).join("\n")}\n`,
  );
  await user.tap("Select", "Select all", "Compare");
  await expect(user.text("The means differ: highest in c, lowest in b.")).toBeVisible();
  await expect(user.text("F(2, 17.128) = 5.181")).toBeVisible();
});

test("a blank label, a constant group and a group of one are each said", async ({ user }) => {
  await byGroup(
    user,
    `${plants(["ctrl", "trt1", "trt2"])}5.1,\n4.5,flat\n4.5,flat\n6.2,lone\n`,
    "Weight",
  );
  for (const said of [
    "fewer than 2 values: lone",
    "equal within flat",
    "1 value with no Treatment",
    "so the pairs decide",
  ]) {
    await expect(user.text(said)).toBeVisible();
  }
});
