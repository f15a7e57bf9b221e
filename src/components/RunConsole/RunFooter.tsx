import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getOutputText } from "../../domain/run/output";
import type { RunRecord, RunStatus } from "../../domain/run/runRecord";
import { Button } from "../../ui/Button";
import { copyText } from "../../ui/copyText";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET } from "../../ui/theme";

const PROGRESS_LABELS: Partial<Record<RunStatus, string>> = {
  queued: "Waiting for the server",
  compiling: "Compiling your code",
  running: "Your program is running",
};

/** What follows the output of an active run. */
export function RunProgress({ status }: { status: RunStatus }): ReactElement {
  return (
    <View style={styles.line}>
      <Spinner label="Run in progress" />
      <Text variant="caption" color="textTertiary" style={styles.label}>
        {PROGRESS_LABELS[status]}
      </Text>
    </View>
  );
}

/** What follows the output of a finished run. */
export function RunExitLine({ record }: { record: RunRecord }): ReactElement | null {
  const hasOutput = record.output.length > 0;
  const exitLabel = formatExitLabel(record);
  if (!hasOutput && exitLabel === "") return null;
  return (
    <View style={[styles.line, hasOutput && styles.separator]}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {exitLabel}
      </Text>
      {hasOutput && (
        <Button
          label="Copy"
          aria-label="Copy output"
          icon="copy-outline"
          variant="plain"
          onPress={() => copyText(getOutputText(record.output), "Output copied")}
        />
      )}
    </View>
  );
}

function formatExitLabel({ status, exitCode, output }: RunRecord): string {
  if (status === "cancelled") return "You stopped this run";
  if (status === "compileError" || exitCode === null) return "";
  return output.length > 0
    ? `Exit code ${exitCode}`
    : `Exit code ${exitCode} · Nothing was printed`;
}

const styles = StyleSheet.create((theme) => ({
  line: { minHeight: MIN_TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 8 },
  separator: { marginTop: 10, borderTopWidth: 1, borderTopColor: theme.colors.border },
  label: { flex: 1 },
}));
