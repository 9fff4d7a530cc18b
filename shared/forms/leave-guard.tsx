import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { BottomSheet } from "@/shared/components/bottom-sheet";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";

interface LeaveGuardProps {
  readonly unsaved: boolean;
  readonly draft: {
    /** True once the screen has saved or discarded its changes, and is leaving for that reason. */
    readonly isClosed: () => boolean;
    readonly discard: () => void;
  };
}

/** Asks before the back button, the back gesture or a link drops unsaved changes. */
export function LeaveGuard({ unsaved, draft }: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    draft.isClosed() ? navigation.dispatch(action) : setBlocked(action),
  );
  if (!blocked) {
    return null;
  }
  const stay = (): void => setBlocked(null);
  return (
    <BottomSheet title="Discard your changes?" onClose={stay}>
      <ThemedText color="secondary">What you entered has not been saved.</ThemedText>
      <PillButton label="Keep editing" onPress={stay} />
      <PillButton
        variant="red"
        label="Discard"
        onPress={() => {
          stay();
          draft.discard();
          navigation.dispatch(blocked);
        }}
      />
    </BottomSheet>
  );
}
