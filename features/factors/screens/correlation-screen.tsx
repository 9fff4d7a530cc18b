import type { ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import { counted } from "@/domain/numbers/display";
import { Banner } from "@/shared/components/banner";
import { Page } from "@/shared/components/page";
import { Panel } from "@/shared/components/panel";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressLine } from "@/shared/components/progress-line";

import { useCorrelation } from "../hooks/use-correlation";

export function CorrelationScreen({ route: { params } }: ScreenProps<"Correlation">): ReactElement {
  const { progress, problem, consent, agree, leave } = useCorrelation(params.sampleIds);
  return (
    <Page title="Correlation" subtitle={counted(params.sampleIds.length, "sample")}>
      <Panel>
        <Banner tone="bad" text={problem} />
        <Banner tone="caution" text={consent?.question} />
        {consent && <PillButton label={consent.answer} onPress={agree} />}
        {!problem && !consent && <ProgressLine label="Correlating" share={progress} />}
        <PillButton
          look="outlined"
          label={problem ? "Change the selection" : "Cancel"}
          onPress={leave}
        />
      </Panel>
    </Page>
  );
}
