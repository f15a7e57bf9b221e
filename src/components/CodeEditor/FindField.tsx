import type { ReactElement, ReactNode } from "react";
import { Platform, TextInput, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { revertSmartPunctuation } from "../../domain/smartPunctuation";
import { fonts, MIN_TOUCH_TARGET, radius } from "../../ui/theme";

type FindFieldProps = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (value: string) => void;
  onSubmit: () => void;
  /** Shown inside the field, after the text. */
  children?: ReactNode;
};

export function FindField({
  label,
  onChangeText,
  onSubmit,
  children,
  ...props
}: FindFieldProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View style={styles.field}>
      <TextInput
        {...props}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.textTertiary}
        cursorColor={theme.colors.accent}
        keyboardAppearance={theme.isDark ? "dark" : "light"}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={(text) =>
          onChangeText(Platform.OS === "ios" ? revertSmartPunctuation(props.value, text) : text)
        }
        onSubmitEditing={onSubmit}
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    flex: 1,
    minWidth: 120,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginRight: 4,
    paddingHorizontal: 12,
    borderRadius: radius.control,
    backgroundColor: theme.colors.surfaceRaised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: theme.colors.textPrimary,
    fontFamily: fonts.mono,
    fontSize: 14,
  },
}));
