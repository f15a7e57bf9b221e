import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../Button";
import { Text } from "../Text";
import { radius, spacing } from "../theme";
import { useAndroidBack } from "../useAndroidBack";

type DialogFrameProps = {
  title: string;
  confirmLabel: string;
  cancelLabel?: string | null;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
};

// Drawn in the view tree, not in a Modal: iOS cannot present a share sheet or picker while a
// Modal is still closing.
export function DialogFrame({
  title,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: DialogFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAndroidBack(true, onCancel);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onCancel}
      style={styles.scrim(insets.top, insets.bottom)}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.dialog}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
            <View style={styles.actions}>
              {cancelLabel !== null && (
                <Button
                  label={cancelLabel}
                  variant="secondary"
                  onPress={onCancel}
                  style={styles.action}
                />
              )}
              <Button
                label={confirmLabel}
                variant={isDestructive ? "destructive" : "primary"}
                onPress={onConfirm}
                style={styles.action}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: (paddingTop: number, paddingBottom: number) => ({
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: theme.colors.scrim,
    paddingTop,
    paddingBottom,
  }),
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.screen },
  dialog: {
    width: "100%",
    maxWidth: 400,
    gap: 12,
    padding: spacing.screen,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderCurve: "continuous",
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
  action: { flexGrow: 1 },
}));
