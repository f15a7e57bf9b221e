import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { formatEditedTime } from "../../domain/editedTime";
import { formatCount } from "../../domain/formatCount";
import type { Project, SourceFile } from "../../domain/project";
import { useCurrentTime } from "../../state/useCurrentTime";
import { PressableCard } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Tile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";
import { SIDE_MARKERS } from "./FileComparison";

type VersionCardProps = { side: "original" | "copy"; project: Project; files: SourceFile[] };

/** One side of a conflict. It opens that project in the editor. */
export function VersionCard({ side, project, files }: VersionCardProps): ReactElement {
  const { letter, fill, content } = SIDE_MARKERS[side];
  // A merge gives both projects the same `updatedAt`; their files keep their own.
  const editedAt =
    files
      .map((file) => file.updatedAt)
      .sort()
      .at(-1) ?? project.updatedAt;
  const editedTime = formatEditedTime(editedAt, useCurrentTime());
  return (
    <PressableCard
      style={styles.card}
      onPress={() =>
        router.push({ pathname: "/editor/[projectId]", params: { projectId: project.id } })
      }
    >
      <Tile fill={fill}>
        <Text variant="rowTitle" color={content} maxFontSizeMultiplier={1.4}>
          {letter}
        </Text>
      </Tile>
      <View style={styles.texts}>
        <Text variant="rowTitle">{project.name}</Text>
        <Text variant="caption" color="textSecondary">
          {formatCount(files.length, "file")} · {editedTime}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textTertiary" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1, gap: 2 },
});
