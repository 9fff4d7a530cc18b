import { type LevelChoice, useLevelChoice } from "@/core/state/use-levels";
import { LEVEL_LABEL, LEVEL_RULE, otherLevelText } from "@/domain/inference/input-rules";
import { type NumberInput, numberInput, type RefusedField } from "@/shared/forms/number-input";

export interface Level extends LevelChoice {
  /** The level in force. Null while the typed one is refused. */
  readonly confidence: number | null;
  readonly refused: RefusedField | null;
  /** The field under Other; null while a chip is chosen. */
  readonly other: NumberInput["props"] | null;
}

export function useLevel(): Level {
  const choice = useLevelChoice();
  const text = choice.typed ?? otherLevelText(choice.picked);
  const { value, refused, props } = numberInput(LEVEL_LABEL, LEVEL_RULE, [text ?? "", choice.type]);
  return {
    ...choice,
    confidence: refused ? null : (value ?? choice.picked),
    refused,
    other: text === null ? null : props,
  };
}
