import { act, fireEvent, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { Text as SvgText } from "react-native-svg";

import { Library } from "@/core/library/library";
import { changeSettings } from "@/core/library/settings";
import { STALE_NOTE } from "@/domain/reports/staleness";
import { MemoryStore } from "@/testing/memory-store";
import { createSample, fill, launch, press, settle } from "@/testing/phone";

const WITH_OUTLIER = "3.1, 2.9, 3.4, 3.0, 3.3, 28.9, 3.2, 2.8";

jest
  .spyOn(NativeModules.RNSVGSvgViewModule, "toDataURL")
  .mockImplementation((_tag, _size, done) => done("UE5H"));

/** Shares a chart, and gives the words in the picture that the phone is asked to capture. */
async function sharedWords(chart = -1) {
  fireEvent.press(
    (await screen.findAllByRole("button", { name: "Share chart as image" })).at(chart),
  );
  const stage = await screen.findByTestId("png-stage", { includeHiddenElements: true });
  const words = stage.findAllByType(SvgText).flatMap(({ props }) => props.children);
  await act(async () => stage.props.onLayout());
  await settle();
  await settle();
  return words.join(" ").replace(/\s+/g, " ");
}

test("each image and copied line of a sample states its exclusions, and σ where it is used", async () => {
  const { clipboard } = await launch();
  await createSample("R", WITH_OUTLIER);
  await press("Exclude value 6");
  await press(/Options/);
  await fill("Known σ", "0.2");
  const excluded = "n: 7 · Excluded: value 6 (28.9)";
  expect(await sharedWords()).toContain(`${excluded} · Confidence: 95% · Known σ: 0.2`);
  await press(/How many values do I need/);
  await fill(/margin/i, "0.1");
  await press("Copy sample size");
  // ⌈(1.96 × 0.2 / 0.1)²⌉
  expect(clipboard.text).toMatch(/n = 16.*, value 6 \(28.9\) excluded$/);
  await press("Hypotheses", "tab");
  await press("Test the mean");
  await fill("Hypothesized μ0", "3");
  await press("Copy test line");
  // z = 0.1 / (0.2 / √7)
  expect(clipboard.text).toBe(
    "R: z test of the mean, μ ≠ 3: z = 1.323, p = 0.186 (σ = 0.2), n = 7, value 6 (28.9) excluded",
  );
  await press("Close");
  for (const section of ["Descriptives", "Normality/Fit", "Histogram"]) {
    await press(section, "tab");
    expect(await sharedWords()).toContain(excluded);
  }
  await press("Open histogram and fit");
  await screen.findByText("Empirical and fitted CDF");
  expect(await sharedWords()).toMatch(/^R: Empirical and fitted CDF.*Excluded: value 6 \(28.9\)/);
}, 60_000);

test("a saved result's caution follows Decimals, and its image says when it is stale", async () => {
  const store = new MemoryStore();
  await changeSettings(await Library.open(store), { decimals: 5 });
  const { files } = await launch(store);
  await createSample("R", WITH_OUTLIER);
  await press("Report");
  await press("Save result");
  await press("Exclude value 6");
  await press(/^Intervals, Stale/);
  // R's t.test on the other seven values.
  const without = "Without it: [2.90021, 3.29979].";
  expect(await screen.findByText(without, { exact: false })).toBeTruthy();
  await press("Print");
  await press("Share");
  for (const text of [files.pdfs[0].html, files.printed[0], [...files.written.values()][0]]) {
    expect(text).toContain(without);
  }
  expect(await sharedWords()).toContain(STALE_NOTE);
  expect(files.images[0].name).toBe("R - Confidence intervals (stale).png");
}, 60_000);
