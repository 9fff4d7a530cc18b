import { pacer } from "@/core/pacing";
import { EXAMPLE_SCHOOLS, EXAMPLE_TABLE_NAME, EXAMPLE_TESTS } from "@/domain/tables/example-table";
import type { FolderContents } from "@/domain/records/folder-contents";
import { samplesOfTable } from "@/domain/records/tables";

import { buildMatrix } from "./correlations";
import { contentsOf, findById, type Library } from "./library";
import { renameMatrix } from "./matrices";
import { importTable } from "./tables";

/** Adds the example's table and its correlations, and resolves to the matrix's id. */
export async function addExampleStudy(library: Library, folderId: string): Promise<string> {
  const tableId = await importTable(library, folderId, {
    name: EXAMPLE_TABLE_NAME,
    fileName: null,
    samples: EXAMPLE_TESTS,
    groups: [EXAMPLE_SCHOOLS],
  });
  const contents = (): FolderContents => contentsOf(library.catalog.getState(), folderId);
  const sampleIds = samplesOfTable(contents(), tableId).map(({ id }) => id);
  const { matrixId = "" } = await buildMatrix(library, { sampleIds, agreed: true }, pacer());
  await renameMatrix(library, findById(contents().matrices, matrixId), EXAMPLE_TABLE_NAME);
  return matrixId;
}
