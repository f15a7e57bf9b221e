import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getOutputTail, MAX_LIVE_BLOCK_COUNT, TAIL_ROW_COUNT } from "../../domain/run/outputTail";
import { findRunRecord } from "../../state/runs/runStore";
import { Text, typography } from "../../ui/Text";
import { OutputText } from "./OutputText";

/** The newest rows of a long output. Its height is reserved, so that an update moves nothing. */
export function OutputTail({ projectId }: { projectId: string }): ReactElement | null {
  const output = useValue(() => findRunRecord(projectId)?.output);
  const { fontScale } = useWindowDimensions();
  if (!output || output.length <= MAX_LIVE_BLOCK_COUNT) return null;
  return (
    <View style={styles.tail}>
      <Text variant="caption" color="textTertiary">
        Newest lines. The rest appears when the run ends.
      </Text>
      <View style={{ minHeight: TAIL_ROW_COUNT * typography.code.lineHeight * fontScale }}>
        <OutputText segments={getOutputTail(output)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tail: {
    gap: 6,
    marginTop: 8,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
}));
