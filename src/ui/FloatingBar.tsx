import type { ReactElement, ReactNode } from "react";
import { type Role, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { radius } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

type FloatingBarProps = { role: Role; label: string; children: ReactNode };

/** A pill of labelled icons at the bottom of the screen. */
export function FloatingBar({ role, label, children }: FloatingBarProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.bar}>
      {children}
    </View>
  );
}

type FloatingBarItemProps = TouchableProps & { icon: IconName; label: string; isActive?: boolean };

export function FloatingBarItem({
  icon,
  label,
  isActive,
  ...props
}: FloatingBarItemProps): ReactElement {
  const color = isActive ? "accent" : "textSecondary";
  return (
    <Touchable aria-label={label} {...props} style={[styles.item, isActive && styles.activeItem]}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="toolbarLabel" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    width: "100%",
    maxWidth: 460,
    alignSelf: "center",
    flexDirection: "row",
    padding: 4,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
    boxShadow: `0 6px 20px ${theme.colors.shadow}`,
  },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radius.pill,
  },
  activeItem: { backgroundColor: theme.colors.accentSoft },
}));
