import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SyncBadge } from "../../components/SyncBadge/SyncBadge";
import { formatEditedTime } from "../../domain/editedTime";
import { formatCount } from "../../domain/formatCount";
import { describeRunSummary } from "../../domain/run/runSummary";
import { findProject } from "../../state/projects/projectStore";
import { useLastRunSummary } from "../../state/runs/runHooks";
import { useCurrentTime } from "../../state/useCurrentTime";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { IconButton } from "../../ui/IconButton";
import { LineMarker } from "../../ui/LineMarker";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";
import { TONE_COLORS } from "../../ui/tones";
import { Touchable } from "../../ui/Touchable";
import { ConflictLink } from "../sync/ConflictLink";
import { openEditor, showProjectMenu } from "./projectCommands";

export function ProjectCard({ projectId }: { projectId: string }): ReactElement | null {
  const project = useValue(() => findProject(projectId));
  const lastRun = describeRunSummary(useLastRunSummary(projectId));
  const now = useCurrentTime();
  if (!project) return null;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => openEditor(projectId)}
        onLongPress={() => showProjectMenu(project)}
        style={styles.body}
      >
        <View style={styles.titleRow}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {project.name}
          </Text>
          <Chip label={`Java ${project.javaVersion}`} isMonospace />
        </View>
        <View style={styles.detailRow}>
          <View style={styles.detail}>
            <LineMarker color={TONE_COLORS[lastRun.tone].content} />
            <Text variant="caption" color="textSecondary">
              {lastRun.label}
            </Text>
          </View>
          <View style={styles.detail}>
            <SyncBadge projectId={projectId} isIconOnly />
            <Text variant="caption" color="textTertiary">
              {formatCount(project.fileCount, "file")} · {formatEditedTime(project.updatedAt, now)}
            </Text>
          </View>
        </View>
      </Touchable>
      <ConflictLink projectId={projectId} isCardFooter />
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${project.name}`}
        variant="plain"
        color="textTertiary"
        iconSize={18}
        onPress={() => showProjectMenu(project)}
        style={styles.menuButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.betweenCards },
  body: { gap: 10, padding: spacing.insideCard },
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: 8, paddingRight: 26 },
  name: { flex: 1, marginTop: 3 },
  detailRow: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 4 },
  detail: { flexDirection: "row", alignItems: "center", gap: 8 },
  menuButton: { position: "absolute", top: 6, right: 0 },
});
