import { type AroundCaret, splitAtSelection } from "./keypad-keys";

export interface Selection {
  readonly start: number;
  readonly end: number;
}

interface SelectionReport {
  readonly selection: Selection;
  /** Only iOS says which text the selection is in. */
  readonly text?: string;
}

function same(a: Selection, b: Selection): boolean {
  return a.start === b.start && a.end === b.end;
}

/**
 * A phone reports its selection late: after quick keys, a report can describe text that has since
 * grown. An arrow key or a screen reader moves the caret with no other sign than such a report. So a
 * report counts once the field has caught up: iOS names its text, and Android echoes our own moves.
 */
export class PhoneCaret {
  /** Null at the end of the text. */
  private selection: Selection | null = null;
  /** "all" outlasts the caret that a phone places, at a time of its own, on a focus or a tap. */
  private placedBy: "keypad" | "all" | "user" = "keypad";
  private awaitedEchoes: Selection[] = [];

  constructor(
    private text: string,
    private readonly show: (selection: Selection) => void,
  ) {}

  split(text: string): AroundCaret {
    const { start, end } = this.within(text);
    return splitAtSelection(text, start, end);
  }

  moveTo(index: number, text: string): void {
    const redrawn = text !== this.text;
    this.placedBy = "keypad";
    this.place(index < text.length ? { start: index, end: index } : null, text);
    if (!redrawn) {
      this.show(this.within(text));
    }
  }

  selectAll(): void {
    this.placedBy = "all";
    this.place(this.text === "" ? null : { start: 0, end: this.text.length }, this.text);
    this.show(this.within(this.text));
  }

  /** A touch or a hardware key: the reports that follow are the user's. */
  yieldToUser(): void {
    this.placedBy = "user";
    this.awaitedEchoes = [];
  }

  drawn(text: string): void {
    this.place(text === "" ? null : this.selection, text);
    if (text !== "" && this.placedBy !== "user") {
      this.show(this.within(text));
    }
  }

  reported({ selection, text }: SelectionReport): void {
    const caughtUp = this.awaitedEchoes.length === 0 || text === this.text;
    // Android merges reports, so an echo also stands for those before it.
    this.awaitedEchoes.splice(0, this.awaitedEchoes.findIndex((echo) => same(echo, selection)) + 1);
    if (caughtUp && this.placedBy !== "all") {
      this.yieldToUser();
      this.selection = selection;
    } else if ((text ?? this.text) === this.text && !same(selection, this.within(this.text))) {
      // The user may have moved it after all, so the caret goes back to where the next key will land.
      this.show(this.within(this.text));
    }
  }

  private within(text: string): Selection {
    return this.selection ?? { start: text.length, end: text.length };
  }

  private place(selection: Selection | null, text: string): void {
    const last = this.within(this.text);
    this.selection = selection;
    this.text = text;
    if (this.placedBy !== "user" && !same(last, this.within(text))) {
      this.awaitedEchoes.push(this.within(text));
    }
  }
}
