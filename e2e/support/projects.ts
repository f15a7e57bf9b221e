import { expect, type Page } from "@playwright/test";

import { closeSheet, getButton, submitPrompt } from "./controls";

export function getEditorFrame(page: Page) {
  return page.locator('iframe[title="Code editor"]:visible').contentFrame();
}

export function getCodeArea(page: Page) {
  return getEditorFrame(page).getByRole("textbox", { name: /^Code of/ });
}

export function getConsole(page: Page) {
  return page.getByRole("region", { name: "Console" });
}

export function getProjectCard(page: Page, name: string) {
  return page.getByRole("button").filter({ has: page.getByText(name, { exact: true }) });
}

/** Wraps `statements` in class Main. The first statement is on line 3. */
export function createMainSource(...statements: string[]) {
  const body = statements.map((statement) => `    ${statement}\n`).join("");
  return `public class Main {\n  public static void main(String[] args) {\n${body}  }\n}\n`;
}

/** Loads the Projects tab, creates a project and leaves its editor open. */
export async function createProject(
  page: Page,
  { name = "Hello", javaVersion = "21", template = "Hello World" } = {},
) {
  await page.goto("/");
  await getButton(page, /^(Create|New) project$/).click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("radio", { name: `Java ${javaVersion}`, exact: true }).click();
  await page
    .getByRole("radio")
    .filter({ has: page.getByText(template, { exact: true }) })
    .click();
  await getButton(page, "Create").click();
  await expect(getCodeArea(page)).toBeVisible();
}

export async function openQuickRun(page: Page) {
  await page.goto("/");
  await getButton(page, /^Quick run/).click();
  await expect(getCodeArea(page)).toBeVisible();
}

/** The editor reports its blur after its edits, so the app has every edit once the toolbar is gone. */
export async function hideKeyboard(page: Page) {
  await getButton(page, "Hide keyboard").click();
  await expect(getButton(page, "Hide keyboard")).toBeHidden();
}

export async function waitUntilSaved(page: Page) {
  await expect(page.getByText(/· Saved$/)).toBeVisible();
}

/** Replaces the open file's text as a paste would, closes the keyboard and waits for the save. */
export async function setCode(page: Page, code: string) {
  await getCodeArea(page).focus();
  await page.keyboard.press("ControlOrMeta+a");
  await getCodeArea(page).evaluate((element, text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData("text/plain", text);
    element.dispatchEvent(
      new ClipboardEvent("paste", { clipboardData, bubbles: true, cancelable: true }),
    );
  }, code);
  await hideKeyboard(page);
  await waitUntilSaved(page);
}

export async function runProject(page: Page) {
  await getButton(page, "Run").first().click();
}

/** Shows the file tree: a sheet on a phone, a pane that is already open on a tablet. */
export async function showFileTree(page: Page) {
  if (page.viewportSize().width < 768) await getButton(page, "Files").click();
}

/** Adds a file and leaves it open in the editor. */
export async function addFile(page: Page, path: string, content?: string) {
  await showFileTree(page);
  await getButton(page, "Add file").click();
  await submitPrompt(page, path);
  await expect(
    getEditorFrame(page).getByRole("textbox", { name: `Code of ${path}` }),
  ).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  if (content !== undefined) await setCode(page, content);
}

export async function setRunSettings(page: Page, { args = "", stdin = "" }) {
  await getButton(page, "Args/Input").click();
  await page.getByRole("textbox", { name: "Arguments" }).fill(args);
  await page.getByRole("textbox", { name: "Input" }).fill(stdin);
  await closeSheet(page, "Run settings");
}
