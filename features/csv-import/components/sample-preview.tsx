import type { ReactElement } from "react";

import type { PreviewedFile } from "@/core/state/session";
import { counted } from "@/domain/numbers/display";
import { useSampleImport } from "@/features/csv-import/hooks/use-sample-import";
import { Banner } from "@/shared/components/banner";
import { ButtonRow } from "@/shared/components/button-row";
import { ListRow } from "@/shared/components/list-row";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressBar } from "@/shared/components/progress-bar";
import { RowList } from "@/shared/components/row-list";

import { ReadingCard } from "./reading-card";

interface SamplePreviewProps {
  readonly file: PreviewedFile;
}

export function SamplePreview({ file }: SamplePreviewProps): ReactElement {
  const { csvImport, rows, chosenCount, tickAll, stored, problem, run } = useSampleImport(file);
  const footer = csvImport.sheet && (
    <>
      <Banner tone="bad" text={problem} />
      {stored === null ? (
        <ButtonRow>
          <PillButton
            variant="outlined"
            label={chosenCount > 0 ? "Untick all" : "Tick all"}
            onPress={() => tickAll(chosenCount === 0)}
          />
          <PillButton
            grow
            label={`Import ${counted(chosenCount, "sample")}`}
            disabled={chosenCount === 0}
            onPress={run}
          />
        </ButtonRow>
      ) : (
        <ProgressBar label="Importing" share={stored} />
      )}
    </>
  );
  const header = (
    <>
      <ReadingCard csvImport={csvImport} />
      <Banner tone="accent" text={csvImport.sheet?.notes.join(" ")} />
    </>
  );
  return (
    <Page title="Import samples" subtitle={file.name} hasList footer={footer}>
      <RowList items={rows} header={header} row={(row) => <ListRow {...row} />} />
    </Page>
  );
}
