import { isolateHistory } from "@codemirror/commands";
import {
  Compartment,
  EditorState,
  type Extension,
  type Transaction,
  type TransactionSpec,
} from "@codemirror/state";
import { EditorView, logException } from "@codemirror/view";

import type { EditorSettings, LineMarker } from "../src/components/CodeEditor/protocol";
import type { LibraryIndex } from "../src/domain/java/libraryIndex";
import type { TextEdit } from "../src/domain/textEdit";
import { postToHost } from "./bridge";
import { createCompletion, type ProjectCompletion } from "./completion/extension";
import { closeList } from "./completion/list/state";
import { editingExtensions } from "./extensions";
import { javaSupport } from "./javaSupport";
import { setLineMarkers } from "./lineMarkers";
import { OpenFile } from "./OpenFile";
import { isSearchActive, restoreSearch } from "./search";
import { limitDocumentSize } from "./sizeLimit";
import { applyAppearance } from "./theme";

const fileSettings = new Compartment();

/** The open files and the one view that shows them in turn. */
export class Workspace {
  readonly view: EditorView;
  private readonly files = new Map<string, OpenFile>();
  private readonly completion: ProjectCompletion;
  private activeFile: OpenFile | undefined;
  private settings: EditorSettings | undefined;
  private hasReportedSelection = false;

  constructor(parent: HTMLElement) {
    this.view = new EditorView({
      parent,
      extensions: EditorView.editable.of(false),
      dispatchTransactions: (transactions) => this.commitToView(transactions),
    });
    this.completion = createCompletion({
      getJavaVersion: () => this.getSettings().javaVersion,
      listOtherDocuments: () =>
        [...this.files.values()]
          .filter((file) => file !== this.activeFile && file.path.endsWith(".java"))
          .map((file) => file.state.doc),
      requestLibrary: () => postToHost({ type: "libraryRequested" }),
      reportError: (error) => logException(this.view.state, error),
    });
  }

  applySettings(settings: EditorSettings): void {
    this.settings = settings;
    applyAppearance(settings);
    if (this.activeFile) this.reconfigureFile(this.activeFile);
    this.view.requestMeasure();
  }

  loadLibrary(library: LibraryIndex): void {
    this.completion.loadLibrary(library, this.view);
  }

  /** The language is added when the file is first shown, so that hidden files are not parsed. */
  openFile(fileId: string, path: string, content: string): void {
    const extensions = [editingExtensions, fileSettings.of([])];
    const file = new OpenFile(fileId, path, EditorState.create({ doc: content, extensions }));
    this.files.set(fileId, file);
  }

  renameFile(fileId: string, path: string): void {
    const file = this.getFile(fileId);
    file.path = path;
    if (file === this.activeFile) this.reconfigureFile(file);
  }

  closeFile(fileId: string): void {
    this.files.delete(fileId);
  }

  showFile(fileId: string): void {
    const file = this.getFile(fileId);
    if (this.activeFile) {
      this.activeFile.scrollEffect = this.view.scrollSnapshot();
      this.view.dispatch({ effects: closeList.of(null) });
    }
    this.reconfigureFile(file);
    this.activeFile = file;
    this.view.setState(file.state);
    this.view.dispatch({ effects: file.scrollEffect ?? EditorView.scrollIntoView(0) });
    restoreSearch(this.view);
    this.reportSelection(file);
  }

  applyEdits(fileId: string, revision: number, edits: TextEdit[]): void {
    const file = this.getFile(fileId);
    // Without `filter: false` the size limit could refuse content that the store already holds.
    this.dispatchToFile(file, {
      changes: file.rebaseEdits(revision, edits),
      annotations: isolateHistory.of("full"),
      filter: false,
    });
  }

  setMarkers(fileId: string, markers: LineMarker[]): void {
    this.dispatchToFile(this.getFile(fileId), { effects: setLineMarkers.of(markers) });
  }

  revealPosition(fileId: string, lineNumber: number, column: number): void {
    const file = this.getFile(fileId);
    const { doc } = file.state;
    const line = doc.line(Math.max(1, Math.min(lineNumber, doc.lines)));
    const anchor = Math.min(line.from + Math.max(0, column - 1), line.to);
    file.scrollEffect = EditorView.scrollIntoView(anchor, { y: "center", xMargin: 32 });
    this.dispatchToFile(file, { selection: { anchor }, effects: file.scrollEffect });
  }

  private getSettings(): EditorSettings {
    if (!this.settings) throw new Error("the configure message must precede all others");
    return this.settings;
  }

  private getFile(fileId: string): OpenFile {
    const file = this.files.get(fileId);
    if (!file) throw new Error(`fileId ${fileId} is not open`);
    return file;
  }

  private reconfigureFile(file: OpenFile): void {
    const { isWordWrapEnabled, maxFileBytes } = this.getSettings();
    const extensions: Extension = [
      limitDocumentSize(maxFileBytes, () => postToHost({ type: "sizeLimitExceeded" })),
      EditorView.contentAttributes.of({ "aria-label": `Code of ${file.path}`, tabindex: "0" }),
      isWordWrapEnabled ? EditorView.lineWrapping : [],
      file.path.endsWith(".java") ? [javaSupport, this.completion.extension] : [],
    ];
    this.dispatchToFile(file, { effects: fileSettings.reconfigure(extensions) });
  }

  private dispatchToFile(file: OpenFile, spec: TransactionSpec): void {
    if (file === this.activeFile) this.view.dispatch(spec);
    else this.commitTransaction(file, file.state.update(spec));
  }

  private commitTransaction(file: OpenFile, transaction: Transaction): void {
    const edits = file.recordTransaction(transaction);
    if (edits.length > 0) postToHost({ type: "changed", fileId: file.id, edits });
  }

  private commitToView(transactions: readonly Transaction[]): void {
    const file = this.activeFile;
    // Update listeners may dispatch, so the file advances before the view does.
    if (file) for (const transaction of transactions) this.commitTransaction(file, transaction);
    this.view.update(transactions);
    if (file && transactions.some(({ selection, docChanged }) => selection || docChanged)) {
      this.reportSelection(file);
    }
  }

  private reportSelection({ id: fileId, state }: OpenFile): void {
    const { from, to } = state.selection.main;
    // A match that the find bar selected is not a selection of the user's.
    const isEmpty = from === to || (isSearchActive() && !this.view.hasFocus);
    if (isEmpty && !this.hasReportedSelection) return;
    this.hasReportedSelection = !isEmpty;
    if (isEmpty) return postToHost({ type: "selectionChanged", selection: null });
    const startLine = state.doc.lineAt(from).number;
    // A selection that ends with a line break does not include the next line.
    const endLine = state.doc.lineAt(to - 1).number;
    postToHost({ type: "selectionChanged", selection: { fileId, from, to, startLine, endLine } });
  }
}
