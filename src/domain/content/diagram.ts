const DIAGRAM_WIDTH = 320;

export const DIAGRAM_COLOR_TOKENS = [
  "surface",
  "surfaceRaised",
  "border",
  "textPrimary",
  "textSecondary",
  "textTertiary",
  "accent",
  "accentSoft",
  "textOnAccent",
  "success",
  "warning",
  "danger",
  "keyword",
  "type",
  "string",
  "number",
  "method",
] as const;

export const DIAGRAM_FONT_TOKENS = ["sans", "bold", "mono"] as const;

type ColorToken = (typeof DIAGRAM_COLOR_TOKENS)[number];
type FontToken = (typeof DIAGRAM_FONT_TOKENS)[number];

export interface DiagramTheme {
  colors: Record<ColorToken, string>;
  fonts: Record<FontToken, string>;
}

/** Replaces the colour and font tokens of `svg`, which the content builder has validated. */
export function applyDiagramTheme(svg: string, theme: DiagramTheme): string {
  return svg
    .replace(/="var\(--(\w+)\)"/g, (_, token: ColorToken) => `="${theme.colors[token]}"`)
    .replace(
      /font-family="(\w+)"/g,
      (_, token: FontToken) => `font-family="${theme.fonts[token]}"`,
    );
}

/** Returns width divided by height, from the `viewBox` attribute. */
export function getDiagramAspectRatio(svg: string): number {
  const height = new RegExp(`viewBox="0 0 ${DIAGRAM_WIDTH} (\\d+)"`).exec(svg)?.[1];
  if (height === undefined) throw new Error(`viewBox must be "0 0 ${DIAGRAM_WIDTH} <height>"`);
  return DIAGRAM_WIDTH / Number(height);
}
