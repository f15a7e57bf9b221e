import { expect, type Page } from "@playwright/test";

import { createProject, getCodeArea, getEditorFrame, setCode } from "./projects";

/** Creates a project whose Main.java is `source`, and focuses it with the cursor at the "‸". */
export async function openCode(page: Page, source: string, options = {}) {
  await createProject(page, options);
  await setCode(page, source.replace("‸", ""));
  await getCodeArea(page).focus();
  await page.keyboard.press("ControlOrMeta+End");
  const charactersAfterCursor = source.split("‸")[1] ?? "";
  for (let index = 0; index < charactersAfterCursor.length; index++)
    await page.keyboard.press("ArrowLeft");
}

/** Waits until the editor shows `expectedCode`. Only for files that fit the viewport. */
export async function expectCode(page: Page, expectedCode: string) {
  const lines = getEditorFrame(page).locator(".cm-line");
  await expect.poll(async () => (await lines.allTextContents()).join("\n")).toBe(expectedCode);
}

export function getCompletions(page: Page) {
  return getEditorFrame(page).getByRole("listbox", { name: "Completions" }).getByRole("option");
}

export function createNumberedLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `// line ${index + 1}`).join("\n");
}
