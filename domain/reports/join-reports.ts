import { isUnavailable, type Outcome } from "@/math";

import type { Report } from "./report";

/** The report of a result, if there is one. */
export function reportIn(result: Outcome<{ readonly report: Report }> | null): Report | null {
  return result && !isUnavailable(result) ? result.report : null;
}

/** Several results on one screen as one report, led by the first. Null if there are none. */
export function joinReports(parts: readonly (Report | null | undefined)[]): Report | null {
  const reports = parts.flatMap((part) => part ?? []);
  if (reports.length === 0) {
    return null;
  }
  const [lead] = reports;
  const params = reports.flatMap((report) => report.params);
  const headlines = reports.filter((report) => report === lead || report.kind !== lead.kind);
  return {
    ...lead,
    settings: Object.assign({}, ...reports.map(({ settings }) => settings)),
    params: params.filter(([label], i) => params.findIndex(([other]) => other === label) === i),
    headline: headlines.flatMap(({ headline }, i) => (i > 0 ? [" · ", ...headline] : headline)),
    tables: reports.flatMap(({ tables, title, kind }) =>
      tables.map((table, i) =>
        i === 0 && kind !== lead.kind ? { ...table, caption: table.caption || title } : table,
      ),
    ),
    charts: reports.flatMap(({ charts }) => charts),
    conclusion: reports.find(({ conclusion }) => conclusion)?.conclusion,
    caution: reports.find(({ caution }) => caution)?.caution,
    notes: reports.flatMap(({ notes }) => notes),
  };
}
