import type { ReactNode } from "react";
import { Linking, Text as NativeText } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { runAction } from "../../ui/overlays/toasts";
import { fonts } from "../../ui/theme";
import { memoizeByNode, type NodeProps } from "./memoizeByNode";
import { isWebUrl, type MarkdownNode } from "./parseMarkdown";

// Nested text takes no padding on a phone, so narrow no-break spaces pad inline code.
const CODE_PADDING = "\u202F";

/** Must be inside a `Text`, whose size and colour it inherits. */
export function InlineNodes({ nodes }: { nodes: MarkdownNode[] }): ReactNode {
  return nodes.map((node, index) => <MemoizedInlineNode key={index} node={node} />);
}

const MemoizedInlineNode = memoizeByNode(InlineNode);

function InlineNode({ node }: NodeProps): ReactNode {
  const children = <InlineNodes nodes={node.children} />;
  switch (node.type) {
    case "text":
      return node.content;
    case "softbreak":
      return " ";
    case "hardbreak":
      return "\n";
    case "code_inline":
      return (
        <NativeText style={styles.codeChip}>
          {CODE_PADDING}
          <NativeText style={styles.code}>{node.content}</NativeText>
          {CODE_PADDING}
        </NativeText>
      );
    case "strong":
    case "em":
    case "s":
      return <NativeText style={styles[node.type]}>{children}</NativeText>;
    case "link": {
      const url: string = node.attributes.href;
      if (!isWebUrl(url)) return children;
      return (
        <NativeText role="link" style={styles.link} onPress={() => openLink(url)}>
          {children}
        </NativeText>
      );
    }
    default:
      return children;
  }
}

function openLink(url: string): void {
  runAction("Could not open the link", () => Linking.openURL(url));
}

const styles = StyleSheet.create((theme) => ({
  strong: { fontFamily: fonts.semibold },
  em: { fontFamily: fonts.italic },
  s: { textDecorationLine: "line-through" },
  link: { color: theme.colors.accent, textDecorationLine: "underline" },
  codeChip: { borderRadius: 5, backgroundColor: theme.colors.accentSoft },
  code: { fontFamily: fonts.mono, fontSize: 13, letterSpacing: 0, color: theme.colors.accent },
}));
