import { type ReactElement, useState } from "react";

import {
  type CsvOptions,
  DECIMAL_NAMES,
  ENCODING_NAMES,
  SEPARATOR_NAMES,
} from "@/domain/csv/options";
import { Banner } from "@/shared/components/banner";
import { Panel } from "@/shared/components/panel";
import { PillButton } from "@/shared/components/pill-button";
import { ProgressLine } from "@/shared/components/progress-line";
import { Words } from "@/shared/components/words";
import { ChoiceChips } from "@/shared/forms/choice-chips";

import type { Intake } from "../hooks/use-intake";

const SETTINGS: readonly { key: keyof CsvOptions; label: string; names: Record<string, string> }[] =
  [
    { key: "separator", label: "Separator", names: SEPARATOR_NAMES },
    { key: "decimal", label: "Decimal mark", names: DECIMAL_NAMES },
    { key: "encoding", label: "Encoding", names: ENCODING_NAMES },
  ];

/** How the file is being read. The settings open by themselves when it cannot be. */
export function ReadingPanel({ intake }: { readonly intake: Intake<CsvOptions> }): ReactElement {
  const { options, setOptions, progress, sheet, problem } = intake;
  const [opened, setOpened] = useState(false);
  const open = opened || problem !== undefined || Object.keys(options).length > 0;
  return (
    <Panel>
      {progress !== undefined && <ProgressLine label="Reading" share={progress} />}
      <Banner tone="bad" text={problem} />
      {sheet && (
        <Words ink="secondary">
          {SETTINGS.map(
            ({ key, label, names }) =>
              `${label}: ${names[sheet[key] ?? options[key] ?? ""] ?? "Automatic"}`,
          ).join(" · ")}
        </Words>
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
              look="outlined"
              label="Change how it is read"
              onPress={() => setOpened(true)}
            />
          )}
    </Panel>
  );
}
