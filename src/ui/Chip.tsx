import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type ColorRole, MIN_TOUCH_TARGET, radius } from "./theme";
import { TONE_COLORS, type Tone } from "./tones";
import { Touchable } from "./Touchable";

type ChipProps = { label: string; icon?: IconName; tone?: Tone; isMonospace?: boolean };

/** A static label. */
export function Chip({ label, icon, tone = "neutral", isMonospace }: ChipProps): ReactElement {
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={styles.chip(fill)}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text
        variant={isMonospace ? "codeLabel" : "captionStrong"}
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

type ChoiceChipProps = Omit<ChipProps, "tone"> & {
  isSelected: boolean;
  role?: "radio" | "checkbox";
  onPress: () => void;
};

/** A chip that the user selects, such as a filter. */
export function ChoiceChip({
  isSelected,
  role = "radio",
  onPress,
  ...chip
}: ChoiceChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={chip.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Chip
        {...chip}
        icon={isSelected ? "checkmark" : chip.icon}
        tone={isSelected ? "accent" : "neutral"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (fill: ColorRole) => ({
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: theme.colors[fill],
  }),
  label: { flexShrink: 1 },
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: "center" },
}));
