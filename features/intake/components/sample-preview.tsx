import type { ReactElement } from "react";

import type { PreviewedFile } from "@/core/state/session";
import { counted } from "@/domain/numbers/display";
import { Banner } from "@/shared/components/banner";
import { ButtonRow } from "@/shared/components/button-row";
import { ListRow } from "@/shared/components/list-row";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressLine } from "@/shared/components/progress-line";
import { RowList } from "@/shared/components/row-list";

import { ReadingPanel } from "./reading-panel";
import { useSampleImport } from "../hooks/use-sample-import";

export function SamplePreview({ file }: { readonly file: PreviewedFile }): ReactElement {
  const { intake, rows, chosenCount, tickAll, stored, problem, run } = useSampleImport(file);
  const footer = intake.sheet && (
    <>
      <Banner tone="bad" text={problem} />
      {stored === null ? (
        <ButtonRow>
          <PillButton
            look="outlined"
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
        <ProgressLine label="Importing" share={stored} />
      )}
    </>
  );
  const header = (
    <>
      <ReadingPanel intake={intake} />
      <Banner tone="accent" text={intake.sheet?.notes.join(" ")} />
    </>
  );
  return (
    <Page title="Import samples" subtitle={file.name} hasList footer={footer}>
      <RowList items={rows} header={header} row={(row) => <ListRow {...row} />} />
    </Page>
  );
}
