import type { ReactElement } from "react";

import { useOpenSaved, useStack } from "@/core/navigation";
import { useContentsByFolder } from "@/core/state/services";
import { matrixFacts } from "@/domain/factors/matrix-table";
import { savedRows } from "@/domain/records/saved-rows";
import { useFactorSettings } from "@/features/factors/hooks/use-factor-settings";
import type { StoredMatrix } from "@/features/factors/hooks/use-matrix";
import { useStudy } from "@/features/factors/hooks/use-study";
import { useStudyExports } from "@/features/factors/hooks/use-study-exports";
import { ActionBar } from "@/shared/components/action-bar";
import { Banner } from "@/shared/components/banner";
import { IconButton } from "@/shared/components/icon-button";
import { Page } from "@/shared/components/page";
import { SavedList } from "@/shared/components/saved-list";
import { SectionTabs } from "@/shared/components/section-tabs";
import { TextButton } from "@/shared/components/text-button";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { CorrelationLine } from "./correlation-line";
import { MatrixBar } from "./matrix-section";
import { OpenSection, type Section, SECTIONS } from "./open-section";
import { SectionScroll } from "./section-scroll";
import { SettingsLine } from "./settings-line";
import { StaleNotice } from "./stale-notice";

interface FactorizationPageProps {
  readonly matrix: StoredMatrix;
  readonly section: Section;
  readonly onSection: (section: Section) => void;
}

export function FactorizationPage({
  matrix,
  section,
  onSection,
}: FactorizationPageProps): ReactElement {
  const { record, content } = matrix;
  const stack = useStack();
  const choices = useFactorSettings(record);
  const work = useStudy(matrix, choices.settings);
  const exports = useStudyExports(record, work);
  const { runAction, problem } = useAsyncAction();
  const showsStudy = section !== "Matrix";
  const needsMethod = !showsStudy || (!record.isFactorizable && work.problem !== undefined);
  return (
    <Page
      hasList
      title={record.name}
      subtitle={matrixFacts(record)}
      problem={choices.problem ?? problem}
      action={
        <>
          {exports && <TextButton label="Report" onPress={() => runAction(exports.sharePage)} />}
          <IconButton
            label="Edit matrix"
            icon="pencil-outline"
            color="text"
            onPress={() => stack.navigate("MatrixEditor", { matrixId: record.id })}
          />
        </>
      }
      toolbar={<SectionTabs names={SECTIONS} value={section} onChange={onSection} />}
      footer={showsStudy ? exports && <ActionBar {...exports.bar} /> : <MatrixBar {...matrix} />}
    >
      <SectionScroll key={section}>
        <StaleNotice record={record} />
        {showsStudy && (
          <SettingsLine
            varNames={content.varNames}
            choices={choices}
            work={work}
            askForN={section === "Loadings" ? () => onSection("Count") : undefined}
          />
        )}
        <Banner tone="bad" text={work.problem} />
        {(section === "Loadings" || needsMethod) && (
          <CorrelationLine record={record} always={needsMethod} />
        )}
        <OpenSection {...{ section, matrix, choices, work, exports }} />
        <SavedList rows={savedRows(useContentsByFolder(), record.id)} onOpen={useOpenSaved()} />
      </SectionScroll>
    </Page>
  );
}
