import { maskCommentsAndLiterals } from "../java/mask";

export type SymbolKind = "class" | "method" | "variable";

// The sources do not compile, so declarations are matched by pattern: a name that follows a type.
const TYPE_END = String.raw`(?:\b(?!(?:return|new|throw|else|case|yield|assert)\s)[\w$]+|[\w\]?>]>|\])\s+`;

const DECLARATION_PATTERNS: Record<SymbolKind, RegExp> = {
  class: /\b(?:class|interface|enum|record)\s+([^\s<({]+)/g,
  method: new RegExp(String.raw`${TYPE_END}([\w$]+)(?=\s*\()`, "g"),
  variable: new RegExp(String.raw`${TYPE_END}([\w$]+)(?=\s*(?:=(?!=)|[;,:)]))`, "g"),
};

export function listDeclaredNames(source: string, kind: SymbolKind): string[] {
  const matches = maskCommentsAndLiterals(source).matchAll(DECLARATION_PATTERNS[kind]);
  return [...matches].map(([, name = ""]) => name);
}
