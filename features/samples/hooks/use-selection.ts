import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { counted, showCount } from "@/domain/numbers/display";
import { EMPTY_FOLDER, type FolderContents } from "@/domain/records/folder-contents";
import { useStack } from "@/core/navigation";
import { useActiveFolder, useServices, useSession } from "@/core/state/services";
import type { SampleRecord } from "@/domain/records/index-records";

interface Deletion {
  readonly title: string;
  /** Those that the search hides come first. */
  readonly names: readonly string[];
  readonly consequence: string;
  readonly remove: () => Promise<void>;
}

export interface Selection {
  /** In the list's order; null when not selecting. */
  readonly ids: readonly string[] | null;
  readonly start: (ids: readonly string[]) => void;
  readonly toggle: (id: string) => void;
  /** Every sample that the search shows is selected. */
  readonly hasAll: boolean;
  readonly toggleAll: () => void;
  /** What the confirmation is open on. */
  readonly deletion: Deletion | null;
  readonly askToDelete: () => void;
  readonly stopAsking: () => void;
  readonly cancel: () => void;
  readonly compare: () => void;
  readonly build: () => void;
}

function consequenceOf({ histograms, results }: FolderContents, ids: readonly string[]): string {
  const gone = new Set<string | null>(ids);
  const deleted = histograms.filter(({ sampleId }) => gone.has(sampleId)).length;
  const kept = results.filter(({ sources }) => sources.some(({ id }) => gone.has(id))).length;
  return (
    `This deletes ${counted(ids.length, "sample")}` +
    (deleted > 0 ? ` and ${counted(deleted, "saved histogram")}.` : ".") +
    (kept > 0
      ? ` ${counted(kept, "saved result stays", "saved results stay")}, marked as stale.`
      : "")
  );
}

function describeDeletion(
  contents: FolderContents,
  ids: readonly string[],
  shown: readonly SampleRecord[],
): Omit<Deletion, "remove"> {
  const ticked = new Set(ids);
  const inView = new Set(shown.map(({ id }) => id));
  const hidden = contents.samples.filter(({ id }) => ticked.has(id) && !inView.has(id));
  const ofThem = ids.length === 1 ? "it" : `${showCount(hidden.length)} of them`;
  return {
    title: `Delete ${counted(ids.length, "sample")}?`,
    names: [
      ...hidden.map(({ name }) => `${name} (hidden)`),
      ...shown.filter(({ id }) => ticked.has(id)).map(({ name }) => name),
    ],
    consequence:
      (hidden.length > 0 ? `The search hides ${ofThem}. ` : "") + consequenceOf(contents, ids),
  };
}

export function useSelection(shown: readonly SampleRecord[]): Selection {
  const { library, session } = useServices();
  const { folder, contents: read } = useActiveFolder();
  const contents = read ?? EMPTY_FOLDER;
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const stack = useStack();
  const picked = useSession(({ selection }) => selection);
  const ids = picked && contents.samples.map(({ id }) => id).filter((id) => picked.includes(id));
  const start = (selection: readonly string[]): void => session.setState({ selection });
  const cancel = useCallback(() => session.setState({ selection: null }), [session]);
  const selecting = picked !== null;
  const chosen = ids ?? [];
  const hasAll = chosen.length > 0 && shown.every(({ id }) => chosen.includes(id));

  useEffect(() => cancel, [cancel, folder.id]);

  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== "android") {
        return;
      }
      const back = BackHandler.addEventListener("hardwareBackPress", () => {
        cancel();
        return true;
      });
      return () => back.remove();
    }, [selecting, cancel]),
  );

  return {
    ids,
    start,
    toggle: (id) =>
      start(ids?.includes(id) ? ids.filter((other) => other !== id) : [...chosen, id]),
    hasAll,
    toggleAll: () => start(hasAll ? [] : [...chosen, ...shown.map(({ id }) => id)]),
    deletion,
    askToDelete: () =>
      setDeletion({
        ...describeDeletion(contents, chosen, shown),
        remove: () => library.delete(chosen).then(cancel),
      }),
    stopAsking: () => setDeletion(null),
    cancel,
    compare: () => stack.navigate("Comparison", { sampleIds: chosen }),
    build: () => stack.navigate("Correlation", { sampleIds: chosen }),
  };
}
