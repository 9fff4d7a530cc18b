export { cdf, density, type Distribution, quantile, upperTail } from "./distributions/distribution";
export { type Doubt, intervalDoubt } from "./inference/interval-doubt";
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
  isBinCount,
  MAX_BINS,
  MIN_BINS,
} from "./sample/histogram";
export { summarize, type Summary } from "./sample/summary";
export { isUnavailable, type Outcome, TOO_FEW, type Unavailable } from "./unavailable";
