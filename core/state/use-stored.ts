import { useEffect, useEffectEvent, useState } from "react";

import type { Library } from "@/core/library/library";
import type { BulkRef } from "@/domain/records/index-records";
import { messageForUser } from "@/domain/refusal";

import { useServices } from "./services";

export type Stored<Item, Content> =
  | { readonly ready: true; readonly record: Item; readonly content: Content }
  | { readonly ready: false; readonly problem: string | null };

type ReadBulk<Content> = { readonly id: string } & (
  { readonly content: Content } | { readonly problem: string }
);

/**
 * A record with its bulk, read again whenever that is replaced. Old bulk is never shown. A screen
 * opens at once on what is `atHand`.
 */
export function useStored<Item extends { bulk: BulkRef }, Content>(
  record: Item | undefined,
  read: (library: Library, record: Item) => Promise<Content>,
  atHand?: (record: Item) => Content | undefined,
): Stored<Item, Content> {
  const { library } = useServices();
  const [reading, setReading] = useState<ReadBulk<Content> | undefined>(() => {
    const content = record && atHand?.(record);
    return record && content ? { id: record.bulk.id, content } : undefined;
  });
  const id = record?.bulk.id;
  const readRecord = useEffectEvent(() =>
    record && reading?.id !== id ? read(library, record) : undefined,
  );

  useEffect(() => {
    if (id === undefined) {
      return;
    }
    // The library answers in the order asked, so the last answer is the newest.
    readRecord()?.then(
      (content) => setReading({ id, content }),
      (error: unknown) => setReading({ id, problem: messageForUser(error) }),
    );
  }, [id]);

  if (!record) {
    return { ready: false, problem: "This item has been deleted." };
  }
  if (!reading || reading.id !== id) {
    return { ready: false, problem: null };
  }
  return "content" in reading
    ? { ready: true, record, content: reading.content }
    : { ready: false, problem: reading.problem };
}

/** For an editor: its first reading stays, so that saving does not take the form away. */
export function useFirstReading<Item, Content>(
  stored: Stored<Item, Content>,
): Stored<Item, Content> {
  const [first, setFirst] = useState(stored);
  if (stored.ready && !first.ready) {
    setFirst(stored);
  }
  return first.ready ? first : stored;
}
