import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type ColorRole, radius, spacing } from "./theme";
import { TONE_COLORS, type Tone } from "./tones";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  accent: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

type NoticeProps = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Buttons, shown in a wrapping row under the message. */
  children?: ReactNode;
};

/** An inline message about a state or a failure. */
export function Notice({
  tone = "neutral",
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View role={tone === "danger" ? "alert" : "status"} aria-live="polite" style={styles.box(fill)}>
      <Icon name={icon} color={content} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text color={title === undefined ? "textPrimary" : "textSecondary"}>{message}</Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (fill: ColorRole) => ({
    flexDirection: "row",
    gap: 10,
    padding: spacing.insideCard,
    borderRadius: radius.card,
    borderCurve: "continuous",
    backgroundColor: theme.colors[fill],
  }),
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
}));
