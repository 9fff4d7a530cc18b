import { z } from "zod";

import { MAX_VARIABLES, MIN_VARIABLES } from "@/domain/limits";

export const VARIABLE_RANGE = `${MIN_VARIABLES} to ${MAX_VARIABLES} variables`;

const valuesSchema = z.array(z.array(z.number().min(-1).max(1)));

export const correlationsSchema = z
  .object({
    varNames: z.array(z.string()).min(MIN_VARIABLES).max(MAX_VARIABLES),
    values: valuesSchema,
    /** A polychoric matrix alone has it: Pearson's r of the same rows, for the tests that assume it. */
    pearson: valuesSchema.optional(),
  })
  .refine(({ varNames: { length: k }, values, pearson = values }) =>
    [values, pearson].every((rows) => rows.length === k && rows.every((row) => row.length === k)),
  );

export type Correlations = z.infer<typeof correlationsSchema>;

export function defaultVariable(index: number): string {
  return `V${index + 1}`;
}

export function cellName(varNames: readonly string[], i: number, j: number): string {
  return `${varNames[i]} × ${varNames[j]}`;
}

/** The symmetric matrix with ones on its diagonal and this upper triangle. */
export function mirrored<T>(k: number, upper: (i: number, j: number) => T): (T | 1)[][] {
  const rows: (T | 1)[][] = [];
  for (let i = 0; i < k; i++) {
    rows.push(
      Array.from({ length: k }, (_, j) => (j < i ? rows[j][i] : j === i ? 1 : upper(i, j))),
    );
  }
  return rows;
}
