import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Line, Text } from "react-native-svg";

import { useMeasuredWidth } from "@/shared/hooks/use-measured-width";
import { type ColorName, useColors } from "@/shared/theme/colors";
import { FONT_FAMILIES, MONO_ADVANCE } from "@/shared/theme/sizes";
import { linearScale, roundTicks, type Span } from "./axis";

const LABEL_SIZE = 11;

export function labelWidth(label: string): number {
  return label.length * LABEL_SIZE * MONO_ADVANCE;
}

interface FrameProps {
  readonly height: number;
  /** Spoken in place of the picture. */
  readonly summary: string;
  readonly children: (width: number) => ReactNode;
}

export function ChartFrame({ height, summary, children }: FrameProps): ReactElement {
  const [width, onLayout] = useMeasuredWidth();
  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

interface LabelProps {
  readonly x: number;
  readonly y: number;
  readonly text: string;
  readonly anchor?: "start" | "middle" | "end";
  readonly face?: keyof typeof FONT_FAMILIES;
  readonly color?: ColorName;
}

export function ChartLabel({
  x,
  y,
  text,
  anchor = "start",
  face = "mono",
  color = "secondary",
}: LabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={FONT_FAMILIES[face]}
      fontSize={LABEL_SIZE}
      fill={useColors()[color]}
    >
      {text}
    </Text>
  );
}

interface AxisProps {
  readonly span: Span;
  readonly pixels: Span;
  readonly y: number;
  readonly width: number;
  readonly title: string;
  readonly smallestStep?: number;
}

/** Takes 36 pixels below `y`. */
export function BottomAxis({
  span,
  pixels,
  y,
  width,
  title,
  smallestStep,
}: AxisProps): ReactElement {
  const { secondary } = useColors();
  const scale = linearScale(span, pixels);
  // The extra room lets an outer label slide inwards without meeting its neighbour.
  const ticks = roundTicks(
    span,
    pixels[1] - pixels[0],
    (label) => 1.25 * labelWidth(label) + 10,
    smallestStep,
  );
  return (
    <G>
      <Line x1={pixels[0]} x2={pixels[1]} y1={y} y2={y} stroke={secondary} />
      {ticks.map(({ value, label }) => {
        const x = scale(value);
        const half = labelWidth(label) / 2;
        return (
          <G key={value}>
            <Line x1={x} x2={x} y1={y} y2={y + 4} stroke={secondary} />
            <ChartLabel
              x={Math.min(Math.max(x, half), width - half)}
              y={y + 16}
              text={label}
              anchor="middle"
            />
          </G>
        );
      })}
      <ChartLabel
        x={(pixels[0] + pixels[1]) / 2}
        y={y + 32}
        text={title}
        anchor="middle"
        face="regular"
      />
    </G>
  );
}
