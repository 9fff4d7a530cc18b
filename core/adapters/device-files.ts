import { Directory, File, FileMode, Paths } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { type FilePrintOptions, printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { type FileGateway, fileType } from "@/core/files/file-gateway";
import { fitFileName } from "@/core/files/file-name";
import { freshId } from "@/core/storage/bulk";
import { Refusal } from "@/domain/refusal";

import { saveToFolder } from "./device-folder";
import { pick, PICKER_COPIES, pickLarge } from "./device-picker";
import { codeOf, discard, refusing } from "./file-access";

const EXPORTS = "exports";
/** Where expo-print puts its PDFs. */
const PRINT_OUTPUT = "Print";

const A4_POINTS = { width: 595, height: 842 };
const LETTER_POINTS = { width: 612, height: 792 };
const LETTER_REGIONS = /[-_](BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(?![A-Za-z])/;
const MARGIN_POINTS = (16 / 25.4) * 72;
const CSS_PAGE_MARGIN = /(<style[^<]*?@page\s*\{[^}]*?)margin:[^;}]*;?/;

const NOT_WRITTEN =
  "The file could not be written. Free some storage on this device, then try again.";
const NO_PDF = "The PDF could not be made. Check that some storage is free, then try again.";
const NOT_SHARED = "The share sheet could not be opened. Close any other sheet, then try again.";
const NOT_MAILED = "The mail could not be sent. Check your mail app, or share the file instead.";
const NOT_PRINTED = "Printing failed. Check the printer and try again, or share a PDF instead.";

async function exportFile(name: string, fill: (file: File) => void): Promise<string> {
  // A folder of its own: the app that got an earlier file of this name may not have read it yet.
  const folder = new Directory(Paths.cache, EXPORTS, freshId());
  const file = new File(folder, fitFileName(name));
  try {
    folder.create({ intermediates: true });
    fill(file);
    return file.uri;
  } catch (cause) {
    discard(folder);
    throw new Refusal(NOT_WRITTEN, { cause });
  }
}

function write(
  name: string,
  content: string,
  encoding: "utf8" | "base64" = "utf8",
): Promise<string> {
  return exportFile(name, (file) => {
    file.create();
    file.write(content, { encoding });
  });
}

async function append(uri: string, text: string): Promise<void> {
  const file = new File(uri);
  // Android would start a new file if the system has cleared the cache meanwhile.
  if (!file.exists) {
    throw new Refusal(NOT_WRITTEN);
  }
  try {
    // On a full disk, iOS's `write` with `append` raises an exception that Swift cannot catch.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  } catch (cause) {
    discard(file);
    throw new Refusal(NOT_WRITTEN, { cause });
  }
}

/**
 * It resolves alike whether the file was sent or not. On iOS, React Native's `Share` can tell, but
 * never settles if the user picks an app and cancels there.
 */
function share(uri: string): Promise<void> {
  return refusing(NOT_SHARED, () => shareAsync(uri, fileType(uri)));
}

/** Android reports "sent" whatever happened, so the status is dropped. */
async function mail(uri: string, subject: string): Promise<void> {
  await refusing(NOT_MAILED, () => composeAsync({ subject, attachments: [uri] }));
}

function pageOptions(html: string): FilePrintOptions {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  const paper = LETTER_REGIONS.test(locale) ? LETTER_POINTS : A4_POINTS;
  if (Platform.OS !== "ios") {
    // Left unset, the zoom follows the system's font size.
    return { ...paper, html, textZoom: 100 };
  }
  // iOS needs `margins`. A WebKit that also obeys the CSS would double them, so that rule goes.
  return {
    ...paper,
    html: html.replace(CSS_PAGE_MARGIN, "$1"),
    margins: {
      top: MARGIN_POINTS,
      right: MARGIN_POINTS,
      bottom: MARGIN_POINTS,
      left: MARGIN_POINTS,
    },
  };
}

async function sharePdf(name: string, html: string): Promise<void> {
  const pdf = new File((await refusing(NO_PDF, () => printToFileAsync(pageOptions(html)))).uri);
  await share(await exportFile(name, (file) => pdf.moveSync(file)));
}

async function print(html: string): Promise<void> {
  try {
    await printAsync(pageOptions(html));
  } catch (cause) {
    // This is how iOS reports that the user closed the dialog.
    if (codeOf(cause) !== "ERR_PRINT_INCOMPLETE") {
      throw new Refusal(NOT_PRINTED, { cause });
    }
  }
}

/** Sharing never says when the other app is done with a file, so old ones go at the next launch. */
export function clearTemporaryFiles(): void {
  for (const name of [EXPORTS, PICKER_COPIES, PRINT_OUTPUT]) {
    discard(new Directory(Paths.cache, name));
  }
}

export const deviceFiles: FileGateway = {
  pick,
  pickLarge,
  write,
  append,
  save: saveToFolder,
  canSave: Platform.OS === "android",
  print,
  share,
  sharePdf,
  shareImage: async (name, pngBase64) => share(await write(name, pngBase64, "base64")),
  canMail: () => isAvailableAsync().catch(() => false),
  mail,
};
