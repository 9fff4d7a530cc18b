import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { type DeletionQuestion, deletionQuestion } from "@/domain/records/consequences";
import { EMPTY_FOLDER } from "@/domain/records/folder-contents";
import { useStack } from "@/core/navigation";
import { useActiveFolder, useServices, useSession } from "@/core/state/services";
import type { SampleRecord } from "@/domain/records/index-records";
import { oldestFirst } from "@/domain/tables/sample";

interface Deletion extends DeletionQuestion {
  readonly remove: () => Promise<void>;
}

export interface Selection {
  /** In the list's order; null when not selecting. */
  readonly ids: readonly string[] | null;
  readonly start: (ids: readonly string[]) => void;
  readonly tickOf: (ids: readonly string[]) => boolean | "mixed";
  /** Ticks them all, or unticks them if they all are. */
  readonly toggle: (ids: readonly string[]) => void;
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
  readonly makeScale: () => void;
}

export function useSelection(shown: readonly SampleRecord[]): Selection {
  const { library, session } = useServices();
  const { folder, contents: read } = useActiveFolder();
  const contents = read ?? EMPTY_FOLDER;
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const stack = useStack();
  const picked = useSession(({ selection }) => selection);
  const ticked = new Set(picked);
  const ids = picked && contents.samples.map(({ id }) => id).filter((id) => ticked.has(id));
  const start = (selection: readonly string[]): void => session.setState({ selection });
  const cancel = useCallback(() => session.setState({ selection: null }), [session]);
  const selecting = picked !== null;
  const chosen = ids ?? [];
  const hasAll = chosen.length > 0 && shown.every(({ id }) => ticked.has(id));
  const tickOf: Selection["tickOf"] = (some) =>
    some.every((id) => ticked.has(id)) || (some.some((id) => ticked.has(id)) && "mixed");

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
    tickOf,
    toggle: (some) =>
      start(
        tickOf(some) === true ? chosen.filter((id) => !some.includes(id)) : [...chosen, ...some],
      ),
    hasAll,
    toggleAll: () => start(hasAll ? [] : [...chosen, ...shown.map(({ id }) => id)]),
    deletion,
    askToDelete: () =>
      setDeletion({
        ...deletionQuestion(
          { all: library.catalog.getState().contentsByFolder, contents },
          chosen,
          shown,
        ),
        remove: () => library.delete(chosen).then(cancel),
      }),
    stopAsking: () => setDeletion(null),
    cancel,
    compare: () =>
      stack.navigate(chosen.length > 2 ? "Groups" : "Comparison", { sampleIds: chosen }),
    build: () => stack.navigate("Correlation", { sampleIds: chosen }),
    makeScale: () =>
      stack.navigate("Scale", {
        items: oldestFirst(contents.samples.filter(({ id }) => ticked.has(id))).map(({ id }) => ({
          sampleId: id,
          reversed: false,
        })),
      }),
  };
}
