import {
  autocompletion,
  closeCompletion,
  type Completion,
  type CompletionContext,
  type CompletionResult,
  insertCompletionText,
  pickedCompletion,
  selectedCompletion,
  snippet,
} from "@codemirror/autocomplete";
import { type Extension, Prec, type Text, type Transaction } from "@codemirror/state";
import { EditorView, keymap } from "@codemirror/view";

import { createImportEdit } from "../../src/domain/java/imports";
import type { LibraryIndex } from "../../src/domain/java/libraryIndex";
import type { JavaVersion } from "../../src/domain/javaVersion";
import { type Candidate, rankCandidates, type RankedCandidate } from "./candidate";
import { findCandidates } from "./findCandidates";
import { Library } from "./model/Library";
import { outlineSourceFile, type SourceFile } from "./model/SourceFile";
import { popupTheme } from "./popupTheme";

const MIN_PREFIX_LENGTH = 2;
const MAX_OPTION_COUNT = 150;
// Drawing rows costs more than finding them. The list ends with a row that shows the next ones.
const RENDERED_OPTION_COUNT = 8;
const WORD_BEFORE = /[\w$\u00a1-\uffff]*$/;
const WORD_AFTER = /^[\w$\u00a1-\uffff]*/;
const WARM_UP_TEXT = "class A { void f(List<String> names) { names.forEach(name -> name.trim().";

type CompletionEnvironment = {
  getJavaVersion: () => JavaVersion;
  listOtherDocuments: () => Text[];
  requestLibrary: () => void;
};

export type ProjectCompletion = {
  extension: Extension;
  loadLibrary: (index: LibraryIndex) => void;
};

type Option = Completion & { candidate: RankedCandidate };

function applyCandidate(view: EditorView, option: Completion, from: number, cursor: number): void {
  const { name, template, importName } = (option as Option).candidate;
  const { state } = view;
  const to =
    cursor +
    (WORD_AFTER.exec(state.sliceDoc(cursor, state.doc.lineAt(cursor).to))?.[0].length ?? 0);
  const transactions: Transaction[] = [];
  if (template) {
    snippet(template)(
      { state, dispatch: (transaction) => transactions.push(transaction) },
      option,
      from,
      to,
    );
  } else {
    transactions.push(
      state.update(insertCompletionText(state, name, from, to), {
        annotations: pickedCompletion.of(option),
      }),
    );
  }
  const newState = transactions[0]?.state ?? state;
  const importEdit = importName && createImportEdit(newState.doc.toString(), importName);
  // An event name that starts with "input.type.compose" joins the previous undo step.
  if (importEdit)
    transactions.push(
      newState.update({
        changes: importEdit,
        userEvent: "input.type.compose",
        scrollIntoView: true,
      }),
    );
  view.dispatch(transactions);
}

function createResult(
  candidates: Candidate[],
  from: number,
  searchedPrefix: string,
  prefix: string,
): CompletionResult {
  const options = rankCandidates(candidates, prefix)
    .slice(0, MAX_OPTION_COUNT)
    .map((candidate): Option => ({
      candidate,
      label: candidate.name,
      displayLabel: candidate.name + (candidate.suffix ?? ""),
      detail: candidate.detail,
      type: candidate.kind,
      apply: applyCandidate,
    }));
  return {
    from,
    options,
    filter: false,
    getMatch: (option) => (option as Option).candidate.ranges,
    // While the word only grows, the candidates are ranked again without a new analysis.
    update: (_result, newFrom, _to, context) => {
      const newPrefix = context.state.sliceDoc(newFrom, context.pos);
      const isNarrower =
        newPrefix.startsWith(searchedPrefix) && WORD_AFTER.exec(newPrefix)?.[0] === newPrefix;
      return isNarrower ? createResult(candidates, newFrom, searchedPrefix, newPrefix) : null;
    },
  };
}

/** Lets Enter start a new line when the selected option is what has been typed already. */
function closeRedundantCompletion(view: EditorView): boolean {
  const candidate = (selectedCompletion(view.state) as Option | null)?.candidate;
  const { head } = view.state.selection.main;
  const word = WORD_BEFORE.exec(view.state.sliceDoc(Math.max(0, head - 100), head))?.[0];
  if (candidate && candidate.name === word && !candidate.template && !candidate.importName)
    closeCompletion(view);
  return false;
}

export function createCompletion(environment: CompletionEnvironment): ProjectCompletion {
  const outlines = new WeakMap<Text, SourceFile>();
  let library: Library | undefined;
  let indexPromise: Promise<LibraryIndex> | undefined;
  let resolveIndex: (index: LibraryIndex) => void;

  function requestIndex(): Promise<LibraryIndex> {
    indexPromise ??= new Promise((resolve) => {
      resolveIndex = resolve;
      environment.requestLibrary();
    });
    return indexPromise;
  }

  function getLibrary(index: LibraryIndex): Library {
    const javaVersion = environment.getJavaVersion();
    if (library?.javaVersion !== javaVersion) library = new Library(index, javaVersion);
    return library;
  }

  function getOutline(doc: Text): SourceFile {
    const outline = outlines.get(doc) ?? outlineSourceFile(doc.toString());
    outlines.set(doc, outline);
    return outline;
  }

  function loadLibrary(index: LibraryIndex): void {
    // Compiles the analysis and decodes the common classes before the first keystroke needs them.
    const otherFiles = environment.listOtherDocuments().map(getOutline);
    findCandidates({
      textBefore: WARM_UP_TEXT,
      prefix: "",
      textAfter: "",
      otherFiles,
      library: getLibrary(index),
    });
    resolveIndex(index);
  }

  async function findCompletions(context: CompletionContext): Promise<CompletionResult | null> {
    const { state, pos, explicit } = context;
    const prefix = context.matchBefore(WORD_BEFORE)?.text ?? "";
    const from = pos - prefix.length;
    const isAfterDot = /(?:\.|::)$/.test(state.sliceDoc(Math.max(0, from - 2), from));
    if (/^\d/.test(prefix) || !(explicit || isAfterDot || prefix.length >= MIN_PREFIX_LENGTH))
      return null;

    const candidates = findCandidates({
      library: getLibrary(await requestIndex()),
      textBefore: state.sliceDoc(0, from),
      prefix,
      textAfter: state.sliceDoc(pos).replace(WORD_AFTER, ""),
      otherFiles: environment.listOtherDocuments().map(getOutline),
    });
    return createResult(candidates, from, prefix, prefix);
  }

  const extension = [
    Prec.highest(keymap.of([{ key: "Enter", run: closeRedundantCompletion }])),
    autocompletion({
      override: [findCompletions],
      activateOnTypingDelay: 60,
      interactionDelay: 0,
      maxRenderedOptions: RENDERED_OPTION_COUNT,
    }),
    EditorView.domEventObservers({ focus: () => void requestIndex() }),
    popupTheme,
  ];
  return { extension, loadLibrary };
}
