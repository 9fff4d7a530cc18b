import { type Figures, isBeyondChance, judgeRow, type JudgedRow } from "./edge-summaries";
import { type Finding, summaryFinding } from "./findings";
import { EDGE_ROWS, momentsBetween, type Series, valueAt } from "./series";
import type { Span } from "./summary-match";

/** 1 where summaries follow their groups, and −1 where they lead them. */
type Direction = 1 | -1;

interface Lead {
  readonly series: Series;
  /** No subtotal is larger. */
  readonly reach: number;
  readonly showsMeans: boolean;
}

interface Run {
  sum: number;
  n: number;
}

interface Chain {
  readonly rows: JudgedRow[];
  groups: number;
  bits: number;
  /** The place after its last row. */
  next: number;
}

const LEADS = 6;
const LONGEST_GROUP = 20_000;
const LONGEST_MEAN_GROUP = 60;
const MOST_MISSES = 6;
const CERTAIN_BITS = 14;
const DOUBTFUL_BITS = 6;

function leadOf(series: Series, index: number): Lead {
  const { min, max } = momentsBetween(series, 0, series.values.length);
  return {
    series,
    reach: Math.max(max, -min),
    showsMeans: index < 2 && max - min > 20 * series.step,
  };
}

function isSum({ series, reach }: Lead, value: number, { sum, n }: Run): boolean {
  const drift = Math.min(series.step * Math.sqrt(n), Math.abs(value) / 50);
  return n > 0 && value !== 0 && Math.abs(value - sum) <= drift + reach * 1e-12;
}

function isMean({ series }: Lead, value: number, { sum, n }: Run): boolean {
  return n > 1 && Math.abs(value - sum / n) <= series.step * 0.51;
}

/** The first places at which a column has the sum or the mean of its values since `start`. */
function hitsOf(lead: Lead, start: number, direction: Direction): number[] {
  const { series, reach, showsMeans } = lead;
  const hits: number[] = [];
  const rows = series.values.length + series.skippedBefore[series.gaps.length >> 1];
  const steps = Math.min(LONGEST_GROUP, direction > 0 ? rows - start : start + 1);
  const run = { sum: 0, n: 0 };
  for (let i = 0; i < steps && hits.length < 3; i++) {
    const value = valueAt(series, start + i * direction);
    const forMeans = showsMeans && run.n < LONGEST_MEAN_GROUP;
    if (!forMeans && Math.abs(run.sum) > 2 * reach) {
      break;
    }
    if (isSum(lead, value, run) || (forMeans && isMean(lead, value, run))) {
      hits.push(start + i * direction);
    }
    run.sum += value || 0;
    run.n += Number(value === value);
  }
  return hits;
}

const spanOf = (start: number, place: number): Span =>
  place > start ? [start, place] : [place + 1, start + 1];

/** Any row could have been the one, so a long group's evidence counts for less. */
function netBits({ match, label }: JudgedRow, size: number): number {
  if (!match.isExact || !(match.name === "sum" || match.name === "mean")) {
    return -1;
  }
  const cost = Math.log2(size) + (match.name === "sum" ? 1 : 4);
  return match.bits + (label ?? -2) - cost;
}

/** Adds the next group's summary rows to the chain, and says whether there were any. */
function* extend(
  figures: Figures,
  chain: Chain,
  { leads, direction }: { leads: readonly Lead[]; direction: Direction },
): Generator<number, boolean> {
  const hits = [...new Set(leads.flatMap((lead) => hitsOf(lead, chain.next, direction)))];
  for (const place of hits.sort((a, b) => (a - b) * direction).slice(0, MOST_MISSES)) {
    const span = spanOf(chain.next, place);
    const size = span[1] - span[0];
    const row = yield* judgeRow(figures, place, span);
    const isCopy =
      size === 1 &&
      chain.groups > 0 &&
      isRepeat(figures, place, chain.next) &&
      (figures.series.length > 1 || (row.label ?? 0) >= 0);
    const bits = isCopy ? 0 : netBits(row, size);
    if (bits > 0 || isCopy) {
      chain.rows.push(isCopy ? { ...row, match: { ...row.match, name: "sum" } } : row);
      chain.groups++;
      chain.bits += bits;
      chain.next = place + direction;
      yield* addCompanions(figures, chain, { span, direction });
      return true;
    }
  }
  return false;
}

/** The sum of a group of one. */
function isRepeat({ series }: Figures, place: number, other: number): boolean {
  return series.every(
    (each) =>
      Object.is(valueAt(each, place), valueAt(each, other)) || Number.isNaN(valueAt(each, place)),
  );
}

/** An SD or a count may follow a group's mean. */
function* addCompanions(
  figures: Figures,
  chain: Chain,
  { span, direction }: { span: Span; direction: Direction },
): Generator<number, void> {
  while (figures.rowNumbers[chain.next] !== undefined && span[1] - span[0] > 1) {
    const row = yield* judgeRow(figures, chain.next, span);
    const isNew = row.match.name !== chain.rows[chain.rows.length - 1].match.name;
    if (!isNew || !row.match.isExact || row.match.bits + (row.label ?? 0) < 8) {
      return;
    }
    chain.rows.push(row);
    chain.next += direction;
  }
}

function findingsOf({ rowNumbers }: Figures, chain: Chain, direction: Direction): Finding[] {
  const left = direction > 0 ? rowNumbers.length - chain.next : chain.next + 1;
  const isComplete = chain.groups > 1 && left <= 3;
  // One summary near the end is judged with the other rows there.
  const isEdge = chain.groups === 1 && left < EDGE_ROWS;
  if (
    isEdge ||
    chain.bits < (isComplete ? DOUBTFUL_BITS : CERTAIN_BITS + DOUBTFUL_BITS * chain.groups)
  ) {
    return [];
  }
  const isCertain = isComplete && chain.bits >= CERTAIN_BITS && isBeyondChance(chain.rows);
  return chain.rows.map(({ place, match }) =>
    summaryFinding(rowNumbers[place], match.name, isCertain),
  );
}

/** The rows among the data that sum up the group above them, or the group below. */
export function* subtotals(figures: Figures): Generator<number, Finding[]> {
  const leads = figures.series.slice(0, LEADS).map(leadOf);
  const count = figures.rowNumbers.length;
  for (const direction of [1, -1] as const) {
    const chain: Chain = { rows: [], groups: 0, bits: 0, next: direction > 0 ? 0 : count - 1 };
    while (yield* extend(figures, chain, { leads, direction })) {
      yield 0;
    }
    const findings = findingsOf(figures, chain, direction);
    if (findings.length > 0) {
      return findings.sort((a, b) => a.row - b.row);
    }
  }
  return [];
}
