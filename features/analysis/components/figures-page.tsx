import type { ComponentProps, ReactElement } from "react";

import { rebuildStaleSamples } from "@/core/library/derived-samples";
import { useContentsByFolder, useServices } from "@/core/state/services";
import { quoted } from "@/domain/numbers/token";
import type { SampleRecord } from "@/domain/records/index-records";
import { hasAllSources, isStale } from "@/domain/records/sources";
import { describeDerivation } from "@/domain/derived/derive";
import { StaleContext, useAnyStale } from "@/features/analysis/hooks/use-staleness";
import { Banner } from "@/shared/components/banner";
import { Page } from "@/shared/components/page";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

/** Two names of this length both stay in view under a title. */
export const NAME_IN_SUBTITLE = 28;

interface SamplesProps {
  readonly samples: readonly SampleRecord[];
}

function DerivedNotes({ samples }: SamplesProps): ReactElement {
  const { library } = useServices();
  const all = useContentsByFolder();
  const { runAction, busy, problem } = useAsyncAction();
  const stale = samples.filter((sample) => isStale(all, sample));
  const ids = stale.filter((sample) => hasAllSources(all, sample)).map(({ id }) => id);
  const warnings = stale.map(({ id, name }) =>
    ids.includes(id)
      ? `${quoted(name)} is stale: the data behind it have changed.`
      : `${quoted(name)} is stale, and cannot be rebuilt: something behind it has been deleted.`,
  );
  return (
    <>
      {samples.map(
        ({ id, name, derived }) =>
          derived && (
            <ThemedText key={id} variant="small" color="secondary">
              {`${samples.length > 1 ? `${name}: computed` : "Computed"} as ${describeDerivation(all, derived)}.`}
            </ThemedText>
          ),
      )}
      <Banner tone="caution" text={warnings.join(" ")} />
      {ids.length > 0 && (
        <PillButton
          label="Rebuild"
          disabled={busy}
          onPress={() => runAction(() => rebuildStaleSamples(library, ids))}
        />
      )}
      <Banner tone="bad" text={problem} />
    </>
  );
}

/** A page of figures from these samples. It says how a derived one is computed, and if it is stale. */
export function FiguresPage({
  samples,
  children,
  ...page
}: SamplesProps & ComponentProps<typeof Page>): ReactElement {
  return (
    <StaleContext value={useAnyStale(samples)}>
      <Page {...page}>
        {samples.some(({ derived }) => derived) && <DerivedNotes samples={samples} />}
        {children}
      </Page>
    </StaleContext>
  );
}
