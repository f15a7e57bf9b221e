import { observable } from "@legendapp/state";

import type { JavaVersion } from "../domain/javaVersion";
import type { SourceFile } from "../domain/project";
import { createEmitter } from "../services/createEmitter";
import { projects$, sourceFiles$ } from "./projects/projectStore";

/** Offsets count UTF-16 code units; lines count from 1. */
export type EditorSelection = { from: number; to: number; startLine: number; endLine: number };

export type ActiveEditor = { projectId: string; fileId: string; selection: EditorSelection | null };

/** The topmost mounted editor, also while another screen covers it. Null when there is none. */
export const activeEditor$ = observable<ActiveEditor | null>(null);

/** The active editor inserts the emitted text at its cursor, as one undoable edit. */
export const insertionRequests = createEmitter<string>();

export type ActiveFile = {
  file: SourceFile;
  javaVersion: JavaVersion;
  selection: EditorSelection | null;
};

/** Observable: `useValue(getActiveFile)` follows the editor. */
export function getActiveFile(): ActiveFile | null {
  const editor = activeEditor$.get();
  if (!editor) return null;
  const project = projects$.get()[editor.projectId];
  const file = sourceFiles$.get()[editor.projectId]?.find(({ id }) => id === editor.fileId);
  if (!project || !file) return null;
  return { file, javaVersion: project.javaVersion, selection: editor.selection };
}
