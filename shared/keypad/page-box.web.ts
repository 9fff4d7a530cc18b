import type { View } from "react-native";

import type { PageBox } from "./key-grid";

/** In a browser, `measure` answers only after the touch has been handled. */
export function pageBox(view: View): PageBox {
  const { left, top, width, height } = (view as unknown as HTMLElement).getBoundingClientRect();
  return { pageX: left + window.scrollX, pageY: top + window.scrollY, width, height };
}
