import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { formatEditedTime } from "../../domain/editedTime";
import { isAnswerStreaming } from "../../state/assistant/answers";
import { hasDraftText } from "../../state/assistant/drafts";
import type { HistoryEntry } from "../../state/assistant/history";
import { useCurrentTime } from "../../state/useCurrentTime";
import { PressableCard } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, spacing } from "../../ui/theme";
import { showThreadMenu } from "./threadMenu";

type ThreadRowProps = {
  entry: HistoryEntry;
  isSelected: boolean;
  onOpen: (threadId: string) => void;
};

export function ThreadRow({ entry, isSelected, onOpen }: ThreadRowProps): ReactElement {
  const now = useCurrentTime();
  const statusLabel = useValue(() => {
    if (isAnswerStreaming(entry.id)) return "Answering";
    return hasDraftText(entry.id) ? "Draft" : null;
  });
  return (
    <View style={styles.row}>
      <PressableCard
        isHighlighted={isSelected}
        onPress={() => onOpen(entry.id)}
        onLongPress={() => showThreadMenu(entry)}
        style={styles.card}
      >
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {entry.title}
        </Text>
        {entry.preview ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {entry.preview}
          </Text>
        ) : null}
        <Text variant="caption" color="textTertiary">
          {statusLabel && <Text variant="captionStrong" color="accent">{`${statusLabel} · `}</Text>}
          {formatEditedTime(entry.updatedAt, now)}
        </Text>
      </PressableCard>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${entry.title}`}
        variant="plain"
        color="textSecondary"
        onPress={() => showThreadMenu(entry)}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.betweenCards },
  card: { gap: 4 },
  title: { marginRight: MIN_TOUCH_TARGET - spacing.insideCard + 4 },
  menuButton: { position: "absolute", top: 4, right: 4 },
});
