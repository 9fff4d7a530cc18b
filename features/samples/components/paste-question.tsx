import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions } from "react-native";

import { counted } from "@/domain/numbers/display";
import { exactText } from "@/domain/numbers/token";
import type { TextReading } from "@/domain/paste/read-values";
import type { SampleForm } from "@/features/samples/hooks/use-sample-form";
import { Banner } from "@/shared/components/banner";
import { ListRow } from "@/shared/components/list-row";
import { PillButton } from "@/shared/components/pill-button";

const VALUES_SHOWN = 4;
/** The header, the box and a row stay in view. */
const ROOM_LEFT = 190;

interface PasteQuestionProps {
  readonly form: SampleForm;
}

function firstValues({ values, marked }: TextReading): string {
  const texts = values.slice(0, VALUES_SHOWN).map((value, i) => marked.get(i) ?? exactText(value));
  return texts.join("  ").slice(0, 48) + (values.length > VALUES_SHOWN ? " …" : "");
}

function countOf({ values, marked, tooMany }: TextReading): string {
  if (tooMany) {
    return "Too many values for one sample";
  }
  return counted(values.length, "value") + (marked.size > 0 ? `, ${marked.size} to mend` : "");
}

/** Takes the keypad's place while the open text can be read in several ways. */
export function PasteQuestion({ form }: PasteQuestionProps): ReactElement {
  const { read } = form.input.open;
  const maxHeight = useWindowDimensions().height - ROOM_LEFT;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={{ maxHeight }}
      contentContainerStyle={{ gap: 6 }}
    >
      <Banner tone="caution" text={read.question} />
      {read.isTable && (
        <ListRow
          title="A sample for each column"
          detail="Opens the import preview"
          ticked={false}
          onPress={form.importColumns}
        />
      )}
      {read.readings.map((reading) => (
        <ListRow
          key={reading.label}
          title={reading.label}
          figures={firstValues(reading)}
          detail={countOf(reading)}
          ticked={false}
          onPress={() => form.actions.answer(reading.label)}
        />
      ))}
      <PillButton
        variant="outlined"
        label="Discard this paste"
        onPress={form.actions.discardOpenText}
      />
    </ScrollView>
  );
}
