import type { ReactElement } from "react";
import { View } from "react-native";

import type { CsvOptions } from "@/domain/csv/options";
import type { PreviewedFile } from "@/core/state/session";
import { counted } from "@/domain/numbers/display";
import { type ColumnRow, useSampleImport } from "@/features/csv-import/hooks/use-sample-import";
import { keptCodesNote } from "@/features/csv-import/missing-codes";
import { Banner } from "@/shared/components/banner";
import { ButtonRow } from "@/shared/components/button-row";
import { ListRow } from "@/shared/components/list-row";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressBar } from "@/shared/components/progress-bar";
import { RowList } from "@/shared/components/row-list";
import { TextButton } from "@/shared/components/text-button";
import { Chip } from "@/shared/forms/chips";
import { layout } from "@/shared/theme/sizes";

import { ImportFooter } from "./import-footer";
import { MissingCodesInput } from "./missing-codes-input";
import { ReadingCard } from "./reading-card";

interface SamplePreviewProps {
  readonly file: PreviewedFile;
}

function columnRow(
  { showSkipped, codes, ...row }: ColumnRow,
  setOptions: (options: CsvOptions) => void,
): ReactElement {
  return (
    <>
      <ListRow {...row} />
      <View style={layout.wrap}>
        {codes.map(({ label, isMissing, switched }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            checked={isMissing}
            onPress={() => setOptions(switched)}
          />
        ))}
      </View>
      {showSkipped && <TextButton label="Show skipped cells" onPress={showSkipped} />}
    </>
  );
}

export function SamplePreview({ file }: SamplePreviewProps): ReactElement {
  const { csvImport, rows, chosenCount, tickAll, stored, problem, run } = useSampleImport(file);
  const { sheet, options, setOptions } = csvImport;
  const footer = csvImport.problem === undefined && (
    <ImportFooter csvImport={csvImport} problem={problem}>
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
    </ImportFooter>
  );
  const header = (sheet ?? csvImport.problem) !== undefined && (
    <>
      <ReadingCard csvImport={csvImport}>
        <MissingCodesInput
          codes={options.missingCodes ?? sheet?.missingCodes ?? []}
          onChange={(codes) => setOptions({ ...options, missingCodes: codes })}
        />
      </ReadingCard>
      <Banner tone="caution" text={keptCodesNote(sheet?.columns ?? [])} />
    </>
  );
  return (
    <Page title="Import samples" subtitle={file.name} hasList footer={footer}>
      <RowList items={rows} header={header} row={(row) => columnRow(row, setOptions)} />
    </Page>
  );
}
