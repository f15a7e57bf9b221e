import { buf as computeCrc32 } from "crc-32";
import JSZip from "jszip";

import { type ImportEntry, ImportError } from "./importTypes";

const MAX_ZIP_BYTES = 50 * 1024 * 1024;
// The format allows 65,535 bytes, and listing a path's ancestors is quadratic in its length.
const MAX_ENTRY_NAME_LENGTH = 1024;

const FILE_TYPE_MASK = 0o170000;
const SYMBOLIC_LINK_FILE_TYPE = 0o120000;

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

function describeLoadError(error: unknown): string {
  const message = error instanceof Error ? error.message : "";
  if (message.includes("Encrypted"))
    return "is protected by a password. Zip the files again without one";
  if (message.includes("compression"))
    return "uses an unusual compression method. Zip the files again with the default settings";
  return "is damaged, or is not a zip file";
}

async function loadZipObjects(file: ImportEntry): Promise<ZipObject[]> {
  if (file.sizeBytes > MAX_ZIP_BYTES) {
    throw new ImportError(
      `${file.name} is larger than ${MAX_ZIP_BYTES / 1024 / 1024} MB. Zip only the source folder.`,
    );
  }
  const bytes = await file.readBytes();
  // `zip.files` is keyed by the resolved name, so "../Main.java" or a second "Main.java" would
  // replace "Main.java" unnoticed. The proxy receives every entry.
  const entries: ZipObject[] = [];
  const zip = new JSZip();
  zip.files = new Proxy(zip.files, {
    set(files, name, entry: ZipObject) {
      entries.push(entry);
      return Reflect.set(files, name, entry);
    },
  });
  try {
    // A name in another encoding gets U+FFFD, which the import reports.
    await zip.loadAsync(bytes, {
      decodeFileName: (name) => new TextDecoder().decode(name as Uint8Array),
    });
  } catch (cause) {
    throw new ImportError(`${file.name} ${describeLoadError(cause)}.`, { cause });
  }
  return entries;
}

function createImportEntry(entry: ZipObject, zipName: string): ImportEntry {
  const name = entry.unsafeOriginalName ?? entry.name;
  if (name.length > MAX_ENTRY_NAME_LENGTH) {
    throw new ImportError(
      `${zipName} has a path longer than ${MAX_ENTRY_NAME_LENGTH} characters: ${name.slice(0, 40)}…`,
    );
  }
  // JSZip reads the field as a signed integer.
  const sizeBytes = (entry._data.uncompressedSize ?? 0) >>> 0;
  return {
    name,
    sizeBytes,
    isSymbolicLink: (Number(entry.unixPermissions) & FILE_TYPE_MASK) === SYMBOLIC_LINK_FILE_TYPE,
    readBytes: () =>
      inflateEntry(entry, sizeBytes).catch((cause: unknown) => {
        throw new ImportError(`${zipName} is damaged: ${name} cannot be unpacked.`, { cause });
      }),
  };
}

/** Lists the files of a zip under their original names, which can repeat and contain "..". */
export async function listZipEntries(file: ImportEntry): Promise<ImportEntry[]> {
  const entries = await loadZipObjects(file);
  return entries.filter((entry) => !entry.dir).map((entry) => createImportEntry(entry, file.name));
}
