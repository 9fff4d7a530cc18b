import { changeSettings } from "@/core/library/settings";
import { useCatalog, useServices } from "@/core/state/services";
import type { Settings } from "@/domain/records/settings";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

export interface SettingsForm {
  readonly settings: Settings;
  readonly change: (changed: Partial<Settings>) => void;
  readonly problem: string | null;
}

export function useSettings(): SettingsForm {
  const { library, session } = useServices();
  const { runAction, problem } = useAsyncAction();
  return {
    settings: useCatalog(({ settings }) => settings),
    problem,
    change: (changed) =>
      runAction(async () => {
        await changeSettings(library, changed);
        // A new default applies at once, over what was picked on an analysis screen.
        session.setState({
          ...(changed.defaultConfidence && { confidence: null }),
          ...(changed.defaultAlpha && { alpha: null }),
        });
      }),
  };
}
