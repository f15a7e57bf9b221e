import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { RunConsoleProps } from "./actions";
import { ConsoleBody } from "./ConsoleBody";
import { ConsoleHeader } from "./ConsoleHeader";
import { useResultFeedback } from "./useResultFeedback";

/** The console beside the editor on wide screens. It fills its parent. */
export function RunConsolePane({ projectId, actions }: RunConsoleProps): ReactElement {
  useResultFeedback(projectId);
  return (
    <View role="region" aria-label="Console" style={styles.pane}>
      <ConsoleHeader projectId={projectId} onRun={actions.onRun} />
      <ConsoleBody projectId={projectId} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pane: { flex: 1, paddingTop: 6, backgroundColor: theme.colors.surface },
}));
