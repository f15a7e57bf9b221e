import { EditorState, type Extension, StateField, type Text } from "@codemirror/state";

import { countUtf8Bytes } from "../src/domain/utf8";

function countBytes(text: Text): number {
  return countUtf8Bytes(text.toString());
}

/** The UTF-8 size of the document, updated from the changed ranges only. */
const byteCount = StateField.define<number>({
  create: (state) => countBytes(state.doc),
  update(count, transaction) {
    let newCount = count;
    transaction.changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
      newCount += countBytes(inserted) - countBytes(transaction.startState.doc.slice(from, to));
    });
    return newCount;
  },
});

/** Refuses, as a whole, a change that grows the document past `maxBytes`. */
export function limitDocumentSize(maxBytes: number, onRejected: () => void): Extension {
  const filter = EditorState.transactionFilter.of((transaction) => {
    if (!transaction.docChanged) return transaction;
    const limit = Math.max(maxBytes, transaction.startState.field(byteCount));
    const { length } = transaction.newDoc;
    // A UTF-16 code unit takes one to three bytes, which settles most changes without encoding.
    const isWithinLimit =
      length * 3 <= limit || (length <= limit && transaction.state.field(byteCount) <= limit);
    if (isWithinLimit) return transaction;
    onRejected();
    return [];
  });
  return [byteCount, filter];
}
