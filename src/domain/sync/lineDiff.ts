import { structuredPatch } from "diff";

const CONTEXT_LINE_COUNT = 2;
// Myers' algorithm is quadratic in the number of changed lines.
const MAX_CHANGED_LINE_COUNT = 400;

const SIDES_BY_MARKER = { "-": "original", "+": "copy", " ": "both" } as const;

/** `lineNumber` counts from 1 in the copy for the side "copy", and in the original otherwise. */
export type DiffLine = { side: "original" | "copy" | "both"; lineNumber: number; text: string };

/** Returns the changed lines with context, in hunks, or null if too many lines differ. */
export function createLineDiff(original: string, copy: string): DiffLine[][] | null {
  const patch = structuredPatch("", "", original, copy, undefined, undefined, {
    context: CONTEXT_LINE_COUNT,
    maxEditLength: MAX_CHANGED_LINE_COUNT,
  });
  if (!patch) return null;
  return patch.hunks.map(({ oldStart, newStart, lines }) => {
    let originalLineNumber = oldStart - 1;
    let copyLineNumber = newStart - 1;
    // A line that starts with a backslash reports a missing final line break.
    return lines
      .filter((line) => !line.startsWith("\\"))
      .map((line) => {
        const side = SIDES_BY_MARKER[line[0] as keyof typeof SIDES_BY_MARKER];
        if (side !== "copy") originalLineNumber += 1;
        if (side !== "original") copyLineNumber += 1;
        const lineNumber = side === "copy" ? copyLineNumber : originalLineNumber;
        return { side, lineNumber, text: line.slice(1) };
      });
  });
}
