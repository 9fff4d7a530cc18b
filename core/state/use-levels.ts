import type { Alpha } from "@/domain/records/settings";

import { useCatalog, useServices, useSession } from "./services";

export interface LevelChoice {
  /** The chip that was last chosen, or the default. */
  readonly picked: number;
  readonly pick: (confidence: number) => void;
  readonly typed: string | null;
  readonly type: (text: string) => void;
}

export function useLevelChoice(): LevelChoice {
  const { session } = useServices();
  const fallback = useCatalog(({ settings }) => settings.defaultConfidence);
  return {
    picked: useSession(({ confidence }) => confidence) ?? fallback,
    pick: (confidence) => session.setState({ confidence, typedLevel: null }),
    typed: useSession(({ typedLevel }) => typedLevel),
    type: (typedLevel) => session.setState({ typedLevel }),
  };
}

export function useAlpha(): [Alpha, (alpha: Alpha) => void] {
  const { session } = useServices();
  const fallback = useCatalog(({ settings }) => settings.defaultAlpha);
  return [useSession(({ alpha }) => alpha) ?? fallback, (alpha) => session.setState({ alpha })];
}
