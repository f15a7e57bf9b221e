import type { JavaVersion } from "../javaVersion";
import type { SourceText } from "./sourceText";

/** A picked or shared file, or an entry of a zip. Its bytes are read only when needed. */
export type ImportEntry = {
  name: string;
  sizeBytes: number;
  /** The bytes of a symbolic link are the path of its target. */
  isSymbolicLink?: boolean;
  readBytes: () => Promise<Uint8Array>;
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
