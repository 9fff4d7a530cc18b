import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";

import { Page } from "@/shared/components/page";
import { LeaveGuard } from "@/shared/forms/leave-guard";
import { GUTTER } from "@/shared/theme/measures";

import { type Original, useSampleForm } from "../hooks/use-sample-form";
import { EditorFooter } from "./editor-footer";
import { EditorHead } from "./editor-head";
import { ValueRow } from "./value-row";

export function SampleEditor({ original }: { readonly original: Original | null }): ReactElement {
  const form = useSampleForm(original);
  const list = useRef<FlashListRef<string>>(null);
  const { texts, values } = form.entry;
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
