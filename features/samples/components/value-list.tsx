import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { rowAfter } from "@/domain/sample-input/input-status";
import { rowText } from "@/domain/sample-input/rows";
import { useListWindow } from "@/features/samples/hooks/use-list-window";
import type { SampleForm } from "@/features/samples/hooks/use-sample-form";
import type { FocusMoves } from "@/features/samples/hooks/use-row-focus";
import { PillButton } from "@/shared/components/pill-button";
import { indexesOf, rowsInView, widened } from "@/shared/components/windowed-grid/grid-window";
import { FormInput } from "@/shared/forms/form-input";
import { useDoubleTapGuard } from "@/shared/hooks/use-double-tap-guard";
import { useHandler } from "@/shared/hooks/use-handler";
import { GUTTER, layout } from "@/shared/theme/sizes";

import { useFormInScope } from "./sample-form-scope";
import { type RowHandlers, ValueRow } from "./value-row";

/** Around one line of text, which grows with the user's font size. */
const ROW_PADDING = 24;
const LINE_HEIGHT = 22;

interface ListHeadProps extends Pick<SampleForm, "control"> {
  readonly moves: FocusMoves;
  readonly isEmpty: boolean;
  readonly onClear: () => void;
  readonly onMeasure: (height: number) => void;
}

function ListHead({ control, moves, isEmpty, onClear, onMeasure }: ListHeadProps): ReactElement {
  return (
    <View
      onLayout={({ nativeEvent: { layout: size } }) => size.height > 0 && onMeasure(size.height)}
      style={styles.head}
    >
      <View style={layout.fill}>
        <FormInput
          control={control}
          name="name"
          label="Name"
          selectTextOnFocus
          returnKeyType="next"
          onFocus={moves.showName}
          onSubmitEditing={() => moves.goToBox()}
        />
      </View>
      <View style={styles.besideField}>
        <PillButton variant="outlined" label="Clear all" disabled={isEmpty} onPress={onClear} />
      </View>
    </View>
  );
}

function useRowHandlers({ actions, focus: { moves }, status }: SampleForm): [RowHandlers, boolean] {
  const { resting, guarded } = useDoubleTapGuard();
  const next = useHandler((id: number) => {
    const nextId = rowAfter(status, id);
    return nextId === null ? moves.goToBox() : moves.goToRow(nextId);
  });
  const remove = (id: number): void => guarded(() => actions.remove(id));
  return [{ ...actions, remove, focused: moves.focused, next }, resting];
}

interface RowsProps {
  readonly top: number;
  readonly fitting: number;
  readonly height: number;
}

/** Those in view, as many again on either side, and the one that has the focus. */
function Rows({ top, fitting, height }: RowsProps): ReactElement {
  const form = useFormInScope();
  const { input, status, focus } = form;
  const { rowCount, focusedRow } = status;
  const [handlers, resting] = useRowHandlers(form);
  const near = indexesOf(widened(rowsInView(top, fitting, rowCount), fitting, rowCount));
  const drawn = [...new Set([...near, focusedRow])].filter((row) => row >= 0).sort((a, b) => a - b);
  return (
    <View style={{ height: rowCount * height }}>
      {drawn.map((index) => (
        <ValueRow
          key={status.idAt(index)}
          id={status.idAt(index)}
          index={index}
          inTable={input.inTable}
          text={rowText(status.rowAt(index))}
          error={status.errorAt(index)}
          isExcluded={status.tally.excludedRows.includes(index)}
          height={height}
          focusRequest={index === focusedRow && focus.request}
          resting={resting}
          handlers={handlers}
        />
      ))}
    </View>
  );
}

/**
 * Its rows have one height, so it places them itself. When a value is added, a FlashList lays out
 * every row, and a VirtualizedList renders all its cells three times.
 */
export function ValueList(): ReactElement {
  const form = useFormInScope();
  const { control, status, focus, actions } = form;
  const [headHeight, setHeadHeight] = useState(0);
  const height =
    ROW_PADDING + Math.ceil(LINE_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  const { top, fitting, scrollProps } = useListWindow(form, { headHeight, height });
  return (
    <ScrollView
      {...scrollProps}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      <ListHead
        control={control}
        moves={focus.moves}
        isEmpty={status.rowCount + status.tally.n + status.tally.markedRows.length === 0}
        onClear={actions.clear}
        onMeasure={setHeadHeight}
      />
      <Rows top={top} fitting={fitting} height={height} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  head: { flexDirection: "row", gap: 8, paddingBottom: 12 },
  besideField: { paddingTop: 22 },
});
