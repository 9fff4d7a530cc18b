import type { FileGateway, PickedFile } from "@/core/files/file-gateway";

/** Records what would have left the app. */
export class RecordingFiles implements FileGateway {
  toPick: PickedFile | null = null;
  hasMail = false;
  written = new Map<string, string>();
  shared: string[] = [];
  mailed: string[] = [];
  printed: string[] = [];

  pick = async () => this.toPick;
  canMail = async () => this.hasMail;
  share = async (uri) => void this.shared.push(uri);
  mail = async (uri) => void this.mailed.push(uri);
  print = async (html) => void this.printed.push(html);
  write = async (name, text) => {
    this.written.set(name, text);
    return name;
  };
}
