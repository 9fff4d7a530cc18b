import { getDocumentAsync } from "expo-document-picker";

import { checkFileSize, type FileGateway, type PickedFile } from "@/core/files/file-gateway";

const fileNames = new Map<string, string>();
let printFrame: HTMLIFrameElement | undefined;

async function pick(): Promise<PickedFile | null> {
  // By default the picker would read the whole file, as base64, before its size is checked.
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0].file;
  if (!file) {
    return null;
  }
  URL.revokeObjectURL(assets[0].uri);
  checkFileSize(file.size);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export function clearTemporaryFiles(): void {
  for (const uri of fileNames.keys()) {
    URL.revokeObjectURL(uri);
  }
  fileNames.clear();
}

async function write(name: string, text: string): Promise<string> {
  clearTemporaryFiles();
  const uri = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
  fileNames.set(uri, name);
  return uri;
}

async function download(uri: string): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: fileNames.get(uri) }).click();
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
  write,
  print,
  share: download,
  mail: download,
  canMail: async () => false,
};
