import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { spacing } from "./theme";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next action. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile name={icon} size={64} />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Spinner label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.screen,
    paddingVertical: 32,
  },
  title: { marginTop: 20, textAlign: "center" },
  message: { marginTop: 6, maxWidth: 320, textAlign: "center" },
  actions: { marginTop: 24, gap: 10, width: "100%", maxWidth: 280 },
});
