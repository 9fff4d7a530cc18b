import { escapeMarkup } from "@/domain/escape-markup";

import type { ShownReport, ShownTable } from "./report";

/** Wider tables are printed in parts, each with the first column, so that no figure is cut off. */
const COLUMNS_PER_PART = 8;

const STYLE = `
  body { font: 11pt sans-serif; color: #0A1628; margin: 24pt }
  h1 { font-size: 16pt }
  p, th { overflow-wrap: anywhere }
  table { border-collapse: collapse; margin: 14pt 0; font-size: 9.5pt }
  caption { text-align: left; font-weight: bold; white-space: nowrap; padding-bottom: 4pt }
  tr { break-inside: avoid }
  th, td { padding: 3pt 6pt; border-bottom: 1px solid #D8E3EF; text-align: right }
  th:first-child { text-align: left }
  thead th { overflow-wrap: normal }
  td { font-family: monospace }`;

function tag(name: string, text: string): string {
  return `<${name}>${escapeMarkup(text)}</${name}>`;
}

function tableHtml({ caption, columns, rows }: ShownTable): string {
  let html = "";
  for (let from = 1; from < columns.length; from += COLUMNS_PER_PART) {
    const line = (cells: readonly string[], name: string): string =>
      `<tr>${tag("th", cells[0])}${cells
        .slice(from, from + COLUMNS_PER_PART)
        .map((cell) => tag(name, cell))
        .join("")}</tr>`;
    html += `<table>${tag("caption", caption)}<thead>${line(columns, "th")}</thead><tbody>${rows.map((row) => line(row, "td")).join("")}</tbody></table>`;
  }
  return html;
}

export function printPage({ title, subtitle, tables, notes }: ShownReport): string {
  const head = `<meta charset="utf-8">${tag("title", title)}<style>${STYLE}</style>`;
  const body = [
    tag("h1", title),
    tag("p", subtitle),
    ...tables.map(tableHtml),
    ...notes.map((note) => tag("p", note)),
  ];
  return `<!doctype html><html lang="en"><head>${head}</head><body>${body.join("")}</body></html>`;
}
