/** Replaces the UTF-16 range [from, to) with `insert`. */
export type TextEdit = { from: number; to: number; insert: string };

/** All offsets refer to `text` before any edit. Ranges must not overlap. */
export function applyTextEdits(text: string, edits: readonly TextEdit[]): string {
  let result = "";
  let offset = 0;
  for (const edit of [...edits].sort((left, right) => left.from - right.from)) {
    result += text.slice(offset, edit.from) + edit.insert;
    offset = edit.to;
  }
  return result + text.slice(offset);
}

function isLowSurrogateAt(text: string, offset: number): boolean {
  return (text.charCodeAt(offset) & 0xfc00) === 0xdc00;
}

/** Returns the smallest single edit from `oldText` to `newText` that splits no surrogate pair. */
export function diffText(oldText: string, newText: string): TextEdit {
  const sharedLength = Math.min(oldText.length, newText.length);
  let from = 0;
  while (from < sharedLength && oldText[from] === newText[from]) from += 1;
  if (from > 0 && isLowSurrogateAt(oldText, from)) from -= 1;

  let oldEnd = oldText.length;
  let newEnd = newText.length;
  while (oldEnd > from && newEnd > from && oldText[oldEnd - 1] === newText[newEnd - 1]) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  const padding = isLowSurrogateAt(oldText, oldEnd) ? 1 : 0;
  return { from, to: oldEnd + padding, insert: newText.slice(from, newEnd + padding) };
}
