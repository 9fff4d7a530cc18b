import { act, fireEvent, screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { BackHandler, Platform } from "react-native";

import { createSample, fill, launch, layOut, press, settle } from "@/testing/phone";

const pickable = (name) => ({ name, bytes: readFileSync(`testing/fixtures/inputs/${name}`) });

test("a sample is tested, fitted, saved and reopened", async () => {
  await launch();
  await createSample("A", "2 4 4 4 5 5 7 9");
  await press("Hypotheses", "tab");
  await press("Test the mean");
  await fill("Hypothesized μ0", "3");
  expect(
    screen.getByText("At α = 0.05, the data give evidence that the mean is above 3."),
  ).toBeOnTheScreen();
  await press("Close");
  await press("Histogram", "tab");
  await press("Open histogram and fit");
  await fill("Bins", "7");
  layOut();
  await press("Save histogram");
  await press("Back");
  await press(/^Histogram of 7 bins/);
  expect(screen.getByLabelText(/with counts 1, 0, 3, 2, 0, 1, 1/)).toBeOnTheScreen();
});

test("Export offers mail where there is an account, and else uses the share sheet", async () => {
  const { files } = await launch();
  await createSample("A", "1 -1.5");
  await press("Descriptives", "tab");
  const exportValues = async () => {
    fireEvent.press(screen.getAllByRole("button", { name: "Export" })[0]);
    await settle();
  };
  await exportValues();
  expect(files.shared.map((uri) => files.written.get(uri))).toEqual(['\ufeff"A"\r\n1\r\n-1.5\r\n']);
  files.hasMail = true;
  await exportValues();
  await press("CSV by mail");
  expect(files.mailed).toEqual(["A - Values.csv"]);
});

test("imported samples are correlated on their complete rows, and the result is shared", async () => {
  const { files } = await launch();
  await press("Import CSV");
  expect(screen.getByText("No samples yet")).toBeOnTheScreen();
  files.toPick = pickable("gaps.csv");
  await press("Import CSV");
  await press("Import 2 samples");
  await press("Select");
  await press("Select all");
  await press("Build correlation matrix");
  await press("Use the 4 complete rows");
  await press("Open the matrix");
  await press("Share");
  await press("Print");
  expect(files.written.get(files.shared[0])).toMatch(
    /^\ufeffVariable,PC1,h²[^]*No\.,Eigenvalue,.*\r\n1,2,100,100\r\n[^]*\r\nn,4\r\n/,
  );
  expect(files.printed[0]).toContain("<td>2.000</td>");
});

test("a matrix is imported, edited and factorized", async () => {
  const { files } = await launch();
  files.toPick = pickable("matrix-named.csv");
  await press("Factors", "tab");
  await press("Import CSV");
  await press("Import matrix");
  await press("Edit matrix");
  await fill("Size k", "2");
  await press("Save");
  await press("Count", "tab");
  layOut();
  expect(screen.getByLabelText(/eigenvalues start 1.62, 0.380/)).toBeOnTheScreen();
});

test("the calculator, the folders and the settings render", async () => {
  await launch();
  await press("Distributions", "tab");
  await fill("Value x", "1,96");
  await press("Compute");
  layOut();
  expect(screen.getByText("0.975002")).toBeOnTheScreen();
  await press("Folders", "tab");
  await press("Settings");
  await press("5", "radio");
  expect(screen.getByRole("radio", { name: "5", checked: true })).toBeOnTheScreen();
});

(Platform.OS === "android" ? test : () => undefined)(
  "the back button ends a selection",
  async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    await launch();
    for (const name of ["A", "B"]) {
      await createSample(name, "1 2 3");
      await press("Back");
    }
    await press("Select");
    act(() => void listen.mock.lastCall[1]());
    await settle();
    expect(screen.queryByText("Select all")).toBeNull();
  },
);

test("an unexpected error gets one plain message, and the screen keeps its state", async () => {
  const { files } = await launch();
  await createSample("A", "1 2 3");
  await press("99%", "radio");
  files.share = async () => undefined.uri;
  await press("Share");
  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).toBeNull();
  expect(screen.getByRole("radio", { name: "99%", checked: true })).toBeOnTheScreen();
});
