import { useState } from "react";

import type { ItemStep, ManagedItem } from "@/shared/components/item-sheet";

import { type AsyncAction, useAsyncAction } from "./use-async-action";

/** A list whose rows can be renamed and deleted, and whose own actions can fail. */
export interface ManagedList<Item> extends Omit<AsyncAction, "busy"> {
  /** What the list's sheet is open on. */
  readonly managed: ManagedItem | null;
  readonly manage: (item: Item, step: ItemStep) => void;
  readonly stopManaging: () => void;
}

export function useManagedList<Item extends { readonly name: string }>(
  describe: (item: Item, action: AsyncAction) => Omit<ManagedItem, "name" | "step">,
): ManagedList<Item> {
  const [managed, setManaged] = useState<ManagedItem | null>(null);
  const action = useAsyncAction();
  return {
    ...action,
    managed,
    manage: (item, step) => setManaged({ name: item.name, step, ...describe(item, action) }),
    stopManaging: () => setManaged(null),
  };
}
