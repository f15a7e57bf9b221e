import {
  getParentPath,
  isPathWithin,
  listTreeEntries,
  rebasePath,
  type TreeEntry,
} from "../../domain/fileTree";
import { getRequiredFileName } from "../../domain/java/sourceFile";
import { createNewFileContent } from "../../domain/newFileContent";
import type { SourceFile } from "../../domain/project";
import { createSourceFile, updateProject } from "./projectActions";
import {
  fileDeletions,
  findLoadedFiles,
  findProject,
  getLoadedFiles,
  getProject,
} from "./projectStore";

export function getTreeEntries(projectId: string): TreeEntry[] {
  return listTreeEntries(
    findLoadedFiles(projectId) ?? [],
    findProject(projectId)?.directories ?? [],
  );
}

export function addFile(projectId: string, path: string): SourceFile {
  const files = getLoadedFiles(projectId);
  const file = createSourceFile(projectId, { path, content: createNewFileContent(path, files) });
  updateProject(projectId, {}, [...files, file]);
  return file;
}

export function addDirectory(projectId: string, path: string): void {
  updateProject(projectId, { directories: [...getProject(projectId).directories, path] });
}

/** Renames or moves a file, or a directory with everything in it. */
export function moveEntry(projectId: string, oldPath: string, newPath: string): void {
  if (newPath === oldPath) return;
  const { mainFile, directories } = getProject(projectId);
  const updatedAt = new Date().toISOString();
  const getNewPath = (path: string): string => rebasePath(path, oldPath, newPath);
  const files = getLoadedFiles(projectId).map((file) =>
    isPathWithin(file.path, oldPath) ? { ...file, path: getNewPath(file.path), updatedAt } : file,
  );
  const newMainFile = getNewPath(mainFile).endsWith(".java") ? getNewPath(mainFile) : "";
  updateProject(
    projectId,
    { mainFile: newMainFile, directories: directories.map(getNewPath) },
    files,
  );
}

/** Deletes a file, or a directory with everything in it. The parent directory stays. */
export async function deleteEntry(projectId: string, path: string): Promise<void> {
  const { mainFile, directories } = getProject(projectId);
  const files = getLoadedFiles(projectId);
  const remainingDirectories = new Set([...directories, getParentPath(path)]);
  updateProject(
    projectId,
    {
      mainFile: isPathWithin(mainFile, path) ? "" : mainFile,
      directories: [...remainingDirectories].filter(
        (other) => other !== "" && !isPathWithin(other, path),
      ),
    },
    files.filter((file) => !isPathWithin(file.path, path)),
  );
  await fileDeletions.emit(files.filter((file) => isPathWithin(file.path, path)));
}

/** Names Quick Run's only file after its class, so that pasted code compiles. */
export function matchQuickRunFileName(projectId: string): void {
  const [file] = getLoadedFiles(projectId);
  if (file && getProject(projectId).kind === "quickRun") {
    moveEntry(projectId, file.path, getRequiredFileName(file.content));
  }
}
