import { AppState } from "react-native";

import { getOutputText } from "../../domain/run/output";
import { installTestServices } from "../../testing/testServices";
import { executeRun } from "./executeRun";
import {
  createDoneEvent,
  createJsonResponse,
  createStreamResponse,
  installFakeRunServer,
  rejectAsOffline,
  rejectOnAbort,
  RUNNING_EVENT,
} from "./testing/fakeRunServer";

const REQUEST = {
  javaVersion: "21",
  files: [{ path: "Main.java", content: "" }],
  mainFile: "Main.java",
  args: "",
  stdin: "",
};

let server;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  AppState.currentState = "active";
  installTestServices();
  server = installFakeRunServer();
});

afterEach(() => jest.useRealTimers());

async function runToCompletion(options = {}) {
  const result = executeRun(REQUEST, { projectId: "project-1", ...options });
  await jest.runAllTimersAsync();
  return result;
}

it("reports each status in order", async () => {
  const statuses = [];

  await runToCompletion({ onUpdate: (record) => statuses.push(record.status) });

  expect(statuses).toEqual(["queued", "running", "succeeded"]);
});

it("reports high-volume output in one update", async () => {
  const outputEvents = Array.from({ length: 500 }, () => ["stdout", { text: "x" }]);
  server.events.mockImplementation(createStreamResponse([...outputEvents, createDoneEvent()]));
  const onUpdate = jest.fn();

  await runToCompletion({ onUpdate });

  expect(onUpdate.mock.calls.map(([record]) => getOutputText(record.output).length)).toEqual([
    0, 500,
  ]);
});

it.each([
  ["is unreachable", rejectAsOffline, "offline"],
  ["does not accept in time", rejectOnAbort, "offline"],
  ["answers 429", createJsonResponse(429, {}), "busy"],
  ["answers 503", createJsonResponse(503, {}), "serverError"],
  ["answers 422", createJsonResponse(422, {}), "rejected"],
])("fails when the server %s", async (_description, respond, reason) => {
  server.create.mockImplementation(respond);

  expect(await runToCompletion()).toMatchObject({ status: "failed", failure: { reason } });
});

it("resumes a broken stream after its last event", async () => {
  server.events
    .mockImplementationOnce(createStreamResponse([RUNNING_EVENT, ["stdout", { text: "a" }]]))
    .mockImplementationOnce(
      createStreamResponse([["stdout", { text: "b" }], createDoneEvent()], { firstId: 3 }),
    );

  const record = await runToCompletion();

  expect(server.events.mock.calls[1][0].headers.get("Last-Event-ID")).toBe("2");
  expect(getOutputText(record.output)).toBe("ab");
});

it("fails when the connection stays down in the middle of a run", async () => {
  server.events
    .mockImplementationOnce(createStreamResponse([RUNNING_EVENT]))
    .mockImplementation(rejectAsOffline);

  expect(await runToCompletion()).toMatchObject({
    phase: "running",
    failure: { reason: "connectionLost" },
  });
});

it("reconnects only once the app is back in the foreground", async () => {
  AppState.currentState = "background";
  const addListener = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove() {} });
  server.events.mockImplementationOnce(rejectAsOffline);
  const result = executeRun(REQUEST, { projectId: "project-1" });
  await jest.runAllTimersAsync();
  expect(server.events).toHaveBeenCalledTimes(1);

  addListener.mock.calls.at(-1)[1]("active");

  expect((await result).status).toBe("succeeded");
});

it("cancels a running program on the server", async () => {
  server.events.mockImplementation(createStreamResponse([RUNNING_EVENT], { isOpenEnded: true }));
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 1000);

  const record = await runToCompletion({ signal: controller.signal });

  expect(record.status).toBe("cancelled");
  expect(server.cancel).toHaveBeenCalledTimes(1);
});

it("cancels a run that was stopped before the server accepted it", async () => {
  const controller = new AbortController();

  await runToCompletion({ signal: controller.signal, onUpdate: () => controller.abort() });

  expect(server.cancel).toHaveBeenCalledTimes(1);
});

it.each([
  ["one line", 1, 80],
  ["several blocks", 200, 250],
])("reports %s of a running program after its interval", async (_name, lineCount, intervalMs) => {
  const outputEvent = ["stdout", { text: "line\n".repeat(lineCount) }];
  server.events.mockImplementation(
    createStreamResponse([RUNNING_EVENT, outputEvent], { isOpenEnded: true }),
  );
  const controller = new AbortController();
  const startTime = Date.now();
  const outputDelaysMs = [];
  setTimeout(() => controller.abort(), 1000);

  await runToCompletion({
    signal: controller.signal,
    onUpdate: ({ output }) => output.length > 0 && outputDelaysMs.push(Date.now() - startTime),
  });

  expect(outputDelaysMs[0]).toBe(intervalMs);
});
