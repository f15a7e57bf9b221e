import { z } from "zod";

import { type Project, projectSettingsSchema, type SourceFile, sourceFileSchema } from "../project";
import { versionVectorSchema } from "./versionVector";

const projectEntrySchema = projectSettingsSchema.extend({
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  changeId: z.string().nullable(),
  conflictSourceId: z.string().nullable(),
});

const fileEntrySchema = sourceFileSchema
  .pick({ path: true, lineEnding: true, hasBom: true, updatedAt: true })
  .extend({ contentHash: z.string() });

/**
 * One state of a project, with hashes in place of file contents. `null` is a tombstone: the user
 * deleted that project or file. A file id that is absent from `files` is unknown, not deleted.
 */
const manifestSchema = z.object({
  project: projectEntrySchema.nullable(),
  files: z.record(z.string(), fileEntrySchema.nullable()),
});

export const commitSchema = z.object({ version: versionVectorSchema, manifest: manifestSchema });

export type ProjectEntry = z.infer<typeof projectEntrySchema>;
export type FileEntry = z.infer<typeof fileEntrySchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type Commit = z.infer<typeof commitSchema>;

export type ProjectSnapshot = { project: Project; files: readonly SourceFile[] };

/** Maps a content hash to the content. */
export type ContentMap = ReadonlyMap<string, string>;

export const DELETED_MANIFEST: Manifest = { project: null, files: {} };

export class MissingContentError extends Error {
  constructor(contentHash: string) {
    super(`No file content is available for contentHash ${contentHash}`);
    this.name = "MissingContentError";
  }
}

export function getContent(contents: ContentMap, contentHash: string): string {
  const content = contents.get(contentHash);
  if (content === undefined) throw new MissingContentError(contentHash);
  return content;
}

/** Returns the `[fileId, entry]` pairs that are not tombstones. */
export function getLiveFiles(files: Manifest["files"]): [string, FileEntry][] {
  return Object.entries(files).filter((pair): pair is [string, FileEntry] => pair[1] !== null);
}

export async function createManifest(
  { project, files }: ProjectSnapshot,
  deletedFileIds: readonly string[],
  hashContent: (content: string) => Promise<string>,
): Promise<{ manifest: Manifest; contents: ContentMap }> {
  const entries: Manifest["files"] = Object.fromEntries(deletedFileIds.map((id) => [id, null]));
  const contents = new Map<string, string>();
  await Promise.all(
    files.map(async ({ id, path, lineEnding, hasBom, updatedAt, content }) => {
      const contentHash = await hashContent(content);
      entries[id] = { path, lineEnding, hasBom, updatedAt, contentHash };
      contents.set(contentHash, content);
    }),
  );
  const projectEntry = projectEntrySchema.parse({
    ...project,
    changeId: project.changeId ?? null,
    conflictSourceId: project.conflictSourceId ?? null,
  });
  return { manifest: { project: projectEntry, files: entries }, contents };
}

/** Returns null for a deleted project. Throws MissingContentError if `contents` lacks a file. */
export function createSnapshot(
  projectId: string,
  manifest: Manifest,
  contents: ContentMap,
): ProjectSnapshot | null {
  if (manifest.project === null) return null;
  const files = getLiveFiles(manifest.files).map(([id, { contentHash, ...entry }]) => ({
    ...entry,
    id,
    projectId,
    content: getContent(contents, contentHash),
  }));
  const project: Project = {
    ...manifest.project,
    id: projectId,
    kind: "project",
    fileCount: files.length,
    changeId: manifest.project.changeId ?? undefined,
    conflictSourceId: manifest.project.conflictSourceId ?? undefined,
  };
  return { project, files };
}
