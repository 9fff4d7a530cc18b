import { screen } from "@testing-library/react-native";

import { createSample, fill, launch, press } from "@/testing/phone";

const SAMPLE_A = "2 4 4 4 5 5 7 9";

const expectChosen = (name, role = "radio") =>
  expect(screen.getByRole(role, { name })).toBeChecked();
const expectTyped = (label, text) => expect(screen.getByLabelText(label)).toHaveDisplayValue(text);

test("correcting a value keeps σ, the side, the test and the section, for that sample alone", async () => {
  await launch();
  await createSample("A", SAMPLE_A);
  await press("Options");
  await press("Lower bound", "radio");
  await fill("Known σ", "2");
  await press("Hypotheses", "tab");
  await press("Test the SD");
  await fill("Hypothesized σ0", "1");
  await press("σ > σ0", "radio");
  await press("Close");
  await press("Edit sample");
  await fill("Value 1", "10");
  await press("Save");
  expect(
    await screen.findByText(/the data give evidence that the SD is above 1\./),
  ).toBeOnTheScreen();
  await press("Intervals", "tab");
  // 6 − 1.64485 × 2 / √8
  expect(screen.getByText("μ ≥ 4.837")).toBeOnTheScreen();
  await press("Back");
  await createSample("B", SAMPLE_A);
  expect(screen.getByText("[3.213, 6.787]")).toBeOnTheScreen();
});

test("the fit view keeps its bins and curves", async () => {
  await launch();
  await createSample("A", SAMPLE_A);
  await press("Histogram", "tab");
  await press("Open histogram and fit");
  await fill("Bins", "7");
  await press("Uniform", "checkbox");
  await press("Back");
  await press("Open histogram and fit");
  expectTyped("Bins", "7");
  expectChosen("Normal", "checkbox");
  expect(screen.getByRole("checkbox", { name: "Uniform" })).not.toBeChecked();
});

test("From a summary keeps what was typed, and a mean's margin is not taken for a proportion's", async () => {
  await launch();
  await press("From a summary");
  await press("Mean and σ", "radio");
  const typed = {
    Test: { "Sample size n": "16", Mean: "10", "Known σ": "4", "Hypothesized μ0": "9" },
    "Sample size": { Margin: "0.25" },
  };
  for (const [section, fields] of Object.entries(typed)) {
    await press(section, "tab");
    for (const [label, text] of Object.entries(fields)) {
      await fill(label, text);
    }
  }
  await press("Back");
  await press("From a summary");
  await press("Interval", "tab");
  expect(screen.getByText("[8.040, 11.960]")).toBeOnTheScreen();
  for (const [section, fields] of Object.entries(typed)) {
    await press(section, "tab");
    await press("Edit the summary");
    Object.entries(fields).forEach(([label, text]) => expectTyped(label, text));
  }
  await press("Proportion", "radio");
  expectTyped("Margin", "");
});

test("Compare keeps its design, order and hypothesis, and knows what it has saved", async () => {
  const { files } = await launch();
  files.toPick = { name: "x.csv", bytes: Buffer.from("a,b\n1,2\n3,7\n4,4\n8,9") };
  for (const name of ["Import CSV", "Import 2 samples", "Select", "Select all", "Compare"]) {
    await press(name);
  }
  await press("Paired", "radio");
  await press("Swap");
  await fill("Hypothesized difference", "1");
  await press("Save result");
  await press("Back");
  await press("Compare");
  expectChosen("Paired");
  expect(screen.getByText("b − a")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Saved" })).toBeOnTheScreen();
  expectTyped("Hypothesized difference", "1");
  await press("Swap");
  expect(screen.getByRole("button", { name: "Save result" })).toBeOnTheScreen();
});
