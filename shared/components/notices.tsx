import { createContext, type PropsWithChildren, type ReactElement, useState } from "react";

interface NoticeActions {
  /** Turns what a job threw into words for the user. */
  readonly messageFor: (error: unknown) => string;
  /** Shows the text on every page until it is dismissed. Null dismisses it. */
  readonly announce: (text: string | null) => void;
}

export const NoticeContext = createContext<string | null>(null);
export const NoticeActionsContext = createContext<NoticeActions>({
  messageFor: () => "That failed.",
  announce: () => undefined,
});

type NoticeProviderProps = PropsWithChildren<Pick<NoticeActions, "messageFor">>;

/** Holds the one message that belongs to no screen, such as a failure after Back. */
export function NoticeProvider({ messageFor, children }: NoticeProviderProps): ReactElement {
  const [notice, announce] = useState<string | null>(null);
  return (
    <NoticeActionsContext value={{ messageFor, announce }}>
      <NoticeContext value={notice}>{children}</NoticeContext>
    </NoticeActionsContext>
  );
}
