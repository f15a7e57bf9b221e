// An unterminated string or character literal ends with its line; an unterminated block comment
// or text block ends with the source.
const COMMENT_OR_LITERAL = new RegExp(
  [
    String.raw`//[^\n]*`,
    String.raw`/\*[^]*?(?:\*/|$)`,
    String.raw`"""[^"\\]*(?:(?:\\[^]?|"(?!""))[^"\\]*)*(?:""")?`,
    String.raw`"[^"\\\n]*(?:\\.?[^"\\\n]*)*"?`,
    String.raw`'[^'\\\n]*(?:\\.?[^'\\\n]*)*'?`,
  ].join("|"),
  "g",
);

function maskToken(token: string): string {
  const delimiter = token.charAt(0);
  if (delimiter === "/" || token.length === 1) return " ".repeat(token.length);
  return delimiter + "_".repeat(token.length - 2) + delimiter;
}

/**
 * Replaces comments with spaces and the content of literals with underscores, so that a search
 * finds only code. Offsets are preserved; line breaks inside a masked token are not.
 */
export function maskCommentsAndLiterals(source: string): string {
  return source.replace(COMMENT_OR_LITERAL, maskToken);
}
