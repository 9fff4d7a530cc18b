import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet, useWindowDimensions, View, VirtualizedList } from "react-native";

import { rowText } from "@/domain/sample-input/rows";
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
  const { setFocusedRow, goToRow, goToBox } = focus;
  const marked = useRef(status.tally.markedRows);
  useLayoutEffect(() => {
    marked.current = status.tally.markedRows;
  });
  const handlers = useMemo(
    (): RowHandlers => ({
      ...actions,
      remove: (row) => guarded(() => actions.remove(row)),
      focused: setFocusedRow,
      next: (row) => {
        const other = marked.current.find((index) => index > row);
        return other === undefined ? goToBox() : goToRow(other);
      },
    }),
    [actions, guarded, setFocusedRow, goToRow, goToBox],
  );
  return [handlers, resting];
}

/** Not a FlashList, which lays out every row whenever one is added. These have one height. */
export function ValueList({ form }: ValueListProps): ReactElement {
  const { status, focus, actions } = form;
  const { target } = focus;
  const list = useRef<VirtualizedList<number>>(null);
  const [headHeight, setHeadHeight] = useState(0);
  const height =
    ROW_PADDING + Math.ceil(LINE_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  const [handlers, resting] = useRowHandlers(form);
  const offsetOf = (index: number): number => headHeight + index * height;
  const scrollTo = (offset: number): void =>
    list.current?.scrollToOffset({ offset, animated: false });
  const followEnd = (): void =>
    target?.to === "end" && status.rowCount > 0 ? scrollTo(offsetOf(status.rowCount)) : undefined;
  const showTarget = useEffectEvent(() => {
    if (target?.to === "name") {
      scrollTo(0);
    } else if (target?.to === "row") {
      scrollTo(offsetOf(target.index - 1));
    } else {
      followEnd();
    }
  });
  useEffect(() => showTarget(), [target]);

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
          onSubmitEditing={focus.goToBox}
        />
      </View>
      <View style={styles.besideField}>
        <PillButton
          variant="outlined"
          label="Clear all"
          disabled={status.tally.n + status.tally.markedRows.length === 0}
          onPress={actions.clear}
        />
      </View>
    </View>
  );
  return (
    <VirtualizedList<number>
      ref={list}
      data={status}
      getItemCount={() => status.rowCount}
      getItem={(_, index) => index}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: height, offset: offsetOf(index) })}
      renderItem={({ index }) => (
        <ValueRow
          index={index}
          text={rowText(status.rowAt(index))}
          error={status.errorAt(index)}
          height={height}
          focusRequest={target?.to === "row" && target.index === index && target}
          resting={resting}
          handlers={handlers}
        />
      )}
      ListHeaderComponent={head}
      windowSize={3}
      updateCellsBatchingPeriod={0}
      removeClippedSubviews={false}
      onContentSizeChange={followEnd}
      onLayout={followEnd}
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
