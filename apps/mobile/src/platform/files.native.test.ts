import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

import { files } from "./files";

const mockDisk = new Map();
const mockOpenHandles = new Set();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((...path) => {
    const uri = path.join("/");
    return {
      uri,
      size: mockDisk.get(uri)?.length,
      create: () => mockDisk.set(uri, []),
      write: (bytes) => mockDisk.set(uri, [...bytes]),
      delete: () => mockDisk.delete(uri),
      open() {
        const handle = {
          offset: 0,
          readBytes: (length) => mockDisk.get(uri).slice(handle.offset, handle.offset + length),
          writeBytes: (bytes) => mockDisk.get(uri).push(...bytes),
          close: () => mockOpenHandles.delete(handle),
        };
        mockOpenHandles.add(handle);
        return handle;
      },
    };
  }),
}));

const ARCHIVE = { name: "logbook.zip", mimeType: "application/zip" };

beforeEach(() => {
  mockDisk.clear();
  shareAsync.mockClear();
});
afterEach(() => expect(mockOpenHandles.size).toBe(0));

test("the share sheet is offered the file, whose name cannot leave the cache", async () => {
  await files.share({ name: "../a.igc", mimeType: "text/plain", content: Uint8Array.of(65) });
  const [uri] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/^file:\/\/\/cache\/[^/]+\.igc$/);
  expect(mockDisk.get(uri)).toEqual([65]);
});

test("a file written in parts is shared whole", async () => {
  await files.shareInParts(ARCHIVE, async (append) => {
    append(Uint8Array.of(1, 2));
    append(Uint8Array.of(3));
    return true;
  });
  expect(mockDisk.get(shareAsync.mock.calls[0][0])).toEqual([1, 2, 3]);
});

test("a cancelled or failed file is removed and not shared", async () => {
  await files.shareInParts(ARCHIVE, async () => false);
  await expect(files.shareInParts(ARCHIVE, () => Promise.reject("full"))).rejects.toBe("full");
  expect([mockDisk.size, shareAsync.mock.calls.length]).toEqual([0, 0]);
});

test("a picked file is read in parts", async () => {
  mockDisk.set("file:///picked", [1, 2, 3, 4]);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "a.zip", uri: "file:///picked" }] });
  const [file] = await files.pick();
  expect([file.sizeBytes, await file.readPart(1, 2)]).toEqual([4, [2, 3]]);
});
