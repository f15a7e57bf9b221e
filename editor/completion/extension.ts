import type { Extension, Text } from "@codemirror/state";
import { EditorView } from "@codemirror/view";

import type { LibraryIndex } from "../../src/domain/java/libraryIndex";
import type { JavaVersion } from "../../src/domain/javaVersion";
import type { Candidate } from "./candidate";
import { findCandidates } from "./findCandidates";
import { completionKeymap, openCompletion } from "./list/commands";
import { completionPopup } from "./list/popup";
import { candidateSource, closeList, completionField } from "./list/state";
import type { WordRange } from "./list/wordRange";
import { Library } from "./model/Library";
import { outlineSourceFile, type SourceFile } from "./model/SourceFile";

const WARM_UP_TEXT = "class A { void f(List<String> names) { names.forEach(name -> name.trim().";

type CompletionEnvironment = {
  getJavaVersion: () => JavaVersion;
  listOtherDocuments: () => Text[];
  requestLibrary: () => void;
  reportError: (error: unknown) => void;
};

export type ProjectCompletion = {
  extension: Extension;
  loadLibrary: (index: LibraryIndex, view: EditorView) => void;
};

export function createCompletion(environment: CompletionEnvironment): ProjectCompletion {
  const outlines = new WeakMap<Text, SourceFile>();
  let isIndexRequested = false;
  let libraryIndex: LibraryIndex | undefined;
  let library: Library | undefined;

  function requestIndex(): void {
    if (!isIndexRequested) environment.requestLibrary();
    isIndexRequested = true;
  }

  function getOutline(doc: Text): SourceFile {
    const outline = outlines.get(doc) ?? outlineSourceFile(doc.toString());
    outlines.set(doc, outline);
    return outline;
  }

  /** Finds nothing until the index has loaded. */
  function findProjectCandidates(
    textBefore: string,
    prefix: string,
    textAfter: string,
  ): Candidate[] {
    requestIndex();
    if (!libraryIndex) return [];
    const javaVersion = environment.getJavaVersion();
    if (library?.javaVersion !== javaVersion) library = new Library(libraryIndex, javaVersion);
    const otherFiles = environment.listOtherDocuments().map(getOutline);
    return findCandidates({ textBefore, prefix, textAfter, otherFiles, library });
  }

  function findWordCandidates(doc: Text, { from, to, prefix }: WordRange): Candidate[] {
    // The search runs inside the keystroke's transaction, which an exception would discard.
    try {
      return findProjectCandidates(doc.sliceString(0, from), prefix, doc.sliceString(to));
    } catch (error) {
      environment.reportError(error);
      return [];
    }
  }

  function loadLibrary(index: LibraryIndex, view: EditorView): void {
    libraryIndex = index;
    // Compiles the analysis and decodes the common classes before the first keystroke needs them.
    findProjectCandidates(WARM_UP_TEXT, "", "");
    const isWordPending = Boolean(view.state.field(completionField, false));
    if (isWordPending) openCompletion(view);
  }

  const extension = [
    candidateSource.of(findWordCandidates),
    completionField,
    completionKeymap,
    completionPopup,
    EditorView.focusChangeEffect.of((_state, isFocused) => (isFocused ? null : closeList.of(null))),
    EditorView.domEventObservers({ focus: requestIndex }),
  ];
  return { extension, loadLibrary };
}
