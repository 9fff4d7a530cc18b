import type { ReactNode } from "react";

import type { FactorChoices } from "@/features/factors/hooks/use-factor-settings";
import type { StoredMatrix } from "@/features/factors/hooks/use-matrix";
import type { StudyProgress } from "@/features/factors/hooks/use-study";
import type { StudyExports } from "@/features/factors/hooks/use-study-exports";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { ProgressBar } from "@/shared/components/progress-bar";

import { CountSection } from "./count-section";
import { DiagramSection } from "./diagram-section";
import { FitSection } from "./fit-section";
import { LoadingsSection } from "./loadings-section";
import { MatrixSection } from "./matrix-section";
import { ScalesCard } from "./scales-card";
import { SuitabilitySection } from "./suitability-section";
import { WriteUpCard } from "./write-up-card";

export const SECTIONS = ["Loadings", "Diagram", "Count", "Suitability", "Fit", "Matrix"] as const;

export type Section = (typeof SECTIONS)[number];

interface OpenSectionProps {
  readonly section: Section;
  readonly matrix: StoredMatrix;
  readonly choices: FactorChoices;
  readonly work: StudyProgress;
  readonly exports: StudyExports | null;
}

/** Count, Suitability and Matrix need no solution, so they help to mend settings that give none. */
export function OpenSection({
  section,
  matrix: { record, content },
  choices,
  work,
  exports,
}: OpenSectionProps): ReactNode {
  const { examined, study, counting, progress } = work;
  const sections: Record<Section, ReactNode> = {
    Loadings: study && exports && (
      <>
        <LoadingsSection study={study} choose={choices.choose} />
        <BelowTheFold>
          <ScalesCard record={record} study={study} />
        </BelowTheFold>
        <WriteUpCard study={study} exports={exports} />
      </>
    ),
    Diagram: study && <DiagramSection record={record} study={study} />,
    Count: examined && <CountSection {...{ record, examined, counting, choices }} />,
    Suitability: examined && <SuitabilitySection record={record} examined={examined} />,
    Fit: study && <FitSection record={record} study={study} />,
    Matrix: <MatrixSection record={record} content={content} study={study} />,
  };
  return (
    sections[section] ??
    (progress !== undefined && <ProgressBar label="Iterating" share={progress} />)
  );
}
