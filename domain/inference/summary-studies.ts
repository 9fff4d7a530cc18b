// Studies of figures that the user typed. They have no name and no source, so their facts hold it all.
import { sigmaFact } from "@/domain/reports/qualifiers";
import { countCell, exactCell, type Report } from "@/domain/reports/report";
import type { Estimate, Proportion } from "@/math";

import { DIFFERENCE_FACT, type Provenance, type Study } from "./study";

type Facts = Report["params"];

function typed(facts: Facts): Provenance {
  return { name: "", sources: [], facts, excluded: "" };
}

/** `number` tells two samples apart, and is empty for one. */
function meanFacts({ n, mean, sd }: Estimate, sigmaKnown: boolean, number: string = ""): Facts {
  const facts: Facts = [
    [`n${number}`, countCell(n)],
    [`Mean ${number}`.trim(), exactCell(mean)],
  ];
  return sigmaKnown ? facts : [...facts, [`s${number}`, exactCell(sd)]];
}

function proportionFacts({ successes, n }: Proportion, number: string = ""): Facts {
  return [
    [`Successes ${number}`.trim(), countCell(successes)],
    [`n${number}`, countCell(n)],
  ];
}

/** One mean, whose known σ is stated by the interval or the test that uses it; or the first less the second. */
export function meanStudy([a, b]: readonly Estimate[], sigmaKnown: boolean): Study {
  if (!b) {
    return { ...typed(meanFacts(a, sigmaKnown)), kind: "mean", estimate: a };
  }
  const pair = [a, b] as const;
  const facts = [
    DIFFERENCE_FACT,
    ...pair.flatMap((estimate, i) => meanFacts(estimate, sigmaKnown, String(i + 1))),
    ...(sigmaKnown ? sigmaFact(`${a.sd} and ${b.sd}`) : []),
  ];
  return { ...typed(facts), kind: "independent", pair, sigmaKnown };
}

/** For the SD's interval and test, which need no mean. */
export function sdStudy({ n, sd }: Omit<Estimate, "mean">): Study {
  const facts: Facts = [
    ["n", countCell(n)],
    ["s", exactCell(sd)],
  ];
  return { ...typed(facts), kind: "mean", estimate: { n, sd, mean: 0 } };
}

/** One proportion, or the first less the second. */
export function proportionStudy([a, b]: readonly Proportion[]): Study {
  if (!b) {
    return { ...typed(proportionFacts(a)), kind: "proportion", proportion: a };
  }
  const facts = [DIFFERENCE_FACT, ...proportionFacts(a, "1"), ...proportionFacts(b, "2")];
  return { ...typed(facts), kind: "twoProportions", pair: [a, b] };
}
