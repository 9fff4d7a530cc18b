import { quoted } from "@/domain/numbers/token";

import { countOf, isOneNumber } from "./cell-kinds";
import { hasThousandsSpaces, type NumberStyle, PLAIN_STYLE, usesCommas } from "./number-style";
import { cellsOf, COMMAS, NARROW_SPACES, SPACES, type Splitting } from "./split-cells";
import { type StyleEvidence, styleEvidenceOf } from "./style-evidence";
import { LINE_NUMBER, type TextShape } from "./text-shape";

/** One way to read a text. */
export interface ReadingPlan {
  readonly label: string;
  readonly style: NumberStyle;
  readonly splitting: Splitting;
}

export interface ReadingPlans {
  readonly plans: readonly ReadingPlan[];
  readonly question: string | null;
}

function labelOf({ decimal, thousands }: NumberStyle): string {
  if (decimal === "comma") {
    return "Decimal commas";
  }
  if (thousands === ",") {
    return "Thousands commas";
  }
  return /\s/.test(thousands) ? "Thousands spaces" : "Decimal points";
}

function planOf(style: NumberStyle, splitting: Splitting): ReadingPlan {
  return { label: labelOf(style), style, splitting };
}

function certain(plan: ReadingPlan): ReadingPlans {
  return { plans: [plan], question: null };
}

function splitFurther(plan: ReadingPlan, marks: "Commas" | "Spaces"): ReadingPlan {
  const breaks = marks === "Commas" ? COMMAS : [...SPACES, ...NARROW_SPACES];
  return {
    label: `${marks} separate values`,
    style: { ...plan.style, thousands: "", unit: "" },
    splitting: { breaks: [...plan.splitting.breaks, ...breaks] },
  };
}

function exampleWith(numbers: readonly string[], mark: string): string {
  return quoted(numbers.find((text) => text.includes(mark) && isOneNumber(text)) ?? mark);
}

function spacePlans({ pointStyle, numbers }: StyleEvidence, splitting: Splitting): ReadingPlans {
  const grouped = planOf(pointStyle, splitting);
  const space = pointStyle.thousands;
  const hasShortGroup = numbers.some((text) => /^\D*\d\d?\s|\s0/.test(text));
  if (!hasThousandsSpaces(pointStyle) || (space !== " " && hasShortGroup)) {
    return certain(grouped);
  }
  const separate = splitFurther(grouped, "Spaces");
  return {
    plans: hasShortGroup ? [grouped, separate] : [separate, grouped],
    question: `Is ${exampleWith(numbers, space)} one number? Its space reads two ways.`,
  };
}

function markPlans(evidence: StyleEvidence, splitting: Splitting): ReadingPlans {
  const { markStyles, pointStyle, numbers } = evidence;
  const plans = markStyles.map((style) => planOf(style, splitting));
  const points = planOf(pointStyle, splitting);
  if (!numbers.some((text) => text.includes(","))) {
    return {
      plans: [{ ...plans[0], label: "Thousands points" }, points],
      question: `What do the points in ${exampleWith(numbers, ".")} mean?`,
    };
  }
  const spaced = plans.filter(({ style }) => style.thousands === " ");
  const pointsCompete =
    markStyles.some(({ thousands }) => thousands === ".") &&
    countOf(numbers, (text) => /^[^,]*\.[^,]*$/.test(text)) > numbers.length / 2;
  return {
    plans: [
      ...plans,
      ...(pointsCompete ? [points] : []),
      ...spaced.map((plan) => splitFurther(plan, "Spaces")),
      splitFurther(points, "Commas"),
    ],
    question: `What does the comma in ${exampleWith(numbers, ",")} mean?`,
  };
}

function tablePlans(evidence: StyleEvidence, splitting: Splitting): ReadingPlans {
  const styles = evidence.markStyles.length > 0 ? evidence.markStyles : [evidence.pointStyle];
  return {
    plans: styles.map((style) => ({
      label: styles.length > 1 ? `One sample, ${labelOf(style).toLowerCase()}` : "One sample",
      style,
      splitting,
    })),
    question: "This text has several columns. Are they one sample?",
  };
}

/** The earlier choice settles a doubt of the same kind. */
function settled(doubt: ReadingPlans, earlier: NumberStyle | null): ReadingPlans {
  if (earlier === null || !(usesCommas(earlier) || hasThousandsSpaces(earlier))) {
    return doubt;
  }
  const same = doubt.plans.find(({ label }) => label === labelOf(earlier));
  const hasNewSpaces = same?.style.thousands === " " && !hasThousandsSpaces(earlier);
  return same && !hasNewSpaces ? certain(same) : doubt;
}

/** The ways to read a text of this shape, and what to ask if there are several. */
export function plansFor(
  excerpt: string,
  shape: TextShape,
  earlier: NumberStyle | null,
): ReadingPlans {
  const { kind } = shape;
  const cells = cellsOf(excerpt, shape.splitting).map((cell) =>
    kind === "numbered" ? cell.replace(LINE_NUMBER, "") : cell,
  );
  const evidence = styleEvidenceOf(cells);
  const endCommas = excerpt.match(/,\d+,(?!\S)/g)?.length ?? 0;
  const withCommas = countOf(evidence.numbers, (text) => text.includes(","));
  const keepsCutOff = evidence.markStyles.length > 0 && 2 * endCommas < withCommas;
  const splitting = { ...shape.splitting, keepsCutOff };
  if (kind === "edit") {
    return certain(
      planOf({ ...(earlier ?? PLAIN_STYLE), unit: evidence.pointStyle.unit }, splitting),
    );
  }
  if (kind === "table") {
    return tablePlans(evidence, splitting);
  }
  const doubt =
    evidence.markStyles.length > 0
      ? markPlans(evidence, splitting)
      : spacePlans(evidence, splitting);
  return settled(doubt, earlier);
}
