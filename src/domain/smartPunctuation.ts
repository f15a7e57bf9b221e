/** The curly quotes that keyboards type, each with its straight form. */
export const STRAIGHT_QUOTES = new Map(
  Object.entries({ "“": '"', "”": '"', "„": '"', "‘": "'", "’": "'" }),
);

/**
 * Undoes iOS smart punctuation, which TextInput cannot turn off. Only a change that one keystroke
 * makes is reverted, so pasted text stays as it is.
 */
export function revertSmartPunctuation(previousText: string, text: string): string {
  let index = 0;
  while (index < text.length && text[index] === previousText[index]) index++;
  const before = text.slice(0, index);
  const character = text.charAt(index);
  const after = text.slice(index + 1);

  const straightQuote = STRAIGHT_QUOTES.get(character);
  if (straightQuote && previousText === before + after) return before + straightQuote + after;
  // A second hyphen turns the first into an em dash.
  if (character === "—" && previousText === `${before}-${after}`) return `${before}--${after}`;
  return text;
}
