import { memo, type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import remend, { type RemendOptions } from "remend";

import { BlockNodes } from "./BlockNodes";
import { MarkdownContext, type MarkdownOptions } from "./markdownContext";
import { parseMarkdown, splitBlocks } from "./parseMarkdown";

// `<`, `$` and `![` are more often Java than unfinished HTML, maths or images.
const REMEND_OPTIONS: RemendOptions = {
  htmlTags: false,
  images: false,
  katex: false,
  linkMode: "text-only",
  pendingInlineMarkers: true,
};

type MarkdownProps = MarkdownOptions & {
  source: string;
  /** Closes unfinished emphasis, code and links at the end of `source`. */
  isStreaming?: boolean;
};

/** Renders no HTML and loads no image. When `source` grows, only its last block renders again. */
export function Markdown({
  source,
  isStreaming,
  tone,
  renderCodeBlock,
  renderImage,
}: MarkdownProps): ReactElement {
  const blocks = useMemo(() => splitBlocks(source), [source]);
  const options = useMemo(
    () => ({ tone, renderCodeBlock, renderImage }),
    [tone, renderCodeBlock, renderImage],
  );
  return (
    <MarkdownContext value={options}>
      <View style={styles.blocks}>
        {blocks.map((block, index) => (
          <SourceBlock
            key={index}
            source={
              isStreaming && index === blocks.length - 1 ? remend(block, REMEND_OPTIONS) : block
            }
          />
        ))}
      </View>
    </MarkdownContext>
  );
}

const SourceBlock = memo(function SourceBlock({ source }: { source: string }): ReactElement {
  return <BlockNodes nodes={parseMarkdown(source)} />;
});

const styles = StyleSheet.create({ blocks: { gap: 12 } });
