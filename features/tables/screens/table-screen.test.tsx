import { screen } from "@testing-library/react-native";

import { addDerivedSamples } from "@/core/library/derived-samples";
import { Library } from "@/core/library/library";
import { importTable } from "@/core/library/tables";
import { MemoryStore } from "@/testing/memory-store";
import { fill, launch, press, settle } from "@/testing/phone";

const shows = (name) => expect(screen.getByRole("button", { name })).toBeTruthy();

/** `prepare` may change the store before the app starts on it. */
async function openStudy(prepare = async (_) => undefined) {
  const store = new MemoryStore();
  const library = await Library.open(store);
  const [[folderId]] = Object.entries(library.catalog.getState().contentsByFolder);
  await importTable(library, folderId, {
    name: "Study",
    fileName: "study.csv",
    samples: [
      { name: "x", values: [10, 20, 35, 40, 57] },
      { name: "y", values: [11, 22, 36, 42, 58] },
    ],
    groups: [{ name: "arm", labels: ["drug", "placebo", "placbo"], codes: [0, 0, 1, 2, -1] }],
  });
  await prepare({ store, library, ...library.catalog.getState().contentsByFolder[folderId] });
  await launch(store);
  await press("Open table Study");
  await settle();
}

test("a group cell is chosen or cleared, labels merge once that is said, and the column can go", async () => {
  await openStudy();
  await press("arm, row 5: blank");
  await press("drug", "radio");
  shows("arm, row 5: drug");
  await press("arm, row 1: drug");
  await press("Clear");
  shows("arm, row 1: blank");
  await press("Column arm, Groups");
  await press("placbo, 1 row");
  await fill("Name", " Placebo");
  expect(screen.getByText(/The rows of “placbo” will join “placebo”/)).toBeTruthy();
  await press("Merge");
  shows("placebo, 2 rows");
  await press("Delete column");
  await press("Delete");
  expect(screen.getByText("5 rows · 2 columns")).toBeTruthy();
  shows("x, row 4: 40");
});

test("a computed column is not edited, goes stale with its source, and rebuilds", async () => {
  await openStudy(({ library, samples: [x], tables: [{ groups }] }) =>
    addDerivedSamples(library, x, [
      {
        name: "z",
        recipe: { kind: "group", sampleId: x.id, groupsId: groups[0].id, label: "drug" },
      },
    ]),
  );
  await press("x, row 1: 10");
  await fill("Value", "12");
  await press("Save");
  shows("Column z, Stale");
  await press("z, row 1: 10");
  expect(screen.queryByLabelText("Value")).toBeNull();
  await press("Rebuild");
  shows("z, row 1: 12");
  shows("Column z, Computed");
});

test("a damaged column is named, and the others are still edited", async () => {
  await openStudy(({ store, samples: [x] }) =>
    store.data.set(`bulk:${x.bulk.id}:0`, "[10,20,35,41,57]"),
  );
  expect(screen.getByText("“x” could not be read, and will not be exported.")).toBeTruthy();
  shows("x, row 4: unreadable");
  await press("y, row 2: 22");
  await press("Exclude");
  shows("y, row 2: 22, excluded");
});

test("Clear only empties the field, and Save of an empty field leaves a blank", async () => {
  await openStudy();
  await press("x, row 2: 20");
  await press("Clear");
  expect(screen.getByLabelText("Value")).toHaveDisplayValue("");
  await press("Close");
  await press("x, row 2: 20");
  await fill("Value", "2e");
  await press("Save");
  expect(screen.getByLabelText("Value")).toHaveDisplayValue("2e");
  await press("Clear");
  await press("Save");
  await press("x, row 2: blank");
  await press("Save");
  expect(screen.queryByLabelText("Value")).toBeNull();
  shows("x, row 2: blank");
});
