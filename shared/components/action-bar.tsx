import { memo, type ReactElement, useState } from "react";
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
  readonly onPress: (label: string) => void;
}

const Action = memo(function Action({ label, busy, onPress }: ActionProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      onPress={() => onPress(label)}
      style={({ pressed }) => [layout.centred, styles.action, touchFeedback(pressed || busy)]}
    >
      <Icon name={ICONS[label] ?? "content-save-outline"} color="accentText" />
      <ThemedText variant="tag" color="accentText">
        {label}
      </ThemedText>
    </Pressable>
  );
});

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
  const start = (job: Job): Promise<void> =>
    runAction(async () => {
      const further = await job();
      setChoices(choices || !further ? null : further);
    });
  const jobs: ActionBarProps["actions"] = {
    ...(save && (isSaved ? { Saved: async () => undefined } : { [saveLabel]: save })),
    ...actions,
  };
  const press = useHandler((label: string) => start(jobs[label]));
  return (
    <>
      <View style={styles.bar}>
        {Object.keys(jobs).map((label, i) => (
          <Action key={i} label={label} busy={busy} onPress={press} />
        ))}
      </View>
      {choices && (
        <ButtonRow>
          {Object.entries(choices).map(([label, job]) => (
            <PillButton
              key={label}
              grow
              variant="outlined"
              label={label}
              onPress={() => start(job)}
            />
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
