import { hasHermes, runOnHermes } from "@/scripts/hermes";
import frozen from "@/testing/fixtures/fingerprints.json";
import { draw, seededRandom } from "@/testing/random";

import { fingerprint } from "./fingerprint";

const expected = frozen.map((one) => one.fingerprint);

// Computed in Python, by the algorithm in docs/storage.md. Users' stores depend on them.
test("fingerprints are those of an independent implementation", () => {
  expect(frozen.map(({ pieces }) => fingerprint(...pieces))).toEqual(expected);
});

(hasHermes ? test : test.skip)(
  "Hermes gives the same",
  async () => {
    expect(JSON.parse(await runOnHermes("testing/fingerprint-on-hermes.ts", frozen))).toEqual(
      expected,
    );
  },
  60_000,
);

const expectDistinct = (prints) => expect(new Set(prints).size).toBe(prints.length);

test("every flipped bit of every number shows", () => {
  const values = draw(40, seededRandom(1).normal);
  const flipped = draw(values.length * 64, (bit) => {
    const doubles = new Float64Array(values);
    new Uint8Array(doubles.buffer)[bit >> 3] ^= 1 << (bit & 7);
    return [...doubles];
  });
  expectDistinct([values, ...flipped].map((list) => fingerprint(list)));
});

test("every swap and every pair of changed signs shows", () => {
  const values = draw(60, (i) => i + 1);
  const pairs = values.flatMap((a) => values.slice(a).map((b) => [a, b]));
  const changed = pairs.flatMap(([a, b]) => [
    values.map((x) => (x === a ? b : x === b ? a : x)),
    values.map((x) => (x === a || x === b ? -x : x)),
  ]);
  expectDistinct([values, ...changed].map((list) => fingerprint(list)));
});

test("no two of the 78,125 ways to answer 7 questions on a scale of 5 share one", () => {
  const answers = (code) => draw(7, (i) => (Math.floor(code / 5 ** i) % 5) + 1);
  expectDistinct(draw(5 ** 7, (code) => fingerprint(answers(code))));
});

test("length, the sign of zero and the border between pieces count", () => {
  const pieces = [[[0]], [[-0]], [[0, 0]], [[0], [0]], [[0, 0], []], [[], [0, 0]], [0], ["0"]];
  expectDistinct(pieces.map((one) => fingerprint(...one)));
});

test("content has the same fingerprint after it has been stored as JSON", () => {
  const { normal } = seededRandom(2);
  for (let i = 0; i < 200; i++) {
    const values = draw(i, () => normal() * 10 ** (i - 100));
    const pieces = [
      values,
      { values, lost: Infinity, zero: -0, absent: undefined, name: "\ud800" },
    ];
    expect(fingerprint(...JSON.parse(JSON.stringify(pieces)))).toBe(fingerprint(...pieces));
  }
});
