// The JSON messages between the app and the editor page. The page orders all changes to a file:
// the app only requests edits, and learns each result from a "changed" message.

import type { Diagnostic } from "../../domain/diagnostic";
import type { LibraryIndex } from "../../domain/java/libraryIndex";
import type { JavaVersion } from "../../domain/javaVersion";
import type { TextEdit } from "../../domain/textEdit";
import type { Theme } from "../../ui/theme";

export type EditorCommand =
  | "undo"
  | "redo"
  | "indent"
  | "outdent"
  | "cursorLeft"
  | "cursorRight"
  | "cursorUp"
  | "cursorDown"
  | "selectAll"
  | "toggleComment"
  | "reindentFile"
  | "findNext"
  | "findPrevious"
  | "replaceNext"
  | "replaceAll";

export type EditorShortcut = "run" | "save";

export type EditorSettings = {
  theme: Theme;
  fontSize: number;
  isWordWrapEnabled: boolean;
  javaVersion: JavaVersion;
  maxFileBytes: number;
};

export type LineMarker = Pick<Diagnostic, "line" | "severity">;

export type SearchRequest = { text: string; replacement: string; isCaseSensitive: boolean };

export type SearchResult = {
  matchCount: number;
  /** True when counting stopped at `matchCount` with matches remaining. */
  isCountCapped: boolean;
  /** Counts from 1. Zero when the selection is not a match. */
  matchNumber: number;
};

export type SelectionRange = {
  fileId: string;
  from: number;
  to: number;
  startLine: number;
  endLine: number;
};

export type HostMessage =
  | { type: "configure"; settings: EditorSettings }
  | { type: "openFile"; fileId: string; path: string; content: string }
  | { type: "renameFile"; fileId: string; path: string }
  | { type: "closeFile"; fileId: string }
  | { type: "showFile"; fileId: string }
  /** `edits` refer to the text after the file's first `revision` changes. */
  | { type: "applyEdits"; fileId: string; revision: number; edits: TextEdit[] }
  | { type: "setMarkers"; fileId: string; markers: LineMarker[] }
  | { type: "revealPosition"; fileId: string; line: number; column: number }
  | { type: "runCommand"; command: EditorCommand }
  | { type: "insertText"; text: string }
  | { type: "setSearch"; search: SearchRequest | null }
  | { type: "setFocus"; isFocused: boolean }
  | { type: "loadLibrary"; library: LibraryIndex }
  | { type: "flush"; requestId: number };

export type PageMessage =
  | { type: "changed"; fileId: string; edits: TextEdit[] }
  | { type: "selectionChanged"; selection: SelectionRange | null }
  | { type: "focusChanged"; isFocused: boolean }
  | { type: "shortcutPressed"; shortcut: EditorShortcut | "find" | "escape" }
  | { type: "searchUpdated"; result: SearchResult }
  | { type: "sizeLimitExceeded" }
  | { type: "libraryRequested" }
  | { type: "flushed"; requestId: number }
  | { type: "failed"; reason: string };
