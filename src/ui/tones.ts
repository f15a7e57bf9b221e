import type { ColorRole } from "./theme";

export const TONE_COLORS = {
  neutral: { fill: "surfaceRaised", content: "textSecondary" },
  accent: { fill: "accentSoft", content: "accent" },
  success: { fill: "successSoft", content: "success" },
  warning: { fill: "warningSoft", content: "warning" },
  danger: { fill: "dangerSoft", content: "danger" },
} as const satisfies Record<string, { fill: ColorRole; content: ColorRole }>;

export type Tone = keyof typeof TONE_COLORS;
