import { z } from "zod";

import { diagnosticSchema } from "../diagnostic";
import { javaVersionSchema } from "../javaVersion";

import { outputBlockSchema } from "./output";

export const RUN_PHASES = ["queued", "compiling", "running"] as const;

const runStatusSchema = z.enum([
  ...RUN_PHASES,
  "succeeded",
  "compileError",
  "runtimeError",
  "timedOut",
  "cancelled",
  "failed",
]);

const runFailureSchema = z.object({
  reason: z.enum(["offline", "connectionLost", "busy", "serverError", "rejected"]),
  /** The server's explanation, when it gave one. */
  message: z.string().nullable(),
});

const runDiagnosticSchema = diagnosticSchema.extend({
  /** The line as it was compiled, which identifies the position after later edits. */
  sourceLine: z.string(),
});

export const runRecordSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  javaVersion: javaVersionSchema,
  status: runStatusSchema,
  /** The last phase that the run reached. */
  phase: z.enum(RUN_PHASES),
  /** stdout and stderr in order of arrival. `getOutputText` returns either as a string. */
  output: z.array(outputBlockSchema),
  outputTruncated: z.boolean(),
  exitCode: z.number().int().nullable(),
  durationMs: z.number().int(),
  diagnostics: z.array(runDiagnosticSchema),
  /** Set when `status` is "failed" and the cause is known. */
  failure: runFailureSchema.nullable(),
  startedAt: z.iso.datetime(),
  /** The project's `updatedAt` when its files were submitted. */
  projectUpdatedAt: z.iso.datetime().optional(),
});

export type RunPhase = (typeof RUN_PHASES)[number];
export type RunStatus = z.infer<typeof runStatusSchema>;
export type RunResultStatus = Exclude<RunStatus, RunPhase>;
export type RunFailure = z.infer<typeof runFailureSchema>;
export type RunDiagnostic = z.infer<typeof runDiagnosticSchema>;
export type RunRecord = z.infer<typeof runRecordSchema>;

export function createRunRecord(
  fields: Pick<RunRecord, "id" | "projectId" | "javaVersion" | "startedAt" | "projectUpdatedAt">,
): RunRecord {
  return {
    ...fields,
    status: "queued",
    phase: "queued",
    output: [],
    outputTruncated: false,
    exitCode: null,
    durationMs: 0,
    diagnostics: [],
    failure: null,
  };
}

export function isRunActive({ status }: Pick<RunRecord, "status">): boolean {
  return RUN_PHASES.some((phase) => phase === status);
}
