import webStore from "@/testing/fixtures/format-1-web.json";

import { expect, test } from "./user";
import { Walker } from "./walker";

const SEED = Number(process.env.WALK_SEED ?? 1);
const STEPS = Number(process.env.WALK_STEPS ?? 150);

test("a random walk on a slow CPU breaks no screen and loses no sample", async ({ user, page }) => {
  test.setTimeout(120_000 + STEPS * 1000);
  await page.addInitScript(() => (window.print = () => {}));
  await user.startWithStore(webStore);
  await user.tab("Folders");
  await user.row("Default", "radio").or(user.row("Default")).click();
  await user.tab("Samples");
  await expect(user.row("A")).toBeVisible();
  await user.slowCpu(Number(process.env.WALK_SLOWDOWN ?? 4));

  const walker = new Walker(page, SEED);
  try {
    while (walker.steps.length < STEPS) {
      await walker.step();
    }
  } catch (error) {
    const last = walker.steps.slice(-25).join("\n");
    throw new Error(`WALK_SEED=${SEED}, step ${walker.steps.length}, after:\n${last}`, {
      cause: error,
    });
  } finally {
    if (process.env.WALK_STEPS) {
      console.log(`Screens: ${[...walker.screens].join(" | ")}`);
      console.log(`Controls: ${Object.keys(walker.uses).sort().join(" | ")}`);
    }
  }
});
