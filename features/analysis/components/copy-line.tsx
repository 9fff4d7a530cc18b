import { type ReactElement, useContext, useState } from "react";

import { useDecimals, useServices } from "@/core/state/services";
import { type Cell, showLine } from "@/domain/reports/report";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { StaleContext } from "@/features/analysis/hooks/use-staleness";
import { Banner } from "@/shared/components/banner";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

interface CopyLineProps {
  readonly line: readonly Cell[];
  readonly label?: string;
}

export function CopyLine({ line, label = "Copy report line" }: CopyLineProps): ReactElement {
  const { clipboard } = useServices();
  const text = showLine(
    useContext(StaleContext) ? [...line, ". ", STALE_NOTE] : line,
    useDecimals(),
  );
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const { runAction, problem } = useAsyncAction();
  const copied = copiedText === text;
  return (
    <>
      <PillButton
        variant="outlined"
        icon={copied ? "check" : "content-copy"}
        label={copied ? "Copied" : label}
        onPress={() => runAction(() => clipboard.write(text).then(() => setCopiedText(text)))}
      />
      {copied && (
        <ThemedText selectable variant="small" color="secondary">
          {text}
        </ThemedText>
      )}
      <Banner tone="bad" text={problem} />
    </>
  );
}
