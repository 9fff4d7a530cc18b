import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { setSampleSize } from "@/core/library/matrices";
import { useServices } from "@/core/state/services";
import type { MatrixRecord } from "@/domain/records/index-records";
import { SAMPLE_SIZE_RULE } from "@/domain/records/matrix-form";
import { Banner } from "@/shared/components/banner";
import { PillButton } from "@/shared/components/pill-button";
import { FormInput } from "@/shared/forms/form-input";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

const resolver = zodResolver(
  z.object({ n: SAMPLE_SIZE_RULE.refine((n) => n !== null, "Enter a number.") }),
);

interface SampleSizeFormProps {
  readonly record: MatrixRecord;
}

/** Asks for the n that a matrix lacks. The editor corrects it later. */
export function SampleSizeForm({ record }: SampleSizeFormProps): ReactElement {
  const { library } = useServices();
  const { control, handleSubmit } = useForm({ defaultValues: { n: "" }, resolver });
  const { runAction, busy, problem } = useAsyncAction();
  const submit = handleSubmit(({ n }) => runAction(() => setSampleSize(library, record, n)));
  return (
    <>
      <FormInput
        numeric
        control={control}
        name="n"
        label="Sample size n"
        help="How many people or cases the correlations came from."
        keyboardType="number-pad"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Banner tone="bad" text={problem} />
      <PillButton label="Use this n" disabled={busy} onPress={submit} />
    </>
  );
}
