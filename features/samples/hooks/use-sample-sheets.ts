import { rebuildStaleSamples } from "@/core/library/derived-samples";
import { renameSample } from "@/core/library/samples";
import { renameTable } from "@/core/library/tables";
import { useContentsByFolder, useServices } from "@/core/state/services";
import { useMoveOffer } from "@/core/state/use-move-offer";
import { sampleOrTableConsequence } from "@/domain/records/consequences";
import type { FolderContents } from "@/domain/records/folder-contents";
import type { SampleRecord, TableRecord } from "@/domain/records/index-records";
import { nameRule } from "@/domain/records/names";
import { hasAllSources, isStale } from "@/domain/records/sources";
import type { ManagedItem } from "@/shared/components/item-sheet";
import type { AsyncAction } from "@/shared/hooks/use-async-action";
import { type ManagedList, useManagedList } from "@/shared/hooks/use-managed-list";

/** What the sheet of a sample or a table offers. */
export function useSampleSheets(
  { samples, tables }: FolderContents,
  edit: (sampleId: string) => void,
): ManagedList<SampleRecord | TableRecord> {
  const { library } = useServices();
  const all = useContentsByFolder();
  const moveOffer = useMoveOffer();
  const extraOf = (sample: SampleRecord, { runAction }: AsyncAction): ManagedItem["extra"] => {
    if (!sample.derived) {
      return { label: "Edit values", run: () => edit(sample.id) };
    }
    const run = (): unknown => runAction(() => rebuildStaleSamples(library, [sample.id]));
    return isStale(all, sample) && hasAllSources(all, sample)
      ? { label: "Rebuild", run }
      : undefined;
  };
  return useManagedList((item: SampleRecord | TableRecord, action) => {
    const isTable = "groups" in item;
    return {
      nameRule: nameRule(isTable ? tables : samples, item.id),
      consequence: sampleOrTableConsequence(all, item),
      extra: isTable ? undefined : extraOf(item, action),
      move: moveOffer(item),
      rename: (name) =>
        isTable ? renameTable(library, item, name) : renameSample(library, item, name),
      remove: () => library.delete([item.id]),
    };
  });
}
