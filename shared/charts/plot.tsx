import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path } from "react-native-svg";

import { ThemedText } from "@/shared/components/themed-text";
import { type ColorName, useColors } from "@/shared/theme/colors";
import { layout } from "@/shared/theme/sizes";
import { linearScale, roundTicks, type Span } from "./axis";
import { BottomAxis, ChartFrame, ChartLabel, labelWidth } from "./chart-parts";
import { areaUpTo, barOutlines, type Point, polyline, sampled } from "./paths";

export interface Series {
  readonly label: string;
  readonly color: ColorName;
  readonly dash?: string;
  /** A function is drawn as a curve, and points as a line with dots. */
  readonly shape: ((x: number) => number) | readonly Point[];
  readonly shadeUpTo?: number;
}

export interface PlotContent {
  readonly summary: string;
  readonly span: Span;
  readonly top: number;
  readonly xTitle: string;
  readonly yTitle: string;
  /** The axis that counts things, and so has whole ticks only. */
  readonly whole?: "x" | "y";
  readonly bars?: { readonly edges: readonly number[]; readonly counts: readonly number[] };
  readonly series: readonly Series[];
}

const HEIGHT = 190;
const CEILING = 22;
const FLOOR = HEIGHT - 36;

function Drawing({
  width,
  span,
  top,
  xTitle,
  yTitle,
  whole,
  bars,
  series,
}: PlotContent & { readonly width: number }): ReactElement {
  const colors = useColors();
  const ticks = roundTicks([0, top], FLOOR - CEILING, () => 24, whole === "y" ? 1 : 0);
  const pixels: Span = [Math.max(...ticks.map(({ label }) => labelWidth(label))) + 6, width - 4];
  const toX = linearScale(span, pixels);
  const toY = linearScale([0, top], [FLOOR, CEILING]);
  const path = (points: readonly Point[]): string => polyline(points, toX, toY, top);
  return (
    <>
      <ChartLabel x={0} y={10} text={yTitle} face="regular" />
      {ticks.map(({ value, label }) => (
        <G key={value}>
          <Line
            x1={pixels[0]}
            x2={pixels[1]}
            y1={toY(value)}
            y2={toY(value)}
            stroke={colors.border}
          />
          <ChartLabel x={pixels[0] - 5} y={toY(value) + 4} text={label} anchor="end" />
        </G>
      ))}
      {bars && (
        <Path
          d={barOutlines(bars.edges, bars.counts).map(path).join("")}
          fill={colors.accentTint}
          stroke={colors.accent}
          strokeWidth={0.75}
        />
      )}
      {series.map(({ label, color, dash, shape, shadeUpTo }) => {
        const points =
          typeof shape === "function"
            ? sampled(shape, span, Math.max(2, Math.floor(pixels[1] - pixels[0])))
            : shape;
        return (
          <G key={label}>
            {shadeUpTo !== undefined && (
              <Path d={path(areaUpTo(points, shadeUpTo))} fill={colors[color]} fillOpacity={0.3} />
            )}
            <Path
              d={path(points)}
              fill="none"
              stroke={colors[color]}
              strokeWidth={2}
              strokeDasharray={dash}
              strokeLinejoin="round"
            />
            {points === shape &&
              points.map(([x, y]) => (
                <Circle key={x} cx={toX(x)} cy={toY(y)} r={3} fill={colors[color]} />
              ))}
          </G>
        );
      })}
      <BottomAxis
        span={span}
        pixels={pixels}
        y={FLOOR}
        width={width}
        title={xTitle}
        smallestStep={whole === "x" ? 1 : 0}
      />
    </>
  );
}

interface PlotProps {
  readonly content: PlotContent;
}

export const Plot = memo(function Plot({ content }: PlotProps): ReactElement {
  const colors = useColors();
  return (
    <View style={layout.tight}>
      <ChartFrame height={HEIGHT} summary={content.summary}>
        {(width) => <Drawing {...content} width={width} />}
      </ChartFrame>
      <View style={[layout.wrap, { columnGap: 14 }]}>
        {content.series.map(({ label, color, dash }) => (
          <View key={label} style={[layout.row, { gap: 6, maxWidth: "100%" }]}>
            <Svg width={22} height={4}>
              <Line
                x1={0}
                x2={22}
                y1={2}
                y2={2}
                stroke={colors[color]}
                strokeWidth={2}
                strokeDasharray={dash}
              />
            </Svg>
            <ThemedText variant="small" color="secondary" style={{ flexShrink: 1 }}>
              {label}
            </ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
});
