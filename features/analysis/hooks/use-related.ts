import { useCallback, useMemo } from "react";

import { useChoice } from "@/core/state/use-choice";
import type { LoadedColumns } from "@/core/state/use-columns";
import { usePaced } from "@/core/state/use-paced";
import { valueRule } from "@/domain/inference/input-rules";
import type { SampleRecord } from "@/domain/records/index-records";
import { type PairStudy, pairStudySteps } from "@/domain/relation/pair-study";
import { type RelationResult, relationResult } from "@/domain/relation/relation-result";
import type { Consent } from "@/domain/tables/alignment";
import { isUnavailable } from "@/math";
import {
  firstRefused,
  type NumberInput,
  numberInput,
  type RefusedField,
  untilCorrected,
} from "@/shared/forms/number-input";

import { useLevel } from "./use-level";

const HEAD_START_MS = 90;
const X_RULE = valueRule("x");

export interface RelatedView {
  /** x, then y. Empty while they are being read. */
  readonly samples: readonly SampleRecord[];
  readonly swap: () => void;
  readonly consent: Consent | null;
  readonly agree: () => void;
  /** Null while the values are being read, or wait for consent. */
  readonly study: PairStudy | null;
  readonly result: RelationResult | null;
  readonly noResult: string | null;
  readonly at: NumberInput["props"];
  readonly refused: RefusedField | null;
  readonly problem: string | undefined;
}

function withConsent(
  study: PairStudy | null | undefined,
  isAnswered: (question: string) => boolean,
): Pick<RelatedView, "consent" | "study"> {
  return study?.consent && !isAnswered(study.consent.question)
    ? { consent: study.consent, study: null }
    : { consent: null, study: study ?? null };
}

/** Samples that a matrix has paired already need no consent again. */
export function useRelated({ columns, problem }: LoadedColumns, isAgreed: boolean): RelatedView {
  const sampleIds = columns?.samples.map(({ record }) => record.id) ?? [];
  const subject = sampleIds.join(" and ");
  const [swapped, setSwapped] = useChoice(subject, "y first", false);
  const [agreedTo, setAgreedTo] = useChoice(subject, "agreed to", "");
  const pair = useMemo(
    () => columns && (swapped ? [...columns.samples].reverse() : columns.samples),
    [columns, swapped],
  );
  const steps = useCallback(
    function* (): Generator<number, PairStudy | null> {
      return pair ? yield* pairStudySteps(pair) : null;
    },
    [pair],
  );
  const found = usePaced(steps, HEAD_START_MS);
  const { consent, study } = withConsent(
    found.value,
    (question) => isAgreed || question === agreedTo,
  );
  const level = useLevel();
  const { confidence } = level;
  const at = numberInput(
    "Predict at x",
    X_RULE,
    useChoice(subject, `x is ${sampleIds[Number(swapped)]}`, ""),
  );
  const outcome = useMemo(
    () => (study && confidence !== null ? relationResult(study, confidence, at.value) : null),
    [study, confidence, at.value],
  );
  return {
    samples: pair?.map(({ record }) => record) ?? [],
    swap: () => setSwapped(!swapped),
    consent,
    agree: () => setAgreedTo(consent?.question ?? ""),
    study,
    result: outcome && !isUnavailable(outcome) ? outcome : null,
    noResult:
      outcome && isUnavailable(outcome)
        ? `No line: ${outcome.unavailable}.`
        : untilCorrected("No intervals", level.refused),
    at: at.props,
    refused: firstRefused([level, at]),
    problem: problem ?? found.problem,
  };
}
