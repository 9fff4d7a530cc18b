import { type PropsWithChildren, type ReactElement, useState } from "react";

import { KeypadContext, KeypadLink } from "./keypad-link";

/** Goes around a keypad and the fields that it types into. */
export function KeypadScope({ children }: PropsWithChildren): ReactElement {
  const [link] = useState(() => new KeypadLink());
  return <KeypadContext value={link}>{children}</KeypadContext>;
}
