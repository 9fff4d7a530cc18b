import type { ReactElement } from "react";

import type { ScreenProps } from "@/core/navigation";
import { FIT_TITLE } from "@/domain/analysis/drawn-fit";
import { FitPage } from "@/features/analysis/components/fit-page";
import { useLoadedSample } from "@/features/analysis/hooks/use-loaded-sample";
import { LoadingPage } from "@/shared/components/loading-page";

export function FitScreen({ route: { params } }: ScreenProps<"Fit">): ReactElement {
  const { sample, problem } = useLoadedSample(params.sampleId);
  return sample ? <FitPage sample={sample} /> : <LoadingPage title={FIT_TITLE} problem={problem} />;
}
