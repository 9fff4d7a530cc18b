import { type ReactElement, useState } from "react";

import { BottomSheet } from "@/shared/components/bottom-sheet";
import { Card } from "@/shared/components/card";
import { ConfirmDelete } from "@/shared/components/confirm-delete";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";

const LABELS_SHOWN = 20;

interface SetAsideCardProps {
  readonly labels: readonly string[];
  readonly remove: () => Promise<void>;
}

export function SetAsideCard({ labels, remove }: SetAsideCardProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <Card title="Set aside">
      <ThemedText color="secondary">
        This data is damaged. It is kept, but cannot be opened or backed up.
      </ThemedText>
      {labels.slice(0, LABELS_SHOWN).map((label, i) => (
        <ThemedText key={i}>{label}</ThemedText>
      ))}
      {labels.length > LABELS_SHOWN && (
        <ThemedText>{`And ${labels.length - LABELS_SHOWN} more`}</ThemedText>
      )}
      <PillButton variant="outlined" label="Delete damaged data" onPress={() => setAsking(true)} />
      {asking && (
        <BottomSheet title="Delete damaged data?" onClose={close}>
          <ConfirmDelete consequence="Nothing else is affected." remove={remove} onDone={close} />
        </BottomSheet>
      )}
    </Card>
  );
}
