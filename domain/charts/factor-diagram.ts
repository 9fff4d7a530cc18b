import { journalFigure } from "@/domain/numbers/display";
import { shorten } from "@/domain/shorten";

import {
  type Arc,
  diagramLayout,
  type DiagramRow,
  type FactorDiagram,
  LANES,
  ROW,
} from "./factor-diagram-layout";
import { type Chart, labelWidth, SvgCanvas } from "./svg-canvas";

const RADIUS = 16;
const LANE = 21;
const FIGURE = 34;
const LEAST_REACH = 34;
const LONGEST_REACH = 150;
/** From a row's middle to its text's baseline. */
const BASELINE = 4;

/** From the left: where the names end, the lines start, and the circles have their centres. */
type Columns = Readonly<Record<"names" | "lines" | "circles", number>>;

function columnsOf(width: number, rows: readonly DiagramRow[], arcs: readonly Arc[]): Columns {
  const lanes = Math.min(LANES, Math.max(0, ...arcs.map(({ lane }) => lane)));
  const room = width - (lanes > 0 ? lanes * LANE + 14 : 1) - 2 * RADIUS;
  const widest = Math.max(
    ...rows.map(({ text, isHeading }) => labelWidth(text) - (isHeading ? FIGURE : 0)),
  );
  const names = Math.min(widest, room - LEAST_REACH - FIGURE);
  const lines = names + FIGURE + 3;
  return { names, lines, circles: Math.min(room, lines + LONGEST_REACH) + RADIUS };
}

function fitted(text: string, width: number): string {
  return shorten(text, Math.max(3, Math.round(width / labelWidth("x"))));
}

function drawRow(canvas: SvgCanvas, { y, text, isHeading, link }: DiagramRow, x: Columns): void {
  if (link && !link.isMain) {
    canvas.label([x.names, y + BASELINE], text, { anchor: "end" });
  } else {
    canvas.label([0, y + BASELINE], fitted(text, isHeading ? x.lines : x.names), {
      color: isHeading ? "accentText" : "text",
      font: isHeading ? "bold" : "regular",
    });
  }
  if (link) {
    canvas.label([x.names + FIGURE, y + BASELINE], journalFigure(link.loading), {
      anchor: "end",
      font: "mono",
      color: link.isMain ? "text" : "secondary",
    });
  }
}

function drawArcs(canvas: SvgCanvas, arcs: readonly Arc[], left: number): void {
  for (const { ends, lane } of arcs) {
    // A cubic curve reaches three quarters of the way to its control points.
    const control = left + (lane * LANE) / 0.75;
    canvas.path(
      `M${left} ${ends[0]}C${control} ${ends[0]} ${control} ${ends[1]} ${left} ${ends[1]}`,
      {
        stroke: "secondary",
      },
    );
  }
  for (const { y, lane, r } of arcs) {
    const [x, text] = [left + lane * LANE, journalFigure(r)];
    const width = labelWidth(text);
    canvas.path(`M${x - width / 2} ${y - 7}h${width}v14h${-width}z`, { fill: "card" });
    canvas.label([x, y + BASELINE], text, { anchor: "middle", font: "mono", color: "text" });
  }
}

function legendOf({ correlations, variables }: FactorDiagram, arcs: readonly Arc[]): string[] {
  const pairs = (correlations.length * (correlations.length - 1)) / 2;
  return [
    "Solid: a variable’s main loading",
    variables.some(({ links }) => links.length > 1) && "Dashed: its other loadings",
    pairs > 0 &&
      (arcs.length === pairs
        ? "Curves: factor correlations"
        : `Curves: the ${arcs.length} largest correlations`),
  ].filter((line) => line !== false);
}

function drawDiagram(canvas: SvgCanvas, diagram: FactorDiagram): string {
  const { rows, centres, arcs, bottom } = diagramLayout(diagram);
  const x = columnsOf(canvas.width, rows, arcs);
  for (const row of rows) {
    drawRow(canvas, row, x);
    if (row.link) {
      const { factor, isMain } = row.link;
      canvas.line(
        [x.lines, row.y],
        [x.circles - RADIUS, centres[factor]],
        isMain ? { stroke: "accent", width: 1.5 } : { stroke: "secondary", dash: "3 3" },
      );
    }
  }
  drawArcs(canvas, arcs, x.circles + RADIUS);
  diagram.factors.forEach(({ code }, f) => {
    canvas.circle([x.circles, centres[f]], RADIUS, { fill: "accentTint", stroke: "accent" });
    canvas.label([x.circles, centres[f] + BASELINE], code, { anchor: "middle", color: "text" });
  });
  const legend = legendOf(diagram, arcs);
  legend.forEach((line, i) => canvas.label([0, bottom + (i + 1) * ROW - BASELINE], line));
  return canvas.toSvg(bottom + legend.length * ROW);
}

export function factorDiagram(diagram: FactorDiagram): Chart {
  const groups = diagram.factors.map(({ code, name }, f) => {
    const members = diagram.variables.filter(({ links }) => links[0]?.factor === f);
    return `${name || code}: ${members.map((member) => member.name).join(", ") || "no variable"}.`;
  });
  return {
    summary: `Factor diagram. ${groups.join(" ")}`,
    draw: (width, theme) => drawDiagram(new SvgCanvas(width, theme), diagram),
  };
}
