import { getOutputText } from "../../domain/run/output";
import { readSourceFiles } from "../../services/storage/projectRepository";
import { installTestServices } from "../../testing/testServices";
import { ensureRunAllowed, recordRun } from "../limits";
import { createProject, deleteProject, editFileContent } from "../projects/projectActions";
import { getLoadedFiles } from "../projects/projectStore";
import { addRunCleanupTrigger, startRun } from "./runActions";
import {
  findRunRecord,
  loadRunRecord,
  loadRunSummaries,
  runCompletions,
  runRecords$,
  runSummaries$,
} from "./runStore";
import {
  createDoneEvent,
  createStreamResponse,
  installFakeRunServer,
  rejectAsOffline,
  RUNNING_EVENT,
} from "./testing/fakeRunServer";

jest.mock("../limits", () => ({ ensureRunAllowed: jest.fn(), recordRun: jest.fn() }));

const SOURCE = "class Main { public static void main(String[] args) {} }";

let server;
let projectId;

beforeAll(addRunCleanupTrigger);

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  ensureRunAllowed.mockReturnValue(true);
  recordRun.mockClear();
  installTestServices();
  server = installFakeRunServer();
  const files = [{ path: "Main.java", content: SOURCE }];
  ({ id: projectId } = await createProject({
    kind: "quickRun",
    name: "Scratch",
    javaVersion: "21",
    mainFile: "Main.java",
    files,
  }));
});

function editSource(content) {
  editFileContent(projectId, getLoadedFiles(projectId)[0].id, content);
}

async function runToCompletion() {
  const completion = new Promise((resolve) => runCompletions.subscribe(resolve));
  await startRun(projectId);
  await completion;
}

async function simulateRestart() {
  runRecords$.set({});
  await loadRunSummaries();
}

it("saves pending edits even when the run fails", async () => {
  server.create.mockImplementation(rejectAsOffline);
  editSource(`${SOURCE} // edited`);

  await runToCompletion();

  expect((await readSourceFiles(projectId))[0].content).toContain("// edited");
});

it("blocks a run whose main file has no main method", async () => {
  editSource("class Main {}");

  expect(await startRun(projectId)).toBe("noMainClass");
  expect(server.create).not.toHaveBeenCalled();
});

it("starts no run past the daily limit", async () => {
  ensureRunAllowed.mockReturnValue(false);

  expect(await startRun(projectId)).toBe("limitReached");
  expect(findRunRecord(projectId)).toBeUndefined();
});

it.each([
  ["succeeded", 1],
  ["compileError", 1],
  ["failed", 0],
])("counts a run that ends as %s %i times", async (status, expectedCount) => {
  server.events.mockImplementation(createStreamResponse([createDoneEvent(status)]));

  await runToCompletion();

  expect(recordRun).toHaveBeenCalledTimes(expectedCount);
});

it("starts one run for a double tap", async () => {
  await Promise.all([runToCompletion(), startRun(projectId)]);

  expect(server.create).toHaveBeenCalledTimes(1);
});

it("replaces an active run after an edit", async () => {
  server.events.mockImplementationOnce(
    createStreamResponse([RUNNING_EVENT], { isOpenEnded: true }),
  );
  await startRun(projectId);
  await new Promise((resolve) => runSummaries$[projectId].onChange(resolve));
  editSource(`${SOURCE} // edited`);

  await runToCompletion();

  expect(server.cancel).toHaveBeenCalledTimes(1);
  expect(findRunRecord(projectId).status).toBe("succeeded");
});

it("loads the summary at start-up without the output", async () => {
  await runToCompletion();

  await simulateRestart();

  expect(runSummaries$[projectId].get()).toMatchObject({ status: "succeeded", durationMs: 40 });
  expect(findRunRecord(projectId)).toBeUndefined();
});

it("restores the last run's output on demand", async () => {
  await runToCompletion();
  await simulateRestart();

  await loadRunRecord(projectId);

  expect(getOutputText(findRunRecord(projectId).output)).toBe("Hi\n");
});

it("deletes the last run with its project", async () => {
  await runToCompletion();

  await deleteProject(projectId);

  await simulateRestart();
  await loadRunRecord(projectId);
  expect(findRunRecord(projectId)).toBeUndefined();
  expect(runSummaries$.get()).toEqual({});
});
