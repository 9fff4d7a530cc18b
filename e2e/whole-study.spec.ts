import { seededRandom } from "../testing/random";
import { expect, test } from "./user";

const ITEMS = ["A1", "A2", "A3", "A4", "A5", "B1", "B2", "B3", "B4", "Noise"];

/** Answers from 1 to 5 on two traits, with blanks. A1 is worded the other way, and North is higher in A. */
function questionnaire() {
  const { uniform, normal } = seededRandom(24);
  return Array.from({ length: 200 }, (_, row) => {
    const site = row % 2 === 0 ? "North" : "South";
    const traits = { A: normal() + (site === "North" ? 0.3 : -0.3), B: normal(), N: 0 };
    const answers = ITEMS.map((item) => {
      const level = 3 + (item === "A1" ? -1 : 1) * traits[item[0]] + 0.7 * normal();
      return row > 0 && uniform() < 0.03 ? null : Math.min(5, Math.max(1, Math.round(level)));
    });
    return { site, answers };
  });
}

const mean = (values) => values.reduce((sum, x) => sum + x, 0) / values.length;
const keyed = ({ answers }) => answers.slice(0, 5).map((x, i) => (x && i === 0 ? 6 - x : x));

function difference(rows) {
  const scores = (wanted) =>
    rows
      .filter(({ site }) => site === wanted)
      .map((row) => keyed(row).filter(Boolean))
      .filter((answers) => answers.length >= 4)
      .map(mean);
  return (mean(scores("North")) - mean(scores("South"))).toFixed(3);
}

function alpha(rows) {
  const complete = rows.map(keyed).filter((answers) => answers.every(Boolean));
  const variance = (values) => mean(values.map((x) => x * x)) - mean(values) ** 2;
  const items = [0, 1, 2, 3, 4].map((i) => variance(complete.map((answers) => answers[i])));
  return (1.25 * (1 - mean(items) / (5 * variance(complete.map(mean))))).toFixed(3);
}

test("a questionnaire becomes a printed comparison in 25 taps, and follows a correction", async ({
  user,
  page,
}) => {
  test.slow();
  const rows = questionnaire();
  const lines = rows.map(({ site, answers }) => [site, ...answers].join(","));
  const printed = page.frameLocator("iframe[title=Print]").locator("body");
  let taps = 0;
  await page.exposeFunction("countTap", () => taps++);
  await page.evaluate(() => addEventListener("pointerdown", () => window.countTap(), true));

  await user.openCsv("survey.csv", [["Site", ...ITEMS].join(","), ...lines].join("\n"));
  await page.getByRole("button", { name: /^Import \d/ }).click();
  await user.tap("Select", "Select all", "Build correlation matrix");
  await page.getByRole("button", { name: /^Use the \d+ complete rows/ }).click();
  await user.row("Factor settings").click();
  await user.tap("Leave variables out");
  await page.getByRole("checkbox", { name: "Noise" }).click();
  await user.tap("Done", "Use suggested settings");
  await expect(user.row("Factor settings")).toContainText("2 factors · Oblimin");
  await expect(user.card("Scales and scores")).toContainText("F1A1 (reversed), A2, A3, A4, A5");
  await user.tap("Report");
  await expect(printed).toContainText("1 left out");
  await expect(printed).toContainText(
    new RegExp(`Reliability of the scales.*F15\\d+${alpha(rows)}`),
  );
  await user.tap("Save factor scores");
  await expect(user.text("among your samples: “F1 score” and “F2 score”")).toBeVisible();
  await user.tap("Make a scale of F1");
  await expect(user.text(alpha(rows))).toBeVisible();
  await user.tap("Save as a sample");
  await expect(user.card("Interval for the mean")).toBeVisible();
  await user.tap("By group");
  await expect(user.text(`F1 is higher in North, by ${difference(rows)}.`)).toBeVisible();
  await user.saveResult();
  await user.tap("Report");
  await expect(printed).toContainText(`F1 is higher in North, by ${difference(rows)}`);
  expect(taps).toBeGreaterThan(10);
  expect(taps).toBeLessThanOrEqual(25);

  const before = difference(rows);
  const wrong = rows[0].answers[1];
  rows[0].answers[1] = wrong > 2 ? 1 : 5;
  expect(difference(rows)).not.toBe(before);
  await page.reload();
  await page.getByRole("button", { name: /^Open table/ }).click();
  await user.tap(`A2, row 1: ${wrong}`);
  await user.field("Value").fill(String(rows[0].answers[1]));
  await user.tap("Save");
  await expect(page.locator("[aria-modal=true]")).toHaveCount(0);
  await user.tap("Back");

  await user.tab("Factors");
  await page.getByRole("button", { name: /, Stale,/ }).click();
  await user.tap("Rebuild from its samples");
  await user.tap("Rebuild the factor scores");
  await expect(user.text("among your samples")).toBeVisible();
  await expect(user.button("Rebuild from its samples")).toHaveCount(0);
  await user.tap("Back");

  await user.tab("Samples");
  await page.getByRole("textbox", { name: /^Search/ }).fill("F1");
  await user.row("F1, Stale").click();
  await user.tap("Rebuild");
  await expect(user.button("Rebuild")).toHaveCount(0);

  await user.row("By group, Stale").click();
  await expect(user.text(`by ${before}`)).toBeVisible();
  await user.tap("Rebuild as a new result");
  await expect(user.text(`F1 is higher in North, by ${difference(rows)}`)).toBeVisible();
  await expect(page.getByText(/^Stale/).filter({ visible: true })).toHaveCount(0);
});
