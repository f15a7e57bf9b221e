import type { JavaVersion } from "../javaVersion";
import { MAX_PROJECT_BYTES } from "../project";
import type { SourceText } from "./sourceText";

/** A picked or shared file. Its bytes are read only when needed. */
export type IncomingFile = {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
};

/** A candidate for a project file: an entry of a zip, or an incoming file that is not a zip. */
export type ImportEntry = {
  name: string;
  /** The bytes of a symbolic link are the path of its target. */
  isSymbolicLink: boolean;
  /** Resolves with null, without reading all of it, if the entry exceeds `maxBytes`. */
  readBytes: (maxBytes: number) => Promise<Uint8Array | null>;
};

export type ImportedFile = SourceText & { path: string };

/** `reason` is in the user's words. */
export type ExcludedFile = { path: string; reason: string };

export type ImportPlan = {
  name: string;
  /** Null unless the zip was exported by this app. */
  javaVersion: JavaVersion | null;
  mainFile: string;
  directories: string[];
  files: ImportedFile[];
  /** Files that a project does not need, such as build output. */
  skipped: ExcludedFile[];
  /** Source or text files that cannot be imported. */
  refused: ExcludedFile[];
};

/** Nothing can be imported. The message is for the user and names the file and the cause. */
export class ImportError extends Error {
  override name = "ImportError";
}

export function createSizeLimitError(sourceName: string): ImportError {
  return new ImportError(
    `${sourceName} unpacks to more than ${MAX_PROJECT_BYTES / 1024 / 1024} MB of text, the limit for a project.`,
  );
}
