import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { layout } from "../theme/measures";
import { ListRow, type RowProps } from "./list-row";
import { PillButton } from "./pill-button";
import { Words } from "./words";

const ROWS_AT_ONCE = 20;

interface Props {
  readonly rows: readonly (RowProps & { readonly id: string })[];
}

export function SavedList({ rows }: Props): ReactElement | null {
  const [count, setCount] = useState(ROWS_AT_ONCE);
  if (rows.length === 0) return null;
  return (
    <View role="region" aria-label="Saved results" style={layout.stack}>
      <Words voice="heading">Saved results</Words>
      {rows.slice(0, count).map(({ id, ...row }) => (
        <ListRow key={id} rail="second" {...row} />
      ))}
      {rows.length > count && (
        <PillButton
          look="outlined"
          label="Show more"
          onPress={() => setCount(count + ROWS_AT_ONCE)}
        />
      )}
    </View>
  );
}
