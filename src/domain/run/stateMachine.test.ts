import { getOutputText } from "./output";
import { RUN_PHASES } from "./runRecord";
import { applyRunEvent } from "./stateMachine";
import { createDiagnosticFixture, createRunRecordFixture } from "./testing/runFixtures";

const FILES = [{ path: "Main.java", content: "first\nsecond\nthird" }];
const OFFLINE = { reason: "offline", message: null };

function applyEvents(...events) {
  return events.reduce(
    (record, event) => applyRunEvent(record, event, FILES),
    createRunRecordFixture(),
  );
}

const createPhaseEvent = (phase) => ({ type: "phase", phase });

const createDoneEvent = (status) => ({
  type: "done",
  status,
  exitCode: 3,
  durationMs: 40,
  outputTruncated: true,
});

it("starts queued", () => {
  expect(applyEvents().status).toBe("queued");
});

it.each(["compiling", "running"])("advances to %s", (phase) => {
  expect(applyEvents(createPhaseEvent(phase)).status).toBe(phase);
});

it("never returns to an earlier phase", () => {
  expect(applyEvents(createPhaseEvent("running"), createPhaseEvent("queued")).status).toBe(
    "running",
  );
});

it.each([
  ["compiling", "compileError"],
  ["running", "succeeded"],
  ["running", "runtimeError"],
  ["running", "timedOut"],
])("ends %s as %s with the server's exit code and duration", (phase, status) => {
  expect(applyEvents(createPhaseEvent(phase), createDoneEvent(status))).toMatchObject({
    phase,
    status,
    exitCode: 3,
    durationMs: 40,
    outputTruncated: true,
  });
});

it.each(RUN_PHASES)("is cancelled by Stop while %s", (phase) => {
  expect(applyEvents(createPhaseEvent(phase), { type: "stop", durationMs: 5 }).status).toBe(
    "cancelled",
  );
});

it.each(RUN_PHASES)("fails on a network error while %s", (phase) => {
  const record = applyEvents(createPhaseEvent(phase), { type: "failure", failure: OFFLINE });

  expect(record).toMatchObject({ status: "failed", failure: OFFLINE });
});

it("keeps the output when the run fails", () => {
  const record = applyEvents(
    { type: "stdout", text: "partial" },
    { type: "failure", failure: OFFLINE },
  );

  expect(getOutputText(record.output)).toBe("partial");
});

it("ignores events after a result", () => {
  const record = applyEvents({ type: "stop", durationMs: 5 });

  expect(applyRunEvent(record, createDoneEvent("succeeded"), FILES)).toBe(record);
});

it.each([
  [2, "second"],
  [0, ""],
])("stores the compiled text of a diagnostic on line %i", (line, expectedText) => {
  const record = applyEvents({ type: "diagnostic", diagnostic: createDiagnosticFixture({ line }) });

  expect(record.diagnostics[0].sourceLine).toBe(expectedText);
});
