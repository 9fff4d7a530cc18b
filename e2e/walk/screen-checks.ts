/** Holds what a screen shows against the model. Each check gives what is wrong, if anything. */
import { hasEditorRows, sampleShown } from "./changes";
import type { Control, Look } from "./in-page";
import { cellAt, columnOf, EXCLUDED, type Item, named } from "./items";
import type { Model } from "./model";

const BROKEN =
  /This screen stopped working|Something went wrong|\b(NaN|Infinity|undefined)\b|\[object |(?<![\w.])[-−]0(\.0+)?(?![\w.,])|damaged|could not be read|set aside/;

const count = (text = "0") => Number(text.replaceAll(",", ""));
const usedValues = ({ cells }: Item) => cells.map(Number).filter(isFinite);

function hasCounts(sample: Item, n: string, excluded?: string): boolean {
  const left = sample.cells.filter((cell) => cell.endsWith(EXCLUDED));
  return count(n) === usedValues(sample).length && count(excluded) === left.length;
}

/** To the digits that are shown. */
function hasMean(sample: Item, figure: string): boolean {
  const values = usedValues(sample);
  const mean = values.reduce((sum, x) => sum + x / values.length, 0);
  const text = figure.replaceAll("−", "-");
  const [, decimals = "", exponent = "0"] = /(?:\.(\d+))?(?:e(.+))?$/.exec(text);
  const noise = 1e-12 * Math.max(...values.map(Math.abs));
  return Math.abs(count(text) - mean) <= 0.51 * 10 ** (+exponent - decimals.length) + noise;
}

const agreesOnStale = (model: Model, item: Item, isMarked: boolean) =>
  (model.isStale(item) ?? isMarked) === isMarked;

/** A row of a list, a cell of the grid, or a label among its column's. */
function isRight({ name }: Control, { title, sheet, text }: Look, model: Model): boolean {
  const { items } = model;
  const rules: [boolean, RegExp, (...parts: string[]) => boolean | undefined][] = [
    [
      title === "Samples",
      /^(.*?)(, Stale)?, n ([\d,]+) · mean (\S+?)(?: · (\d+) excluded)?, /,
      (...[shown, stale, n, mean, excluded]) => {
        const sample = named(items, "sample", shown);
        return (
          sample &&
          hasCounts(sample, n, excluded) &&
          hasMean(sample, mean) &&
          agreesOnStale(model, sample, Boolean(stale))
        );
      },
    ],
    [
      title === "Factors",
      /^(.*?)(, Stale|, Cannot be factorized)?, \d+ variables/,
      (shown, badge) => {
        const matrix = named(items, "matrix", shown);
        return matrix && agreesOnStale(model, matrix, badge === ", Stale");
      },
    ],
    [
      !sheet,
      /^(.*), row ([\d,]+): (.*)$/,
      (shown, row, cell) => {
        const column = columnOf(items, title, shown);
        return column && cellAt(column, count(row) - 1) === cell;
      },
    ],
    [
      !sheet && text.includes(" columns"),
      /^Column (.*), (Stale|Computed)$/,
      (shown, note) => {
        const column = columnOf(items, title, shown);
        return column && agreesOnStale(model, column, note === "Stale");
      },
    ],
    [
      text.includes("Tap a label to rename it"),
      /^(.*), ([\d,]+) rows?$/,
      (label, rows) =>
        items[model.subject.id].cells.filter((cell) => cell === label).length === count(rows),
    ],
  ];
  return rules.every(([applies, pattern, holds]) => {
    const found = applies && pattern.exec(name);
    return !found || holds(...found.slice(1));
  });
}

function analysisFault({ title, text, controls }: Look, model: Model) {
  const tab = (name) => controls.find((one) => one.role === "tab" && one.name === name);
  if (!tab("Descriptives")) {
    return;
  }
  const sample = named(model.items, "sample", title);
  const [, n, excluded] = /^([\d,]+) values?(?:, (\d+) excluded)?$/m.exec(text);
  const mean = tab("Intervals").isOn && /^(\S+) ± /m.exec(text)?.[1];
  const agrees =
    sample &&
    hasCounts(sample, n, excluded) &&
    (!mean || hasMean(sample, mean)) &&
    agreesOnStale(model, sample, text.includes("” is stale"));
  return !agrees && `The analysis is not that of ${sample?.cells.join(" | ")}`;
}

function valuesFault(look: Look, { items }: Model) {
  const sample = sampleShown(look, items);
  const wrong = look.controls.find(({ name }) => {
    const [, verb, row] = /^(Exclude|Include) \w+ (\d+)$/.exec(name) ?? [];
    const cell = sample && verb && cellAt(sample, count(row) - 1);
    return cell && cell.endsWith(EXCLUDED) !== (verb === "Include");
  });
  return wrong && `The values offer “${wrong.name}”`;
}

function editorFault(look: Look, { lastTap, subject }: Model) {
  const isFresh =
    look.title === "Edit sample" &&
    /^Edit (values|sample)$/.test(lastTap.name) &&
    !Object.keys(look.store).some((key) => key.startsWith("draft") && key.includes(subject.id));
  return (
    isFresh && !hasEditorRows(look, subject) && `The editor lacks ${subject.cells.join(" | ")}`
  );
}

function choiceFault({ title, sheet, controls }: Look, { lastTap: tap }: Model) {
  const isChoice = tap?.isPress && /radio|tab/.test(tap.role);
  const alike = controls.filter(({ role, name }) => role === tap?.role && name === tap.name);
  const isIgnored = alike.length > 0 && !alike.some(({ isOn }) => isOn);
  const isThere = isChoice && title === tap.title && sheet === tap.sheet;
  return isThere && isIgnored && `“${tap.name}” was chosen, and does not show it`;
}

export function screenFault(look: Look, model: Model): string | undefined {
  const broken = BROKEN.exec(look.text)?.[0];
  const wrong = look.controls.find((control) => !isRight(control, look, model))?.name;
  const faults = [analysisFault, valuesFault, editorFault, choiceFault].map((check) =>
    check(look, model),
  );
  return [broken && `It shows “${broken}”`, wrong && `“${wrong}” is wrong`, ...faults].find(
    Boolean,
  );
}
