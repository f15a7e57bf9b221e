import type { DiagnosticContext, Explanation } from "./explanation";
import { findCurrentPosition } from "./sourcePosition";

// "class" and the primitive types are omitted: Class, Double and Long are valid at a line's start.
const STATEMENT_KEYWORDS =
  "public private protected static final import package if else while for switch try return".split(
    " ",
  );

/** Returns the only one of `candidates` that differs from `name` in letter case alone. */
export function findCaseVariant(name: string, candidates: string[]): string | undefined {
  const lowerCaseName = name.toLowerCase();
  const variants = new Set(
    candidates.filter((candidate) => candidate.toLowerCase() === lowerCaseName),
  );
  return variants.size === 1 && !variants.has(name) ? [...variants][0] : undefined;
}

/** `columnIndex` is the index of `name` in the diagnostic's source line. */
export function explainLetterCase(
  { diagnostic, files }: DiagnosticContext,
  { name, correctName, columnIndex }: { name: string; correctName: string; columnIndex: number },
): Explanation {
  const explanation = {
    title: `Did you mean ${correctName}?`,
    body: `Capital letters matter in Java, so \`${name}\` and \`${correctName}\` are different names.`,
    lessonId: "compiler-errors",
  };
  const position = findCurrentPosition(diagnostic, files);
  if (!position || columnIndex < 0 || !diagnostic.sourceLine.startsWith(name, columnIndex))
    return explanation;
  const from = position.offset - (diagnostic.column - 1) + columnIndex;
  const edits = [{ from, to: from + name.length, insert: correctName }];
  const label = `Change to ${correctName}`;
  return { ...explanation, fix: { kind: "editText", label, path: position.file.path, edits } };
}

/** Explains a syntax error on a line that starts with a capitalized keyword, such as "If". */
export function explainKeywordCase(context: DiagnosticContext): Explanation | null {
  const [, indentation = "", name = ""] =
    /^(\s*)([A-Z][a-z]+)\b/.exec(context.diagnostic.sourceLine) ?? [];
  const correctName = findCaseVariant(name, STATEMENT_KEYWORDS);
  if (correctName === undefined) return null;
  return explainLetterCase(context, { name, correctName, columnIndex: indentation.length });
}
