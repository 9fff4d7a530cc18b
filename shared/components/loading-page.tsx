import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/shared/theme/colors";
import { Banner } from "./banner";
import { Page } from "./page";

interface LoadingPageProps {
  readonly title: string;
  readonly problem: string | null;
}

/** Stands in for a screen whose data is being read, or could not be. */
export function LoadingPage({ title, problem }: LoadingPageProps): ReactElement {
  const { accent } = useColors();
  return (
    <Page title={title}>
      {problem ? (
        <Banner tone="bad" text={problem} />
      ) : (
        <ActivityIndicator aria-label="Loading" color={accent} />
      )}
    </Page>
  );
}
