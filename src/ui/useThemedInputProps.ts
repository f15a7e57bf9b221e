import { Platform, type TextInputProps } from "react-native";
import { useUnistyles } from "react-native-unistyles";

/** The colours, keyboard appearance and font scale limit that every `TextInput` takes. */
export function useThemedInputProps(): TextInputProps {
  const { colors, isDark } = useUnistyles().theme;
  return {
    placeholderTextColor: colors.textTertiary,
    // Android fills a selection with this colour as it is; iOS makes it translucent.
    selectionColor: Platform.OS === "android" ? colors.selection : colors.accent,
    cursorColor: colors.accent,
    keyboardAppearance: isDark ? "dark" : "light",
    maxFontSizeMultiplier: 2,
  };
}
