import { type PropsWithChildren, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { type StackParams, useStack } from "@/core/navigation";
import { useDecimals } from "@/core/state/services";
import type { LoadedColumns } from "@/core/state/use-columns";
import { showFixed } from "@/domain/numbers/display";
import { RELATION_METHOD, type RelationResult } from "@/domain/relation/relation-result";
import { showLine, showTable } from "@/domain/reports/report";
import { shorten } from "@/domain/shorten";
import { type RelatedView, useRelated } from "@/features/analysis/hooks/use-related";
import { Banner } from "@/shared/components/banner";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";
import { PillButton } from "@/shared/components/pill-button";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { LabeledInput } from "@/shared/forms/labeled-input";
import { Withheld } from "@/shared/forms/withheld";
import { useColors } from "@/shared/theme/colors";

import { CopyLine } from "./copy-line";
import { FiguresPage, NAME_IN_SUBTITLE } from "./figures-page";
import { LevelChips } from "./level-chips";
import { PValueFold } from "./p-value-fold";
import { ReportCharts } from "./report-charts";
import { ResultBar } from "./result-bar";

interface LeadCardProps {
  readonly view: RelatedView;
  readonly matrixR?: number;
}

function LeadCard({ view, matrixR }: LeadCardProps): ReactElement | null {
  const { study, result, noResult, consent, problem } = view;
  const { accent } = useColors();
  const decimals = useDecimals();
  if (consent) {
    return (
      <Card>
        <Banner tone="caution" text={consent.question} />
        <PillButton label={consent.answer} onPress={view.agree} />
      </Card>
    );
  }
  if (!study) {
    return problem ? null : <ActivityIndicator aria-label="Loading" color={accent} />;
  }
  const [shown, inMatrix] = [study.fit.r, matrixR ?? study.fit.r].map((r) =>
    showFixed(r, decimals),
  );
  return (
    <Card lead>
      <Withheld because={noResult}>
        {result && (
          <>
            <ThemedText variant="heading">{result.finding}</ThemedText>
            <ThemedText>
              {result.evidence.map((line) => showLine(line, decimals)).join("\n")}
            </ThemedText>
            <Banner tone="caution" text={result.cautions.join(" ")} />
          </>
        )}
      </Withheld>
      {shown !== inMatrix && (
        <ThemedText variant="small" color="secondary">
          {`The matrix has ${inMatrix}. This is Pearson’s r, from every row that now has both values.`}
        </ThemedText>
      )}
      <LevelChips />
      {result && <ReportCharts report={result.report} />}
    </Card>
  );
}

interface LineCardsProps {
  readonly result: RelationResult;
  readonly at: RelatedView["at"];
}

function LineCards({ result, at }: LineCardsProps): ReactElement {
  const decimals = useDecimals();
  const { equation, slope, predicted, report, line } = result;
  return (
    <>
      <Card title="Line">
        <ThemedText variant="strong">{showLine(equation, decimals)}</ThemedText>
        <ThemedText>{showLine(slope, decimals)}</ThemedText>
        <LabeledInput {...at} />
        {predicted && (
          <ThemedText aria-live="polite">{showLine(predicted.line, decimals)}</ThemedText>
        )}
        <Banner tone="caution" text={predicted?.caution} />
      </Card>
      <BelowTheFold>
        <Card title="Fit">
          <DataGrid compact {...showTable(report.tables[1], decimals)} />
          <ThemedText variant="small" color="secondary">
            {RELATION_METHOD}
          </ThemedText>
          <CopyLine line={line} />
          <PValueFold result={result} />
        </Card>
      </BelowTheFold>
    </>
  );
}

interface RelatedPageProps extends PropsWithChildren, Omit<StackParams["Related"], "sampleIds"> {
  readonly loaded: LoadedColumns;
}

export function RelatedPage({
  loaded,
  matrixR,
  builtMatrixId,
  children,
}: RelatedPageProps): ReactElement {
  const stack = useStack();
  const view = useRelated(loaded, matrixR !== undefined || builtMatrixId !== undefined);
  const { samples, study, result, refused } = view;
  const [x, y] = samples.map(({ name }) => shorten(name, NAME_IN_SUBTITLE));
  return (
    <FiguresPage
      samples={samples}
      title="Related"
      subtitle={x && y && `x: ${x} · y: ${y}`}
      problem={view.problem}
      action={<TextButton label="Swap x and y" onPress={view.swap} />}
      footer={
        study && <ResultBar report={result?.report ?? null} refused={refused} sources={samples} />
      }
    >
      {children}
      <LeadCard view={view} matrixR={matrixR} />
      {result && <LineCards result={result} at={view.at} />}
      {builtMatrixId && (
        <PillButton
          variant="outlined"
          label="Open the matrix"
          onPress={() => stack.replace("Factorization", { matrixId: builtMatrixId })}
        />
      )}
    </FiguresPage>
  );
}
