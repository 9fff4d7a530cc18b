// The bivariate normal's probability in each cell of a grid, as a function of z = atanh ρ. Its slope
// at a corner is a density (Plackett 1954), which is smooth in z even where ρ nears ±1.

/** A variable's cut points, from −∞ to ∞, and the share of answers below each. */
export interface Thresholds {
  readonly cuts: readonly number[];
  readonly shares: readonly number[];
}

/** Gauss and Legendre's five points, on the unit interval. */
const NODES = [0.046910077030668, 0.2307653449471585, 0.5, 0.7692346550528415, 0.953089922969332];
const WEIGHTS = [
  0.1184634425280945,
  0.2393143352496832,
  64 / 225,
  0.2393143352496832,
  0.1184634425280945,
];
const PANEL = 0.2;
/** Below this, a difference of four corners has lost too many digits. */
const FAINT = 1e-8;
const TAIL_PANELS = 200;
const TAIL_DEPTH = 20;

export class NormalCells {
  private z = 0;
  private readonly width: number;
  /** The corners that lie at no infinity. */
  private readonly inner: number[] = [];
  /** For each corner (h, k): (h − k)²/8, (h + k)²/8, the distribution function, and its slope. */
  private readonly across: number[] = [];
  private readonly along: number[] = [];
  private readonly below: number[] = [];
  private readonly slopes: number[] = [];

  constructor(
    private readonly rows: Thresholds,
    private readonly columns: Thresholds,
  ) {
    const { inner, across, along, below, slopes } = this;
    this.width = columns.cuts.length;
    for (let i = 0, corner = 0; i < rows.cuts.length; i++) {
      for (let j = 0; j < columns.cuts.length; j++, corner++) {
        const h = rows.cuts[i];
        const k = columns.cuts[j];
        const isInner = h * h + k * k < Infinity;
        across[corner] = isInner ? ((h - k) * (h - k)) / 8 : Infinity;
        along[corner] = isInner ? ((h + k) * (h + k)) / 8 : Infinity;
        below[corner] = rows.shares[i] * columns.shares[j];
        slopes[corner] = 0;
        if (isInner) {
          inner.push(corner);
        }
      }
    }
  }

  /** Integrates from the last z, so that the small steps near a root cost little. */
  moveTo(z: number): void {
    const panels = Math.ceil(Math.abs(z - this.z) / PANEL);
    const step = (z - this.z) / panels;
    for (let panel = 0; panel < panels; panel++) {
      for (let node = 0; node < NODES.length; node++) {
        this.addSlopes(this.below, this.z + step * (panel + NODES[node]), step * WEIGHTS[node]);
      }
    }
    this.z = z;
    this.addSlopes(this.slopes.fill(0), z, 1);
  }

  /** The slope in z of the logarithm of a cell's probability. */
  logSlope(row: number, column: number): number {
    const { below, slopes, width } = this;
    const a = row * width + column;
    const b = a + width;
    const p = below[a] - below[a + 1] - below[b] + below[b + 1];
    return p < FAINT && this.vanishes(row, column)
      ? this.faintLogSlope([a, a + 1, b + 1, b])
      : (slopes[a] - slopes[a + 1] - slopes[b] + slopes[b + 1]) / Math.max(p, 1e-100);
  }

  private addSlopes(sums: number[], z: number, weight: number): void {
    const { inner, across, along } = this;
    const { exp } = Math;
    const up = 1 + exp(2 * z);
    const down = 1 + exp(-2 * z);
    const scale = weight / (2 * Math.PI * Math.cosh(z));
    for (let i = 0, end = inner.length; i < end; i++) {
      const corner = inner[i];
      sums[corner] += scale * exp(-across[corner] * up - along[corner] * down);
    }
  }

  /** Whether the cell is empty once ρ has gone on to ±1. */
  private vanishes(row: number, column: number): boolean {
    const [x, y] = [this.rows.shares, this.columns.shares];
    const [from, to] = this.z < 0 ? [1 - y[column + 1], 1 - y[column]] : [y[column], y[column + 1]];
    return Math.min(x[row + 1], to) - Math.max(x[row], from) < 1e-12;
  }

  /** Such a cell holds what it loses on the way there. A common factor keeps that from underflow. */
  private faintLogSlope(corners: readonly number[]): number {
    const depths = (z: number): number[] => {
      const [up, down] = [1 + Math.exp(2 * z), 1 + Math.exp(-2 * z)];
      return corners.map((corner) => this.across[corner] * up + this.along[corner] * down);
    };
    const start = Math.min(...depths(this.z));
    const slope = (z: number): number =>
      depths(z).reduce((sum, depth, i) => sum + (i % 2 ? -1 : 1) * Math.exp(start - depth), 0) /
      Math.cosh(z);
    let [p, z, depth] = [0, this.z, start];
    for (let panel = 0; panel < TAIL_PANELS && depth < start + TAIL_DEPTH; panel++) {
      const step = (this.z < 0 ? -1 : 1) / (depth + 1 / PANEL);
      for (let node = 0; node < NODES.length; node++) {
        p -= step * WEIGHTS[node] * slope(z + step * NODES[node]);
      }
      z += step;
      depth = Math.min(...depths(z));
    }
    return slope(this.z) / p;
  }
}
