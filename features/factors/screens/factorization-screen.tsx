import type { ReactElement } from "react";

import { saveResult } from "@/core/library/saved";
import { type ScreenProps, useStack } from "@/core/navigation";
import { useReportExport } from "@/core/state/use-export-actions";
import { useSavedRows } from "@/core/state/use-saved-rows";
import { useServices } from "@/core/state/services";
import type { MatrixRecord } from "@/domain/records/index-records";
import { METHOD_NAMES, ROTATION_NAMES } from "@/domain/reports/factorization";
import { matrixFacts } from "@/domain/reports/matrix-table";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { Plot } from "@/shared/charts/plot";
import { Banner } from "@/shared/components/banner";
import { IconButton } from "@/shared/components/icon-button";
import { Page } from "@/shared/components/page";
import { Card } from "@/shared/components/card";
import { ProgressBar } from "@/shared/components/progress-bar";
import { ReportView } from "@/shared/components/report-view";
import { SavedList } from "@/shared/components/saved-list";
import { LoadingPage } from "@/shared/components/loading-page";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";

import { MatrixCard } from "@/features/factors/components/matrix-card";
import {
  type FactorizationView,
  useFactorization,
} from "@/features/factors/hooks/use-factorization";
import { type StoredMatrix, useMatrix } from "@/features/factors/hooks/use-matrix";

type SolutionProps = Required<FactorizationView>["solution"] & { readonly record: MatrixRecord };

function Solution({ record, report, scree }: SolutionProps): ReactElement {
  const { library } = useServices();
  return (
    <Card lead title="Solution">
      <ReportView
        warnings
        {...useReportExport(report, record.stale)}
        chart={<Plot content={scree} />}
        save={() => saveResult(library, record, "factorization", report)}
      />
    </Card>
  );
}

interface FactorizationPageProps {
  readonly matrix: StoredMatrix;
}

function FactorizationPage({ matrix }: FactorizationPageProps): ReactElement {
  const { record, content } = matrix;
  const stack = useStack();
  const saved = useSavedRows(record.folderId, record.id);
  const { choices, choose, countError, problem, progress, solution } = useFactorization(matrix);
  const edit = (
    <IconButton
      label="Edit matrix"
      icon="pencil-outline"
      color="text"
      onPress={() => stack.navigate("MatrixEditor", { matrixId: record.id })}
    />
  );
  return (
    <Page title={record.name} subtitle={matrixFacts(record)} action={edit}>
      {record.stale && (
        <Banner tone="caution" text={`${STALE_NOTE} Build the matrix again from its samples.`} />
      )}
      <Banner tone="bad" text={problem} />
      {!problem && (
        <Card>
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
            <LabeledInput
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
        </Card>
      )}
      {progress !== undefined && <ProgressBar label="Iterating" share={progress} />}
      {solution && <Solution record={record} {...solution} />}
      <MatrixCard matrix={content} />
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
    <LoadingPage title="Matrix" problem={matrix.problem} />
  );
}
