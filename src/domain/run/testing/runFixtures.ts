import { createRunRecord, type RunDiagnostic, type RunRecord } from "../runRecord";

export function createRunRecordFixture(overrides: Partial<RunRecord> = {}): RunRecord {
  const record = createRunRecord({
    id: "run-1",
    projectId: "project-1",
    javaVersion: "21",
    startedAt: "2026-01-10T09:00:00.000Z",
  });
  return { ...record, ...overrides };
}

/** Defaults to a missing semicolon at the end of the line "int total = 1". */
export function createDiagnosticFixture(overrides: Partial<RunDiagnostic> = {}): RunDiagnostic {
  return {
    file: "Main.java",
    line: 1,
    column: 14,
    severity: "error",
    message: "';' expected",
    diagnosticCode: "compiler.err.expected",
    suggestedJavaVersion: null,
    sourceLine: "int total = 1",
    ...overrides,
  };
}
