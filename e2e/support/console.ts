import { expect, type Page } from "@playwright/test";

import { createProject, getConsole, runProject, setCode } from "./projects";

export const INFINITE_LOOP = "while (args.length == 0) { }";

export const PRINT_MANY_LINES = [
  "for (int i = 0; i < 5000; i++)",
  '  System.out.println("line " + i);',
];

export function getConsoleButton(page: Page, name: string | RegExp) {
  return getConsole(page).getByRole("button", { name, exact: true });
}

export function getOutputBlocks(page: Page) {
  return getConsole(page).getByTestId("output-block");
}

/** `label` is a chip's accessible name, such as "Done" or "Compiling, failed". */
export async function waitForChip(page: Page, label: string) {
  await expect(getConsole(page).getByRole("listitem", { name: label, exact: true })).toBeVisible();
}

/** Creates a project whose Main.java holds `source`, and taps Run. */
export async function runSource(page: Page, source: string, javaVersion = "21") {
  await createProject(page, { name: "Grade Book", javaVersion });
  await setCode(page, source);
  await runProject(page);
}
