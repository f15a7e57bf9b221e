import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { isRunActive, type RunRecord } from "../../domain/run/runRecord";
import { formatDuration } from "../../domain/run/runSummary";
import { stopRun } from "../../state/runs/runActions";
import { useRunRecord } from "../../state/runs/runHooks";
import { isRunBlocked$ } from "../../state/runs/runStore";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, spacing } from "../../ui/theme";
import { PhaseChips } from "./PhaseChips";

type ConsoleHeaderProps = { projectId: string; onRun: () => void; onClose?: () => void };

export function ConsoleHeader({ projectId, onRun, onClose }: ConsoleHeaderProps): ReactElement {
  const lastRecord = useRunRecord(projectId);
  const record = useValue(() => isRunBlocked$[projectId]?.get()) ? undefined : lastRecord;
  const isActive = record !== undefined && isRunActive(record);
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
            Console
          </Text>
          {record && (
            <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={1.4}>
              {formatRunDetails(record)}
            </Text>
          )}
        </View>
        {record && (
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
      {record && <PhaseChips status={record.status} phase={record.phase} />}
    </View>
  );
}

function formatRunDetails(record: RunRecord): string {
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
