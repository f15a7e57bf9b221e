import { validateEntryPath } from "../entryPath";
import {
  getBaseName,
  getFileStem,
  getParentPath,
  isPathWithin,
  listAncestorPaths,
  type TreeEntry,
} from "../fileTree";
import { findMainFile } from "../java/mainMethod";
import { MAX_FILE_BYTES, MAX_PROJECT_FILE_COUNT } from "../project";
import {
  type ImportedFile,
  type ImportEntry,
  ImportError,
  type ImportPlan,
  type IncomingFile,
} from "./importTypes";
import {
  createStandalonePathMapper,
  createZipPathMapper,
  hasUndecodedBytes,
  stripDirectory,
} from "./projectLayout";
import { MANIFEST_FILE_NAME, manifestSchema, type ProjectManifest } from "./projectManifest";
import { normalizeEntryPath, readEntries } from "./readEntries";
import { listZipEntries } from "./zipEntries";

const DEFAULT_PROJECT_NAME = "Imported project";

function normalizeEntries(entries: ImportEntry[]): ImportEntry[] {
  // A name that ends in a backslash is a directory that JSZip did not recognize.
  return entries
    .map((entry) => ({ ...entry, name: normalizeEntryPath(entry.name) }))
    .filter(({ name }) => !name.endsWith("/"));
}

/** Gives each file its path in the project, and refuses one whose path is invalid or a duplicate. */
function assignPaths(
  files: ImportedFile[],
  getProjectPath: (file: ImportedFile) => string,
): Pick<ImportPlan, "files" | "refused"> {
  const result: Pick<ImportPlan, "files" | "refused"> = { files: [], refused: [] };
  const treeEntries = new Map<string, Pick<TreeEntry, "kind" | "path">>();
  for (const file of files) {
    const path = getProjectPath(file);
    const reason = hasUndecodedBytes(path)
      ? "Its name is not UTF-8. Rename it, or zip it with another tool."
      : validateEntryPath(path, "file", [...treeEntries.values()]);
    if (reason) {
      result.refused.push({ path: file.path, reason });
      continue;
    }
    result.files.push({ ...file, path });
    treeEntries.set(path, { kind: "file", path });
    for (const directory of listAncestorPaths(path))
      treeEntries.set(directory, { kind: "directory", path: directory });
  }
  return result;
}

async function planExternalFiles(
  entries: ImportEntry[],
  sourceName: string,
  getPathMapper: (files: ImportedFile[]) => (file: ImportedFile) => string,
): Promise<Omit<ImportPlan, "name">> {
  const {
    files: readFiles,
    skipped,
    refused,
  } = await readEntries(entries, { sourceName, isFromOtherTool: true });
  const { files, refused: invalidPathFiles } = assignPaths(readFiles, getPathMapper(readFiles));
  const mainFile = findMainFile(files)?.path ?? "";
  return {
    javaVersion: null,
    mainFile,
    directories: [],
    files,
    skipped,
    refused: [...refused, ...invalidPathFiles],
  };
}

async function readManifest(entry: ImportEntry, zipName: string): Promise<ProjectManifest> {
  const message = `${MANIFEST_FILE_NAME} in ${zipName} is damaged, or comes from a newer version of the app.`;
  const bytes = await entry.readBytes(MAX_FILE_BYTES);
  if (!bytes) throw new ImportError(message);
  try {
    return manifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    throw new ImportError(message, { cause });
  }
}

async function planAppExport(
  entries: ImportEntry[],
  manifestEntry: ImportEntry,
  zipName: string,
): Promise<ImportPlan> {
  const { name, javaVersion, mainFile, directories } = await readManifest(manifestEntry, zipName);
  const sourceEntries = entries.filter((entry) => entry !== manifestEntry);
  const result = await readEntries(sourceEntries, { sourceName: zipName, isFromOtherTool: false });
  const { files, refused } = assignPaths(result.files, ({ path }) =>
    stripDirectory(path, getParentPath(manifestEntry.name)),
  );
  const isUsableDirectory = (path: string): boolean =>
    validateEntryPath(path, "directory", []) === null &&
    !files.some((file) => isPathWithin(path, file.path));
  return {
    name: name.trim() || DEFAULT_PROJECT_NAME,
    javaVersion,
    mainFile:
      (files.find(({ path }) => path === mainFile.normalize("NFC")) ?? findMainFile(files))?.path ??
      "",
    directories: directories.slice(0, MAX_PROJECT_FILE_COUNT).filter(isUsableDirectory),
    files,
    skipped: result.skipped,
    refused: [...result.refused, ...refused],
  };
}

async function planZip(zip: IncomingFile): Promise<ImportPlan> {
  const entries = normalizeEntries(await listZipEntries(zip));
  // An export that was unpacked and zipped again has its manifest inside one wrapper directory.
  const manifestEntry = entries.find(
    ({ name }) => getBaseName(name) === MANIFEST_FILE_NAME && listAncestorPaths(name).length <= 1,
  );
  if (manifestEntry) return planAppExport(entries, manifestEntry, zip.name);
  const name = zip.name.replace(/(?:-main|-master)?\.zip$/i, "").trim() || DEFAULT_PROJECT_NAME;
  return { ...(await planExternalFiles(entries, zip.name, createZipPathMapper)), name };
}

function convertToEntry({ name, sizeBytes, readBytes }: IncomingFile): ImportEntry {
  return {
    name,
    isSymbolicLink: false,
    readBytes: async (maxBytes) => (sizeBytes > maxBytes ? null : readBytes()),
  };
}

async function planStandaloneFiles(incomingFiles: IncomingFile[]): Promise<ImportPlan> {
  const plan = await planExternalFiles(
    normalizeEntries(incomingFiles.map(convertToEntry)),
    "Your selection",
    createStandalonePathMapper,
  );
  const namingPath = plan.mainFile || plan.files[0]?.path;
  return { ...plan, name: namingPath ? getFileStem(namingPath) : DEFAULT_PROJECT_NAME };
}

/** Plans the project for one zip or several standalone files. Stores nothing. */
export async function planImport(incomingFiles: IncomingFile[]): Promise<ImportPlan> {
  const zip = incomingFiles.find(({ name }) => /\.zip$/i.test(name));
  if (!zip) return planStandaloneFiles(incomingFiles);
  if (incomingFiles.length > 1)
    throw new ImportError(`Import ${zip.name} on its own, without other files.`);
  return planZip(zip);
}
