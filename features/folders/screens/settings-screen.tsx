import type { ReactElement } from "react";

import { changeSettings } from "@/core/library/folders";
import { useCatalog, useServices } from "@/core/state/services";
import { showAlpha, showLevel } from "@/domain/numbers/display";
import { ALPHAS, CONFIDENCE_LEVELS, DECIMALS, type Settings } from "@/domain/records/settings";
import { Banner } from "@/shared/components/banner";
import { Page } from "@/shared/components/page";
import { Card } from "@/shared/components/card";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

export function SettingsScreen(): ReactElement {
  const { library, session } = useServices();
  const settings = useCatalog((catalog) => catalog.settings);
  const { runAction, problem } = useAsyncAction();
  const change = (changed: Partial<Settings>): Promise<void> =>
    runAction(async () => {
      await changeSettings(library, changed);
      // A new default applies at once, over what was picked on an analysis screen.
      if (changed.defaultConfidence) {
        session.setState({ confidence: null });
      }
      if (changed.defaultAlpha) {
        session.setState({ alpha: null });
      }
    });
  return (
    <Page title="Settings">
      <Banner tone="bad" text={problem} />
      <Card>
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
        <ThemedText variant="small" color="secondary">
          Small figures and narrow intervals get more decimals. Exports keep every digit.
        </ThemedText>
      </Card>
      <Card title="Privacy">
        <ThemedText color="secondary">
          This app has no account and uses no network. Your data stays on this device and is left
          out of backups, so export what you want to keep.
        </ThemedText>
      </Card>
    </Page>
  );
}
