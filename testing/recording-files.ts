import type { FileGateway, OpenFile, PickedFile } from "@/core/files/file-gateway";

function open({ name, bytes }: PickedFile): OpenFile {
  let closed = false;
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => {
      if (closed) {
        throw new Error(`${name} is closed`);
      }
      return bytes.slice(offset, offset + length);
    },
    close: () => void (closed = true),
  };
}

/** Records what would have left the app. */
export class RecordingFiles implements FileGateway {
  toPick: PickedFile | null = null;
  hasMail = false;
  canSave = false;
  written = new Map<string, string>();
  shared: string[] = [];
  saved: string[] = [];
  mailed: string[] = [];
  printed: string[] = [];
  pdfs: { name: string; html: string }[] = [];
  images: { name: string; png: string }[] = [];

  pick = async () => this.toPick;
  canMail = async () => this.hasMail;
  share = async (uri) => void this.shared.push(uri);
  mail = async (uri) => void this.mailed.push(uri);
  print = async (html) => void this.printed.push(html);
  sharePdf = async (name, html) => void this.pdfs.push({ name, html });
  shareImage = async (name, png) => void this.images.push({ name, png });
  write = async (name, text) => {
    this.written.set(name, text);
    return name;
  };
  append = async (uri, text) => {
    if (!this.written.has(uri)) {
      throw new Error(`${uri} was not written`);
    }
    this.written.set(uri, this.written.get(uri) + text);
  };
  save = async (uri) => {
    this.saved.push(uri);
    return true;
  };
  pickLarge = async () => this.toPick && open(this.toPick);
}
