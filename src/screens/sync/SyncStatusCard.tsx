import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { requestSync } from "../../state/sync/syncActions";
import { syncActivity$ } from "../../state/sync/syncRunner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";
import { TONE_COLORS } from "../../ui/tones";
import { useSyncStatus } from "./useSyncStatus";

export function SyncStatusCard(): ReactElement {
  const { icon, tone, title, message, lastSyncText } = useSyncStatus();
  const isSyncing = useValue(syncActivity$.isSyncing);
  const { fill, content } = TONE_COLORS[tone];
  return (
    <Card style={styles.card}>
      <View role="status" aria-live="polite" style={styles.summary}>
        <IconTile name={icon} size={48} fill={fill} color={content} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {lastSyncText}
          </Text>
        </View>
      </View>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      <Button
        label="Sync now"
        icon="sync"
        variant="secondary"
        isLoading={isSyncing}
        onPress={() => void requestSync()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.insideCard },
  summary: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1, gap: 2 },
});
