import { Fragment, type ReactElement, type ReactNode } from "react";

import { type Actions, ActionStrip } from "./action-strip";
import { Banner } from "./banner";
import { DataGrid, type GridContent } from "./data-grid";
import { Words } from "./words";

interface Props extends Actions {
  readonly shown: {
    readonly subtitle: string;
    readonly tables: readonly GridContent[];
    readonly notes: readonly string[];
  };
  /** Drawn after the first table. */
  readonly chart?: ReactNode;
  /** The notes are warnings, and come before the tables. */
  readonly warnings?: boolean;
}

export function ReportView({ shown, chart, warnings, ...actions }: Props): ReactElement {
  return (
    <>
      <Words voice="small" ink="secondary">
        {shown.subtitle}
      </Words>
      {warnings && shown.notes.map((note) => <Banner key={note} tone="caution" text={note} />)}
      {shown.tables.map((table, i) => (
        <Fragment key={i}>
          <DataGrid {...table} />
          {i === 0 && chart}
        </Fragment>
      ))}
      {!warnings && shown.notes.map((note) => <Words key={note}>{note}</Words>)}
      <ActionStrip {...actions} content={shown} />
    </>
  );
}
