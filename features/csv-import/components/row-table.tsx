import { type ReactElement, useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";

import type { RowRole } from "@/domain/csv/options";
import type { PreviewRow } from "@/domain/csv/6-preview/sheet";
import { counted, showCount } from "@/domain/numbers/display";
import { shorten } from "@/domain/shorten";
import { region } from "@/shared/components/region";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { type ColorName, useColors } from "@/shared/theme/colors";
import { TOUCH_TARGET, touchFeedback } from "@/shared/theme/sizes";

const ROLE_NAMES: Record<RowRole, string> = { header: "Header", data: "Data", leftOut: "Left out" };
const ROLE_COLORS: Record<RowRole, ColorName> = {
  header: "accentText",
  data: "secondary",
  leftOut: "caution",
};
const ROWS_AT_ONCE = 16;
const LONGEST_CELL = 18;
const COLUMNS_SHOWN = 12;

interface RowTableProps {
  readonly rows: readonly PreviewRow[];
  readonly onChangeRole: (row: PreviewRow) => void;
}

interface FileRowProps extends Pick<RowTableProps, "onChangeRole"> {
  readonly row: PreviewRow;
  readonly widths: readonly number[];
  /** Rows that are not shown lie between it and the one above. */
  readonly afterGap: boolean;
}

/** The cells as one line of monospaced text. A title or a remark runs on past its column. */
function lineOf({ cells }: PreviewRow, widths: readonly number[]): string {
  const filled = cells.filter((cell) => cell.trim() !== "");
  if (filled.length === 1 && filled[0] === cells[0]) {
    return shorten(cells[0].replace(/\s+/g, " "), 3 * LONGEST_CELL);
  }
  const shown = widths.map((width, c) =>
    shorten((cells[c] ?? "").trim().replace(/\s+/g, " "), width).padEnd(width),
  );
  return (
    shown.join("  ").trimEnd().replace(/ /g, "\u00a0") + (cells.length > widths.length ? " …" : "")
  );
}

function FileRow({ row, widths, afterGap, onChangeRole }: FileRowProps): ReactElement {
  const colors = useColors();
  const { number, role, reason, cells } = row;
  const verdict = ROLE_NAMES[role] + (reason ? `: ${reason}` : "");
  return (
    <Pressable
      role="button"
      aria-label={`Row ${number}, ${verdict}, ${cells.slice(0, COLUMNS_SHOWN).join(", ")}`}
      accessibilityHint="Changes its role"
      onPress={() => onChangeRole(row)}
      style={({ pressed }) => [
        styles.row,
        {
          borderColor: afterGap ? colors.secondary : colors.border,
          borderStyle: afterGap ? "dashed" : "solid",
        },
        touchFeedback(pressed),
      ]}
    >
      <ThemedText variant="tag" color={ROLE_COLORS[role]} style={styles.verdict}>
        {`${showCount(number)} · ${verdict}`}
      </ThemedText>
      <ThemedText
        variant="cell"
        color={role === "leftOut" ? "secondary" : "text"}
        numberOfLines={1}
      >
        {lineOf(row, widths)}
      </ThemedText>
    </Pressable>
  );
}

/** The file's own rows, each with the role that it was given. */
export function RowTable({ rows, onChangeRole }: RowTableProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const hidden = showsAll ? 0 : Math.max(0, rows.length - ROWS_AT_ONCE);
  const half = ROWS_AT_ONCE / 2;
  const shown = rows.filter((_, i) => i < half || i >= half + hidden);
  const inColumns = rows.filter(({ cells }) => cells.slice(1).some(Boolean));
  const count = Math.min(COLUMNS_SHOWN, Math.max(0, ...rows.map(({ cells }) => cells.length)));
  const widths = Array.from({ length: count }, (_, c) =>
    Math.min(
      LONGEST_CELL,
      Math.max(1, ...inColumns.map(({ cells }) => cells[c]?.trim().length ?? 0)),
    ),
  );
  return (
    <View {...region("Rows of the file")}>
      <ThemedText variant="small" color="secondary" style={styles.hint}>
        Tap a row to change its role.
      </ThemedText>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.grow}>
        <View style={styles.grow}>
          {shown.map((row, i) => (
            <FileRow
              key={row.number}
              row={row}
              widths={widths}
              afterGap={i > 0 && row.number > shown[i - 1].number + 1}
              onChangeRole={onChangeRole}
            />
          ))}
        </View>
      </ScrollView>
      {hidden > 0 && (
        <TextButton
          label={`Show ${counted(hidden, "more row")}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  hint: { paddingBottom: 6 },
  row: { minHeight: TOUCH_TARGET, justifyContent: "center", borderTopWidth: 1 },
  verdict: { fontSize: 11, lineHeight: 15 },
});
