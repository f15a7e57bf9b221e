import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { columnStyle, useScrollContentStyle } from "./layout";
import { spacing } from "./theme";

type ContainerProps = { children: ReactNode };

/** The root of every screen. The bottom inset is left to its scroll view or footer. */
export function Screen({ children }: ContainerProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return <View style={styles.screen(top, left, right)}>{children}</View>;
}

/** A screen's scrolling column. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  children,
  gap = spacing.betweenCards,
}: ContainerProps & { gap?: number }): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View style={{ ...contentStyle, flexGrow: 1, paddingTop: 4, gap }}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** Actions pinned under a screen's scroll view, clear of the home bar. */
export function ScreenFooter({ children }: ContainerProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={styles.footer(bottom)}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  screen: (paddingTop: number, paddingLeft: number, paddingRight: number) => ({
    flex: 1,
    paddingTop,
    paddingLeft,
    paddingRight,
    backgroundColor: theme.colors.background,
  }),
  footer: (bottomInset: number) => ({
    ...columnStyle,
    gap: 8,
    paddingTop: 12,
    backgroundColor: theme.colors.background,
    paddingBottom: Math.max(bottomInset, 16),
  }),
}));
