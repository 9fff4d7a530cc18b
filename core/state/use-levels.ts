import type { Alpha, Confidence } from "@/domain/records/settings";

import { useCatalog, useSession, useServices } from "./services";

export function useConfidence(): [Confidence, (confidence: Confidence) => void] {
  const { session } = useServices();
  const fallback = useCatalog(({ settings }) => settings.defaultConfidence);
  return [
    useSession(({ confidence }) => confidence) ?? fallback,
    (confidence) => session.setState({ confidence }),
  ];
}

export function useAlpha(): [Alpha, (alpha: Alpha) => void] {
  const { session } = useServices();
  const fallback = useCatalog(({ settings }) => settings.defaultAlpha);
  return [useSession(({ alpha }) => alpha) ?? fallback, (alpha) => session.setState({ alpha })];
}
