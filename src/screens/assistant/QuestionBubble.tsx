import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import type { ChatQuestion } from "../../domain/assistant/thread";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { AttachmentChip, TrimWarning } from "./AttachmentChip";

export function QuestionBubble({ question }: { question: ChatQuestion }): ReactElement {
  const { attachment, text } = question;
  return (
    <Card style={styles.bubble}>
      {attachment && <AttachmentChip attachment={attachment} style={styles.chip} />}
      <Text selectable>{text}</Text>
      {attachment?.isTrimmed && <TrimWarning />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: "flex-end", maxWidth: "86%", gap: 6, marginBottom: 14, paddingVertical: 12 },
  // The chip's touch target is taller than the chip.
  chip: { alignSelf: "flex-start", marginTop: -8, marginBottom: -6 },
});
