import { showLine } from "@/domain/reports/report";
import { summarize } from "@/math";

import { differenceConclusion } from "./conclusion";

// R's sleep data. Each decision and figure is from its t.test.
const A = [0.7, -1.6, -0.2, -1.2, -0.1, 3.4, 3.7, 0.8, 0, 2];
const B = [1.9, 0.8, 1.1, 0.1, -0.1, 4.4, 5.5, 1.6, 4.6, 3.4];
const independent = { names: ["A", "B"], pair: [summarize(A), summarize(B)] };
const paired = { ...independent, differences: summarize(A.map((a, i) => a - B[i])) };
const grouped = { ...independent, subject: "Sleep" };
const said = (part, compared, question) =>
  showLine(differenceConclusion(compared, { alpha: 0.05, ...question })[part], 3);

test.each([
  ["B is higher than A, by 1.580 on average", paired, {}],
  ["No difference is shown between A and B", independent, {}],
  ["B is higher than A, by 1.580", independent, { alternative: "less" }],
  ["A is not shown to be higher than B", paired, { alternative: "greater" }],
  ["Sleep is higher in B, by 1.580", grouped, { alpha: 0.1 }],
  ["No difference in Sleep is shown between A and B", grouped, {}],
  ["Sleep is not shown to be higher in A", grouped, { alternative: "greater" }],
  ["A − B is -1.580 on average, which is shown to be below -0.5", paired, { nullValue: -0.5 }],
  ["A − B is -1.580 on average, which is shown to be above -3", paired, { nullValue: -3 }],
  ["A − B is -1.580, which is not shown to differ from -3", independent, { nullValue: -3 }],
  [
    "A − B is -1.580 on average, which is not shown to be below -3",
    paired,
    { nullValue: -3, alternative: "less" },
  ],
])("%s", (finding, compared, question) =>
  expect(said("finding", compared, question)).toBe(finding),
);

test("Cohen's d is in pooled SDs, or in SDs of the differences", () => {
  const means = "Means: 0.750 (A), 2.330 (B)";
  expect(said("figures", independent)).toBe(`${means} · Cohen’s d 0.832 · p = 0.0794 at α = 0.05`);
  expect(said("sizes", paired)).toBe(`${means} · Cohen’s d of the differences 1.285`);
});

test("constant samples have their means, and no test or d", () => {
  const pair = [summarize([1, 1]), summarize([3, 3])];
  expect(said("line", { ...independent, pair })).toMatch(
    /^A − B is -2.000, with no test: .*\. Means: 1.000 \(A\), 3.000 \(B\)\.$/,
  );
});
