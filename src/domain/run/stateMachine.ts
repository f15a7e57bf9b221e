import type { Diagnostic } from "../diagnostic";
import type { FileContent } from "../project";
import { appendOutput, type OutputStream } from "./output";
import {
  isRunActive,
  RUN_PHASES,
  type RunFailure,
  type RunPhase,
  type RunRecord,
  type RunResultStatus,
} from "./runRecord";

export type RunEvent =
  | { type: "phase"; phase: RunPhase }
  | { type: OutputStream; text: string }
  | { type: "diagnostic"; diagnostic: Diagnostic }
  | {
      type: "done";
      status: RunResultStatus;
      exitCode: number | null;
      durationMs: number;
      outputTruncated: boolean;
    }
  | { type: "stop"; durationMs: number }
  | { type: "failure"; failure: RunFailure };

/**
 * The run state machine. A project without a record is idle.
 *
 *     queued → compiling → compileError
 *                        → running → succeeded | runtimeError | timedOut
 *
 * Any phase can end as cancelled or failed. Phases only advance, and a result is final.
 * `files` are the sources that were submitted.
 */
export function applyRunEvent(record: RunRecord, event: RunEvent, files: FileContent[]): RunRecord {
  if (!isRunActive(record)) return record;
  switch (event.type) {
    case "phase":
      return RUN_PHASES.indexOf(event.phase) > RUN_PHASES.indexOf(record.phase)
        ? { ...record, status: event.phase, phase: event.phase }
        : record;
    case "stdout":
    case "stderr":
      return { ...record, output: appendOutput(record.output, event.type, event.text) };
    case "diagnostic": {
      const { diagnostic } = event;
      const file = files.find(({ path }) => path === diagnostic.file);
      const sourceLine = file?.content.split("\n", diagnostic.line)[diagnostic.line - 1] ?? "";
      return { ...record, diagnostics: [...record.diagnostics, { ...diagnostic, sourceLine }] };
    }
    case "done": {
      const { status, exitCode, durationMs, outputTruncated } = event;
      return { ...record, status, exitCode, durationMs, outputTruncated };
    }
    case "stop":
      return { ...record, status: "cancelled", durationMs: event.durationMs };
    case "failure":
      return { ...record, status: "failed", failure: event.failure };
  }
}
