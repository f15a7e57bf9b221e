/** Returns the line of `text` that contains `offset`, counted from 1. */
export function getLineNumber(text: string, offset: number): number {
  return text.slice(0, offset).split("\n").length;
}
