import { screen } from "@testing-library/react-native";

import { createSample, fill, launch, press } from "@/testing/phone";

const expectButton = async (name) =>
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();

async function openSample() {
  await createSample("A", "2 4 4 4 5 5 7 9");
}

async function openHistogram() {
  await openSample();
  await press("Histogram", "tab");
}

async function openMatrix({ files }) {
  files.toPick = { name: "m.csv", bytes: Buffer.from("1,0.6\n0.6,1") };
  await press("Factors", "tab");
  await press("Import CSV");
  await press("Import matrix");
}

test.each([
  ["Intervals", "Save result", openSample],
  ["Histogram of", "Save histogram", openHistogram],
  ["Principal components,", "Save result", openMatrix],
])("once “%s” is deleted, the bar offers %s again", async (title, save, open) => {
  await open(await launch());
  await press(save);
  await expectButton("Saved");
  await press(new RegExp(`^${title}`));
  await press("Delete result");
  await press("Delete");
  await press(save);
  await expectButton(new RegExp(`^${title}`));
});

test("a summary that was saved before a restart reads as saved, and another does not", async () => {
  const typeSummary = async () => {
    await press("From a summary");
    await fill("Sample size n", "40");
    await fill("Mean", "72.5");
    await fill("SD s", "8.4");
  };
  const { store } = await launch();
  await typeSummary();
  await press("Save result");
  screen.unmount();
  await launch(store);
  await typeSummary();
  await expectButton("Saved");
  await fill("Mean", "72.50001");
  await expectButton("Save result");
});
