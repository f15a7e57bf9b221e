import { getBaseName, getParentPath, joinPaths, listAncestorPaths } from "../fileTree";
import { maskCommentsAndLiterals } from "../java/mask";
import type { ExcludedFile } from "./importTypes";

const BUILD_DIRECTORY_NAMES = new Set(["bin", "build", "out", "target", "dist"]);
const TOOL_DIRECTORY_NAMES = new Set(["nbproject", "node_modules", "gradle"]);
const TEST_LIBRARY_IMPORT =
  /\bimport\s+(?:static\s+)?(?:org\.junit|junit\.framework|org\.testng)\b/;

const TOOL_DIRECTORY_REASON = "Settings and history of other tools.";
export const TEST_SOURCE_REASON = "Tests that need JUnit, which is not available here.";

function isInsideSourceDirectory(path: string): boolean {
  return /(?:^|\/)src\//.test(path);
}

function getDirectorySkipReason(directory: string, allDirectories: Set<string>): string | null {
  const name = getBaseName(directory);
  if (name.startsWith(".")) return TOOL_DIRECTORY_REASON;
  // Anywhere else, a directory of such a name can be a package.
  const sourceSibling = joinPaths(getParentPath(directory), "src");
  if (isInsideSourceDirectory(directory) || !allDirectories.has(sourceSibling)) return null;
  if (BUILD_DIRECTORY_NAMES.has(name)) return "Build output.";
  return TOOL_DIRECTORY_NAMES.has(name) ? TOOL_DIRECTORY_REASON : null;
}

/** Returns why no project can hold the file at `path`, or null. */
export function findUnsupportedFileExclusion(path: string): ExcludedFile | null {
  const macDirectory = /^(?:.*\/)?__MACOSX\//.exec(path)?.[0];
  if (macDirectory || getBaseName(path).startsWith("._")) {
    return { path: macDirectory ?? path, reason: "Added by macOS." };
  }
  if (path.endsWith(".class"))
    return { path, reason: "Compiled classes. Run compiles the source again." };
  return /\.(?:java|txt)$/.test(path) ? null : { path, reason: "Not .java or .txt files." };
}

/** Returns the directory or file to exclude from a project from another tool, or null. */
export function findToolExclusion(path: string, allDirectories: Set<string>): ExcludedFile | null {
  for (const directory of listAncestorPaths(path)) {
    const reason = getDirectorySkipReason(directory, allDirectories);
    if (reason) return { path: `${directory}/`, reason };
  }
  return getBaseName(path) === "module-info.java"
    ? { path, reason: "Programs run without modules here." }
    : null;
}

export function needsTestLibrary(source: string): boolean {
  return /junit|testng/.test(source) && TEST_LIBRARY_IMPORT.test(maskCommentsAndLiterals(source));
}
