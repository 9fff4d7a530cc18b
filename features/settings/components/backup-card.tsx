import type { ReactElement } from "react";

import { showTime } from "@/domain/numbers/display";
import {
  type BackupSource,
  type BackupStep,
  type BackupWays,
  useBackup,
} from "@/features/settings/hooks/use-backup";
import { Banner } from "@/shared/components/banner";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { ButtonRow } from "@/shared/components/button-row";
import { Card } from "@/shared/components/card";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressBar } from "@/shared/components/progress-bar";
import { ThemedText } from "@/shared/components/themed-text";

const CLOSE_LABELS: Record<BackupStep["step"], string> = {
  working: "Cancel",
  deliver: "Cancel",
  askIfKept: "No",
  confirm: "Cancel",
  done: "Done",
};

function wayButtons(ways: BackupWays): ReactElement[] {
  return Object.entries(ways).map(([label, send]) => (
    <PillButton key={label} variant="outlined" label={label} onPress={send} />
  ));
}

interface StepViewProps {
  readonly sheet: BackupStep;
}

function StepView({ sheet }: StepViewProps): ReactElement {
  switch (sheet.step) {
    case "working":
      return <ProgressBar label={sheet.label} share={sheet.share} />;
    case "deliver":
      return <>{wayButtons(sheet.ways)}</>;
    case "askIfKept":
      return (
        <>
          <Banner {...sheet.made} />
          <ThemedText variant="strong">Did you save or send the file?</ThemedText>
          <PillButton label="Yes, I did" onPress={sheet.kept} />
          {wayButtons(sheet.ways)}
        </>
      );
    case "confirm":
      return (
        <>
          {sheet.facts.map((fact) => (
            <ThemedText key={fact}>{fact}</ThemedText>
          ))}
          <PillButton label="Restore backup" onPress={sheet.restore} />
        </>
      );
    case "done":
      return <Banner tone={sheet.tone} text={sheet.text} />;
  }
}

/** Also on the error screens, where it works on what can still be read. */
export function BackupCard(source: BackupSource): ReactElement {
  const { sheet, problem, backUp, pickBackup, onShown, close } = useBackup(source);
  const { lastBackupAt } = source;
  return (
    <Card title="Backup">
      <ThemedText color="secondary">
        {lastBackupAt === undefined
          ? "Save whatever can still be read as one file, or restore an earlier backup."
          : "This device holds the only copy of your data. A backup is one file with all of it."}
      </ThemedText>
      {lastBackupAt !== undefined && (
        <ThemedText>{`Last backup: ${lastBackupAt ? showTime(lastBackupAt) : "never"}`}</ThemedText>
      )}
      <ButtonRow>
        <PillButton grow label="Back up" onPress={backUp} />
        <PillButton grow variant="outlined" label="Restore" onPress={pickBackup} />
      </ButtonRow>
      {(sheet !== null || problem !== null) && (
        <BottomSheet title="Back up and restore" onShown={onShown} onClose={close}>
          <Banner tone="bad" text={problem} />
          {sheet && <StepView sheet={sheet} />}
          <PillButton
            variant="outlined"
            label={CLOSE_LABELS[sheet?.step ?? "done"]}
            onPress={close}
          />
        </BottomSheet>
      )}
    </Card>
  );
}
