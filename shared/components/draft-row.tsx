import type { ReactElement } from "react";

import { ListRow, type RowProps } from "./list-row";

/** Stands on a list for a new item that was never saved. */
export function DraftRow({ title, onPress }: Pick<RowProps, "title" | "onPress">): ReactElement {
  return (
    <ListRow
      title={title}
      detail="Tap to go on where you stopped."
      rail="border"
      onPress={onPress}
    />
  );
}
