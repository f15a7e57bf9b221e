import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ChatAnswer } from "../../domain/assistant/thread";
import { findLesson } from "../../state/content";
import { PressableCard } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { copyText } from "../../ui/copyText";

const ENDING_LABELS: Record<ChatAnswer["ending"], string | null> = {
  complete: null,
  stopped: "Stopped",
  truncated: "Cut off at the length limit. Ask it to go on.",
};

type AnswerFooterProps = { answer: ChatAnswer; onReport: () => void };

export function AnswerFooter({ answer, onReport }: AnswerFooterProps): ReactElement {
  const lesson = answer.relatedLessonId === null ? undefined : findLesson(answer.relatedLessonId);
  const endingLabel = ENDING_LABELS[answer.ending];
  return (
    <>
      {lesson && (
        <PressableCard onPress={() => router.push(`/lesson/${lesson.id}`)} style={styles.lesson}>
          <Icon name="school-outline" color="accent" />
          <Text style={styles.label}>{`Lesson: ${lesson.title}`}</Text>
          <Icon name="chevron-forward" size={18} color="textTertiary" />
        </PressableCard>
      )}
      <View style={styles.actions}>
        <IconButton
          icon="copy-outline"
          label="Copy answer"
          variant="plain"
          color="textTertiary"
          iconSize={17}
          onPress={() => copyText(answer.text)}
        />
        <IconButton
          icon="flag-outline"
          label="Report answer"
          variant="plain"
          color="textTertiary"
          iconSize={17}
          onPress={onReport}
        />
        {endingLabel !== null && (
          <Text variant="caption" color="textTertiary" style={styles.label}>
            {endingLabel}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lesson: { flexDirection: "row", alignItems: "center", gap: 12 },
  label: { flex: 1 },
  // The margins align the first icon, not its touch target, with the text above.
  actions: { flexDirection: "row", alignItems: "center", marginLeft: -12, marginTop: -10 },
});
