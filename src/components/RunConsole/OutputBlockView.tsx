import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { OutputBlock } from "../../domain/run/output";
import { splitOutputRows } from "../../domain/run/outputRows";
import type { SourceLocation } from "../../domain/run/stackTrace";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { OutputText } from "./OutputText";

export type OutputBlockViewProps = {
  block: OutputBlock;
  paths: string[];
  onJump: (location: SourceLocation) => void;
};

export function OutputBlockView({ block, paths, onJump }: OutputBlockViewProps): ReactElement {
  return (
    <View testID="output-block">
      {splitOutputRows(block, paths).map((row, index) =>
        row.kind === "text" ? (
          <OutputText key={index} segments={row.segments} />
        ) : (
          <Touchable
            key={index}
            role="link"
            onPress={() => onJump(row.location)}
            style={styles.frame}
          >
            <Icon name="return-down-forward" size={16} color="accent" />
            <Text variant="code" color="accent" style={styles.frameText}>
              {row.text}
            </Text>
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: MIN_TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 8 },
  frameText: { flexShrink: 1, textDecorationLine: "underline" },
});
