import { readFileSync, statSync } from "node:fs";

import "@/core/adapters/text-decoder";
import { checkFileSize } from "@/core/files/file-gateway";
import { readMatrix, requireMatrix } from "@/domain/csv/read-matrix";
import { columnRemark, groupsRemark } from "@/domain/csv/5-columns/remarks";
import { isTickedAtFirst, readSamples } from "@/domain/csv/read-samples";
import type { Sheet } from "@/domain/csv/6-preview/sheet";
import { runToEnd } from "@/math";

/** Prints what the preview would show beside the result, and stops at a question. */
function report({ question, rows, notes }: Sheet): void {
  if (question) {
    const labels = question.answers.map(({ label }) => label);
    throw new Error(`${question.text} In the app, answer: ${labels.join(" or ")}.`);
  }
  for (const { number, reason } of rows.leftOut.map(rows.at)) {
    console.error(`Row ${number} left out: ${reason}.`);
  }
  notes.forEach((note) => console.error(note));
}

function matrixIn(bytes: Uint8Array): object {
  const sheet = runToEnd(readMatrix(bytes));
  report(sheet);
  const { varNames, values } = requireMatrix(sheet);
  const { n } = sheet;
  return { names: varNames, matrix: values, ...(n !== null && { n }) };
}

function samplesIn(bytes: Uint8Array): object {
  const sheet = runToEnd(readSamples(bytes));
  report(sheet);
  for (const column of sheet.columns.filter((each) => columnRemark(each))) {
    console.error(`${column.name}: ${columnRemark(column)}`);
  }
  sheet.groups.forEach((column) => console.error(`${column.name}: ${groupsRemark(column)}`));
  const ticked = sheet.columns.filter(isTickedAtFirst);
  if (ticked.length === 0) {
    throw new Error("There is no column to import.");
  }
  return { samples: Object.fromEntries(ticked.map(({ name, values }) => [name, values])) };
}

function read(path: string | undefined, asMatrix: boolean): object {
  if (!path) {
    throw new Error("Usage: npm run -s read-csv -- FILE [--matrix]");
  }
  checkFileSize(statSync(path).size);
  return (asMatrix ? matrixIn : samplesIn)(readFileSync(path));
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
