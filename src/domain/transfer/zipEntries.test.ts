import { createIncomingFile, createZipBytes } from "./testing/zipFixture";
import { listZipEntries } from "./zipEntries";

const MAX_BYTES = 1000;
const LZMA_METHOD = 14;
const CENTRAL_HEADER_SIGNATURE = "PK\x01\x02";
const FLAGS_OFFSET = 8;
const COMPRESSION_METHOD_OFFSET = 10;
const CRC_OFFSET = 16;
const UNCOMPRESSED_SIZE_OFFSET = 24;

async function readFirstEntry(bytes) {
  const [entry] = await listZipEntries(createIncomingFile("lab.zip", bytes));
  return entry.readBytes(MAX_BYTES);
}

it("reads an empty entry", async () => {
  expect(await readFirstEntry(await createZipBytes({ "a.txt": "" }))).toHaveLength(0);
});

it.each(["STORE", "DEFLATE"])("rejects a %s entry that fails its CRC-32", async (compression) => {
  const bytes = await createZipBytes({ "a.txt": "original" }, { compression });
  bytes[bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + CRC_OFFSET] ^= 1;

  await expect(readFirstEntry(bytes)).rejects.toThrow(
    "lab.zip is damaged: a.txt cannot be unpacked.",
  );
});

it("rejects an entry whose size differs from its declared size", async () => {
  const bytes = await createZipBytes({ "a.txt": "a".repeat(100) });
  bytes.writeUInt32LE(10, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);

  await expect(readFirstEntry(bytes)).rejects.toThrow("lab.zip is damaged");
});

it("stops reading an entry at maxBytes, whatever size it declares", async () => {
  const bytes = await createZipBytes({ "a.txt": "a".repeat(100_000) }, { compression: "STORE" });
  // Reading to the end would report the wrong size as corruption.
  bytes.writeUInt32LE(10, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);

  expect(await readFirstEntry(bytes)).toBeNull();
});

it("reads an entry of a zip in which an unread entry is corrupt", async () => {
  const bytes = await createZipBytes({ "a.txt": "a", "b.txt": "b" });
  bytes[bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + CRC_OFFSET] ^= 1;

  expect(await readFirstEntry(bytes)).toHaveLength(1);
});

it("names a password as the cause for an encrypted zip", async () => {
  const bytes = await createZipBytes({ "a.txt": "a" });
  bytes[bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + FLAGS_OFFSET] |= 1;

  await expect(readFirstEntry(bytes)).rejects.toThrow("lab.zip is protected by a password");
});

it("names the compression method as the cause for an LZMA zip", async () => {
  const bytes = await createZipBytes({ "a.txt": "a" });
  bytes[bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + COMPRESSION_METHOD_OFFSET] = LZMA_METHOD;

  await expect(readFirstEntry(bytes)).rejects.toThrow("lab.zip uses an unusual compression method");
});

it("rejects a truncated zip", async () => {
  const bytes = await createZipBytes({ "a.txt": "a" });

  await expect(readFirstEntry(bytes.subarray(0, 40))).rejects.toThrow("lab.zip is damaged");
});

it("refuses an oversized zip without reading it", async () => {
  const file = { name: "lab.zip", sizeBytes: 60_000_000, readBytes: jest.fn() };

  await expect(listZipEntries(file)).rejects.toThrow("larger than 50 MB");
  expect(file.readBytes).not.toHaveBeenCalled();
});
