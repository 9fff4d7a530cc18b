import { AxeBuilder } from "@axe-core/playwright";

import { tour } from "./tour";
import { expect, test } from "./user";

/** Controls and text that stick out of the screen, other than inside a table that scrolls. */
function clipped() {
  return [
    ...document.querySelectorAll("[role=button], [role=radio], [role=tab], input, div[dir=auto]"),
  ]
    .filter((element) => !element.closest("[role=table], [aria-label='Rows of the file']"))
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .map((element) => element.textContent);
}

for (const [width, height, colorScheme] of [
  [320, 568, "light"],
  [390, 844, "dark"],
]) {
  test.describe(`${width} wide, ${colorScheme}`, () => {
    test.use({ viewport: { width, height }, colorScheme });

    test("no screen is clipped or has a serious axe finding", async ({ user, page }) => {
      test.slow();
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
      });
    });
  });
}
