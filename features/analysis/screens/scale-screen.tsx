import type { ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import { useActiveFolder, useDecimals } from "@/core/state/services";
import { counted } from "@/domain/numbers/display";
import { oldestFirst } from "@/domain/tables/sample";
import { showCell, showLine } from "@/domain/reports/report";
import type { ScaleResult } from "@/domain/scales/scale-result";
import { rangeText, type ScaleItem } from "@/domain/scales/scale-score";
import { commonTableId, type ScaleStudy } from "@/domain/scales/scale-study";
import { CopyLine } from "@/features/analysis/components/copy-line";
import { FiguresPage } from "@/features/analysis/components/figures-page";
import { LevelChips } from "@/features/analysis/components/level-chips";
import { ResultBar } from "@/features/analysis/components/result-bar";
import { ScaleItemsCard } from "@/features/analysis/components/scale-items-card";
import { ScoreCard } from "@/features/analysis/components/score-card";
import { useScale, useScaleItems } from "@/features/analysis/hooks/use-scale";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { LabelValueRow } from "@/shared/components/label-value-row";
import { PillButton } from "@/shared/components/pill-button";
import { StatTile } from "@/shared/components/stat-tile";
import { useShieldedScene } from "@/shared/components/tap-shield";
import { Withheld } from "@/shared/forms/withheld";

interface ReliabilityProps {
  readonly result: ScaleResult;
  readonly onReverseOpposed: () => void;
}

function Reliability({ result, onReverseOpposed }: ReliabilityProps): ReactElement {
  const decimals = useDecimals();
  const { opposition, items } = result;
  const opposedCount = items.filter(({ isOpposed }) => isOpposed).length;
  return (
    <>
      <StatTile
        label="Cronbach’s α"
        value={showCell(result.alpha, decimals)}
        detail={showLine(result.interval, decimals)}
        note={result.rows}
      />
      <LabelValueRow label="McDonald’s ω" value={showCell(result.omega, decimals)} />
      <Banner tone="caution" text={opposition && `${opposition}.`} />
      {opposition && (
        <PillButton
          label={`${result.isMisreversed ? "Unreverse" : "Reverse"} ${opposedCount === 1 ? "it" : "them"}`}
          onPress={onReverseOpposed}
        />
      )}
      <Banner tone="caution" text={result.cautions.join(" ")} />
      <CopyLine line={result.line} />
    </>
  );
}

function subtitleOf(items: readonly ScaleItem[], study: ScaleStudy | null): string {
  const count = items.filter(({ reversed }) => reversed).length;
  const range = study ? ` on ${rangeText(study.range)}` : "";
  return counted(items.length, "item") + (count > 0 ? `, ${count} reversed${range}` : "");
}

export function ScaleScreen({ route: { params } }: ScreenProps<"Scale">): ReactElement {
  const all = useActiveFolder().contents?.samples ?? [];
  const name = params.name ?? "Scale";
  const items = useScaleItems(params.items);
  // A change of the items moves other buttons under the finger.
  useShieldedScene(JSON.stringify(items.listed));
  const view = useScale(items, params.name);
  const { study, result } = view;
  const recordsOf = (some: typeof items.used): typeof all =>
    some.flatMap(({ sampleId }) => all.find(({ id }) => id === sampleId) ?? []);
  const used = recordsOf(items.used);
  const listed = recordsOf(items.listed);
  const tableIds = listed.map((record) => record.tableId);
  const tableId = commonTableId(listed) ?? commonTableId(used);
  const reverseOpposed = (): void =>
    items.turn(result?.items.flatMap(({ id, isOpposed }) => (isOpposed ? id : [])) ?? []);
  return (
    <FiguresPage
      samples={used}
      title={name}
      subtitle={subtitleOf(items.used, study)}
      footer={
        <ResultBar
          report={result?.report ?? null}
          refused={view.refused}
          sources={study?.items.map(({ record }) => record) ?? []}
        />
      }
    >
      <Card lead title="Reliability">
        <LevelChips />
        <Withheld because={view.noResult}>
          {result && <Reliability result={result} onReverseOpposed={reverseOpposed} />}
        </Withheld>
      </Card>
      <ScaleItemsCard
        items={items}
        view={view}
        samples={oldestFirst(all.filter((sample) => tableIds.includes(sample.tableId)))}
      />
      {tableId ? (
        <ScoreCard
          scale={{
            name: name,
            tableId,
            items: [...items.used],
            range: view.givenRange,
          }}
          result={result}
          onReverseOpposed={reverseOpposed}
        />
      ) : (
        <Banner tone="accent" text="To save a score, the items must be columns of one table." />
      )}
    </FiguresPage>
  );
}
