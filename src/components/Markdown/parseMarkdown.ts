import {
  type ASTNode,
  MarkdownIt,
  stringToTokens,
  tokensToAST,
} from "react-native-markdown-display";

/** The library's type omits `sourceInfo`, which holds a fence's info string. */
export type MarkdownNode = Omit<ASTNode, "children"> & {
  sourceInfo: string;
  children: MarkdownNode[];
};

type BlockToken = { level: number; map: [startLine: number, endLine: number] | null };

// HTML stays text, as `List<String>` must. Link references are off because blocks are parsed one
// by one, and because `[i]: value` would otherwise disappear.
const fullParser = MarkdownIt({ html: false }).disable("reference");
const blockParser = MarkdownIt({ html: false }).disable(["reference", "inline"]);

export function parseMarkdown(source: string): MarkdownNode[] {
  return tokensToAST(stringToTokens(source, fullParser)) as MarkdownNode[];
}

/** Splits `source` into its top-level blocks, which keep their text while a stream appends. */
export function splitBlocks(source: string): string[] {
  const lines = source.split(/\r\n?|\n/);
  const tokens: BlockToken[] = blockParser.parse(source, {});
  return tokens.flatMap(({ level, map }) =>
    level === 0 && map
      ? [
          lines
            .slice(...map)
            .join("\n")
            .replace(/\n+$/, ""),
        ]
      : [],
  );
}

/** Compares what is rendered of two trees. Each parse creates new nodes with new keys. */
export function areNodesEqual(first: MarkdownNode, second: MarkdownNode | undefined): boolean {
  return (
    first.type === second?.type &&
    first.content === second.content &&
    first.sourceInfo === second.sourceInfo &&
    JSON.stringify(first.attributes) === JSON.stringify(second.attributes) &&
    first.children.length === second.children.length &&
    first.children.every((child, index) => areNodesEqual(child, second.children[index]))
  );
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

export function getPlainText(node: MarkdownNode): string {
  return node.children.length > 0 ? node.children.map(getPlainText).join("") : node.content;
}
