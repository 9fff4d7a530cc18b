import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

import { useStack } from "@/core/navigation";
import { useServices, useSession } from "@/core/state/services";
import type { SampleRecord } from "@/domain/records/index-records";

export interface Selection {
  /** In the list's order; null when not selecting. */
  readonly ids: readonly string[] | null;
  readonly start: (ids: readonly string[]) => void;
  readonly toggle: (id: string) => void;
  readonly cancel: () => void;
  readonly compare: () => void;
  readonly build: () => void;
}

export function useSelection(samples: readonly SampleRecord[]): Selection {
  const { session } = useServices();
  const stack = useStack();
  const picked = useSession(({ selection }) => selection);
  const ids = picked && samples.map(({ id }) => id).filter((id) => picked.includes(id));
  const start = (selection: readonly string[]): void => session.setState({ selection });
  const cancel = useCallback(() => session.setState({ selection: null }), [session]);
  const selecting = picked !== null;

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
      start(ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id]),
    cancel,
    compare: () => stack.navigate("Comparison", { sampleIds: ids ?? [] }),
    build: () => stack.navigate("Correlation", { sampleIds: ids ?? [] }),
  };
}
