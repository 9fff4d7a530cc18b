import type { ReactElement } from "react";

import { counted } from "@/domain/numbers/display";
import { awaitsChoice, type ValueEntry } from "@/domain/numbers/value-entry";
import type { CommaReading, CommaRole } from "@/domain/numbers/value-text";
import { Banner } from "@/shared/components/banner";
import { ListRow } from "@/shared/components/list-row";

const ROLE_NAMES: Record<CommaRole, string> = {
  decimal: "Decimal commas",
  thousands: "Thousands commas",
  separator: "Commas separate values",
};

interface Props {
  readonly entry: ValueEntry;
  readonly onChoose: (reading: CommaReading) => void;
}

export function CommaQuestion({ entry, onChoose }: Props): ReactElement {
  return (
    <>
      {awaitsChoice(entry) && (
        <Banner
          tone="caution"
          text="These commas can be read in more than one way. Which is right?"
        />
      )}
      {entry.choices.map((reading) => (
        <ListRow
          key={reading.role}
          title={ROLE_NAMES[reading.role]}
          figures={
            reading.tokens.slice(0, 4).join("  ").slice(0, 48) +
            (reading.tokens.length > 4 ? " …" : "")
          }
          detail={counted(reading.tokens.length, "value")}
          ticked={reading.role === entry.role}
          onPress={() => onChoose(reading)}
        />
      ))}
    </>
  );
}
