import { memo, type ReactElement } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { useDecimals } from "@/core/state/services";
import { type LoadingsView, MARK_SIGNS } from "@/domain/factors/loadings";
import { showFixed } from "@/domain/numbers/display";
import { layOutLoadings, type LoadingsLayout } from "@/features/factors/loadings-layout";
import { useCardContentWidth } from "@/shared/components/card";
import { cellColor, spokenRow } from "@/shared/components/grid-content";
import { textVariants, ThemedText } from "@/shared/components/themed-text";
import { useColors } from "@/shared/theme/colors";
import { layout } from "@/shared/theme/sizes";

import { PinnedHead } from "./pinned-head";

/** The table takes this much of its compact card's padding, on each side. */
const OVERHANG = 8;

interface Figure {
  readonly text: string;
  readonly kind: "large" | "small" | "figure";
}

interface RowProps extends Omit<LoadingsLayout, "blocks"> {
  readonly name: string;
  readonly headings: readonly string[];
  readonly figures: readonly Figure[];
  readonly isRuled: boolean;
}

const sign = (mark: keyof typeof MARK_SIGNS | null): string => (mark ? MARK_SIGNS[mark] : "");

function Row({ name, headings, figures, isRuled, nameWidth, fontSize }: RowProps): ReactElement {
  const colors = useColors();
  const spoken = figures.flatMap(({ text }, i) => (text ? [[headings[i], text]] : []));
  const width = nameWidth === null ? (`${Math.floor(1e4 / figures.length) / 100}%` as const) : 0;
  return (
    <View
      role="row"
      {...spokenRow(
        ["", ...spoken.map(([heading]) => heading)],
        [name, ...spoken.map(([, text]) => text)],
      )}
      style={[styles.row, isRuled && { borderTopWidth: 1, borderColor: colors.border }]}
    >
      <Text
        role="rowheader"
        style={[
          textVariants.small,
          styles.name,
          { color: colors.text, width: nameWidth ?? "100%" },
          nameWidth === null && { paddingBottom: 0 },
        ]}
      >
        {name}
      </Text>
      {figures.map(({ text, kind }, i) => (
        <Text
          key={i}
          role="cell"
          style={[
            textVariants.cell,
            styles.cell,
            { width, fontSize, color: colors[cellColor(kind)] },
            kind === "large" && { backgroundColor: colors.accentTint },
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

interface HeadProps extends Pick<LoadingsLayout, "nameWidth"> {
  readonly columns: LoadingsView["columns"];
}

function Head({ columns, nameWidth }: HeadProps): ReactElement {
  const { card, border, text, secondary } = useColors();
  const heading = [textVariants.tag, { color: text }];
  return (
    <View role="row" style={[styles.head, { backgroundColor: card, borderColor: border }]}>
      <View role="columnheader" aria-label="Variable" style={{ width: nameWidth ?? 0 }} />
      {[...columns, { code: "h²", name: "", mark: null }].map(({ code, name, mark }) => (
        <View key={code} role="columnheader" style={styles.heading}>
          <Text numberOfLines={1} style={[heading, styles.right]}>
            {code + sign(mark)}
          </Text>
          {name !== "" && (
            <Text
              numberOfLines={1}
              style={[textVariants.small, styles.right, { color: secondary, fontSize: 11 }]}
            >
              {name}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

interface LoadingsTableProps {
  readonly view: LoadingsView;
  /** Draws a line between the variables of one factor and those of the next. */
  readonly isSorted: boolean;
}

export const LoadingsTable = memo(function LoadingsTable({
  view: { caption, columns, rows },
  isSorted,
}: LoadingsTableProps): ReactElement {
  const decimals = useDecimals();
  const shown = rows.map(({ name, mark, loadings, communality }) => ({
    name: name + sign(mark),
    communality: { text: showFixed(communality, decimals), kind: "figure" } satisfies Figure,
    loadings: loadings.map(({ value, isHidden, isSalient }): Figure => ({
      text: isHidden ? "" : showFixed(value, decimals),
      kind: isSalient ? "large" : "small",
    })),
  }));
  const figures = shown.flatMap(({ loadings, communality }) => [...loadings, communality]);
  const { blocks, ...sizes } = layOutLoadings(
    {
      factors: columns.length,
      longestFigure: Math.max(...figures.map(({ text }) => text.length)),
      longestName: Math.max(...shown.map(({ name }) => name.length)),
    },
    useCardContentWidth(true) + 2 * OVERHANG,
    useWindowDimensions().fontScale,
  );
  return (
    <View style={[layout.stack, { marginHorizontal: -OVERHANG }]}>
      {blocks.length > 1 && (
        <ThemedText variant="tag" color="accentText" style={{ paddingHorizontal: OVERHANG }}>
          {`From ${columns[blocks[1][0]].code} on, the table continues below.`}
        </ThemedText>
      )}
      {blocks.map((factors, block) => (
        <View key={block} role="table" aria-label={block === 0 ? caption : `${caption}, continued`}>
          <PinnedHead
            head={<Head columns={factors.map((f) => columns[f])} nameWidth={sizes.nameWidth} />}
          >
            {shown.map(({ name, loadings, communality }, i) => (
              <Row
                key={rows[i].place}
                name={name}
                headings={[...factors.map((f) => columns[f].title), "h²"]}
                figures={[...factors.map((f) => loadings[f]), communality]}
                isRuled={
                  i > 0 &&
                  (sizes.nameWidth === null || (isSorted && rows[i].factor !== rows[i - 1].factor))
                }
                {...sizes}
              />
            ))}
          </PinnedHead>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: "row", paddingVertical: 5, borderBottomWidth: 1 },
  heading: { flex: 1, paddingRight: 2 },
  right: { textAlign: "right" },
  row: { flexDirection: "row", flexWrap: "wrap" },
  name: { paddingVertical: 4, paddingLeft: 8, fontSize: 12 },
  cell: { flexGrow: 1, paddingVertical: 4, paddingRight: 1, textAlign: "right" },
});
