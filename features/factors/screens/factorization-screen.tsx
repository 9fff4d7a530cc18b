import type { ReactElement } from "react";

import { saveResult } from "@/core/library/saved";
import { type ScreenProps, useStack } from "@/core/navigation";
import { useReportOutlets } from "@/core/state/use-outlets";
import { useSavedRows } from "@/core/state/use-saved-rows";
import { useWorkbench } from "@/core/state/workbench";
import type { MatrixEntry } from "@/domain/records/entries";
import { METHOD_NAMES, ROTATION_NAMES } from "@/domain/reports/factorization";
import { matrixFacts } from "@/domain/reports/matrix-table";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { Plot } from "@/shared/charts/plot";
import { Banner } from "@/shared/components/banner";
import { GlyphButton } from "@/shared/components/glyph-button";
import { Page } from "@/shared/components/page";
import { Panel } from "@/shared/components/panel";
import { ProgressLine } from "@/shared/components/progress-line";
import { ReportView } from "@/shared/components/report-view";
import { SavedList } from "@/shared/components/saved-list";
import { WaitingPage } from "@/shared/components/waiting-page";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { EntryField } from "@/shared/forms/entry-field";

import { MatrixPanel } from "../components/matrix-panel";
import { type FactorizationView, useFactorization } from "../hooks/use-factorization";
import { type StoredMatrix, useMatrix } from "../hooks/use-matrix";

type SolutionProps = Required<FactorizationView>["solution"] & { readonly entry: MatrixEntry };

function Solution({ entry, report, scree }: SolutionProps): ReactElement {
  const { library } = useWorkbench();
  return (
    <Panel lead title="Solution">
      <ReportView
        warnings
        {...useReportOutlets(report, entry.stale)}
        chart={<Plot content={scree} />}
        save={() => saveResult(library, entry, "factorization", report)}
      />
    </Panel>
  );
}

function FactorizationPage({ matrix }: { readonly matrix: StoredMatrix }): ReactElement {
  const { entry, content } = matrix;
  const stack = useStack();
  const saved = useSavedRows(entry.folderId, entry.id);
  const { choices, choose, countError, problem, progress, solution } = useFactorization(matrix);
  const edit = (
    <GlyphButton
      label="Edit matrix"
      icon="pencil-outline"
      ink="text"
      onPress={() => stack.navigate("MatrixEditor", { matrixId: entry.id })}
    />
  );
  return (
    <Page title={entry.name} subtitle={matrixFacts(entry)} action={edit}>
      {entry.stale && (
        <Banner tone="caution" text={`${STALE_NOTE} Build the matrix again from its samples.`} />
      )}
      <Banner tone="bad" text={problem} />
      {!problem && (
        <Panel>
          <ChoiceChips
            label="Method"
            options={["components", "principalFactors"] as const}
            nameOf={(method) => METHOD_NAMES[method]}
            value={choices.method}
            onChange={(method) => choose({ method })}
          />
          <ChoiceChips
            label="Factors to keep"
            options={[false, true]}
            nameOf={(byHand) => (byHand ? "By hand" : "Eigenvalue > 1")}
            value={choices.byHand}
            onChange={(byHand) => choose({ byHand })}
          />
          {choices.byHand && (
            <EntryField
              numeric
              keyboardType="number-pad"
              label="Number of factors"
              value={choices.count}
              error={countError}
              onChangeText={(count) => choose({ count })}
            />
          )}
          <ChoiceChips
            label="Rotation"
            options={["none", "varimax"] as const}
            nameOf={(rotation) => ROTATION_NAMES[rotation]}
            value={choices.rotation}
            onChange={(rotation) => choose({ rotation })}
          />
        </Panel>
      )}
      {progress !== undefined && <ProgressLine label="Iterating" share={progress} />}
      {solution && <Solution entry={entry} {...solution} />}
      <MatrixPanel matrix={content} />
      <SavedList rows={saved} />
    </Page>
  );
}

export function FactorizationScreen({
  route: { params },
}: ScreenProps<"Factorization">): ReactElement {
  const matrix = useMatrix(params.matrixId);
  return matrix.ready ? (
    <FactorizationPage matrix={matrix} />
  ) : (
    <WaitingPage title="Matrix" problem={matrix.problem} />
  );
}
