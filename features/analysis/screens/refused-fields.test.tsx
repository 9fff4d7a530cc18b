import { fireEvent, screen } from "@testing-library/react-native";

import { createSample, fill, launch, press } from "@/testing/phone";

const SAMPLE_A = "2 4 4 4 5 5 7 9";
const LIMITS = /^\[.*\]$/;

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const expectNoText = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);

function expectNothingToSave(label) {
  expectText(`Nothing to save until “${label}” is corrected.`);
  expectNoText(/^(Save result|Save histogram|Export|Print)$/);
}

async function typeKeys(label, text) {
  for (let length = 1; length <= text.length; length++) {
    await fill(label, text.slice(0, length));
  }
}

test("the level 975 gives no interval, and leaves no 97% behind", async () => {
  await launch();
  await createSample("A", SAMPLE_A);
  await press("Other", "radio");
  const field = screen.getByLabelText("Level in %");
  await typeKeys("Level in %", "975");
  expect(field).toBeOnTheScreen();
  expectNoText(LIMITS);
  expectNoText("Variance and SD");
  await press("Descriptives", "tab");
  await press("Intervals", "tab");
  expectText("The level must be from 50 to 99.999.");
  expectNothingToSave("Level in %");
  await fill("Level in %", "");
  expectText("[3.213, 6.787]");
});

test.each([
  ["-2", "σ must be above 0."],
  [".", "“.” is not a number."],
])("a σ of %p never falls back to t, and says so with its fold closed", async (text, reason) => {
  const { files } = await launch();
  files.sharePdf = jest.fn();
  await createSample("A", SAMPLE_A);
  await press("How many values do I need?");
  await fill("Margin", "0.5");
  await press("Options");
  await fill("Known σ", text);
  await press("Options");
  expectText("No interval until “Known σ” is corrected.");
  expectText(reason);
  expectNoText(LIMITS);
  expectNoText("Values needed");
  expectNothingToSave("Known σ");
  await press("Report");
  expectText("No report until “Known σ” is corrected.");
  expect(files.sharePdf).not.toHaveBeenCalled();
  await press("Hypotheses", "tab");
  await press("Test the mean");
  await fill("Hypothesized μ0", "3");
  expectText(reason);
  expectNoText(/test of the mean/);
  await press("Options");
  await fill("Known σ", "2");
  await press("Close");
  expectText("z test of the mean");
  expectNoText(/is corrected/);
});

test("bins that are refused, or only begun, give no histogram", async () => {
  await launch();
  await createSample("A", SAMPLE_A);
  await press("Histogram", "tab");
  await press("Open histogram and fit");
  for (const text of ["700", "-"]) {
    await fill("Bins", text);
    expectNoText("Verdicts");
    expectNothingToSave("Bins");
  }
});

test("a proportion's margin needs its unit, and no refused field leaves a sample size", async () => {
  await launch();
  await press("From a summary");
  await press("Proportion", "radio");
  await press("Sample size", "tab");
  await fill("Margin", "5");
  expectText(/A percentage needs its sign/);
  expectNoText("Values needed");
  await fill("Margin", "5%");
  // 1.96² × p(1 − p) / 0.05², rounded up
  expectText("n = 385");
  await fill("Sample size n", "10.000");
  expectText("“10.000” reads two ways. Write 10000 or 10.");
  expectNoText("Values needed");
  await fill("Expected proportion", "20%");
  expectText("n = 246");
  expectNothingToSave("Sample size n");
  await fill("Sample size n", "100");
  await fill("Successes", "30");
  await press("Test", "tab");
  await fill("Hypothesized π0", "10");
  expectNothingToSave("Hypothesized π0");
  await fill("Hypothesized π0", "10%");
  expectText(/give evidence that the proportion is above 0\.1\./);
});

test("a sample of 0s and 1s and the calculator take percentages too", async () => {
  await launch();
  await createSample("Votes", "0 1 0 1 1 0 1 0");
  await press("How many values do I need?");
  await fill("Margin", "5");
  await press("How many values do I need?");
  expectText(/A percentage needs its sign/);
  await press("How many values do I need?");
  await fill("Margin", "5%");
  expectText("n = 385");
  await press("Hypotheses", "tab");
  await press("Test the mean");
  await fill("Hypothesized μ0", "40%");
  expectText(/evidence that the mean differs from 0\.4\./);
  await press("Close");
  await press("Back");
  await press("Distributions", "tab");
  await press("Quantile for p", "radio");
  await fill("Probability p", "97.5%");
  await press("Compute");
  expectText("1.95996");
});

test("a refused default level leaves the default as it was before the typing", async () => {
  const { store } = await launch();
  const stored = () => JSON.parse(store.data.get("settings")).defaultConfidence;
  await press("Folders", "tab");
  await press("Settings");
  await press("90%", "radio");
  await press("Other", "radio");
  await typeKeys("Level in %", "975");
  expect(stored()).toBe(0.9);
  expectText("The level must be from 50 to 99.999. The default stays 90%.");
  await typeKeys("Level in %", "97.5");
  fireEvent(screen.getByLabelText("Level in %"), "blur");
  await typeKeys("Level in %", "805");
  expect(stored()).toBe(0.975);
});

test("a refused number of factors does not store its first digit", async () => {
  const { store, files } = await launch();
  files.toPick = { name: "m.csv", bytes: Buffer.from("1,0.6\n0.6,1") };
  await press("Factors", "tab");
  await press("Import CSV");
  await press("Import matrix");
  await press(/^Factor settings/);
  await press("By hand", "radio");
  await typeKeys("Number of factors", "23");
  const [, index] = [...store.data].find(([key]) => key.startsWith("matrices:"));
  expect(JSON.parse(index)[0].factorSettings.factors).toBe(1);
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
  await press("Eigenvalue > 1", "radio");
  expect(screen.getByRole("button", { name: "Done" })).toBeEnabled();
});
