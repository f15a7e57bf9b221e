import { z } from "zod";

import { alignToCodePoint } from "../utf16";

/** A block is one row of the virtualized list. These limits bound the cost of drawing one row. */
export const MAX_BLOCK_LINE_COUNT = 50;
export const MAX_BLOCK_LENGTH = 1200;

const outputSegmentSchema = z.object({ stream: z.enum(["stdout", "stderr"]), text: z.string() });

export const outputBlockSchema = z.object({
  segments: z.array(outputSegmentSchema),
  /** Total length of the segments' text, in UTF-16 code units. */
  length: z.number().int(),
  lineBreakCount: z.number().int(),
});

export type OutputSegment = z.infer<typeof outputSegmentSchema>;
export type OutputStream = OutputSegment["stream"];
export type OutputBlock = z.infer<typeof outputBlockSchema>;

const EMPTY_BLOCK: OutputBlock = { segments: [], length: 0, lineBreakCount: 0 };

/**
 * Returns `blocks` with `text` appended. Every block but the last keeps its identity, so a list
 * redraws only its tail.
 */
export function appendOutput(
  blocks: OutputBlock[],
  stream: OutputStream,
  text: string,
): OutputBlock[] {
  if (text === "") return blocks;
  const nextBlocks = blocks.slice(0, -1);
  let openBlock = blocks.at(-1) ?? EMPTY_BLOCK;
  let offset = 0;
  while (offset < text.length) {
    if (isBlockFull(openBlock)) {
      nextBlocks.push(openBlock);
      openBlock = EMPTY_BLOCK;
    }
    const { end, lineBreakCount } = measureFittingText(openBlock, text, offset);
    openBlock = {
      segments: appendSegment(openBlock.segments, { stream, text: text.slice(offset, end) }),
      length: openBlock.length + end - offset,
      lineBreakCount: openBlock.lineBreakCount + lineBreakCount,
    };
    offset = end;
  }
  nextBlocks.push(openBlock);
  return nextBlocks;
}

/** Returns the text of `stream`, or of both streams in order of arrival when it is omitted. */
export function getOutputText(blocks: OutputBlock[], stream?: OutputStream): string {
  return blocks
    .flatMap((block) => block.segments)
    .filter((segment) => stream === undefined || segment.stream === stream)
    .map((segment) => segment.text)
    .join("");
}

export function removeFinalLineBreak(segments: OutputSegment[]): OutputSegment[] {
  const lastSegment = segments.at(-1);
  if (!lastSegment?.text.endsWith("\n")) return segments;
  return [...segments.slice(0, -1), { ...lastSegment, text: lastSegment.text.slice(0, -1) }];
}

// A block ends at the first line break past half of its capacity, so only a line longer than the
// other half is ever split between two blocks.
function isFullAtLineEnd(length: number, lineBreakCount: number): boolean {
  return lineBreakCount >= MAX_BLOCK_LINE_COUNT || length >= MAX_BLOCK_LENGTH / 2;
}

function isBlockFull({ segments, length, lineBreakCount }: OutputBlock): boolean {
  const isAtLineEnd = segments.at(-1)?.text.endsWith("\n") ?? false;
  return length >= MAX_BLOCK_LENGTH || (isAtLineEnd && isFullAtLineEnd(length, lineBreakCount));
}

function measureFittingText(
  block: OutputBlock,
  text: string,
  offset: number,
): { end: number; lineBreakCount: number } {
  const candidate = text.slice(offset, offset + MAX_BLOCK_LENGTH - block.length);
  let lineBreakCount = 0;
  let index = candidate.indexOf("\n");
  while (index !== -1) {
    lineBreakCount += 1;
    if (isFullAtLineEnd(block.length + index + 1, block.lineBreakCount + lineBreakCount)) {
      return { end: offset + index + 1, lineBreakCount };
    }
    index = candidate.indexOf("\n", index + 1);
  }
  return { end: alignToCodePoint(text, offset + candidate.length), lineBreakCount };
}

function appendSegment(segments: OutputSegment[], segment: OutputSegment): OutputSegment[] {
  const lastSegment = segments.at(-1);
  if (lastSegment?.stream !== segment.stream) return [...segments, segment];
  return [...segments.slice(0, -1), { ...segment, text: lastSegment.text + segment.text }];
}
