import { StyleSheet, type ViewStyle } from "react-native";
import { css, useReducedMotion } from "react-native-reanimated";

type TouchFeedback = (pressed: boolean, disabled?: boolean) => ViewStyle | false;

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  dimmed: { opacity: 0.6 },
  shrunk: { opacity: 0.7, transform: [{ scale: 0.98 }] },
});

const dim: TouchFeedback = (pressed, disabled) =>
  disabled ? styles.disabled : pressed && styles.dimmed;
const shrink: TouchFeedback = (pressed, disabled) =>
  disabled ? styles.disabled : pressed && styles.shrunk;

/** A pressed control dims, and shrinks a little unless the user has asked for less motion. */
export function useTouchFeedback(): TouchFeedback {
  return useReducedMotion() ? dim : shrink;
}

const entrances = css.create({
  reveal: {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: -6 }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDuration: 180,
    animationTimingFunction: "ease-out",
  },
});

/** The style of an `Animated.View` that comes in softly; none under reduced motion. */
export function useReveal(): typeof entrances.reveal | false {
  return !useReducedMotion() && entrances.reveal;
}
