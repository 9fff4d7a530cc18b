import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_VALUES } from "@/domain/limits";
import { counted, showCount, showExtremes } from "@/domain/numbers/display";
import { overwrittenCount } from "@/domain/sample-input/sample-input";
import type { SampleForm } from "@/features/samples/hooks/use-sample-form";
import { ProgressBar } from "@/shared/components/progress-bar";
import { TextButton } from "@/shared/components/text-button";
import { ThemedText } from "@/shared/components/themed-text";
import { useSpokenError } from "@/shared/components/use-spoken-error";
import { layout } from "@/shared/theme/sizes";

interface InputStatusLineProps {
  readonly form: SampleForm;
}

function errorText({ status }: SampleForm, row: number | undefined): string | null {
  const { errorRows } = status;
  if (row === undefined) {
    return null;
  }
  const count = errorRows.length > 1 ? ` (${showCount(errorRows.length)} to mend)` : "";
  return `Row ${showCount(row + 1)}${count}: ${status.errorAt(row)}`;
}

function overwrittenText({ input }: SampleForm): string | null {
  const count = overwrittenCount(input);
  return count > 0 ? `The paste replaced ${counted(count, "value")}.` : null;
}

function remarkText({ note, input: { open }, status }: SampleForm): string {
  const { tally, focusedRow } = status;
  if (tally.markedRows.includes(focusedRow)) {
    return `Row ${showCount(focusedRow + 1)} is unfinished.`;
  }
  if (note) {
    return note;
  }
  if (open.read.question !== null) {
    return `Read as: ${open.answer}`;
  }
  if (tally.n < MIN_VALUES) {
    return `Enter ${MIN_VALUES} or more values, with Next after each.`;
  }
  const excluded = tally.excludedRows.length;
  return showExtremes(tally) + (excluded > 0 ? ` · ${showCount(excluded)}\u00a0excluded` : "");
}

/** The running n and mean, and what needs the user's attention. Its height stays the same. */
export function InputStatusLine({ form }: InputStatusLineProps): ReactElement {
  const { input, status, focus, actions, progress } = form;
  const errorRow =
    status.errorRows.find((index) => index === status.focusedRow) ?? status.errorRows[0];
  const error = errorText(form, errorRow);
  useSpokenError(error, errorRow);
  const alert = [overwrittenText(form), error].filter(Boolean).join(" ");
  const listed = status.errorRows.filter((index) => index < status.rowCount);
  const nextError = listed.find((index) => index > status.focusedRow) ?? listed[0];
  if (progress) {
    return (
      <View style={[styles.line, { justifyContent: "center" }]}>
        <ProgressBar label="Reading" share={progress} />
      </View>
    );
  }
  return (
    <View style={[layout.row, styles.line]}>
      <View style={layout.fill}>
        <ThemedText variant="cell" numberOfLines={1}>
          {form.runningMean}
        </ThemedText>
        <ThemedText
          variant="small"
          color={alert ? "bad" : "secondary"}
          role={alert ? "alert" : undefined}
        >
          {alert || remarkText(form)}
        </ThemedText>
      </View>
      {nextError !== undefined && (
        <TextButton label="Show" onPress={() => focus.moves.goToRow(status.idAt(nextError))} />
      )}
      {input.open.read.question !== null && (
        <TextButton label="Change" onPress={() => actions.answer(null)} />
      )}
      {input.removals.length > 0 && <TextButton label="Undo" onPress={actions.undo} />}
    </View>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 54 } });
