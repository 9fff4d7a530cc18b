import { getDocumentAsync } from "expo-document-picker";

import {
  checkFileSize,
  type FileGateway,
  fileType,
  type OpenFile,
  type PickedFile,
} from "@/core/files/file-gateway";
import { fitFileName } from "@/core/files/file-name";
import { freshId } from "@/core/storage/bulk";
import { Refusal } from "@/domain/refusal";

interface WrittenFile {
  readonly name: string;
  readonly parts: Blob[];
}

const written = new Map<string, WrittenFile>();
/** From the object URL of each download to the URI of its file. */
const downloads = new Map<string, string>();
let printFrame: HTMLIFrameElement | undefined;

async function chooseFile(): Promise<File | null> {
  // By default the picker would read the whole file, as base64, before its size is checked.
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0].file;
  if (!file) {
    return null;
  }
  URL.revokeObjectURL(assets[0].uri);
  return file;
}

async function bytesOf(blob: Blob): Promise<Uint8Array> {
  try {
    return new Uint8Array(await blob.arrayBuffer());
  } catch (cause) {
    throw new Refusal(
      "The file could not be read. It may have changed or moved, so pick it again.",
      { cause },
    );
  }
}

async function pick(): Promise<PickedFile | null> {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  checkFileSize(file.size);
  return { name: file.name, bytes: await bytesOf(file) };
}

async function pickLarge(): Promise<OpenFile | null> {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  return {
    name: file.name,
    size: file.size,
    read: (offset, length) => bytesOf(file.slice(offset, offset + length)),
    close: () => undefined,
  };
}

/** A file that has not been downloaded stays: it may still be growing. */
export function clearTemporaryFiles(): void {
  for (const [href, uri] of downloads) {
    URL.revokeObjectURL(href);
    written.delete(uri);
  }
  downloads.clear();
}

function fileAt(uri: string): WrittenFile {
  const file = written.get(uri);
  if (!file) {
    throw new Error(`No file was written at ${uri}`);
  }
  return file;
}

async function write(name: string, content: BlobPart): Promise<string> {
  clearTemporaryFiles();
  const uri = freshId();
  written.set(uri, { name: fitFileName(name), parts: [new Blob([content])] });
  return uri;
}

async function append(uri: string, text: string): Promise<void> {
  fileAt(uri).parts.push(new Blob([text]));
}

async function download(uri: string): Promise<void> {
  const { name, parts } = fileAt(uri);
  const href = URL.createObjectURL(new Blob(parts, { type: fileType(name).mimeType }));
  downloads.set(href, uri);
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

async function shareImage(name: string, pngBase64: string): Promise<void> {
  const bytes = Uint8Array.from(atob(pngBase64), (character) => character.charCodeAt(0));
  await download(await write(name, bytes));
}

/** On the web expo-print ignores the HTML and prints the app, so a frame is printed instead. */
function print(html: string): Promise<void> {
  printFrame?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    srcdoc: html,
    title: "Print",
    tabIndex: -1,
    ariaHidden: "true",
  });
  frame.style.cssText = "position:fixed;width:0;height:0;border:0";
  printFrame = frame;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

// A mailto: link cannot carry an attachment.
export const deviceFiles: FileGateway = {
  pick,
  pickLarge,
  write,
  append,
  print,
  sharePdf: (_name, html) => print(html),
  shareImage,
  share: download,
  canSave: false,
  save: (uri) => download(uri).then(() => true),
  mail: download,
  canMail: async () => false,
};
