import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import type { ScrollViewProps, VirtualizedList } from "react-native";

import type { SampleForm } from "./use-sample-form";

interface RowSizes {
  readonly headHeight: number;
  readonly height: number;
}

type FollowingProps = Pick<
  ScrollViewProps,
  "onLayout" | "onContentSizeChange" | "onScroll" | "onScrollBeginDrag"
> & { readonly ref: RefObject<VirtualizedList<number> | null> };

/** Keeps the focus's target in view. A row can be reached only once the list has been laid out. */
export function useListTarget(
  { status, focus: { target, moves } }: SampleForm,
  { headHeight, height }: RowSizes,
): FollowingProps {
  const list = useRef<VirtualizedList<number>>(null);
  const view = useRef({ top: 0, height: 0 });
  const scrollTo = (offset: number): void =>
    list.current?.scrollToOffset({ offset, animated: false });
  const showRow = (index: number): void => {
    const middle = headHeight + (index + 0.5) * height - view.current.top;
    if (index >= 0 && view.current.height > 0 && (middle < 0 || middle > view.current.height)) {
      scrollTo(headHeight + (index - 1) * height);
    }
  };
  const follow = (): void => {
    if (target?.to === "row") {
      showRow(status.indexOf(target.id));
    } else if (target?.to === "name") {
      scrollTo(0);
    } else if (target && status.rowCount > 0) {
      scrollTo(headHeight + status.rowCount * height);
    }
  };
  const followNewTarget = useEffectEvent(follow);
  useEffect(() => followNewTarget(), [target, headHeight]);

  return {
    ref: list,
    onContentSizeChange: follow,
    onLayout: ({ nativeEvent }) => {
      view.current.height = nativeEvent.layout.height;
      follow();
    },
    onScroll: ({ nativeEvent }) => {
      view.current.top = nativeEvent.contentOffset.y;
    },
    onScrollBeginDrag: moves.stopFollowing,
  };
}
