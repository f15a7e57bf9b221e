/** Removes the whitespace that a reader cannot see: at the end of each line and of `text`. */
export function normalizeOutput(text: string): string {
  return text
    .split("\n")
    .map((line) => line.trimEnd())
    .join("\n")
    .trimEnd();
}
