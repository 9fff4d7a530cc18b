import { fireEvent, screen } from "@testing-library/react-native";

import { forEachRow } from "@/domain/pairing";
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
  tap,
  tapField,
} from "@/testing/sample-editor";

jest.useFakeTimers({ advanceTimers: true });

const RUNS = Number(process.env.EDITOR_RUNS ?? 12);
const STEPS = 24;
const BOX = /^(Add values|Values)$/;
/** Equal neighbours, so that only a row's identity can tell which one is excluded. */
const STORED = { values: [10, 20, 20, 40, 50], gaps: [1, 2], excluded: [2] };
const FILE_ROWS = [0, 3, 4, 5, 6];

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
      this.pen = below.find(({ text }) => !isNumber(text)) ?? null;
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

/** Does each step on the screen and on paper. */
class Session {
  constructor(seed) {
    const { uniform } = seededRandom(seed);
    this.pick = (choices) => choices[Math.floor(uniform() * choices.length)];
    this.isNew = seed % 3 === 0;
    this.paper = new Paper(this.isNew ? [] : STORED.values);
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
    } else {
      this.paper.pen = null;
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
    return row ? `Value ${this.paper.rows.indexOf(row) + 1}` : BOX;
  }

  async tapRow(row = this.pick(this.paper.rows)) {
    this.paper.pen = row ?? null;
    await tapField(this.labelOf(row), row || this.paper.box ? Infinity : 2);
  }

  tapBox() {
    return this.tapRow(null);
  }

  async remove(row = this.pick([this.paper.pen, null]) ?? this.pick(this.paper.rows)) {
    if (row) {
      await tap(`Remove ${this.labelOf(row).toLowerCase()}`);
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

  /** Removes what is not wanted or cannot be saved, and gives the rows that were saved. */
  async save(isWanted) {
    const { paper } = this;
    await this.tapBox();
    await this.type(" ");
    for (const row of paper.rows.filter((each) => !isNumber(each.text) || !isWanted(each))) {
      await this.remove(row);
    }
    while (paper.rows.filter((row) => !isExcluded(row)).length < 2) {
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

test.each(draw(RUNS, (seed) => seed))(
  "the editor saves what was entered: seed %i",
  async (seed) => {
    const session = new Session(seed);
    await session.open(await launch(await storeWithSample(STORED)));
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
    const rows = await session.save(({ place }) => seed % 3 !== 1 || place !== undefined);
    const saved = await savedSample(session.phone.store);
    expect(saved.values).toEqual(rows.map(({ text }) => Number(text)));
    expect(saved.excluded).toEqual(rows.flatMap((row, place) => (isExcluded(row) ? place : [])));
    const fileRows = [];
    forEachRow(saved, (_, row) => fileRows.push(row));
    const expected = rows.map(({ place }) => FILE_ROWS[place]);
    expect(saved.fileId && fileRows).toEqual(expected.includes(undefined) ? null : expected);
  },
);
