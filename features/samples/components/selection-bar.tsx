import type { ReactElement } from "react";
import { View } from "react-native";

import { MAX_VARIABLES, MIN_VARIABLES } from "@/domain/limits";
import type { Selection } from "@/features/samples/hooks/use-selection";
import { ButtonRow } from "@/shared/components/button-row";
import { IconButton } from "@/shared/components/icon-button";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { layout } from "@/shared/theme/sizes";

interface SelectionBarProps {
  readonly selection: Selection;
  readonly allIds: readonly string[];
}

export function SelectionBar({ selection, allIds }: SelectionBarProps): ReactElement {
  const count = selection.ids?.length ?? 0;
  const all = count === allIds.length;
  const fits = count >= MIN_VARIABLES && count <= MAX_VARIABLES;
  return (
    <>
      <View style={layout.row}>
        <IconButton label="Cancel selection" icon="close" color="text" onPress={selection.cancel} />
        <ThemedText
          aria-live="polite"
          style={layout.fill}
        >{`${count} selected${fits ? "" : `; pick ${MIN_VARIABLES} to ${MAX_VARIABLES}`}`}</ThemedText>
        <PillButton
          variant="outlined"
          label={all ? "Select none" : "Select all"}
          onPress={() => selection.start(all ? [] : allIds)}
        />
      </View>
      <ButtonRow>
        <PillButton
          grow
          label="Build correlation matrix"
          disabled={!fits}
          onPress={selection.build}
        />
        <PillButton
          grow
          variant="outlined"
          label="Compare"
          disabled={count !== 2}
          onPress={selection.compare}
        />
      </ButtonRow>
    </>
  );
}
