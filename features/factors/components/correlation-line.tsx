import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useStack } from "@/core/navigation";
import { useContentsByFolder } from "@/core/state/services";
import { type CorrelationMethod, KINDS, methodName } from "@/domain/records/correlation-method";
import type { MatrixRecord } from "@/domain/records/index-records";
import { currentSources } from "@/domain/records/sources";
import { CORRELATION_KINDS } from "@/math";
import { Banner } from "@/shared/components/banner";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { PillButton } from "@/shared/components/pill-button";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { layout } from "@/shared/theme/sizes";

interface MethodSheetProps {
  readonly record: MatrixRecord;
  readonly onClose: () => void;
}

function MethodSheet({ record, onClose }: MethodSheetProps): ReactElement {
  const stack = useStack();
  const [method, setMethod] = useState<CorrelationMethod>(record.correlation);
  const isChanged = methodName(method) !== methodName(record.correlation);
  const rebuild = (): void => {
    onClose();
    stack.navigate("Correlation", {
      sampleIds: record.sourceSampleIds,
      matrixId: record.id,
      method,
    });
  };
  return (
    <BottomSheet title="Correlations" onClose={onClose}>
      <ChoiceChips
        label="Kind"
        options={CORRELATION_KINDS}
        nameOf={(kind) => KINDS[kind].name}
        value={method.kind}
        onChange={(kind) => setMethod({ ...method, kind })}
      />
      <ThemedText variant="small" color="secondary">
        {KINDS[method.kind].meaning}
      </ThemedText>
      <ChoiceChips
        label="Rows"
        options={[false, true]}
        nameOf={(pairwise) => (pairwise ? "Pairwise" : "Complete rows")}
        value={method.pairwise}
        onChange={(pairwise) => setMethod({ ...method, pairwise })}
      />
      <ThemedText variant="small" color="secondary">
        {method.pairwise
          ? "Each pair of variables uses all the rows that have both."
          : "A row with any blank is left out for all variables."}
      </ThemedText>
      {isChanged && record.origin !== "computed" && (
        <Banner tone="caution" text="Rebuilding replaces the correlations that you edited." />
      )}
      <PillButton label={isChanged ? "Rebuild" : "Done"} onPress={isChanged ? rebuild : onClose} />
    </BottomSheet>
  );
}

interface CorrelationLineProps {
  readonly record: MatrixRecord;
  /** Show it also for the usual kind, with nothing to suggest. */
  readonly always: boolean;
}

/** The way to rebuild a matrix as another kind, while its samples are there. */
export function CorrelationLine({ record, always }: CorrelationLineProps): ReactElement | false {
  const [isOpen, setIsOpen] = useState(false);
  const hasSamples = (currentSources(useContentsByFolder(), record)?.length ?? 0) > 0;
  const { kind, pairwise } = record.correlation;
  const suggests = record.hasFewAnswers && kind === "pearson";
  const now = `${KINDS[kind].name}, ${pairwise ? "pairwise" : "on complete rows"}.`;
  return (
    hasSamples &&
    (always || suggests || kind !== "pearson" || pairwise) && (
      <View style={layout.row}>
        <ThemedText variant="small" color="secondary" style={layout.fill}>
          {suggests ? `${now} For ratings, polychoric is suggested.` : now}
        </ThemedText>
        <TextButton
          label="Change"
          spoken="Change the correlations"
          onPress={() => setIsOpen(true)}
        />
        {isOpen && <MethodSheet record={record} onClose={() => setIsOpen(false)} />}
      </View>
    )
  );
}
