/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is between 0 and 1. */
function applyOpacity(color: string, opacity: number): string {
  const alphaByte = Math.round(opacity * 255);
  return `${color}${alphaByte.toString(16).padStart(2, "0")}`;
}

const darkPalette = {
  background: "#0C0B0D",
  surface: "#171619",
  surfaceRaised: "#222024",
  border: "#2E2B30",
  textPrimary: "#F1EEEA",
  textSecondary: "#ABA6A0",
  textTertiary: "#918C86",
  accent: "#F59E4C",
  textOnAccent: "#1C1005",
  success: "#4CC38A",
  warning: "#E5C453",
  danger: "#FF7A70",
  // Opaque tints. Their own role colour and all text colours keep 4.5:1 contrast on them.
  accentSoft: "#2B2019",
  successSoft: "#15261F",
  warningSoft: "#282316",
  dangerSoft: "#311B1B",
  scrim: "#000000A6",
  shadow: "#00000066",
};

const lightPalette: typeof darkPalette = {
  background: "#F7F5F2",
  surface: "#FFFFFF",
  surfaceRaised: "#EFECE7",
  border: "#E2DED8",
  textPrimary: "#1C1917",
  textSecondary: "#57524C",
  textTertiary: "#6D675F",
  accent: "#AD4A08",
  textOnAccent: "#FFFFFF",
  success: "#17753F",
  warning: "#7A5D00",
  danger: "#C2261D",
  accentSoft: "#F6EAE1",
  successSoft: "#E4F1E8",
  warningSoft: "#F5EEDA",
  dangerSoft: "#FAE8E6",
  scrim: "#1C191766",
  shadow: "#1C191724",
};

const darkSyntax = {
  keyword: "#F59E4C",
  type: "#6FD0C5",
  string: "#A5D68A",
  number: "#C9A7FF",
  method: "#8CC2FF",
  comment: darkPalette.textTertiary,
};

const lightSyntax: typeof darkSyntax = {
  keyword: "#AD4A08",
  type: "#0B6F6A",
  string: "#2F6F1B",
  number: "#6D3FC0",
  method: "#0B5FC7",
  comment: lightPalette.textTertiary,
};

export const fonts = {
  regular: "Inter-Regular",
  italic: "Inter-Italic",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
  mono: "JetBrainsMono-Regular",
  monoSemibold: "JetBrainsMono-SemiBold",
} as const;

export const spacing = { screen: 20, betweenCards: 12, insideCard: 14 } as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
export const MAX_READING_WIDTH = 680;
export const MIN_WIDE_LAYOUT_WIDTH = 768;

export type Theme = {
  isDark: boolean;
  colors: typeof darkPalette & { accentBorder: string; accentTint: string; selection: string };
  syntax: typeof darkSyntax;
};

export type ColorRole = keyof Theme["colors"];

function createTheme(isDark: boolean, palette: typeof darkPalette, syntax: Theme["syntax"]): Theme {
  const colors = {
    ...palette,
    accentBorder: applyOpacity(palette.accent, 0.4),
    accentTint: applyOpacity(palette.accent, 0.13),
    selection: applyOpacity(palette.accent, 0.3),
  };
  return { isDark, colors, syntax };
}

export const themes = {
  light: createTheme(false, lightPalette, lightSyntax),
  dark: createTheme(true, darkPalette, darkSyntax),
};
