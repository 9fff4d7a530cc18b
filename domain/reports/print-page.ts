import { CHART_TITLES, chartOf, type ChartSpec } from "@/domain/charts/chart-spec";
import { PRINT_THEME } from "@/domain/charts/print-theme";
import { escapeMarkup } from "@/domain/escape-markup";
import { showTime } from "@/domain/numbers/display";

import type { CellKind, ShownReport, ShownTable } from "./report";
import { STALE_NOTE, staleTitle } from "./staleness";

/** Wider tables are printed in parts, each with the first column, so that no figure is cut off. */
const COLUMNS_PER_PART = { plain: 8, journal: 12 };
const CHART_WIDTH = 310;

// A margin on the body would stop at page breaks.
const STYLE = `
  @page { margin: 16mm }
  body { font: 10pt/1.35 sans-serif; color: #000; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  h1 { font-size: 16pt; margin: 0 }
  h2 { font-size: 11.5pt; margin: 12pt 0 4pt; padding-bottom: 2pt; border-bottom: 1px solid #000; break-after: avoid }
  h1, p, th { overflow-wrap: anywhere }
  p { margin: 4pt 0; white-space: pre-line }
  aside { margin: 6pt 0; padding: 3pt 8pt; border-left: 3pt solid #000; font-weight: bold; overflow-wrap: anywhere }
  section { break-inside: avoid }
  section.long { break-inside: auto }
  table, figure { display: inline-table; vertical-align: top; margin: 6pt 12pt 6pt 0; border-collapse: collapse; font-size: 9pt }
  .long table { display: table }
  caption, figcaption { text-align: left; font-weight: bold; white-space: nowrap; padding-bottom: 3pt }
  tr, figure { break-inside: avoid }
  th, td { padding: 2pt 5pt; border-bottom: 1px solid #BBB; text-align: right }
  th:first-child { text-align: left }
  tbody th { font-weight: normal }
  thead th { overflow-wrap: normal }
  td.large { font-weight: bold }
  td { font-family: monospace; white-space: nowrap }
  .journal table { display: table; width: 100%; margin: -2pt 0 6pt; border-bottom: 1px solid #000; break-inside: avoid }
  .journal th { min-width: 24pt }
  .journal th:first-child { min-width: 70pt }
  .journal th, .journal td { padding-block: 1pt; border-bottom: 0; font-family: inherit; font-variant-numeric: tabular-nums }
  .journal thead th { border-bottom: 1px solid #000; overflow-wrap: anywhere; vertical-align: bottom }
  .journal table ~ p { font-size: 8.5pt; break-before: avoid }
  .journal figure { margin-right: 6pt }
  .journal svg { max-height: 220mm }`;

/** With more rows than this a section may run over a page break. */
const LONG_SECTION = 30;

export interface PageSection {
  readonly heading?: string;
  /** Sentences that come before the figures. */
  readonly lead?: readonly string[];
  /** Set off from the lead, which they qualify. */
  readonly cautions?: readonly string[];
  readonly tables?: readonly ShownTable[];
  readonly charts?: readonly ChartSpec[];
  readonly notes?: readonly string[];
  /** Its tables fill the width, and are ruled as in a journal. */
  readonly isJournal?: boolean;
}

function tag(name: string, text: string | undefined): string {
  return text ? `<${name}>${escapeMarkup(text)}</${name}>` : "";
}

function dataCell(text: string, kind: CellKind): string {
  return `<td${kind === "large" ? ' class="large"' : ""}>${escapeMarkup(text)}</td>`;
}

function tableHtml({ caption, columns, rows, kinds }: ShownTable, perPart: number): string {
  let html = "";
  for (let from = 1; from < columns.length; from += perPart) {
    const line = (cells: readonly string[], r: number | null): string =>
      `<tr>${tag("th", cells[0] || " ")}${cells
        .slice(from, from + perPart)
        .map((cell, c) =>
          r === null ? tag("th", cell || " ") : dataCell(cell, kinds[r][from + c]),
        )
        .join("")}</tr>`;
    html += `<table>${tag("caption", caption)}<thead>${line(columns, null)}</thead><tbody>${rows.map(line).join("")}</tbody></table>`;
  }
  return html;
}

function chartHtml(spec: ChartSpec): string {
  return `<figure>${tag("figcaption", CHART_TITLES[spec.kind])}${chartOf(spec).draw(CHART_WIDTH, PRINT_THEME)}</figure>`;
}

function sectionHtml({
  heading,
  lead = [],
  cautions = [],
  tables = [],
  charts = [],
  notes = [],
  isJournal = false,
}: PageSection): string {
  const isLong = tables.flatMap(({ rows }) => rows).length > LONG_SECTION;
  const parts = [
    tag("h2", heading),
    ...lead.map((line) => tag("p", line)),
    ...cautions.map((line) => tag("aside", line)),
    ...tables.map((table) => tableHtml(table, COLUMNS_PER_PART[isJournal ? "journal" : "plain"])),
    charts.length > 1
      ? `<div>${charts.map(chartHtml).join("")}</div>`
      : charts.map(chartHtml).join(""),
    ...notes.map((note) => tag("p", note)),
  ];
  const classes = [(isLong || !heading) && "long", isJournal && "journal"].filter(Boolean);
  return `<section${classes.length > 0 ? ` class="${classes.join(" ")}"` : ""}>${parts.join("")}</section>`;
}

/** A whole page, which loads nothing from outside. */
function pageHtml(title: string, subtitle: string, sections: readonly PageSection[]): string {
  const head = `<meta charset="utf-8">${tag("title", title)}<style>${STYLE}</style>`;
  const body = tag("h1", title) + tag("p", subtitle) + sections.map(sectionHtml).join("");
  return `<!doctype html><html lang="en"><head>${head}</head><body>${body}</body></html>`;
}

/** A page to hand in. */
export interface ReportPage {
  readonly title: string;
  /** Such as "50 values". */
  readonly subtitle: string;
  /** "Conclusion" unless it is given. */
  readonly conclusionHeading?: string;
  readonly conclusion: readonly string[];
  readonly cautions: readonly string[];
  readonly sections: readonly PageSection[];
}

interface PageOrigin {
  readonly stale: boolean;
  readonly fileNames: readonly string[];
  /** The user's own words; may be empty. */
  readonly note: string;
}

export function reportPageHtml(
  { title, subtitle, conclusionHeading = "Conclusion", conclusion, cautions, sections }: ReportPage,
  { stale, fileNames, note }: PageOrigin,
): string {
  const files = fileNames.length > 0 && `Source: ${fileNames.join(", ")}`;
  return pageHtml(
    stale ? staleTitle(title) : title,
    [subtitle, files, showTime(new Date().toISOString())].filter(Boolean).join(" · "),
    [
      {
        heading: conclusionHeading,
        lead: conclusion,
        cautions: stale ? [STALE_NOTE, ...cautions] : cautions,
      },
      ...(note.trim() ? [{ heading: "Note", lead: [note.trim()] }] : []),
      ...sections,
    ],
  );
}

export function printPage({ title, subtitle, tables, charts, notes }: ShownReport): string {
  return pageHtml(title, subtitle, [{ lead: notes, tables, charts }]);
}
