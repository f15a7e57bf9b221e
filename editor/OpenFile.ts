import { ChangeSet, type EditorState, type StateEffect, type Transaction } from "@codemirror/state";

import type { TextEdit } from "../src/domain/textEdit";

// The app's view of a file lags by the changes in flight, which are far fewer than this.
const RETAINED_CHANGE_COUNT = 500;

/** A document with its undo history, cursor and scroll position. */
export class OpenFile {
  /** Restores the scroll position when the file is shown again. */
  scrollEffect: StateEffect<unknown> | undefined;
  private revision = 0;
  private readonly recentChanges: ChangeSet[] = [];

  constructor(
    readonly id: string,
    public path: string,
    public state: EditorState,
  ) {}

  /** Advances to the state after `transaction` and returns its edits. */
  recordTransaction(transaction: Transaction): TextEdit[] {
    this.state = transaction.state;
    if (!transaction.docChanged) return [];
    this.revision += 1;
    this.recentChanges.push(transaction.changes);
    if (this.recentChanges.length > RETAINED_CHANGE_COUNT) this.recentChanges.shift();
    this.scrollEffect = this.scrollEffect?.map(transaction.changes);

    const edits: TextEdit[] = [];
    transaction.changes.iterChanges((from, to, _newFrom, _newTo, inserted) =>
      edits.push({ from, to, insert: inserted.toString() }),
    );
    return edits;
  }

  /** Maps `edits`, made against `revision`, over the changes since then. */
  rebaseEdits(revision: number, edits: TextEdit[]): ChangeSet {
    const firstIndex = this.recentChanges.length - (this.revision - revision);
    if (firstIndex < 0) {
      throw new RangeError(`revision ${revision} is no longer retained at ${this.revision}`);
    }
    const laterChanges = this.recentChanges.slice(firstIndex);
    const baseLength = laterChanges[0]?.length ?? this.state.doc.length;
    return laterChanges.reduce(
      (changes, laterChange) => changes.map(laterChange),
      ChangeSet.of(edits, baseLength),
    );
  }
}
