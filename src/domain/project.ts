import { z } from "zod";

import { javaVersionSchema } from "./javaVersion";

export const MAX_PROJECT_NAME_LENGTH = 60;
export const MAX_FILE_BYTES = 512 * 1024;
export const MAX_PROJECT_BYTES = 4 * 1024 * 1024;
export const MAX_PROJECT_FILE_COUNT = 300;
export const MAX_STDIN_BYTES = 64 * 1024;

/** The fields of a project that the user sets. */
export const projectSettingsSchema = z.object({
  name: z.string(),
  javaVersion: javaVersionSchema,
  /** Path of the file that holds the main class. Empty when none is set. */
  mainFile: z.string(),
  /** Directories that the user added. They exist even when they hold no file. */
  directories: z.array(z.string()),
});
export type ProjectSettings = z.infer<typeof projectSettingsSchema>;

export const projectSchema = projectSettingsSchema.extend({
  id: z.string(),
  /** Only the kind "project" is listed, counted against the free limit and synced. */
  kind: z.enum(["project", "quickRun", "sample", "exercise"]),
  /** Stored here so that the project list needs no source file. */
  fileCount: z.number().int(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Random, and new with every change. Sync compares it, since a clock can repeat a time. */
  changeId: z.string().optional(),
  /** Set on an "(other device)" copy: the id of the project that it conflicts with. */
  conflictSourceId: z.string().optional(),
  /** Set on a recovered project: the settings that it started with. Sync replaces those unchanged. */
  placeholderSettings: projectSettingsSchema.optional(),
});

export type Project = z.infer<typeof projectSchema>;

export const sourceFileSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  path: z.string(),
  /** Always LF and without a BOM. `lineEnding` and `hasBom` restore the original on export. */
  content: z.string(),
  /** "lf", "crlf" or "cr". A mixed file lists runs, of which the last repeats: "crlf*12 lf". */
  lineEnding: z.string().regex(/^(?:(?:lf|crlf|cr)\*\d{1,6} )*(?:lf|crlf|cr)$/),
  hasBom: z.boolean(),
  updatedAt: z.iso.datetime(),
});

export type SourceFile = z.infer<typeof sourceFileSchema>;

/** A file that belongs to no project yet: part of a template, a sample or a run request. */
export type FileContent = Pick<SourceFile, "path" | "content">;

export const runConfigSchema = z.object({
  projectId: z.string(),
  args: z.string(),
  stdin: z.string(),
});

export type RunConfig = z.infer<typeof runConfigSchema>;
