import { Appearance, TextInput } from "react-native";

/** A browser scrolls a clipped view to reveal an element, such as one in an opening sheet. A phone does not. */
function undoClippedViewScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden")
    target.scrollTop = 0;
}

/** Adds the React Native functions that the app uses and react-native-web lacks. */
export function installNativeApiShims(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // react-native-web ignores `thumbColor` while a Switch is on.
  const thumbSelector = "div:has(> input[role=switch]) > div:nth-child(2)";
  document.head.insertAdjacentHTML(
    "beforeend",
    `<style>${thumbSelector} { background: white !important }</style>`,
  );

  document.addEventListener("scroll", undoClippedViewScroll, { capture: true });

  Appearance.setColorScheme = (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === "unspecified" ? "light dark" : colorScheme;
  };
}
