import { createContext, useContext } from "react";

const LIGHT = {
  background: "#F4F8FB",
  card: "#FFFFFF",
  inset: "#F8FBFF",
  text: "#0A1628",
  secondary: "#5D6F89",
  border: "#D8E3EF",
  accent: "#087FA7",
  onAccent: "#FFFFFF",
  accentText: "#066985",
  accentTint: "#D8F3FB",
  secondAccent: "#6F62E2",
  good: "#066B4C",
  goodTint: "#DCF2EA",
  bad: "#A33440",
  badTint: "#FBE4E6",
  caution: "#8A5A12",
  cautionTint: "#FBEFD9",
  scrim: "rgba(0,0,0,0.45)",
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;
export type Tone = "accent" | "good" | "bad" | "caution";

const DARK: Colors = {
  background: "#05070D",
  card: "#121A2A",
  inset: "#172338",
  text: "#F1F5FF",
  secondary: "#94A3BF",
  border: "rgba(255,255,255,0.10)",
  accent: "#44D4FF",
  onAccent: "#0A0F1A",
  accentText: "#44D4FF",
  accentTint: "rgba(68,212,255,0.12)",
  secondAccent: "#8B7DFF",
  good: "#42E8A9",
  goodTint: "rgba(66,232,169,0.16)",
  bad: "#FF6F79",
  badTint: "rgba(255,111,121,0.16)",
  caution: "#FFB861",
  cautionTint: "rgba(255,184,97,0.16)",
  scrim: "rgba(0,0,0,0.45)",
};

export const ColorsContext = createContext(LIGHT);

export function colorsFor(dark: boolean): Colors {
  return dark ? DARK : LIGHT;
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** The text colour that reaches 4.5:1 on a tone's tint. */
export function textColorOn(tone: Tone): ColorName {
  return tone === "accent" ? "accentText" : tone;
}
