import { readFileSync, statSync } from "node:fs";

import "@/core/adapters/text-decoder";
import { checkFileSize } from "@/core/files/file-gateway";
import { readMatrix, requireMatrix } from "@/domain/csv/read-matrix";
import { columnRemark } from "@/domain/csv/remarks";
import { isTickedAtFirst, readSamples } from "@/domain/csv/read-samples";
import { runToEnd } from "@/math";

function read(path: string | undefined, asMatrix: boolean): object {
  if (!path) {
    throw new Error("Usage: npm run -s read-csv -- FILE [--matrix]");
  }
  checkFileSize(statSync(path).size);
  if (asMatrix) {
    const { varNames, values } = requireMatrix(runToEnd(readMatrix(readFileSync(path))));
    return { names: varNames, matrix: values };
  }
  const { columns, notes } = runToEnd(readSamples(readFileSync(path)));
  for (const note of notes) {
    console.error(note);
  }
  for (const column of columns) {
    if (columnRemark(column)) {
      console.error(`${column.name}: ${columnRemark(column)}`);
    }
  }
  return {
    samples: Object.fromEntries(
      columns.filter(isTickedAtFirst).map(({ name, values }) => [name, values]),
    ),
  };
}

try {
  const words = process.argv.slice(2);
  console.log(
    JSON.stringify(
      read(
        words.find((word) => word !== "--matrix"),
        words.includes("--matrix"),
      ),
    ),
  );
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
