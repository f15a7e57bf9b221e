import isEqual from "fast-deep-equal";

import type { Project, SourceFile } from "../../domain/project";
import type { ProjectSnapshot } from "../../domain/sync/manifest";
import type { LocalProjects } from "../../domain/sync/syncContext";
import {
  deleteProject,
  insertProject,
  replaceProject,
  updateProject,
} from "../projects/projectActions";
import {
  fileDeletions,
  findProject,
  getLoadedFiles,
  listProjects,
  loadProjectFiles,
} from "../projects/projectStore";

export class ProjectSaveError extends Error {
  constructor() {
    super("a project has changes that could not be saved");
    this.name = "ProjectSaveError";
  }
}

/** Replaces a loaded project at once, writes the files that differ and publishes the deletions. */
export async function overwriteProject(
  project: Project,
  files: readonly SourceFile[],
): Promise<void> {
  const oldFiles = getLoadedFiles(project.id);
  const oldFilesById = new Map(oldFiles.map((file) => [file.id, file]));
  const newFiles = files.map((file) => {
    const oldFile = oldFilesById.get(file.id);
    return oldFile && isEqual(oldFile, file) ? oldFile : file;
  });
  const newIds = new Set(files.map((file) => file.id));
  const deletedFiles = oldFiles.filter((file) => !newIds.has(file.id));
  const [isSaved] = await Promise.all([
    replaceProject(project, newFiles),
    deletedFiles.length > 0 && fileDeletions.emit(deletedFiles),
  ]);
  if (!isSaved) throw new ProjectSaveError();
}

function getSnapshot(projectId: string): ProjectSnapshot | null {
  const project = findProject(projectId);
  return project ? { project, files: getLoadedFiles(projectId) } : null;
}

export const localProjects: LocalProjects = {
  listProjects,
  getSnapshot,

  async loadFiles(projectId) {
    if (findProject(projectId)) await loadProjectFiles(projectId);
  },

  async applyUpdate({ projectId, expected, merged, conflictCopy }) {
    if (!isEqual(getSnapshot(projectId), expected)) return false;
    if (merged && expected) await overwriteProject(merged.project, merged.files);
    else if (merged) await insertProject(merged.project, [...merged.files]);
    else if (expected) await deleteProject(projectId);
    // If this step fails, the next sync finds the same conflict and creates the copy then.
    if (conflictCopy) await insertProject(conflictCopy.project, [...conflictCopy.files]);
    return true;
  },

  renameProject: async (projectId, name) => updateProject(projectId, { name }),
};
