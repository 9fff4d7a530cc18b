import type { ReactElement } from "react";
import { View } from "react-native";

import { MAX_GROUPS, MAX_VARIABLES, MIN_GROUPS, MIN_VARIABLES } from "@/domain/limits";
import type { Selection } from "@/features/samples/hooks/use-selection";
import { ButtonRow } from "@/shared/components/button-row";
import { IconButton } from "@/shared/components/icon-button";
import { PillButton } from "@/shared/components/pill-button";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { layout, TOUCH_TARGET } from "@/shared/theme/sizes";

interface SelectionBarProps {
  readonly selection: Selection;
}

/** In the header, so that the bar beneath is as high as the one it replaces, and no row moves. */
export function SelectionControls({ selection }: SelectionBarProps): ReactElement {
  return (
    <>
      <TextButton
        label={selection.hasAll ? "Select none" : "Select all"}
        onPress={selection.toggleAll}
      />
      <IconButton label="Cancel selection" icon="close" color="text" onPress={selection.cancel} />
    </>
  );
}

export function SelectionBar({ selection }: SelectionBarProps): ReactElement {
  const count = selection.ids?.length ?? 0;
  const fits = count >= MIN_VARIABLES && count <= MAX_VARIABLES;
  return (
    <>
      <View style={[layout.row, { gap: 0 }]}>
        <PillButton
          grow
          label="Build correlation matrix"
          disabled={!fits}
          onPress={selection.build}
        />
        <View style={{ width: TOUCH_TARGET }}>
          {count > 0 && (
            <IconButton
              label="Delete selected"
              icon="trash-can-outline"
              color="bad"
              onPress={selection.askToDelete}
            />
          )}
        </View>
      </View>
      <ButtonRow>
        <PillButton
          grow
          variant="outlined"
          label="Compare"
          disabled={count < MIN_GROUPS || count > MAX_GROUPS}
          onPress={selection.compare}
        />
        <PillButton
          grow
          variant="outlined"
          label="Make a scale"
          disabled={!fits}
          onPress={selection.makeScale}
        />
      </ButtonRow>
      {count > MAX_VARIABLES && (
        <ThemedText
          variant="small"
          color="secondary"
        >{`For a matrix, a comparison or a scale, pick ${MIN_VARIABLES} to ${MAX_VARIABLES}.`}</ThemedText>
      )}
    </>
  );
}
