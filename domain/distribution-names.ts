import type { Distribution } from "@/math";

export const LAW_NAMES: Record<Distribution["kind"], string> = {
  normal: "Normal",
  t: "Student t",
  chiSquare: "χ²",
  f: "F",
  exponential: "Exponential",
  uniform: "Uniform",
};
