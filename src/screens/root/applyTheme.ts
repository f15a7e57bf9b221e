import { Appearance } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";

import type { Settings } from "../../domain/settings";

export function applyTheme(theme: Settings["theme"]): void {
  // The keyboard, tab bar and system sheets follow the native colour scheme.
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  UnistylesRuntime.setAdaptiveThemes(theme === "system");
  if (theme !== "system") UnistylesRuntime.setTheme(theme);
}
