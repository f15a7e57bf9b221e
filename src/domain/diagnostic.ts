import { z } from "zod";

import { javaVersionSchema } from "./javaVersion";

export const diagnosticSchema = z.object({
  /** Project-relative path. Empty when the diagnostic has no source position. */
  file: z.string(),
  /** Counts from 1. Zero when the diagnostic has no source position. */
  line: z.number().int(),
  /** Counts UTF-16 code units from 1; a tab is one column. */
  column: z.number().int(),
  severity: z.enum(["error", "warning"]),
  message: z.string(),
  /** javac's key, such as "compiler.err.expected". */
  diagnosticCode: z.string(),
  suggestedJavaVersion: javaVersionSchema.nullable(),
});

export type Diagnostic = z.infer<typeof diagnosticSchema>;

export function isError({ severity }: Pick<Diagnostic, "severity">): boolean {
  return severity === "error";
}
