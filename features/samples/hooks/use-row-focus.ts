import { useMemo, useState } from "react";

/** What the list keeps in view. Each request is a new object, so that it can be repeated. */
type ListTarget = { readonly to: "name" | "end" } | { readonly to: "row"; readonly id: number };

interface FocusState {
  /** The id of the row that takes the keys. Null for the box, here and in every move. */
  readonly focusedId: number | null;
  /** Set until that field has taken the focus. */
  readonly request: object | null;
  readonly target: ListTarget | null;
}

export interface FocusMoves {
  /** A field reports that it has the focus. */
  readonly focused: (id: number | null) => void;
  /** Brings what a key has changed into view. */
  readonly typedIn: (id: number | null) => void;
  readonly goToRow: (id: number) => void;
  /** The list stays where it is, unless it is given a row to show. */
  readonly goToBox: (shownId?: number) => void;
  readonly showName: () => void;
  readonly stopFollowing: () => void;
}

export interface RowFocus extends FocusState {
  readonly moves: FocusMoves;
}

const IN_BOX: FocusState = { focusedId: null, request: null, target: null };

function movedTo(id: number | null): FocusState {
  return { focusedId: id, request: {}, target: id === null ? { to: "end" } : { to: "row", id } };
}

/** `firstId` takes the keys at first, and is brought into view. */
export function useRowFocus(firstId: number | null | undefined): RowFocus {
  const [state, setState] = useState(() => (firstId === undefined ? IN_BOX : movedTo(firstId)));
  const moves = useMemo((): FocusMoves => {
    const show = (target: ListTarget | null): void => setState((last) => ({ ...last, target }));
    return {
      focused: (id) =>
        setState(({ focusedId, target }) => ({
          focusedId: id,
          request: null,
          target: id === focusedId ? target : null,
        })),
      typedIn: (id) => setState({ ...movedTo(id), request: null }),
      goToRow: (id) => setState(movedTo(id)),
      goToBox: (id) =>
        setState({ ...movedTo(null), target: id === undefined ? null : { to: "row", id } }),
      showName: () => show({ to: "name" }),
      stopFollowing: () => show(null),
    };
  }, []);
  return { ...state, moves };
}
