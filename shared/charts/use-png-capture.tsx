import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { PixelRatio, Platform, StyleSheet, View } from "react-native";
import { type JsxAST, Svg } from "react-native-svg";

import { parseSvg } from "./svg-picture";

export interface PngCapture {
  /** Resolves to the PNG in base64. One at a time. */
  readonly capture: (svg: string) => Promise<string>;
  /** Must be rendered for `capture` to work. It takes no room. */
  readonly stage: ReactNode;
}

interface Job {
  readonly ast: JsxAST;
  readonly resolve: (png: string) => void;
  readonly reject: (error: unknown) => void;
}

/** Layout is reported before the native view is mounted, and iOS does not wait for the view. */
const MOUNT_MS = 100;
/** Neither phone calls back when it cannot find or draw the view. */
const GIVE_UP_MS = 10_000;

interface StageProps {
  readonly job: Job;
  readonly scale: number;
}

function Stage({ job, scale }: StageProps): ReactElement {
  const picture = useRef<Svg>(null);
  const [laidOut, setLaidOut] = useState(false);
  const { props, children } = job.ast;
  // Both phones draw at the view's size times the screen's density.
  const zoom = scale / PixelRatio.get();
  const width = Math.round(Number(props.width) * zoom);
  const height = Math.round(Number(props.height) * zoom);

  useEffect(() => {
    if (!laidOut) {
      return undefined;
    }
    const timer = setTimeout(() => {
      try {
        picture.current?.toDataURL(
          (png?: string) => (png ? job.resolve(png) : job.reject(new Error("The image is empty"))),
          // Without a size, iOS takes the area last drawn, which may be none. Android would read it as pixels.
          Platform.OS === "ios" ? { width, height } : undefined,
        );
      } catch (error) {
        job.reject(error);
      }
    }, MOUNT_MS);
    return () => clearTimeout(timer);
  }, [laidOut, job, width, height]);

  return (
    <View aria-hidden testID="png-stage" style={styles.stage} onLayout={() => setLaidOut(true)}>
      <Svg
        viewBox={`0 0 ${props.width} ${props.height}`}
        {...props}
        ref={picture}
        width={width}
        height={height}
      >
        {children}
      </Svg>
    </View>
  );
}

export function usePngCapture(scale: number): PngCapture {
  const [job, setJob] = useState<Job | null>(null);
  const capture = async (svg: string): Promise<string> => {
    const ast = parseSvg(svg);
    if (!ast) {
      throw new Error("The chart is not SVG");
    }
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<string>((resolve, reject) => {
      timer = setTimeout(() => reject(new Error("The chart was not drawn in time")), GIVE_UP_MS);
      setJob({ ast, resolve, reject });
    }).finally(() => {
      clearTimeout(timer);
      setJob(null);
    });
  };
  return { capture, stage: job && <Stage job={job} scale={scale} /> };
}

const styles = StyleSheet.create({
  // Android answers only once it has drawn the view, so a faint point of it stays on the screen.
  stage: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0.01 },
});
