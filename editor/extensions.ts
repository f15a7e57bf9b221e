import { closeBrackets } from "@codemirror/autocomplete";
import { history } from "@codemirror/commands";
import { bracketMatching, indentOnInput, indentUnit } from "@codemirror/language";
import { EditorState, type Extension } from "@codemirror/state";
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  lineNumbers,
  ViewPlugin,
} from "@codemirror/view";

import { postToHost } from "./bridge";
import { editorKeymap } from "./commands";
import { lineMarkers } from "./lineMarkers";
import { searchSupport } from "./search";
import { editorTheme } from "./theme";
import { punctuationInput } from "./typing";

/** Keeps the cursor visible when the keyboard or a sheet takes height from the view. */
const revealCursorOnShrink = ViewPlugin.define((view) => {
  let previousHeight = window.innerHeight;

  function handleResize(): void {
    const cursorTop = view.coordsAtPos(view.state.selection.main.head)?.top ?? -1;
    const wasVisible = cursorTop >= 0 && cursorTop < previousHeight;
    if (window.innerHeight < previousHeight && (view.hasFocus || wasVisible)) {
      view.dispatch({ scrollIntoView: true });
    }
    previousHeight = window.innerHeight;
  }

  window.addEventListener("resize", handleResize);
  return { destroy: () => window.removeEventListener("resize", handleResize) };
});

const reportFocus = EditorView.domEventObservers({
  focus: () => postToHost({ type: "focusChanged", isFocused: true }),
  blur: () => postToHost({ type: "focusChanged", isFocused: false }),
});

/** Shared by every file. The selection stays native, for the system's handles and menu. */
export const editingExtensions: Extension = [
  editorTheme,
  lineNumbers(),
  lineMarkers,
  highlightActiveLine(),
  highlightActiveLineGutter(),
  highlightSpecialChars(),
  history(),
  indentUnit.of("  "),
  EditorState.tabSize.of(4),
  indentOnInput(),
  punctuationInput,
  closeBrackets(),
  bracketMatching({ brackets: "()[]{}" }),
  searchSupport,
  editorKeymap,
  EditorView.scrollMargins.of(() => ({ bottom: 24, right: 24 })),
  EditorView.exceptionSink.of((error) => postToHost({ type: "failed", reason: String(error) })),
  revealCursorOnShrink,
  reportFocus,
];
