import { useCallback, useMemo } from "react";

import { useActiveFolder } from "@/core/state/services";
import { useChoice } from "@/core/state/use-choice";
import { useColumns } from "@/core/state/use-columns";
import { usePaced } from "@/core/state/use-paced";
import { valueRule } from "@/domain/inference/input-rules";
import { type ScaleResult, scaleResult } from "@/domain/scales/scale-result";
import type { AnswerRange, ScaleItem } from "@/domain/scales/scale-score";
import { type ScaleStudy, studyScale } from "@/domain/scales/scale-study";
import {
  firstRefused,
  type NumberInput,
  numberInput,
  type RefusedField,
  untilCorrected,
} from "@/shared/forms/number-input";

import { useLevel } from "./use-level";

const HEAD_START_MS = 50;
const ANSWER_RULE = valueRule("An answer");

/** One that is left out keeps its place, so that it can be put back. */
export interface ListedItem extends ScaleItem {
  readonly leftOut?: boolean;
}

export interface ScaleItems {
  /** What the scale's choices are kept under. */
  readonly subject: string;
  readonly listed: readonly ListedItem[];
  readonly used: readonly ScaleItem[];
  readonly add: (sampleId: string) => void;
  readonly change: (item: ListedItem) => void;
  readonly turn: (sampleIds: readonly string[]) => void;
}

export function useScaleItems(start: readonly ScaleItem[]): ScaleItems {
  const samples = useActiveFolder().contents?.samples ?? [];
  const subject = JSON.stringify(start);
  const [kept, setListed] = useChoice<readonly ListedItem[]>(subject, "items", start);
  const allExist = kept.every(({ sampleId }) => samples.some(({ id }) => id === sampleId));
  const listed: readonly ListedItem[] = allExist ? kept : start;
  const used = useMemo(
    () =>
      listed.flatMap(({ sampleId, reversed, leftOut }) => (leftOut ? [] : { sampleId, reversed })),
    [listed],
  );
  return {
    subject,
    listed,
    used,
    add: (sampleId) => setListed([...listed, { sampleId, reversed: false }]),
    change: (item) => setListed(listed.map((old) => (old.sampleId === item.sampleId ? item : old))),
    turn: (ids) =>
      setListed(
        listed.map((old) =>
          ids.includes(old.sampleId) ? { ...old, reversed: !old.reversed } : old,
        ),
      ),
  };
}

export interface ScaleView {
  readonly study: ScaleStudy | null;
  readonly result: ScaleResult | null;
  /** Why there is no result; null if there is one. */
  readonly noResult: string | null;
  readonly refused: RefusedField | null;
  readonly lowest: NumberInput;
  readonly highest: NumberInput;
  /** Null while both ends come from the answers. */
  readonly givenRange: AnswerRange | null;
}

export function useScale({ subject, used: items }: ScaleItems, name?: string): ScaleView {
  const { columns, problem } = useColumns(items.map(({ sampleId }) => sampleId));
  const lowest = numberInput("Lowest answer", ANSWER_RULE, useChoice(subject, "lowest", ""));
  const highest = numberInput("Highest answer", ANSWER_RULE, useChoice(subject, "highest", ""));
  const [min, max] = [lowest.value, highest.value];
  const steps = useCallback(
    function* (): Generator<number, ScaleStudy | null> {
      const keyed = columns?.samples.map((column, i) => ({ column, reversed: items[i].reversed }));
      return keyed ? yield* studyScale(keyed, { min, max }) : null;
    },
    [columns, items, min, max],
  );
  const found = usePaced(steps, HEAD_START_MS);
  const level = useLevel();
  const refused = firstRefused([lowest, highest, level]);
  const study = found.value ?? null;
  const confidence = refused ? null : level.confidence;
  const result = useMemo(
    () => (study && confidence !== null ? scaleResult(study, confidence, name) : null),
    [study, confidence, name],
  );
  return {
    study,
    result,
    noResult: result
      ? null
      : (untilCorrected("No result", refused) ?? problem ?? found.problem ?? "Computing…"),
    refused,
    lowest,
    highest,
    givenRange: study && (min ?? max) !== undefined ? study.range : null,
  };
}
