import { type RefObject, useEffect } from "react";

import {
  type ActiveEditor,
  activeEditor$,
  type EditorSelection,
  insertionRequests,
} from "../../state/activeEditor";
import { showUndoToast } from "../../ui/overlays/toasts";
import type { CodeEditorHandle } from "../CodeEditor/CodeEditor";

type EditorRef = RefObject<CodeEditorHandle | null>;

/** In mount order, so the last entry is the topmost editor of the navigation stack. */
const mountedEditors = new Map<EditorRef, ActiveEditor>();

function publishTopmostEditor(): void {
  activeEditor$.set([...mountedEditors.values()].at(-1) ?? null);
}

/** Publishes this editor as the one that the assistant reads from and inserts into. */
export function useActiveEditor(
  editorRef: EditorRef,
  projectId: string,
  fileId: string,
  selection: EditorSelection | null,
): void {
  useEffect(() => {
    mountedEditors.set(editorRef, { projectId, fileId, selection });
    publishTopmostEditor();
  }, [editorRef, projectId, fileId, selection]);

  useEffect(() => {
    const unsubscribe = insertionRequests.subscribe((text) => {
      if ([...mountedEditors.keys()].at(-1) !== editorRef) return;
      editorRef.current?.insertText(text);
      showUndoToast("Code inserted", () => editorRef.current?.runCommand("undo"));
    });
    return () => {
      unsubscribe();
      mountedEditors.delete(editorRef);
      publishTopmostEditor();
    };
  }, [editorRef]);
}
