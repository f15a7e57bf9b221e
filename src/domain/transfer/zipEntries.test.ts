import { createEntry, createZipBytes } from "./testing/zipFixture";
import { listZipEntries } from "./zipEntries";

const LZMA_METHOD = 14;
const CENTRAL_HEADER_SIGNATURE = "PK\x01\x02";
const FLAGS_OFFSET = 8;
const COMPRESSION_METHOD_OFFSET = 10;
const UNCOMPRESSED_SIZE_OFFSET = 24;

async function readFirstEntry(bytes) {
  const [entry] = await listZipEntries(createEntry("lab.zip", bytes));
  return entry.readBytes();
}

it("reads an empty entry", async () => {
  expect(await readFirstEntry(await createZipBytes({ "a.txt": "" }))).toHaveLength(0);
});

it("rejects an entry that fails its CRC-32", async () => {
  const bytes = await createZipBytes({ "a.txt": "original" }, { compression: "STORE" });
  bytes.write("X", bytes.indexOf("original"));

  await expect(readFirstEntry(bytes)).rejects.toThrow(
    "lab.zip is damaged: a.txt cannot be unpacked.",
  );
});

it("stops an entry that inflates past its declared size", async () => {
  const bytes = await createZipBytes({ "a.txt": "a".repeat(1_000_000) });
  bytes.writeUInt32LE(10, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);

  await expect(readFirstEntry(bytes)).rejects.toMatchObject({
    cause: { message: "entry inflates past its declared 10 bytes" },
  });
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
