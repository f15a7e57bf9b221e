import type { JavaVersion } from "../javaVersion";
import type { FileContent } from "../project";
import type { RunDiagnostic } from "../run/runRecord";
import type { TextEdit } from "../textEdit";

export type QuickFix = { label: string } & (
  | { kind: "editText"; path: string; edits: TextEdit[] }
  | { kind: "renameFile"; path: string; newPath: string }
  | { kind: "switchVersion"; javaVersion: JavaVersion }
);

export interface Explanation {
  title: string;
  /** Plain text in which backticks enclose code. */
  body: string;
  lessonId: string;
  /** Absent when no fix is certain, or when the project has changed so that it no longer applies. */
  fix?: QuickFix;
}

export interface DiagnosticContext {
  diagnostic: RunDiagnostic;
  /** Every diagnostic of the same run. */
  diagnostics: RunDiagnostic[];
  /** The project's current files and version, which may have changed since the run. */
  files: FileContent[];
  javaVersion: JavaVersion;
}
