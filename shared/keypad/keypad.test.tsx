// The compiler would import its runtime first, from the React that real-views then replaces.
"use no memo";

import "@/testing/real-views";

import * as fc from "fast-check";
import { act, useState } from "react";

import { allViews, renderOnFabric, sendEvent, view } from "@/testing/fabric";
import { Fingers, NativeFields } from "@/testing/native-input";

import { Keypad } from "./keypad";
import { KeypadField } from "./keypad-field";
import { KeypadScope } from "./keypad-scope";

const POINT = "Decimal point";
const KEYS = [..."789", "Backspace", ..."456", "Minus", ..."123", "Exponent", "0", POINT, "Next"];

function frameOf(label) {
  const index = KEYS.indexOf(label);
  if (index < 0) {
    return { x: 20, y: label === "Keypad" ? 600 : 100, width: 360, height: 200 };
  }
  const width = label === "Next" ? 180 : 90;
  return { x: 20 + 90 * (index % 4), y: 600 + 50 * Math.floor(index / 4), width, height: 50 };
}

function Field({ first = "", ...props }) {
  const [value, setValue] = useState(first);
  return <KeypadField value={value} onChangeText={setValue} {...props} />;
}

function Form() {
  const [request, setRequest] = useState(null);
  return (
    <KeypadScope>
      <Field label="Box" multiline isFallback onPaste={jest.fn()} onNext={() => setRequest({})} />
      <Field label="Cell" first="-0.25" isFormField focusRequest={request} />
      <Field label="Size" first="3" isFormField selectTextOnFocus />
      <Keypad />
    </KeypadScope>
  );
}

let fingers;
let fields;

beforeEach(() => {
  fingers = new Fingers(frameOf);
  fields = new NativeFields();
  return renderOnFabric(<Form />, { frameOf, onCommand: fields.onCommand });
});

describe("touches", () => {
  test.each([
    ["1", POINT],
    [POINT, "1"],
  ])("overlapping keys are typed as they landed, when %s lifts first", (first, second) => {
    fingers.down("1");
    fingers.down(POINT);
    fingers.up(first);
    fingers.up(second);
    fingers.tap("5");
    expect(fields.shown("Box")).toBe("1.5|");
  });

  test("two thumbs that never both lift type every key once", () => {
    const keys = [..."1234567", POINT, ..."890", "Backspace", "Exponent", "Minus", "2"];
    keys.forEach((key, i) => {
      fingers.down(key);
      if (i > 0) {
        fingers.up(keys[i - 1]);
      }
    });
    fingers.up("2");
    expect(fields.shown("Box")).toBe("1234567.89e-2|");
  });

  test("two keys that land in one frame are each typed once", () => {
    fingers.down("1", "2");
    fingers.up("1");
    fingers.up("2");
    expect(fields.shown("Box")).toBe("12|");
  });

  test("a finger that lands outside the keypad is no key", () => {
    fingers.down("1");
    fingers.tap("Box");
    fingers.up("1");
    expect(fields.shown("Box")).toBe("1|");
  });

  test("a key survives a slip, but not sliding off or a system gesture", () => {
    fingers.down("1");
    fingers.slide("1", 20);
    fingers.up("1");
    fingers.down("2");
    fingers.slide("2", 90);
    fingers.up("2");
    fingers.down("4");
    fingers.cancel("4");
    fingers.tap("5");
    expect(fields.shown("Box")).toBe("15|");
  });

  test("the key that is about to be typed shows it", () => {
    const paint = (key) => view(key).children[0].props.borderColor;
    const atRest = paint("9");
    const lit = () => KEYS.filter((key) => paint(key) !== atRest);
    fingers.down("1");
    expect(lit()).toEqual(["1"]);
    fingers.down(POINT);
    fingers.up("1");
    expect(lit()).toEqual([POINT]);
    fingers.up(POINT);
    expect(lit()).toEqual([]);
  });

  test("a screen reader's click types once", () => {
    sendEvent(view("7"), "topClick");
    expect(fields.shown("Box")).toBe("7|");
  });

  test("keys that arrive before Next is drawn go to the next field", () => {
    act(() => fingers.tap("1", "Next", POINT, "5"));
    expect([fields.shown("Box"), fields.shown("Cell")]).toEqual(["1|", ".5|"]);
  });
});

describe("the caret", () => {
  test("a key goes where an arrow key has moved it", () => {
    fingers.tap("1", "5");
    fields.deliver();
    fields.moveCaret(1);
    fields.deliver();
    fingers.tap(POINT, "2");
    expect(fields.shown("Box")).toBe("1.2|5");
    fields.deliver();
    fields.moveCaret(0);
    fields.deliver();
    fingers.tap("3");
    expect(fields.shown("Box")).toBe("3|1.25");
  });

  test("late reports of earlier keys do not move it", () => {
    fingers.tap("1", "2");
    for (const key of "3456") {
      fields.deliver(1);
      fingers.tap(key);
    }
    fields.deliver();
    expect(fields.shown("Box")).toBe("123456|");
  });

  test("a digit lands at the caret that is shown, however keys, arrows and reports interleave", () => {
    const step = fc.tuple(
      fc.constantFrom("1", "2", "3", "Backspace", "arrow", "report"),
      fc.nat(99),
    );
    for (const [action, n] of fc.sample(step, { seed: 19, numRuns: 400 })) {
      const shown = fields.shown("Box");
      if (action === "report") {
        fields.deliver(n % 4);
      } else if (action === "arrow" && shown !== "|") {
        // Events keep their order, so this report is in before the next touch.
        fields.moveCaret(n % shown.length);
        fields.deliver();
      } else if (action !== "arrow") {
        fingers.tap(action);
        expect(fields.shown("Box")).toBe(
          action === "Backspace" ? shown.replace(/.?\|/, "|") : shown.replace("|", `${action}|`),
        );
      }
    }
  });

  test("Next selects a form's field, and a tap then places the caret", () => {
    fingers.tap("Next");
    fields.deliver();
    expect(fields.shown("Cell")).toBe("|-0.25|");
    fingers.tap("Cell");
    fields.moveCaret(5);
    fields.deliver();
    fingers.tap("Minus");
    expect(fields.shown("Cell")).toBe("0.25|");
  });

  test("each tap selects a field that asks for it, wherever the phone puts its caret", () => {
    for (const keys of ["2", "22"]) {
      fingers.tap("Size");
      fields.deliver();
      fields.moveCaret(1);
      fields.deliver();
      expect(fields.shown("Size")).toMatch(/^\|\d\|$/);
      fingers.tap(...keys);
      expect(fields.shown("Size")).toBe(`${keys}|`);
    }
  });
});

test("keypad fields agree on `multiline`, so iOS raises no keyboard in one that it recycles", () => {
  const keypadFields = allViews().filter(({ props }) => props.showSoftInputOnFocus === false);
  expect(keypadFields.map(({ props }) => [props.multiline, props.submitBehavior])).toEqual([
    [true, "newline"],
    [true, "submit"],
    [true, "submit"],
  ]);
});
