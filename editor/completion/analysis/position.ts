import type { SyntaxNode } from "@lezer/common";

import type { CursorContext } from "./cursor";
import { findAncestorNode } from "./variables";

/** What the grammar allows for a word that has no dot before it. */
export type Position =
  | "annotation"
  | "constructorCall"
  /** A modifier or a type, in the header of a type or a member. */
  | "member"
  | "afterTypeName"
  | "afterParameters"
  | "newName"
  /** A declaration or a bare statement, outside any type. */
  | "topLevel"
  | "statement"
  /** After `->`, `:` or `)`, where either a statement or a value can follow. */
  | "statementOrExpression"
  | "expression";

const MODIFIER =
  "public|private|protected|static|final|abstract|synchronized|default|sealed|volatile|transient|native";
const TYPE_KEYWORD = "class|interface|enum|record";

const STARTS_DECLARATION = new RegExp(`^(?:${MODIFIER}|${TYPE_KEYWORD})\\b`);
const NAMES_TYPE = new RegExp(`\\b(?:${TYPE_KEYWORD})\\s+\\S`);
const ENDS_BEFORE_TYPE = [
  /(?:^|[(,<]|@\w+)\s*$/,
  new RegExp(`\\b(?:${MODIFIER}|extends|implements|permits|throws|super)\\s*$`),
  // The type parameters of a generic method.
  new RegExp(`(?:^|\\b(?:${MODIFIER}))\\s*<[^(]*>\\s*$`),
];

function isInMemberHeader(node: SyntaxNode): boolean {
  const container = findAncestorNode(node, [
    "Block",
    "ConstructorBody",
    "ClassBody",
    "VariableDeclarator",
  ]);
  return container === null || container.name === "ClassBody";
}

function getHeaderPosition(precedingText: string): Position {
  if (ENDS_BEFORE_TYPE.some((pattern) => pattern.test(precedingText))) return "member";
  if (NAMES_TYPE.test(precedingText)) return "afterTypeName";
  return /\)\s*$/.test(precedingText) ? "afterParameters" : "newName";
}

/** `precedingText` is the code from the start of the statement or member to the word. */
export function getPosition({ node, scope }: CursorContext, precedingText: string): Position {
  if (precedingText.endsWith("@")) return "annotation";
  if (/\bnew\s+$/.test(precedingText)) return "constructorCall";

  // Top-level code is parsed as one block of the implicit class, which has no name.
  const isTopLevel =
    scope.enclosingTypes[0]?.simpleName === "" &&
    findAncestorNode(node, ["Block"])?.parent?.name === "ClassContent";
  if (isTopLevel && precedingText === "") return "topLevel";
  const isTopLevelHeader =
    isTopLevel && STARTS_DECLARATION.test(precedingText) && !precedingText.includes("=");
  if (isTopLevelHeader || isInMemberHeader(node)) return getHeaderPosition(precedingText);
  if (node.name === "Definition") return "newName";

  if (/(?:^|\belse|\bdo)\s*$/.test(precedingText)) return "statement";
  return /(?:->|[:)])\s*$/.test(precedingText) ? "statementOrExpression" : "expression";
}
