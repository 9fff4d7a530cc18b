import { deleteSetAside } from "@/core/library/set-aside";
import { changeSettings } from "@/core/library/settings";
import { useCatalog, useServices } from "@/core/state/services";
import type { Settings } from "@/domain/records/settings";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import type { BackupSource } from "./use-backup";
import { type DefaultLevel, useDefaultLevel } from "./use-default-level";

export interface SettingsForm {
  readonly settings: Settings;
  readonly change: (changed: Partial<Settings>) => void;
  readonly level: DefaultLevel;
  readonly backup: BackupSource;
  /** The names of the damaged data that is kept. */
  readonly setAside: readonly string[];
  readonly deleteSetAside: () => Promise<void>;
  readonly problem: string | null;
}

export function useSettings(): SettingsForm {
  const { library, session, files } = useServices();
  const { follow, problem } = useAsyncAction();
  const settings = useCatalog((catalog) => catalog.settings);
  const change: SettingsForm["change"] = (changed) =>
    follow(
      changeSettings(library, changed).then(() => {
        // A new default applies at once, over what was picked on an analysis screen.
        session.setState({
          ...(changed.defaultConfidence && { confidence: null, typedLevel: null }),
          ...(changed.defaultAlpha && { alpha: null }),
        });
      }),
    );
  return {
    settings,
    problem,
    backup: {
      files,
      openLibrary: async () => library,
      lastBackupAt: settings.lastBackupAt,
      onRestored: () =>
        session.setState({ confidence: null, typedLevel: null, alpha: null, selection: null }),
    },
    setAside: useCatalog(({ setAside }) => setAside).map(({ label }) => label),
    deleteSetAside: () => deleteSetAside(library),
    change,
    level: useDefaultLevel(settings.defaultConfidence, (defaultConfidence) =>
      change({ defaultConfidence }),
    ),
  };
}
