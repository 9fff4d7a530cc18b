import { counted } from "@/domain/numbers/display";
import type { FactorModel, FactorSettings } from "@/domain/records/result-settings";

import { factorCount, type FactorStudy } from "./study";

type Method = FactorModel["method"];
type Rotation = FactorModel["rotation"];

interface MethodWords {
  readonly name: string;
  /** What it extracts. */
  readonly unit: "Component" | "Factor";
  /** Before a column's number. */
  readonly prefix: string;
  /** As a paper names it. */
  readonly phrase: string;
}

export const METHODS: Record<Method, MethodWords> = {
  components: {
    name: "Principal components",
    unit: "Component",
    prefix: "PC",
    phrase: "principal component analysis",
  },
  principalFactors: {
    name: "Principal factors",
    unit: "Factor",
    prefix: "F",
    phrase: "iterated principal axis factoring",
  },
  maximumLikelihood: {
    name: "Maximum likelihood",
    unit: "Factor",
    prefix: "F",
    phrase: "maximum likelihood",
  },
};

interface RotationWords {
  readonly name: string;
  readonly phrase: string;
  /** Only an oblique rotation has the Kaiser switch. This is whose loadings it gives when off. */
  readonly withoutKaiser?: string;
}

export const ROTATIONS: Record<Rotation, RotationWords> = {
  none: { name: "None", phrase: "no rotation" },
  varimax: { name: "Varimax", phrase: "varimax rotation" },
  oblimin: {
    name: "Oblimin",
    phrase: "direct oblimin rotation (δ = 0)",
    withoutKaiser: "oblimin in R’s GPArotation",
  },
  promax: { name: "Promax", phrase: "promax rotation (power 4)", withoutKaiser: "promax in R" },
};

export const METHOD_OPTIONS = Object.keys(METHODS) as Method[];
export const ROTATION_OPTIONS = Object.keys(ROTATIONS) as Rotation[];

export function isOblique(rotation: Rotation): boolean {
  return ROTATIONS[rotation].withoutKaiser !== undefined;
}

/** One factor cannot be rotated, whatever was chosen. */
export function appliedRotation(study: FactorStudy): Rotation {
  return factorCount(study) > 1 ? study.settings.rotation : "none";
}

/** Null where the switch does not apply. */
export function kaiserSentence({ rotation, kaiser }: FactorModel): string | null {
  const { withoutKaiser } = ROTATIONS[rotation];
  if (withoutKaiser === undefined) {
    return null;
  }
  return kaiser
    ? `On: the loadings follow SPSS’s convention. Turn it off to match ${withoutKaiser}.`
    : `Off: the loadings follow ${withoutKaiser}. Turn it on to match SPSS.`;
}

/** "Principal factors · 3 factors · Oblimin". */
export function settingsLine({ method, rotation, factors }: FactorModel): string {
  const { name, unit } = METHODS[method];
  return [
    name,
    factors === null ? "Eigenvalue > 1" : counted(factors, unit.toLowerCase()),
    rotation === "none" ? "No rotation" : ROTATIONS[rotation].name,
  ].join(" · ");
}

export function suggestedSettings(settings: FactorSettings, count: number): FactorSettings {
  return { ...settings, method: "principalFactors", rotation: "oblimin", factors: count };
}

export function usesSuggestedSettings(settings: FactorSettings, count: number): boolean {
  return settingsLine(settings) === settingsLine(suggestedSettings(settings, count));
}
