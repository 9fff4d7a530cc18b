import type { OrderStatistics } from "./order-statistics";

/** The numbers as they are written, in units of one power of ten. */
function asWholeNumbers(values: readonly number[]): { wholes: bigint[]; power: number } {
  const written = values.map((value) => {
    const [mantissa, exponent] = value.toExponential().split("e");
    const [whole, fraction = ""] = mantissa.split(".");
    return { digits: whole + fraction, last: Number(exponent) - fraction.length };
  });
  const power = Math.min(...written.map(({ last }) => last));
  const wholes = written.map(({ digits, last }) => BigInt(digits + "0".repeat(last - power)));
  return { wholes, power };
}

/** The points 1.5 IQR below and above the box, computed exactly in decimal and rounded once. */
export function decimalFences({ n, at }: OrderStatistics): { lower: number; upper: number } {
  // Each quartile is the mean of four values, some of them the same one.
  const around = (quarters: number): number[] =>
    [0, 1, 2, 3].map((i) => at((quarters * (n - 1) + i) >> 2));
  const { wholes, power } = asWholeNumbers([...around(1), ...around(3)]);
  const [first, third] = [0, 4].map((i) => wholes.slice(i, i + 4).reduce((a, b) => a + b));
  const fence = (near: bigint, far: bigint): number =>
    Number(`${BigInt(625) * near - BigInt(375) * far}e${power - 3}`);
  return { lower: fence(first, third), upper: fence(third, first) };
}
