import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { getResolvedSharedPayloadsAsync, getSharedPayloads, shareAsync } from "expo-sharing";

import { deviceFileTransfer } from "./deviceFileTransfer";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
  shareAsync: jest.fn(),
}));

const SHARE_URL = "demitasse://expo-sharing";

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}

async function describeEntries(entries) {
  return Promise.all(
    entries.map(async ({ name, readBytes }) => [name, Buffer.from(await readBytes()).toString()]),
  );
}

beforeEach(() => jest.clearAllMocks());

it("returns a picked file under its original name", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: writeCacheFile("1f3a", "code"), name: "Main.java" }],
  });

  expect(await describeEntries(await deviceFileTransfer.pickFiles())).toEqual([
    ["Main.java", "code"],
  ]);
});

it("returns no file when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFileTransfer.pickFiles()).toEqual([]);
});

it("receives a file that is opened with the app", async () => {
  const entries = await deviceFileTransfer.receiveFiles(writeCacheFile("Lab.java", "code"));

  expect(await describeEntries(entries)).toEqual([["Lab.java", "code"]]);
});

it("receives a file from the share sheet", async () => {
  getSharedPayloads.mockReturnValue([{ shareType: "file" }]);
  getResolvedSharedPayloadsAsync.mockResolvedValue([
    { contentUri: writeCacheFile("copy", "code"), originalName: "Main.java" },
  ]);

  expect(await describeEntries(await deviceFileTransfer.receiveFiles(SHARE_URL))).toEqual([
    ["Main.java", "code"],
  ]);
});

it("does not resolve a shared URL", async () => {
  getSharedPayloads.mockReturnValue([{ shareType: "url" }]);

  await deviceFileTransfer.receiveFiles(SHARE_URL);

  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it("passes the share sheet a file with the exported bytes", async () => {
  await deviceFileTransfer.shareFile({ name: "Lab.zip", bytes: new TextEncoder().encode("zip") });

  const [uri] = shareAsync.mock.calls[0];
  expect(await new File(uri).text()).toBe("zip");
});

it.each([
  ["Lab.zip", "application/zip"],
  ["Main.java", "text/x-java"],
  ["notes.txt", "text/plain"],
])("shares %s as %s", async (name, expectedMimeType) => {
  await deviceFileTransfer.shareFile({ name, bytes: Uint8Array.of(97) });

  expect(shareAsync.mock.calls[0][1].mimeType).toBe(expectedMimeType);
});

it("escapes brackets in the URI of an exported file", async () => {
  await deviceFileTransfer.shareFile({ name: "notes [1].txt", bytes: Uint8Array.of(97) });

  expect(shareAsync.mock.calls[0][0]).toMatch(/\/exports\/notes%20%5B1%5D\.txt$/);
});
