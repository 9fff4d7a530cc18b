import { type ReactElement, useContext } from "react";
import { View } from "react-native";

import { isSaved, saveHistogram, saveResult } from "@/core/library/saved";
import { useActiveFolder, useServices } from "@/core/state/services";
import { useReportExporter } from "@/core/state/use-export-actions";
import type { GroupColumnRecord, SampleRecord } from "@/domain/records/index-records";
import type { SavedHistogram } from "@/domain/records/saved-histogram";
import type { Report } from "@/domain/reports/report";
import { StaleContext } from "@/features/analysis/hooks/use-staleness";
import { ActionBar } from "@/shared/components/action-bar";
import { ThemedText } from "@/shared/components/themed-text";
import { type RefusedField, untilCorrected } from "@/shared/forms/number-input";
import { CONTROL_HEIGHT, layout } from "@/shared/theme/sizes";

interface ResultBarProps {
  readonly report: Report | null;
  /** With it, the report lacks what that field should give, so none of it may leave the screen. */
  readonly refused?: RefusedField | null;
  /** In the order of the report's own. */
  readonly sources: readonly (SampleRecord | GroupColumnRecord)[];
  /** With it, Save keeps this histogram of the first source, in place of the report. */
  readonly histogram?: SavedHistogram | null;
}

/** Save, Export, Share and Print for one report. */
export function ResultBar({
  report,
  refused,
  sources,
  histogram,
}: ResultBarProps): ReactElement | null {
  const { library } = useServices();
  const { folder, contents } = useActiveFolder();
  const exportReport = useReportExporter();
  const stale = useContext(StaleContext);
  if (refused) {
    return (
      <View style={[layout.centred, { minHeight: CONTROL_HEIGHT }]}>
        <ThemedText variant="small" color="secondary" style={{ textAlign: "center" }}>
          {untilCorrected("Nothing to save", refused)}
        </ThemedText>
      </View>
    );
  }
  return (
    report && (
      <ActionBar
        actions={exportReport(report, stale)}
        isSaved={isSaved(contents, histogram ?? report, sources)}
        saveLabel={histogram ? "Save histogram" : undefined}
        save={() =>
          histogram && "n" in sources[0]
            ? saveHistogram(library, sources[0], histogram)
            : saveResult(library, folder.id, { report, sources })
        }
      />
    )
  );
}
