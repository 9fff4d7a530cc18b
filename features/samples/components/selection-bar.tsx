import type { ReactElement } from "react";
import { View } from "react-native";

import { MAX_VARIABLES, MIN_VARIABLES } from "@/domain/limits";
import { GlyphButton } from "@/shared/components/glyph-button";
import { PillButton } from "@/shared/components/pill-button";
import { Words } from "@/shared/components/words";
import { layout } from "@/shared/theme/measures";

import type { Selection } from "../hooks/use-selection";

interface Props {
  readonly selection: Selection;
  readonly allIds: readonly string[];
}

export function SelectionBar({ selection, allIds }: Props): ReactElement {
  const count = selection.ids?.length ?? 0;
  const all = count === allIds.length;
  const fits = count >= MIN_VARIABLES && count <= MAX_VARIABLES;
  return (
    <>
      <View style={layout.row}>
        <GlyphButton label="Cancel selection" icon="close" ink="text" onPress={selection.cancel} />
        <Words
          aria-live="polite"
          style={layout.fill}
        >{`${count} selected${fits ? "" : `; pick ${MIN_VARIABLES} to ${MAX_VARIABLES}`}`}</Words>
        <PillButton
          look="outlined"
          label={all ? "Select none" : "Select all"}
          onPress={() => selection.start(all ? [] : allIds)}
        />
      </View>
      <PillButton label="Build correlation matrix" disabled={!fits} onPress={selection.build} />
    </>
  );
}
