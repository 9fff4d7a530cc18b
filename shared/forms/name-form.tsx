import type { ReactElement } from "react";
import type { ZodType } from "zod";

import { Banner } from "../components/banner";
import { PillButton } from "../components/pill-button";
import { useAttempt } from "../hooks/use-attempt";
import { BoundEntry } from "./bound-entry";
import { useNameForm } from "./use-name-form";

interface Props {
  readonly name: string;
  readonly rule: ZodType<string, string>;
  readonly save: (name: string) => Promise<void>;
  readonly onSaved: () => void;
}

export function NameForm({ name, rule, save, onSaved }: Props): ReactElement {
  const { control, handleSubmit } = useNameForm(name, rule);
  const { attempt, busy, problem } = useAttempt();
  const submit = handleSubmit((fields) => attempt(() => save(fields.name).then(onSaved)));
  return (
    <>
      <BoundEntry
        control={control}
        name="name"
        label="Name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Banner tone="bad" text={problem} />
      <PillButton label="Save" disabled={busy} onPress={submit} />
    </>
  );
}
