import { StyleSheet } from "react-native-unistyles";

import { type Theme, themes } from "./theme";

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

// Must run before the first StyleSheet.create call.
StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
