import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { isLaunchable } from "../../domain/java/mainMethod";
import { getOutputText } from "../../domain/run/output";
import type { RunStatus } from "../../domain/run/runRecord";
import { findLoadedFiles, findProject } from "../../state/projects/projectStore";
import { useRunRecord } from "../../state/runs/runHooks";
import { isRunBlocked$ } from "../../state/runs/runStore";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Notice } from "../../ui/Notice";
import { spacing } from "../../ui/theme";
import type { RunConsoleProps } from "./actions";
import { RunList } from "./RunList";
import { StaleResultHint } from "./StaleResultHint";

const PROGRAM_ERROR_STATUSES: RunStatus[] = ["compileError", "runtimeError", "timedOut"];
const TIMEOUT_DESCRIPTION = "The program did not finish within the time limit of 10 seconds.";

export function ConsoleBody({ projectId, actions }: RunConsoleProps): ReactElement {
  const record = useRunRecord(projectId);
  const isBlocked = useValue(() => isRunBlocked$[projectId]?.get());
  const { bottom } = useSafeAreaInsets();
  if (isBlocked || !record) return <IdleBody projectId={projectId} actions={actions} />;

  const { status, diagnostics, output } = record;
  const hasProgramError = PROGRAM_ERROR_STATUSES.includes(status);
  return (
    <View style={[styles.body(bottom), output.length > 0 && styles.scrollEdge]}>
      <RunList record={record} actions={actions} />
      {hasProgramError && <StaleResultHint record={record} />}
      {hasProgramError && (
        <Button
          label="Ask AI about this error"
          icon="sparkles"
          variant="secondary"
          onPress={() =>
            actions.onAskAssistant({
              diagnostics,
              stderr: status === "timedOut" ? TIMEOUT_DESCRIPTION : getOutputText(output, "stderr"),
            })
          }
          style={styles.askButton}
        />
      )}
    </View>
  );
}

function IdleBody({ projectId, actions }: RunConsoleProps): ReactElement {
  const needsMainClass = useValue(
    () =>
      isRunBlocked$[projectId]?.get() === true &&
      !isLaunchable(findLoadedFiles(projectId) ?? [], findProject(projectId)?.mainFile ?? ""),
  );
  return (
    <ScrollView contentContainerStyle={styles.idleContent}>
      {needsMainClass ? (
        <Notice
          tone="warning"
          icon="flag"
          title="Set a main class"
          message="A program starts at public static void main(String[] args). Choose a file that has this method, or add it to the main file."
        >
          <Button label="Choose a file" onPress={actions.onSetMainClass} />
        </Notice>
      ) : (
        <EmptyState
          icon="terminal-outline"
          title="Ready to run"
          message="Tap Run to see output and errors here."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrollEdge: { borderTopWidth: 1, borderTopColor: theme.colors.border },
  body: (bottomInset: number) => ({ flex: 1, paddingBottom: Math.max(bottomInset, 12) }),
  idleContent: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: 4,
    paddingBottom: spacing.screen,
  },
  askButton: { marginHorizontal: spacing.screen, marginTop: 4 },
}));
