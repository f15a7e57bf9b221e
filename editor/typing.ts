import { insertBracket } from "@codemirror/autocomplete";
import { isolateHistory } from "@codemirror/commands";
import { EditorView } from "@codemirror/view";

const STRAIGHT_QUOTES = new Map(
  Object.entries({ "“": '"', "”": '"', "„": '"', "‘": "'", "’": "'" }),
);

function typeCharacter(view: EditorView, character: string): void {
  const { state } = view;
  const { head, empty } = state.selection.main;
  // A snippet such as `sout` has already written the semicolon that ends the line.
  if (character === ";" && empty && state.sliceDoc(head, state.doc.lineAt(head).to) === ";") {
    return view.dispatch({ selection: { anchor: head + 1 }, scrollIntoView: true });
  }
  view.dispatch(
    insertBracket(state, character) ??
      state.update(state.replaceSelection(character), {
        userEvent: "input.type",
        scrollIntoView: true,
      }),
  );
}

/** Replaces the selection. One character behaves as if typed; several lines are indented. */
export function insertText(view: EditorView, text: string): void {
  if (text.length === 1) return typeCharacter(view, text);
  const { state } = view;
  const indentation = /^\s*/.exec(state.doc.lineAt(state.selection.main.from).text)?.[0] ?? "";
  view.dispatch(state.replaceSelection(text.replace(/\n(?=.)/g, `\n${indentation}`)), {
    userEvent: "input.paste",
    annotations: isolateHistory.of("full"),
    scrollIntoView: true,
  });
}

/** Handles semicolons, and the curly quotes that some keyboards type even with substitution off. */
export const punctuationInput = EditorView.inputHandler.of((view, from, to, text) => {
  const character = text === ";" ? text : STRAIGHT_QUOTES.get(text);
  const selection = view.state.selection.main;
  if (!character || view.compositionStarted || from !== selection.from || to !== selection.to) {
    return false;
  }
  typeCharacter(view, character);
  return true;
});
