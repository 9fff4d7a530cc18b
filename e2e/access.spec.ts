import { AxeBuilder } from "@axe-core/playwright";

import { tour } from "./tour";
import { expect, test } from "./user";

/** Controls and text that stick out of the screen, other than inside a table that scrolls. */
function clipped() {
  return [
    ...document.querySelectorAll("[role=button], [role=radio], [role=tab], input, div[dir=auto]"),
  ]
    .filter(
      (element) =>
        !element.closest("[role=table], [aria-label='Rows of the file'], [aria-label=Table]"),
    )
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .map((element) => element.textContent);
}

/** The groups of chips or tabs in which one has a line to itself while another line has more. */
function withLoneChip() {
  return [...document.querySelectorAll("[role=radiogroup], [role=group], [role=tablist]")]
    .filter((group) => {
      const middles = [...group.querySelectorAll("[role=radio], [role=checkbox], [role=tab]")]
        .map((chip) => chip.getBoundingClientRect())
        .filter(({ height }) => height > 0)
        .map(({ top, height }) => top + height / 2);
      const onItsLine = middles.map((y) => middles.filter((z) => Math.abs(y - z) < 20).length);
      return onItsLine.includes(1) && onItsLine.some((count) => count > 1);
    })
    .map((group) => group.textContent);
}

/** The words of chips that break across lines. */
function brokenWords() {
  return [...document.querySelectorAll("[role=radio], [role=group] [role=checkbox]")].flatMap(
    (chip) => {
      const text = chip.firstElementChild.lastElementChild.firstChild;
      return [...text.textContent.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1 ? word : [];
      });
    },
  );
}

for (const [width, height, colorScheme] of [
  [320, 568, "light"],
  [390, 844, "dark"],
]) {
  test.describe(`${width} wide, ${colorScheme}`, () => {
    test.use({ viewport: { width, height }, colorScheme });

    test("no screen is clipped, has a lone chip or has a serious axe finding", async ({
      user,
      page,
    }) => {
      test.setTimeout(900_000);
      await tour(user, async (name) => {
        // Contrast is measured once sheets and pressed buttons have stopped fading.
        await page.evaluate(() =>
          Promise.all(
            document
              .getAnimations()
              .filter(({ effect }) => effect.getTiming().iterations === 1)
              .map(({ finished }) => finished),
          ),
        );
        await expect(page.locator("[aria-busy=true]")).toHaveCount(0);
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(
          ({ impact }) => impact === "serious" || impact === "critical",
        );
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(clipped), name).toEqual([]);
        expect.soft(await page.evaluate(withLoneChip), name).toEqual([]);
        expect.soft(await page.evaluate(brokenWords), name).toEqual([]);
      });
    });
  });
}

for (const [reducedMotion, animations] of [
  ["reduce", 0],
  ["no-preference", 1],
]) {
  test.describe(`with motion set to ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test(`a fold opens with ${animations} animation`, async ({ user }) => {
      await user.tap("Load the example", "The working");
      await expect(user.text("Critical t")).toBeVisible();
      const names = await user
        .button("The working")
        .evaluate((head) => getComputedStyle(head.nextElementSibling).animationName);
      expect(names.split(",").filter((name) => name !== "none")).toHaveLength(animations);
    });
  });
}
