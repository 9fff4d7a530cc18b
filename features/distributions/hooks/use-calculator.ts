import { useState } from "react";

import { type ShareableChart, useChartSharing } from "@/core/state/use-shareable-chart";
import {
  type Answer,
  answer,
  type FieldName,
  FIELDS,
  fieldsOf,
  type Kind,
  type Mode,
  readQuery,
} from "@/domain/calculator";
import { densityPlot } from "@/domain/charts/density-plot";
import { plotChart } from "@/domain/charts/plot-chart";
import { percentAsShare } from "@/domain/numbers/token";
import type { LabeledInputProps } from "@/shared/forms/labeled-input";

interface Input extends Record<FieldName, string> {
  readonly kind: Kind;
  readonly mode: Mode;
}

export interface Calculator {
  readonly input: Input;
  readonly change: (change: Partial<Input>) => void;
  readonly fields: readonly LabeledInputProps[];
  /** Null while the input is invalid. */
  readonly compute: (() => void) | null;
  readonly result: (Answer & { readonly chart: ShareableChart | null }) | null;
}

const START = {
  kind: "normal",
  mode: "cdf",
  ...Object.fromEntries(Object.entries(FIELDS).map(([name, { start }]) => [name, start])),
} as Input;

export function useCalculator(): Calculator {
  const [input, setInput] = useState(START);
  const [result, setResult] = useState<Calculator["result"]>(null);
  const shareable = useChartSharing();
  const { query, errors } = readQuery(input.kind, input.mode, {
    ...input,
    p: percentAsShare(input.p),
  });
  const change: Calculator["change"] = (changed) => {
    setInput((last) => ({ ...last, ...changed }));
    setResult(null);
  };
  const compute =
    query &&
    ((): void => {
      const found = answer(query);
      const plot = densityPlot(query.distribution, [[-Infinity, found.x]]);
      setResult({
        ...found,
        chart: plot && shareable(plotChart(plot), [found.title, "Density"]),
      });
    });
  const fields = fieldsOf(input.kind, input.mode).map((name): LabeledInputProps => ({
    label: FIELDS[name].label,
    value: input[name],
    // A field that has not been filled in yet is asked for, not marked wrong.
    [input[name] === "" ? "help" : "error"]: errors[name],
    onChangeText: (text) => change({ [name]: text }),
    onSubmitEditing: () => compute?.(),
  }));
  return { input, change, fields, compute, result };
}
