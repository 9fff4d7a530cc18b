import type { ReactElement } from "react";

import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { Banner } from "./banner";
import { NameList } from "./name-list";
import { PillButton } from "./pill-button";
import { ThemedText } from "./themed-text";

interface ConfirmDeleteProps {
  /** What is deleted, where the title cannot name it. */
  readonly names?: readonly string[];
  readonly consequence: string;
  readonly remove: () => Promise<void>;
  readonly onDone: () => void;
}

export function ConfirmDelete({
  names,
  consequence,
  remove,
  onDone,
}: ConfirmDeleteProps): ReactElement {
  const { runAction, busy, problem } = useAsyncAction();
  return (
    <>
      {names && <NameList label="To be deleted" names={names} />}
      <ThemedText color="secondary">{`${consequence} This cannot be undone.`}</ThemedText>
      <Banner tone="bad" text={problem} />
      <PillButton
        variant="red"
        label="Delete"
        disabled={busy}
        onPress={() => runAction(() => remove().then(onDone))}
      />
      <PillButton variant="outlined" label="Cancel" onPress={onDone} />
    </>
  );
}
