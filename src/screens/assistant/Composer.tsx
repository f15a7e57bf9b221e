import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { TextInput, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MAX_QUESTION_LENGTH } from "../../domain/assistant/thread";
import { isAnswerStreaming, stopAnswer } from "../../state/assistant/answers";
import { findDraft, updateDraft } from "../../state/assistant/drafts";
import { Chip } from "../../ui/Chip";
import { IconButton } from "../../ui/IconButton";
import { columnStyle } from "../../ui/layout";
import { Text, typography } from "../../ui/Text";
import { MIN_TOUCH_TARGET, radius, spacing } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { useThemedInputProps } from "../../ui/useThemedInputProps";
import { AttachmentChip, TrimWarning } from "./AttachmentChip";
import { showAttachmentMenu } from "./attachmentMenu";
import { submitDraft } from "./questionActions";

type ComposerProps = { threadId: string; bottomMargin: number };

export function Composer({ threadId, bottomMargin }: ComposerProps): ReactElement {
  const themedInputProps = useThemedInputProps();
  const { height: windowHeight } = useWindowDimensions();
  const text = useValue(() => findDraft(threadId)?.text ?? "");
  const attachment = useValue(() => findDraft(threadId)?.attachment);
  const isStreaming = useValue(() => isAnswerStreaming(threadId));
  // Not maxLength, which truncates pasted text silently.
  const excessLength = text.trim().length - MAX_QUESTION_LENGTH;

  return (
    <View style={styles.container(bottomMargin)}>
      <View style={styles.composer}>
        <TextInput
          aria-label="Your question"
          placeholder="Ask about Java…"
          {...themedInputProps}
          multiline
          value={text}
          onChangeText={(newText) => updateDraft(threadId, { text: newText })}
          style={styles.input(Math.max(MIN_TOUCH_TARGET, windowHeight / 5))}
        />
        {excessLength > 0 && (
          <Text role="alert" variant="caption" color="danger">
            {`Too long by ${excessLength}. Shorten it, or attach the code instead.`}
          </Text>
        )}
        {attachment?.isTrimmed && <TrimWarning />}
        <View style={styles.actions}>
          {attachment ? (
            <>
              <AttachmentChip attachment={attachment} />
              <IconButton
                icon="close-circle"
                label="Remove attached code"
                variant="plain"
                color="textTertiary"
                onPress={() => updateDraft(threadId, { attachment: null })}
              />
            </>
          ) : (
            <Touchable onPress={() => showAttachmentMenu(threadId)} style={styles.attachButton}>
              <Chip label="Attach code" icon="attach" />
            </Touchable>
          )}
          <View style={styles.sendButton}>
            {isStreaming ? (
              <IconButton
                icon="stop"
                label="Stop"
                iconSize={16}
                onPress={() => stopAnswer(threadId)}
              />
            ) : (
              <IconButton
                icon="arrow-up"
                label="Send"
                variant="primary"
                disabled={text.trim() === "" || excessLength > 0}
                onPress={() => submitDraft(threadId)}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: (paddingBottom: number) => ({
    ...columnStyle,
    paddingLeft: 12,
    paddingRight: 12,
    paddingBottom,
  }),
  composer: {
    paddingHorizontal: spacing.insideCard,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderCurve: "continuous",
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
    boxShadow: `0 4px 20px ${theme.colors.shadow}`,
  },
  input: (maxHeight: number) => ({
    ...typography.body,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight,
    paddingHorizontal: 0,
    paddingTop: 14,
    paddingBottom: 4,
    textAlignVertical: "top",
    color: theme.colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: "solid",
  }),
  actions: { flexDirection: "row", alignItems: "center" },
  attachButton: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: "center" },
  sendButton: { marginLeft: "auto", marginRight: -6 },
}));
