import { type ReactElement, useDeferredValue } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { parseField } from "@/domain/numbers/token";
import { cellName, mirrored, VARIABLE_RANGE } from "@/domain/records/matrix";
import { Banner } from "@/shared/components/banner";
import { GlyphButton } from "@/shared/components/glyph-button";
import { Page } from "@/shared/components/page";
import { Panel } from "@/shared/components/panel";
import { PillButton } from "@/shared/components/pill-button";
import { Words } from "@/shared/components/words";
import { BoundEntry } from "@/shared/forms/bound-entry";
import { LeaveGuard } from "@/shared/forms/leave-guard";
import { layout } from "@/shared/theme/measures";

import type { StoredMatrix } from "../hooks/use-matrix";
import { type MatrixControl, type MatrixForm, useMatrixForm } from "../hooks/use-matrix-form";
import { MatrixPanel } from "./matrix-panel";

interface SizedProps {
  readonly control: MatrixControl;
  readonly k: number;
}

function NameFields({ control, k }: SizedProps): ReactElement {
  return (
    <View style={styles.fields}>
      {Array.from({ length: k }, (_, i) => (
        <View key={i} style={styles.field}>
          <BoundEntry control={control} name={`names.${i}`} label={`Variable ${i + 1}`} />
        </View>
      ))}
    </View>
  );
}

function CellFields({ form }: { readonly form: MatrixForm }): ReactElement {
  const { control, pages, page, focused } = form;
  const names = useWatch({ control, name: "names" });
  return (
    <Panel title="Correlations">
      <Words ink="secondary">
        Enter each pair once. The other triangle mirrors it, and the diagonal is 1.
      </Words>
      <View style={styles.fields}>
        {pages[page].map(([i, j]) => (
          <View key={`${i} ${j}`} style={styles.field}>
            <BoundEntry
              numeric
              control={control}
              name={`cells.${i}.${j}`}
              label={cellName(names, i, j)}
              autoFocus={focused?.[0] === i && focused[1] === j}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.next([i, j])}
            />
          </View>
        ))}
      </View>
    </Panel>
  );
}

function Mirror({ control, k }: SizedProps): ReactElement {
  const [names, cells] = useDeferredValue(useWatch({ control, name: ["names", "cells"] }));
  return (
    <MatrixPanel
      matrix={{
        varNames: names.slice(0, k),
        values: mirrored(k, (i, j) => parseField(cells[i][j])),
      }}
    />
  );
}

export function MatrixEditor({
  original,
}: {
  readonly original: StoredMatrix | null;
}): ReactElement {
  const form = useMatrixForm(original);
  const { control, k, pages, page } = form;
  const turn = (by: number) => () => form.turnTo((page + by + pages.length) % pages.length);
  const footer = (
    <>
      <Banner tone="bad" text={form.problem} />
      <View style={layout.row}>
        {pages.length > 1 && (
          <>
            <GlyphButton label="Previous pairs" icon="chevron-left" ink="text" onPress={turn(-1)} />
            <Words
              voice="small"
              aria-live="polite"
              style={{ flexShrink: 1 }}
            >{`Pairs ${page + 1}/${pages.length}`}</Words>
            <GlyphButton label="Next pairs" icon="chevron-right" ink="text" onPress={turn(1)} />
          </>
        )}
        <PillButton grow label="Save" icon="check" disabled={form.busy} onPress={form.save} />
      </View>
    </>
  );
  return (
    <Page title={original ? "Edit matrix" : "New matrix"} footer={footer}>
      <Panel>
        <BoundEntry control={control} name="name" label="Name" />
        <BoundEntry
          numeric
          keyboardType="number-pad"
          control={control}
          name="size"
          label="Size k"
          help={VARIABLE_RANGE}
          error={form.sizeError}
        />
        {k && <NameFields control={control} k={k} />}
      </Panel>
      {k && <CellFields form={form} />}
      {k && <Mirror control={control} k={k} />}
      <LeaveGuard unsaved={form.unsaved} hasSaved={form.hasSaved} />
    </Page>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: 12 },
  field: { width: "48%" },
});
