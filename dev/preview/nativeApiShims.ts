import { Appearance, TextInput } from "react-native";

function addStyleRule(rule: string): void {
  document.head.insertAdjacentHTML("beforeend", `<style>${rule}</style>`);
}

/** Adds the React Native functions that the app uses and react-native-web lacks. */
export function installNativeApiShims(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // react-native-web ignores `thumbColor` while a Switch is on.
  addStyleRule("div:has(> input[role=switch]) > div:nth-child(2) { background: white !important }");

  // A browser scrolls an `overflow: hidden` view to reveal an element, such as one in an opening
  // sheet. A phone only clips.
  addStyleRule('div[style*="overflow: hidden;"] { overflow: clip !important }');

  Appearance.setColorScheme = (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === "unspecified" ? "light dark" : colorScheme;
  };
}
