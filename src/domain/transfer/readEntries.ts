import { listAncestorPaths } from "../fileTree";
import { MAX_PROJECT_BYTES, MAX_PROJECT_FILE_COUNT } from "../project";
import { countUtf8Bytes } from "../utf8";
import {
  createSizeLimitError,
  type ExcludedFile,
  type ImportedFile,
  type ImportEntry,
  ImportError,
  type ImportPlan,
} from "./importTypes";
import {
  findToolExclusion,
  findUnsupportedFileExclusion,
  needsTestLibrary,
  TEST_SOURCE_REASON,
} from "./skipRules";
import { decodeSourceText, MAX_ENCODED_FILE_BYTES, OVERSIZED_REASON } from "./sourceText";

// Tests and refused files are read but not kept, so reading may exceed the limits by this factor.
const READ_LIMIT_FACTOR = 3;
const ESCAPING_PATH = /^\/|^[a-z]:|(?:^|\/)\.\.(?:\/|$)/i;
const TEST_DIRECTORY = /^(?:.*\/)?src\/test\//;

type ReadResult = Pick<ImportPlan, "files" | "skipped" | "refused">;

type ReadOptions = {
  /** Names the import in error messages. */
  sourceName: string;
  /** False for this app's own export, in which every source file belongs to the project. */
  isFromOtherTool: boolean;
};

/** Uses "/" as the separator, drops "." segments, and puts a known extension in lower case. */
export function normalizeEntryPath(name: string): string {
  // macOS stores names decomposed, and javac compares them with composed class and package names.
  return name
    .normalize("NFC")
    .split(/[\\/]+/)
    .filter((segment) => segment !== ".")
    .join("/")
    .replace(/\.(?:java|txt|class)$/i, (extension) => extension.toLowerCase());
}

function assertFileCount(sourceName: string, fileCount: number, maxFileCount: number): void {
  if (fileCount <= maxFileCount) return;
  throw new ImportError(
    `${sourceName} has more than ${MAX_PROJECT_FILE_COUNT} source and text files, the limit for a project.`,
  );
}

/** Classifies the entries by path and file type, without reading any. */
function selectEntries(
  entries: ImportEntry[],
  isFromOtherTool: boolean,
): Omit<ReadResult, "files"> & { selectedEntries: ImportEntry[] } {
  const directories = new Set(entries.flatMap(({ name }) => listAncestorPaths(name)));
  const skippedByPath = new Map<string, ExcludedFile>();
  const refused: ExcludedFile[] = [];
  const selectedEntries: ImportEntry[] = [];
  for (const entry of entries) {
    const path = entry.name;
    const exclusion =
      (isFromOtherTool ? findToolExclusion(path, directories) : null) ??
      findUnsupportedFileExclusion(path);
    if (ESCAPING_PATH.test(path))
      refused.push({ path, reason: "Its path leads outside the project." });
    else if (exclusion) skippedByPath.set(exclusion.path, exclusion);
    else if (entry.isSymbolicLink)
      refused.push({ path, reason: "A link to another file, with no text of its own." });
    else selectedEntries.push(entry);
  }
  return { selectedEntries, refused, skipped: [...skippedByPath.values()] };
}

/** Includes the helpers and data that share a test's src/test directory. */
function findTestFiles(files: ImportedFile[]): Set<ImportedFile> {
  const tests = files.filter(
    ({ path, content }) => path.endsWith(".java") && needsTestLibrary(content),
  );
  const testDirectories = [
    ...new Set(tests.flatMap(({ path }) => TEST_DIRECTORY.exec(path) ?? [])),
  ];
  return new Set([
    ...tests,
    ...files.filter(({ path }) => testDirectories.some((directory) => path.startsWith(directory))),
  ]);
}

/** Reads the entries that belong in a project. Their names must be normalized. */
export async function readEntries(
  entries: ImportEntry[],
  { sourceName, isFromOtherTool }: ReadOptions,
): Promise<ReadResult> {
  const { selectedEntries, skipped, refused } = selectEntries(entries, isFromOtherTool);
  assertFileCount(sourceName, selectedEntries.length, MAX_PROJECT_FILE_COUNT * READ_LIMIT_FACTOR);

  const decodedFiles: ImportedFile[] = [];
  let readByteCount = 0;
  for (const { name: path, readBytes } of selectedEntries) {
    const bytes = await readBytes(MAX_ENCODED_FILE_BYTES);
    readByteCount += bytes?.length ?? 0;
    if (readByteCount > MAX_PROJECT_BYTES * READ_LIMIT_FACTOR)
      throw createSizeLimitError(sourceName);
    const text = bytes ? decodeSourceText(bytes) : { reason: OVERSIZED_REASON };
    if ("reason" in text) refused.push({ path, reason: text.reason });
    else decodedFiles.push({ path, ...text });
  }

  const testFiles = isFromOtherTool ? findTestFiles(decodedFiles) : new Set<ImportedFile>();
  for (const { path } of testFiles) skipped.push({ path, reason: TEST_SOURCE_REASON });
  const files = decodedFiles.filter((file) => !testFiles.has(file));
  const sizeBytes = files.reduce((total, file) => total + countUtf8Bytes(file.content), 0);
  assertFileCount(sourceName, files.length, MAX_PROJECT_FILE_COUNT);
  if (sizeBytes > MAX_PROJECT_BYTES) throw createSizeLimitError(sourceName);
  return { files, skipped, refused };
}
