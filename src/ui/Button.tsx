import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { type ColorRole, MIN_TOUCH_TARGET, radius } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

const BUTTON_COLORS = {
  primary: { fill: "accent", content: "textOnAccent" },
  secondary: { fill: "surfaceRaised", content: "textPrimary" },
  destructive: { fill: "dangerSoft", content: "danger" },
  plain: { fill: null, content: "accent" },
} as const;

type ButtonProps = Omit<TouchableProps, "children"> & {
  label: string;
  icon?: IconName;
  variant?: keyof typeof BUTTON_COLORS;
  size?: "regular" | "large";
  isLoading?: boolean;
};

export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...props}
      style={[styles.button(fill), size === "large" && styles.large, style]}
    >
      {isLoading && <Spinner color={content} />}
      {!isLoading && icon && <Icon name={icon} size={17} color={content} />}
      <Text variant="bodyStrong" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (fill: ColorRole | null) => ({
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: fill ? 18 : 8,
    paddingVertical: 8,
    borderRadius: radius.pill,
    backgroundColor: fill ? theme.colors[fill] : "transparent",
  }),
  large: { minHeight: 50 },
  label: { flexShrink: 1, textAlign: "center" },
}));
