import { draw, seededRandom } from "@/testing/random";

import { expect, type User } from "./user";

const LONG_NAME = "Tensile strength of the annealed specimens from the second furnace run, in MPa";
const SITES = ["North", "South", "Head office"];

/** Visits every screen and state, calling `look` with a name at each. */
export async function tour(user: User, look: (name: string) => Promise<void>) {
  const { normal, exponential } = seededRandom(2);
  await look("no samples");
  await user.tap("From a summary");
  await user.fill({ "Sample size n": "40", Mean: "72.5", "SD s": "8.4" });
  await user.tap("Options", "The working");
  await look("summary");
  await user.choose("Two samples");
  await user.fill({ "Sample size n2": "30", "Mean 2": "68.1", "SD s2": "9.9" });
  await user.tab("Test");
  await look("summary test");
  await user.tab("Sample size");
  await user.fill({ Margin: "1" });
  await look("summary sample size");
  await user.tap("Back");
  await user.tap("Load the example");
  for (const section of ["Intervals", "Descriptives", "Normality/Fit", "Histogram"]) {
    await user.tab(section);
    await look(section);
  }
  await user.tab("Descriptives");
  await user.tap("Show values", "Exclude value 4");
  await look("values");
  await user.tap("Include value 4", "Back");
  await user.saveResult("Intervals");
  await user.tab("Hypotheses");
  await user.tap("Test the mean");
  await user.field("Hypothesized μ0").fill("792.458");
  await look("hypothesis");
  await user.saveResult();
  await user.tap("Close");
  await user.card("Saved results").getByRole("button").first().click();
  await expect(user.text(/^Saved /)).toBeVisible();
  await look("saved test");
  await user.tap("Back");
  await user.tab("Histogram");
  await user.tap("Open histogram and fit", "Save histogram");
  await look("fit");
  await user.tap("Back", "Edit sample");
  await user.field("Add values").fill("36,7\n35,1");
  await user.field("Value 1").fill("x");
  await look("editor");
  await user.tap("Back");
  await look("leaving");
  await user.tap("Keep editing");
  await user.field("Value 1").fill("851");
  await user.field("Add values").fill("");
  await user.tap("Save");
  await user.row("Histogram of 8 bins, Stale").click();
  await look("stale histogram");
  await user.tap("Back", "Back");
  await user.createSample(
    LONG_NAME,
    draw(100_000, () => (1e7 + exponential()).toFixed(3)).join("\n"),
  );
  await look("long analysis");
  await user.tap("Back");
  await look("samples");
  await user.tap(`Actions for ${LONG_NAME}`, "Delete");
  await look("delete");
  await user.tap("Delete");
  await expect(user.row(LONG_NAME)).toHaveCount(0);
  await user.tap("Actions for Michelson 1879", "Delete", "Delete");
  await expect(user.text("No samples yet")).toBeVisible();

  const items = draw(30, (i) => (i === 1 ? `"${LONG_NAME}"` : `Item ${i + 1}`));
  const answers = draw(200, (row) => {
    const traits = draw(4, normal);
    return `${SITES[row % SITES.length]},${items.map((_, i) => (row === 7 && i === 0 ? "NA" : (traits[i % 4] + normal()).toFixed(2)))}`;
  });
  await user.openCsv("survey.csv", ["Staff survey", `Site,${items}`, ...answers].join("\n"));
  await expect(user.button("Import 30 samples")).toBeVisible();
  await look("import");
  await user.tap("Import 30 samples");
  await user.page.getByRole("button", { name: /^Open table/ }).click();
  await expect(user.button("Item 1, row 8: blank")).toBeVisible();
  await look("table");
  await user.tap("Item 1, row 8: blank");
  await look("cell");
  await user.tap("Close", "Column Item 1", "By group");
  await expect(user.card("Groups")).toBeVisible();
  await look("by group");
  await user.tap("Back", "Back", "Back");
  await user.tab("Factors");
  await look("no matrices");
  await user.tap("From samples", "Select all");
  await look("selection");
  await user.tap("Build correlation matrix");
  await expect(user.button("Use the 199 complete rows")).toBeVisible();
  await look("consent");
  await user.tap("Use the 199 complete rows");
  await user.row("Factor settings").click();
  await user.choose("Oblimin");
  await user.tap("Leave variables out");
  await look("factor settings");
  await user.tap("Done");
  await expect(user.card("Pattern loadings")).toBeVisible();
  await look("factorization");
  await user.tap("Name the factors");
  await look("factor names");
  await user.tap("Done");
  for (const section of ["Diagram", "Count", "Suitability", "Fit", "Matrix"]) {
    await user.tab(section);
    await look(`factor ${section.toLowerCase()}`);
  }
  await user.tap("Edit matrix");
  await expect(user.field("Size k")).toBeVisible();
  await look("matrix editor");
  await user.tap("Back", "Back");
  await user.openCsv("bad.csv", "a,b,c\n1,.9,.9\n.9,1,-.9\n.9,-.9,1");
  await expect(user.button("Import matrix")).toBeVisible();
  await look("matrix import");
  await user.tap("Import matrix");
  await expect(user.text("not positive semidefinite")).toBeVisible();
  await look("not semidefinite");
  await user.tap("Back");
  await look("matrices");
  await user.openCsv("book.csv", "PK\u0003\u0004");
  await expect(user.text("not a text file")).toBeVisible();
  await look("import error");
  await user.tap("Back");

  await user.tab("Distributions");
  await user.choose("χ²");
  await user.field("Degrees of freedom df").fill("1");
  await user.field("Value x").fill("2");
  await user.tap("Compute");
  await look("distributions");
  await user.tab("Discrete");
  await user.fill({ "Trials n": "10", "Success probability": "25%", "Count x": "3" });
  await user.tap("Compute");
  await look("discrete");
  await user.tab("Folders");
  await look("folders");
  await user.tap("Saved results");
  await look("results");
  await user.row("Intervals, Stale").click();
  await look("stale result");
  await user.tap("Back", "Back", "Settings");
  await look("settings");
  await user.tap("Back");
  await user.tab("Samples");
  await user.tap("Select");
  await user.row("Item 1", "checkbox").click();
  await user.row("Item 5", "checkbox").click();
  await user.tap("Compare");
  await look("designs");
  await user.choose("Independent");
  await look("comparison");
  await user.choose("Related");
  await user.tap("Use the 199 complete rows");
  await expect(user.card("Line")).toBeVisible();
  await look("related");
  await user.tap("Back");
  await user.row("Item 9", "checkbox").click();
  await user.tap("Make a scale");
  await expect(user.text("Cronbach’s α")).toBeVisible();
  await look("scale");
}
