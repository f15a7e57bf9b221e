import { closeBracketsKeymap, nextSnippetField } from "@codemirror/autocomplete";
import {
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  defaultKeymap,
  historyKeymap,
  indentLess,
  indentMore,
  redo,
  selectAll,
  toggleComment,
  undo,
} from "@codemirror/commands";
import { forceParsing } from "@codemirror/language";
import { findNext, findPrevious, replaceAll, replaceNext } from "@codemirror/search";
import { type Command, type EditorView, keymap } from "@codemirror/view";

import type { EditorCommand, PageMessage } from "../src/components/CodeEditor/protocol";
import { postToHost } from "./bridge";
import { acceptCompletion } from "./completion/list/commands";
import { computeReindentation } from "./indentation";
import { requireSearch } from "./search";

const FULL_PARSE_TIMEOUT_MS = 5000;

function reindentFile(view: EditorView): boolean {
  forceParsing(view, view.state.doc.length, FULL_PARSE_TIMEOUT_MS);
  view.dispatch({ changes: computeReindentation(view.state), userEvent: "indent" });
  return true;
}

export const COMMANDS: Record<EditorCommand, Command> = {
  undo,
  redo,
  indent: (view) => acceptCompletion(view) || nextSnippetField(view) || indentMore(view),
  outdent: indentLess,
  cursorLeft: cursorCharLeft,
  cursorRight: cursorCharRight,
  cursorUp: cursorLineUp,
  cursorDown: cursorLineDown,
  selectAll,
  toggleComment,
  reindentFile,
  findNext: requireSearch(findNext),
  findPrevious: requireSearch(findPrevious),
  replaceNext: requireSearch(replaceNext),
  replaceAll: requireSearch(replaceAll),
};

function reportShortcut(
  shortcut: Extract<PageMessage, { type: "shortcutPressed" }>["shortcut"],
): Command {
  return () => {
    postToHost({ type: "shortcutPressed", shortcut });
    return true;
  };
}

export const editorKeymap = keymap.of([
  { key: "Mod-Enter", run: reportShortcut("run") },
  { key: "Mod-r", run: reportShortcut("run") },
  { key: "Mod-s", run: reportShortcut("save") },
  { key: "Mod-f", run: reportShortcut("find") },
  { key: "Mod-g", run: COMMANDS.findNext, shift: COMMANDS.findPrevious, preventDefault: true },
  { key: "Mod-Alt-l", run: reindentFile },
  { key: "Tab", run: COMMANDS.indent, shift: COMMANDS.outdent },
  // Left unhandled, so that Escape still lets the next Tab move focus out of the editor.
  { key: "Escape", run: (view) => !reportShortcut("escape")(view) },
  ...closeBracketsKeymap,
  ...defaultKeymap,
  ...historyKeymap,
]);
