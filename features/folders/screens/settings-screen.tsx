import type { ReactElement } from "react";

import { changeSettings } from "@/core/library/folders";
import { useCatalog, useWorkbench } from "@/core/state/workbench";
import { showAlpha, showLevel } from "@/domain/numbers/display";
import { ALPHAS, CONFIDENCE_LEVELS, DECIMALS, type Settings } from "@/domain/records/settings";
import { Banner } from "@/shared/components/banner";
import { Page } from "@/shared/components/page";
import { Panel } from "@/shared/components/panel";
import { Words } from "@/shared/components/words";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { useAttempt } from "@/shared/hooks/use-attempt";

export function SettingsScreen(): ReactElement {
  const { library, session } = useWorkbench();
  const settings = useCatalog((catalog) => catalog.settings);
  const { attempt, problem } = useAttempt();
  const change = (changed: Partial<Settings>): Promise<void> =>
    attempt(async () => {
      await changeSettings(library, changed);
      // A new default applies at once, over what was picked on an analysis screen.
      if (changed.defaultConfidence) session.setState({ confidence: null });
      if (changed.defaultAlpha) session.setState({ alpha: null });
    });
  return (
    <Page title="Settings">
      <Banner tone="bad" text={problem} />
      <Panel>
        <ChoiceChips
          label="Default confidence"
          options={CONFIDENCE_LEVELS}
          nameOf={showLevel}
          value={settings.defaultConfidence}
          onChange={(defaultConfidence) => change({ defaultConfidence })}
        />
        <ChoiceChips
          label="Default α"
          options={ALPHAS}
          nameOf={showAlpha}
          value={settings.defaultAlpha}
          onChange={(defaultAlpha) => change({ defaultAlpha })}
        />
        <ChoiceChips
          label="Decimals"
          options={DECIMALS}
          nameOf={String}
          value={settings.decimals}
          onChange={(decimals) => change({ decimals })}
        />
        <Words voice="small" ink="secondary">
          Small figures and narrow intervals get more decimals. Exports keep every digit.
        </Words>
      </Panel>
      <Panel title="Privacy">
        <Words ink="secondary">
          This app has no account and uses no network. Your data stays on this device and is left
          out of backups, so export what you want to keep.
        </Words>
      </Panel>
    </Page>
  );
}
