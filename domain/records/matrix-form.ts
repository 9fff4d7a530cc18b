import { z } from "zod";

import { MAX_VARIABLES, MIN_VARIABLES } from "@/domain/limits";
import { numberField, countField } from "@/domain/numbers/number-field";
import { exactText, parseField } from "@/domain/numbers/token";

import { cellName, type Correlations, defaultVariable, mirrored } from "./matrix";
import { type NameRule, nameRule } from "./names";

/** Holds text for all 30 variables, so that changing the size loses nothing. */
export interface MatrixFields {
  name: string;
  size: string;
  n: string;
  names: string[];
  /** Only cells[i][j] with j > i are used. */
  cells: string[][];
}

export interface MatrixData extends Correlations {
  readonly name: string;
}

export interface MatrixEntry extends MatrixData {
  readonly n: number | null;
}

export type Pair = readonly [i: number, j: number];

const FIRST_SIZE = 3;
const FEWEST_ROWS = 3;
const MOST_ROWS = 1_000_000_000;
const PAIRS_PER_PAGE = 30;
const ALL = Array.from({ length: MAX_VARIABLES }, (_, i) => i);
const CORRELATION = numberField((r) => Math.abs(r) > 1 && "It must be from −1 to 1.");

export const SIZE_RULE = countField("The size", MIN_VARIABLES, MAX_VARIABLES);
/** The number of rows behind the correlations. It may be left blank. */
export const SAMPLE_SIZE_RULE: z.ZodType<number | null, string> = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(countField("n", FEWEST_ROWS, MOST_ROWS).nullable());

const textRow = z.array(z.string()).length(MAX_VARIABLES);
const fieldsSchema: z.ZodType<MatrixFields> = z.object({
  name: z.string(),
  size: z.string(),
  n: z.string().default(""),
  names: textRow,
  cells: z.array(textRow).length(MAX_VARIABLES),
});

export function* readMatrixDraft(json: unknown): Generator<number, MatrixFields> {
  return fieldsSchema.parse(json);
}

export function matrixFields(
  name: string,
  matrix: Correlations | undefined,
  n?: number | null,
): MatrixFields {
  const text = (r: number | undefined): string => (r === undefined ? "" : exactText(r));
  return {
    name,
    size: String(matrix?.varNames.length ?? FIRST_SIZE),
    n: String(n ?? ""),
    names: ALL.map((i) => matrix?.varNames[i] ?? defaultVariable(i)),
    cells: ALL.map((i) => ALL.map((j) => (j > i ? text(matrix?.values[i]?.[j]) : ""))),
  };
}

/** The upper triangle in reading order, cut between rows into pages of a screen or two. */
export function pairPages(k: number): Pair[][] {
  const pages: Pair[][] = [];
  for (let i = 0; i < k - 1; i++) {
    const row = ALL.slice(i + 1, k).map((j): Pair => [i, j]);
    const page = pages[pages.length - 1];
    if (page && page.length + row.length <= PAIRS_PER_PAGE) {
      page.push(...row);
    } else {
      pages.push(row);
    }
  }
  return pages;
}

export function matrixFormRule(ownName: NameRule): z.ZodType<MatrixEntry, MatrixFields> {
  return z.custom<MatrixFields>().transform((fields, context) => {
    const check = <T>(
      rule: z.ZodType<T, string>,
      text: string,
      { path, prefix = "" }: { path: (string | number)[]; prefix?: string },
    ): T | undefined => {
      const { data, error } = rule.safeParse(text);
      if (error) {
        context.addIssue({ code: "custom", path, message: prefix + error.issues[0].message });
      }
      return data;
    };
    const name = check(ownName, fields.name, { path: ["name"] }) ?? "";
    const k = check(SIZE_RULE, fields.size, { path: ["size"] }) ?? 0;
    const n = check(SAMPLE_SIZE_RULE, fields.n, { path: ["n"] }) ?? null;
    const typed = fields.names.slice(0, k).map((text, i) => ({ id: String(i), name: text.trim() }));
    const varNames = typed.map(
      (item, i) =>
        check(nameRule(typed.slice(0, i)), item.name, { path: ["names", i] }) ?? defaultVariable(i),
    );
    const values = mirrored(
      k,
      (i, j) =>
        check(CORRELATION, fields.cells[i][j], {
          path: ["cells", i, j],
          prefix: `${cellName(varNames, i, j)}: `,
        }) ?? 0,
    );
    return { name, n, varNames, values };
  });
}

/** Where the work on a draft stopped: its first unfinished cell, or else its last changed one. */
export function cellToResume(
  draft: MatrixFields | null | undefined,
  saved: Correlations | undefined,
  pairs: readonly Pair[],
): Pair | undefined {
  if (!draft) {
    return undefined;
  }
  const valueOf = ([i, j]: Pair): number => parseField(draft.cells[i][j]);
  const changed = pairs.filter((pair) => valueOf(pair) !== saved?.values[pair[0]]?.[pair[1]]);
  return changed.find((pair) => !(Math.abs(valueOf(pair)) <= 1)) ?? changed.at(-1);
}
