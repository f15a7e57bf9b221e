import { getBaseName, isPathWithin, listAncestorPaths, type TreeEntry } from "./fileTree";
import { countUtf8Bytes } from "./utf8";

const MAX_PATH_BYTES = 255;

// Characters that common file systems reject, so that an exported project unpacks anywhere.
const FORBIDDEN_CHARACTER = /[\\:*?"<>|\p{Cc}]/u;

function validateSyntax(path: string, kind: TreeEntry["kind"]): string | null {
  if (path === "" || path.endsWith("/")) return "Enter a name.";
  if (countUtf8Bytes(path) > MAX_PATH_BYTES) return "This name is too long.";
  if (FORBIDDEN_CHARACTER.test(path)) return 'A name cannot contain \\ : * ? " < > or |.';
  if (path.split("/").some((segment) => /^\.*$/.test(segment.trim()))) {
    return "Each part between slashes needs a name.";
  }
  if (kind === "file" && !/.\.(java|txt)$/.test(getBaseName(path))) {
    return "End the name with .java or .txt.";
  }
  return null;
}

/**
 * Returns the message for the user, or null when a file or directory can be created at `path`.
 * `currentPath` is the path of the entry that is being renamed.
 */
export function validateEntryPath(
  path: string,
  kind: TreeEntry["kind"],
  entries: readonly Pick<TreeEntry, "kind" | "path">[],
  currentPath?: string,
): string | null {
  if (path === currentPath) return null;
  const syntaxError = validateSyntax(path, kind);
  if (syntaxError) return syntaxError;
  if (kind === "directory" && currentPath !== undefined && isPathWithin(path, currentPath)) {
    return "A folder cannot move into itself.";
  }

  const ancestorPaths = listAncestorPaths(path).map((ancestorPath) => ancestorPath.toLowerCase());
  for (const entry of entries) {
    if (entry.path === currentPath) continue;
    const entryPath = entry.path.toLowerCase();
    if (entryPath === path.toLowerCase()) return `${entry.path} already exists.`;
    if (entry.kind === "file" && ancestorPaths.includes(entryPath)) {
      return `${entry.path} is a file, not a folder.`;
    }
  }
  return null;
}
