import {
  type EditorState,
  Facet,
  StateEffect,
  StateField,
  type Text,
  type Transaction,
} from "@codemirror/state";

import { type Candidate, rankCandidates, type RankedCandidate } from "../candidate";
import { findWordRange, type WordRange } from "./wordRange";

const MIN_PREFIX_LENGTH = 2;
const MAX_OPTION_COUNT = 150;

type CandidateSource = (doc: Text, word: WordRange) => Candidate[];

/** The completions of the word at the cursor. The popup is hidden while `options` is empty. */
export type CompletionList = {
  word: WordRange;
  /** The prefix that `candidates` were found for. A longer one needs no new analysis. */
  searchedPrefix: string;
  candidates: Candidate[];
  options: RankedCandidate[];
  selectedIndex: number;
};

export const candidateSource = Facet.define<CandidateSource>();

/** Searches at the cursor, whatever the length of the word. */
export const openList = StateEffect.define();
export const closeList = StateEffect.define();
export const selectOption = StateEffect.define<number>();

function createList(
  word: WordRange,
  searchedPrefix: string,
  candidates: Candidate[],
): CompletionList {
  const options = rankCandidates(candidates, word.prefix).slice(0, MAX_OPTION_COUNT);
  return { word, searchedPrefix, candidates, options, selectedIndex: 0 };
}

function searchCandidates({ startState, newDoc }: Transaction, word: WordRange): CompletionList {
  const sources = /^\d/.test(word.prefix) ? [] : startState.facet(candidateSource);
  const candidates = sources.flatMap((findCandidates) => findCandidates(newDoc, word));
  return createList(word, word.prefix, candidates);
}

function getCursorWord({ newDoc, newSelection }: Transaction): WordRange {
  return findWordRange(newDoc, newSelection.main.head);
}

function updateAfterKey(
  list: CompletionList | null,
  transaction: Transaction,
): CompletionList | null {
  const word = getCursorWord(transaction);
  if (list?.word.from === word.from && word.prefix.startsWith(list.searchedPrefix)) {
    return createList(word, list.searchedPrefix, list.candidates);
  }
  const textBefore = transaction.newDoc.sliceString(Math.max(0, word.from - 2), word.from);
  const isTriggered = word.prefix.length >= MIN_PREFIX_LENGTH || /(?:\.|::)$/.test(textBefore);
  return isTriggered ? searchCandidates(transaction, word) : null;
}

/** Updated in the transaction of the keystroke, so that the character and its list share a frame. */
export const completionField = StateField.define<CompletionList | null>({
  create: () => null,
  update(list, transaction) {
    for (const effect of transaction.effects) {
      if (effect.is(selectOption)) return list && { ...list, selectedIndex: effect.value };
      if (effect.is(openList)) return searchCandidates(transaction, getCursorWord(transaction));
      if (effect.is(closeList)) return null;
    }
    const { docChanged, newSelection, startState } = transaction;
    if (!docChanged) {
      if (newSelection.eq(startState.selection)) return list;
      // Some input methods change the text first and move the cursor to the end of the word afterwards.
      const isMoveToWordEnd = newSelection.main.empty && newSelection.main.head === list?.word.to;
      return isMoveToWordEnd ? updateAfterKey(list, transaction) : null;
    }
    const isBackspaceInWord = transaction.isUserEvent("delete.backward") && list?.word.prefix;
    const isKey = transaction.isUserEvent("input.type") || isBackspaceInWord;
    return isKey ? updateAfterKey(list, transaction) : null;
  },
});

/** Returns the list if it has options. A file that is not Java has no `completionField`. */
export function getVisibleList(state: EditorState): CompletionList | null {
  const list = state.field(completionField, false);
  return list && list.options.length > 0 ? list : null;
}
