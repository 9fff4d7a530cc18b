import type { ReactElement } from "react";

import { showAlpha, showLevel } from "@/domain/numbers/display";
import { ALPHAS, CONFIDENCE_LEVELS, DECIMALS } from "@/domain/records/settings";
import { BackupCard } from "@/features/settings/components/backup-card";
import { SetAsideCard } from "@/features/settings/components/set-aside-card";
import { useSettings } from "@/features/settings/hooks/use-settings";
import { Card } from "@/shared/components/card";
import { Page } from "@/shared/components/page";
import { ThemedText } from "@/shared/components/themed-text";
import { ChipsWithOther } from "@/shared/forms/chips-with-other";
import { ChoiceChips } from "@/shared/forms/choice-chips";

export function SettingsScreen(): ReactElement {
  const { settings, change, level, problem, backup, setAside, deleteSetAside } = useSettings();
  return (
    <Page title="Settings" problem={problem}>
      <Card>
        <ChipsWithOther
          label="Default confidence"
          options={CONFIDENCE_LEVELS}
          nameOf={showLevel}
          {...level}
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
      <BackupCard {...backup} />
      {setAside.length > 0 && <SetAsideCard labels={setAside} remove={deleteSetAside} />}
      <Card title="Privacy">
        <ThemedText color="secondary">
          This app has no account and uses no network. Your data stays on this device and is left
          out of cloud backups.
        </ThemedText>
      </Card>
    </Page>
  );
}
