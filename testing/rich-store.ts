import { addDerivedSamples } from "@/core/library/derived-samples";
import { Library } from "@/core/library/library";
import { addMatrix } from "@/core/library/matrices";
import { saveHistogram, saveResult } from "@/core/library/saved";
import { importTable } from "@/core/library/tables";
import { addFolder } from "@/core/library/folders";
import { addSample } from "@/core/library/samples";
import { parseStoredReport } from "@/core/migration/upgrade-report";
import { allItems } from "@/domain/records/folder-contents";

import released from "./fixtures/reports-1.1.0.json";
import { MemoryStore } from "./memory-store";

export const named = (library, name) => {
  const { folders, contentsByFolder } = library.catalog.getState();
  return [...folders, ...allItems(contentsByFolder)].find((one) => one.name === name);
};

/** The keys and values of a small store in today's format, with every kind of record. */
export async function richStore() {
  const store = new MemoryStore();
  const library = await Library.open(store);
  const { id } = named(library, "Default");
  await addFolder(library, "Other");
  await addSample(library, named(library, "Other").id, { name: "A", values: [-0, 1e-7, 2.5] });
  await importTable(library, id, {
    name: "Study",
    fileName: "study.csv",
    samples: [
      { name: "x", values: [10, 20, 40, 57, 60], gaps: [2, 1] },
      { name: "y", values: [11, 22, 36, 420, 58, 62], excluded: [3] },
    ],
    groups: [{ name: "Arm", labels: ["drug", "placebo"], codes: [0, 1, -1, 0, 1, 0] }],
  });
  const [x, y, study] = ["x", "y", "Study"].map((name) => named(library, name));
  const recipe = { kind: "group", sampleId: x.id, groupsId: study.groups[0].id, label: "drug" };
  await addDerivedSamples(library, x, [{ name: "x, drug", recipe }]);
  await addMatrix(library, id, {
    name: "M",
    varNames: ["x", "y"],
    values: [
      [1, 0.98],
      [0.98, 1],
    ],
    source: { origin: "computed", samples: [x, y], n: 4 },
  });
  await saveResult(library, id, {
    report: parseStoredReport(released.cautionAsNote),
    sources: [y],
  });
  const histogram = { edges: [10, 35, 60], counts: [2, 3], fittedDensities: [], excluded: "" };
  await saveHistogram(library, x, histogram);
  return store.data;
}
