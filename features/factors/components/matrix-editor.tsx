import { memo, type ReactElement, useDeferredValue } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { parseField } from "@/domain/numbers/token";
import { cellName, mirrored, VARIABLE_RANGE } from "@/domain/records/matrix";
import {
  type MatrixControl,
  type MatrixFormSource,
  useMatrixForm,
} from "@/features/factors/hooks/use-matrix-form";
import type { PairCursor } from "@/features/factors/hooks/use-pair-cursor";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { IconButton } from "@/shared/components/icon-button";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { FormInput } from "@/shared/forms/form-input";
import { LeaveGuard } from "@/shared/forms/leave-guard";
import { FormKeypadField } from "@/shared/keypad/form-keypad-field";
import { Keypad } from "@/shared/keypad/keypad";
import { KeypadScope } from "@/shared/keypad/keypad-scope";
import { layout } from "@/shared/theme/sizes";

import { MatrixCard } from "./matrix-card";

interface SizedProps {
  readonly control: MatrixControl;
  readonly k: number;
}

const NameFields = memo(function NameFields({ control, k }: SizedProps): ReactElement {
  return (
    <View style={styles.fields}>
      {Array.from({ length: k }, (_, i) => (
        <View key={i} style={styles.field}>
          <FormInput control={control} name={`names.${i}`} label={`Variable ${i + 1}`} />
        </View>
      ))}
    </View>
  );
});

interface CellFieldsProps {
  readonly control: MatrixControl;
  readonly cursor: PairCursor;
}

const CellFields = memo(function CellFields({ control, cursor }: CellFieldsProps): ReactElement {
  const { pages, page, focused } = cursor;
  const lastPair = String(pages[pages.length - 1].slice(-1));
  const names = useWatch({ control, name: "names" });
  return (
    <Card title="Correlations">
      <ThemedText color="secondary">
        Enter each pair once. The other triangle mirrors it, and the diagonal is 1.
      </ThemedText>
      <View style={styles.fields}>
        {pages[page].map(([i, j], place) => (
          <View key={`${i} ${j}`} style={styles.field}>
            <FormKeypadField
              control={control}
              name={`cells.${i}.${j}`}
              label={cellName(names, i, j)}
              focusRequest={focused?.cell[0] === i && focused.cell[1] === j && focused}
              isFallback={place === 0}
              onNext={[i, j].join() === lastPair ? undefined : () => cursor.next([i, j])}
            />
          </View>
        ))}
      </View>
    </Card>
  );
});

function Mirror({ control, k }: SizedProps): ReactElement {
  const [names, cells] = useDeferredValue(useWatch({ control, name: ["names", "cells"] }));
  return (
    <MatrixCard
      matrix={{
        varNames: names.slice(0, k),
        values: mirrored(k, (i, j) => parseField(cells[i][j])),
      }}
    />
  );
}

export function MatrixEditor(source: MatrixFormSource): ReactElement {
  const form = useMatrixForm(source);
  const { control, k, cursor } = form;
  const { pages, page } = cursor;
  const turn = (by: number) => () =>
    cursor.goTo(pages[(page + by + pages.length) % pages.length][0]);
  const footer = (
    <>
      <Banner tone="bad" text={form.problem} />
      {pages.length > 1 && (
        <View style={[layout.row, layout.centred]}>
          <IconButton label="Previous pairs" icon="chevron-left" color="text" onPress={turn(-1)} />
          <ThemedText
            variant="small"
            aria-live="polite"
          >{`Pairs ${page + 1}/${pages.length}`}</ThemedText>
          <IconButton label="Next pairs" icon="chevron-right" color="text" onPress={turn(1)} />
        </View>
      )}
      <Keypad />
    </>
  );
  return (
    <KeypadScope>
      <Page
        title={source.original ? "Edit matrix" : "New matrix"}
        action={<PillButton label="Save" disabled={form.busy} onPress={form.save} />}
        footer={footer}
      >
        <Card>
          <Banner tone="accent" text={form.note} />
          <FormInput control={control} name="name" label="Name" selectTextOnFocus />
          <FormKeypadField
            control={control}
            name="size"
            label="Size k"
            selectTextOnFocus
            help={VARIABLE_RANGE}
            error={form.sizeError}
            onNext={() => cursor.next(null)}
          />
          {source.original?.record.origin !== "computed" && (
            <FormKeypadField
              control={control}
              name="n"
              label="Sample size n"
              selectTextOnFocus
              help="Optional. Tests and the suggested number of factors need it."
              onNext={() => cursor.next(null)}
            />
          )}
          {k && <NameFields control={control} k={k} />}
        </Card>
        {k && <CellFields control={control} cursor={cursor} />}
        {k && <Mirror control={control} k={k} />}
        <LeaveGuard unsaved={form.unsaved} draft={form.draft} />
      </Page>
    </KeypadScope>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: 12 },
  field: { width: "48%" },
});
