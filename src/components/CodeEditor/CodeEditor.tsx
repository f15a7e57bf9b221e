import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Keyboard, Platform, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import type { Diagnostic } from "../../domain/diagnostic";
import type { JavaVersion } from "../../domain/javaVersion";
import { MAX_FILE_BYTES } from "../../domain/project";
import type { TextEdit } from "../../domain/textEdit";
import type { EditorHostHandle } from "../../services/editorHost";
import { getServices } from "../../services/services";
import { showToast } from "../../ui/overlays/toasts";
import { type EditorFile, EditorSession } from "./EditorSession";
import { FindBar } from "./FindBar";
import { loadEditorPage, loadStandardLibrary } from "./pageAssets";
import type {
  EditorCommand,
  EditorShortcut,
  PageMessage,
  SearchResult,
  SelectionRange,
} from "./protocol";

const SIZE_LIMIT_MESSAGE = `That would make this file larger than ${MAX_FILE_BYTES / 1024} KB, so nothing was added.`;

export type EditorSelection = SelectionRange & { text: string };

export type CodeEditorHandle = {
  /** Resolves once `onChange` has reported everything typed so far. */
  flush: () => Promise<void>;
  runCommand: (command: EditorCommand) => void;
  /** Replaces the selection. One character behaves as if typed; several lines are indented. */
  insertText: (text: string) => void;
  /** Applies `edits` as one undo step and resolves once `onChange` has reported the result. */
  applyEdits: (fileId: string, edits: TextEdit[]) => Promise<void>;
  /** Moves the file's cursor and scrolls to it. `line` and `column` count from 1. */
  revealPosition: (fileId: string, line: number, column: number) => void;
  openFind: () => void;
  focus: () => void;
  /** Closes the keyboard, which `Keyboard.dismiss()` cannot do for a WebView. */
  blur: () => void;
};

type CodeEditorProps = {
  ref?: Ref<CodeEditorHandle>;
  files: readonly EditorFile[];
  activeFileId: string;
  javaVersion: JavaVersion;
  diagnostics: readonly Diagnostic[];
  fontSize: number;
  isWordWrapEnabled: boolean;
  /** Height in points of whatever covers the bottom of the editor, such as a sheet. */
  bottomInset?: number;
  onChange: (fileId: string, content: string) => void;
  /** Receives null when nothing is selected. */
  onSelectionChange?: (selection: EditorSelection | null) => void;
  onFocusChange?: (isFocused: boolean) => void;
  onShortcut?: (shortcut: EditorShortcut) => void;
};

export function CodeEditor({ ref, bottomInset = 0, ...props }: CodeEditorProps): ReactElement {
  const { files, activeFileId, diagnostics, javaVersion, fontSize, isWordWrapEnabled } = props;
  const { EditorHost } = getServices();
  // Unistyles subscribes to the theme only when a property of it is read during render.
  const { isDark, colors, syntax } = useUnistyles().theme;
  const hostRef = useRef<EditorHostHandle>(null);
  const [session] = useState(() => new EditorSession());
  // Each request to find increments the count, which refocuses the field. Zero means closed.
  const [findRequestCount, setFindRequestCount] = useState(0);
  const [searchResult, setSearchResult] = useState<SearchResult | null>(null);

  useLayoutEffect(() => {
    const settings = {
      theme: { isDark, colors, syntax },
      fontSize,
      isWordWrapEnabled,
      javaVersion,
      maxFileBytes: MAX_FILE_BYTES,
    };
    session.updateInput({ files, activeFileId, diagnostics, settings });
  }, [
    session,
    files,
    activeFileId,
    diagnostics,
    isDark,
    colors,
    syntax,
    fontSize,
    isWordWrapEnabled,
    javaVersion,
  ]);

  useEffect(() => {
    // Android's back action hides the keyboard but leaves the page focused.
    if (Platform.OS !== "android") return;
    const subscription = Keyboard.addListener("keyboardDidHide", () =>
      session.sendMessage({ type: "setFocus", isFocused: false }),
    );
    return () => subscription.remove();
  }, [session]);

  function focusEditor(): void {
    hostRef.current?.requestFocus();
    session.sendMessage({ type: "setFocus", isFocused: true });
  }

  function openFind(): void {
    setFindRequestCount((count) => count + 1);
  }

  function closeFind(): void {
    setFindRequestCount(0);
    session.sendMessage({ type: "setSearch", search: null });
  }

  useImperativeHandle(ref, () => ({
    flush: () => session.flushChanges(),
    runCommand: (command) => session.sendMessage({ type: "runCommand", command }),
    insertText: (text) => session.sendMessage({ type: "insertText", text }),
    applyEdits: (fileId, edits) => {
      session.applyEdits(fileId, edits);
      return session.flushChanges();
    },
    revealPosition: (fileId, line, column) =>
      session.sendMessage({ type: "revealPosition", fileId, line, column }),
    openFind,
    focus: focusEditor,
    blur: () => session.sendMessage({ type: "setFocus", isFocused: false }),
  }));

  function addSelectedText(range: SelectionRange): EditorSelection {
    return { ...range, text: session.getContent(range.fileId).slice(range.from, range.to) };
  }

  function handleMessage(message: PageMessage): void {
    switch (message.type) {
      case "changed":
        if (!session.receiveChange(message)) return;
        return props.onChange(message.fileId, session.getContent(message.fileId));
      case "selectionChanged":
        return props.onSelectionChange?.(message.selection && addSelectedText(message.selection));
      case "focusChanged":
        return props.onFocusChange?.(message.isFocused);
      case "shortcutPressed":
        if (message.shortcut === "find") return openFind();
        if (message.shortcut === "escape") return closeFind();
        return props.onShortcut?.(message.shortcut);
      case "searchUpdated":
        return setSearchResult(message.result);
      case "sizeLimitExceeded":
        return showToast(SIZE_LIMIT_MESSAGE, { isError: true });
      case "libraryRequested":
        return session.sendMessage({ type: "loadLibrary", library: loadStandardLibrary() });
      case "flushed":
        return session.receiveAcknowledgement(message.requestId);
      case "failed":
        return console.warn("The editor page failed", message.reason);
    }
  }

  function handleLoad(): void {
    // A reloaded page has lost its focus, selection and search.
    setFindRequestCount(0);
    props.onFocusChange?.(false);
    props.onSelectionChange?.(null);
    session.connectPage((message) => hostRef.current?.postMessage(JSON.stringify(message)));
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomInset }]}>
      {findRequestCount > 0 && (
        <FindBar
          focusRequestCount={findRequestCount}
          result={searchResult}
          onSearchChange={(search) => session.sendMessage({ type: "setSearch", search })}
          onCommand={(command) => session.sendMessage({ type: "runCommand", command })}
          onClose={() => {
            closeFind();
            focusEditor();
          }}
        />
      )}
      <EditorHost
        ref={hostRef}
        html={loadEditorPage()}
        onLoad={handleLoad}
        onMessage={(message) => handleMessage(JSON.parse(message) as PageMessage)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1, backgroundColor: theme.colors.background },
}));
