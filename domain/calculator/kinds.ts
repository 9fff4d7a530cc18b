import type { Distribution } from "@/math";

import type { FieldName } from "./fields";

export type Kind = Distribution["kind"];

interface KindOfDistribution {
  /** Opens a result's title. */
  readonly symbol: string;
  /** By their names in `Distribution`. */
  readonly parameters: Readonly<Record<string, readonly [field: FieldName, letter: string]>>;
  /** What X counts. Only a discrete distribution has it. */
  readonly counts?: string;
}

export const KINDS: Record<Kind, KindOfDistribution> = {
  normal: { symbol: "Normal", parameters: { mean: ["mean", "μ"], sd: ["sd", "σ"] } },
  t: { symbol: "t", parameters: { df: ["df", "df"] } },
  chiSquare: { symbol: "χ²", parameters: { df: ["df", "df"] } },
  f: { symbol: "F", parameters: { df1: ["df1", "df1"], df2: ["df2", "df2"] } },
  exponential: { symbol: "Exponential", parameters: { rate: ["rate", "λ"] } },
  uniform: { symbol: "Uniform", parameters: { min: ["min", "a"], max: ["max", "b"] } },
  binomial: {
    symbol: "Binomial",
    parameters: { trials: ["trials", "n"], p: ["binomialP", "p"] },
    counts: "X is the number of successes in n trials.",
  },
  poisson: {
    symbol: "Poisson",
    parameters: { mean: ["meanCount", "λ"] },
    counts: "X is the number of events, where λ are expected.",
  },
  geometric: {
    symbol: "Geometric",
    parameters: { p: ["geometricP", "p"] },
    counts: "X is the trial of the first success, counted from 1.",
  },
  hypergeometric: {
    symbol: "Hypergeometric",
    parameters: {
      population: ["population", "N"],
      successes: ["successes", "K"],
      draws: ["draws", "n"],
    },
    counts: "X is the number of successes in n draws without replacement.",
  },
};

export function isDiscrete(kind: Kind): boolean {
  return KINDS[kind].counts !== undefined;
}

/** The distribution with its parameters. */
export function titleOf({ kind, ...values }: Distribution): string {
  const { symbol, parameters } = KINDS[kind];
  const settings = Object.entries(values).map(
    ([name, value]) => `${parameters[name][1]} = ${value}`,
  );
  return `${symbol}(${settings.join(", ")})`;
}
