import { buf as computeCrc32 } from "crc-32";
import JSZip from "jszip";

import { type ImportEntry, ImportError } from "./importTypes";

const MAX_ZIP_BYTES = 50 * 1024 * 1024;

// JSZip's types omit both members. `internalStream` is documented. `_data` is the only access to
// an entry's header, and holds neither field for an empty entry.
type ZipObject = JSZip.JSZipObject & {
  _data: { uncompressedSize?: number; crc32?: number };
  internalStream: (type: "uint8array") => JSZip.JSZipStreamHelper<Uint8Array>;
};

/** Stops inflating as soon as the data exceeds the size that the entry declares. */
function inflateEntry(entry: ZipObject, sizeBytes: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const bytes = new Uint8Array(sizeBytes);
    let offset = 0;
    const stream = entry.internalStream("uint8array");
    stream.on("data", (chunk) => {
      if (offset + chunk.length <= sizeBytes) {
        bytes.set(chunk, offset);
      } else {
        stream.pause();
        reject(new Error(`entry inflates past its declared ${sizeBytes} bytes`));
      }
      offset += chunk.length;
    });
    stream.on("error", reject);
    stream.on("end", () => {
      if (offset === sizeBytes && computeCrc32(bytes) === (entry._data.crc32 ?? 0)) resolve(bytes);
      else reject(new Error("entry does not match its declared size and CRC-32"));
    });
    stream.resume();
  });
}

async function loadZip(file: ImportEntry): Promise<JSZip> {
  if (file.sizeBytes > MAX_ZIP_BYTES) {
    throw new ImportError(
      `${file.name} is larger than ${MAX_ZIP_BYTES / 1024 / 1024} MB. Zip only the source folder.`,
    );
  }
  const bytes = await file.readBytes();
  try {
    // A name in another encoding gets U+FFFD, which the import reports.
    return await JSZip.loadAsync(bytes, {
      decodeFileName: (name) => new TextDecoder().decode(name as Uint8Array),
    });
  } catch (cause) {
    const isEncrypted = cause instanceof Error && cause.message.includes("Encrypted");
    const problem = isEncrypted
      ? "is protected by a password. Zip the files again without one"
      : "is damaged, or is not a zip file";
    throw new ImportError(`${file.name} ${problem}.`, { cause });
  }
}

/** Lists the files of a zip under their original names, which can contain "..". */
export async function listZipEntries(file: ImportEntry): Promise<ImportEntry[]> {
  const entries = Object.values((await loadZip(file)).files) as ZipObject[];
  return entries
    .filter((entry) => !entry.dir)
    .map((entry) => {
      const name = entry.unsafeOriginalName ?? entry.name;
      // JSZip reads the field as a signed integer.
      const sizeBytes = (entry._data.uncompressedSize ?? 0) >>> 0;
      const readBytes = (): Promise<Uint8Array> =>
        inflateEntry(entry, sizeBytes).catch((cause: unknown) => {
          throw new ImportError(`${file.name} is damaged: ${name} cannot be unpacked.`, { cause });
        });
      return { name, sizeBytes, readBytes };
    });
}
