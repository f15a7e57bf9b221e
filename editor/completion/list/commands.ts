import { insertCompletionText, snippet } from "@codemirror/autocomplete";
import { type EditorState, Prec, type Transaction } from "@codemirror/state";
import { type Command, type EditorView, keymap } from "@codemirror/view";

import { createImportEdit } from "../../../src/domain/java/imports";
import type { Candidate } from "../candidate";
import { closeList, getVisibleList, openList, selectOption } from "./state";
import type { WordRange } from "./wordRange";

const PAGE_ROW_COUNT = 4;

function createInsertion(
  state: EditorState,
  { name, template }: Candidate,
  { from, to }: WordRange,
): Transaction[] {
  if (!template) return [state.update(insertCompletionText(state, name, from, to))];
  const transactions: Transaction[] = [];
  const dispatch = (transaction: Transaction): number => transactions.push(transaction);
  snippet(template)({ state, dispatch }, { label: name }, from, to);
  return transactions;
}

/** Replaces the word with the option at `index`, by default the selected one. */
export function acceptCompletion(view: EditorView, index?: number): boolean {
  const list = getVisibleList(view.state);
  const option = list?.options[index ?? list.selectedIndex];
  if (!list || !option) return false;

  const insertion = createInsertion(view.state, option, list.word);
  const state = insertion.at(-1)?.state ?? view.state;
  const importEdit = option.importName && createImportEdit(state.doc.toString(), option.importName);
  const importTransaction = state.update({
    changes: importEdit || [],
    effects: closeList.of(null),
    // An event name that starts with "input.type.compose" joins the previous undo step.
    userEvent: "input.type.compose",
    scrollIntoView: true,
  });
  view.dispatch([...insertion, importTransaction]);
  return true;
}

/** Lets Enter start a new line when the selected option is what has been typed already. */
function acceptCompletionUnlessTyped(view: EditorView): boolean {
  const list = getVisibleList(view.state);
  const option = list?.options[list.selectedIndex];
  const isTyped = option?.name === list?.word.prefix && !option?.template && !option?.importName;
  return !isTyped && acceptCompletion(view);
}

export function openCompletion(view: EditorView): boolean {
  view.dispatch({ effects: openList.of(null) });
  return true;
}

function closeCompletion(view: EditorView): boolean {
  if (!getVisibleList(view.state)) return false;
  view.dispatch({ effects: closeList.of(null) });
  return true;
}

/** The selection wraps around at the ends of the list. */
function createMoveCommand(rowDelta: number): Command {
  return (view) => {
    const list = getVisibleList(view.state);
    if (!list) return false;
    const lastIndex = list.options.length - 1;
    const clampedIndex = Math.max(0, Math.min(list.selectedIndex + rowDelta, lastIndex));
    const index = clampedIndex === list.selectedIndex ? lastIndex - clampedIndex : clampedIndex;
    view.dispatch({ effects: selectOption.of(index) });
    return true;
  };
}

export const completionKeymap = Prec.highest(
  keymap.of([
    { key: "Ctrl-Space", run: openCompletion },
    // Apple's systems use Ctrl+Space to switch the keyboard language.
    { mac: "Alt-i", run: openCompletion },
    { key: "Escape", run: closeCompletion },
    { key: "Enter", run: acceptCompletionUnlessTyped },
    { key: "ArrowDown", run: createMoveCommand(1) },
    { key: "ArrowUp", run: createMoveCommand(-1) },
    { key: "PageDown", run: createMoveCommand(PAGE_ROW_COUNT) },
    { key: "PageUp", run: createMoveCommand(-PAGE_ROW_COUNT) },
  ]),
);
