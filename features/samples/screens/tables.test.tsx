import { screen } from "@testing-library/react-native";

import { addFolder } from "@/core/library/folders";
import { addSample } from "@/core/library/samples";
import { operatorsTable } from "@/testing/operators-table";
import { fill, launch, press } from "@/testing/phone";

const listed = () =>
  screen
    .queryAllByRole("button", { name: /^(Table .*rows|.*, n \d+ · mean)/ })
    .map(({ props }) => props.accessibilityLabel.split(",")[0]);
const PARTS = ["Table Parts", "Length", "Width", "Of A"];

test("a search finds samples in a folded table, and a table by its own name", async () => {
  const { store, library, folderId } = await operatorsTable();
  for (const name of ["U", "V", "W", "X", "Y", "Z"]) {
    await addSample(library, folderId, { name, values: [1, 2] });
  }
  await launch(store);
  await fill("Search samples", "parts");
  expect(listed().sort()).toEqual([...PARTS].sort());
  await fill("Search samples", "");
  await press("Table Parts, 6 rows · 3 samples");
  expect(listed()).not.toContain("Width");
  await fill("Search samples", "t");
  expect(listed().sort()).toEqual(["Length", "Table Parts", "Width"]);
  expect(screen.getByText("6 rows · 2 of 3 samples")).toBeOnTheScreen();
  await press("Select");
  await press(/^Table Parts/, "checkbox");
  expect(screen.getByText("2 selected")).toBeOnTheScreen();
  await press(/^Table Parts/, "checkbox");
  expect(screen.getByText("0 selected")).toBeOnTheScreen();
}, 60_000);

test("a table is renamed, and deleting says what goes and what is left stale", async () => {
  await launch((await operatorsTable()).store);
  expect(listed()).toEqual(PARTS);
  await press(/^Length,/);
  await press("Save result");
  await press("Back");
  await press("Actions for Length");
  await press("Delete");
  expect(
    screen.getByText(/^This deletes 1 sample. 1 sample and 1 saved result stay, marked as stale/),
  ).toBeOnTheScreen();
  await press("Cancel");
  await press("Actions for table Parts");
  expect(screen.queryByText("Move to another folder")).toBeNull();
  await press("Rename");
  await fill("Name", "Bolts");
  await press("Save");
  await press("Actions for table Bolts");
  await press("Delete");
  expect(
    screen.getByText(/the table “Bolts”, 3 samples and 1 group column. 1 saved result stays/),
  ).toBeOnTheScreen();
  await press("Delete");
  expect(screen.getByText("No samples yet")).toBeOnTheScreen();
}, 60_000);

test("a lone sample and a matrix move by themselves, and a table's sample with its table", async () => {
  const { store, library, folderId } = await operatorsTable();
  await addSample(library, folderId, { name: "Lone", values: [1, 2] });
  await addFolder(library, "Old");
  await launch(store);
  await press("Select");
  await press(/^Length,/, "checkbox");
  await press(/^Width,/, "checkbox");
  await press("Build correlation matrix");
  await press("Back");
  const move = async (name, sentence) => {
    await press(`Actions for ${name}`);
    await press("Move to another folder");
    expect(screen.getByText(sentence, { exact: false })).toBeOnTheScreen();
    await press("Move to Old");
  };
  await press(/Factors/, "tab");
  await move("Length, Width", "“Length, Width” moves.");
  expect(screen.getByText("No matrices yet")).toBeOnTheScreen();
  await press(/Samples/, "tab");
  await move("Lone", "“Lone” moves.");
  await move("Width", "only with its table. “Parts” moves with 3 samples and 1 group column.");
  expect(listed()).toEqual([]);
  await press(/Folders/, "tab");
  expect(screen.getByRole("button", { name: /^Old, 4\ssamples, 1\smatrix/ })).toBeOnTheScreen();
}, 60_000);
