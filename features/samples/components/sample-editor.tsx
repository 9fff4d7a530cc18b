import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useDeferredValue, useRef } from "react";

import type { ValueEntry } from "@/domain/numbers/value-entry";
import { Page } from "@/shared/components/page";
import { LeaveGuard } from "@/shared/forms/leave-guard";
import { GUTTER } from "@/shared/theme/measures";

import { type Original, useSampleForm } from "../hooks/use-sample-form";
import { EditorFooter } from "./editor-footer";
import { EditorHead } from "./editor-head";
import { ValueRow } from "./value-row";

type Rows = Pick<ValueEntry, "texts" | "values">;

const NO_ROWS: Rows = { texts: [], values: [] };

export function SampleEditor({ original }: { readonly original: Original | null }): ReactElement {
  const form = useSampleForm(original);
  const list = useRef<FlashListRef<string>>(null);
  // A list that changes length is drawn after the count and Save. An edit to a row shows at once.
  const lagging = useDeferredValue<Rows>(form.entry, NO_ROWS);
  const { texts, values } = lagging.texts.length === form.entry.texts.length ? form.entry : lagging;
  const footer = (
    <EditorFooter
      form={form}
      onShowRow={(index) =>
        list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false })
      }
      onShowTop={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
    />
  );
  return (
    <Page title={original ? "Edit sample" : "New sample"} hasList footer={footer}>
      <FlashList
        ref={list}
        data={texts}
        drawDistance={120}
        // The key stops a recycled row from taking another row's typing.
        renderItem={({ item, index }) => (
          <ValueRow
            key={index}
            index={index}
            text={item}
            invalid={Number.isNaN(values[index])}
            onChange={form.change}
          />
        )}
        ListHeaderComponent={<EditorHead form={form} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
      />
      <LeaveGuard unsaved={form.unsaved} hasSaved={form.hasSaved} />
    </Page>
  );
}
