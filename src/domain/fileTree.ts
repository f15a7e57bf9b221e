import type { FileContent } from "./project";

export type TreeEntry = {
  kind: "file" | "directory";
  path: string;
  name: string;
  /** Zero at the project root. */
  depth: number;
};

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** Returns an empty string for an entry at the project root. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf("/")));
}

/** Returns the base name without its extension: "shop/Item.java" gives "Item". */
export function getFileStem(path: string): string {
  return getBaseName(path).replace(/\.[^.]*$/, "");
}

/** `parentPath` is empty for the project root. */
export function joinPaths(parentPath: string, relativePath: string): string {
  return parentPath === "" ? relativePath : `${parentPath}/${relativePath}`;
}

/** Reports whether `path` is `ancestorPath` or lies inside it. */
export function isPathWithin(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

/** Returns `path` as it is after the file or directory `oldPath` moves to `newPath`. */
export function rebasePath(path: string, oldPath: string, newPath: string): string {
  return isPathWithin(path, oldPath) ? newPath + path.slice(oldPath.length) : path;
}

export function listAncestorPaths(path: string): string[] {
  const parentPath = getParentPath(path);
  return parentPath === "" ? [] : [...listAncestorPaths(parentPath), parentPath];
}

/** Lists every file and directory in display order: a directory's files, then its directories. */
export function listTreeEntries(
  files: readonly Pick<FileContent, "path">[],
  directories: readonly string[],
): TreeEntry[] {
  const filePaths = files.map((file) => file.path).sort();
  const impliedDirectories = [...filePaths, ...directories].flatMap(listAncestorPaths);
  const directoryPaths = [...new Set([...directories, ...impliedDirectories])].sort();

  function listChildren(parentPath: string, depth: number): TreeEntry[] {
    const isChild = (path: string): boolean => getParentPath(path) === parentPath;
    const createEntry = (kind: TreeEntry["kind"], path: string): TreeEntry => ({
      kind,
      path,
      name: getBaseName(path),
      depth,
    });
    return [
      ...filePaths.filter(isChild).map((path) => createEntry("file", path)),
      ...directoryPaths
        .filter(isChild)
        .flatMap((path) => [createEntry("directory", path), ...listChildren(path, depth + 1)]),
    ];
  }
  return listChildren("", 0);
}
