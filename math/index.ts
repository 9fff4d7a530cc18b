export {
  cdf,
  density,
  type Distribution,
  isCountDistribution,
  probabilityBetween,
  quantile,
  upperQuantile,
  upperTail,
} from "./distributions/distribution";
export {
  type CountDistribution,
  countMoments,
  MAX_COUNT,
  MIN_GEOMETRIC_P,
} from "./distributions/count-distribution";
export { type IntervalWarnings, intervalWarnings } from "./inference/interval-warning";
export {
  type Interval,
  type MeanInterval,
  meanInterval,
  sdInterval,
  varianceInterval,
} from "./inference/intervals";
export { criticalValues } from "./inference/critical-values";
export {
  differenceInterval,
  differenceTest,
  differenceZTest,
  meanDifference,
} from "./inference/difference";
export {
  driftInterval,
  type DriftIntervals,
  driftIntervalsFor,
  driftTest,
} from "./inference/drift";
export type { Estimate } from "./inference/estimate";
export type { Proportion } from "./inference/exact-tests";
export { proportionDifference } from "./inference/proportion-difference";
export { proportionInterval, proportionTest, waldInterval } from "./inference/proportion";
export { sampleSize } from "./inference/sample-size";
export { skewInterval } from "./inference/skew-interval";
export { farthestValue } from "./sample/farthest-value";
export {
  automaticBins,
  binValues,
  type Histogram,
  histogram,
  MAX_BINS,
  MIN_BINS,
} from "./sample/histogram";
export { type Extent, extentOf, summarize, type Summary } from "./sample/summary";
export {
  isUnavailable,
  type Outcome,
  TOO_FEW,
  type Unavailable,
  ZERO_VARIANCE,
} from "./unavailable";
export {
  correlate,
  type Correlation,
  CORRELATION_KINDS,
  type CorrelationKind,
  correlationSteps,
  TOO_MANY_ANSWERS,
} from "./factor/correlation";
export { levelSteps } from "./factor/levels";
export { MOST_ANSWERS } from "./factor/polychoric";
export {
  type Factorization,
  factorizationSteps,
  factorize,
  type FactorOptions,
  type Unfactorable,
} from "./factor/factorize";
export {
  exponentialApplies,
  type FittedDistributions,
  fittedDistributions,
  type FitTests,
  fitTests,
  kolmogorovTests,
  prepareFitTests,
} from "./inference/fit-tests";
export {
  type Alternative,
  meanTest,
  sdTest,
  shapeTests,
  type Test,
  zTest,
} from "./inference/hypothesis-tests";
export { empiricalCdf, type OrderStatistics, orderStatistics } from "./sample/order-statistics";
export { sumOf } from "./linear-algebra/matrix";
export { ABOVE_ONE } from "./factor/extraction";
export { asStage, runToEnd } from "./steps";
export { bonettFor, bonettInterval } from "./inference/bonett";
export { shapiroWilk, shapiroWilkOf } from "./inference/shapiro-wilk";
export { type BoxPlot, boxPlot, boxPlotOf } from "./sample/box-plot";
export { quartiles } from "./sample/quartiles";
export { type RoundedFitTests, roundedFitTests } from "./inference/rounded-fit-tests";
export { findTies, type Ties } from "./sample/ties";
export {
  type FTest,
  type GroupTests,
  groupTests,
  type PairDifference,
  pairwiseDifferences,
} from "./inference/groups";
export { type Adequacy, adequacy } from "./factor/adequacy";
export {
  type SuggestedFactors,
  suggestedFactors,
  suggestedFactorsSteps,
} from "./factor/suggested-factors";
export type { ModelFit } from "./factor/model-fit";
export { congruence, scoreWeights } from "./factor/score-weights";
export {
  alphaInterval,
  type Consistency,
  consistencySteps,
  type Reliability,
  reliability,
} from "./scale/reliability";
export {
  type CorrelationTest,
  correlationTest,
  lineAt,
  type LineFit,
  lineFitSteps,
  prediction,
  type Relation,
  relation,
  relationOf,
} from "./inference/relation";
