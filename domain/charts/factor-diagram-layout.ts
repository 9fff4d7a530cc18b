import { z } from "zod";

export const factorDiagramSchema = z.object({
  kind: z.literal("factorDiagram"),
  factors: z.array(z.object({ code: z.string(), name: z.string() })),
  /** A variable's first link is its main one. It may have none. */
  variables: z.array(
    z.object({
      name: z.string(),
      links: z.array(z.object({ factor: z.int(), loading: z.number() })),
    }),
  ),
  /** Empty if the factors cannot correlate. */
  correlations: z.array(z.array(z.number())),
});

export type FactorDiagram = z.infer<typeof factorDiagramSchema>;

export const ROW = 15;
export const LANES = 3;
const GROUP_GAP = 7;
const LEAST_GROUP = 36;
const MOST_ARCS = 6;

/** Each link has a row of its own, so that no figure covers another. */
export interface DiagramRow {
  readonly y: number;
  readonly text: string;
  readonly isHeading?: boolean;
  readonly link?: { readonly factor: number; readonly loading: number; readonly isMain: boolean };
}

export interface Arc {
  readonly ends: readonly [number, number];
  readonly y: number;
  /** How far it bends out, from 1 to `LANES`. */
  readonly lane: number;
  readonly r: number;
}

export interface DiagramLayout {
  readonly rows: readonly DiagramRow[];
  /** The height of each factor's circle. */
  readonly centres: readonly number[];
  readonly arcs: readonly Arc[];
  readonly bottom: number;
}

/** The largest correlations, for as long as their figures find room. */
function arcsOf({ correlations }: FactorDiagram, centres: readonly number[]): Arc[] {
  const pairs = correlations
    .flatMap((row, a) => row.flatMap((r, b) => (b > a ? { a, b, r } : [])))
    .sort((p, q) => Math.abs(q.r) - Math.abs(p.r));
  const arcs: Arc[] = [];
  for (const { a, b, r } of pairs.slice(0, MOST_ARCS)) {
    const y = (centres[a] + centres[b]) / 2;
    const lane = (b - a === 1 ? [1, 2, 3] : b - a === 2 ? [2, 3] : [3, 2]).find((free) =>
      arcs.every((arc) => arc.lane !== free || Math.abs(arc.y - y) >= ROW),
    );
    if (lane === undefined) {
      break;
    }
    arcs.push({ ends: [centres[a], centres[b]], y, lane, r });
  }
  return arcs;
}

function groupRows(
  { variables, factors }: FactorDiagram,
  factor?: number,
): Omit<DiagramRow, "y">[] {
  return variables
    .filter(({ links }) => links[0]?.factor === factor)
    .flatMap(({ name, links }) =>
      links.length === 0
        ? { text: name }
        : links.map((link, i) => ({
            text: i === 0 ? name : `on ${factors[link.factor].code}`,
            link: { ...link, isMain: i === 0 },
          })),
    );
}

export function diagramLayout(diagram: FactorDiagram): DiagramLayout {
  const rows: DiagramRow[] = [];
  let top = 0;
  const addGroup = (heading: string, factor: number | undefined): number => {
    const members = groupRows(diagram, factor);
    const lines = [...(heading ? [{ text: heading, isHeading: true }] : []), ...members];
    const height = Math.max(lines.length * ROW, LEAST_GROUP);
    const first = top + (height - (lines.length - 1) * ROW) / 2;
    rows.push(...lines.map((line, i) => ({ ...line, y: first + i * ROW })));
    top += height + GROUP_GAP;
    return top - GROUP_GAP - height / 2;
  };
  const centres = diagram.factors.map(({ code, name }, f) =>
    addGroup(name && `${code} ${name}`, f),
  );
  if (diagram.variables.some(({ links }) => links.length === 0)) {
    addGroup("On none", undefined);
  }
  return { rows, centres, arcs: arcsOf(diagram, centres), bottom: top };
}
