import { Appearance, TextInput } from "react-native";

/** Adds the React Native functions that the app uses and react-native-web lacks. */
export function installNativeApiShims(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  Appearance.setColorScheme = (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === "unspecified" ? "light dark" : colorScheme;
  };
}
