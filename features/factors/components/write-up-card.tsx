import { type ReactElement, useState } from "react";

import type { FactorStudy } from "@/domain/factors/study";
import type { StudyExports } from "@/features/factors/hooks/use-study-exports";
import { Banner } from "@/shared/components/banner";
import { Card } from "@/shared/components/card";
import { PillButton } from "@/shared/components/pill-button";
import { ReportNote } from "@/shared/components/report-note";
import { ThemedText } from "@/shared/components/themed-text";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

interface WriteUpCardProps {
  readonly study: FactorStudy;
  readonly exports: StudyExports;
}

export function WriteUpCard({
  study: { solution, settings },
  exports,
}: WriteUpCardProps): ReactElement {
  const { runAction, busy, problem } = useAsyncAction();
  const [last, setLast] = useState<Pick<FactorStudy, "solution" | "settings"> & { text: string }>();
  const copied = last?.solution === solution && last.settings === settings ? last.text : null;
  const copy = async (): Promise<void> =>
    setLast({ solution, settings, text: await exports.copyParagraph() });
  return (
    <Card title="For your paper">
      <PillButton
        variant="outlined"
        icon={copied ? "check" : "content-copy"}
        label={copied ? "Copied" : "Copy methods and results"}
        disabled={busy}
        onPress={() => runAction(copy)}
      />
      {copied && (
        <ThemedText selectable variant="small" color="secondary">
          {copied}
        </ThemedText>
      )}
      <Banner tone="bad" text={problem} />
      <ReportNote {...exports.note} onReport={() => runAction(exports.sharePage)} />
    </Card>
  );
}
