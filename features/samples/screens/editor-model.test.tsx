import { fireEvent, screen } from "@testing-library/react-native";

import { launch } from "@/testing/phone";
import { draw, seededRandom } from "@/testing/random";
import {
  keys,
  layOutList,
  pause,
  restart,
  rowTexts,
  savedSample,
  storeWithSample,
  storeWithTable,
  tap,
  tapField,
} from "@/testing/sample-editor";

jest.useFakeTimers({ advanceTimers: true });

const RUNS = Number(process.env.EDITOR_RUNS ?? 4);
const STEPS = 24;
const BOX = /^(Add values|Values)$/;
/** Equal neighbours, so that only a row's identity can tell which one is excluded. */
const STORED = { values: [10, 20, 20, 40, 50], excluded: [2] };
const COLUMN = [10, 20, 20, NaN, 50, NaN];

const isNumber = (text) => text !== "" && !Number.isNaN(Number(text));

/** The editor on paper. A removed row is only crossed out, so that Undo has no place to work out. */
class Paper {
  box = "";
  pen = null;
  crossings = [];

  constructor(values) {
    this.all = values.map((value, place) => ({ text: String(value), place }));
  }

  get rows() {
    return this.all.filter(({ isCrossed }) => !isCrossed);
  }

  isMarked({ text }) {
    return !isNumber(text);
  }

  enterBox() {
    this.all.push(...(this.box === "" ? [] : [{ text: this.box }]));
    this.box = "";
  }

  key(key) {
    const typed = (text) => (key === "⌫" ? text.slice(0, -1) : text + key);
    if (this.pen) {
      this.enterBox();
      this.pen.text = typed(this.pen.text);
    } else {
      this.box = typed(this.box);
    }
  }

  next() {
    if (this.pen) {
      const below = this.rows.slice(this.rows.indexOf(this.pen) + 1);
      this.pen = below.find((row) => this.isMarked(row)) ?? null;
    } else {
      this.enterBox();
    }
  }

  cross(pick) {
    this.enterBox();
    const rows = this.rows.filter(pick);
    rows.forEach((row) => (row.isCrossed = true));
    this.crossings.push(rows);
    this.pen = null;
  }

  undo() {
    this.crossings.pop().forEach((row) => (row.isCrossed = false));
    this.pen = null;
  }

  paste(texts, row) {
    this.enterBox();
    const added = texts.map((text) => ({ text }));
    if (row?.text === "") {
      row.text = added.shift().text;
    }
    const below = row && this.rows[this.rows.indexOf(row) + 1];
    this.all.splice(below ? this.all.indexOf(below) : this.all.length, 0, ...added);
    this.pen = null;
  }
}

/** A table's column on paper: the lines are ruled, and only what stands on them is rubbed out. */
class RuledPaper extends Paper {
  constructor(cells) {
    super(cells.map((cell) => (Number.isNaN(cell) ? "" : cell)));
  }

  isMarked(row) {
    return row.text !== "" && super.isMarked(row);
  }

  /** What the box brings to a column of blanks starts at the top. */
  makeRoom() {
    if (!this.pen && this.all.length > 0 && this.all.every(({ text }) => text === "")) {
      this.crossings.push({ whole: this.all });
      this.all = [];
    }
  }

  key(key) {
    super.key(key);
    if (this.box !== "") {
      this.makeRoom();
    }
  }

  get rows() {
    this.all.forEach((row, at) => (row.place = at));
    return this.all;
  }

  /** A draft gets back the table's rows, and goes on in the first that is free. */
  resume() {
    if (this.all.length < COLUMN.length) {
      this.enterBox();
      this.all.push(...COLUMN.slice(this.all.length).map(() => ({ text: "" })));
      this.pen ??= this.all[this.all.findLastIndex(({ text }) => text !== "") + 1] ?? null;
    }
  }

  next() {
    const below = this.pen && this.all[this.all.indexOf(this.pen) + 1];
    return below?.text === "" ? (this.pen = below) : super.next();
  }

  cross(pick) {
    this.enterBox();
    const picked = this.all.filter(pick);
    const rows = picked.filter(({ text }) => text !== "");
    this.crossings.push(...(rows.length > 0 ? [{ old: rows.map((row) => [row, row.text]) }] : []));
    rows.forEach((row) => (row.text = ""));
    this.pen = picked[0];
  }

  undo() {
    this.enterBox();
    const { old = [], before, after, whole } = this.crossings.pop();
    whole?.forEach((row) => (row.text = ""));
    this.all = whole ?? this.all;
    old.forEach(([row, text]) => (row.text = text));
    this.all.length = this.all.length === after ? before : this.all.length;
    this.pen = null;
  }

  paste(texts) {
    this.enterBox();
    this.makeRoom();
    const before = this.all.length;
    const at = this.pen ? this.all.indexOf(this.pen) : before;
    const rows = texts.map((_, i) => (this.all[at + i] ??= { text: "" }));
    if (this.pen) {
      const old = rows.map((row) => [row, row.text]);
      this.crossings.push({ old, before, after: this.all.length });
    }
    rows.forEach((row, i) => (row.text = texts[i]));
    this.pen = null;
  }
}

/** Does each step on the screen and on paper. */
class Session {
  constructor(seed, inTable) {
    const { uniform } = seededRandom(seed);
    this.pick = (choices) => choices[Math.floor(uniform() * choices.length)];
    this.inTable = inTable;
    this.isNew = !inTable && seed % 3 === 0;
    this.paper = inTable ? new RuledPaper(COLUMN) : new Paper(this.isNew ? [] : STORED.values);
  }

  async button(text) {
    fireEvent.press(screen.getByText(text));
    await pause();
  }

  async open(phone) {
    this.phone = phone;
    const draft = /^(Unsaved sample|Resume editing x)/;
    if (screen.queryByLabelText(draft)) {
      await tap(draft);
      this.paper.resume?.();
    } else {
      this.paper.pen = this.inTable ? this.paper.rows.at(-1) : null;
      await tap(...(this.isNew ? [] : ["Actions for x"]));
      await this.button(this.isNew ? "New sample" : "Edit values");
    }
    await screen.findByLabelText(BOX);
    await layOutList(5000);
  }

  async restart() {
    this.paper.crossings = [];
    await this.open(await restart(this.phone.store));
  }

  async type(text = this.pick(["1", "37", "⌫", "⌫⌫", "8 ", " "])) {
    [...text].forEach((key) => (key === " " ? this.paper.next() : this.paper.key(key)));
    await keys(text);
  }

  labelOf(row) {
    return row ? `${this.inTable ? "Row" : "Value"} ${this.paper.rows.indexOf(row) + 1}` : BOX;
  }

  async tapRow(row = this.pick(this.paper.rows)) {
    this.paper.pen = row ?? null;
    await tapField(this.labelOf(row), row || this.paper.box ? Infinity : 2);
  }

  tapBox() {
    return this.tapRow(null);
  }

  async remove(row = this.pick([this.paper.pen, null]) ?? this.pick(this.paper.rows)) {
    if (row && (row.text !== "" || !this.inTable)) {
      await tap(`${this.inTable ? "Clear" : "Remove"} ${this.labelOf(row).toLowerCase()}`);
      this.paper.cross((other) => other === row);
    }
  }

  async clear() {
    if (this.paper.rows.length > 0) {
      await this.button("Clear all");
      this.paper.cross(() => true);
    }
  }

  async undo() {
    if (this.paper.crossings.length > 0) {
      await this.button("Undo");
      this.paper.undo();
    }
  }

  async paste() {
    const lines = this.pick([["7"], ["20", "61"], ["3", "4y", "5"], ["1,5", "2,5", "3,5"]]);
    const text = `${lines.join("\n")}\n`;
    const byButton = this.pick([true, false, false]);
    if (byButton) {
      this.phone.clipboard.text = text;
      await this.button("Paste");
    } else {
      const field = screen.getByLabelText(this.labelOf(this.paper.pen));
      fireEvent.changeText(field, field.props.value + text);
    }
    await pause();
    await tap(...(text.includes(",") ? [/^Decimal commas/] : []));
    this.paper.paste(
      lines.map((line) => line.replace(",", ".")),
      byButton ? null : this.paper.pen,
    );
  }

  /** Removes what cannot be saved, and gives the rows that were saved. */
  async save() {
    const { paper } = this;
    await this.tapBox();
    await this.type(" ");
    for (const row of paper.rows.filter((each) => paper.isMarked(each))) {
      await this.remove(row);
    }
    while (paper.rows.filter((row) => isNumber(row.text) && !isExcluded(row)).length < 2) {
      await this.type("9 ");
    }
    await this.button("Save");
    return paper.rows;
  }
}

function isExcluded({ text, place }) {
  return STORED.excluded.includes(place) && Number(text) === STORED.values[place];
}

const WEIGHTS = {
  type: 6,
  tapRow: 4,
  tapBox: 1,
  remove: 3,
  undo: 4,
  paste: 3,
  clear: 0.5,
  restart: 1,
};
const MOVES = Object.entries(WEIGHTS).flatMap(([move, weight]) => draw(2 * weight, () => move));

const SEEDS = draw(RUNS, (seed) => seed);

test.each([false, true].flatMap((inTable) => SEEDS.map((seed) => [inTable, seed])))(
  "the editor saves what was entered: in a table %p, seed %i",
  async (inTable, seed) => {
    const session = new Session(seed, inTable);
    const store = inTable
      ? storeWithTable({ x: COLUMN, y: [1, 2, 3, 4, 5, 6] }, { x: STORED.excluded })
      : storeWithSample(STORED);
    await session.open(await launch(await store));
    const moves = [];
    for (let step = 0; step < STEPS; step++) {
      moves.push(session.pick(MOVES));
      await session[moves[step]]();
      const { rows, box } = session.paper;
      expect({ moves, rows: rowTexts(), box: screen.getByLabelText(BOX).props.value }).toEqual({
        moves,
        rows: rows.map(({ text }) => text),
        box,
      });
    }
    const rows = await session.save();
    const { cells, excludedRows } = await savedSample(session.phone.store);
    // Blanks below both the table's last row and the last value make no rows.
    const count = Math.max(inTable ? COLUMN.length : 0, rows.findLastIndex(({ text }) => text) + 1);
    expect(cells).toEqual(draw(count, (at) => (rows[at]?.text ? Number(rows[at].text) : NaN)));
    expect(excludedRows).toEqual(rows.flatMap((row, at) => (isExcluded(row) ? at : [])));
  },
);
