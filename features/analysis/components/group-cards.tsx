import { type ReactElement, useState } from "react";

import { useDecimals } from "@/core/state/services";
import type { GroupResult } from "@/domain/groups/group-result";
import { showCount } from "@/domain/numbers/display";
import { showLine, showTable } from "@/domain/reports/report";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { DataGrid } from "@/shared/components/data-grid";
import { Fold } from "@/shared/components/fold";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";

import { CopyLine } from "./copy-line";
import { PValueFold } from "./p-value-fold";

/** More pairs than this are shown for one group at a time. */
const PAIRS_AT_ONCE = 28;

interface ResultProps {
  readonly result: GroupResult;
}

export function GroupConclusion({ result }: ResultProps): ReactElement {
  const decimals = useDecimals();
  return (
    <>
      <ThemedText variant="heading">{`${showLine(result.finding, decimals)}.`}</ThemedText>
      {result.evidence.map((line, i) => (
        <ThemedText key={i}>{showLine(line, decimals)}</ThemedText>
      ))}
      <Banner tone="caution" text={result.cautions.join(" ")} />
    </>
  );
}

function PairTable({ table, names }: NonNullable<GroupResult["pairs"]>): ReactElement {
  const decimals = useDecimals();
  const groups = [...new Set(names.flat())];
  const [picked, pick] = useState(groups[0]);
  const group = groups.includes(picked) ? picked : groups[0];
  const showsAll = names.length <= PAIRS_AT_ONCE;
  const rows = table.rows.filter((_, i) => showsAll || names[i].includes(group));
  return (
    <>
      {!showsAll && (
        <ChoiceChips
          label="Pairs with"
          options={groups}
          nameOf={(name) => name}
          value={group}
          onChange={pick}
        />
      )}
      <DataGrid compact {...showTable({ ...table, rows }, decimals)} />
    </>
  );
}

export function GroupTables({ result }: ResultProps): ReactElement {
  const decimals = useDecimals();
  const { table, tests, pairs, method, line } = result;
  return (
    <>
      <Card compact title="Groups">
        <DataGrid compact {...showTable(table, decimals)} />
      </Card>
      {tests.length > 0 && (
        <Card compact title="Comparison">
          {tests.map((test) => (
            <DataGrid compact key={test.columns[0]} {...showTable(test, decimals)} />
          ))}
          <ThemedText variant="small" color="secondary">
            {method}
          </ThemedText>
          <CopyLine line={line} />
          {pairs && (
            <Fold title="Each pair" detail={`${showCount(pairs.names.length)} pairs`}>
              <PairTable {...pairs} />
            </Fold>
          )}
          <PValueFold result={result} />
        </Card>
      )}
    </>
  );
}
