import { saddlePointTail } from "../special/incomplete-gamma";
import { countDeviance, factorialRest } from "../special/stirling";
import { HUGE_SHAPE, TERM_CAP } from "../special/tails";
import type { CountLaw, CountTails } from "./count-functions";

export interface Urn {
  readonly population: number;
  readonly successes: number;
  readonly draws: number;
}

/** Successes drawn, successes left, failures drawn and failures left. */
type TwoByTwo = readonly [number, number, number, number];

function tableAt({ population, successes, draws }: Urn, x: number): TwoByTwo {
  return [x, successes - x, draws - x, population - successes - (draws - x)];
}

/** The first cell less its mean, in the form that keeps the digits of the smallest cell. */
function excessOf([a, b, c, d]: TwoByTwo): number {
  return (a * d - b * c) / (a + b + c + d);
}

/** Half the table's likelihood-ratio statistic. */
function dropOf(table: TwoByTwo): number {
  const [a, b, c, d] = table;
  const total = a + b + c + d;
  const excess = excessOf(table);
  return (
    countDeviance(a, ((a + b) * (a + c)) / total, excess) +
    countDeviance(b, ((a + b) * (b + d)) / total, -excess) +
    countDeviance(c, ((c + d) * (a + c)) / total, -excess) +
    countDeviance(d, ((c + d) * (b + d)) / total, excess)
  );
}

/** The masses of this table and of all with a smaller first cell, over the mass of this one. */
function sumDownwards(table: TwoByTwo): number {
  // The unary plus tells Hermes that these are numbers.
  const a = +table[0];
  const b = +table[1];
  const c = +table[2];
  const d = +table[3];
  let term = 1;
  let sum = 1;
  for (let k = 0; k < TERM_CAP && term > 1e-17 * sum; k++) {
    term *= ((a - k) * (d - k)) / ((b + k + 1) * (c + k + 1));
    sum += term;
  }
  return sum;
}

function sumOfRests(counts: readonly number[]): number {
  return counts.reduce((sum, count) => sum + factorialRest(count), 0);
}

/** The successes among draws without replacement. The mass is in Loader's (2000) form. */
export function hypergeometricLaw(urn: Urn): CountLaw {
  const { population, successes, draws } = urn;
  const failures = population - successes;
  const left = population - draws;
  const size = Math.max(population, 1);
  const spread = (successes * failures * draws * left) / (size * size);
  const sd = Math.sqrt(spread / Math.max(population - 1, 1));
  const margins = sumOfRests([successes, failures, draws, left]) - factorialRest(population);
  const logMassOf = (table: TwoByTwo): number => margins - sumOfRests(table) - dropOf(table);

  /** The tail beyond a table that lies halfway between two counts, away from the mean. */
  const outerTail = (halfway: TwoByTwo): number => {
    const excess = excessOf(halfway);
    if (sd * sd > HUGE_SHAPE) {
      // Skovgaard's (1987) double saddle point, with his second continuity correction.
      const skewness = ((failures - successes) * (left - draws)) / (size * size) / sd;
      return saddlePointTail(dropOf(halfway), excess / Math.sqrt(spread / size), skewness);
    }
    const [a, b, c, d] = halfway;
    const edge: TwoByTwo =
      excess < 0 ? [a - 0.5, b + 0.5, c + 0.5, d - 0.5] : [b - 0.5, a + 0.5, d + 0.5, c - 0.5];
    return Math.exp(logMassOf(edge)) * sumDownwards(edge);
  };
  return {
    support: [Math.max(0, draws - failures), Math.min(draws, successes)],
    mean: (draws * successes) / size,
    sd,
    logMass: (x) => logMassOf(tableAt(urn, x)),
    tailsAt: (x): CountTails => {
      const halfway = tableAt(urn, x + 0.5);
      const area = outerTail(halfway);
      return excessOf(halfway) < 0
        ? { lower: area, upper: 1 - area }
        : { lower: 1 - area, upper: area };
    },
  };
}
