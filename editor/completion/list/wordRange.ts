import type { Text } from "@codemirror/state";

const MAX_WORD_LENGTH = 250;
const WORD_CHARACTER = /[\w$\u00a1-\uffff]/;

/** The identifier around the cursor. `prefix` is its text before the cursor. */
export type WordRange = { from: number; to: number; prefix: string };

export function findWordRange(doc: Text, cursor: number): WordRange {
  const textFrom = Math.max(0, cursor - MAX_WORD_LENGTH);
  const text = doc.sliceString(textFrom, cursor + MAX_WORD_LENGTH);
  const isWordCharacter = (offset: number): boolean =>
    WORD_CHARACTER.test(text.charAt(offset - textFrom));
  let from = cursor;
  let to = cursor;
  while (isWordCharacter(from - 1)) from -= 1;
  while (isWordCharacter(to)) to += 1;
  return { from, to, prefix: doc.sliceString(from, cursor) };
}
