import { runToEnd } from "@/math";

import { isTickedAtFirst, readSamples } from "./read-samples";

function read(...lines) {
  const { columns, question } = runToEnd(readSamples(Buffer.from(lines.join("\n"))));
  const ticked = columns.filter(isTickedAtFirst).map(({ name, values }) => [name, values]);
  return { samples: Object.fromEntries(ticked), question: question?.text };
}

test("numbered notes under one column are no values", () => {
  const notes = ["1 - excludes absentees", "2 (provisional)"];
  const samples = { Score: [4, 5, 3, 2] };
  expect(read("Score", 4, 5, 3, 2, "", ...notes)).toEqual({ samples });
  expect(read("Score", 4, 5, 3, 2, ...notes)).toEqual({
    samples,
    question: expect.stringContaining("numbered note"),
  });
});

test("a last value that starts with 1, beside a label of two words, is no note", () => {
  expect(
    read("x,line", "0.4,Line 1", "2.2,Line 2", "0.3,Line 1", "-1.079,Line 2").question,
  ).toBeUndefined();
});

test("rows called M or N do not hide a summary", () => {
  expect(read("sex,h", "F,160", "M,175", "F,165", "M,180", "Mean,170")).toEqual({
    samples: { h: [160, 175, 165, 180] },
  });
  const sites = ["Site,a,b", "N,10,3", "S,12,4", "E,11,8", "W,15,5", "Mean,99,7", "Total,48,20"];
  expect(read(...sites).question).toMatch(/^Row 6 /);
});

test("names may hold spaces where spaces separate", () => {
  const print = [
    "                mpg cyl",
    "Mazda RX4      21.0   6",
    "Datsun 710     22.8   4",
    "Hornet 4 Drive 21.4   6",
    "Valiant        18.1   6",
  ];
  expect(read(...print)).toEqual({ samples: { mpg: [21, 22.8, 21.4, 18.1], cyl: [6, 4, 6, 6] } });
  expect(read("Group A  Group B", "1.5  2", "3  4", "5  9").samples).toEqual({
    "Group A": [1.5, 3, 5],
    "Group B": [2, 4, 9],
  });
});
