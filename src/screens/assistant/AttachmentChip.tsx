import { type ReactElement, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CodeBlock } from "../../components/CodeBlock/CodeBlock";
import { type Attachment, MAX_ATTACHMENT_BYTES } from "../../domain/assistant/attachment";
import { Chip } from "../../ui/Chip";
import { Icon } from "../../ui/Icon";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";

type AttachmentChipProps = { attachment: Attachment; style?: StyleProp<ViewStyle> };

/** Names the attached code, and shows exactly what is sent when pressed. */
export function AttachmentChip({ attachment, style }: AttachmentChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Attached code: ${attachment.label}`}
        onPress={() => setIsOpen(true)}
        style={[styles.target, style]}
      >
        <Chip label={attachment.label} icon="document-text-outline" isMonospace />
      </Touchable>
      <Sheet isOpen={isOpen} title="Attached code" onClose={() => setIsOpen(false)}>
        {attachment.isTrimmed && <TrimWarning />}
        <CodeBlock title={attachment.label} code={attachment.code} />
      </Sheet>
    </>
  );
}

export function TrimWarning(): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.warning}>
      <Icon name="warning" size={14} color="warning" />
      <Text variant="caption" color="warning" style={styles.warningText}>
        {`Trimmed to the first ${MAX_ATTACHMENT_BYTES / 1024} KB of this code.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: "center",
  },
  warning: { flexDirection: "row", alignItems: "center", gap: 6 },
  warningText: { flexShrink: 1 },
});
