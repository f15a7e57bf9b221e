import { insertBracket } from "@codemirror/autocomplete";
import { isolateHistory } from "@codemirror/commands";
import { EditorView } from "@codemirror/view";

const STRAIGHT_QUOTES: Record<string, string> = {
  "“": '"',
  "”": '"',
  "„": '"',
  "‘": "'",
  "’": "'",
};

function typeCharacter(view: EditorView, character: string): void {
  const { state } = view;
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

/** Some keyboards type curly quotes although the page turns text substitution off. */
export const straightenQuotes = EditorView.inputHandler.of((view, from, to, text) => {
  const quote = text.length === 1 ? STRAIGHT_QUOTES[text] : undefined;
  const selection = view.state.selection.main;
  if (!quote || view.compositionStarted || from !== selection.from || to !== selection.to) {
    return false;
  }
  typeCharacter(view, quote);
  return true;
});
