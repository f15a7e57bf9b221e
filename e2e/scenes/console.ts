import { expect, type Page } from "@playwright/test";

import {
  getConsoleButton,
  INFINITE_LOOP,
  PRINT_MANY_LINES,
  runSource,
  waitForChip,
} from "../support/console";
import { getButton } from "../support/controls";
import { createMainSource, getConsole } from "../support/projects";
import type { Scene } from "../support/scenes";

const REPORT_SOURCE = createMainSource(
  "int[] marks = {72, 88, 95};",
  "for (int mark : marks)",
  '  System.out.println("Mark: " + mark);',
  'System.err.println("1 mark is missing");',
  'System.out.println("Mean: 85.0");',
);

const MISSING_SEMICOLON_SOURCE = `import java.util.*;

public class Main {
  public static void main(String[] args) {
    List<Integer> marks = new ArrayList<>();
    marks.add(72)
    System.out.println(marks);
  }
}
`;

const SEVERAL_ERRORS_SOURCE = createMainSource(
  "ConcurrentLinkedQueue<String> names;",
  'int best = Math.max("72", 88);',
  'system.out.println("Best: " + best);',
);

const EXCEPTION_SOURCE = createMainSource(
  "int[] marks = {72, 88, 95};",
  "for (int i = 0; i <= 3; i++)",
  "  System.out.println(marks[i]);",
);

type SceneOptions = {
  javaVersion?: string;
  beforeRun?: (page: Page) => Promise<unknown>;
  afterRun?: (page: Page) => Promise<unknown>;
};

function createScene(
  name: string,
  source: string,
  expectedText: string,
  options: SceneOptions = {},
): Scene {
  return {
    name,
    async open(page) {
      await options.beforeRun?.(page);
      await runSource(page, source, options.javaVersion);
      await options.afterRun?.(page);
      await expect(getConsole(page).getByText(expectedText).first()).toBeVisible();
    },
  };
}

function stubRunStatus(status: number): SceneOptions {
  return {
    beforeRun: (page) => page.route("**/runs", (route) => route.fulfill({ status, json: {} })),
  };
}

/** Answers with an event stream that never arrives, so the run stays in its first phase. */
function stallEventStream(page: Page) {
  return page.route("**/events", () => {});
}

async function stopRunningProgram(page: Page) {
  await waitForChip(page, "Running, in progress");
  await getConsoleButton(page, "Stop").click();
}

async function expandSheet(page: Page) {
  await waitForChip(page, "Failed");
  await getConsole(page).getByRole("heading", { name: "Console" }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 60, { steps: 10 });
  await page.mouse.up();
}

const WAITING_SOURCE = createMainSource('System.out.println("Counting…");', INFINITE_LOOP);

export const scenes: Scene[] = [
  createScene("queued", REPORT_SOURCE, "Waiting for the server", { beforeRun: stallEventStream }),
  createScene("running", WAITING_SOURCE, "Counting…"),
  createScene(
    "running-long-output",
    createMainSource(...PRINT_MANY_LINES, INFINITE_LOOP),
    "line 4999",
  ),
  createScene("succeeded", REPORT_SOURCE, "Exit code 0"),
  createScene("no-output", createMainSource("int total = 0;"), "Nothing was printed"),
  createScene("compile-error", MISSING_SEMICOLON_SOURCE, "Add semicolon"),
  createScene("fix-applied", MISSING_SEMICOLON_SOURCE, "Run again to check", {
    afterRun: (page) => getConsoleButton(page, "Add semicolon").click(),
  }),
  createScene("several-errors", SEVERAL_ERRORS_SOURCE, "needs an import", {
    afterRun: expandSheet,
  }),
  createScene("version-hint", createMainSource("var total = 0;"), "Switch to Java 11", {
    javaVersion: "8",
  }),
  createScene("warning", createMainSource("System.out.println(new Integer(7));"), "Exit code 0", {
    javaVersion: "17",
  }),
  createScene("exception", EXCEPTION_SOURCE, "Index 3 is outside the array"),
  createScene("stack-trace", EXCEPTION_SOURCE, "at Main.main", { afterRun: expandSheet }),
  createScene(
    "out-of-input",
    createMainSource("new java.util.Scanner(System.in).nextInt();"),
    "Add input",
    {
      afterRun: (page) => getButton(page, "Run without input").click(),
    },
  ),
  createScene(
    "truncated",
    createMainSource("for (int i = 0; i < 120000; i++)", '  System.out.println("line " + i);'),
    "cut off at 1 MB",
  ),
  createScene("stopped", WAITING_SOURCE, "You stopped this run", { afterRun: stopRunningProgram }),
  createScene("timed-out", WAITING_SOURCE, "Timed out"),
  createScene("no-main-class", "public class Main {\n}\n", "Set a main class"),
  createScene("offline", REPORT_SOURCE, "Needs a connection", {
    beforeRun: (page) => page.route("**/runs", (route) => route.abort()),
  }),
  createScene("connection-lost", REPORT_SOURCE, "The connection was lost", {
    beforeRun: (page) => page.route("**/events", (route) => route.abort()),
  }),
  createScene("busy", REPORT_SOURCE, "The server is busy", stubRunStatus(429)),
  createScene("server-error", REPORT_SOURCE, "could not run this", stubRunStatus(503)),
];
