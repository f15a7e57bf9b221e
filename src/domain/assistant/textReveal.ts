import { alignToCodePoint } from "../utf16";

/** Each step reveals this fraction of the hidden text, which smooths a burst and bounds the lag. */
const REVEAL_FRACTION = 0.2;
const MAX_WORD_LENGTH = 16;

/** Returns how many UTF-16 code units of a streamed `text` to show after `visibleLength`. */
export function getNextVisibleLength(text: string, visibleLength: number): number {
  const minimumLength = visibleLength + Math.ceil((text.length - visibleLength) * REVEAL_FRACTION);
  const wordRemainder = text.slice(minimumLength, minimumLength + MAX_WORD_LENGTH).search(/\s|$/);
  return alignToCodePoint(text, minimumLength + wordRemainder);
}
