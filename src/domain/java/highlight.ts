import type { Tree } from "@lezer/common";
import { highlightTree, tagHighlighter, tags } from "@lezer/highlight";

import { javaParser } from "./parser";

export const SYNTAX_ROLES = ["keyword", "type", "string", "number", "method", "comment"] as const;

export type SyntaxRole = (typeof SYNTAX_ROLES)[number];

export type HighlightToken = { text: string; role: SyntaxRole | null };

const highlighter = tagHighlighter([
  { tag: [tags.keyword, tags.bool, tags.standard(tags.typeName)], class: "keyword" },
  { tag: [tags.typeName, tags.annotation], class: "type" },
  { tag: [tags.string, tags.character], class: "string" },
  { tag: tags.number, class: "number" },
  { tag: tags.function(tags.variableName), class: "method" },
  { tag: tags.variableName, class: "name" },
  { tag: tags.comment, class: "comment" },
]);

// The grammar reads `Math` in `Math.abs` as a variable, and so the name of a top-level method.
function getNameRole(name: string, nextCharacter: string | undefined): SyntaxRole | null {
  if (nextCharacter === "(") return "method";
  return /^[A-Z].*[a-z]|^IO$/.test(name) ? "type" : null;
}

/** Reports the highlighted ranges of `text`, which starts at `textOffset` in `tree`, in order. */
export function forEachHighlight(
  tree: Tree,
  text: string,
  textOffset: number,
  onHighlight: (from: number, to: number, role: SyntaxRole) => void,
): void {
  function reportRange(from: number, to: number, className: string): void {
    const role =
      className === "name"
        ? getNameRole(text.slice(from - textOffset, to - textOffset), text[to - textOffset])
        : SYNTAX_ROLES.find((candidate) => className.startsWith(candidate));
    if (role) onHighlight(from, to, role);
  }
  highlightTree(tree, highlighter, reportRange, textOffset, textOffset + text.length);
}

/** Splits `source` into tokens whose concatenated text equals `source`. */
export function highlightJava(source: string): HighlightToken[] {
  const tokens: HighlightToken[] = [];
  let offset = 0;

  function appendToken(end: number, role: SyntaxRole | null): void {
    if (end > offset) tokens.push({ text: source.slice(offset, end), role });
    offset = end;
  }

  forEachHighlight(javaParser.parse(source), source, 0, (from, to, role) => {
    appendToken(from, null);
    appendToken(to, role);
  });
  appendToken(source.length, null);
  return tokens;
}
