import type { ReactElement } from "react";

import { showLevel } from "@/domain/numbers/display";
import { CONFIDENCE_LEVELS } from "@/domain/records/settings";
import { TOO_FEW } from "@/math";
import { Banner } from "@/shared/components/banner";
import { FactRow } from "@/shared/components/fact-row";
import { Panel } from "@/shared/components/panel";
import { PillButton } from "@/shared/components/pill-button";
import { StatTile } from "@/shared/components/stat-tile";
import { Words } from "@/shared/components/words";
import { ChoiceChips } from "@/shared/forms/choice-chips";

import { useMeanInterval } from "../hooks/use-mean-interval";
import type { Subject } from "../hooks/use-subject";
import { IntervalChart } from "./interval-chart";

export function MeanIntervalPanels({ subject }: { readonly subject: Subject }): ReactElement {
  const { confidence, setConfidence, wording, caution, chart, copied, copy, problem } =
    useMeanInterval(subject);
  if (!wording) return <Banner tone="caution" text={TOO_FEW.unavailable} />;
  return (
    <>
      <Panel lead title="Interval for the mean">
        <ChoiceChips
          quiet
          label="Confidence level"
          options={CONFIDENCE_LEVELS}
          nameOf={showLevel}
          value={confidence}
          onChange={setConfidence}
        />
        <StatTile
          label={`${showLevel(confidence)} confidence interval`}
          value={wording.limits}
          detail={wording.plusMinus}
        />
        <Banner tone="caution" text={caution} />
        <IntervalChart {...chart} />
        <Words ink="secondary">{wording.meaning}</Words>
        <Words selectable>{wording.reportLine}</Words>
        <PillButton
          look="outlined"
          icon={copied ? "check" : "content-copy"}
          label={copied ? "Copied" : "Copy report line"}
          onPress={() => copy(wording.reportLine)}
        />
        <Banner tone="bad" text={problem} />
      </Panel>
      <Panel title="The working">
        {wording.working.map(({ label, formula, value }) => (
          <FactRow key={label} label={label} value={value} detail={formula} />
        ))}
      </Panel>
    </>
  );
}
