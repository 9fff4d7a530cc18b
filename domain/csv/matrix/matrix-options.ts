import type { CsvOptions } from "@/domain/csv/options";

/** With the answers to the questions that only a matrix raises. */
export interface MatrixOptions extends CsvOptions {
  /** What the numbers on the diagonal, or on a triangle's long edge, are. */
  readonly diagonal?: "reliabilities" | "variances" | "correlations";
  /** Whether a column holds a variable, by its place among the columns of values, from 0. */
  readonly variableColumns?: Readonly<Record<number, boolean>>;
}
