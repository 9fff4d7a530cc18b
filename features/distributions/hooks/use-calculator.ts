import { useState } from "react";

import { type ShareableChart, useChartSharing } from "@/core/state/use-shareable-chart";
import { type Answer, answer } from "@/domain/calculator/answer";
import { FIELDS } from "@/domain/calculator/fields";
import { fieldsOf, type Input, readQuery, START_INPUT } from "@/domain/calculator/query";
import { densityPlot } from "@/domain/charts/density-plot";
import { plotChart } from "@/domain/charts/plot-chart";
import type { LabeledInputProps } from "@/shared/forms/labeled-input";

export interface Result extends Answer {
  readonly chart: ShareableChart | null;
}

export interface Calculator {
  readonly input: Input;
  readonly change: (change: Partial<Input>) => void;
  readonly fields: readonly LabeledInputProps[];
  /** Null while the input is invalid. */
  readonly compute: (() => void) | null;
  readonly result: Result | null;
}

export function useCalculator(): Calculator {
  const [input, setInput] = useState(START_INPUT);
  const [result, setResult] = useState<Result | null>(null);
  const shareable = useChartSharing();
  const { query, errors } = readQuery(input);
  const change: Calculator["change"] = (changed) => {
    setInput((last) => ({ ...last, ...changed }));
    setResult(null);
  };
  const compute =
    query &&
    ((): void => {
      const found = answer(query);
      const plot = densityPlot(query.distribution, [found.shaded]);
      const caption = found.figures.map(({ label, value }) => `${label}: ${value}`);
      setResult({
        ...found,
        chart: plot && shareable(plotChart(plot), [found.title, plot.yTitle], caption),
      });
    });
  const fields = fieldsOf(input).map((name): LabeledInputProps => ({
    label: FIELDS[name].label,
    value: input[name],
    // A field that has not been filled in yet is asked for, not marked wrong.
    [input[name] === "" ? "help" : "error"]: errors[name],
    onChangeText: (text) => change({ [name]: text }),
    onSubmitEditing: () => compute?.(),
  }));
  return { input, change, fields, compute, result };
}
