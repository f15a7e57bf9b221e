import { MAX_STDIN_BYTES } from "./project";
import { countUtf8Bytes } from "./utf8";

const MAX_ARGS_BYTES = 16 * 1024;

// An escaped character, a single-quoted string or a double-quoted string, as in a POSIX shell.
const QUOTED_TOKEN = /\\[^]|'[^']*'|"(?:[^"\\]|\\[^])*"/g;

/** Returns the message for the user, or null when `text` is within the limit of `field`. */
export function validateInputSize(field: "args" | "stdin", text: string): string | null {
  const maxBytes = field === "args" ? MAX_ARGS_BYTES : MAX_STDIN_BYTES;
  if (countUtf8Bytes(text) <= maxBytes) return null;
  return `That would go over the limit of ${maxBytes / 1024} KB, so it was not added.`;
}

/** Returns the message for the user, or null when the server can split `args`. */
export function validateArgsSyntax(args: string): string | null {
  const unquotedText = args.replace(QUOTED_TOKEN, "");
  const quote = /["']/.exec(unquotedText)?.[0];
  if (quote) return `A ${quote} is opened but not closed.`;
  return unquotedText.endsWith("\\") ? "The line cannot end with a single \\." : null;
}
