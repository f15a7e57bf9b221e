import type { Conflict } from "../../domain/sync/conflicts";
import {
  createSourceFile,
  createChangeStamp,
  deleteProject,
  replaceProject,
} from "../projects/projectActions";
import { getProject, loadProjectFiles } from "../projects/projectStore";
import { overwriteProject, ProjectSaveError } from "./localProjects";

export function keepOriginal({ copy }: Conflict): Promise<void> {
  return deleteProject(copy.id);
}

/** Moves the copy's files into the original, which keeps its name, notes and bookmarks. */
export async function keepCopy({ project, copy }: Conflict): Promise<void> {
  const copyFiles = await loadProjectFiles(copy.id);
  const originalFiles = await loadProjectFiles(project.id);
  const idsByPath = new Map(originalFiles.map((file) => [file.path, file.id]));
  const files = copyFiles.map((file) => {
    const id = idsByPath.get(file.path);
    return id ? { ...file, id, projectId: project.id } : createSourceFile(project.id, file);
  });
  const { javaVersion, mainFile, directories } = getProject(copy.id);
  const changes = { javaVersion, mainFile, directories, fileCount: files.length };
  await overwriteProject({ ...getProject(project.id), ...changes, ...createChangeStamp() }, files);
  await deleteProject(copy.id);
}

export async function keepBothVersions({ copy }: Conflict): Promise<void> {
  const project = { ...getProject(copy.id), conflictSourceId: undefined, ...createChangeStamp() };
  if (!(await replaceProject(project))) throw new ProjectSaveError();
}
