import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { csvText } from "@/domain/csv/text";

import { clearTemporaryFiles, deviceFiles } from "./device-files";
import "./text-decoder";

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function offer(bytes) {
  const copy = new File(Paths.cache, "picked.csv");
  copy.write(bytes);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: "lab.csv", size: null }],
  });
  return copy;
}

afterEach(() => jest.restoreAllMocks());

test("picking offers the types that Android gives CSV files, reads bytes and deletes the copy", async () => {
  const copy = offer(Uint8Array.of(0x80, 0x31));
  const { name, bytes } = await deviceFiles.pick();
  expect([name, csvText(bytes, {}).text, copy.exists]).toEqual(["lab.csv", "€1", false]);
  expect(getDocumentAsync.mock.lastCall[0].type).toEqual(
    expect.arrayContaining(["text/*", "application/vnd.ms-excel", "application/octet-stream"]),
  );
});

test("a file over 5 MB is refused unread, though the picker gave no size", async () => {
  const copy = offer(new Uint8Array(5 * 1024 * 1024 + 1));
  const read = jest.spyOn(File.prototype, "bytes");
  await expect(deviceFiles.pick()).rejects.toThrow("5 MB");
  expect(read).not.toHaveBeenCalled();
  expect(copy.exists).toBe(false);
});

test("cancelling the picker gives no file and no error", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeNull();
});

test("a shared file has its name and type, and lasts until the next launch", async () => {
  const [first, second] = [
    await deviceFiles.write("A.csv", "1"),
    await deviceFiles.write("A.csv", "2"),
  ];
  await deviceFiles.share(first);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/A\.csv$/),
    expect.objectContaining({ mimeType: "text/csv" }),
  );
  expect([await new File(first).text(), await new File(second).text()]).toEqual(["1", "2"]);
  clearTemporaryFiles();
  expect(new File(first).exists).toBe(false);
});

test("mail carries the file, and reports no status", async () => {
  isAvailableAsync.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error("no mail app"));
  composeAsync.mockResolvedValue({ status: "sent" });
  expect([await deviceFiles.canMail(), await deviceFiles.canMail()]).toEqual([true, false]);
  expect(await deviceFiles.mail("file:///a.csv", "A")).toBeUndefined();
  expect(composeAsync).toHaveBeenCalledWith({ subject: "A", attachments: ["file:///a.csv"] });
});

test("cancelling a print is no error, but a failed one is", async () => {
  printAsync
    .mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
    .mockRejectedValueOnce(new Error("jammed"));
  await expect(deviceFiles.print("<p>")).resolves.toBeUndefined();
  await expect(deviceFiles.print("<p>")).rejects.toThrow("jammed");
});
