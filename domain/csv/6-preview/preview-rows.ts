import { isBlankRow } from "@/domain/csv/1-text/rows";
import { cellsOfRow, lastBefore } from "@/domain/csv/1-text/source";
import type { Job, ScannedTable } from "@/domain/csv/4-rows/table";
import { runToEnd } from "@/math";

import type { FileRows, PreviewRow } from "./sheet";

/** Every row of the file. One is parsed only when it is asked for. */
export function previewRows(job: Job, tables: readonly ScannedTable[]): FileRows {
  const { source, roles, options } = job;
  const reasons = new Map([
    ...job.reasons,
    ...tables.flatMap(({ scan }) => [...scan.dropped]),
    ...tables.flatMap(({ findings }) => findings.map(({ row, reason }) => [row, reason] as const)),
    ...Object.keys(options.rowRoles ?? {}).map((row) => [Number(row), "your choice"] as const),
  ]);
  const isData = (row: number): boolean =>
    tables.some(
      ({ scan: { rowNumbers } }) => rowNumbers[lastBefore(rowNumbers, Number, row + 1)] === row,
    );
  const at = (number: number): PreviewRow => {
    const cells = runToEnd(cellsOfRow(source, number));
    const role = roles.get(number) === "header" ? "header" : isData(number) ? "data" : "leftOut";
    const reason = reasons.get(number) ?? (isBlankRow(cells) ? "empty" : "no data");
    return { number, cells, role, reason: role === "leftOut" ? reason : "" };
  };
  const last = tables[tables.length - 1].scan.row;
  return {
    count: last > 1 && at(last).reason === "empty" ? last - 1 : last,
    width: Math.max(1, ...tables.map(({ scan, frame }) => scan.columns.length || frame.width)),
    at,
    leftOut: [...reasons.keys()]
      .filter((row) => row <= last && roles.get(row) !== "header" && !isData(row))
      .sort((a, b) => a - b),
  };
}
