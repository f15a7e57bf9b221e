import { expect, test } from "@playwright/test";

import {
  ASSISTANT_URL,
  grantConsent,
  openNewThread,
  sendFirstQuestion,
  sendQuestion,
  stubNextAnswer,
  waitForAnswer,
} from "./support/assistant";
import { chooseMenuItem, getButton } from "./support/controls";
import {
  createMainSource,
  createProject,
  getCodeArea,
  getConsole,
  runProject,
  setCode,
} from "./support/projects";

const METHOD = "static int sum(int n) { return n == 0 ? 0 : n + sum(n - 1); }";
const SNIPPET_ANSWER = "Add this:\n\n```java\nint inserted = 1;\n```";

async function captureQuestion(page, sendRequest) {
  const requestPromise = page.waitForRequest(ASSISTANT_URL);
  await sendRequest();
  await grantConsent(page);
  return (await requestPromise).postDataJSON();
}

async function askFromEditor(page, answer) {
  await stubNextAnswer(page, answer);
  await getButton(page, "Ask AI").click();
  await sendQuestion(page, "What is missing?");
  await grantConsent(page);
  await waitForAnswer(page);
}

test("acceptance 07: Explain answers in Markdown and leaves 4 questions", async ({ page }) => {
  await createProject(page);
  await setCode(page, `class Main {\n${METHOD}\n}`);
  await getCodeArea(page).focus();
  for (const key of ["ControlOrMeta+Home", "ArrowDown", "Shift+ArrowDown"]) {
    await page.keyboard.press(key);
  }

  const question = await captureQuestion(page, () => getButton(page, "Explain").click());

  expect(question.contextCode).toBe(`${METHOD}\n`);
  await waitForAnswer(page);
  await expect(page.getByText("Development stand-in.", { exact: true })).toBeVisible();
  await expect(getButton(page, "Insert into editor")).toBeVisible();
  await expect(page.getByText("4 questions left today")).toBeVisible();
});

test("Ask AI about this error sends the diagnostic with its code", async ({ page }) => {
  await createProject(page);
  await setCode(page, createMainSource("int total = 1"));
  await runProject(page);

  const question = await captureQuestion(page, () =>
    getButton(page, "Ask AI about this error").click(),
  );

  expect(question.contextCode).toMatch(/^Main.java:3: error: ';' expected[^]*3 \| +int total = 1/);
});

test("Ask AI attaches at most 16 KB of the file and warns", async ({ page }) => {
  await createProject(page);
  await setCode(page, "// 数据数据\n".repeat(1500));
  await getButton(page, "Ask AI").click();
  await expect(page.getByText("Trimmed to the first 16 KB")).toBeVisible();

  const question = await captureQuestion(page, () => sendQuestion(page, "What is this?"));

  expect(Buffer.byteLength(question.contextCode)).toBe(16 * 1024);
});

test("the Assistant tab attaches a project's file with its Java version", async ({ page }) => {
  await createProject(page, { javaVersion: "11" });
  await openNewThread(page);
  await getButton(page, "Attach code").click();
  await chooseMenuItem(page, "Hello");
  await chooseMenuItem(page, "Main.java");

  const question = await captureQuestion(page, () => sendQuestion(page, "What is this?"));

  expect(question).toMatchObject({
    contextCode: expect.stringContaining("Hello, World!"),
    javaVersion: "11",
  });
});

test("Copy puts a block's code on the clipboard", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await stubNextAnswer(page, SNIPPET_ANSWER);
  await sendFirstQuestion(page, "What is missing?");
  await waitForAnswer(page);

  await getButton(page, "Copy").click();

  await expect(page.getByText("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("int inserted = 1;");
});

test("Insert into editor inserts at the cursor as one undoable edit", async ({ page }) => {
  await createProject(page);
  await setCode(page, "/* start */");
  await askFromEditor(page, SNIPPET_ANSWER);

  await getButton(page, "Insert into editor").click();
  await expect(getCodeArea(page)).toHaveText("/* start */int inserted = 1;");

  await getButton(page, "Undo").click();
  await expect(getCodeArea(page)).toHaveText("/* start */");
});

test("with no file open, Insert into editor fills Quick run", async ({ page }) => {
  await stubNextAnswer(page, SNIPPET_ANSWER);
  await sendFirstQuestion(page, "What is missing?");
  await waitForAnswer(page);

  await getButton(page, "Insert into editor").click();
  await chooseMenuItem(page, "Quick run");

  await expect(getCodeArea(page)).toHaveText("int inserted = 1;");
});

test("with no file open, a project lets the user set the cursor first", async ({ page }) => {
  await createProject(page);
  await stubNextAnswer(page, SNIPPET_ANSWER);
  await sendFirstQuestion(page, "What is missing?");
  await waitForAnswer(page);
  await getButton(page, "Insert into editor").click();
  await chooseMenuItem(page, "Hello");

  await getCodeArea(page).press("ControlOrMeta+End");
  await getButton(page, "Insert").click();

  await expect(getCodeArea(page)).toHaveText(/}\s*int inserted = 1;$/);
});

test("Open in editor gives a program that runs", async ({ page }) => {
  const program = createMainSource("System.out.println(6 * 7);").replace("Main", "Answer");
  await stubNextAnswer(page, `\`\`\`java\n${program}\`\`\``);
  await sendFirstQuestion(page, "Show me a program");
  await waitForAnswer(page);

  await getButton(page, "Open in editor").click();
  await runProject(page);

  await expect(getConsole(page).getByText("42", { exact: true })).toBeVisible();
});

test("Insert reaches the first editor after a program above it is closed", async ({ page }) => {
  await createProject(page);
  await askFromEditor(page, `\`\`\`java\n${createMainSource("int inserted = 1;")}\`\`\``);
  await getButton(page, "Open in editor").click();
  await expect(getCodeArea(page)).toContainText("int inserted = 1;");
  await getButton(page, "Back").click();

  await getButton(page, "Insert into editor").click();

  await expect(getCodeArea(page)).toHaveText(/int inserted = 1;.*Hello, World!/);
});
