import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/shared/components/banner";
import { IconButton } from "@/shared/components/icon-button";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

import { usePngCapture } from "./use-png-capture";

export interface ChartImage {
  /** A complete SVG, with its own background, width and height. */
  readonly svg: () => string;
  readonly share: (pngBase64: string) => Promise<void>;
}

const IMAGE_SCALE = 3;

export function ShareImageButton({ svg, share }: ChartImage): ReactElement {
  const { runAction, busy, problem } = useAsyncAction();
  const { capture, stage } = usePngCapture(IMAGE_SCALE);
  return (
    <>
      <View style={styles.corner}>
        {stage}
        <IconButton
          label="Share chart as image"
          icon="share-variant-outline"
          resting={busy}
          onPress={() => void runAction(async () => share(await capture(svg())))}
        />
      </View>
      <Banner tone="bad" text={problem} />
    </>
  );
}

const styles = StyleSheet.create({
  corner: { alignSelf: "flex-end", marginTop: -26, marginBottom: -10 },
});
