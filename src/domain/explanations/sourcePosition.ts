import type { FileContent } from "../project";
import type { RunDiagnostic } from "../run/runRecord";

export interface SourcePosition {
  file: FileContent;
  line: number;
  /** Offset of the diagnostic's column in `file.content`. */
  offset: number;
}

/**
 * Finds the line of `diagnostic` in the current `files`, following it when edits elsewhere have
 * moved it. Returns null when the line itself has changed or occurs more than once.
 */
export function findCurrentPosition(
  diagnostic: RunDiagnostic,
  files: FileContent[],
): SourcePosition | null {
  const file = files.find(({ path }) => path === diagnostic.file);
  if (!file || diagnostic.line === 0) return null;
  const lines = file.content.split("\n");
  let lineIndex = diagnostic.line - 1;
  if (lines[lineIndex] !== diagnostic.sourceLine) {
    lineIndex = lines.indexOf(diagnostic.sourceLine);
    if (lineIndex === -1 || lineIndex !== lines.lastIndexOf(diagnostic.sourceLine)) return null;
  }
  const lineOffset = lines.slice(0, lineIndex).reduce((sum, line) => sum + line.length + 1, 0);
  return { file, line: lineIndex + 1, offset: lineOffset + diagnostic.column - 1 };
}

/** Returns the compiled line from the diagnostic's column on. */
export function getSourceFromColumn({ sourceLine, column }: RunDiagnostic): string {
  return sourceLine.slice(Math.max(column - 1, 0));
}
