import { type RefObject, useEffect, useRef, useState } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";

import { useHandler } from "@/shared/hooks/use-handler";

import type { SampleForm } from "./use-sample-form";

/** Until the list has been measured. */
const LIKELY_FITTING = 5;

interface RowSizes {
  readonly headHeight: number;
  readonly height: number;
}

interface ListWindow {
  /** The first row in view. */
  readonly top: number;
  /** How many rows the list has room for. */
  readonly fitting: number;
  readonly scrollProps: ScrollViewProps & { readonly ref: RefObject<ScrollView | null> };
}

/** Keeps the focus's target in view. A row can be reached only once the list has been laid out. */
export function useListWindow(
  { status, focus: { target, moves } }: SampleForm,
  { headHeight, height }: RowSizes,
): ListWindow {
  const list = useRef<ScrollView>(null);
  const view = useRef({ top: 0, height: 0 });
  const [top, setTop] = useState(0);
  const [fitting, setFitting] = useState(LIKELY_FITTING);
  const follow = useHandler(() => {
    const scrollTo = (y: number): void => list.current?.scrollTo({ y, animated: false });
    if (target?.to === "row") {
      const index = status.indexOf(target.id);
      const middle = headHeight + (index + 0.5) * height - view.current.top;
      if (index >= 0 && view.current.height > 0 && (middle < 0 || middle > view.current.height)) {
        scrollTo(headHeight + (index - 1) * height);
      }
    } else if (target?.to === "name") {
      scrollTo(0);
    } else if (target && status.rowCount > 0) {
      scrollTo(headHeight + status.rowCount * height);
    }
  });
  useEffect(() => follow(), [follow, target, headHeight]);

  return {
    top,
    fitting,
    scrollProps: {
      ref: list,
      onContentSizeChange: follow,
      onLayout: ({ nativeEvent: { layout } }) => {
        view.current.height = layout.height;
        // A screen that is hidden has no size, and keeps its rows.
        setFitting((last) => Math.ceil(layout.height / height) || last);
        follow();
      },
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        view.current.top = contentOffset.y;
        setTop(Math.floor((contentOffset.y - headHeight) / height));
      },
      onScrollBeginDrag: moves.stopFollowing,
    },
  };
}
