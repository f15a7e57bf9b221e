import { z } from "zod";

import { DEFAULT_JAVA_VERSION, javaVersionSchema } from "./javaVersion";

export const MIN_EDITOR_FONT_SIZE = 10;
export const MAX_EDITOR_FONT_SIZE = 24;

export const settingsSchema = z.object({
  theme: z.enum(["system", "light", "dark"]),
  editorFontSize: z.number().int().min(MIN_EDITOR_FONT_SIZE).max(MAX_EDITOR_FONT_SIZE),
  isWordWrapEnabled: z.boolean(),
  defaultJavaVersion: javaVersionSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  editorFontSize: 13,
  isWordWrapEnabled: false,
  defaultJavaVersion: DEFAULT_JAVA_VERSION,
};
