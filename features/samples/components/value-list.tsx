import { type ReactElement, useLayoutEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View, VirtualizedList } from "react-native";

import { isBlank, rowText } from "@/domain/sample-input/rows";
import { useListTarget } from "@/features/samples/hooks/use-list-target";
import type { SampleForm } from "@/features/samples/hooks/use-sample-form";
import { PillButton } from "@/shared/components/pill-button";
import { FormInput } from "@/shared/forms/form-input";
import { useDoubleTapGuard } from "@/shared/hooks/use-double-tap-guard";
import { GUTTER, layout } from "@/shared/theme/sizes";

import { type RowHandlers, ValueRow } from "./value-row";

/** Around one line of text, which grows with the user's font size. */
const ROW_PADDING = 24;
const LINE_HEIGHT = 22;

interface ValueListProps {
  readonly form: SampleForm;
}

function useRowHandlers({ actions, focus, status }: SampleForm): [RowHandlers, boolean] {
  const { resting, guarded } = useDoubleTapGuard();
  const { moves } = focus;
  const latest = useRef(status);
  useLayoutEffect(() => {
    latest.current = status;
  });
  const handlers = useMemo(
    (): RowHandlers => ({
      ...actions,
      remove: (id) => guarded(() => actions.remove(id)),
      focused: moves.focused,
      next: (id) => {
        const { tally, rowCount, indexOf, idAt, rowAt } = latest.current;
        const from = indexOf(id);
        if (from + 1 < rowCount && isBlank(rowAt(from + 1))) {
          return moves.goToRow(idAt(from + 1));
        }
        const marked = tally.markedRows.find((index) => index > from && index < rowCount);
        return marked === undefined ? moves.goToBox() : moves.goToRow(idAt(marked));
      },
    }),
    [actions, guarded, moves],
  );
  return [handlers, resting];
}

/** Not a FlashList, which lays out every row whenever one is added. These have one height. */
export function ValueList({ form }: ValueListProps): ReactElement {
  const { status, focus, actions } = form;
  const [headHeight, setHeadHeight] = useState(0);
  const height =
    ROW_PADDING + Math.ceil(LINE_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  const [handlers, resting] = useRowHandlers(form);
  const following = useListTarget(form, { headHeight, height });

  const head = (
    <View
      onLayout={({ nativeEvent }) => setHeadHeight((last) => nativeEvent.layout.height || last)}
      style={styles.head}
    >
      <View style={layout.fill}>
        <FormInput
          control={form.control}
          name="name"
          label="Name"
          selectTextOnFocus
          returnKeyType="next"
          onFocus={focus.moves.showName}
          onSubmitEditing={() => focus.moves.goToBox()}
        />
      </View>
      <View style={styles.besideField}>
        <PillButton
          variant="outlined"
          label="Clear all"
          disabled={status.rowCount + status.tally.n + status.tally.markedRows.length === 0}
          onPress={actions.clear}
        />
      </View>
    </View>
  );
  return (
    <VirtualizedList<number>
      {...following}
      data={status}
      getItemCount={() => status.rowCount}
      getItem={(_, index) => status.idAt(index)}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: height, offset: headHeight + index * height })}
      renderItem={({ item: id, index }) => (
        <ValueRow
          id={id}
          index={index}
          inTable={form.input.inTable}
          text={rowText(status.rowAt(index))}
          error={status.errorAt(index)}
          isExcluded={status.tally.excludedRows.includes(index)}
          height={height}
          focusRequest={id === focus.focusedId && focus.request}
          resting={resting}
          handlers={handlers}
        />
      )}
      ListHeaderComponent={head}
      windowSize={3}
      updateCellsBatchingPeriod={0}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  head: { flexDirection: "row", gap: 8, paddingBottom: 12 },
  besideField: { paddingTop: 22 },
});
