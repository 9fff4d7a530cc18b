import type { PropsWithChildren, ReactElement } from "react";

import { useDecimals } from "@/core/state/services";
import { ALTERNATIVE_SIGNS, type TestResult } from "@/domain/inference/hypothesis";
import { showLine, showTable } from "@/domain/reports/report";
import type { TestView } from "@/features/analysis/hooks/use-test";
import type { Alternative } from "@/math";
import { Banner } from "@/shared/components/banner";
import { DataGrid } from "@/shared/components/data-grid";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";

import { AlphaChips } from "./alpha-chips";
import { CopyLine } from "./copy-line";
import { ReportCharts } from "./report-charts";

const ALTERNATIVES = Object.keys(ALTERNATIVE_SIGNS) as Alternative[];

interface TestOutcomeProps {
  readonly result: TestResult;
}

export function TestOutcome({
  result: { report, line, conclusion },
}: TestOutcomeProps): ReactElement {
  const decimals = useDecimals();
  const said = conclusion ? [...conclusion.finding, "."] : report.conclusion;
  return (
    <>
      {said && <ThemedText>{showLine(said, decimals)}</ThemedText>}
      <Banner tone="caution" text={report.caution && showLine(report.caution, decimals)} />
      {report.notes.map((note) => (
        <ThemedText key={note}>{note}</ThemedText>
      ))}
      <DataGrid {...showTable(report.tables[0], decimals)} caption={report.title} />
      <ReportCharts report={report} />
      <CopyLine line={line} label="Copy test line" />
    </>
  );
}

interface TestFormProps extends PropsWithChildren {
  readonly test: TestView;
}

/** The hypothesis, any further fields, and the result as it is typed. */
export function TestForm({ test, children }: TestFormProps): ReactElement {
  const { nullValue, result } = test;
  return (
    <>
      {nullValue && <LabeledInput help="The result appears as you type." {...nullValue} />}
      <ChoiceChips
        label="Alternative"
        options={ALTERNATIVES}
        nameOf={test.nameOf}
        value={test.alternative}
        onChange={test.setAlternative}
      />
      <AlphaChips />
      {children}
      {result && <TestOutcome result={result} />}
    </>
  );
}
