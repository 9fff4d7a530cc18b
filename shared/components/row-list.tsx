import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, startTransition, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";
import { GUTTER, layout } from "@/shared/theme/sizes";

import { useBottomRoom } from "./page";

const ROWS_A_STEP = 3;
const SCREENFUL = 12;
/** Of a row that is still to be drawn. */
const LIKELY_HEIGHT = 90;

interface RowListProps<T> {
  readonly items: readonly T[];
  readonly row: (item: T) => ReactElement;
  readonly header?: ReactElement | false;
  readonly empty?: ReactElement;
  /** An item added at the end is scrolled into view. */
  readonly showEnd?: boolean;
}

/**
 * FlashList draws its first screenful in one go, which would hold up the screen's opening. So that
 * comes in steps, the header with the first.
 */
function useRowsDrawn(hasContent: boolean): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (hasContent) {
      startTransition(() => setCount(count < SCREENFUL ? count + ROWS_A_STEP : Infinity));
    }
  }, [count, hasContent]);
  return count;
}

function Rows<T extends { readonly id: string }>({
  items,
  row,
  header,
  empty,
  showEnd,
}: RowListProps<T>): ReactElement {
  const paddingBottom = useBottomRoom();
  const drawn = useRowsDrawn(items.length > 0 || Boolean(header));
  const scroller = useRef<FlashListRef<T>>(null);
  const count = useRef(items.length);
  useEffect(() => {
    if (showEnd && items.length > count.current) {
      scroller.current?.scrollToEnd({ animated: false });
    }
    count.current = items.length;
  }, [showEnd, items.length]);
  return (
    <FlashList
      ref={scroller}
      data={items}
      drawDistance={header ? 400 : 120}
      keyExtractor={({ id }) => id}
      // The key stops a recycled row from keeping another item's swipe.
      renderItem={({ item, index }) => (
        <View key={item.id} style={{ paddingBottom: 10 }}>
          {index < drawn ? row(item) : <View style={{ height: LIKELY_HEIGHT }} />}
        </View>
      )}
      ListHeaderComponent={
        header && drawn > 0 ? (
          <View style={[layout.stack, { paddingBottom: GUTTER }]}>{header}</View>
        ) : null
      }
      ListEmptyComponent={empty}
      // Left on, this would hold a new first item out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

/** Never feed it from useDeferredValue: FlashList then draws rows that its data lacks, and throws. */
export function RowList<T extends { readonly id: string }>(props: RowListProps<T>): ReactElement {
  return <>{useHeldWhileHidden<ReactElement | null>(<Rows {...props} />, null)}</>;
}
