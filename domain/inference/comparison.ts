import { messageForUser } from "@/domain/refusal";
import { alignSamples, type Consent, pairNoun, withoutRows } from "@/domain/tables/alignment";
import type { SampleColumn } from "@/domain/tables/column";

import type { Numbering, RowNoun } from "./interval-caution";
import { comparisonStudy, type Study } from "./study";

export interface Comparison {
  readonly pairs?: {
    readonly rowOf: Numbering;
    readonly noun: RowNoun;
    readonly hasExcluded: boolean;
  };
  readonly study?: Study;
  readonly consent?: Consent;
  readonly problem?: string;
}

interface Answers {
  readonly design: "paired" | "independent";
  readonly agreedTo: string;
  readonly excludedRows: readonly number[];
}

/** The study of the first less the second; or else what must be agreed to first, or is wrong. */
export function compareSamples(
  samples: readonly SampleColumn[],
  { design, agreedTo, excludedRows }: Answers,
): Comparison {
  try {
    if (design === "independent") {
      return { study: comparisonStudy(samples, null) };
    }
    const alignment = withoutRows(alignSamples(samples, "comparison"), excludedRows);
    if (alignment.consent && alignment.consent.question !== agreedTo) {
      return { consent: alignment.consent };
    }
    return {
      study: comparisonStudy(samples, alignment),
      pairs: {
        rowOf: (index) => alignment.completeRows[index],
        noun: pairNoun(alignment),
        hasExcluded: excludedRows.length > 0,
      },
    };
  } catch (error) {
    return { problem: messageForUser(error) };
  }
}
