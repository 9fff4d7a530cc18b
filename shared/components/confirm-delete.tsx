import type { ReactElement } from "react";

import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { Banner } from "./banner";
import { PillButton } from "./pill-button";
import { ThemedText } from "./themed-text";

interface ConfirmDeleteProps {
  readonly consequence: string;
  readonly remove: () => Promise<void>;
  readonly onDone: () => void;
}

export function ConfirmDelete({ consequence, remove, onDone }: ConfirmDeleteProps): ReactElement {
  const { runAction, busy, problem } = useAsyncAction();
  return (
    <>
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
