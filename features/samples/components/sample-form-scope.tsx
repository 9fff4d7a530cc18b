import { createContext, type PropsWithChildren, type ReactElement, useContext } from "react";

import {
  type SampleForm,
  type SampleFormSource,
  useSampleForm,
} from "@/features/samples/hooks/use-sample-form";
import { LeaveGuard } from "@/shared/forms/leave-guard";

const SampleFormContext = createContext<SampleForm | null>(null);

/** Holds the editor's state, so that a key renders the parts that read it and not their page. */
export function SampleFormScope({
  source,
  children,
}: PropsWithChildren<{ readonly source: SampleFormSource }>): ReactElement {
  const form = useSampleForm(source);
  return (
    <SampleFormContext value={form}>
      {children}
      <LeaveGuard unsaved={form.unsaved} draft={form.draft} />
    </SampleFormContext>
  );
}

export function useFormInScope(): SampleForm {
  const form = useContext(SampleFormContext);
  if (!form) {
    throw new Error("This part of the editor is outside its SampleFormScope.");
  }
  return form;
}
