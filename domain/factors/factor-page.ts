import { counted, journalFigure, showCount, showFixed } from "@/domain/numbers/display";
import type { PageSection, ReportPage } from "@/domain/reports/print-page";
import { type CellKind, type ShownTable, showTable, type Table } from "@/domain/reports/report";
import { isUnavailable } from "@/math";

import { diagramSpec, screeSpec } from "./charts";
import { countAdvice, countsTable } from "./counts";
import { solutionWarnings } from "./factor-report";
import type { ScaleReliabilities } from "./factor-scales";
import { type LoadingsView, loadingsView, MARK_SIGNS, salientFrom } from "./loadings";
import { appliedRotation, isOblique, METHODS } from "./methods";
import { modelFit } from "./model-fit";
import { methodsParagraph } from "./paragraph";
import { factorCount, type FactorStudy } from "./study";
import { suitability } from "./suitability";
import { eigenvalueTable } from "./tables";

const DECIMALS = 3;

type JournalRow = readonly [label: string, figures: readonly string[], bold?: readonly boolean[]];

function journalTable(caption: string, columns: string[], rows: JournalRow[]): ShownTable {
  return {
    caption,
    columns,
    rows: rows.map(([label, figures]) => columns.map((_, c) => [label, ...figures][c] ?? "")),
    kinds: rows.map(([, , bold = []]) =>
      columns.map((_, c): CellKind => (bold[c - 1] ? "large" : "figure")),
    ),
  };
}

function loadingsSection(study: FactorStudy, view: LoadingsView): PageSection {
  const { solution, variables, adequacy, settings } = study;
  const { msa } = adequacy;
  const kmoOf = (place: number): string[] =>
    isUnavailable(msa) ? [] : [journalFigure(msa[variables.places.indexOf(place)])];
  const rows = view.rows.map(({ name, mark, loadings, communality, place }): JournalRow => [
    name + (mark ? MARK_SIGNS[mark] : ""),
    [
      ...loadings.map(({ value }) => journalFigure(value)),
      journalFigure(communality),
      ...kmoOf(place),
    ],
    loadings.map(({ isSalient }) => isSalient),
  ]);
  const share = (variance: number): string => showFixed((100 * variance) / rows.length, 1);
  const columns = [
    "Variable",
    ...view.columns.map(({ title, mark }) => title + (mark ? MARK_SIGNS[mark] : "")),
    "h²",
    ...(isUnavailable(msa) ? [] : ["KMO"]),
  ];
  return {
    heading: view.caption,
    isJournal: true,
    tables: [
      journalTable("", columns, [
        ...rows,
        ["Variance", solution.rotatedVariance.map((variance) => showFixed(variance, 2))],
        ["% of variance", solution.rotatedVariance.map(share)],
      ]),
    ],
    notes: [
      [
        `Note. Loadings of ${journalFigure(salientFrom(settings))} or more in size are in bold. h² is the communality.`,
        ...view.marks,
      ].join(" "),
    ],
  };
}

function correlationSections(study: FactorStudy, { columns }: LoadingsView): PageSection[] {
  if (!isOblique(appliedRotation(study))) {
    return [];
  }
  const { unit } = METHODS[study.settings.method];
  const rows = study.solution.factorCorrelations.map((row, f): JournalRow => [
    columns[f].title,
    [...row.slice(0, f).map((r) => journalFigure(r)), "—"],
  ]);
  const table = journalTable("", [unit, ...columns.map(({ code }) => code)], rows);
  return [{ heading: `${unit} correlations`, isJournal: true, tables: [table] }];
}

function scalesSection({ table, notes }: ScaleReliabilities): PageSection {
  const shown = showTable({ ...table, caption: "" }, DECIMALS);
  return { heading: table.caption, isJournal: true, tables: [shown], notes: [notes.join(" ")] };
}

function checkSections(study: FactorStudy): PageSection[] {
  const shown = (table: Table): ShownTable => showTable(table, DECIMALS);
  const { verdict, reasons, overall } = suitability(study);
  const { sentence } = countAdvice(study);
  const fit = modelFit(study);
  const eigenvalues = eigenvalueTable(study);
  const leading = eigenvalues.rows.slice(0, Math.max(5, factorCount(study) + 2));
  return [
    {
      heading: "Suitability and fit",
      lead: [[`${verdict}.`, ...reasons, ...fit.sentences].join(" ")],
      tables: [overall, fit.indices, fit.residuals].map(shown),
    },
    {
      heading: "Number of factors",
      lead: sentence ? [sentence] : [],
      tables: [{ ...eigenvalues, rows: leading }, countsTable(study)].map(shown),
    },
  ];
}

/** The pages to hand in. As journals ask, no loading is hidden. */
export function factorPage(study: FactorStudy, scales?: ScaleReliabilities | null): ReportPage {
  const { facts, variables } = study;
  const view = loadingsView(study);
  return {
    title: facts.name,
    subtitle: [
      counted(variables.varNames.length, "variable"),
      variables.leftOutNames.length > 0 && `${variables.leftOutNames.length} left out`,
      facts.n !== null && `n = ${showCount(facts.n)}`,
    ]
      .filter(Boolean)
      .join(" · "),
    conclusionHeading: "Methods and results",
    conclusion: [methodsParagraph(study)],
    cautions: solutionWarnings(study),
    sections: [
      loadingsSection(study, view),
      ...correlationSections(study, view),
      ...(scales ? [scalesSection(scales)] : []),
      ...checkSections(study),
      { heading: "Charts", isJournal: true, charts: [screeSpec(study), diagramSpec(study)] },
    ],
  };
}
