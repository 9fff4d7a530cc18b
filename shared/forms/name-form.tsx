import type { ReactElement } from "react";
import type { ZodType } from "zod";

import { Banner } from "@/shared/components/banner";
import { PillButton } from "@/shared/components/pill-button";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { FormInput } from "./form-input";
import { useNameForm } from "./use-name-form";

interface NameFormProps {
  readonly name: string;
  readonly rule: ZodType<string, string>;
  readonly save: (name: string) => Promise<void>;
  readonly onSaved: () => void;
}

export function NameForm({ name, rule, save, onSaved }: NameFormProps): ReactElement {
  const { control, handleSubmit } = useNameForm(name, rule);
  const { runAction, busy, problem } = useAsyncAction();
  const submit = handleSubmit((fields) => runAction(() => save(fields.name).then(onSaved)));
  return (
    <>
      <FormInput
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
