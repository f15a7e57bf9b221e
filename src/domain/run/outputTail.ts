import { type OutputBlock, type OutputSegment, removeFinalLineBreak } from "./output";

/**
 * The console lists this many blocks while a program runs, then only a tail until the run ends.
 * Drawing more at the rate it can arrive takes several frames, which would interrupt scrolling.
 */
export const MAX_LIVE_BLOCK_COUNT = 10;
export const TAIL_ROW_COUNT = 6;
/** The characters of one row on the narrowest phone. */
const TAIL_COLUMN_COUNT = 34;

/** Returns the length of the suffix of `text` that fills the tail's rows. */
function measureTail(text: string): number {
  const row = new RegExp(String.raw`[^\n]{1,${TAIL_COLUMN_COUNT}}\n?|\n`, "gu");
  return (text.match(row) ?? []).slice(-TAIL_ROW_COUNT).join("").length;
}

/** Returns the last rows of the output past `MAX_LIVE_BLOCK_COUNT`, without a final line break. */
export function getOutputTail(output: OutputBlock[]): OutputSegment[] {
  // The last block can be almost empty, but the one before it is longer than the tail.
  const blocks = output.slice(Math.max(MAX_LIVE_BLOCK_COUNT, output.length - 2));
  const segments = blocks.flatMap((block) => block.segments);
  let remainingLength = measureTail(segments.map(({ text }) => text).join(""));
  const tail: OutputSegment[] = [];
  for (const { stream, text } of segments.reverse()) {
    if (remainingLength <= 0) break;
    tail.unshift({ stream, text: text.slice(-remainingLength) });
    remainingLength -= text.length;
  }
  return removeFinalLineBreak(tail);
}
