import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "../theme/colors";
import { layout } from "../theme/measures";
import { Glyph, type GlyphName } from "./glyph";
import { Panel } from "./panel";
import { Words } from "./words";

interface Props extends PropsWithChildren {
  readonly icon: GlyphName;
  readonly title: string;
  readonly hint: string;
}

export function BlankSlate({ icon, title, hint, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <Panel>
      <View style={[layout.centred, styles.disc, { backgroundColor: colors.accentTint }]}>
        <Glyph name={icon} ink="accentText" size={44} />
      </View>
      <Words voice="heading" style={styles.centred}>
        {title}
      </Words>
      <Words ink="secondary" style={styles.centred}>
        {hint}
      </Words>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  disc: { width: 96, height: 96, borderRadius: 48, alignSelf: "center" },
  centred: { textAlign: "center" },
});
