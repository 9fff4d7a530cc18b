import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { useAsyncAction } from "@/shared/hooks/use-async-action";
import { useHandler } from "@/shared/hooks/use-handler";
import { useTouchFeedback } from "@/shared/theme/motion";
import { CONTROL_HEIGHT, layout } from "@/shared/theme/sizes";

import { Banner } from "./banner";
import { ButtonRow } from "./button-row";
import { Icon, type IconName } from "./icon";
import { PillButton } from "./pill-button";
import { ThemedText } from "./themed-text";

/** It may resolve to further choices, by their labels, which the bar then offers. */
type Job = () => Promise<void | Readonly<Record<string, () => Promise<void>>>>;

const ICONS: Partial<Record<string, IconName>> = {
  Saved: "check",
  Export: "tray-arrow-down",
  Share: "share-variant-outline",
  Print: "printer-outline",
};

interface ActionProps {
  readonly label: string;
  readonly busy: boolean;
  readonly onPress: () => void;
}

function Action({ label, busy, onPress }: ActionProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const press = useHandler(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      onPress={press}
      style={({ pressed }) => [layout.centred, styles.action, touchFeedback(pressed || busy)]}
    >
      <Icon name={ICONS[label] ?? "content-save-outline"} color="accentText" />
      <ThemedText variant="tag" color="accentText">
        {label}
      </ThemedText>
    </Pressable>
  );
}

export interface ActionBarProps {
  /** By their labels. */
  readonly actions: Readonly<Record<string, Job>>;
  readonly save?: () => Promise<void>;
  readonly saveLabel?: string;
  readonly isSaved?: boolean;
}

export function ActionBar({
  actions,
  save,
  saveLabel = "Save result",
  isSaved,
}: ActionBarProps): ReactElement {
  const { runAction, busy, problem } = useAsyncAction();
  const [choices, setChoices] = useState<Readonly<Record<string, Job>> | null>(null);
  const start = (job: Job) => () =>
    runAction(async () => {
      const further = await job();
      setChoices(choices || !further ? null : further);
    });
  const jobs: ActionBarProps["actions"] = {
    ...(save && (isSaved ? { Saved: async () => undefined } : { [saveLabel]: save })),
    ...actions,
  };
  return (
    <>
      <View style={styles.bar}>
        {Object.entries(jobs).map(([label, job], i) => (
          <Action key={i} label={label} busy={busy} onPress={start(job)} />
        ))}
      </View>
      {choices && (
        <ButtonRow>
          {Object.entries(choices).map(([label, job]) => (
            <PillButton key={label} grow variant="outlined" label={label} onPress={start(job)} />
          ))}
        </ButtonRow>
      )}
      <Banner tone="bad" text={problem} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap" },
  action: { flexGrow: 1, minHeight: CONTROL_HEIGHT, minWidth: 44, gap: 2 },
});
