import { type FileChooser, type Page } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";

import { type Random, seededRandom } from "@/testing/random";

import { type Control, type Look, lookAndChoose } from "./walk-page";

const INPUTS = "testing/fixtures/inputs";
const GOOD = ["1", "2", "3", "5", "12", "40", "90", "0.5", "0.05", "0.3", "72.5"];
const ODD = [
  ...["", " ", "0", "−1", "-1", "1e150", "-1e150", "1e-300", "1e308", "1e999", "5e-324"],
  ...["0,6", "1,000", ".", "abc", "é😀", "100", "99.9999999", "0.000001", "9007199254740993"],
];
const LISTS = [
  ...["2, 4, 4, 4, 5, 5, 7, 9", "1 2 3 4 6", "3 3 3 3 3", "0 0", "36,7\n35,1", "1;x;3"],
  ...["1e150 -1e150 0 1 2", "1e-300 2e-300 4e-300 9e-300 0", "-1 -2 -3 -5 -80"],
];
const BROKEN =
  /This screen stopped working|Something went wrong|\b(NaN|Infinity|undefined)\b|\[object |(?<![\w.])[-−]0(\.0+)?(?![\w.,])|damaged|could not be read|set aside/;
const TO_SETTINGS = ["tab .*Folders", "button Settings"];
const TICK_SAMPLE = "unchecked (?!Table ).*";
/** Ways from launch to screens that chance seldom finds. Each reload is followed by the next. */
const ERRANDS = [
  ["button Select", TICK_SAMPLE, TICK_SAMPLE, "button Compare", "unchecked (Indep|Paired).*"],
  [
    ...TO_SETTINGS,
    "button Back up",
    "button Yes, I did",
    "button Back",
    "tab .*Samples",
    ...["button Actions for .*", "button Delete", "button Delete"],
    ...TO_SETTINGS,
    "button Restore",
    "button Restore backup",
  ],
  ["tab .*Factors", "button Load the example", "button Factor settings.*"],
  ["button Import CSV", "button Import (\\d|sample).*"],
  ["button Select", TICK_SAMPLE, TICK_SAMPLE, "button Build correlation matrix"],
  [
    "button .*, .*mean.*",
    "tab Descriptives",
    "button Show values",
    "button Exclude (value|row) .*",
  ],
  ["button .*, .*mean.*", "tab Histogram", "button Open histogram and fit"],
];
/** A Save or a Delete is stored a little after its tap. */
const STEPS_TO_STORE = 6;

/** Uses the app at random, and throws at the first thing that no use of it should cause. */
export class Walker {
  readonly steps: string[] = [];
  readonly screens = new Set<string>();
  readonly uses: Record<string, number> = {};
  private readonly random: Random;
  private readonly errors: string[] = [];
  private samples: Look["samples"] = {};
  private savedAt = -Infinity;
  private deletedAt = -Infinity;
  private backup?: Buffer;
  private chooser?: FileChooser;
  private lastTap = "";
  private reloads = 0;
  private errand: string[] = [];

  constructor(
    private readonly page: Page,
    seed: number,
  ) {
    this.random = seededRandom(seed);
    page.on("pageerror", (error) => this.errors.push(error.stack ?? error.message));
    page.on("dialog", (dialog) => dialog.accept());
    page.on("filechooser", (chooser) => (this.chooser = chooser));
    page.on("download", async (download) => {
      if (this.lastTap === "Back up") {
        this.backup = await download.path().then(readFileSync, () => undefined);
      }
    });
  }

  async step() {
    const dice = this.random.uniform();
    const planned = this.errand.shift();
    if (planned) {
      await this.page.waitForTimeout(250);
    }
    await this.answerPicker();
    const look = await this.page.evaluate(lookAndChoose, {
      uses: this.uses,
      luck: this.random.uniform(),
      wanted: planned ?? (dice < 0.04 ? "button Back" : dice < 0.14 ? "button Save" : undefined),
    });
    this.screens.add(look.screen);
    this.check(look);
    if (!planned && dice > 0.98) {
      this.steps.push(`${look.screen}: reload`);
      await this.page.reload();
      await this.page.getByRole("heading").first().waitFor();
      this.chooser = undefined;
      this.errand = [...ERRANDS[this.reloads++ % ERRANDS.length]];
    } else if (look.control) {
      await this.use(look.control, look);
    } else {
      this.steps.push(`${look.screen}: wait`);
      await this.page.waitForTimeout(100);
    }
  }

  private pick<T>(choices: readonly T[]): T {
    return choices[Math.floor(this.random.uniform() * choices.length)];
  }

  private check({ text, samples }: Look) {
    const broken = BROKEN.exec(text);
    if (this.errors.length > 0) {
      throw new Error(`Page error: ${this.errors[0]}`);
    }
    if (broken) {
      const around = text.slice(Math.max(0, broken.index - 200), broken.index + 100);
      throw new Error(`The screen shows "${broken[0]}": ${JSON.stringify(around)}`);
    }
    for (const [id, values] of Object.entries(this.samples)) {
      const allowedAt = id in samples ? this.savedAt : this.deletedAt;
      if (samples[id] !== values && this.steps.length - allowedAt > STEPS_TO_STORE) {
        throw new Error(`Sample ${id} was ${values}, and is now ${samples[id] ?? "lost"}`);
      }
    }
    this.samples = samples;
  }

  private async use({ key, name, isField, x, y }: Control, { screen }: Look) {
    this.uses[key] = (this.uses[key] ?? 0) + 1;
    this.lastTap = name;
    if (isField) {
      await this.page.mouse.click(x, y);
      return this.write(`${screen}: "${name}"`, /values$/i.test(name));
    }
    const twice = this.errand.length === 0 && this.random.uniform() < 0.15;
    this.steps.push(`${screen}: ${twice ? "double tap" : "tap"} "${name}"`);
    if (/^Save( anyway)?$/.test(name)) {
      this.savedAt = this.steps.length;
    }
    if (name === "Delete" && /^sheet: Delete/.test(screen)) {
      this.deletedAt = this.steps.length;
    }
    if (name === "Paste") {
      await this.copy(this.pick(LISTS));
    }
    await this.page.mouse.click(x, y, { clickCount: twice ? 2 : 1 });
  }

  private async write(field: string, takesList: boolean) {
    const text = this.pick(this.pick(takesList ? [LISTS, LISTS, ODD] : [GOOD, GOOD, ODD]));
    const how = this.pick(["type", "paste"]);
    this.steps.push(`${field} ${how} ${JSON.stringify(text)}`);
    await this.page.keyboard.press("ControlOrMeta+A");
    if (text === "") {
      await this.page.keyboard.press("Backspace");
    } else if (how === "type") {
      await this.page.keyboard.type(text);
    } else {
      await this.copy(text);
      await this.page.keyboard.press("ControlOrMeta+V");
    }
  }

  private copy(text: string) {
    return this.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  }

  private async answerPicker() {
    const { chooser, backup } = this;
    if (!chooser) {
      return;
    }
    this.chooser = undefined;
    const input = this.pick(readdirSync(INPUTS).filter((name) => !name.endsWith(".json")));
    const file =
      backup && this.steps.slice(-2).some((step) => step.endsWith('"Restore"'))
        ? { name: "backup.jsonl", buffer: backup }
        : { name: input, buffer: readFileSync(`${INPUTS}/${input}`) };
    this.steps.push(`pick ${file.name}`);
    await chooser.setFiles({ ...file, mimeType: "text/csv" });
    if (file.buffer === backup) {
      await this.page.waitForTimeout(1000);
    }
  }
}
