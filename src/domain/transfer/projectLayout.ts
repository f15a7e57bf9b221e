import { getParentPath, isPathWithin } from "../fileTree";
import { getPackageName } from "../java/sourceFile";
import type { FileContent } from "../project";

const SOURCE_DIRECTORY_SUFFIX = /(?:^|\/)src(?:\/main\/java|\/main|\/java)?$/;

function findCommonDirectory(directories: string[]): string {
  let commonDirectory = directories[0] ?? "";
  for (const directory of directories) {
    while (commonDirectory !== "" && !isPathWithin(directory, commonDirectory)) {
      commonDirectory = getParentPath(commonDirectory);
    }
  }
  return commonDirectory;
}

/** The file's directory without the part that its package declaration spells. */
function getSourceRoot({ path, content }: FileContent): string {
  const directory = getParentPath(path);
  const packageDirectory = getPackageName(content).replaceAll(".", "/");
  if (directory === packageDirectory) return "";
  return directory.endsWith(`/${packageDirectory}`)
    ? directory.slice(0, -packageDirectory.length - 1)
    : directory;
}

/** Returns `path` relative to the first of `directories` that contains it. */
export function stripDirectory(path: string, ...directories: string[]): string {
  const directory = directories.find(
    (candidate) => candidate === "" || isPathWithin(path, candidate),
  );
  return directory ? path.slice(directory.length + 1) : path;
}

/**
 * Returns the function that maps a path in the zip to its path in the project. Sources become
 * relative to their source root. Text files become relative to the directory that the program was
 * run from, so that the paths in its code still resolve.
 */
export function createPathMapper(files: FileContent[]): (file: FileContent) => string {
  const sourceRoot = findCommonDirectory(
    files.filter(({ path }) => path.endsWith(".java")).map(getSourceRoot),
  );
  const workingDirectory = sourceRoot.replace(SOURCE_DIRECTORY_SUFFIX, "");
  const resourceDirectory = [workingDirectory, "src/main/resources"].filter(Boolean).join("/");
  const wrapperDirectory = findCommonDirectory(files.map(({ path }) => getParentPath(path)));
  return ({ path }) =>
    path.endsWith(".java")
      ? stripDirectory(path, sourceRoot)
      : stripDirectory(path, resourceDirectory, workingDirectory, wrapperDirectory);
}
