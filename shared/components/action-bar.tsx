import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { useAsyncAction } from "@/shared/hooks/use-async-action";
import { useColors } from "@/shared/theme/colors";
import { CONTROL_HEIGHT, layout, touchFeedback } from "@/shared/theme/sizes";
import { Banner } from "./banner";
import { ButtonRow } from "./button-row";
import { Icon, type IconName } from "./icon";
import { PillButton } from "./pill-button";
import { ThemedText } from "./themed-text";

type Job = () => Promise<void>;

export interface Actions {
  readonly share: Job;
  readonly canMail: () => Promise<boolean>;
  readonly mail: Job;
  readonly print?: Job;
  readonly save?: Job;
  readonly saveLabel?: string;
}

interface ActionBarProps extends Actions {
  /** What the actions apply to. "Saved" shows only while it stays the same. */
  readonly content?: unknown;
}

/** Save, Export, Share and Print. Export offers mail where there is an account for it. */
export function ActionBar({
  share,
  canMail,
  mail,
  print,
  save,
  saveLabel = "Save result",
  content,
}: ActionBarProps): ReactElement {
  const { border } = useColors();
  const { runAction, busy, problem } = useAsyncAction();
  const [saved, setSaved] = useState<{ content: unknown } | null>(null);
  const [choosing, setChoosing] = useState(false);
  const choose = (job: Job) => () => runAction(job).then(() => setChoosing(false));
  const actions: { label: string; icon: IconName; job?: Job }[] = [
    {
      label: saveLabel,
      icon: "content-save-outline",
      job: save && (() => save().then(() => setSaved({ content }))),
    },
    {
      label: "Export",
      icon: "tray-arrow-down",
      job: async () => ((await canMail()) ? setChoosing(!choosing) : share()),
    },
    { label: "Share", icon: "share-variant-outline", job: share },
    { label: "Print", icon: "printer-outline", job: print },
  ];
  return (
    <>
      <View style={[styles.strip, { borderColor: border }]}>
        {actions.map(
          ({ label, icon, job }) =>
            job && (
              <Pressable
                key={label}
                role="button"
                aria-label={label}
                aria-busy={busy}
                onPress={() => runAction(job)}
                style={({ pressed }) => [
                  layout.centred,
                  styles.action,
                  touchFeedback(pressed || busy),
                ]}
              >
                <Icon name={icon} color="accentText" />
                <ThemedText variant="tag" color="accentText">
                  {label}
                </ThemedText>
              </Pressable>
            ),
        )}
      </View>
      {choosing && (
        <ButtonRow>
          <PillButton grow variant="outlined" label="CSV file" onPress={choose(share)} />
          <PillButton grow variant="outlined" label="CSV by mail" onPress={choose(mail)} />
        </ButtonRow>
      )}
      <Banner tone="bad" text={problem} />
      {!problem && saved !== null && saved.content === content && (
        <Banner tone="good" text="Saved. It is listed under Saved results." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", borderTopWidth: 1, paddingTop: 8 },
  action: { flexGrow: 1, minHeight: CONTROL_HEIGHT, minWidth: 44, gap: 2 },
});
