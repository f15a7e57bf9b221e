import { expect, type Page, test } from "@playwright/test";

import {
  getConsoleButton,
  getOutputBlocks,
  INFINITE_LOOP,
  PRINT_MANY_LINES,
  runSource,
  waitForChip,
} from "./support/console";
import { getButton, getDialog } from "./support/controls";
import {
  createMainSource,
  createProject,
  getCodeArea,
  getConsole,
  getEditorFrame,
  getProjectCard,
  runProject,
  setCode,
  setRunSettings,
} from "./support/projects";
import { waitForStoredRecord } from "./support/storage";

const PRINT_GREETING = 'System.out.println("Hi");';
const MISSING_SEMICOLON_SOURCE = createMainSource('System.out.println("Hi")');

async function expectCursorOnLine(page: Page, line: number) {
  await expect(getCodeArea(page)).toBeFocused();
  await expect(getEditorFrame(page).locator(".cm-lineNumbers .cm-activeLineGutter")).toHaveText(
    String(line),
  );
}

test("acceptance 02: a project from the Hello World template runs", async ({ page }) => {
  await createProject(page, { name: "Hello", javaVersion: "17", template: "Hello World" });

  await runProject(page);

  await waitForChip(page, "Done");
  await expect(getOutputBlocks(page)).toHaveText("Hello, World!");
  await expect(getConsole(page).getByText("Exit code 0")).toBeVisible();
});

test("acceptance 03: a compile error leads to its line", async ({ page }) => {
  await runSource(page, MISSING_SEMICOLON_SOURCE);
  await waitForChip(page, "Compiling, failed");

  await getConsoleButton(page, /Main\.java:3/).click();

  await expectCursorOnLine(page, 3);
});

test("acceptance 04: arguments and input reach the program", async ({ page }) => {
  await createProject(page);
  await setCode(
    page,
    createMainSource(
      "System.out.println(args[0]);",
      "System.out.println(new java.util.Scanner(System.in).nextLine());",
    ),
  );
  await setRunSettings(page, { args: '"a b"', stdin: "42" });

  await runProject(page);

  await expect(getOutputBlocks(page)).toHaveText(/^a b\n42$/);
});

test("acceptance 05: var fails on Java 8 and runs after the switch to 11", async ({ page }) => {
  await runSource(page, createMainSource('var text = "Hi";', "System.out.println(text);"), "8");
  await waitForChip(page, "Compiling, failed");
  await expect(getConsole(page).getByText("This needs Java 11")).toBeVisible();

  await getConsoleButton(page, "Switch to Java 11").click();
  await runProject(page);

  await waitForChip(page, "Done");
  await expect(getConsole(page).getByText(/^Java 11 ·/)).toBeVisible();
});

test("acceptance 06: an infinite loop times out and Stop becomes inactive", async ({ page }) => {
  await runSource(page, createMainSource(INFINITE_LOOP));
  await waitForChip(page, "Running, in progress");
  await expect(getConsoleButton(page, "Stop")).toBeEnabled();

  await expect(getConsole(page).getByText("Timed out after 10 seconds")).toBeVisible();

  await expect(getConsole(page).getByText(/^Java 21 · 1\d\.\d s$/)).toBeVisible();
  await expect(getConsoleButton(page, "Stop")).toBeDisabled();
});

test("acceptance 09: offline, edits are saved and Run needs a connection", async ({
  page,
  context,
}) => {
  await createProject(page);
  await context.setOffline(true);
  await getCodeArea(page).pressSequentially("// written offline\n");

  await runProject(page);

  await expect(getConsole(page).getByText("Needs a connection")).toBeVisible();
  await context.setOffline(false);
  await page.reload();
  await expect(getCodeArea(page)).toContainText("// written offline");
});

test("Stop ends a run and keeps its output", async ({ page }) => {
  await runSource(page, createMainSource(PRINT_GREETING, INFINITE_LOOP));
  await expect(getOutputBlocks(page)).toHaveText("Hi");

  await getConsoleButton(page, "Stop").click();

  await waitForChip(page, "Stopped");
  await expect(getOutputBlocks(page)).toHaveText("Hi");
});

test("Retry runs again after a server error", async ({ page }) => {
  await page.route("**/runs", (route) => route.fulfill({ status: 503, json: {} }), { times: 1 });
  await runSource(page, createMainSource(PRINT_GREETING));

  await getConsoleButton(page, "Retry").click();

  await expect(getOutputBlocks(page)).toHaveText("Hi");
});

test("a broken event stream resumes without repeating output", async ({ page }) => {
  await page.route(
    "**/events",
    async (route) => {
      const response = await route.fetch();
      const text = await response.text();
      await route.fulfill({ response, body: text.slice(0, text.indexOf("event: done")) });
    },
    { times: 1 },
  );

  await runSource(page, createMainSource(PRINT_GREETING));

  await waitForChip(page, "Done");
  await expect(getOutputBlocks(page)).toHaveText("Hi");
});

test("output past 1 MB ends with a note, and the console follows it there", async ({ page }) => {
  await runSource(
    page,
    createMainSource('for (int i = 0; i < 120000; i++) System.out.println("line " + i);'),
  );

  await expect(getConsole(page).getByText("Output was cut off at 1 MB")).toBeInViewport();
  expect(await getOutputBlocks(page).count()).toBeLessThan(30);
});

test("a long output shows its newest line while the program runs", async ({ page }) => {
  await runSource(page, createMainSource(...PRINT_MANY_LINES, INFINITE_LOOP));

  await expect(getConsole(page).getByText("line 4999")).toBeInViewport();
  await waitForChip(page, "Running, in progress");
});

test("a long output is listed to its end when the run stops", async ({ page }) => {
  await runSource(page, createMainSource(...PRINT_MANY_LINES, INFINITE_LOOP));
  await expect(getConsole(page).getByText("line 4999")).toBeInViewport();

  await getConsoleButton(page, "Stop").click();

  await expect(getOutputBlocks(page).filter({ hasText: "line 4999" })).toBeInViewport();
});

test("the scroll position is kept when a long output ends", async ({ page }) => {
  await runSource(page, createMainSource(...PRINT_MANY_LINES, INFINITE_LOOP));
  await expect(getConsole(page).getByText("line 4999")).toBeInViewport();
  const block = getOutputBlocks(page).filter({ hasText: "line 325" }).first();
  await block.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const readTop = async () => Math.round((await block.boundingBox()).y);
  const expectedTop = await readTop();

  await getConsoleButton(page, "Stop").click();

  await waitForChip(page, "Stopped");
  await expect(block).toBeInViewport();
  await expect.poll(readTop).toBe(expectedTop);
});

test("a stack frame leads to its line", async ({ page }) => {
  await runSource(page, createMainSource("int count = 0;", "int mean = 10 / count;"));

  await getConsole(page).getByRole("link", { name: "at Main.main(Main.java:4)" }).click();

  await expectCursorOnLine(page, 4);
});

test("an exception's explanation shows its title on a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });

  await runSource(page, createMainSource("int[] marks = new int[3];", "marks[3] = 1;"));

  await getConsoleButton(page, "Ask AI about this error").click({ trial: true });
  await expect(getConsole(page).getByText("Index 3 is outside the array")).toBeInViewport();
});

test("Add input runs a program that ran out of input again", async ({ page }) => {
  await runSource(
    page,
    createMainSource("System.out.println(new java.util.Scanner(System.in).nextInt() * 2);"),
  );
  await getButton(page, "Run without input").click();

  await getConsoleButton(page, "Add input").click();
  const sheet = getDialog(page, "Add input");
  await sheet.getByRole("textbox", { name: "Input" }).fill("21");
  await sheet.getByRole("button", { name: "Run", exact: true }).click();

  await expect(getOutputBlocks(page)).toHaveText("42");
});

test("an explanation opens its lesson", async ({ page }) => {
  await runSource(page, MISSING_SEMICOLON_SOURCE);

  await getConsoleButton(page, "Read the lesson").click();

  await expect(
    page.getByRole("heading", { name: "Reading compiler errors" }).first(),
  ).toBeVisible();
});

test("Run is blocked without a main method", async ({ page }) => {
  await runSource(page, "public class Main { }");

  await expect(getConsole(page).getByText("Set a main class")).toBeVisible();
});

test("the project list shows the last result after a restart", async ({ page }) => {
  await runSource(page, MISSING_SEMICOLON_SOURCE);
  await waitForStoredRecord(page, "run-summaries");

  await page.goto("/");

  await expect(getProjectCard(page, "Grade Book")).toContainText("1 error");
});
