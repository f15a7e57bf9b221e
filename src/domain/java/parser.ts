import type { SyntaxNode } from "@lezer/common";
import { styleTags, tags } from "@lezer/highlight";
import { parser } from "@lezer/java";

/** Regular expression source for one Java identifier, as the grammar defines it. */
export const IDENTIFIER_PATTERN = String.raw`[A-Za-z_$\u00a1-\uffff][\w$\u00a1-\uffff]*`;

export const javaParser = parser.configure({
  props: [
    styleTags({
      "record sealed permits": tags.keyword,
      "ClassDeclaration/Definition InterfaceDeclaration/Definition EnumDeclaration/Definition":
        tags.typeName,
      "RecordDeclaration/Definition ConstructorDeclaration/Definition TypeParameter/Definition":
        tags.typeName,
    }),
  ],
});

const memberParser = javaParser.configure({ top: "ClassContent" });

/** Parses the members of a class body or of a compact source file. */
export function parseMembers(source: string): SyntaxNode {
  return memberParser.parse(source).topNode;
}

export function getNodeText(node: SyntaxNode, source: string): string {
  return source.slice(node.from, node.to);
}

export function hasSyntaxError(node: SyntaxNode): boolean {
  let hasError = false;
  node.cursor().iterate((descendant) => {
    hasError ||= descendant.type.isError;
  });
  return hasError;
}
