import type { ReactElement } from "react";

import { useAttempt } from "../hooks/use-attempt";
import { Banner } from "./banner";
import { PillButton } from "./pill-button";
import { Words } from "./words";

interface Props {
  readonly consequence: string;
  readonly remove: () => Promise<void>;
  readonly onDone: () => void;
}

export function ConfirmDelete({ consequence, remove, onDone }: Props): ReactElement {
  const { attempt, busy, problem } = useAttempt();
  return (
    <>
      <Words ink="secondary">{`${consequence} This cannot be undone.`}</Words>
      <Banner tone="bad" text={problem} />
      <PillButton
        look="red"
        label="Delete"
        disabled={busy}
        onPress={() => attempt(() => remove().then(onDone))}
      />
      <PillButton look="outlined" label="Cancel" onPress={onDone} />
    </>
  );
}
