import { useValue } from "@legendapp/state/react";
import { type RefObject, useRef, useState } from "react";

import type { CodeEditorHandle } from "../../components/CodeEditor/CodeEditor";
import type { Diagnostic } from "../../domain/diagnostic";
import type { Project, SourceFile } from "../../domain/project";
import { savePendingChanges } from "../../state/projects/autosave";
import { findLoadedFiles, findProject } from "../../state/projects/projectStore";
import { useRunDiagnostics } from "../../state/runs/runHooks";
import { dismissUndoToast } from "../../ui/overlays/toasts";

export type FileRef = Pick<SourceFile, "id" | "path">;

/** What the parts of the Editor screen share. Typing changes none of it. */
export type WorkspaceState = {
  projectId: string;
  kind: Project["kind"];
  mainFile: string;
  /** The main file first, then by path. */
  files: FileRef[];
  /** Undefined only in a project without files. */
  activeFile: FileRef | undefined;
  diagnostics: Diagnostic[];
  editorRef: RefObject<CodeEditorHandle | null>;
  openFile: (fileId: string) => void;
};

function useFileRefs(projectId: string): FileRef[] {
  // Serialized, so that the value is equal as long as no file is added, moved or deleted.
  const json = useValue(() =>
    JSON.stringify((findLoadedFiles(projectId) ?? []).map(({ id, path }) => ({ id, path }))),
  );
  return JSON.parse(json) as FileRef[];
}

export function useWorkspace(projectId: string, initialFileId: string | undefined): WorkspaceState {
  const editorRef = useRef<CodeEditorHandle>(null);
  const kind = useValue(() => findProject(projectId)?.kind ?? "project");
  const mainFile = useValue(() => findProject(projectId)?.mainFile ?? "");
  const diagnostics = useRunDiagnostics(projectId);
  const files = [...useFileRefs(projectId)].sort(
    (first, second) =>
      Number(second.path === mainFile) - Number(first.path === mainFile) ||
      (first.path < second.path ? -1 : 1),
  );
  const [activeFileId, setActiveFileId] = useState(initialFileId ?? files[0]?.id);

  function openFile(fileId: string): void {
    // The editor's undo command applies to the active file, not to the one that the toast is about.
    dismissUndoToast();
    setActiveFileId(fileId);
    void savePendingChanges();
  }

  const activeFile = files.find((file) => file.id === activeFileId) ?? files[0];
  return { projectId, kind, mainFile, files, activeFile, diagnostics, editorRef, openFile };
}
