import { useState } from "react";

import { LEVEL_LABEL, LEVEL_RULE, otherLevelText } from "@/domain/inference/input-rules";
import { showLevel } from "@/domain/numbers/display";
import type { LabeledInputProps } from "@/shared/forms/labeled-input";
import { numberInput } from "@/shared/forms/number-input";
import { useValueBeforeTyping } from "@/shared/forms/use-value-before-typing";

/** The state of the default level's chips, and of their field. */
export interface DefaultLevel {
  readonly value: number;
  readonly onChange: (level: number) => void;
  readonly other: LabeledInputProps | null;
  readonly onOther: () => void;
}

export function useDefaultLevel(stored: number, store: (level: number) => void): DefaultLevel {
  const [typed, setTyped] = useState<string | null>(null);
  const { typedOrBefore, endTyping } = useValueBeforeTyping(stored);
  const text = typed ?? otherLevelText(stored);
  const type = (changed: string): void => {
    setTyped(changed);
    store(typedOrBefore(LEVEL_RULE.safeParse(changed).data));
  };
  const { props } = numberInput(LEVEL_LABEL, LEVEL_RULE, [text ?? "", type]);
  const error = props.error && `${props.error} The default stays ${showLevel(stored)}.`;
  return {
    value: stored,
    onChange: (level) => {
      endTyping();
      setTyped(null);
      store(level);
    },
    other: text === null ? null : { ...props, error, onBlur: endTyping },
    onOther: () => setTyped(""),
  };
}
