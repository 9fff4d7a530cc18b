import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { countAdvice } from "@/domain/factors/counts";
import {
  isOblique,
  settingsLine,
  suggestedSettings,
  usesSuggestedSettings,
} from "@/domain/factors/methods";
import type { MatrixStudy } from "@/domain/factors/study";
import type { FactorChoices } from "@/features/factors/hooks/use-factor-settings";
import type { StudyProgress } from "@/features/factors/hooks/use-study";
import { Icon } from "@/shared/components/icon";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { useColors } from "@/shared/theme/colors";
import { useTouchFeedback } from "@/shared/theme/motion";
import { CONTROL_HEIGHT, CORNER_RADIUS, layout } from "@/shared/theme/sizes";

import { SettingsSheet } from "./settings-sheet";

interface SuggestionProps {
  readonly examined: MatrixStudy;
  readonly choices: FactorChoices;
  readonly askForN: () => void;
}

/** It keeps its place while the simulations run, so that the loadings do not jump when they end. */
function Suggestion({
  examined,
  choices: { settings, choose },
  askForN,
}: SuggestionProps): ReactElement {
  const { border } = useColors();
  const { suggested, sentence, needsN } = countAdvice(examined);
  const offer = suggested === null ? null : suggestedSettings(settings, suggested);
  const inUse = suggested !== null && usesSuggestedSettings(settings, suggested);
  const withoutOffer = needsN
    ? "Suggested settings need n."
    : (sentence ?? "Finding suggested settings…");
  const withOffer = inUse
    ? "These are the suggested settings."
    : offer && `Suggested: ${settingsLine(offer)}`;
  return (
    <View style={[layout.row, styles.line, { borderTopWidth: 1, borderColor: border }]}>
      <ThemedText variant="small" color="secondary" style={layout.fill}>
        {withOffer ?? withoutOffer}
      </ThemedText>
      {needsN && <TextButton label="Enter n" onPress={askForN} />}
      {offer && !inUse && (
        <TextButton label="Use" spoken="Use suggested settings" onPress={() => choose(offer)} />
      )}
    </View>
  );
}

interface SettingsLineProps {
  readonly varNames: readonly string[];
  readonly choices: FactorChoices;
  readonly work: StudyProgress;
  /** With it, the suggested settings are offered too. */
  readonly askForN?: () => void;
}

export function SettingsLine({ askForN, ...sheet }: SettingsLineProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const { card, border } = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const { choices, work } = sheet;
  const { rotation, kaiser } = choices.settings;
  const { leftOutNames } = work.variables;
  const line = [
    settingsLine(choices.settings),
    isOblique(rotation) && !kaiser && "Kaiser off",
    leftOutNames.length > 0 && `Left out: ${leftOutNames.join(", ")}`,
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <View style={[styles.box, { backgroundColor: card, borderColor: border }]}>
      <Pressable
        role="button"
        aria-label={`Factor settings, ${line}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [layout.row, styles.line, touchFeedback(pressed)]}
      >
        <ThemedText variant="tag" style={[layout.fill, { paddingVertical: 6 }]}>
          {line}
        </ThemedText>
        <Icon name="tune-variant" color="accentText" />
      </Pressable>
      {askForN && work.examined && (
        <Suggestion examined={work.examined} choices={choices} askForN={askForN} />
      )}
      {isOpen && <SettingsSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: CORNER_RADIUS, borderWidth: 1 },
  line: { minHeight: CONTROL_HEIGHT, paddingHorizontal: 14 },
});
