import { maskCommentsAndLiterals } from "./mask";
import { IDENTIFIER_PATTERN } from "./parser";

export type Range = { from: number; to: number };

/** One declaration or statement of a file or a type body. */
export type OutlineEntry = Range & {
  /** Masked text up to the body or the semicolon. For a field it includes the initializer. */
  header: string;
  /** The range between the braces. Null for an entry that ends with a semicolon. */
  body: Range | null;
};

export type TypeKind = "class" | "interface" | "enum" | "record";

const TYPE_HEADER = new RegExp(
  String.raw`(?:^|[\s@)])(class|interface|enum|record)\s+(${IDENTIFIER_PATTERN})`,
);

/** Returns the offset of the brace that closes the one at `openOffset`, or `limit` if none does. */
function findClosingBrace(masked: string, openOffset: number, limit: number): number {
  const braces = /[{}]/g;
  braces.lastIndex = openOffset;
  let depth = 0;
  while (braces.test(masked) && braces.lastIndex <= limit) {
    depth += masked[braces.lastIndex - 1] === "{" ? 1 : -1;
    if (depth === 0) return braces.lastIndex - 1;
  }
  return limit;
}

/**
 * Splits `range` of masked source at its outermost braces and semicolons. Bodies are skipped, not
 * parsed, so the cost is one scan and a syntax error in a body affects no other entry.
 */
export function listOutlineEntries(
  masked: string,
  range: Range = { from: 0, to: masked.length },
): OutlineEntry[] {
  const entries: OutlineEntry[] = [];
  const delimiters = /[{}();=]/g;
  delimiters.lastIndex = range.from;
  let start = range.from;
  let parenthesisDepth = 0;
  let hasInitializer = false;

  function endEntry(headerEnd: number, to: number, body: Range | null): void {
    const header = masked.slice(start, headerEnd).trimStart();
    if (header || body) entries.push({ from: headerEnd - header.length, to, header, body });
    start = to;
    parenthesisDepth = 0;
    hasInitializer = false;
  }

  while (delimiters.test(masked) && delimiters.lastIndex <= range.to) {
    const offset = delimiters.lastIndex - 1;
    const delimiter = masked[offset];
    if (delimiter === "(") parenthesisDepth += 1;
    else if (delimiter === ")") parenthesisDepth = Math.max(0, parenthesisDepth - 1);
    else if (delimiter === "=") hasInitializer ||= parenthesisDepth === 0;
    else if (delimiter === "{") {
      const bodyEnd = findClosingBrace(masked, offset, range.to);
      delimiters.lastIndex = Math.min(bodyEnd + 1, range.to);
      if (parenthesisDepth === 0 && !hasInitializer) {
        endEntry(offset, delimiters.lastIndex, { from: offset + 1, to: bodyEnd });
      }
    } else endEntry(offset, offset + 1, null);
  }
  endEntry(range.to, range.to, null);
  return entries;
}

/** Lists the top-level entries of unmasked `source`. */
export function outlineSource(source: string): OutlineEntry[] {
  return listOutlineEntries(maskCommentsAndLiterals(source));
}

/** Returns the end of `entry` in unmasked `source`, with a comment that follows on the same line. */
export function findEndWithComment(entry: OutlineEntry, source: string): number {
  return entry.to + (/^[ \t]*\/\/.*/.exec(source.slice(entry.to))?.[0].length ?? 0);
}

/** Returns the kind and name of the type that `entry` declares, or null if it declares none. */
export function getDeclaredType(entry: OutlineEntry): { kind: TypeKind; name: string } | null {
  const [, kind, name] = (entry.body && TYPE_HEADER.exec(entry.header)) ?? [];
  return name ? { kind: kind as TypeKind, name } : null;
}

export function isPackageOrImport(entry: OutlineEntry): boolean {
  return /^(?:package|import)\s/.test(entry.header);
}
