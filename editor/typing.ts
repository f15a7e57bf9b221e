import { insertBracket } from "@codemirror/autocomplete";
import { isolateHistory } from "@codemirror/commands";
import type { EditorState } from "@codemirror/state";
import { EditorView } from "@codemirror/view";

import { maskCommentsAndLiterals } from "../src/domain/java/mask";
import { STRAIGHT_QUOTES } from "../src/domain/smartPunctuation";

/** Reports whether `character` is next, as completion leaves the end of `println(…);`. */
function isAlreadyTyped(state: EditorState, character: string): boolean {
  const { head, empty } = state.selection.main;
  const line = state.doc.lineAt(head);
  const code = maskCommentsAndLiterals(line.text);
  const remainingCode = empty ? code.slice(head - line.from).trimEnd() : "";
  if (character === ";") return remainingCode === ";";
  const hasUnclosedParenthesis = code.split("(").length > code.split(")").length;
  return character === ")" && remainingCode.startsWith(")") && !hasUnclosedParenthesis;
}

function typeCharacter(view: EditorView, character: string): void {
  const { state } = view;
  if (isAlreadyTyped(state, character)) {
    return view.dispatch({
      selection: { anchor: state.selection.main.head + 1 },
      scrollIntoView: true,
    });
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

/** Handles `;`, `)` and the curly quotes that some keyboards type even with substitution off. */
export const punctuationInput = EditorView.inputHandler.of((view, from, to, text) => {
  const character = text === ";" || text === ")" ? text : STRAIGHT_QUOTES.get(text);
  const selection = view.state.selection.main;
  if (!character || view.compositionStarted || from !== selection.from || to !== selection.to) {
    return false;
  }
  typeCharacter(view, character);
  return true;
});
