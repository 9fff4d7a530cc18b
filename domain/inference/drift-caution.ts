import { driftFact } from "@/domain/reports/qualifiers";
import { type Cell, fixedCell, type Report } from "@/domain/reports/report";

import { signsOf } from "./signs";
import type { StudyData } from "./study";

function finding({ kind }: StudyData): string {
  return `${kind === "paired" ? "differences" : "values"} drift or cluster`;
}

/** Only the user knows whether the order is one of time, so the advice is given for that case alone. */
export function driftCaution(study: StudyData, advice: string): Cell[] {
  const { drift } = signsOf(study);
  return drift
    ? [
        `The ${finding(study)} (serial correlation `,
        fixedCell(drift.serial),
        `). If they were taken in this order, ${advice}. If they are only listed by group, compare the groups.`,
      ]
    : [];
}

export function driftFacts(study: StudyData): Report["params"] {
  return signsOf(study).drift ? driftFact(finding(study)) : [];
}

/** The report of a test of a mean, with the caution where its values drift. */
export function withDriftCaution(study: StudyData, report: Report): Report {
  const caution = driftCaution(study, "the p-value may be far too small");
  return caution.length === 0
    ? report
    : { ...report, caution, params: [...report.params, ...driftFacts(study)] };
}
