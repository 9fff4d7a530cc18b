import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { FileRows } from "@/domain/csv/6-preview/sheet";
import type { RowRole } from "@/domain/csv/options";
import { counted } from "@/domain/numbers/display";
import { gridSource, ROLE_NAMES, verdictOf } from "@/features/csv-import/grid-source";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { WindowedGrid } from "@/shared/components/windowed-grid/windowed-grid";
import { ChoiceChips } from "@/shared/forms/choice-chips";

/** Half a row shows that there are more. */
const ROWS_IN_VIEW = 5.5;
const ROLES: readonly RowRole[] = ["header", "data", "leftOut"];
const ROWS_NAMED = 3;

interface FileGridProps {
  readonly rows: FileRows;
  /** The row that a question is about. It is brought into view. */
  readonly asked?: number;
  readonly onSetRole: (row: number, role: RowRole) => void;
}

function leftOutSummary({ leftOut, at }: FileRows): string {
  const named = leftOut.slice(0, ROWS_NAMED).map((row) => `row ${row} (${at(row).reason})`);
  return `Left out: ${named.join(", ")}${leftOut.length > ROWS_NAMED ? " and more" : ""}.`;
}

/** Every row of the file. A tap leaves one out or takes it back, and offers its other roles. */
export function FileGrid({ rows, asked, onSetRole }: FileGridProps): ReactElement {
  const source = gridSource(rows);
  const [chosen, setChosen] = useState(0);
  const [revealed, setRevealed] = useState<{ row: number }>();
  const [lastAsked, setLastAsked] = useState<number>();
  if (asked !== undefined && asked !== lastAsked) {
    setLastAsked(asked);
    setRevealed({ row: asked - 1 });
  }
  const toggle = (index: number): void => {
    const { number, role } = rows.at(index + 1);
    setChosen(number);
    if (role !== "header") {
      onSetRole(number, role === "data" ? "leftOut" : "data");
    }
  };
  const next = rows.leftOut.find((row) => row > chosen) ?? rows.leftOut.at(0);
  const current = chosen > 0 && chosen <= rows.count && rows.at(chosen);
  return (
    <View style={{ gap: 6 }}>
      <ThemedText variant="small" color="secondary">
        {`${counted(rows.count, "row")}. Tap a row to leave it out.`}
      </ThemedText>
      <WindowedGrid
        {...source}
        label="Rows of the file"
        mostRows={ROWS_IN_VIEW}
        revealed={revealed}
        onPressRow={toggle}
        onPressCell={toggle}
      />
      {current && (
        <ChoiceChips
          label={`Row ${chosen} · ${verdictOf(current)}`}
          options={ROLES}
          nameOf={(role) => ROLE_NAMES[role]}
          value={current.role}
          onChange={(role) => onSetRole(chosen, role)}
        />
      )}
      {next !== undefined && (
        <View>
          <ThemedText variant="small" color="caution">
            {leftOutSummary(rows)}
          </ThemedText>
          {rows.count > ROWS_IN_VIEW && (
            <TextButton
              label={`Show row ${next}`}
              onPress={() => {
                setChosen(next);
                setRevealed({ row: next - 1 });
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}
