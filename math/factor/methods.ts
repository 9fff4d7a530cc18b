import { decompose, decomposeByQl } from "../linear-algebra/jacobi";
import { components } from "./components";
import type { Extract } from "./extraction";
import { maximumLikelihood } from "./maximum-likelihood";
import { principalFactors } from "./principal-factors";

export interface MethodRow {
  /** Components are Jacobi's decomposition itself. The others only start from one. */
  readonly start: typeof decompose;
  readonly extract: Extract;
}

export const METHODS = {
  components: { start: decompose, extract: components },
  principalFactors: { start: decomposeByQl, extract: principalFactors },
  maximumLikelihood: { start: decomposeByQl, extract: maximumLikelihood },
} satisfies Record<string, MethodRow>;

export type Method = keyof typeof METHODS;
