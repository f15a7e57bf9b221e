import { z } from "zod";

import { projectSettingsSchema } from "../project";

/** The file at the root of an exported zip that holds the project's settings. */
export const MANIFEST_FILE_NAME = "demitasse.json";

export const manifestSchema = projectSettingsSchema.extend({ schemaVersion: z.literal(1) });

export type ProjectManifest = z.infer<typeof manifestSchema>;
