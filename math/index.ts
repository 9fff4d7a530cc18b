export { cdf, density, type Distribution, quantile, upperTail } from "./distributions/distribution";
export { type IntervalWarning, intervalWarning } from "./inference/interval-warning";
export {
  type Interval,
  type MeanInterval,
  meanInterval,
  sdInterval,
  varianceInterval,
} from "./inference/intervals";
export {
  automaticBins,
  binValues,
  type Histogram,
  histogram,
  MAX_BINS,
  MIN_BINS,
} from "./sample/histogram";
export { type Extent, extentOf, summarize, type Summary } from "./sample/summary";
export { isUnavailable, type Outcome, TOO_FEW, type Unavailable } from "./unavailable";
export { correlate, correlationSteps } from "./factor/correlation";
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
  prepareFitTests,
} from "./inference/fit-tests";
export {
  type Alternative,
  meanTest,
  sdTest,
  shapeTests,
  type Test,
} from "./inference/hypothesis-tests";
export { empiricalCdf, type OrderStatistics, orderStatistics } from "./sample/order-statistics";
export { runToEnd } from "./steps";
