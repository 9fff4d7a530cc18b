import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";

import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";
import { GUTTER, layout } from "@/shared/theme/sizes";

import { useBottomRoom } from "./page";

interface RowListProps<T> {
  readonly items: readonly T[];
  readonly row: (item: T) => ReactElement;
  readonly header?: ReactElement | false;
  readonly empty?: ReactElement;
  /** An item added at the end is scrolled into view. */
  readonly showEnd?: boolean;
}

/** Never feed it from useDeferredValue: FlashList then draws rows that its data lacks, and throws. */
export function RowList<T extends { readonly id: string }>({
  items,
  row,
  header,
  empty,
  showEnd,
}: RowListProps<T>): ReactElement {
  const paddingBottom = useBottomRoom();
  const scroller = useRef<FlashListRef<T>>(null);
  const count = useRef(items.length);
  useEffect(() => {
    if (showEnd && items.length > count.current) {
      scroller.current?.scrollToEnd({ animated: false });
    }
    count.current = items.length;
  }, [showEnd, items.length]);
  const list = (
    <FlashList
      ref={scroller}
      data={items}
      drawDistance={header ? 400 : 120}
      keyExtractor={({ id }) => id}
      // The key stops a recycled row from keeping another item's swipe.
      renderItem={({ item }) => (
        <View key={item.id} style={{ paddingBottom: 10 }}>
          {row(item)}
        </View>
      )}
      ListHeaderComponent={
        header ? <View style={[layout.stack, { paddingBottom: GUTTER }]}>{header}</View> : null
      }
      ListEmptyComponent={empty}
      // Left on, this would hold a new first item out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
  return <>{useHeldWhileHidden<ReactElement | null>(list, null)}</>;
}
