import type { ReactElement } from "react";

import { METHODS, ROTATIONS } from "@/domain/factors/methods";
import { matrixFacts } from "@/domain/reports/matrix-table";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { useFactorization } from "@/features/factors/hooks/use-factorization";
import type { StoredMatrix } from "@/features/factors/hooks/use-matrix";
import { ActionBar } from "@/shared/components/action-bar";
import { Banner } from "@/shared/components/banner";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { IconButton } from "@/shared/components/icon-button";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressBar } from "@/shared/components/progress-bar";
import { SavedList } from "@/shared/components/saved-list";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";

import { MatrixCard } from "./matrix-card";
import { SolutionCards } from "./solution-cards";

interface FactorizationPageProps {
  readonly matrix: StoredMatrix;
}

export function FactorizationPage({ matrix }: FactorizationPageProps): ReactElement {
  const { record, content } = matrix;
  const view = useFactorization(matrix);
  const { choices, choose, countError, problem, progress, solution } = view;
  const edit = (
    <IconButton label="Edit matrix" icon="pencil-outline" color="text" onPress={view.edit} />
  );
  return (
    <Page
      title={record.name}
      subtitle={matrixFacts(record)}
      action={edit}
      problem={view.settingsProblem}
      footer={
        solution && (
          <ActionBar actions={solution.actions} save={solution.save} isSaved={solution.isSaved} />
        )
      }
    >
      <Banner tone="caution" text={view.isStale ? STALE_NOTE : null} />
      {view.rebuild && <PillButton label="Rebuild from its samples" onPress={view.rebuild} />}
      <Banner tone="bad" text={problem} />
      {!problem && (
        <Card compact>
          <ChoiceChips
            hideLabel
            label="Method"
            options={["components", "principalFactors"] as const}
            nameOf={(method) => METHODS[method].name}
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
              onBlur={view.leaveCount}
            />
          )}
          <ChoiceChips
            label="Rotation"
            options={["none", "varimax"] as const}
            nameOf={(rotation) => ROTATIONS[rotation].name}
            value={choices.rotation}
            onChange={(rotation) => choose({ rotation })}
          />
        </Card>
      )}
      {progress !== undefined && <ProgressBar label="Iterating" share={progress} />}
      {solution && (
        <SolutionCards shown={solution.shown} charts={solution.charts} count={solution.count} />
      )}
      <BelowTheFold>
        <MatrixCard matrix={content}>
          <ActionBar actions={view.matrixActions} />
        </MatrixCard>
      </BelowTheFold>
      <SavedList rows={view.saved} onOpen={view.openSaved} />
    </Page>
  );
}
