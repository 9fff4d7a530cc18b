import { BLANK, type Items, trimmed } from "./items";

export const STUDY_FILE = "study.csv";

/** With blanks at the start, in the middle and at the end of a column, and in the groups. */
export const STUDY = `Site,Weight,Q1,Q2,Q3,Q4
North,61.5,1,2,4,1
South,,2,1,5,2
North,70.25,3,3,2,
East,58,4,5,2,3
South,81.5,5,4,1,5
,66,3,,4,3
East,72.5,2,3,4,1
North,90,4,4,3,5
South,55.75,5,5,2,4
East,64,1,2,5,2
North,77,3,2,3,4
South,,4,3,1,3
`;

/** Whether each of the study's columns has been added, cell for cell. */
export function hasStudy(now: Items, before: Items): boolean {
  const [names, ...rows] = STUDY.trim()
    .split("\n")
    .map((line) => line.split(","));
  const added = Object.values(now).filter(({ id }) => !before[id]);
  return names.every((heading, c) => {
    const cells = String(trimmed(rows.map((row) => row[c] || BLANK)));
    return added.some((item) => item.name.startsWith(heading) && String(item.cells) === cells);
  });
}
