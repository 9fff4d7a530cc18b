import { components } from "./components";
import type { Extract } from "./extraction";
import { maximumLikelihood } from "./maximum-likelihood";
import { principalFactors } from "./principal-factors";

export const METHODS = {
  components,
  principalFactors,
  maximumLikelihood,
} satisfies Record<string, Extract>;

export type Method = keyof typeof METHODS;
