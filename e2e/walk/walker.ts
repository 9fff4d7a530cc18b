import { expect, type FileChooser, type Page } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";

import { type Random, seededRandom } from "@/testing/random";

import { ERRANDS, IMPORT_STUDY, WAYS_OUT } from "./errands";
import type { Control, Look } from "./in-page";
import { Model } from "./model";
import { screenFault } from "./screen-checks";
import { STUDY, STUDY_FILE } from "./study";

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
/** For what must come true. Only a fault waits this long. */
const PATIENCE = 30_000;
/** For a control that may be gone or covered for good. The walk then goes another way. */
const GLANCE = 2_000;

const tally = (counts: Record<string, number>, key: string) =>
  (counts[key] = (counts[key] ?? 0) + 1);

/** The same for controls that differ only in their item or number. */
const kindOf = ({ name }: Control) =>
  name.replace(/^(Actions for|Select) .*|.*,.*/s, (_, verb) => verb ?? "row").replace(/\d+/g, "#");

/** Uses the app at random, and throws at the first thing that no use of it should cause. */
export class Walker {
  readonly steps: string[] = [];
  /** The steps that were taken on each screen. */
  readonly screens: Record<string, number> = {};
  private readonly uses: Record<string, number> = {};
  private readonly model = new Model();
  private readonly random: Random;
  private readonly errors: string[] = [];
  private backup?: Promise<Buffer>;
  private chooser?: FileChooser;
  private screen = "";
  /** It then takes the first control that fits, and waits for it, so every run is the same. */
  private isStrict = false;

  constructor(
    private readonly page: Page,
    seed: number,
  ) {
    this.random = seededRandom(seed);
    page.on("pageerror", (error) => this.errors.push(error.stack ?? error.message));
    page.on("dialog", (dialog) => dialog.accept());
    page.on("filechooser", (chooser) => (this.chooser = chooser));
    page.on("download", (download) => {
      if (download.suggestedFilename().endsWith(".jsonl")) {
        this.backup = download.path().then(readFileSync, () => undefined);
      }
    });
  }

  private get timeout() {
    return this.isStrict ? PATIENCE : GLANCE;
  }

  /** Every errand in turn. Each must get to its end. */
  async runErrands() {
    this.isStrict = true;
    for (const errand of ERRANDS) {
      expect(await this.run(errand), "the step that was not offered").toBeUndefined();
    }
    await this.reload();
    await this.look();
  }

  /** Errands that may be cut short, each followed by steps at random. */
  async wander(stepCount: number) {
    const end = this.steps.length + stepCount;
    for (let isLost = true; this.steps.length < end;) {
      const errand = this.pick(ERRANDS);
      if (isLost || this.random.uniform() < 0.3) {
        await this.reload();
      }
      if (isLost) {
        await this.run(IMPORT_STUDY);
      }
      const length = Math.ceil(errand.length * (0.4 + this.random.uniform()));
      isLost = Boolean(await this.run(errand.slice(0, length)));
      for (let left = this.pick([8, 15, 30]); left > 0; left--) {
        await this.stepAtRandom();
      }
    }
    await this.look();
  }

  private async reload() {
    await this.look();
    this.steps.push(`${this.screen}: reload`);
    await this.page.reload();
    await this.page.getByRole("tab", { name: "Samples" }).waitFor();
    [this.chooser, this.model.lastTap] = [undefined, undefined];
  }

  /** The screens on the way stay as they were, so that one that missed a change shows. */
  private async goHome() {
    for (let left = 12; left > 0; left--) {
      const look = await this.look();
      const way = WAYS_OUT.find((one) => look.controls.some(({ name }) => name === one));
      if (way === "Samples" && look.title === way) {
        return;
      }
      await this.use(look, ({ name }) => Number(name === way));
    }
    await this.reload();
  }

  /** Gives the step at which it had to stop, if any. */
  private async run(errand: readonly string[]) {
    await this.goHome();
    for (const step of errand) {
      const [pattern, text] = step.split(" = ");
      const fits = ({ name, role }: Control) =>
        new RegExp(`^(${pattern})$`, "s").test(name) && (role === "field") === (text !== undefined);
      let isDone = false;
      for (const end = Date.now() + this.timeout; !isDone;) {
        if (Date.now() > end) {
          return step;
        }
        await this.answerPicker(true);
        isDone = await this.use(await this.look(), (control) => Number(fits(control)), text);
      }
    }
    await this.look();
  }

  private async stepAtRandom() {
    await this.answerPicker(this.random.uniform() < 0.3);
    const look = await this.look();
    const dice = this.random.uniform();
    const wanted = dice < 0.05 ? /^(Back|Close)$/ : dice < 0.25 ? /^(Save|Merge|Rebuild)$/ : /^$/;
    const kinds = look.controls.map(kindOf);
    const appeal = (control: Control) => {
      const kind = kindOf(control);
      const liking = wanted.test(kind) ? 1e9 : /^Delete/.test(kind) ? 0.3 : kind === "row" ? 4 : 1;
      const alike = kinds.filter((other) => other === kind).length;
      return liking / alike / (1 + (this.uses[`${this.screen}/${kind}`] ?? 0));
    };
    if ((await this.use(look, appeal)) && this.random.uniform() < 0.15) {
      this.steps.push(`${this.screen}: tap there again at once`);
      await this.page.mouse.down();
      await this.page.mouse.up();
    }
  }

  /** Waits until the store and the screen agree with the model. */
  private async look(): Promise<Look> {
    for (const end = Date.now() + PATIENCE; ;) {
      const isLastTry = Date.now() > end;
      const look = await this.page.evaluate(() => walk.look());
      this.model.note(look.taps);
      const fault = this.errors[0] ?? this.model.follow(look) ?? screenFault(look, this.model);
      if (!fault) {
        this.screen = this.nameOf(look);
        return look;
      }
      if (isLastTry) {
        throw new Error(`${fault}\nThe screen: ${JSON.stringify(look.text.slice(0, 1500))}`);
      }
    }
  }

  private nameOf({ title, sheet, controls }: Look): string {
    const kindNamed = (name) =>
      Object.values(this.model.items).find((item) => item.name === name)?.kind ?? name;
    const tab = controls.find(({ role, isOn }) => role === "tab" && isOn)?.name;
    const part = kindNamed(sheet.replace(/ “.*| \d.*/s, "").replace(/.*, row$/s, "cell")) || tab;
    return [...new Set([kindNamed(title), part])].filter(Boolean).join(" > ");
  }

  private pick<T>(choices: readonly T[]): T {
    return choices[Math.floor(this.random.uniform() * choices.length)];
  }

  /** Chooses a control by its appeal, and uses it. False if there is none, or it is out of reach. */
  private async use({ controls }: Look, appeal: (control: Control) => number, text?: string) {
    const weights = controls.map((control) => (control.isDisabled ? 0 : appeal(control)));
    const total = weights.reduce((sum, weight) => sum + weight, 0);
    if (total === 0) {
      return false;
    }
    let left = this.isStrict ? 0 : this.random.uniform() * total;
    const chosen = weights.findIndex((weight) => (left -= weight) < 0);
    const { name, role } = controls[chosen];
    if (name === "Paste") {
      await this.copy(this.pick(LISTS));
    }
    const node = await this.page.evaluateHandle((i) => walk.nodes[i], chosen);
    const isTapped = await node.click({ timeout: this.timeout }).then(
      () => true,
      () => false,
    );
    this.steps.push(`${this.screen}: ${isTapped ? "tap" : "cannot reach"} "${name}"`);
    tally(this.screens, this.screen);
    tally(this.uses, `${this.screen}/${kindOf(controls[chosen])}`);
    if (isTapped && role === "field") {
      const texts = /values$/i.test(name) ? [LISTS, LISTS, ODD] : [GOOD, GOOD, ODD];
      await this.write(text ?? this.pick(this.pick(texts)));
    }
    return isTapped;
  }

  private async write(text: string) {
    const how = this.pick(["type", "paste"]);
    this.steps[this.steps.length - 1] += `, ${how} ${JSON.stringify(text)}`;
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

  private async answerPicker(wantsStudy: boolean) {
    const { chooser } = this;
    if (!chooser) {
      return;
    }
    this.chooser = undefined;
    this.model.note((await this.page.evaluate(() => walk.look())).taps);
    const input = this.pick(readdirSync(INPUTS).filter((name) => !name.endsWith(".json")));
    const backup = this.screen === "Settings" && (await this.backup);
    const [name, buffer] = backup
      ? ["backup.jsonl", backup]
      : wantsStudy
        ? [STUDY_FILE, Buffer.from(STUDY)]
        : [input, readFileSync(`${INPUTS}/${input}`)];
    this.steps.push(`pick ${name}`);
    this.model.picked = name;
    await chooser.setFiles({ name, buffer, mimeType: "text/csv" });
  }
}
