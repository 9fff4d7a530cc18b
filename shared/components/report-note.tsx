import type { ReactElement } from "react";

import { LabeledInput } from "@/shared/forms/labeled-input";

import { Fold } from "./fold";
import { PillButton } from "./pill-button";

const LONGEST_NOTE = 2000;

interface ReportNoteProps {
  readonly text: string;
  readonly onChange: (text: string) => void;
  /** What the page's Report button does. */
  readonly onReport: () => void;
}

/** Folded at the end of a page, so that its Report button needs only one tap. */
export function ReportNote({ text, onChange, onReport }: ReportNoteProps): ReactElement {
  return (
    <Fold title="Note for the report" detail={text.trim() ? "Added" : ""}>
      <LabeledInput
        multiline
        autoCorrect
        spellCheck
        label="Note"
        help="Printed under the conclusion. It is kept until the app closes."
        maxLength={LONGEST_NOTE}
        style={{ minHeight: 96, textAlignVertical: "top" }}
        value={text}
        onChangeText={onChange}
      />
      <PillButton variant="outlined" label="Share the report" onPress={onReport} />
    </Fold>
  );
}
