import { expect, SAMPLE_A, test } from "./user";

const NAMES = ["Café", "CAFE noir", "Tea", "Milk", "Rye", "Oat", "Rice", "Corn", "Soy", "Pea"];
const CSV = [NAMES, NAMES.map(() => 1), NAMES.map(() => 2), NAMES.map(() => 4)].join("\n");

async function importAll(user) {
  await user.openCsv("foods.csv", CSV);
  await user.tap("Import 10 samples");
  await expect(user.row("Tea")).toBeVisible();
}

/** Two taps at one spot, the second as soon as the first has changed what is there. */
async function tapTwice(user, button, drawn) {
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await user.page.mouse.click(x + width / 2, y + height / 2);
  await user.page.waitForFunction((text) => document.body.innerText.includes(text), drawn);
  await user.page.mouse.click(x + width / 2, y + height / 2);
}

async function addFolder(user, name) {
  await user.tap("New folder");
  await user.fill({ Name: name });
  await user.tap("Save");
  await expect(user.page.locator("[aria-modal=true]")).toHaveCount(0);
}

test("a result follows its renamed source, and keeps the last name", async ({ user }) => {
  await user.createSample("Before", SAMPLE_A);
  await user.button("Save result").first().click();
  await expect(user.text(/Saved\b/)).toBeVisible();
  await user.tap("Back", "Actions for Before", "Rename");
  await user.fill({ Name: "After" });
  await user.tap("Save");
  for (const deleted of [false, true]) {
    if (deleted) {
      await user.tap("Select", "Select all", "Delete selected");
      await expect(user.text("1 sample. 1 saved result stays")).toBeVisible();
      await user.tap("Delete");
    }
    await user.tab("Folders");
    await user.tap("Saved results");
    const row = user.page.getByRole("button", { name: /95%.*After ·/ });
    await expect(row.getByText(/95%/).last()).toHaveCSS("font-family", /Inter/);
    await row.click();
    const csv = await user.fileFrom(user.button("Export"));
    expect(csv).toContain("After");
    expect(csv).not.toContain("Before");
    await user.tap("Back", "Back");
    await user.tab("Samples");
  }
});

test("a double tap does not fall through to the next screen or a sheet's scrim", async ({
  user,
}) => {
  await user.openCsv("foods.csv", CSV);
  await tapTwice(user, user.button("Import 10 samples"), "New sample");
  await expect(user.page.getByRole("tab", { name: "Samples" })).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await user.tab("Folders");
  await tapTwice(user, user.button("New folder"), "Name");
  await user.page.keyboard.type("Lab");
  await expect(user.field("Name")).toHaveValue("Lab");
  await user.slowCpu(4);
  await user.button("Save").dblclick({ delay: 40 });
  await expect(user.row("Lab")).toBeVisible();
  await user.button("New folder").dblclick();
  await user.tap("Close");
});

test("a search ignores case and accents, and its matches can be deleted", async ({ user }) => {
  await user.page.setViewportSize({ width: 320, height: 568 });
  await importAll(user);
  await user.fill({ "Search samples": "zzz" });
  await expect(user.text("Nothing matches “zzz”")).toBeVisible();
  await user.fill({ "Search samples": "cafe" });
  await user.tap("Select", "Select all");
  await user.tap("Delete selected");
  await expect(user.text("Delete 2 samples?")).toBeVisible();
  await user.tap("Delete", "Clear search");
  await expect(user.field("Search samples")).toBeHidden();
  await user.page.reload();
  await expect(user.row("Tea")).toBeVisible();
  await expect(user.row("Café")).toBeHidden();
});

test("deleting 500 samples names them all, and keeps its buttons in view", async ({ user }) => {
  const names = Array.from({ length: 500 }, (_, i) => `Batch ${i + 1}x`);
  await user.page.setViewportSize({ width: 320, height: 568 });
  await user.openCsv("wide.csv", [names, ...[1, 2, 4].map((x) => names.map(() => x))].join("\n"));
  await user.tap("Import 500 samples", "Select", "Select all");
  await user.fill({ "Search samples": "500x" });
  await user.tap("Delete selected");
  await expect(user.text("The search hides 499 of them.")).toBeVisible();
  const listed = await user.card("To be deleted").innerText();
  expect(listed.match(/Batch \d+x/g).sort()).toEqual([...names].sort());
  for (const name of ["Delete", "Cancel"]) {
    await expect(user.button(name, await user.front())).toBeInViewport({ ratio: 1 });
  }
  await user.tap("Delete");
  await expect(user.text("No samples yet")).toBeVisible();
});

test("selection, search and errors end when the folder changes", async ({ user }) => {
  await user.tab("Factors");
  await user.tap("From samples");
  await expect(user.text("Add at least 2 samples")).toBeVisible();
  await user.tab("Samples");
  await importAll(user);
  await user.fill({ "Search samples": "tea" });
  await user.tap("Select", "Select all");
  await user.tab("Folders");
  await addFolder(user, "Lab");
  await user.row("Lab").click();
  await user.row("Default").click();
  await expect(user.row("Default, Active")).toBeVisible();
  await user.tab("Samples");
  await expect(user.button("Select")).toBeVisible();
  await expect(user.field("Search samples")).toHaveValue("");
  await user.tab("Factors");
  await expect(user.text("Add at least 2 samples")).toBeHidden();
});

test("a table's samples fold under its heading, and move and go with it", async ({ user }) => {
  await user.createSample("Lone", SAMPLE_A);
  await user.tap("Back");
  await user.openCsv("lab.csv", "x,y\n1,2\n3,5\n4,9");
  await user.tap("Import 2 samples");
  await user.row("Table lab").click();
  await expect(user.row("x")).toBeHidden();
  await user.tap("Select");
  await user.row("Table lab", "checkbox").click();
  await expect(user.text("2 selected")).toBeVisible();
  await user.tap("Unfold table lab");
  await user.row("x", "checkbox").click();
  await expect(user.row("Table lab", "checkbox")).toHaveAttribute("aria-checked", "mixed");
  await user.tap("Cancel selection");
  await user.tab("Folders");
  await addFolder(user, "Old");
  await user.tab("Samples");
  await user.tap("Actions for x", "Move to another folder", "Move to Old");
  await expect(user.row("y")).toBeHidden();
  await expect(user.row("Lone")).toBeVisible();
  await user.page.reload();
  await user.tab("Folders");
  await user.row("Old").click();
  await user.tab("Samples");
  await user.tap("Actions for table lab", "Delete");
  await expect(user.text("This deletes the table “lab” and 2 samples.")).toBeVisible();
  await user.tap("Delete");
  await expect(user.text("No samples yet")).toBeVisible();
});

test("a new folder scrolls into view", async ({ user }) => {
  await user.page.setViewportSize({ width: 320, height: 568 });
  await user.tab("Folders");
  for (const name of NAMES.slice(2, 8)) {
    await addFolder(user, name);
    await expect(user.row(name)).toBeInViewport({ ratio: 1 });
  }
});

test("a mean that is only rounding error is listed as zero", async ({ user }) => {
  await user.openCsv("means.csv", "Zero,Small\n-0.1,1\n-0.2,-1\n0.3,3e-9");
  await user.tap("Import 2 samples");
  await expect(user.row("Zero")).toContainText("mean 0.000");
  await expect(user.row("Small")).toContainText("mean 1.00e-9");
});

test("matrices and saved results can be searched", async ({ user }) => {
  for (const name of NAMES.slice(0, 9)) {
    await user.createMatrix(name, 2, ["0.5"]);
    await user.button("Save result").first().click();
    await expect(user.text(/Saved\b/)).toBeVisible();
    await user.tap("Back");
  }
  await user.fill({ "Search matrices": "café" });
  await expect(user.row("CAFE noir")).toBeVisible();
  await expect(user.row("Soy")).toBeHidden();
  await user.tab("Folders");
  await user.tap("Saved results");
  await user.fill({ "Search saved results": "NOIR" });
  await expect(user.page.getByRole("button", { name: /CAFE noir ·/ })).toBeVisible();
  await expect(user.page.getByRole("button", { name: /Soy ·/ })).toBeHidden();
});

test("a long press selects its row, which stays where it is and lets go", async ({
  user,
  page,
}) => {
  await importAll(user);
  await user.row("Tea").click({ trial: true });
  await expect(user.field("Search samples")).toBeVisible();
  const before = await user.row("Tea").boundingBox();
  const tools = await page.context().newCDPSession(page);
  const touchPoints = [{ x: before.x + 100, y: before.y + 20 }];
  await tools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints });
  await expect(user.text("1 selected")).toBeVisible();
  await tools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  const row = user.row("Tea", "checkbox");
  await expect(row).toHaveCSS("opacity", "1");
  await expect(row).toBeChecked();
  await expect.poll(async () => (await row.boundingBox()).y).toBe(before.y);
  await user.tap("Cancel selection");
  await expect(user.row("Tea")).toHaveCSS("opacity", "1");
});
