import { useEffect, useEffectEvent, useState } from "react";

import type { BulkRef } from "@/domain/records/entries";

import type { Library } from "../library/library";
import { useWorkbench } from "./workbench";

export type Stored<Entry, Content> =
  | { readonly ready: true; readonly entry: Entry; readonly content: Content }
  | { readonly ready: false; readonly problem: string | null };

type Reading<Content> = { readonly id: string } & (
  { readonly content: Content } | { readonly problem: string }
);

/** An entry with its bulk, read again whenever that is replaced. Old bulk is never shown. */
export function useStored<Entry extends { bulk: BulkRef }, Content>(
  entry: Entry | undefined,
  read: (library: Library, entry: Entry) => Promise<Content>,
): Stored<Entry, Content> {
  const { library } = useWorkbench();
  const [reading, setReading] = useState<Reading<Content>>();
  const id = entry?.bulk.id;
  const readEntry = useEffectEvent(() => entry && read(library, entry));

  useEffect(() => {
    if (id === undefined) return;
    // The library answers in the order asked, so the last answer is the newest.
    readEntry()?.then(
      (content) => setReading({ id, content }),
      (error: Error) => setReading({ id, problem: error.message }),
    );
  }, [id]);

  if (!entry) return { ready: false, problem: "This item has been deleted." };
  if (!reading || reading.id !== id) return { ready: false, problem: null };
  return "content" in reading
    ? { ready: true, entry, content: reading.content }
    : { ready: false, problem: reading.problem };
}

/** For an editor: its first reading stays, so that saving does not take the form away. */
export function useFirstReading<Entry, Content>(
  stored: Stored<Entry, Content>,
): Stored<Entry, Content> {
  const [first, setFirst] = useState(stored);
  if (stored.ready && !first.ready) setFirst(stored);
  return first.ready ? first : stored;
}
