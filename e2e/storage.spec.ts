import webStore from "@/testing/fixtures/format-1-web.json";

import { expect, SAMPLE_A, test, User } from "./user";

test("a format 1 store opens, is backed up, and is restored on a fresh install", async ({
  user,
  page,
}) => {
  await user.startWithStore(webStore);
  await user.tab("Folders");
  await user.tap("Settings");
  const backup = await user.fileFrom(user.button("Back up"));
  await expect(user.text("The backup holds 16 items")).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await user.tab("Folders");
  await user.tap("Settings");
  await user.pickFile("Restore", "backup.jsonl", backup);
  await expect(await user.front()).toContainText(
    "3 folders, 4 samples, 3 matrices, 8 results, 1 histogram",
  );
  await user.tap("Restore backup", "Done");
  await page.reload();
  await expect(user.row("Michelson 1879")).toContainText("mean 852.4000");
  await user.tab("Folders");
  await user.tap("Actions for Default", "Saved results");
  await user.row("Intervals").filter({ hasText: "[3.21" }).first().click();
  await expect(user.cells(page, "Mean")).toHaveText(["5.0000", "3.2125", "6.7875"]);
});

test("a download counts as a backup only once the user says that it was kept", async ({ user }) => {
  await user.tab("Folders");
  await user.tap("Settings");
  await user.fileFrom(user.button("Back up"));
  await user.tap("No");
  await expect(user.text("Last backup: never")).toBeVisible();
  const first = await user.fileFrom(user.button("Back up"));
  expect(await user.fileFrom(user.button("Try again"))).toBe(first);
  await user.tap("Yes, I did");
  await expect(user.text(/Last backup: .*\d/)).toBeVisible();
});

test("a lost index is rebuilt", async ({ user, page }) => {
  await user.createSample("A", SAMPLE_A);
  await page.evaluate(() =>
    localStorage.removeItem(Object.keys(localStorage).find((key) => key.startsWith("samples:"))),
  );
  await page.reload();
  await user.row("A").click();
  expect(await user.savedValues()).toEqual([2, 4, 4, 4, 5, 5, 7, 9]);
});

test("a second window says so and waits, and opens when the first closes", async ({
  user,
  page,
  context,
}) => {
  await expect(user.text("No samples yet")).toBeVisible();
  const second = new User(await context.newPage());
  await second.page.goto("/");
  await expect(second.text("Open in another window")).toBeVisible();
  await user.createSample("A", SAMPLE_A);
  await page.close();
  await expect(second.row("A")).toBeVisible();
});

test("deleting works when the browser's storage is full to the last character", async ({
  user,
  page,
}) => {
  await user.createSample("A", SAMPLE_A);
  await user.saveResult("Intervals");
  await user.tap("Back");
  await page.evaluate(() => {
    let filler = "";
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", filler + "x".repeat(size));
        filler += "x".repeat(size);
      } catch {}
    }
  });
  await user.tap("Actions for A", "Delete", "Delete");
  await expect(user.text("No samples yet")).toBeVisible();
});
