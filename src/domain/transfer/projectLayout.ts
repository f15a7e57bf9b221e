import { getParentPath, isPathWithin, joinPaths } from "../fileTree";
import { getPackageName, getRequiredFileName, getRequiredPath } from "../java/sourceFile";
import { validateNewFileName } from "../newFileContent";
import type { FileContent } from "../project";

type PathMapper = (file: FileContent) => string;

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

/** The file's directory without the segments of its declared package. */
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
function createLayoutMapper(files: FileContent[]): PathMapper {
  const sourceRoot = findCommonDirectory(
    files.filter(({ path }) => path.endsWith(".java")).map(getSourceRoot),
  );
  const workingDirectory = sourceRoot.replace(SOURCE_DIRECTORY_SUFFIX, "");
  const resourceDirectory = joinPaths(workingDirectory, "src/main/resources");
  const wrapperDirectory = findCommonDirectory(files.map(({ path }) => getParentPath(path)));
  return ({ path }) =>
    path.endsWith(".java")
      ? stripDirectory(path, sourceRoot)
      : stripDirectory(path, resourceDirectory, workingDirectory, wrapperDirectory);
}

/** Maps a file to `getPreferredPath`, or to `getOriginalPath` if that collides with another file. */
function createCollisionFreeMapper(
  files: FileContent[],
  getPreferredPath: PathMapper,
  getOriginalPath: PathMapper,
): PathMapper {
  const preferredPaths = files.map(getPreferredPath);
  return (file) => {
    const path = getPreferredPath(file);
    const isUnique = preferredPaths.indexOf(path) === preferredPaths.lastIndexOf(path);
    return isUnique ? path : getOriginalPath(file);
  };
}

export function hasUndecodedBytes(path: string): boolean {
  return path.includes("\uFFFD");
}

/** Windows writes names in a code page that the zip does not identify. A source's content gives its name. */
export function createZipPathMapper(files: FileContent[]): PathMapper {
  const getLayoutPath = createLayoutMapper(files);
  const getPreferredPath: PathMapper = (file) => {
    const path = getLayoutPath(file);
    return hasUndecodedBytes(path) && path.endsWith(".java") ? getRequiredPath(file.content) : path;
  };
  return createCollisionFreeMapper(files, getPreferredPath, getLayoutPath);
}

/** A download such as "Main (1).java" gets the name that its class requires. */
export function createStandalonePathMapper(files: FileContent[]): PathMapper {
  const getPreferredPath: PathMapper = ({ path, content }) =>
    path === "package-info.java" || validateNewFileName(path) === null
      ? path
      : getRequiredFileName(content);
  return createCollisionFreeMapper(files, getPreferredPath, ({ path }) => path);
}
