/**
 * Ways from the list of samples to screens that chance seldom finds. A step is a pattern for a control's name,
 * and after " = " what is typed in it. Where several controls fit, any will do.
 */

/** A second import of the study numbers its samples. */
const copyOf = (name) => `${name}( \\(\\d+\\))*`;
const WEIGHT = copyOf("Weight");
const sample = (name) => `${copyOf(name)}, n .*`;
const ticked = (...names) => ["Select", ...names.map(sample)];
const COMPLETE_ROWS = "Use the \\d+ complete rows";
const GRID = "Open table study.*";
const SETTINGS = ["Folders", "Settings"];
const MATRIX = [...ticked("Q1", "Q2", "Q3", "Q4"), ...["Build correlation matrix", COMPLETE_ROWS]];

/** Each leads a step nearer to the tabs. */
export const WAYS_OUT = ["Discard", "Close", "Back", "Cancel selection", "Clear search", "Samples"];

export const IMPORT_STUDY = ["Import CSV", "Import 5 samples"];

export const ERRANDS: readonly (readonly string[])[] = [
  IMPORT_STUDY,
  [sample("Weight"), "By group", "Split into samples"],
  [
    ...[GRID, `${WEIGHT}, row [3-9]: [\\d.]+`, "Exclude", `${WEIGHT}, row \\d+: blank`],
    ...["Value = 68.5", "Save", `${WEIGHT}, row [3-9]: [\\d.]+`, "Clear", "Save"],
  ],
  [
    ...[`Actions for ${WEIGHT}`, "Edit values", "Clear row 1", "Row 2 = 59", "Save"],
    ...["Descriptives", "Show values", "Exclude row 2", "Back", "Intervals", "Back"],
  ],
  [
    ...[GRID, "Column Site, Groups", "North, .*", "Name = Hill", "Save"],
    ...["East, .*", "Name = south", "Merge", "Close", "Back", "Weight \\(.*Stale.*", "Rebuild"],
  ],
  [...ticked("Q1", "Q2", "Q3"), "Make a scale", "Reverse Q3.*", "Save as a sample", "By group"],
  [
    ...[...MATRIX, "Factor settings.*", "Principal factors", "Leave variables out", "Q\\d.*"],
    ...["Done", "Save factor scores", "Name the factors", "Name of .*1 = Mood", "Done"],
  ],
  [
    ...[GRID, "Q1.*, row 1: .*", "Value = 2", "Save", "Back"],
    ...["Factors", "Q1.*, Stale, .*", "Rebuild from its samples"],
  ],
  [
    ...ticked("Weight", "Q1"),
    "Compare",
    "Independent|Paired",
    "Related",
    COMPLETE_ROWS,
    "Predict at x = 3",
  ],
  [
    ...["From a summary", "Sample size n = 40", "Mean = 72.5", "SD s = 8.4"],
    ...["Save result", "Test|Sample size|Two samples"],
  ],
  ["Distributions", "Value x = 1.5", "Compute", "Discrete|Between values|Central limits"],
  [sample("Q\\d"), "Histogram", "Open histogram and fit", "Save histogram"],
  ["Factors", "Q1.*variables.*", "Diagram|Count|Suitability|Fit|Matrix"],
  ["Folders", "Saved results", ".*, .*"],
  [
    `Actions for ${copyOf("Q4")}`,
    "Rename",
    "Name = Last",
    "Save",
    "Actions for Last",
    "Delete",
    "Delete",
  ],
  [
    ...[...SETTINGS, "Back up", "Yes, I did", "Back", "Samples"],
    ...[`Actions for ${copyOf("Q2")}`, "Delete", "Delete"],
    ...[...SETTINGS, "Restore", "Restore backup"],
  ],
  ["Actions for table study.*", "Move to another folder", "Move to .*"],
];
