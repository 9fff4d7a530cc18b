import type { Distribution } from "@/math";

export const DISTRIBUTION_NAMES: Record<Distribution["kind"], string> = {
  normal: "Normal",
  t: "Student t",
  chiSquare: "χ²",
  f: "F",
  exponential: "Exponential",
  uniform: "Uniform",
  binomial: "Binomial",
  poisson: "Poisson",
  geometric: "Geometric",
  hypergeometric: "Hypergeometric",
};
