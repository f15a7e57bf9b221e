import {
  type Input,
  Parser,
  type PartialParse,
  type SyntaxNode,
  type TreeFragment,
} from "@lezer/common";
import { styleTags, tags } from "@lezer/highlight";
import { parser } from "@lezer/java";

/** Regular expression source for one Java identifier, as the grammar defines it. */
export const IDENTIFIER_PATTERN = String.raw`[A-Za-z_$\u00a1-\uffff][\w$\u00a1-\uffff]*`;

// The grammar reserves the words of module-info.java everywhere, which would break `int to`.
const MODULE_WORD_START = /\b(?=(?:to|with|uses|opens|exports|requires|provides|transitive)\b)./g;

/** Reads the module words as identifiers, by showing the grammar a "$" as their first letter. */
class JavaParser extends Parser {
  constructor(private readonly grammar: typeof parser) {
    super();
  }

  configure(config: Parameters<typeof parser.configure>[0]): JavaParser {
    return new JavaParser(this.grammar.configure(config));
  }

  createParse(
    input: Input,
    fragments: readonly TreeFragment[],
    ranges: readonly { from: number; to: number }[],
  ): PartialParse {
    const maskedInput: Input = {
      length: input.length,
      lineChunks: input.lineChunks,
      chunk: (from) => input.chunk(from).replace(MODULE_WORD_START, "$"),
      read: (from, to) => input.read(from, to).replace(MODULE_WORD_START, "$"),
    };
    return this.grammar.createParse(maskedInput, fragments, ranges);
  }
}

export const javaParser = new JavaParser(parser).configure({
  // An incremental parse reuses only whole buffers, and none in a source shorter than four of them.
  bufferLength: 128,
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
export function parseMembers(source: string, fragments?: readonly TreeFragment[]): SyntaxNode {
  return memberParser.parse(source, fragments).topNode;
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
