import { describeRunSummary, formatDuration, listPhaseSteps, summarizeRun } from "./runSummary";
import { createDiagnosticFixture, createRunRecordFixture } from "./testing/runFixtures";

it.each([
  [0, "0.01 s"],
  [40, "0.04 s"],
  [999, "1.0 s"],
  [10_020, "10.0 s"],
])("formats %i ms as %s", (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it("counts errors but not warnings in a summary", () => {
  const diagnostics = [createDiagnosticFixture(), createDiagnosticFixture({ severity: "warning" })];
  const summary = summarizeRun(createRunRecordFixture({ status: "compileError", diagnostics }));

  expect(describeRunSummary(summary)).toEqual({ label: "1 error", tone: "danger" });
});

it.each([
  ["compiling", "compiling", ["passed", "active", "pending", "pending"]],
  ["compileError", "compiling", ["passed", "failed", "pending", "failed"]],
  ["succeeded", "running", ["passed", "passed", "passed", "passed"]],
  ["cancelled", "running", ["passed", "passed", "stopped", "stopped"]],
  ["failed", "queued", ["failed", "pending", "pending", "failed"]],
])("marks the steps of a run that is %s in the phase %s", (status, phase, expectedStates) => {
  expect(listPhaseSteps({ status, phase }).map((step) => step.state)).toEqual(expectedStates);
});
