import type { Alpha } from "@/domain/records/settings";

import { useCatalog, useServices, useSession } from "./services";

export function useConfidence(): [number, (confidence: number) => void] {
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
