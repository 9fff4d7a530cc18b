import type { ReactElement } from "react";

import { useDecimals } from "@/core/state/services";
import { showLine } from "@/domain/reports/report";
import type { TestView } from "@/features/analysis/hooks/use-test";
import { Card } from "@/shared/components/card";
import { ThemedText } from "@/shared/components/themed-text";
import { untilCorrected } from "@/shared/forms/number-input";
import { Withheld } from "@/shared/forms/withheld";

interface DifferenceCardProps {
  readonly test: TestView;
}

/** Who is higher and by how much, by the test that is set further down the page. */
export function DifferenceCard({ test: { result, refused } }: DifferenceCardProps): ReactElement {
  const decimals = useDecimals();
  const conclusion = result?.conclusion;
  return (
    <Card lead hideTitle title="Conclusion">
      <Withheld because={untilCorrected("No conclusion", refused)}>
        {conclusion && (
          <>
            <ThemedText selectable variant="heading">
              {`${showLine(conclusion.finding, decimals)}.`}
            </ThemedText>
            <ThemedText selectable>{showLine(conclusion.figures, decimals)}</ThemedText>
          </>
        )}
      </Withheld>
    </Card>
  );
}
