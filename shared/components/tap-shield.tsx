import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { View } from "react-native";

import { DOUBLE_TAP_MS } from "@/shared/hooks/use-double-tap-guard";
import { layout } from "@/shared/theme/sizes";

const SHIELD_SIZE = 48;

interface Spot {
  readonly x: number;
  readonly y: number;
}

interface ShieldActions {
  readonly noteTap: (spot: Spot) => void;
  readonly raise: () => void;
}

const ActionsContext = createContext<ShieldActions | null>(null);
const SpotContext = createContext<Spot | null>(null);

/** Covers the spot of the last tap for a moment after the scene changes, to take a second tap. */
export function TapShieldProvider({ children }: PropsWithChildren): ReactElement {
  const lastTap = useRef<Spot | null>(null);
  const [spot, setSpot] = useState<Spot | null>(null);
  const actions = useMemo<ShieldActions>(
    () => ({
      noteTap: (tap) => {
        lastTap.current = tap;
      },
      // A copy, so that a second change at the same spot restarts the wait.
      raise: () => setSpot(lastTap.current && { ...lastTap.current }),
    }),
    [],
  );

  useEffect(() => {
    if (!spot) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [spot]);

  return (
    <ActionsContext value={actions}>
      <SpotContext value={spot}>{children}</SpotContext>
    </ActionsContext>
  );
}

/** Raises the shield when `scene` comes, changes or goes, before that is drawn. */
export function useShieldedScene(scene: string): void {
  const actions = useContext(ActionsContext);
  useLayoutEffect(() => {
    actions?.raise();
    return actions?.raise;
  }, [actions, scene]);
}

function Shield(): ReactElement | null {
  const spot = useContext(SpotContext);
  return (
    spot && (
      <View
        collapsable={false}
        // In a browser the tap would take the focus from a field that has just opened.
        onPointerDown={(event) => event.preventDefault()}
        style={{
          position: "absolute",
          left: spot.x - SHIELD_SIZE / 2,
          top: spot.y - SHIELD_SIZE / 2,
          width: SHIELD_SIZE,
          height: SHIELD_SIZE,
        }}
      />
    )
  );
}

interface ShieldedWindowProps extends PropsWithChildren {
  readonly scene: string;
}

/** Must fill the window. A modal is a window of its own, and so needs its own. */
export function ShieldedWindow({ scene, children }: ShieldedWindowProps): ReactElement {
  const actions = useContext(ActionsContext);
  useShieldedScene(scene);
  return (
    <View
      style={[layout.fill, { overflow: "hidden" }]}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        actions?.noteTap({ x: nativeEvent.pageX, y: nativeEvent.pageY });
        return false;
      }}
    >
      {children}
      <Shield />
    </View>
  );
}
