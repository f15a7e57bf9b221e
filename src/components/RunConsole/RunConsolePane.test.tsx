import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { impactAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";

import { appendOutput } from "../../domain/run/output";
import {
  createDiagnosticFixture,
  createRunRecordFixture,
} from "../../domain/run/testing/runFixtures";
import { createProject, editFileContent } from "../../state/projects/projectActions";
import { getLoadedFiles } from "../../state/projects/projectStore";
import { runCompletions, setRunRecord } from "../../state/runs/runStore";
import { installTestServices } from "../../testing/testServices";
import { themes } from "../../ui/theme";
import { RunConsolePane } from "./RunConsolePane";

jest.mock("../../ui/Icon", () => ({ Icon: () => null }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {}),
}));

const STACK_TRACE =
  'Exception in thread "main" java.lang.ArithmeticException: / by zero\n\tat Main.main(Main.java:7)\n';
const COMPILE_ERROR = {
  status: "compileError",
  phase: "compiling",
  diagnostics: [createDiagnosticFixture()],
};

let projectId;

beforeEach(async () => {
  jest.useFakeTimers();
  installTestServices();
  const files = [{ path: "Main.java", content: "int total = 1" }];
  ({ id: projectId } = await createProject({
    kind: "quickRun",
    name: "Scratch",
    javaVersion: "21",
    mainFile: "Main.java",
    files,
  }));
});

function renderConsole(recordFields) {
  const actions = {
    onRun: jest.fn(),
    onJump: jest.fn(),
    onApplyFix: jest.fn(),
    onAskAssistant: jest.fn(),
  };
  setRunRecord(createRunRecordFixture({ projectId, phase: "running", ...recordFields }));
  render(<RunConsolePane projectId={projectId} actions={actions} />);
  return actions;
}

it("draws stdout and stderr in separate colours", () => {
  const output = appendOutput(appendOutput([], "stdout", "result\n"), "stderr", "problem\n");

  renderConsole({ status: "succeeded", output });

  expect(screen.getByText("result")).toHaveStyle({ color: themes.light.colors.textPrimary });
  expect(screen.getByText("problem")).toHaveStyle({ color: themes.light.colors.danger });
});

it("copies all output, not only the blocks on screen", async () => {
  const text = "line\n".repeat(5000);
  renderConsole({ status: "succeeded", output: appendOutput([], "stdout", text) });

  fireEvent.press(screen.getByRole("button", { name: "Copy output" }));

  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(text));
});

it("jumps to the line and column of a tapped diagnostic", () => {
  const actions = renderConsole(COMPILE_ERROR);

  fireEvent.press(screen.getByText("A semicolon is missing"));

  expect(actions.onJump).toHaveBeenCalledWith({ path: "Main.java", line: 1, column: 14 });
});

it("keeps javac's message beside the explanation", () => {
  renderConsole(COMPILE_ERROR);

  expect(screen.getByText("';' expected")).toBeOnTheScreen();
});

it("removes the fix button once the line is edited", () => {
  renderConsole(COMPILE_ERROR);
  expect(screen.getByText("Add semicolon")).toBeOnTheScreen();

  act(() => editFileContent(projectId, getLoadedFiles(projectId)[0].id, "int total = 1;"));

  expect(screen.queryByText("Add semicolon")).toBeNull();
});

it("jumps to a tapped stack frame", () => {
  const actions = renderConsole({
    status: "runtimeError",
    output: appendOutput([], "stderr", STACK_TRACE),
  });

  fireEvent.press(screen.getByText("at Main.main(Main.java:7)"));

  expect(actions.onJump).toHaveBeenCalledWith({ path: "Main.java", line: 7, column: 1 });
});

it("passes the stack trace to the assistant", () => {
  const actions = renderConsole({
    status: "runtimeError",
    output: appendOutput([], "stderr", STACK_TRACE),
  });

  fireEvent.press(screen.getByText("Ask AI about this error"));

  expect(actions.onAskAssistant).toHaveBeenCalledWith({ diagnostics: [], stderr: STACK_TRACE });
});

it("announces a result with a haptic", async () => {
  renderConsole({ status: "running" });

  await runCompletions.emit(createRunRecordFixture({ projectId, ...COMPILE_ERROR }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("1 error");
  expect(impactAsync).toHaveBeenCalledTimes(1);
});
