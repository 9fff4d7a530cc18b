import type { ReactElement } from "react";
import { View } from "react-native";

import { useCatalog, useIsStale } from "@/core/state/services";
import { showTime } from "@/domain/numbers/display";
import type { SampleRecord } from "@/domain/records/index-records";
import { describeDerivation } from "@/domain/derived/derive";
import type { SampleList } from "@/features/samples/hooks/use-sample-list";
import { SwipeRow } from "@/shared/components/swipe-row";
import { useHaptics } from "@/shared/hooks/use-haptics";

/** Sets a table's samples apart from a lone one that follows them. */
const INDENT = 16;

interface SampleRowProps {
  readonly sample: SampleRecord;
  readonly list: SampleList;
}

export function SampleRow({ sample, list }: SampleRowProps): ReactElement {
  const { id, derived } = sample;
  const { selection } = list;
  const haptics = useHaptics();
  const derivation = useCatalog(
    ({ contentsByFolder }) => derived && describeDerivation(contentsByFolder, derived),
  );
  const tick = (): void => selection.toggle([id]);
  return (
    <View style={sample.tableId !== null && { marginLeft: INDENT }}>
      <SwipeRow
        title={sample.name}
        figures={list.figuresOf(sample)}
        detail={derivation ?? showTime(sample.updatedAt)}
        badge={useIsStale(sample) && { text: "Stale", tone: "caution" }}
        ticked={selection.ids?.includes(id)}
        onPress={selection.ids ? tick : () => list.open(id)}
        onLongPress={() => {
          haptics("longPress");
          tick();
        }}
        onResume={list.hasDraft(id) && (() => list.edit(id))}
        onManage={(step) => list.manage(sample, step)}
      />
    </View>
  );
}
