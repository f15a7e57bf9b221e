import type { Project, SourceFile } from "../project";
import { appendNameSuffix, createUniqueProjectName, normalizeName } from "../projectName";
import type { ProjectSnapshot } from "./manifest";

const CONFLICT_COPY_SUFFIX = " (other device)";

export type Conflict = { project: Project; copy: Project };

/** A path whose content differs. A side is undefined if it has no file at `path`. */
export type FileDifference = { path: string; content?: string; copyContent?: string };

/** Turns the remote side of a conflict into a separate project that refers to the original. */
export function createConflictCopy(
  { project, files }: ProjectSnapshot,
  createId: () => string,
): ProjectSnapshot {
  const id = createId();
  const name = appendNameSuffix(project.name, CONFLICT_COPY_SUFFIX);
  return {
    project: { ...project, id, name, conflictSourceId: project.id },
    files: files.map((file) => ({ ...file, id: createId(), projectId: id })),
  };
}

/** A conflict lasts until either project is deleted or the copy's `conflictSourceId` is cleared. */
export function findConflicts(projects: readonly Project[]): Conflict[] {
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  return projects.flatMap((copy) => {
    const project = copy.conflictSourceId && projectsById.get(copy.conflictSourceId);
    return project ? [{ project, copy }] : [];
  });
}

export function findFileDifferences(
  files: readonly SourceFile[],
  copyFiles: readonly SourceFile[],
): FileDifference[] {
  const contents = new Map(files.map((file) => [file.path, file.content]));
  const copyContents = new Map(copyFiles.map((file) => [file.path, file.content]));
  return [...new Set([...contents.keys(), ...copyContents.keys()])]
    .sort()
    .map((path) => ({ path, content: contents.get(path), copyContent: copyContents.get(path) }))
    .filter(({ content, copyContent }) => content !== copyContent);
}

/**
 * Returns new names for projects that share a name. The oldest keeps it, with ties broken by id,
 * so that every device renames the same projects.
 */
export function resolveDuplicateNames(
  projects: readonly Project[],
): Pick<Project, "id" | "name">[] {
  const usedNames = projects.map((project) => project.name);
  const keptNames = new Set<string>();
  const renames = [];
  const oldestFirst = [...projects].sort((first, second) =>
    first.createdAt + first.id < second.createdAt + second.id ? -1 : 1,
  );
  for (const { id, name } of oldestFirst) {
    if (keptNames.has(normalizeName(name))) {
      const newName = createUniqueProjectName(name, usedNames);
      usedNames.push(newName);
      renames.push({ id, name: newName });
    }
    keptNames.add(normalizeName(name));
  }
  return renames;
}
