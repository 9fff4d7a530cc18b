import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { codedText } from "@/domain/csv/1-text/text";
import { exportFileName } from "@/domain/reports/csv-export";
import { runToEnd } from "@/math";
import { Refusal } from "@/domain/refusal";

import { clearTemporaryFiles, deviceFiles } from "./device-files";
import "./text-decoder";

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const ANDROID = Platform.OS === "android";
const copies = new Directory(Paths.cache, "DocumentPicker");
const ourCopies = () => (copies.exists ? copies.list() : []);

/** Android hands over the user's original, which must outlive every test. iOS hands over a copy. */
function offer(bytes) {
  const copy = new File(ANDROID ? Paths.document : Paths.cache, "picked.csv");
  copy.write(bytes);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: "lab.csv", size: null }],
  });
  return copy;
}

function offerFolder() {
  const folder = new Directory(
    Paths.document,
    expect.getState().currentTestName.replace(/\W/g, ""),
  );
  folder.create();
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(folder);
  return folder;
}

function diskFull() {
  throw new Error("ENOSPC");
}

const SOME_MEGABYTES = "0123456789é".repeat(400_000);

/** Makes files state other sizes than they have. */
function stateSizes(sizeOf) {
  jest.spyOn(File.prototype, "size", "get").mockImplementation(function () {
    return sizeOf(this.uri);
  });
}

afterEach(() => jest.restoreAllMocks());

test("picking offers the types that Android gives CSV files, reads bytes and deletes the copy", async () => {
  const copy = offer(Uint8Array.of(0x80, 0x31));
  const { name, bytes } = await deviceFiles.pick();
  expect([name, runToEnd(codedText(bytes, {})).text, copy.exists]).toEqual([
    "lab.csv",
    "€1",
    ANDROID,
  ]);
  expect(ourCopies()).toEqual([]);
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(!ANDROID);
  expect(getDocumentAsync.mock.lastCall[0].type).toEqual(
    expect.arrayContaining(["text/*", "application/vnd.ms-excel", "application/octet-stream"]),
  );
});

test("a file over 5 MB is refused unread and uncopied, though the picker gave no size", async () => {
  const copy = offer(new Uint8Array(5 * 1024 * 1024 + 1));
  const read = jest.spyOn(File.prototype, "bytes");
  const copying = jest.spyOn(File.prototype, "copy");
  await expect(deviceFiles.pick()).rejects.toThrow("5 MB");
  expect(copying).not.toHaveBeenCalled();
  expect(read).not.toHaveBeenCalled();
  expect(copy.exists).toBe(ANDROID);
});

test("a picker that fails, or a file that cannot be read, is refused", async () => {
  getDocumentAsync.mockImplementationOnce(diskFull);
  await expect(deviceFiles.pick()).rejects.toThrow("could not be opened");
  const picked = offer(Uint8Array.of(1));
  jest.spyOn(File.prototype, "bytes").mockImplementation(diskFull);
  await expect(deviceFiles.pick()).rejects.toThrow("could not be opened");
  expect([picked.exists, ourCopies()]).toEqual([ANDROID, []]);
});

if (ANDROID) {
  describe("the user's original", () => {
    test("is not copied for its start to be read", async () => {
      const original = offer(Uint8Array.of(1, 2, 3));
      const file = await deviceFiles.pickLarge();
      expect([[...(await file.read(0, 2))], ourCopies()]).toEqual([[1, 2], []]);
      file.close();
      expect(original.exists).toBe(true);
    });

    test("is copied when it is a pipe", async () => {
      offer(Uint8Array.of(1, 2, 3));
      jest.spyOn(File.prototype, "open").mockImplementationOnce(() => {
        throw new Error("ESPIPE");
      });
      const file = await deviceFiles.pickLarge();
      expect([...(await file.read(0, 2))]).toEqual([1, 2]);
      file.close();
      expect(ourCopies()).toEqual([]);
    });

    test("stays when the disk fills up during the copy, and the part that was copied goes", async () => {
      const original = offer(Uint8Array.of(1, 2, 3));
      jest.spyOn(File.prototype, "copy").mockImplementation(async (target) => {
        target.write("1");
        diskFull();
      });
      await expect(deviceFiles.pick()).rejects.toThrow(Refusal);
      await expect((await deviceFiles.pickLarge()).read(1, 1)).rejects.toThrow(Refusal);
      expect([original.exists, ourCopies()]).toEqual([true, []]);
    });
  });
}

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

describe("a large file", () => {
  test("is read by ranges in any order, and closing deletes the copy", async () => {
    const copy = offer(new Uint8Array(6_000_000).map((_, index) => index % 250));
    const whole = jest.spyOn(File.prototype, "bytes");
    const file = await deviceFiles.pickLarge();
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: ["*/*"],
      copyToCacheDirectory: !ANDROID,
    });
    expect([file.name, file.size]).toEqual(["lab.csv", 6_000_000]);
    expect([...(await file.read(5_999_998, 10))]).toEqual([248, 249]);
    expect([...(await file.read(1, 3))]).toEqual([1, 2, 3]);
    expect(await file.read(6_000_000, 10)).toHaveLength(0);
    expect(whole).not.toHaveBeenCalled();
    file.close();
    file.close();
    expect([copy.exists, ourCopies()]).toEqual([ANDROID, []]);
    await expect(file.read(0, 1)).rejects.toThrow(Refusal);
  });

  test("is null when cancelled, and refused when it cannot be copied or read", async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await deviceFiles.pickLarge()).toBeNull();
    getDocumentAsync.mockImplementationOnce(diskFull);
    await expect(deviceFiles.pickLarge()).rejects.toThrow(Refusal);
    offer(Uint8Array.of(1)).delete();
    await expect(deviceFiles.pickLarge()).rejects.toThrow(Refusal);
  });
});

describe("writing", () => {
  test("a backup grows by appends, and is shared with its own type", async () => {
    const uri = await deviceFiles.write("All.jsonl", "a\n");
    await deviceFiles.append(uri, "é😀\n");
    await deviceFiles.append(uri, "c\n");
    await deviceFiles.share(uri);
    expect(await new File(uri).text()).toBe("a\né😀\nc\n");
    expect(shareAsync).toHaveBeenLastCalledWith(uri, {
      mimeType: "application/octet-stream",
      UTI: "public.data",
    });
  });

  test("a full disk refuses a write, which leaves nothing", async () => {
    clearTemporaryFiles();
    jest.spyOn(File.prototype, "write").mockImplementation(diskFull);
    await expect(deviceFiles.write("A.csv", "1")).rejects.toThrow(Refusal);
    expect(new Directory(Paths.cache, "exports").list()).toEqual([]);
  });

  test("a failed append removes the file, and later ones do not start it again", async () => {
    const uri = await deviceFiles.write("All.jsonl", "a");
    const close = jest.fn();
    const open = jest
      .spyOn(File.prototype, "open")
      .mockReturnValue({ writeBytes: diskFull, close });
    await expect(deviceFiles.append(uri, "b")).rejects.toThrow(Refusal);
    await expect(deviceFiles.append(uri, "c")).rejects.toThrow(Refusal);
    expect([new File(uri).exists, open.mock.calls.length, close.mock.calls.length]).toEqual([
      false,
      1,
      1,
    ]);
  });
});

describe("saving to a folder", () => {
  test("is offered on Android alone", () => {
    expect(deviceFiles.canSave).toBe(Platform.OS === "android");
  });

  test("works in a cloud folder, which refuses to append and states the size late", async () => {
    const folder = offerFolder();
    const uri = await deviceFiles.write("Run 1.csv", SOME_MEGABYTES);
    const { size, write } = new File(uri);
    const create = jest.spyOn(folder, "createFile");
    stateSizes((asked) => (asked === uri ? size : 0));
    jest.spyOn(File.prototype, "write").mockImplementation(function (content, options) {
      if (options?.append) {
        throw new Error("Unsupported mode: wa");
      }
      write.call(this, content, options);
    });
    expect(await deviceFiles.save(uri)).toBe(true);
    expect(create).toHaveBeenCalledWith("Run 1.csv", "text/csv");
    expect((await create.mock.results[0].value.text()) === SOME_MEGABYTES).toBe(true);
  });

  describe("a file too large for memory", () => {
    beforeEach(() => stateSizes(() => 200e6));

    test("is streamed to a folder of its own, which a later save leaves alone", async () => {
      const folder = offerFolder();
      const read = jest.spyOn(File.prototype, "bytesSync");
      expect(await deviceFiles.save(await deviceFiles.write("All.jsonl", "first"))).toBe(true);
      expect(read).not.toHaveBeenCalled();
      jest.spyOn(folder, "createDirectory").mockReturnValue(new Directory(folder, "All"));
      const later = await deviceFiles.write("All.jsonl", "later");
      await expect(deviceFiles.save(later)).rejects.toThrow(Refusal);
      expect(await new File(folder, "All", "All.jsonl").text()).toBe("first");
    });

    test("leaves only what was there when the folder fills up", async () => {
      const folder = offerFolder();
      new File(folder, "Notes.txt").write("mine");
      jest.spyOn(File.prototype, "copy").mockImplementation(async (target) => {
        new File(target, "All.jsonl").write("ha");
        diskFull();
      });
      const uri = await deviceFiles.write("All.jsonl", "half");
      await expect(deviceFiles.save(uri)).rejects.toThrow(Refusal);
      expect(folder.list().map(({ name }) => name)).toEqual(["Notes.txt"]);
    });
  });

  test("is false when cancelled", async () => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });
    expect(await deviceFiles.save(await deviceFiles.write("A.csv", "1"))).toBe(false);
  });

  test("leaves a file of the same name alone, whether the folder refuses or hands it over", async () => {
    const folder = offerFolder();
    const earlier = new File(folder, "A.csv");
    earlier.write("earlier");
    const uri = await deviceFiles.write("A.csv", "later");
    await expect(deviceFiles.save(uri)).rejects.toThrow(Refusal);
    jest.spyOn(folder, "createFile").mockReturnValue(earlier);
    await expect(deviceFiles.save(uri)).rejects.toThrow(Refusal);
    expect(await earlier.text()).toBe("earlier");
  });

  test("leaves no partial file in a folder that fills up", async () => {
    const folder = offerFolder();
    const uri = await deviceFiles.write("All.jsonl", "a");
    jest.spyOn(File.prototype, "write").mockImplementation(diskFull);
    await expect(deviceFiles.save(uri)).rejects.toThrow(Refusal);
    expect([folder.list(), new File(uri).exists]).toEqual([[], true]);
  });

  test("makes no empty file when the system has cleared the cache", async () => {
    const folder = offerFolder();
    const uri = await deviceFiles.write("A.csv", "1");
    clearTemporaryFiles();
    await expect(deviceFiles.save(uri)).rejects.toThrow(Refusal);
    expect(folder.list()).toEqual([]);
  });
});

test("mail carries the file, and reports no status", async () => {
  isAvailableAsync.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error("no mail app"));
  composeAsync.mockResolvedValue({ status: "sent" });
  expect([await deviceFiles.canMail(), await deviceFiles.canMail()]).toEqual([true, false]);
  expect(await deviceFiles.mail("file:///a.csv", "A")).toBeUndefined();
  expect(composeAsync).toHaveBeenCalledWith({ subject: "A", attachments: ["file:///a.csv"] });
});

test("cancelling a mail is no error, but a failed one is", async () => {
  composeAsync.mockResolvedValueOnce({ status: "cancelled" }).mockImplementationOnce(diskFull);
  await expect(deviceFiles.mail("file:///a.csv", "A")).resolves.toBeUndefined();
  await expect(deviceFiles.mail("file:///a.csv", "A")).rejects.toThrow("share the file instead");
});

test("cancelling a print is no error, but a failed one is", async () => {
  printAsync
    .mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
    .mockRejectedValueOnce(new Error("jammed"));
  await expect(deviceFiles.print("<p>")).resolves.toBeUndefined();
  await expect(deviceFiles.print("<p>")).rejects.toThrow("Printing failed");
});

describe("PDFs and images", () => {
  const HTML =
    "<title>@page { margin: 1 }</title><style>@page { margin: 16mm } p { margin: 0 }</style>";

  function offerPdf() {
    const folder = new Directory(Paths.cache, "Print");
    folder.create({ idempotent: true });
    const pdf = new File(folder, "made.pdf");
    pdf.write("%PDF");
    printToFileAsync.mockResolvedValue({ uri: pdf.uri });
    return pdf;
  }

  // The share sheet resolves in the same way when it is cancelled.
  beforeEach(() => shareAsync.mockReset().mockResolvedValue(undefined));

  test("a PDF is moved under its name, shared, and cleared at the next launch", async () => {
    const made = offerPdf();
    await deviceFiles.sharePdf("Run.pdf", HTML);
    const [uri, type] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/\/exports\/.+\/Run\.pdf$/);
    expect(type).toEqual({ mimeType: "application/pdf", UTI: "com.adobe.pdf" });
    expect([await new File(uri).text(), made.exists]).toEqual(["%PDF", false]);
    clearTemporaryFiles();
    expect(new File(uri).exists).toBe(false);
  });

  test.each([
    ["en-US", 612, 792],
    ["fr-CA", 612, 792],
    ["en-GB", 595, 842],
    ["ca-ES-u-ca-gregory", 595, 842],
    ["de", 595, 842],
  ])(
    "%s gets pages of %d by %d, with the margins set once and a fixed text size",
    async (locale, width, height) => {
      jest.spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions").mockReturnValue({ locale });
      offerPdf();
      await deviceFiles.sharePdf("Run.pdf", HTML);
      await deviceFiles.print(HTML);
      const side = expect.closeTo(45.35);
      const margins = { top: side, right: side, bottom: side, left: side };
      const content =
        Platform.OS === "ios"
          ? { html: HTML.replace("margin: 16mm ", ""), margins }
          : { html: HTML, textZoom: 100 };
      expect(printToFileAsync).toHaveBeenLastCalledWith({ width, height, ...content });
      expect(printAsync).toHaveBeenLastCalledWith({ width, height, ...content });
    },
  );

  test("a PDF that cannot be made or moved is refused, and nothing stays", async () => {
    const made = offerPdf();
    printToFileAsync.mockImplementationOnce(diskFull);
    await expect(deviceFiles.sharePdf("Run.pdf", HTML)).rejects.toThrow("PDF could not be made");
    jest.spyOn(File.prototype, "moveSync").mockImplementation(diskFull);
    await expect(deviceFiles.sharePdf("Run.pdf", HTML)).rejects.toThrow(Refusal);
    clearTemporaryFiles();
    expect([shareAsync.mock.calls, made.exists]).toEqual([[], false]);
  });

  test.each(["a", "я", "測", "한", "😀"])(
    "a long name of “%s” fits in 255 bytes",
    async (letter) => {
      const parts = [...Array(30).fill(letter.repeat(80)), "Correlations"];
      offerPdf();
      await deviceFiles.share(await deviceFiles.write(exportFileName(parts, "csv"), "1"));
      await deviceFiles.sharePdf(exportFileName(parts, "pdf"), HTML);
      await deviceFiles.shareImage(exportFileName(parts, "png"), "iVBORw==");
      const names = shareAsync.mock.calls.map(([uri]) => new File(uri).name);
      expect(names.map((name) => name.split(" ").at(-1))).toEqual(
        ["csv", "pdf", "png"].map((extension) => `Correlations.${extension}`),
      );
      for (const name of names) {
        expect(name.startsWith(letter.repeat(10))).toBe(true);
        expect(Buffer.from(name).toString()).toBe(name);
        expect(Buffer.byteLength(`${name} (32)`.normalize("NFD"))).toBeLessThanOrEqual(255);
      }
    },
  );

  test("an image is shared as its bytes", async () => {
    await deviceFiles.shareImage("Bars.png", "iVBORw==");
    const [uri, type] = shareAsync.mock.lastCall;
    expect([new File(uri).name, type.mimeType]).toEqual(["Bars.png", "image/png"]);
    expect([...(await new File(uri).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  test("an image that cannot be shared or written is an error", async () => {
    shareAsync.mockRejectedValueOnce(new Error("busy"));
    await expect(deviceFiles.shareImage("Bars.png", "iVBORw==")).rejects.toThrow(
      "share sheet could not",
    );
    jest.spyOn(File.prototype, "write").mockImplementation(diskFull);
    await expect(deviceFiles.shareImage("Bars.png", "iVBORw==")).rejects.toThrow(Refusal);
  });
});
