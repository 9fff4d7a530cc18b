import { useMemo, useState } from "react";

/** Where the list is asked to go. Each request is a new object, so that it can be repeated. */
export type ListTarget =
  { readonly to: "name" | "end" | "box" } | { readonly to: "row"; readonly index: number };

export interface RowFocus {
  /** Null while the box has the focus. */
  readonly focusedRow: number | null;
  readonly target: ListTarget | null;
  readonly setFocusedRow: (index: number | null) => void;
  readonly showName: () => void;
  readonly showEnd: () => void;
  readonly goToRow: (index: number) => void;
  readonly goToBox: () => void;
}

export function useRowFocus(): RowFocus {
  const [{ focusedRow, target }, setState] = useState<Pick<RowFocus, "focusedRow" | "target">>({
    focusedRow: null,
    target: null,
  });
  const moves = useMemo((): Omit<RowFocus, "focusedRow" | "target"> => {
    const ask = (next: ListTarget): void => setState((last) => ({ ...last, target: next }));
    return {
      setFocusedRow: (index) => setState({ focusedRow: index, target: null }),
      showName: () => ask({ to: "name" }),
      showEnd: () => setState({ focusedRow: null, target: { to: "end" } }),
      goToRow: (index) => ask({ to: "row", index }),
      goToBox: () => ask({ to: "box" }),
    };
  }, []);
  return { focusedRow, target, ...moves };
}
