import type { ReactElement } from "react";

import { UNREADABLE_FOLDER } from "@/core/library/catalog";
import { showTime } from "@/domain/numbers/display";
import { EXAMPLE_CREDIT } from "@/domain/records/example";
import { Banner } from "@/shared/components/banner";
import { BlankSlate } from "@/shared/components/blank-slate";
import { FolderPicker } from "@/shared/components/folder-picker";
import { ItemSheet } from "@/shared/components/item-sheet";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { RowList } from "@/shared/components/row-list";
import { SwipeRow } from "@/shared/components/swipe-row";
import { Words } from "@/shared/components/words";

import { useSampleList } from "../hooks/use-sample-list";

export function SamplesScreen(): ReactElement {
  const list = useSampleList();
  const { samples } = list;
  const hasList = samples !== null && samples.length > 0;
  return (
    <Page
      title="Samples"
      hasList={hasList}
      action={<FolderPicker name={list.folderName} onPress={list.openFolders} />}
    >
      {samples === null && <Banner tone="bad" text={UNREADABLE_FOLDER} />}
      {samples?.length === 0 && (
        <BlankSlate
          icon="chart-bell-curve"
          title="No samples yet"
          hint="Add a sample to see its mean, its confidence interval and more."
        >
          <PillButton label="New sample" icon="plus" onPress={list.create} />
          <PillButton look="outlined" label="Load the example" onPress={list.loadExample} />
          <Banner tone="bad" text={list.problem} />
          <Words voice="small" ink="secondary" style={{ textAlign: "center" }}>
            {EXAMPLE_CREDIT}
          </Words>
        </BlankSlate>
      )}
      {hasList && (
        <RowList
          items={samples}
          header={<PillButton label="New sample" icon="plus" onPress={list.create} />}
          row={(sample) => (
            <SwipeRow
              title={sample.name}
              figures={list.figuresOf(sample)}
              detail={showTime(sample.updatedAt)}
              onPress={() => list.open(sample.id)}
              onManage={(step) => list.manage(sample, step)}
            />
          )}
        />
      )}
      {list.managed && <ItemSheet item={list.managed} onClose={list.stopManaging} />}
    </Page>
  );
}
