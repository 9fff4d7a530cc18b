import { Platform } from "react-native";

import { sendEvent, view } from "./fabric";

const onAndroid = Platform.OS === "android";

/** Routes touches as RCTSurfaceTouchHandler.mm and JSTouchDispatcher.kt do. */
export class Fingers {
  /** By the label of the view that each landed on. */
  private touches = new Map();

  constructor(private frameOf) {}

  down(...labels) {
    for (const together of onAndroid ? labels.map((label) => [label]) : [labels]) {
      together.forEach((label) => this.land(label));
      this.send(
        "topTouchStart",
        together.map((label) => this.touches.get(label)),
      );
    }
  }

  slide(label, dx) {
    const { node, touch } = this.touches.get(label);
    this.touches.set(label, { node, touch: { ...touch, pageX: touch.pageX + dx } });
    this.send("topTouchMove", [this.touches.get(label)]);
  }

  up(label, type = "topTouchEnd") {
    const lifted = this.touches.get(label);
    this.touches.delete(label);
    this.send(type, [lifted]);
  }

  cancel(label) {
    this.up(label, "topTouchCancel");
  }

  tap(...labels) {
    for (const label of labels) {
      this.down(label);
      this.up(label);
    }
  }

  private land(label) {
    const others = [...this.touches.values()];
    const node = onAndroid && others.length > 0 ? others[0].node : view(label);
    const identifier = [0, 1, 2].find((id) => others.every(({ touch }) => touch.identifier !== id));
    const { x, y, width, height } = this.frameOf(label);
    const place = { pageX: x + width / 2, pageY: y + height / 2 };
    this.touches.set(label, {
      node,
      touch: { identifier, target: node.tag, timestamp: 1, ...place },
    });
  }

  private send(type, changed) {
    const changedTouches = changed.map(({ touch }) => touch);
    const touches = [...this.touches.values()].map(({ touch }) => touch);
    for (const { node } of changed) {
      sendEvent(node, type, { ...changedTouches[0], changedTouches, touches });
    }
  }
}

/**
 * Focus and selection, after RCTTextInputComponentView.mm and ReactEditText.kt. Their events reach
 * JavaScript only on `deliver`, so that a test chooses how late they are.
 */
export class NativeFields {
  private fields = new Map();
  private focused = null;
  private events = [];

  onCommand = (node, name, [, text, start, end]) => {
    const field = this.field(node);
    if (name === "focus") {
      this.blur();
      this.focused = field;
      this.events.push([node, "topFocus"]);
      this.report(field);
    } else if (name === "blur") {
      this.blur();
    } else {
      field.text = text ?? field.text;
      const moved = start >= 0 && (start !== field.selection.start || end !== field.selection.end);
      field.selection = moved ? { start, end } : field.selection;
      if (moved && onAndroid && field === this.focused) {
        this.report(field);
      }
    }
  };

  /** As an arrow key, a screen reader or a tap moves the caret of the focused field. */
  moveCaret(index) {
    this.focused.selection = { start: index, end: index };
    this.report(this.focused);
  }

  deliver(count = Infinity) {
    for (let sent = 0; sent < count && this.events.length > 0; sent++) {
      sendEvent(...this.events.shift());
    }
  }

  /** The text on screen, with `|` at the caret or around the selection. */
  shown(label) {
    const { text, selection } = this.field(view(label));
    const selected = text.slice(selection.start, selection.end);
    return `${text.slice(0, selection.start)}|${selected && `${selected}|`}${text.slice(selection.end)}`;
  }

  private field(node) {
    if (!this.fields.has(node.tag)) {
      this.fields.set(node.tag, { node, text: node.props.text, selection: { start: 0, end: 0 } });
    }
    return this.fields.get(node.tag);
  }

  private blur() {
    if (this.focused) {
      this.events.push([this.focused.node, "topBlur"]);
    }
    this.focused = null;
  }

  private report({ node, text, selection }) {
    this.events.push([node, "topSelectionChange", onAndroid ? { selection } : { selection, text }]);
  }
}
