import { expect, test } from "@playwright/test";

import { chooseMenuItem, getButton, getDialog, submitPrompt } from "./support/controls";
import {
  createMainSource,
  getCodeArea,
  getConsole,
  getProjectCard,
  openQuickRun,
  runProject,
  setCode,
} from "./support/projects";

const ECHO_SOURCE = createMainSource(
  "var in = new java.util.Scanner(System.in);",
  'System.out.println(in.hasNext() ? "got " + in.next() : "no input");',
);

test.beforeEach(({ page }) => openQuickRun(page));

test("runs a public class of any name", async ({ page }) => {
  await setCode(page, createMainSource("System.out.println(6 * 7);").replace("Main", "Solution"));

  await runProject(page);

  await expect(getConsole(page).getByText("42", { exact: true })).toBeVisible();
});

test("wraps bare statements in main with one tap", async ({ page }) => {
  await setCode(page, "System.out.println(6 * 7);");

  await getButton(page, "Wrap in main").click();

  await expect(getCodeArea(page)).toContainText(/public static void main.*println\(6 \* 7\)/);
});

test("wraps bare statements on Run", async ({ page }) => {
  await setCode(page, "System.out.println(6 * 7);");

  await runProject(page);

  await expect(getConsole(page).getByText("42", { exact: true })).toBeVisible();
});

test("runs bare statements that use classes without importing them", async ({ page }) => {
  await setCode(page, "System.out.println(new TreeSet<>(List.of(2, 1)));");

  await runProject(page);

  await expect(getConsole(page).getByText("[1, 2]", { exact: true })).toBeVisible();
});

test("keeps the snippet across a restart", async ({ page }) => {
  await setCode(page, "int kept;");

  await openQuickRun(page);

  await expect(getCodeArea(page)).toHaveText("int kept;");
});

test("saves the snippet as a project", async ({ page }) => {
  await setCode(page, createMainSource());

  await getButton(page, "More").click();
  await chooseMenuItem(page, "Save as project");
  await submitPrompt(page, "Saved snippet");
  await expect(page.getByRole("heading", { name: "Saved snippet" })).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getProjectCard(page, "Saved snippet")).toBeVisible();
});

test("offers the input field before a program that reads System.in", async ({ page }) => {
  await setCode(page, ECHO_SOURCE);

  await runProject(page);
  await page.getByRole("textbox", { name: "Input" }).pressSequentially("tea");
  await getDialog(page, "This program reads input").getByRole("button", { name: "Run" }).click();

  await expect(getConsole(page).getByText("got tea")).toBeVisible();
});

test("runs without input when the user declines the input field", async ({ page }) => {
  await setCode(page, ECHO_SOURCE);

  await runProject(page);
  await getButton(page, "Run without input").click();

  await expect(getConsole(page).getByText("no input")).toBeVisible();
});

test("reports an unclosed quote under the arguments field", async ({ page }) => {
  await getButton(page, "Args/Input").click();

  await page.getByRole("textbox", { name: "Arguments" }).fill('"a b');

  await expect(page.getByRole("alert")).toHaveText('A " is opened but not closed.');
});
