import { valuesAtRanks } from "./ranks";

/** The numbers as they are written, all multiplied by one power of ten. */
function asWholeNumbers(values: readonly number[]): bigint[] {
  const written = values.map((value) => {
    const [mantissa, exponent] = value.toExponential().split("e");
    const [whole, fraction = ""] = mantissa.split(".");
    return { digits: whole + fraction, power: Number(exponent) - fraction.length };
  });
  const least = Math.min(...written.map(({ power }) => power));
  return written.map(({ digits, power }) => BigInt(digits + "0".repeat(power - least)));
}

/** Four ranks whose values add up to four times the quartile at rank `quarters`/4. */
function ranksAround(quarters: number): number[] {
  return [0, 1, 2, 3].map((i) => (quarters + i) >> 2);
}

/**
 * Tells in exact decimal arithmetic whether a value is more than 1.5 IQR from the box. It is slow,
 * so it does nothing until it is asked, and remembers its answers.
 */
export function decimalFences(values: ArrayLike<number>): (x: number) => boolean {
  const last = values.length - 1;
  const answers = new Map<number, boolean>();
  let around: number[] | undefined;
  const isBeyond = (x: number): boolean => {
    around ??= valuesAtRanks(values, ranksAround(last)).concat(
      valuesAtRanks(values, ranksAround(3 * last)),
    );
    const [value, ...terms] = asWholeNumbers([x, ...around]);
    const [q1, q3] = [terms.slice(0, 4), terms.slice(4)].map((four) =>
      four.reduce((a, b) => a + b),
    );
    const [three, five, eight] = [3, 5, 8].map(BigInt);
    return eight * value < five * q1 - three * q3 || eight * value > five * q3 - three * q1;
  };
  return (x) => {
    let answer = answers.get(x);
    if (answer === undefined) {
      answer = isBeyond(x);
      answers.set(x, answer);
    }
    return answer;
  };
}
