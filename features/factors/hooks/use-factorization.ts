import { useMemo, useState } from "react";

import { numberField } from "@/domain/numbers/number-field";
import type { PlotData } from "@/domain/plots/plot-data";
import { screePlot } from "@/domain/plots/scree-plot";
import { factorizationReport, unfactorableMessage } from "@/domain/reports/factorization";
import type { Report } from "@/domain/reports/report";
import { factorize, type FactorOptions, isUnavailable } from "@/math";

import type { StoredMatrix } from "./use-matrix";

export interface Choices extends Omit<FactorOptions, "factors"> {
  readonly byHand: boolean;
  readonly count: string;
}

export interface FactorizationView {
  readonly choices: Choices;
  readonly choose: (change: Partial<Choices>) => void;
  readonly countError?: string;
  readonly problem?: string;
  readonly solution?: { readonly report: Report; readonly scree: PlotData };
}

function solve(
  { entry, content }: StoredMatrix,
  { method, rotation, byHand, count }: Choices,
): Omit<FactorizationView, "choices" | "choose"> {
  const rule = numberField(
    (m) =>
      !(Number.isInteger(m) && m >= 1 && m <= entry.k) &&
      `Enter a whole number from 1 to ${entry.k}.`,
  );
  const typed = byHand ? rule.safeParse(count) : undefined;
  if (typed?.error) return { countError: typed.error.issues[0].message };
  const options = { method, rotation, factors: typed?.data };
  const result = factorize(content.values, options);
  if (isUnavailable(result)) return { problem: unfactorableMessage(result, content) };
  return {
    solution: {
      report: factorizationReport(entry, content.varNames, options, result),
      scree: screePlot(result.eigenvalues),
    },
  };
}

export function useFactorization({ entry, content }: StoredMatrix): FactorizationView {
  const [choices, setChoices] = useState<Choices>({
    method: "components",
    rotation: "none",
    byHand: false,
    count: "2",
  });
  const outcome = useMemo(() => solve({ entry, content }, choices), [entry, content, choices]);
  return { ...outcome, choices, choose: (change) => setChoices({ ...choices, ...change }) };
}
