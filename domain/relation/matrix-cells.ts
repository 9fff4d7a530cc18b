import { loadingsView } from "@/domain/factors/loadings";
import type { FactorStudy } from "@/domain/factors/study";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";
import { type Cell, fixedCell } from "@/domain/reports/report";
import { correlationTest, isUnavailable } from "@/math";

import { correlationLines } from "./relation-result";

/** Each factor's variables, the strongest first, and then the rest. Without a study, one block. */
export function factorBlocks({ varNames }: Correlations, study: FactorStudy | null): number[][] {
  const view = study && loadingsView({ ...study, settings: { ...study.settings, sorted: true } });
  const blocks =
    view?.columns.map((_, f) =>
      view.rows.filter(({ factor }) => factor === f).map(({ place }) => place),
    ) ?? [];
  const placed = blocks.flat();
  const rest = varNames.map((_, place) => place).filter((place) => !placed.includes(place));
  return [...blocks, rest].filter((block) => block.length > 0);
}

/** What can be said of a correlation whose samples are not at hand, and what cannot. */
export function knownOfCell(
  { n, origin }: Pick<MatrixRecord, "n" | "origin">,
  r: number,
  confidence: number,
): { line: Cell[]; lack: string } {
  const line = ["r = ", fixedCell(r)];
  if (origin === "computed") {
    return {
      line,
      lack: "A sample of this pair is no longer in this folder, so there is no plot or line.",
    };
  }
  const lack = "This matrix holds no data, so there is no plot or line.";
  const test = n !== null && correlationTest(r, n, confidence);
  return n !== null && test && !isUnavailable(test)
    ? {
        line: correlationLines(test, n, confidence).flatMap((part, i) =>
          i > 0 ? ["\n", ...part] : part,
        ),
        lack: `${lack} The interval and p take r to be Pearson’s.`,
      }
    : { line, lack: `${lack} For an interval and p, give its n under Count.` };
}
