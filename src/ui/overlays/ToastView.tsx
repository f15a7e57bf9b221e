import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../Button";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { radius, spacing } from "../theme";
import { type Toast, toast$ } from "./toasts";

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
const HEADER_HEIGHT = 64;

/** Sits under the header, where neither the keyboard nor a sheet covers it. */
export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { top } = useSafeAreaInsets();
  const { message, isError, action } = toast;

  useEffect(() => {
    const defaultDurationMs = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => toast$.set(null), toast.durationMs ?? defaultDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View pointerEvents={action ? "box-none" : "none"} style={styles.container(top)}>
      <View role="status" style={styles.toast}>
        <Icon
          name={isError ? "alert-circle" : "checkmark-circle"}
          color={isError ? "danger" : "success"}
        />
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            onPress={() => {
              toast$.set(null);
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: (topInset: number) => ({
    position: "absolute",
    top: topInset + HEADER_HEIGHT,
    left: spacing.screen,
    right: spacing.screen,
    alignItems: "center",
  }),
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceRaised,
    boxShadow: `0 6px 20px ${theme.colors.shadow}`,
  },
  message: { flexShrink: 1, paddingVertical: 12 },
}));
