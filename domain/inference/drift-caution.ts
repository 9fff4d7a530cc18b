import { driftFact } from "@/domain/reports/qualifiers";
import { type Cell, fixedCell, type Report } from "@/domain/reports/report";

import { signsOf } from "./signs";
import type { StudyData } from "./study";

function finding({ kind }: StudyData): string {
  return `${kind === "paired" ? "differences" : "values"} drift or cluster`;
}

/** Rows that are merely listed by group cluster too, and only the user can tell which it is. */
export function driftCaution(study: StudyData, advice: string): Cell[] {
  const { drift } = signsOf(study);
  return drift
    ? [
        `The ${finding(study)} (serial correlation `,
        fixedCell(drift.serial),
        `). Unless they are only listed by group, ${advice}.`,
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
