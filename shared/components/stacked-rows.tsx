import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "@/shared/theme/sizes";

import { cellColor, type GridContent, isFigureKind, spokenRow } from "./grid-content";
import { ThemedText } from "./themed-text";

/** A table too wide for the screen, with each row's cells under one another. */
export function StackedRows({ caption, columns, rows, kinds }: GridContent): ReactElement {
  return (
    <View role="table" aria-label={caption || undefined} style={layout.stack}>
      {rows.map((row, r) => (
        <View key={r} role="row" {...spokenRow(columns, row)}>
          <ThemedText role="rowheader" variant="tag">
            {row[0]}
          </ThemedText>
          {row.slice(1).map((text, c) => (
            <View key={c} style={layout.wrap}>
              <ThemedText aria-hidden variant="small" color="secondary">
                {row.length === columns.length ? columns[c + 1] : ""}
              </ThemedText>
              <ThemedText
                role="cell"
                variant={isFigureKind(kinds[r][c + 1]) ? "cell" : "small"}
                color={cellColor(kinds[r][c + 1])}
                style={styles.cell}
              >
                {text}
              </ThemedText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, textAlign: "right" } });
