import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useDecimals } from "@/core/state/services";
import { type FitResult, LENIENT_KS_NOTE } from "@/domain/analysis/fit";
import { showTable } from "@/domain/reports/report";
import { BelowTheFold } from "@/shared/components/below-the-fold";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";
import { ThemedText } from "@/shared/components/themed-text";

import { AlphaChips } from "./alpha-chips";

function Verdict({
  name,
  finding,
  sentence,
  isRejected,
}: FitResult["verdicts"][number]): ReactElement {
  return (
    <View accessible>
      <ThemedText
        variant="strong"
        color={isRejected ? "bad" : "text"}
      >{`${name}: ${finding}`}</ThemedText>
      <ThemedText variant="small" color="secondary">
        {sentence}
      </ThemedText>
    </View>
  );
}

interface FitCardsProps {
  readonly fit: FitResult;
  /** The chart that goes with the verdicts. */
  readonly children?: ReactNode;
}

/** One verdict for each distribution, and beneath it every test. */
export function FitCards({ fit: { verdicts, report }, children }: FitCardsProps): ReactElement {
  const decimals = useDecimals();
  return (
    <>
      <Card lead title="Verdicts">
        <AlphaChips />
        {verdicts.map((verdict) => (
          <Verdict key={verdict.name} {...verdict} />
        ))}
        {children}
      </Card>
      <BelowTheFold>
        <Card title="Fit tests">
          {report.tables.map((table) => (
            <DataGrid key={table.caption} {...showTable(table, decimals)} />
          ))}
          <ThemedText variant="small" color="secondary">
            {LENIENT_KS_NOTE}
          </ThemedText>
        </Card>
      </BelowTheFold>
    </>
  );
}
