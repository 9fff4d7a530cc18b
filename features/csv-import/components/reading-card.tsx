import { type ReactElement, useState } from "react";

import {
  type CsvOptions,
  DECIMAL_NAMES,
  ENCODING_NAMES,
  SEPARATOR_NAMES,
} from "@/domain/csv/options";
import type { CsvImport } from "@/features/csv-import/hooks/use-csv-import";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressBar } from "@/shared/components/progress-bar";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";

const SETTINGS: readonly { key: keyof CsvOptions; label: string; names: Record<string, string> }[] =
  [
    { key: "separator", label: "Separator", names: SEPARATOR_NAMES },
    { key: "decimal", label: "Decimal mark", names: DECIMAL_NAMES },
    { key: "encoding", label: "Encoding", names: ENCODING_NAMES },
  ];

interface ReadingCardProps {
  readonly csvImport: CsvImport<CsvOptions>;
}

/** How the file is being read. The settings open by themselves when it cannot be. */
export function ReadingCard({ csvImport }: ReadingCardProps): ReactElement {
  const { options, setOptions, progress, sheet, problem } = csvImport;
  const [opened, setOpened] = useState(false);
  const open = opened || problem !== undefined || Object.keys(options).length > 0;
  return (
    <Card>
      {progress !== undefined && <ProgressBar label="Reading" share={progress} />}
      <Banner tone="bad" text={problem} />
      {sheet && (
        <ThemedText color="secondary">
          {SETTINGS.map(
            ({ key, label, names }) =>
              `${label}: ${names[sheet[key] ?? options[key] ?? ""] ?? "Automatic"}`,
          ).join(" · ")}
        </ThemedText>
      )}
      {open
        ? SETTINGS.map(({ key, label, names }) => (
            <ChoiceChips
              key={key}
              label={label}
              options={[undefined, ...Object.keys(names)]}
              nameOf={(choice) => (choice ? names[choice] : "Automatic")}
              value={options[key]}
              onChange={(choice) => setOptions({ ...options, [key]: choice })}
            />
          ))
        : sheet && (
            <PillButton
              variant="outlined"
              label="Change how it is read"
              onPress={() => setOpened(true)}
            />
          )}
    </Card>
  );
}
