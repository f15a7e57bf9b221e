import { z } from "zod";

import { isError } from "../diagnostic";
import { formatCount } from "../formatCount";
import {
  isRunActive,
  RUN_PHASES,
  runRecordSchema,
  type RunPhase,
  type RunRecord,
} from "./runRecord";

/** What the project list needs of a run, stored apart from the output. */
export const runSummarySchema = runRecordSchema
  .pick({ projectId: true, status: true, durationMs: true })
  .extend({ errorCount: z.number().int() });

export type RunSummary = z.infer<typeof runSummarySchema>;

export interface RunLabel {
  label: string;
  tone: "neutral" | "accent" | "success" | "warning" | "danger";
}

export interface PhaseStep {
  label: string;
  state: "pending" | "active" | "passed" | "failed" | "stopped";
}

const PHASE_LABELS: Record<RunPhase, string> = {
  queued: "Queued",
  compiling: "Compiling",
  running: "Running",
};

export function summarizeRun({
  projectId,
  status,
  durationMs,
  diagnostics,
}: RunRecord): RunSummary {
  const errorCount = diagnostics.filter(isError).length;
  return { projectId, status, durationMs, errorCount };
}

export function describeRunSummary(summary: RunSummary | undefined): RunLabel {
  switch (summary?.status) {
    case undefined:
      return { label: "Not run yet", tone: "neutral" };
    case "queued":
    case "compiling":
    case "running":
      return { label: PHASE_LABELS[summary.status], tone: "accent" };
    case "succeeded":
      return { label: `Ran in ${formatDuration(summary.durationMs)}`, tone: "success" };
    case "compileError":
      return { label: formatCount(summary.errorCount, "error"), tone: "danger" };
    case "runtimeError":
      return { label: "Ended with an error", tone: "danger" };
    case "timedOut":
      return { label: "Timed out", tone: "warning" };
    case "cancelled":
      return { label: "Stopped", tone: "neutral" };
    case "failed":
      return { label: "Could not run", tone: "neutral" };
  }
}

/** Formats a duration as "0.04 s" below one second and as "1.2 s" from there on. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(durationMs, 10) / 1000;
  return `${seconds.toFixed(durationMs < 995 ? 2 : 1)} s`;
}

/** Returns the three phases and the result, each with its state in `record`. */
export function listPhaseSteps(
  record: Pick<RunRecord, "status" | "phase">,
): [...PhaseStep[], PhaseStep] {
  const resultStep = getResultStep(record);
  const currentIndex = RUN_PHASES.indexOf(record.phase);
  const phaseSteps = RUN_PHASES.map((phase, index): PhaseStep => {
    const label = PHASE_LABELS[phase];
    if (index < currentIndex) return { label, state: "passed" };
    if (index > currentIndex) return { label, state: "pending" };
    return { label, state: isRunActive(record) ? "active" : resultStep.state };
  });
  return [...phaseSteps, resultStep];
}

function getResultStep(record: Pick<RunRecord, "status">): PhaseStep {
  if (isRunActive(record)) return { label: "Done", state: "pending" };
  if (record.status === "succeeded") return { label: "Done", state: "passed" };
  if (record.status === "cancelled") return { label: "Stopped", state: "stopped" };
  return { label: "Failed", state: "failed" };
}
