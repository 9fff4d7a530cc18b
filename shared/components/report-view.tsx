import type { ReactElement } from "react";

import { DataGrid, type GridContent } from "./data-grid";
import { Words } from "./words";

export interface ReportContent {
  readonly subtitle: string;
  readonly tables: readonly GridContent[];
  readonly notes: readonly string[];
}

interface Props {
  readonly shown: ReportContent;
}

export function ReportView({ shown: { subtitle, tables, notes } }: Props): ReactElement {
  return (
    <>
      <Words voice="small" ink="secondary">
        {subtitle}
      </Words>
      {tables.map((table, i) => (
        <DataGrid key={i} {...table} />
      ))}
      {notes.map((note) => (
        <Words key={note} voice="small">
          {note}
        </Words>
      ))}
    </>
  );
}
