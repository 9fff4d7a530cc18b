import type { ReactElement } from "react";
import { View } from "react-native";

import { useCardContentWidth } from "@/shared/components/card";
import { useMeasuredWidth } from "@/shared/hooks/use-measured-width";
import { type Colors, useColors } from "@/shared/theme/colors";
import { FONT_FAMILIES } from "@/shared/theme/sizes";

import { type ChartImage, ShareImageButton } from "./share-image-button";
import { SvgPicture } from "./svg-picture";

interface ChartViewProps {
  /** Spoken in place of the picture. */
  readonly summary: string;
  /** Gives the picture as SVG. */
  readonly draw: (width: number, theme: { colors: Colors; fonts: typeof FONT_FAMILIES }) => string;
  /** Adds a share button over the bottom right corner, which the picture must keep free. */
  readonly image?: ChartImage;
}

/** Fills the width of a card. */
export function ChartView({ summary, draw, image }: ChartViewProps): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useMeasuredWidth(useCardContentWidth());
  return (
    <View>
      <View accessible role="img" aria-label={summary} onLayout={onLayout}>
        <SvgPicture svg={draw(width, { colors, fonts: FONT_FAMILIES })} />
      </View>
      {image && <ShareImageButton {...image} />}
    </View>
  );
}
