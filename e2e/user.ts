import { expect, type Page, test as base } from "@playwright/test";
import { readFileSync } from "node:fs";

export const SAMPLE_A = "2, 4, 4, 4, 5, 5, 7, 9";

/** What a person can do with the app, in the words on its screens. */
export class User {
  constructor(readonly page: Page) {}

  /** The open sheet if there is one, else the whole screen. */
  async front() {
    const sheet = this.page.locator("[aria-modal=true]");
    return (await sheet.count()) > 0 ? sheet.last() : this.page;
  }

  button(name, scope = this.page) {
    return scope.getByRole("button", { name, exact: true });
  }

  field(name) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  card(name) {
    return this.page.getByRole("region", { name, exact: true });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  row(title, role = "button") {
    return this.page.getByRole(role, { name: new RegExp(`^${title},`) });
  }

  async tap(...names) {
    for (const name of names) {
      await this.button(name, await this.front()).click();
    }
  }

  async choose(name) {
    await (await this.front()).getByRole("radio", { name, exact: true }).click();
  }

  /** Fills fields by their labels. */
  async fill(texts) {
    for (const [label, text] of Object.entries(texts)) {
      await this.field(label).fill(text);
    }
  }

  async tab(name) {
    await this.page.getByRole("tab", { name }).click();
  }

  async paste(field, text) {
    await this.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await this.field(field).press("ControlOrMeta+V");
  }

  /** Taps the keypad. A space stands for Next, and ⌫ for Backspace. */
  async keys(text) {
    const names = {
      " ": "Next",
      ".": "Decimal point",
      "-": "Minus",
      e: "Exponent",
      "⌫": "Backspace",
    };
    for (const key of text) {
      await this.button(names[key] ?? key).click();
    }
  }

  async startWithStore(store: Record<string, string>) {
    await expect(this.text("No samples yet")).toBeVisible();
    await this.page.evaluate((entries) => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    }, store);
    await this.page.reload();
  }

  async slowCpu(rate) {
    const tools = await this.page.context().newCDPSession(this.page);
    await tools.send("Emulation.setCPUThrottlingRate", { rate });
  }

  /** The texts of the editor's rows that are drawn. */
  rowTexts() {
    return this.page
      .getByRole("textbox", { name: /^(Value|Row) \d/ })
      .evaluateAll((fields) => fields.map(({ value }) => value));
  }

  /** The values of the sample whose analysis is open. A blank row is NaN. */
  async savedValues() {
    const csv = await this.exported("Values");
    return csv.trim().split("\r\n").slice(1).map(Number);
  }

  async createSample(name, values) {
    await this.tap("New sample");
    await this.field("Name").fill(name);
    await this.field("Values").fill(values);
    await this.tap("Save");
    await expect(this.card("Interval for the mean")).toBeVisible();
  }

  openCsv(name, content) {
    return this.pickFile("Import CSV", name, content);
  }

  async pickFile(button, name, content) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(button);
    await (await chooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
  }

  async createMatrix(name, size, correlations) {
    await this.tab("Factors");
    await this.tap("New matrix");
    await this.field("Name").fill(name);
    await this.field("Size k").fill(String(size));
    await this.field("V1 × V2").click();
    await this.page.keyboard.type(correlations.join("\n"));
    await this.tap("Save");
  }

  /** Opens a matrix's settings, makes these choices and closes them. A number is the count by hand. */
  async setFactors(...choices) {
    await this.row("Factor settings").click();
    for (const choice of choices) {
      if (typeof choice === "number") {
        await this.choose("By hand");
        await this.field("Number of factors").fill(String(choice));
      } else {
        await this.choose(choice);
      }
    }
    await this.tap("Done");
    await expect(this.page.locator("[aria-modal=true]")).toHaveCount(0);
  }

  /** With a section's name, opens that first. */
  async saveResult(section) {
    if (section) {
      await this.tab(section);
    }
    await this.tap("Save result");
    await expect(this.button("Saved")).toBeVisible();
  }

  /** The CSV of a section of the analysis, or of its Values card. */
  async exported(section) {
    await this.tab(section === "Values" ? "Descriptives" : section);
    return this.fileFrom(
      section === "Values"
        ? this.button("Export", this.card("Values"))
        : this.button("Export").last(),
    );
  }

  /** Presses the button, and gives the text of the file that leaves the app. */
  async fileFrom(button) {
    const download = this.page.waitForEvent("download");
    await button.click();
    return readFileSync(await (await download).path(), "utf8");
  }

  /** The cells of the table row with this heading. */
  cells(scope, heading) {
    return scope
      .getByRole("row")
      .filter({ has: this.page.getByRole("rowheader", { name: heading, exact: true }) })
      .getByRole("cell");
  }
}

/** Starts on a fresh install. Any page error, or request beyond the app's own files, fails the test. */
export const test = base.extend<{ user: User }>({
  user: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("websocket", (socket) => faults.push(socket.url()));
    const ownFile = new RegExp(`^${baseURL}/($|_expo/static/|assets/|favicon\\.ico$)[^?]*$`);
    page.context().on("request", (request) => {
      const local = /^(blob|data):/.test(request.url());
      if (!local && !(request.method() === "GET" && ownFile.test(request.url()))) {
        faults.push(request.url());
      }
    });
    await page.goto("/");
    await run(new User(page));
    expect(faults).toEqual([]);
  },
});

/** Lifts the browser's 5 MB limit, which a phone does not have, for the life of the page. */
export function roomyStorage() {
  const data = new Map();
  const storage = {
    getItem: (key) => data.get(key) ?? null,
    setItem: (key, value) => data.set(key, value),
    removeItem: (key) => data.delete(key),
    key: (index) => [...data.keys()][index],
    get length() {
      return data.size;
    },
  };
  Object.defineProperty(window, "localStorage", { value: storage });
}

export { expect };
