import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { isRunActive, type RunRecord } from "../../domain/run/runRecord";
import { formatDuration } from "../../domain/run/runSummary";
import { stopRun } from "../../state/runs/runActions";
import { findRunRecord, isRunBlocked$ } from "../../state/runs/runStore";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, spacing } from "../../ui/theme";
import { PhaseChips } from "./PhaseChips";

type ConsoleHeaderProps = { projectId: string; onRun: () => void; onClose?: () => void };

export function ConsoleHeader({ projectId, onRun, onClose }: ConsoleHeaderProps): ReactElement {
  // Primitive values, so that new output does not redraw the header.
  const status = useValue(() => findVisibleRecord(projectId)?.status);
  const phase = useValue(() => findVisibleRecord(projectId)?.phase);
  const details = useValue(() => formatRunDetails(findVisibleRecord(projectId)));
  const hasRun = status !== undefined && phase !== undefined;
  const isActive = hasRun && isRunActive({ status });
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
            Console
          </Text>
          {hasRun && (
            <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={1.4}>
              {details}
            </Text>
          )}
        </View>
        {hasRun && (
          <>
            <IconButton
              icon="stop"
              iconSize={16}
              label="Stop"
              color={isActive ? "danger" : "textPrimary"}
              disabled={!isActive}
              onPress={() => stopRun(projectId)}
            />
            <IconButton icon="refresh" label="Run again" disabled={isActive} onPress={onRun} />
          </>
        )}
        {onClose && <IconButton icon="close" label="Close console" onPress={onClose} />}
      </View>
      {hasRun && <PhaseChips status={status} phase={phase} />}
    </View>
  );
}

function findVisibleRecord(projectId: string): RunRecord | undefined {
  return isRunBlocked$[projectId]?.get() ? undefined : findRunRecord(projectId);
}

function formatRunDetails(record: RunRecord | undefined): string {
  if (!record) return "";
  const version = `Java ${record.javaVersion}`;
  const hasDuration = !isRunActive(record) && record.status !== "failed";
  return hasDuration ? `${version} · ${formatDuration(record.durationMs)}` : version;
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET + 6,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.screen,
    paddingRight: spacing.screen - 4,
    paddingBottom: 6,
  },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 10,
  },
});
