import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { type ColorRole, MIN_TOUCH_TARGET, radius } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

const FILL_COLORS = { filled: "surfaceRaised", primary: "accent", plain: null } as const;

type IconButtonProps = Omit<TouchableProps, "children"> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof FILL_COLORS;
  color?: ColorRole;
  iconSize?: number;
};

export function IconButton({
  icon,
  label,
  variant = "filled",
  color = variant === "primary" ? "textOnAccent" : "textPrimary",
  iconSize = 20,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View style={styles.circle(FILL_COLORS[variant])}>
        <Icon name={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: 2 },
  circle: (fill: ColorRole | null) => ({
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: fill ? theme.colors[fill] : "transparent",
  }),
}));
