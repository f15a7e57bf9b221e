import {
  closeSearchPanel,
  findNext,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from "@codemirror/search";
import type { EditorState, Extension } from "@codemirror/state";
import { type Command, EditorView } from "@codemirror/view";

import type { SearchRequest, SearchResult } from "../src/components/CodeEditor/protocol";
import { postToHost } from "./bridge";

const MAX_COUNTED_MATCHES = 999;

// The search outlives a file switch, whereas CodeMirror keeps one per file.
let currentQuery: SearchQuery | null = null;

function countMatches(state: EditorState): SearchResult {
  const result = { matchCount: 0, matchNumber: 0, isCountCapped: false };
  const { from, to } = state.selection.main;
  const cursor = getSearchQuery(state).getCursor(state);
  for (let match = cursor.next(); !match.done; match = cursor.next()) {
    if (result.matchCount === MAX_COUNTED_MATCHES) return { ...result, isCountCapped: true };
    result.matchCount += 1;
    if (match.value.from === from && match.value.to === to) result.matchNumber = result.matchCount;
  }
  return result;
}

const reportMatches = EditorView.updateListener.of(({ state, docChanged, selectionSet }) => {
  if (getSearchQuery(state) === currentQuery && (docChanged || selectionSet)) {
    postToHost({ type: "searchUpdated", result: countMatches(state) });
  }
});

/** The app draws the find bar. An empty panel stands for it, which turns on match highlighting. */
export const searchSupport: Extension = [
  search({
    createPanel: () => ({ dom: document.createElement("div"), top: true }),
    scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: "center" }),
  }),
  reportMatches,
];

/** Applies the current search to the file that `view` shows. */
export function restoreSearch(view: EditorView): void {
  if (!currentQuery) return void closeSearchPanel(view);
  if (!searchPanelOpen(view.state)) openSearchPanel(view);
  view.dispatch({ effects: setSearchQuery.of(currentQuery) });
  postToHost({ type: "searchUpdated", result: countMatches(view.state) });
}

export function setSearch(view: EditorView, request: SearchRequest | null): void {
  const previousQuery = currentQuery;
  currentQuery = request?.text
    ? new SearchQuery({
        search: request.text,
        replace: request.replacement,
        caseSensitive: request.isCaseSensitive,
        literal: true,
      })
    : null;
  restoreSearch(view);
  if (currentQuery && currentQuery.search !== previousQuery?.search) {
    // Searching from the start of the selection keeps a match selected while its text is typed.
    view.dispatch({ selection: { anchor: view.state.selection.main.from } });
    findNext(view);
  }
}

export function isSearchActive(): boolean {
  return currentQuery !== null;
}

/** Without a query, CodeMirror's search commands open the panel instead of doing nothing. */
export function requireSearch(command: Command): Command {
  return (view) => currentQuery !== null && command(view);
}
