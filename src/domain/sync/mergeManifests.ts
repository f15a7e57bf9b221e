import isEqual from "fast-deep-equal";

import type { ProjectSettings } from "../project";
import { type FileEntry, getLiveFiles, type Manifest, type ProjectEntry } from "./manifest";

type Side = "local" | "remote";

/** The two sides of a three-way merge and their common ancestor, if one is known. */
type MergeInput<T> = { base: T | undefined; local: T; remote: T };

export type MergeResult = {
  merged: Manifest;
  /** Set when the sides' file contents conflict. `merged` has the local content and this the remote. */
  conflictCopy: Manifest | null;
};

/** Takes the side that changed `key`, or `preferredSide` if both did. */
function mergeField<T, K extends keyof T>(input: MergeInput<T>, key: K, preferredSide: Side): T[K] {
  const { base, local, remote } = input;
  if (base && local[key] === base[key]) return remote[key];
  if (base && remote[key] === base[key]) return local[key];
  return input[preferredSide][key];
}

function mergeDirectories({ base, local, remote }: MergeInput<ProjectSettings>): string[] {
  if (isEqual(local.directories, base?.directories)) return remote.directories;
  const removedPaths = new Set(
    base?.directories.filter(
      (path) => !local.directories.includes(path) || !remote.directories.includes(path),
    ),
  );
  const paths = new Set([...local.directories, ...remote.directories]);
  return [...paths].filter((path) => !removedPaths.has(path));
}

export function mergeSettings(
  input: MergeInput<ProjectSettings>,
  preferredSide: Side,
): ProjectSettings {
  return {
    name: mergeField(input, "name", preferredSide),
    javaVersion: mergeField(input, "javaVersion", preferredSide),
    mainFile: mergeField(input, "mainFile", preferredSide),
    directories: mergeDirectories(input),
  };
}

function mergeProjectEntry(input: MergeInput<ProjectEntry>, lastWriter: Side): ProjectEntry {
  return {
    ...mergeSettings(input, lastWriter),
    conflictSourceId: mergeField(input, "conflictSourceId", lastWriter),
    createdAt: mergeField(input, "createdAt", lastWriter),
    updatedAt: mergeField(input, "updatedAt", lastWriter),
    changeId: mergeField(input, "changeId", lastWriter),
  };
}

function mergeFileEntry(
  { base, local, remote }: MergeInput<FileEntry | null | undefined>,
  lastWriter: Side,
  contentWinner: Side,
): FileEntry | null {
  // A side that does not list the file has not deleted it.
  if (local === undefined || remote === undefined) return local ?? remote ?? null;
  if (isEqual(local, base)) return remote;
  if (isEqual(remote, base)) return local;
  // Both sides changed the file. An edit takes precedence over a deletion.
  if (local === null || remote === null) return local ?? remote;
  const input = { base: base ?? undefined, local, remote };
  return {
    path: mergeField(input, "path", lastWriter),
    lineEnding: mergeField(input, "lineEnding", lastWriter),
    hasBom: mergeField(input, "hasBom", lastWriter),
    updatedAt: mergeField(input, "updatedAt", contentWinner),
    contentHash: mergeField(input, "contentHash", contentWinner),
  };
}

function mergeFiles(
  input: MergeInput<Manifest>,
  lastWriter: Side,
  contentWinner: Side,
): Manifest["files"] {
  const { base, local, remote } = input;
  const files: Manifest["files"] = {};
  for (const id of Object.keys({ ...local.files, ...remote.files })) {
    const entries = { base: base?.files[id], local: local.files[id], remote: remote.files[id] };
    files[id] = mergeFileEntry(entries, lastWriter, contentWinner);
  }

  const hashesByPath = new Map<string, string>();
  for (const [id, { path, contentHash }] of getLiveFiles(files)) {
    const otherHash = hashesByPath.get(path.toLowerCase());
    if (otherHash === contentHash) files[id] = null;
    // The sides put different files at one path, so they cannot be combined.
    else if (otherHash) return { ...createTombstones(files), ...input[contentWinner].files };
    hashesByPath.set(path.toLowerCase(), contentHash);
  }
  return files;
}

function createTombstones(files: Manifest["files"]): Manifest["files"] {
  return Object.fromEntries(Object.keys(files).map((id) => [id, null]));
}

/** Returns the path that the main file of `side` has in the merged `files`. */
function findMergedMainPath(side: Manifest, files: Manifest["files"]): string | undefined {
  const [id] =
    getLiveFiles(side.files).find(([, { path }]) => path === side.project?.mainFile) ?? [];
  return id && files[id]?.path;
}

/**
 * One side can rename or delete the file that the other sets as `mainFile`. Follows the rename, or
 * else falls back to the other side's main file, so that the result is "" or a path in `files`.
 */
function resolveMainFile(
  mainFile: string,
  { local, remote }: MergeInput<Manifest>,
  files: Manifest["files"],
): string {
  const [preferredSide, otherSide] =
    local.project?.mainFile === mainFile ? [local, remote] : [remote, local];
  const candidates = [
    findMergedMainPath(preferredSide, files),
    mainFile,
    findMergedMainPath(otherSide, files),
  ];
  const hashesByPath = getHashesByPath(files);
  return candidates.find((path) => path?.endsWith(".java") && path in hashesByPath) ?? "";
}

function getHashesByPath(files: Manifest["files"]): Record<string, string> {
  return Object.fromEntries(getLiveFiles(files).map(([, file]) => [file.path, file.contentHash]));
}

/**
 * Merges two states of a project. Timestamps decide only between two changes to the same name or
 * setting, so a wrong clock cannot discard file content.
 */
export function mergeManifests(input: MergeInput<Manifest>): MergeResult {
  const { base, local, remote } = input;
  if (local.project === null || remote.project === null) {
    const [deleted, other] = local.project === null ? [local, remote] : [remote, local];
    // Any change to a project takes precedence over a concurrent deletion of it.
    return { merged: isEqual(other, base) ? deleted : other, conflictCopy: null };
  }

  const lastWriter = remote.project.updatedAt > local.project.updatedAt ? "remote" : "local";
  const project = mergeProjectEntry(
    { base: base?.project ?? undefined, local: local.project, remote: remote.project },
    lastWriter,
  );
  const files = mergeFiles(input, lastWriter, "local");
  const copyFiles = mergeFiles(input, lastWriter, "remote");
  const hasConflict = !isEqual(getHashesByPath(files), getHashesByPath(copyFiles));
  const buildManifest = (mergedFiles: Manifest["files"]): Manifest => ({
    project: { ...project, mainFile: resolveMainFile(project.mainFile, input, mergedFiles) },
    files: mergedFiles,
  });
  return {
    merged: buildManifest(files),
    conflictCopy: hasConflict ? buildManifest(copyFiles) : null,
  };
}
