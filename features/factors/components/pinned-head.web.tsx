import type { ReactElement } from "react";

import type { PinnedHeadProps } from "./pinned-head";

/** A browser reports scrolling late, so there it pins the head itself. */
export function PinnedHead({ head, children }: PinnedHeadProps): ReactElement {
  return (
    <div>
      <div style={{ position: "sticky", top: 0, zIndex: 1 }}>{head}</div>
      {children}
    </div>
  );
}
