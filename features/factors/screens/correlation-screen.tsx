import type { ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import { counted } from "@/domain/numbers/display";
import { useCorrelation } from "@/features/factors/hooks/use-correlation";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressBar } from "@/shared/components/progress-bar";

export function CorrelationScreen({ route: { params } }: ScreenProps<"Correlation">): ReactElement {
  const { progress, problem, consent, agree, goPairwise, leave } = useCorrelation(params);
  return (
    <Page title="Correlation" subtitle={counted(params.sampleIds.length, "sample")}>
      <Card>
        <Banner tone="bad" text={problem} />
        <Banner tone="caution" text={consent?.question} />
        {consent && <PillButton label={consent.answer} onPress={agree} />}
        {goPairwise && (
          <PillButton variant="outlined" label="Correlate pairwise" onPress={goPairwise} />
        )}
        {!problem && !consent && <ProgressBar label="Correlating" share={progress} />}
        <PillButton
          variant="outlined"
          label={problem && !params.matrixId ? "Change the selection" : "Cancel"}
          onPress={leave}
        />
      </Card>
    </Page>
  );
}
