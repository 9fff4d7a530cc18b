import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { layout } from "@/shared/theme/sizes";
import { ListRow, type RowProps } from "./list-row";
import { PillButton } from "./pill-button";
import { ThemedText } from "./themed-text";

const ROWS_AT_ONCE = 20;

interface SavedListProps {
  readonly rows: readonly (RowProps & { readonly id: string })[];
}

export function SavedList({ rows }: SavedListProps): ReactElement | null {
  const [count, setCount] = useState(ROWS_AT_ONCE);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View role="region" aria-label="Saved results" style={layout.stack}>
      <ThemedText variant="heading">Saved results</ThemedText>
      {rows.slice(0, count).map(({ id, ...row }) => (
        <ListRow key={id} rail="secondAccent" {...row} />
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
