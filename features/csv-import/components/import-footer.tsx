import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import type { CsvImport } from "@/features/csv-import/hooks/use-csv-import";
import { Banner } from "@/shared/components/banner";
import { ButtonRow } from "@/shared/components/button-row";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressBar } from "@/shared/components/progress-bar";
import { useDoubleTapGuard } from "@/shared/hooks/use-double-tap-guard";

interface ImportFooterProps extends PropsWithChildren {
  readonly csvImport: CsvImport;
  readonly problem: string | null;
}

/** Takes the Import button's place while the file is being read, or a question is open. */
export function ImportFooter({ csvImport, problem, children }: ImportFooterProps): ReactElement {
  const { progress, sheet, setOptions } = csvImport;
  // An answer is replaced by the next question or by Import, which a double tap must not press.
  const { resting, guarded } = useDoubleTapGuard();
  if (progress !== undefined) {
    return <ProgressBar label="Reading" share={progress} />;
  }
  return (
    <View style={{ gap: 8, pointerEvents: resting ? "none" : "auto" }}>
      <Banner tone="bad" text={problem} />
      <Banner tone="caution" text={sheet?.question?.text} />
      {sheet?.question ? (
        <ButtonRow>
          {sheet.question.answers.map(({ label, options }, i) => (
            <PillButton
              key={label}
              grow
              variant={i === 0 ? "solid" : "outlined"}
              label={label}
              onPress={() => guarded(() => setOptions(options))}
            />
          ))}
        </ButtonRow>
      ) : (
        children
      )}
    </View>
  );
}
