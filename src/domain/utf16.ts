/** Returns `offset`, or the offset after it if `offset` splits a surrogate pair of `text`. */
export function alignToCodePoint(text: string, offset: number): number {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset + 1 : offset;
}
