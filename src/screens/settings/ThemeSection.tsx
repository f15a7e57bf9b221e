import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { settings$, updateSettings } from "../../state/settings";
import { Icon } from "../../ui/Icon";
import { ListSection } from "../../ui/ListSection";
import { Text } from "../../ui/Text";
import { radius, spacing, themes } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { ThemePreview } from "./ThemePreview";

const THEME_OPTIONS = [
  { value: "system", label: "System", previewNames: ["light", "dark"] },
  { value: "light", label: "Light", previewNames: ["light"] },
  { value: "dark", label: "Dark", previewNames: ["dark"] },
] as const;

export function ThemeSection(): ReactElement {
  const selectedTheme = useValue(settings$.theme);
  return (
    <ListSection title="Theme">
      <View role="radiogroup" aria-label="Theme" style={styles.options}>
        {THEME_OPTIONS.map(({ value, label, previewNames }) => {
          const isSelected = value === selectedTheme;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => updateSettings({ theme: value })}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                {previewNames.map((name) => (
                  <ThemePreview key={name} theme={themes[name]} />
                ))}
              </View>
              <View style={styles.label}>
                {isSelected && <Icon name="checkmark-circle" size={16} color="accent" />}
                <Text
                  variant="captionStrong"
                  color={isSelected ? "accent" : "textSecondary"}
                  maxFontSizeMultiplier={1.4}
                >
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: { flexDirection: "row", gap: 10, padding: spacing.insideCard },
  option: { flex: 1, gap: 8 },
  frame: {
    height: 68,
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: 2,
    borderRadius: radius.control,
    borderCurve: "continuous",
    borderColor: theme.colors.border,
  },
  selectedFrame: { borderColor: theme.colors.accent },
  label: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 4 },
}));
