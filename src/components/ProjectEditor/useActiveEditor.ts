import { useFocusEffect } from "expo-router";
import { type RefObject, useCallback, useEffect } from "react";

import { activeEditor$, type EditorSelection, insertionRequests } from "../../state/activeEditor";
import type { CodeEditorHandle } from "../CodeEditor/CodeEditor";

/** Publishes this editor as the one that the assistant reads from and inserts into. */
export function useActiveEditor(
  editorRef: RefObject<CodeEditorHandle | null>,
  projectId: string,
  fileId: string,
  selection: EditorSelection | null,
): void {
  useFocusEffect(
    useCallback(() => {
      activeEditor$.set({ projectId, fileId, selection });
    }, [projectId, fileId, selection]),
  );

  useEffect(() => {
    const isActive = (): boolean => activeEditor$.peek()?.projectId === projectId;
    const unsubscribe = insertionRequests.subscribe((text) => {
      if (isActive()) editorRef.current?.insertText(text);
    });
    return () => {
      unsubscribe();
      if (isActive()) activeEditor$.set(null);
    };
  }, [editorRef, projectId]);
}
