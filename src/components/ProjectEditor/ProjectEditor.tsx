import { useValue } from "@legendapp/state/react";
import { useFocusEffect } from "expo-router";
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useEffect,
  useState,
} from "react";
import { View } from "react-native";

import type { Diagnostic } from "../../domain/diagnostic";
import { DEFAULT_JAVA_VERSION } from "../../domain/javaVersion";
import { savePendingChanges } from "../../state/projects/autosave";
import { editFileContent } from "../../state/projects/projectActions";
import { findLoadedFiles, findProject } from "../../state/projects/projectStore";
import { settings$ } from "../../state/settings";
import { useUncoveredBottomInset } from "../../ui/layout";
import { useIsAnySheetOpen } from "../../ui/overlays/sheetStack";
import { dismissActionToast } from "../../ui/overlays/toasts";
import { CodeEditor, type CodeEditorHandle, type EditorSelection } from "../CodeEditor/CodeEditor";
import { SymbolToolbar } from "../CodeEditor/SymbolToolbar";
import { useActiveEditor } from "./useActiveEditor";

type ProjectEditorProps = {
  editorRef: RefObject<CodeEditorHandle | null>;
  /** A project whose files are loaded. */
  projectId: string;
  activeFileId: string;
  diagnostics: readonly Diagnostic[];
  /** Height in points of whatever covers the bottom of the editor, such as a sheet. */
  bottomInset?: number;
  onRun: () => void;
  onFocus?: () => void;
  /** Shown between the code and the toolbar, whether the keyboard is up or down. */
  renderAccessory?: (selection: EditorSelection | null) => ReactNode;
  /** Shown under the code while the keyboard is down. The symbol toolbar replaces it. */
  children?: ReactNode;
};

/** The code editor, connected to a project's files, autosave and the user's settings. */
export function ProjectEditor({
  projectId,
  editorRef,
  onRun,
  onFocus,
  renderAccessory,
  children,
  ...props
}: ProjectEditorProps): ReactElement {
  const { activeFileId, bottomInset = 0 } = props;
  const isCovered = bottomInset > 0;
  // Only this component subscribes to file contents, so typing re-renders nothing around it.
  const files = useValue(() => findLoadedFiles(projectId)) ?? [];
  const javaVersion = useValue(() => findProject(projectId)?.javaVersion) ?? DEFAULT_JAVA_VERSION;
  const fontSize = useValue(settings$.editorFontSize);
  const isWordWrapEnabled = useValue(settings$.isWordWrapEnabled);
  const [isFocused, setIsFocused] = useState(false);
  const [lastSelection, setLastSelection] = useState<EditorSelection | null>(null);
  const selection = lastSelection?.fileId === activeFileId ? lastSelection : null;
  const uncoveredBottomInset = useUncoveredBottomInset();
  useActiveEditor(editorRef, projectId, activeFileId, selection);

  useFocusEffect(
    useCallback(
      () => () => {
        editorRef.current?.blur();
        dismissActionToast();
        void savePendingChanges();
      },
      [editorRef],
    ),
  );

  // A sheet would open behind the WebView's keyboard, which Keyboard.dismiss() does not close.
  const isSheetOpen = useIsAnySheetOpen();
  useEffect(() => {
    if (isSheetOpen) editorRef.current?.blur();
  }, [editorRef, isSheetOpen]);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    if (hasFocus) onFocus?.();
  }

  return (
    <>
      <CodeEditor
        {...props}
        ref={editorRef}
        files={files}
        javaVersion={javaVersion}
        fontSize={fontSize}
        isWordWrapEnabled={isWordWrapEnabled}
        onChange={(fileId, content) => editFileContent(projectId, fileId, content)}
        onSelectionChange={setLastSelection}
        onFocusChange={handleFocusChange}
        onShortcut={(shortcut) => (shortcut === "run" ? onRun() : void savePendingChanges())}
      />
      {!isCovered && renderAccessory?.(selection)}
      {!isCovered && isFocused && (
        <View style={{ paddingBottom: uncoveredBottomInset }}>
          <SymbolToolbar editorRef={editorRef} />
        </View>
      )}
      {!isCovered && !isFocused && children}
    </>
  );
}
