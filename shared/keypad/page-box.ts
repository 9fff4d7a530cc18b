import type { View } from "react-native";

import type { PageBox } from "./key-grid";

/** Where the view is now, in the coordinates of a touch. Fabric's `measure` answers at once. */
export function pageBox(view: View): PageBox {
  let box = { pageX: 0, pageY: 0, width: 0, height: 0 };
  view.measure((...[, , width, height, pageX, pageY]) => {
    box = { pageX, pageY, width, height };
  });
  return box;
}
