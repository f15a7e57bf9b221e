import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { type ColorRole, fonts } from "./theme";

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  pageTitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  toolbarLabel: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  sectionLabel: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
  // 44 characters fit a card on a 390-point screen.
  codeSmall: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 20 },
  codeLabel: { fontFamily: fonts.monoSemibold, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;

// Display sizes grow less than body text, as the platforms' own type scales do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  pageTitle: 1.5,
  toolbarLabel: 1.3,
};

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorRole };

export function Text({
  variant = "body",
  color = "textPrimary",
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[styles.text(variant, color), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorRole) => ({
    ...typography[variant],
    color: theme.colors[color],
  }),
}));
