import { useWindowDimensions, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_READING_WIDTH, MIN_WIDE_LAYOUT_WIDTH, spacing } from "./theme";

/** True on tablets and on phones in landscape, where panes sit side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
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
