import { expect, test } from "@playwright/test";

import { getButton } from "./support/controls";
import { expectCode, getCompletions, openCode } from "./support/editor";
import { addFile, createMainSource, getCodeArea, getEditorFrame } from "./support/projects";

const STRING_LIST = "java.util.List<String> names = null;";

test("a dot after a call chain offers the members of its type", async ({ page }) => {
  await openCode(page, createMainSource(STRING_LIST, "names.get(0)‸"));
  await getButton(page, "Dot").click();
  await getCompletions(page).filter({ hasText: "length()" }).click();
  await expectCode(page, createMainSource(STRING_LIST, "names.get(0).length()"));
});

test("a long list scrolls to its last option", async ({ page }) => {
  await openCode(page, createMainSource('"text"‸'));
  await getButton(page, "Dot").click();
  const list = getEditorFrame(page).getByRole("listbox");
  await list.evaluate((element) => element.scrollTo(0, element.scrollHeight));
  const optionCount = await getCompletions(page).first().getAttribute("aria-setsize");
  await expect(getCompletions(page).nth(Number(optionCount) - 1)).toBeInViewport();
});

test("the arrow keys select the option that Enter accepts", async ({ page }) => {
  await openCode(page, createMainSource('"text"‸'), { javaVersion: "11" });
  await page.keyboard.type(".is");
  await expect(getCompletions(page)).toHaveText([/isEmpty/, /isBlank/]);
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expectCode(page, createMainSource('"text".isBlank()'));
});

test("the selected option scrolls into view", async ({ page }) => {
  await openCode(page, createMainSource('"text"‸'));
  await page.keyboard.type(".");
  await expect(getCompletions(page).first()).toBeVisible();
  await page.keyboard.press("ArrowUp");
  await expect(getEditorFrame(page).getByRole("option", { selected: true })).toBeInViewport();
});

test("Escape closes the list", async ({ page }) => {
  await openCode(page, createMainSource("Math‸"));
  await page.keyboard.type(".");
  await expect(getCompletions(page).first()).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(getCompletions(page)).toHaveCount(0);
});

test("a file switch closes the list of the previous file", async ({ page }) => {
  await openCode(page, createMainSource("Math‸"));
  await addFile(page, "Stats.java", "class Stats {}");
  await page.getByRole("tab", { name: "Main.java" }).click();
  await expect(getCodeArea(page)).toContainText("class Main");
  await getCodeArea(page).focus();
  await getButton(page, "Dot").click();
  await expect(getCompletions(page).first()).toBeVisible();

  // A tap on a phone leaves focus in the code, as this event does.
  await page.getByRole("tab", { name: "Stats.java" }).dispatchEvent("click");
  await expect(getCodeArea(page)).toContainText("class Stats");
  await page.getByRole("tab", { name: "Main.java" }).dispatchEvent("click");

  await expect(getCodeArea(page)).toContainText("class Main");
  await expect(getCompletions(page)).toHaveCount(0);
});

test("hiding the keyboard closes the list", async ({ page }) => {
  await openCode(page, createMainSource("Math‸"));
  await page.keyboard.type(".");
  await expect(getCompletions(page).first()).toBeVisible();
  await getButton(page, "Hide keyboard").click();
  await expect(getCompletions(page)).toHaveCount(0);
});

test("an option replaces a word that the keyboard is still composing", async ({ page }) => {
  await openCode(page, createMainSource("Math.‸"));
  const session = await page.context().newCDPSession(page);
  await session.send("Input.imeSetComposition", { text: "sq", selectionStart: 2, selectionEnd: 2 });
  await getCompletions(page).filter({ hasText: "sqrt" }).click();
  await expectCode(page, createMainSource("Math.sqrt()"));
});

test("the list narrows as the word grows", async ({ page }) => {
  await openCode(page, createMainSource("Math‸"));
  await page.keyboard.type(".");
  await expect(getCompletions(page).first()).toBeVisible();
  await page.keyboard.type("sq");
  await expect(getCompletions(page)).toHaveText([/sqrt\(double a\)/]);
});

test("accepting a class adds its import", async ({ page }) => {
  await openCode(page, createMainSource("var in = new ‸"));
  await page.keyboard.type("Sca");
  await expect(getCompletions(page).first()).toContainText("Scanner");
  await page.keyboard.press("Enter");
  await page.keyboard.type("0");
  await expectCode(
    page,
    `import java.util.Scanner;\n\n${createMainSource("var in = new Scanner(0)")}`,
  );
});

test("one undo removes an accepted class and its import", async ({ page }) => {
  await openCode(page, createMainSource("‸"));
  await page.keyboard.type("Sca");
  await getCompletions(page).first().click();
  await expect(getCodeArea(page)).toContainText("import java.util.Scanner;");
  await getButton(page, "Undo").click();
  await expectCode(page, createMainSource("Sca"));
});

test("sout expands, and typing its closing characters does not duplicate them", async ({
  page,
}) => {
  await openCode(page, createMainSource("‸"));
  await page.keyboard.type("sout");
  await expect(getCompletions(page).first()).toContainText("sout");
  await page.keyboard.press("Enter");
  await page.keyboard.type("1);");
  await expectCode(page, createMainSource("System.out.println(1);"));
});

test("the Indent key moves through the fields of fori", async ({ page }) => {
  await openCode(page, createMainSource("‸"));
  await page.keyboard.type("fori");
  await getCompletions(page).filter({ hasText: "fori" }).click();
  await page.keyboard.type("3");
  await getButton(page, "Indent").click();
  await getButton(page, "Semicolon").click();
  await expectCode(page, createMainSource("for (int i = 0; i < 3; i++) {", "  ;", "}"));
});

test("Enter starts a new line after a keyword that is already complete", async ({ page }) => {
  await openCode(page, createMainSource("‸"));
  await page.keyboard.type("do");
  await expect(getCompletions(page).first()).toHaveText("do");
  await page.keyboard.press("Enter");
  await expect(getCodeArea(page).locator(".cm-line")).toHaveCount(7);
});

test("members of another file are offered", async ({ page }) => {
  await openCode(page, createMainSource("Stats‸"));
  await addFile(
    page,
    "Stats.java",
    "class Stats { static double mean(int[] marks) { return 0; } }",
  );
  await page.getByRole("tab", { name: "Main.java" }).click();
  await expect(getCodeArea(page)).toContainText("class Main");
  await getCodeArea(page).focus();
  await getButton(page, "Dot").click();
  await expect(getCompletions(page).first()).toContainText("mean(int[] marks)");
});

for (const [javaVersion, expectedRows] of [
  ["8", [/isEmpty/]],
  ["11", [/isEmpty/, /isBlank/]],
]) {
  test(`the library is that of Java ${javaVersion}`, async ({ page }) => {
    await openCode(page, createMainSource('"text"‸'), { javaVersion });
    await page.keyboard.type(".is");
    await expect(getCompletions(page)).toHaveText(expectedRows);
  });
}

test("completion works offline", async ({ page, context }) => {
  await openCode(page, createMainSource("‸"));
  await context.setOffline(true);
  await page.keyboard.type("Sy");
  await expect(getCompletions(page).first()).toContainText("System");
});
