import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { counted, showRange } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import { awaitsChoice } from "@/domain/numbers/value-entry";
import { VALUE_RANGE } from "@/domain/records/sample";
import { Banner } from "@/shared/components/banner";
import { PillButton } from "@/shared/components/pill-button";
import { Words } from "@/shared/components/words";
import { layout } from "@/shared/theme/measures";

import type { SampleForm } from "../hooks/use-sample-form";

interface Props {
  readonly form: SampleForm;
  readonly onShowRow: (index: number) => void;
  readonly onShowTop: () => void;
}

export function EditorFooter({ form, onShowRow, onShowTop }: Props): ReactElement {
  const {
    entry,
    tally: { n, min, max, invalidRows, complete },
  } = form;
  const [shown, setShown] = useState(-1);
  const next = invalidRows.find((row) => row > shown) ?? invalidRows[0];
  const hint = awaitsChoice(entry) ? "Choose how to read the commas." : `Enter ${VALUE_RANGE}.`;
  return (
    <>
      <Banner tone="bad" text={entry.refusal} />
      <Banner tone="bad" text={form.problem} />
      {next !== undefined && (
        <View style={layout.row}>
          <Words voice="small" ink="bad" role="alert" style={layout.fill}>
            {`${counted(invalidRows.length, "invalid value")}: ${quoted(entry.texts[next])} in row ${next + 1}${invalidRows.length > 1 ? ", and more" : ""}`}
          </Words>
          <PillButton
            look="outlined"
            label="Show"
            onPress={() => {
              setShown(next);
              onShowRow(next);
            }}
          />
        </View>
      )}
      <View style={layout.row}>
        <View style={layout.fill}>
          {n > 0 && <Words voice="cell">{showRange({ n, min, max })}</Words>}
          {!complete && next === undefined && (
            <Words voice="small" ink="secondary">
              {hint}
            </Words>
          )}
        </View>
        <PillButton
          label={form.busy ? "Saving…" : "Save"}
          icon="check"
          disabled={!complete || form.busy}
          onPress={() => form.save(onShowTop)}
        />
      </View>
    </>
  );
}
