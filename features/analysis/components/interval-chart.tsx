import type { ReactElement } from "react";
import { Circle, G, Line, Path, Rect } from "react-native-svg";

import { showLevel } from "@/domain/numbers/display";
import type { MeanInterval, Summary } from "@/math";
import { linearScale, type Scale, type Span } from "@/shared/charts/axis";
import { BottomAxis, ChartFrame, ChartLabel } from "@/shared/charts/chart-parts";
import { useColors } from "@/shared/theme/colors";

import { dotLifts, intervalSpans, type Spread } from "./interval-layout";

interface Level {
  readonly confidence: number;
  readonly interval: MeanInterval;
}

export interface IntervalChartProps {
  readonly summary: Summary;
  readonly spread: Spread;
  /** From the narrowest to the widest. */
  readonly levels: readonly Level[];
  readonly confidence: number;
  readonly range: string;
  readonly spoken: string;
}

const LEFT = 36;
const DATA_TOP = 16;
const DATA_BASE = 44;
const ROW = 20;

interface SpreadMarksProps {
  readonly spread: Spread;
  readonly scale: Scale;
}

function SpreadMarks({ spread, scale }: SpreadMarksProps): ReactElement {
  const { secondAccent } = useColors();
  if ("dots" in spread) {
    const positions = spread.dots.map(scale);
    const lifts = dotLifts(positions, 6.5, DATA_BASE - DATA_TOP - 7);
    return (
      <G>
        {positions.map((x, i) => (
          <Circle key={i} cx={x} cy={DATA_BASE - 4 - lifts[i]} r={3} fill={secondAccent} />
        ))}
      </G>
    );
  }
  const bars = spread.heights.map((share, i) => {
    const height = share === 0 ? 0 : Math.max(2, share * (DATA_BASE - DATA_TOP));
    return `M${scale(spread.edges[i])} ${DATA_BASE}v${-height}H${scale(spread.edges[i + 1])}v${height}z`;
  });
  return <Path d={bars.join("")} fill={secondAccent} fillOpacity={0.6} />;
}

interface BarProps extends Level {
  readonly chosen: boolean;
  readonly scale: Scale;
  readonly y: number;
}

function LevelBar({ confidence, interval, chosen, scale, y }: BarProps): ReactElement {
  const colors = useColors();
  const [from, to] = [scale(interval.lower), scale(interval.upper)];
  const stroke = chosen ? colors.accent : colors.secondary;
  return (
    <G>
      <ChartLabel
        x={0}
        y={y + 4}
        text={showLevel(confidence)}
        color={chosen ? "accentText" : "secondary"}
        face={chosen ? "bold" : "regular"}
      />
      <Line x1={from} x2={to} y1={y} y2={y} stroke={stroke} strokeWidth={chosen ? 5 : 1.5} />
      <Path
        d={`M${from} ${y - 6}v12M${to} ${y - 6}v12`}
        stroke={stroke}
        strokeWidth={chosen ? 2 : 1.5}
      />
      <Circle
        cx={(from + to) / 2}
        cy={y}
        r={chosen ? 4.5 : 3}
        fill={colors.card}
        stroke={stroke}
        strokeWidth={2}
      />
    </G>
  );
}

/** The three intervals under the data. When they are narrow beside it, their axis is a close-up. */
export function IntervalChart({
  summary,
  spread,
  levels,
  confidence,
  range,
  spoken,
}: IntervalChartProps): ReactElement {
  const colors = useColors();
  const spans = intervalSpans(summary, levels[levels.length - 1].interval);
  const top = DATA_BASE + (spans.zoomed ? 20 : 4);
  const axis = top + levels.length * ROW + 4;
  return (
    <ChartFrame height={axis + 36} summary={spoken}>
      {(width) => {
        const pixels: Span = [LEFT, width - 1];
        const onData = linearScale(spans.data, pixels);
        const onIntervals = linearScale(spans.intervals, pixels);
        const [from, to] = spans.intervals.map(onData);
        return (
          <>
            {spans.zoomed && (
              <>
                <Path
                  d={`M${from} ${DATA_BASE}H${to}L${pixels[1]} ${top}V${axis}H${LEFT}V${top}z`}
                  fill={colors.accentTint}
                  fillOpacity={0.55}
                />
                <Rect
                  x={from - 0.75}
                  y={DATA_TOP - 2}
                  width={to - from + 1.5}
                  height={DATA_BASE - DATA_TOP + 2}
                  fill={colors.accent}
                  fillOpacity={0.35}
                />
              </>
            )}
            <ChartLabel x={0} y={DATA_BASE - 2} text="Data" face="regular" />
            <ChartLabel x={0} y={10} text={range} face="regular" />
            <Line x1={LEFT} x2={pixels[1]} y1={DATA_BASE} y2={DATA_BASE} stroke={colors.border} />
            <SpreadMarks spread={spread} scale={onData} />
            {levels.map((level, i) => (
              <LevelBar
                key={level.confidence}
                {...level}
                chosen={level.confidence === confidence}
                scale={onIntervals}
                y={top + (i + 0.5) * ROW}
              />
            ))}
            <BottomAxis
              span={spans.intervals}
              pixels={pixels}
              y={axis}
              width={width}
              title={spans.zoomed ? "Value, close up on the mean" : "Value"}
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
