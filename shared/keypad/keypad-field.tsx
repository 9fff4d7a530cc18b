import {
  type ReactElement,
  type RefObject,
  useContext,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
} from "react";
import type { TextInput } from "react-native";

import { LabeledInput, type LabeledInputProps } from "@/shared/forms/labeled-input";

import type { Caret, Paste } from "./caret";
import { type AroundCaret, withKey } from "./keypad-keys";
import { KeypadContext, type KeypadTarget } from "./keypad-link";
import { useCaret } from "./use-caret";
import { usePaste } from "./use-paste";

export interface KeypadFieldProps extends LabeledInputProps {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** The keypad's Next, and Enter in a field of one line. Without it, they leave the field. */
  readonly onNext?: () => void;
  readonly onPaste?: (paste: Paste) => void;
  /** Sees a key first, and may give the field other text to type into. */
  readonly beforeKey?: (text: AroundCaret, key: string) => AroundCaret;
  /** It takes the keys until another field has had the focus. */
  readonly isFallback?: boolean;
  /** Each new object moves the focus here. */
  readonly focusRequest?: object | false | null;
  /**
   * As in a form: a focus request selects its text, unless the request `resumes` the typing, and it
   * gives up the keys with the focus.
   */
  readonly isFormField?: boolean;
}

type TargetOptions = Pick<
  KeypadFieldProps,
  "value" | "onChangeText" | "onNext" | "beforeKey" | "multiline"
>;

function useTarget(
  input: RefObject<TextInput | null>,
  caret: Caret,
  { value, onChangeText, onNext, beforeKey, multiline }: TargetOptions,
): KeypadTarget {
  const link = useContext(KeypadContext);
  // Two keys can arrive before the first is drawn, so each works on the text that the last left.
  const latest = useRef({ value, onChangeText, onNext, beforeKey });
  useLayoutEffect(() => {
    latest.current = { value, onChangeText, onNext, beforeKey };
  });

  return useMemo(() => {
    const self: KeypadTarget = {
      press: (key) => {
        const split = caret.split(latest.current.value);
        const text = latest.current.beforeKey?.(split, key) ?? split;
        const { before, after } = withKey(text, key, multiline);
        link.focus(self);
        input.current?.focus();
        caret.moveTo(before.length, before + after);
        latest.current.value = before + after;
        latest.current.onChangeText(before + after);
      },
      next: () => {
        if (latest.current.onNext) {
          latest.current.onNext();
        } else {
          link.finish();
          input.current?.blur();
        }
      },
    };
    return self;
  }, [input, caret, link, multiline]);
}

/** A number field that raises no system keyboard. A hardware keyboard and pasting still work. */
export function KeypadField({
  ref,
  value,
  onChangeText,
  onNext,
  onPaste,
  beforeKey,
  isFallback,
  focusRequest,
  isFormField,
  selectTextOnFocus,
  multiline,
  onFocus,
  onBlur,
  ...field
}: KeypadFieldProps): ReactElement {
  const link = useContext(KeypadContext);
  const input = useRef<TextInput>(null);
  const caret = useCaret(input, value);
  const pasteProps = usePaste(input, { value, caret, onChangeText, onPaste });
  const target = useTarget(input, caret, { value, onChangeText, onNext, beforeKey, multiline });
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useEffect(() => {
    if (focusRequest) {
      // A phone reports the focus late, and a quick key must not go to the field that had it.
      link.focus(target);
      input.current?.focus();
      if (isFormField && !("resumes" in focusRequest)) {
        caret.selectAll();
      }
    }
  }, [link, target, caret, focusRequest, isFormField]);
  useEffect(() => (isFallback ? link.fallBackTo(target) : undefined), [link, target, isFallback]);
  useEffect(() => () => link.release(target), [link, target]);

  return (
    <LabeledInput
      numeric
      ref={input}
      value={value}
      multiline={multiline}
      submitBehavior={multiline ? "newline" : "submit"}
      onSubmitEditing={multiline ? undefined : target.next}
      onFocus={(event) => {
        link.focus(target);
        if (selectTextOnFocus) {
          caret.selectAll();
        }
        onFocus?.(event);
      }}
      onBlur={(event) => {
        if (isFormField) {
          link.release(target);
        }
        onBlur?.(event);
      }}
      {...(selectTextOnFocus && caret.selectOnTapProps)}
      {...caret.inputProps}
      {...pasteProps}
      {...field}
    />
  );
}
