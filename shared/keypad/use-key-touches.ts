import { type RefObject, useRef, useState } from "react";
import {
  type GestureResponderEvent,
  type NativeTouchEvent,
  Platform,
  type View,
  type ViewProps,
} from "react-native";

import { TOUCH_TARGET } from "@/shared/theme/sizes";

import { keyAt, type PagePoint } from "./key-grid";
import { pageBox } from "./page-box";

interface HeldKey extends PagePoint, Pick<NativeTouchEvent, "identifier"> {
  readonly symbol: string;
}

interface KeyTouches {
  /** The key that is down and not yet typed. */
  readonly heldKey: string | undefined;
  readonly touchProps: ViewProps;
}

function changedTouches({ nativeEvent }: GestureResponderEvent): NativeTouchEvent[] {
  return Array.from(nativeEvent.changedTouches);
}

/**
 * React Native has one touch responder, and Android sends every finger to the first one's view. So
 * the keypad takes the touches of all its keys, and finds each key by position. A key is typed when
 * it lifts or when the next one lands, which keeps their order, and a back swipe types nothing.
 */
export function useKeyTouches(
  keypad: RefObject<View | null>,
  type: (symbol: string) => void,
): KeyTouches {
  // Several touches can arrive between two renders.
  const held = useRef<HeldKey | null>(null);
  const [heldKey, setHeldKey] = useState<string>();

  const hold = (key: HeldKey | null): void => {
    held.current = key;
    setHeldKey(key?.symbol);
  };
  const typeHeldKey = (): void => {
    if (held.current) {
      type(held.current.symbol);
      hold(null);
    }
  };
  const keyUnder = (touch: PagePoint): string | undefined =>
    keypad.current ? keyAt(touch, pageBox(keypad.current)) : undefined;
  const isHolding = (touch: NativeTouchEvent): boolean =>
    touch.identifier === held.current?.identifier;
  const travel = ({ pageX, pageY }: PagePoint): number =>
    held.current ? Math.hypot(pageX - held.current.pageX, pageY - held.current.pageY) : 0;

  const touchProps: ViewProps = {
    // A key's own onPress must not follow a touch. A phone fires it for the responder, and a
    // browser for the click, which onTouchEnd prevents.
    onStartShouldSetResponderCapture: () => Platform.OS !== "web",
    onTouchStart: (event) => {
      const landed = changedTouches(event);
      // iOS reports fingers that land together once for each view that they hit.
      if (landed.some((touch) => isHolding(touch) && travel(touch) === 0)) {
        return;
      }
      for (const { identifier, pageX, pageY } of landed) {
        const symbol = keyUnder({ pageX, pageY });
        if (symbol) {
          typeHeldKey();
          hold({ identifier, pageX, pageY, symbol });
        }
      }
    },
    onTouchMove: (event) => {
      const touch = changedTouches(event).find(isHolding);
      if (touch && travel(touch) > TOUCH_TARGET && keyUnder(touch) !== held.current?.symbol) {
        hold(null);
      }
    },
    onTouchEnd: (event) => {
      event.preventDefault();
      if (changedTouches(event).some(isHolding)) {
        typeHeldKey();
      }
    },
    onTouchCancel: (event) => {
      if (changedTouches(event).some(isHolding)) {
        hold(null);
      }
    },
  };
  return { heldKey, touchProps };
}
