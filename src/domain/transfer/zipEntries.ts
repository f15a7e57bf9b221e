import JSZip from "jszip";

import {
  createSizeLimitError,
  type ImportEntry,
  ImportError,
  type IncomingFile,
} from "./importTypes";

const MAX_ZIP_BYTES = 50 * 1024 * 1024;
// Counts oversized entries too, so that many of them cannot make the import slow.
const MAX_INFLATED_BYTES = 32 * 1024 * 1024;
// The format allows 65,535 bytes, and listing a path's ancestors is quadratic in its length.
const MAX_ENTRY_NAME_LENGTH = 1024;

const FILE_TYPE_MASK = 0o170000;
const SYMBOLIC_LINK_FILE_TYPE = 0o120000;

// `internalStream` is documented, but JSZip's types omit it.
type ZipObject = JSZip.JSZipObject & {
  internalStream: (type: "uint8array") => JSZip.JSZipStreamHelper<Uint8Array>;
};

/** `bytes` is null if inflation stopped at the limit. */
type InflateResult = { bytes: Uint8Array | null; inflatedByteCount: number };

/** Stops after the block of compressed input whose output exceeds `maxBytes`. */
function inflateEntry(entry: ZipObject, maxBytes: number): Promise<InflateResult> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream("uint8array");
    let inflatedByteCount = 0;
    stream.on("data", (chunk) => {
      inflatedByteCount += chunk.length;
      if (inflatedByteCount <= maxBytes) return;
      stream.pause();
      // The rest of the current block still arrives, synchronously, and must be counted.
      queueMicrotask(() => resolve({ bytes: null, inflatedByteCount }));
    });
    stream.accumulate().then((bytes) => resolve({ bytes, inflatedByteCount }), reject);
  });
}

/**
 * JSZip checks CRC-32 only on load and for every entry, which would inflate a zip bomb in full, so
 * `entry` is checked in a zip of its own. JSZip copies the data and the stored CRC-32 when the
 * compression method is unchanged, and does not expose the method, so both are tried.
 */
async function verifyChecksum(entry: ZipObject): Promise<void> {
  const zip = new JSZip();
  zip.files = { entry };
  for (const compression of ["STORE", "DEFLATE"] as const) {
    const bytes = await zip.generateAsync({ type: "uint8array", compression });
    await JSZip.loadAsync(bytes, { checkCRC32: true });
  }
}

function describeLoadError(error: unknown): string {
  const message = error instanceof Error ? error.message : "";
  if (message.includes("Encrypted"))
    return "is protected by a password. Zip the files again without one";
  if (message.includes("compression"))
    return "uses an unusual compression method. Zip the files again with the default settings";
  return "is damaged, or is not a zip file";
}

async function loadZipObjects(file: IncomingFile): Promise<ZipObject[]> {
  if (file.sizeBytes > MAX_ZIP_BYTES) {
    throw new ImportError(
      `${file.name} is larger than ${MAX_ZIP_BYTES / 1024 / 1024} MB. Zip only the source folder.`,
    );
  }
  const bytes = await file.readBytes();
  // `zip.files` is keyed by the resolved name, so "../Main.java" or a second "Main.java" would
  // replace "Main.java" silently. The proxy receives every entry.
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

function getOriginalName(entry: ZipObject, zipName: string): string {
  const name = entry.unsafeOriginalName ?? entry.name;
  if (name.length <= MAX_ENTRY_NAME_LENGTH) return name;
  throw new ImportError(
    `${zipName} has a path longer than ${MAX_ENTRY_NAME_LENGTH} characters: ${name.slice(0, 40)}…`,
  );
}

/** Lists the files of a zip under their original names, which can repeat and contain "..". */
export async function listZipEntries(file: IncomingFile): Promise<ImportEntry[]> {
  let totalByteCount = 0;

  async function readEntry(entry: ZipObject, maxBytes: number): Promise<Uint8Array | null> {
    if (totalByteCount > MAX_INFLATED_BYTES) throw createSizeLimitError(file.name);
    try {
      const { bytes, inflatedByteCount } = await inflateEntry(entry, maxBytes);
      totalByteCount += inflatedByteCount;
      if (bytes) await verifyChecksum(entry);
      return bytes;
    } catch (cause) {
      throw new ImportError(`${file.name} is damaged: ${entry.name} cannot be unpacked.`, {
        cause,
      });
    }
  }

  return (await loadZipObjects(file))
    .filter((entry) => !entry.dir)
    .map((entry) => ({
      name: getOriginalName(entry, file.name),
      isSymbolicLink: (Number(entry.unixPermissions) & FILE_TYPE_MASK) === SYMBOLIC_LINK_FILE_TYPE,
      readBytes: (maxBytes) => readEntry(entry, maxBytes),
    }));
}
