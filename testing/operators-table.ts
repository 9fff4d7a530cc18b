import { activeFolder } from "@/core/library/catalog";
import { addDerivedSamples } from "@/core/library/derived-samples";
import { Library } from "@/core/library/library";
import { importTable } from "@/core/library/tables";

import { MemoryStore } from "./memory-store";

/** The table "Parts": Length and Width by Operator, and the derived sample "Of A" (1, 2, 4, 9). */
export async function operatorsTable() {
  const store = new MemoryStore();
  const library = await Library.open(store);
  const folderId = activeFolder(library.catalog.getState()).id;
  const contents = () => library.catalog.getState().contentsByFolder[folderId];
  const tableId = await importTable(library, folderId, {
    name: "Parts",
    fileName: null,
    samples: [
      { name: "Length", values: [1, 2, 4, 9, 20, 30] },
      { name: "Width", values: [3, 1, 5, 2, 7, 4] },
    ],
    groups: [{ name: "Operator", labels: ["A", "B"], codes: [0, 0, 0, 0, 1, 1] }],
  });
  const [length] = contents().samples;
  const groupsId = contents().tables[0].groups[0].id;
  await addDerivedSamples(library, { folderId, tableId }, [
    { name: "Of A", recipe: { kind: "group", sampleId: length.id, groupsId, label: "A" } },
  ]);
  return { store, library, folderId, length };
}
