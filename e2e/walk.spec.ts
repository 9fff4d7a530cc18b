import webStore from "@/testing/fixtures/format-1-web.json";

import { expect, test } from "./user";
import { watchPage } from "./walk/in-page";
import { Walker } from "./walk/walker";

const SEED = Number(process.env.WALK_SEED ?? 1);
const STEPS = Number(process.env.WALK_STEPS ?? 100);

test.beforeEach(async ({ user, page }) => {
  test.setTimeout(600_000 + STEPS * 3000);
  await page.addInitScript(watchPage);
  await user.startWithStore(webStore);
  await user.tab("Folders");
  await user.row("Default", "radio").or(user.row("Default")).click();
  await user.tab("Samples");
  await expect(user.row("A")).toBeVisible();
  await user.slowCpu(Number(process.env.WALK_SLOWDOWN ?? 1));
});

async function walk(page, go: (walker: Walker) => Promise<void>) {
  const walker = new Walker(page, SEED);
  try {
    await go(walker);
  } catch (error) {
    const last = walker.steps.slice(-25).join("\n");
    throw new Error(`WALK_SEED=${SEED}, step ${walker.steps.length}, after:\n${last}`, {
      cause: error,
    });
  } finally {
    if (process.env.WALK_STEPS) {
      console.log(`Steps on each screen: ${JSON.stringify(walker.screens)}`);
    }
  }
}

test("every errand gets to its end, and the store and the screens follow the model", ({ page }) =>
  walk(page, (walker) => walker.runErrands()));

test("a random walk breaks no screen, and changes only what it asks to", ({ page }) =>
  walk(page, (walker) => walker.wander(STEPS)));
