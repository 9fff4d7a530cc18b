import { useHasDraft } from "@/core/drafts/use-draft";
import { addExampleStudy } from "@/core/library/example-study";
import { renameMatrix } from "@/core/library/matrices";
import { useStack } from "@/core/navigation";
import { useServices } from "@/core/state/services";
import { type FolderTab, useFolderTab } from "@/core/state/use-folder-tab";
import { useMoveOffer } from "@/core/state/use-move-offer";
import { MIN_VARIABLES } from "@/domain/limits";
import type { MatrixRecord } from "@/domain/records/index-records";
import { nameRule } from "@/domain/records/names";
import { Refusal } from "@/domain/refusal";
import { type ManagedList, useManagedList } from "@/shared/hooks/use-managed-list";
import { type Search, useSearch } from "@/shared/hooks/use-search";

export interface MatrixList extends FolderTab, ManagedList<MatrixRecord> {
  readonly search: Search<MatrixRecord>;
  readonly open: (matrixId: string) => void;
  readonly edit: (matrixId: string) => void;
  readonly create: () => void;
  readonly hasDraft: (subject: string) => boolean;
  readonly importCsv: () => void;
  readonly pickSamples: () => void;
  readonly loadExample: () => void;
}

export function useMatrixList(): MatrixList {
  const { library, session } = useServices();
  const stack = useStack();
  const tab = useFolderTab("matrix");
  const edit = (matrixId: string): void => stack.navigate("MatrixEditor", { matrixId });
  const open = (matrixId: string): void => stack.navigate("Factorization", { matrixId });
  const moveOffer = useMoveOffer();
  const list = useManagedList((matrix: MatrixRecord) => ({
    nameRule: nameRule(tab.contents?.matrices ?? [], matrix.id),
    consequence: "Its saved results stay, marked as stale.",
    extra: { label: "Edit matrix", run: () => edit(matrix.id) },
    move: moveOffer(matrix),
    rename: (name) => renameMatrix(library, matrix, name),
    remove: () => library.delete([matrix.id]),
  }));
  return {
    ...tab,
    ...list,
    search: useSearch(tab.contents?.matrices ?? [], ({ name }) => name),
    open,
    edit,
    hasDraft: useHasDraft(),
    create: () => stack.navigate("MatrixEditor", {}),
    importCsv: () => list.runAction(tab.pickCsv),
    loadExample: () => list.runAction(() => addExampleStudy(library, tab.folder.id).then(open)),
    pickSamples: () =>
      list.runAction(async () => {
        if ((tab.contents?.samples.length ?? 0) < MIN_VARIABLES) {
          throw new Refusal("Add at least 2 samples on the Samples tab first.");
        }
        session.setState({ selection: [] });
        stack.navigate("Tabs", { screen: "Samples" });
      }),
  };
}
