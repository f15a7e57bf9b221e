import { useWindowDimensions, type ViewStyle } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_READING_WIDTH, MIN_WIDE_LAYOUT_WIDTH, spacing } from "./theme";

const MIN_HEIGHT_ABOVE_KEYBOARD = 280;

/** True on tablets and on phones in landscape, where panes sit side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
}

function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}

/** True while the keyboard leaves no room for headers and footers, as on a phone in landscape. */
export function useIsHeightConstrained(): boolean {
  const keyboardHeight = useKeyboardHeight();
  const { height } = useWindowDimensions();
  return keyboardHeight > 0 && height - keyboardHeight < MIN_HEIGHT_ABOVE_KEYBOARD;
}

/** The part of the bottom inset that the keyboard does not cover. A hardware one covers none. */
export function useUncoveredBottomInset(): number {
  const keyboardHeight = useKeyboardHeight();
  return Math.max(0, useSafeAreaInsets().bottom - keyboardHeight);
}

/** A centred column with the screen margin. A plain object, so third-party lists accept it. */
export const columnStyle = {
  width: "100%",
  maxWidth: MAX_READING_WIDTH + 2 * spacing.screen,
  marginLeft: "auto",
  marginRight: "auto",
  paddingLeft: spacing.screen,
  paddingRight: spacing.screen,
} as const satisfies ViewStyle;

/** The `contentContainerStyle` of a screen's list: a column that ends above the tab or home bar. */
export function useScrollContentStyle(): typeof columnStyle & { paddingBottom: number } {
  const insets = useSafeAreaInsets();
  return { ...columnStyle, paddingBottom: insets.bottom + spacing.screen };
}
