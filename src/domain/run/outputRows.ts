import { type OutputBlock, type OutputSegment, removeFinalLineBreak } from "./output";
import { locateStackFrame, parseStackFrame, type SourceLocation } from "./stackTrace";

export type OutputRow =
  | { kind: "text"; segments: OutputSegment[] }
  | { kind: "frame"; text: string; location: SourceLocation };

/**
 * Splits `block` into runs of text and the stack frames that lie in one of `paths`. Rows are drawn
 * one under another, so each loses its final line break.
 */
export function splitOutputRows(block: OutputBlock, paths: string[]): OutputRow[] {
  const rows: OutputRow[] = [];
  for (const { stream, text } of block.segments) {
    const lines = stream === "stderr" ? text.split(/^/m) : [text];
    for (const line of lines) {
      const frame = stream === "stderr" ? parseStackFrame(line) : null;
      const location = frame && locateStackFrame(frame, paths);
      if (location) rows.push({ kind: "frame", text: line.trim(), location });
      else appendText(rows, { stream, text: line });
    }
  }
  return rows.map((row) =>
    row.kind === "text" ? { ...row, segments: removeFinalLineBreak(row.segments) } : row,
  );
}

function appendText(rows: OutputRow[], segment: OutputSegment): void {
  const lastRow = rows.at(-1);
  if (lastRow?.kind !== "text") {
    rows.push({ kind: "text", segments: [segment] });
    return;
  }
  const lastSegment = lastRow.segments.at(-1);
  if (lastSegment?.stream === segment.stream) lastSegment.text += segment.text;
  else lastRow.segments.push(segment);
}
