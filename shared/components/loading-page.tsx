import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/shared/theme/colors";

import { Banner } from "./banner";
import { Page } from "./page";

interface LoadingPageProps {
  readonly title: string;
  /** At the right of the title, once there is a problem. */
  readonly action?: ReactNode;
  readonly problem: string | null;
}

/** Stands in for a screen whose data is being read, or could not be. */
export function LoadingPage({ title, problem, action }: LoadingPageProps): ReactElement {
  const { accent } = useColors();
  return (
    <Page title={title} action={problem && action}>
      {problem ? (
        <Banner tone="bad" text={problem} />
      ) : (
        <ActivityIndicator aria-label="Loading" color={accent} />
      )}
    </Page>
  );
}
