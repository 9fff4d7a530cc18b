import type { ReactElement } from "react";

import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { Banner } from "./banner";
import { PillButton } from "./pill-button";
import { ThemedText } from "./themed-text";

export interface Move {
  readonly folders: readonly { readonly id: string; readonly name: string }[];
  /** What moves with the item. */
  readonly consequence: string;
  readonly to: (folderId: string) => Promise<void>;
}

interface MoveFormProps extends Move {
  readonly onDone: () => void;
}

export function MoveForm({ folders, consequence, to, onDone }: MoveFormProps): ReactElement {
  const { runAction, busy, problem } = useAsyncAction();
  return (
    <>
      <ThemedText color="secondary">
        {`${consequence} A name that is in use there gets a number.`}
      </ThemedText>
      <Banner tone="bad" text={problem} />
      {folders.map(({ id, name }) => (
        <PillButton
          key={id}
          variant="outlined"
          icon="folder-outline"
          label={`Move to ${name}`}
          disabled={busy}
          onPress={() => runAction(() => to(id).then(onDone))}
        />
      ))}
    </>
  );
}
