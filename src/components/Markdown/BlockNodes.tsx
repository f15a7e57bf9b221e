import { type ReactElement, type ReactNode, use } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../../ui/Text";
import { CodeBlock } from "../CodeBlock/CodeBlock";
import { InlineNodes } from "./InlineNodes";
import { MarkdownContext } from "./markdownContext";
import { MarkdownTable } from "./MarkdownTable";
import { memoizeByNode, type NodeProps } from "./memoizeByNode";
import { getPlainText, type MarkdownNode } from "./parseMarkdown";

/**
 * Nodes are keyed by position. The library's own renderer creates new keys on every parse, which
 * would remount a streaming block on each update.
 */
export function BlockNodes({ nodes }: { nodes: MarkdownNode[] }): ReactNode {
  return nodes.map((node, index) => <MemoizedBlockNode key={index} node={node} />);
}

const MemoizedBlockNode = memoizeByNode(BlockNode);

function BlockNode({ node }: NodeProps): ReactNode {
  if (node.type.startsWith("heading")) return <Heading node={node} />;
  switch (node.type) {
    case "fence":
    case "code_block":
      return <Fence node={node} />;
    case "bullet_list":
    case "ordered_list":
      return <List node={node} />;
    case "table":
      return <MarkdownTable node={node} />;
    case "blockquote":
      return (
        <View style={styles.quote}>
          <BlockNodes nodes={node.children} />
        </View>
      );
    case "hr":
      return <View role="separator" style={styles.rule} />;
    default:
      return <Paragraph node={node} />;
  }
}

function Heading({ node }: NodeProps): ReactElement {
  const isMajor = node.type === "heading1" || node.type === "heading2";
  return (
    <Text role="heading" variant={isMajor ? "heading" : "rowTitle"} style={styles.heading}>
      <InlineNodes nodes={node.children} />
    </Text>
  );
}

function Paragraph({ node }: NodeProps): ReactNode {
  const { tone, renderImage } = use(MarkdownContext);
  const [firstNode, ...otherNodes] = node.children[0]?.children ?? [];
  if (renderImage && firstNode?.type === "image" && otherNodes.length === 0) {
    return renderImage({ source: firstNode.attributes.src, description: getPlainText(firstNode) });
  }
  return (
    <Text selectable color={tone === "secondary" ? "textSecondary" : "textPrimary"}>
      <InlineNodes nodes={node.children} />
    </Text>
  );
}

function Fence({ node }: NodeProps): ReactNode {
  const { renderCodeBlock } = use(MarkdownContext);
  const info = node.sourceInfo.trim();
  const language = info.split(/\s/)[0]?.toLowerCase() || "text";
  const code = node.content.replace(/\n$/, "");
  if (renderCodeBlock) return renderCodeBlock({ code, language, info });
  return <CodeBlock code={code} language={language} />;
}

function List({ node }: NodeProps): ReactElement {
  const startNumber = Number(node.attributes.start ?? 1);
  return (
    <View role="list" style={styles.list}>
      {node.children.map((item, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <Text color="textTertiary" style={styles.marker}>
            {node.type === "ordered_list" ? `${startNumber + index}.` : "•"}
          </Text>
          <View style={styles.listItemContent}>
            <BlockNodes nodes={item.children} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { marginTop: 8 },
  quote: {
    gap: 8,
    paddingLeft: 12,
    paddingVertical: 2,
    borderLeftWidth: 3,
    borderLeftColor: theme.colors.accentBorder,
  },
  rule: { height: 1, marginVertical: 4, backgroundColor: theme.colors.border },
  list: { gap: 6 },
  listItem: { flexDirection: "row", gap: 6 },
  marker: { minWidth: 16, textAlign: "center", fontVariant: ["tabular-nums"] },
  listItemContent: { flex: 1, gap: 6 },
}));
