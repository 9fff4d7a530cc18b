import { type PropsWithChildren, type ReactElement, useState } from "react";
import { View } from "react-native";

import { DECIMAL_NAMES, ENCODING_NAMES, SEPARATOR_NAMES } from "@/domain/csv/options";
import type { CsvImport } from "@/features/csv-import/hooks/use-csv-import";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";

import { FileGrid } from "./file-grid";

type ChipOption = "separator" | "decimal" | "encoding";

const SETTINGS: readonly { key: ChipOption; label: string; names: Record<string, string> }[] = [
  { key: "separator", label: "Separator", names: SEPARATOR_NAMES },
  { key: "decimal", label: "Decimal mark", names: DECIMAL_NAMES },
  { key: "encoding", label: "Encoding", names: ENCODING_NAMES },
];

interface ReadingCardProps extends PropsWithChildren {
  readonly csvImport: CsvImport;
}

/** The first row to which the open question would give a role. */
function askedRow({ sheet, options }: CsvImport): number | undefined {
  return Object.keys(sheet?.question?.answers[0].options.rowRoles ?? {})
    .map(Number)
    .find((row) => options.rowRoles?.[row] === undefined);
}

/** The file's rows and how they are read. The settings open by themselves when they cannot be. */
export function ReadingCard({ csvImport, children }: ReadingCardProps): ReactElement {
  const { options, setOptions, setRole, sheet, problem } = csvImport;
  const [opened, setOpened] = useState(false);
  if (problem !== undefined && !opened) {
    setOpened(true);
  }
  return (
    <Card compact>
      <Banner tone="bad" text={problem} />
      {sheet && (
        <FileGrid
          key={sheet.separator}
          rows={sheet.rows}
          asked={askedRow(csvImport)}
          onSetRole={setRole}
        />
      )}
      <Banner tone="accent" text={sheet?.notes.join(" ")} />
      {opened ? (
        <>
          {SETTINGS.map(({ key, label, names }) => (
            <ChoiceChips
              key={key}
              label={label}
              options={[undefined, ...Object.keys(names)]}
              nameOf={(choice) => (choice ? names[choice] : "Automatic")}
              value={options[key]}
              onChange={(choice) => setOptions({ ...options, [key]: choice })}
            />
          ))}
          {children}
        </>
      ) : (
        sheet && (
          <View>
            <ThemedText variant="small" color="secondary">
              {`Separator: ${SEPARATOR_NAMES[sheet.separator]} · Decimal mark: ${DECIMAL_NAMES[sheet.decimal]}`}
            </ThemedText>
            <TextButton label="Change how it is read" onPress={() => setOpened(true)} />
          </View>
        )
      )}
      {Object.keys(options).length > 0 && (
        <TextButton label="Undo my changes" onPress={() => setOptions({})} />
      )}
    </Card>
  );
}
