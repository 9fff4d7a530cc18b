import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { counted, showCount } from "@/domain/numbers/display";
import type { TableHeading } from "@/domain/records/sample-list";
import type { SampleList } from "@/features/samples/hooks/use-sample-list";
import { Icon, type IconName } from "@/shared/components/icon";
import { IconButton } from "@/shared/components/icon-button";
import { ThemedText } from "@/shared/components/themed-text";
import { useHaptics } from "@/shared/hooks/use-haptics";
import { useTouchFeedback } from "@/shared/theme/motion";
import { layout, TOUCH_TARGET } from "@/shared/theme/sizes";

interface TableHeadingRowProps {
  readonly heading: TableHeading;
  readonly list: SampleList;
}

const TICK_ICONS: Record<string, IconName> = {
  true: "checkbox-marked",
  mixed: "minus-box",
  false: "checkbox-blank-outline",
};

/** A tap folds the table's samples away, or in Select ticks them all. */
export function TableHeadingRow({ heading, list }: TableHeadingRowProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const { table, sampleIds, sampleCount, isOpen } = heading;
  const { selection } = list;
  const haptics = useHaptics();
  const isSelecting = selection.ids !== null;
  const ticked = selection.tickOf(sampleIds);
  const found = sampleIds.length < sampleCount ? `${showCount(sampleIds.length)} of ` : "";
  const detail = `${counted(table.rowCount, "row")} · ${found}${counted(sampleCount, "sample")}`;
  const chevron = isOpen ? "chevron-down" : "chevron-right";
  const fold = (): void => list.toggleFold(table.id);
  const tick = (): void => selection.toggle(sampleIds);
  return (
    <View style={[layout.row, { gap: 0 }]}>
      <Pressable
        role={isSelecting ? "checkbox" : "button"}
        aria-label={`Table ${table.name}, ${detail}`}
        aria-checked={isSelecting ? ticked : undefined}
        aria-expanded={isSelecting ? undefined : isOpen}
        onPress={isSelecting ? tick : fold}
        onLongPress={() => {
          haptics("longPress");
          tick();
        }}
        style={({ pressed }) => [layout.row, styles.body, touchFeedback(pressed)]}
      >
        <Icon
          name={isSelecting ? TICK_ICONS[String(ticked)] : chevron}
          color={ticked ? "accent" : "secondary"}
        />
        <View style={layout.fill}>
          <ThemedText variant="strong" numberOfLines={2}>
            {table.name}
          </ThemedText>
          <ThemedText variant="small" color="secondary">
            {detail}
          </ThemedText>
        </View>
      </Pressable>
      {isSelecting ? (
        <IconButton
          label={`${isOpen ? "Fold" : "Unfold"} table ${table.name}`}
          icon={chevron}
          onPress={fold}
        />
      ) : (
        <>
          <IconButton
            label={`Open table ${table.name}`}
            icon="table"
            color="accentText"
            onPress={() => list.openTable(table.id)}
          />
          <IconButton
            label={`Actions for table ${table.name}`}
            icon="dots-vertical"
            onPress={() => list.manage(table, "menu")}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, minHeight: TOUCH_TARGET } });
