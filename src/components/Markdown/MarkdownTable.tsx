import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FlushCard } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { InlineNodes } from "./InlineNodes";
import { getPlainText, type MarkdownNode } from "./parseMarkdown";

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 10;

type Column = { minWidth: number; weight: number };

/** Fills the available width, and scrolls sideways rather than break a word. */
export function MarkdownTable({ node }: { node: MarkdownNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const rows = node.children.flatMap((section) => section.children.map((row) => row.children));
  const columns = (rows[0] ?? []).map((_, columnIndex) =>
    measureColumn(
      rows.flatMap((cells) => cells[columnIndex] ?? []),
      fontScale,
    ),
  );
  const minWidth = columns.reduce((total, column) => total + column.minWidth, 0);

  return (
    <FlushCard>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1, width: minWidth }}>
        <View role="table" style={styles.table}>
          {rows.map((cells, rowIndex) => (
            <View key={rowIndex} role="row" style={rowIndex === 0 ? styles.headerRow : styles.row}>
              {columns.map((column, columnIndex) => (
                <View
                  key={columnIndex}
                  role={rowIndex === 0 ? "columnheader" : "cell"}
                  style={styles.cell(column.minWidth, column.weight)}
                >
                  <Text variant={rowIndex === 0 ? "captionStrong" : "caption"} style={styles.text}>
                    <InlineNodes nodes={cells[columnIndex]?.children ?? []} />
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </FlushCard>
  );
}

/** Estimates from character counts, so that all rows agree without a layout pass. */
function measureColumn(cells: MarkdownNode[], fontScale: number): Column {
  const texts = cells.map(getPlainText);
  const wordLengths = texts.flatMap((text) => text.split(" ")).map((word) => word.length);
  const longestTextLength = Math.max(1, ...texts.map((text) => text.length));
  // A long sentence gets room for several words a line.
  const lineLength = Math.max(...wordLengths, Math.min(longestTextLength / 3, 20));
  return {
    minWidth: (Math.min(lineLength, 32) + 1) * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING,
    weight: Math.max(1, longestTextLength - lineLength),
  };
}

const styles = StyleSheet.create((theme) => ({
  table: { flex: 1 },
  headerRow: { flexDirection: "row", backgroundColor: theme.colors.surfaceRaised },
  row: { flexDirection: "row", borderTopWidth: 1, borderTopColor: theme.colors.border },
  cell: (width: number, weight: number) => ({
    width,
    flexGrow: weight,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 8,
  }),
  text: { lineHeight: 20 },
}));
