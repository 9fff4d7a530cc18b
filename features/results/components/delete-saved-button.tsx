import { type ReactElement, useState } from "react";

import { useStack } from "@/core/navigation";
import { useServices } from "@/core/state/services";
import type { HistogramRecord, ResultRecord } from "@/domain/records/index-records";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { ConfirmDelete } from "@/shared/components/confirm-delete";
import { IconButton } from "@/shared/components/icon-button";

interface DeleteSavedButtonProps {
  readonly record: ResultRecord | HistogramRecord;
}

export function DeleteSavedButton({ record }: DeleteSavedButtonProps): ReactElement {
  const { library } = useServices();
  const stack = useStack();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <IconButton
        label="Delete result"
        icon="trash-can-outline"
        color="text"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <BottomSheet title="Delete this result?" onClose={close}>
          <ConfirmDelete
            consequence="Its source is not affected."
            remove={() => library.delete([record.id]).then(stack.goBack)}
            onDone={close}
          />
        </BottomSheet>
      )}
    </>
  );
}
