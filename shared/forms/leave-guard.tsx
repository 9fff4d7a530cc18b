import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { PillButton } from "../components/pill-button";
import { SlideSheet } from "../components/slide-sheet";
import { Words } from "../components/words";

interface Props {
  readonly unsaved: boolean;
  /** True once the screen has saved, and is leaving for that reason. */
  readonly hasSaved: () => boolean;
}

/** Asks before the back button, the back gesture or a link drops unsaved changes. */
export function LeaveGuard({ unsaved, hasSaved }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    hasSaved() ? navigation.dispatch(action) : setBlocked(action),
  );
  if (!blocked) return null;
  const stay = (): void => setBlocked(null);
  return (
    <SlideSheet title="Discard your changes?" onClose={stay}>
      <Words ink="secondary">What you entered has not been saved.</Words>
      <PillButton label="Keep editing" onPress={stay} />
      <PillButton
        look="red"
        label="Discard"
        onPress={() => {
          stay();
          navigation.dispatch(blocked);
        }}
      />
    </SlideSheet>
  );
}
