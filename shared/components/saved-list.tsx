import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { layout } from "@/shared/theme/sizes";

import { ListRow, type RowProps } from "./list-row";
import { PillButton } from "./pill-button";
import { region } from "./region";
import { ThemedText } from "./themed-text";

const ROWS_AT_ONCE = 20;

interface Listed extends Pick<RowProps, "title" | "figures" | "detail"> {
  readonly id: string;
  readonly stale: boolean;
}

interface SavedListRowProps<Row> {
  readonly row: Row;
  readonly onOpen: (row: Row) => void;
}

export function SavedListRow<Row extends Listed>({
  row,
  onOpen,
}: SavedListRowProps<Row>): ReactElement {
  return (
    <ListRow
      title={row.title}
      summary={row.figures}
      detail={row.detail}
      rail="secondAccent"
      badge={row.stale && { text: "Stale", tone: "caution" }}
      onPress={() => onOpen(row)}
    />
  );
}

interface SavedListProps<Row> extends Pick<SavedListRowProps<Row>, "onOpen"> {
  readonly rows: readonly Row[];
}

export function SavedList<Row extends Listed>({
  rows,
  onOpen,
}: SavedListProps<Row>): ReactElement | null {
  const [count, setCount] = useState(ROWS_AT_ONCE);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View {...region("Saved results")} style={layout.stack}>
      <ThemedText variant="heading">Saved results</ThemedText>
      {rows.slice(0, count).map((row) => (
        <SavedListRow key={row.id} row={row} onOpen={onOpen} />
      ))}
      {rows.length > count && (
        <PillButton
          variant="outlined"
          label="Show more"
          onPress={() => setCount(count + ROWS_AT_ONCE)}
        />
      )}
    </View>
  );
}
