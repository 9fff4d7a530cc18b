/** What the random walk runs inside the page. Each function is sent alone, so it imports nothing. */

export interface Control {
  /** "field" for a text box. */
  readonly role: string;
  readonly name: string;
  readonly isOn: boolean;
  readonly isDisabled: boolean;
  readonly value?: string;
  readonly isStruck: boolean;
}

export interface Scene {
  readonly title: string;
  /** The open sheet's title, or "". */
  readonly sheet: string;
  /** This and the rest are of the open sheet, if there is one. */
  readonly text: string;
  readonly controls: readonly Control[];
  readonly hasAlert: boolean;
}

/** A touch as the page got it, which may not be where it was aimed. */
export interface Tap extends Scene {
  readonly name: string;
  readonly role: string;
  /** It ended on the control that it began on. */
  isPress: boolean;
}

export interface Look extends Scene {
  /** Since the last look. */
  readonly taps: readonly Tap[];
  readonly store: Record<string, string>;
}

declare global {
  var walk: { look: () => Promise<Look>; nodes: Element[] };
}

/** Runs before the app, and sets up `walk`. Its `nodes` are the controls of the last look. */
export function watchPage() {
  const roles = ["button", "tab", "radio", "checkbox", "switch", "slider"];
  const CONTROL = `input:not([type=file]),textarea,${roles.map((role) => `[role=${role}]`)}`;
  const shown = (scope, selector) =>
    [...scope.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"),
    );
  const nameOf = (node) => node?.getAttribute("aria-label") ?? node?.textContent ?? "";
  const front = () => shown(document, "[aria-modal=true]").pop() ?? document.body;
  const describe = (node): Control => ({
    role: node.matches("textarea,input:not([type=checkbox])") ? "field" : node.role,
    name: nameOf(node),
    isOn: node.matches("[aria-checked=true],[aria-selected=true]"),
    isDisabled: node.matches("[aria-disabled=true],:disabled"),
    value: node.value,
    isStruck: "value" in node && getComputedStyle(node).textDecorationLine === "line-through",
  });
  const scene = (): Scene => ({
    title: nameOf(shown(document, "[role=heading]")[0]),
    sheet: front() === document.body ? "" : nameOf(shown(front(), "[role=heading]")[0]),
    text: front().innerText,
    controls: shown(front(), CONTROL).map(describe),
    hasAlert: shown(front(), "[role=alert],[aria-invalid=true]").length > 0,
  });

  const taps: Tap[] = [];
  let touched;
  const onTouch = ({ target }) => {
    touched = target.closest(CONTROL);
    if (touched && !describe(touched).isDisabled) {
      taps.push({ ...describe(touched), ...scene(), isPress: false });
    }
  };
  const onClick = ({ target }) => {
    if (taps.length > 0 && touched?.contains(target)) {
      taps.at(-1).isPress = true;
    }
  };
  addEventListener("pointerdown", onTouch, true);
  addEventListener("click", onClick, true);
  window.print = () => {};
  window.walk = {
    nodes: [],
    look: async () => {
      await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
      walk.nodes = shown(front(), CONTROL);
      return { ...scene(), taps: taps.splice(0), store: { ...localStorage } };
    },
  };
}
