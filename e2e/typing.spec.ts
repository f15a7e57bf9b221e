import { expect, test } from "@playwright/test";

import { chooseMenuItem, getButton } from "./support/controls";
import { createNumberedLines, expectCode, openCode } from "./support/editor";
import {
  addFile,
  createMainSource,
  createProject,
  getCodeArea,
  getConsole,
  getEditorFrame,
  hideKeyboard,
  runProject,
  setCode,
  waitUntilSaved,
} from "./support/projects";

function getLine(page, text) {
  return getEditorFrame(page).getByText(text, { exact: true });
}

async function copySelection(page) {
  return getCodeArea(page).evaluate((element) => {
    const clipboardData = new DataTransfer();
    element.dispatchEvent(
      new ClipboardEvent("copy", { clipboardData, bubbles: true, cancelable: true }),
    );
    return clipboardData.getData("text/plain");
  });
}

test("Enter between a pair of braces opens an indented line", async ({ page }) => {
  await openCode(page, "class A ‸");
  await page.keyboard.type("{\nint x;");
  await expectCode(page, "class A {\n  int x;\n}");
});

test("toolbar keys type a call without doubling its closers", async ({ page }) => {
  await openCode(page, "f‸");
  for (const label of [
    "Opening parenthesis",
    "Double quote",
    "Double quote",
    "Closing parenthesis",
    "Semicolon",
  ]) {
    await getButton(page, label).click();
  }
  await expectCode(page, 'f("");');
});

test("typing continues after a toolbar key", async ({ page }) => {
  await openCode(page, "1‸");
  await getButton(page, "Cursor left").click();
  await getButton(page, "Equals sign").click();
  await expectCode(page, "=1");
  await page.keyboard.type("2");
  await expectCode(page, "=21");
});

test("the toolbar redoes an undone edit", async ({ page }) => {
  await openCode(page, "a‸");
  await getButton(page, "Indent").click();
  await expectCode(page, "  a");
  await getButton(page, "Undo").click();
  await expectCode(page, "a");
  await getButton(page, "Redo").click();
  await expectCode(page, "  a");
});

test("a shortcut toggles a comment", async ({ page }) => {
  await openCode(page, "int a;‸");
  await page.keyboard.press("ControlOrMeta+/");
  await expectCode(page, "// int a;");
});

test("the menu re-indents the file", async ({ page }) => {
  await openCode(page, "class A {\nvoid f() {\n        g();\n}\n}");
  await getButton(page, "More").click();
  await chooseMenuItem(page, "Re-indent file");
  await expectCode(page, "class A {\n  void f() {\n    g();\n  }\n}");
});

test("the Run shortcut runs what was just typed", async ({ page }) => {
  await openCode(page, createMainSource("System.out.println(6 * ‸);"));
  await page.keyboard.type("707");
  await page.keyboard.press("ControlOrMeta+Enter");
  await expect(getConsole(page).getByText("4242")).toBeVisible();
});

test.describe("find and replace", () => {
  test.beforeEach(async ({ page }) => {
    await openCode(page, "‸int sum = Sum + sum;");
    await page.keyboard.press("ControlOrMeta+f");
    await page.getByRole("textbox", { name: "Find" }).fill("sum");
    await expect(page.getByText("1 of 3")).toBeVisible();
  });

  test("steps to the next match", async ({ page }) => {
    await getButton(page, "Next match").click();
    await expect(page.getByText("2 of 3")).toBeVisible();
  });

  test("replaces the current match", async ({ page }) => {
    await page.getByRole("textbox", { name: "Replace with" }).fill("$1\\n");
    await getButton(page, "Replace").click();
    await expectCode(page, "int $1\\n = Sum + sum;");
  });

  test("replaces all matches of the same case", async ({ page }) => {
    await page.getByRole("checkbox", { name: "Match case" }).click();
    await page.getByRole("textbox", { name: "Replace with" }).fill("total");
    await getButton(page, "Replace all").click();
    await expectCode(page, "int total = Sum + total;");
  });

  test("does not treat a match as the user's selection", async ({ page }) => {
    await expect(getButton(page, "Explain")).toBeHidden();
  });

  test("returns to the code on close", async ({ page }) => {
    await getButton(page, "Close find").click();
    await expect(getCodeArea(page)).toBeFocused();
  });
});

test("word wrap removes horizontal scrolling", async ({ page }) => {
  await openCode(page, `// ${"word ".repeat(40)}`);
  const scroller = getEditorFrame(page).locator(".cm-scroller");
  const isOverflowing = () =>
    scroller.evaluate((element) => element.scrollWidth > element.clientWidth);
  await expect.poll(isOverflowing).toBe(true);
  await getButton(page, "More").click();
  await chooseMenuItem(page, "Turn word wrap on");
  await expect.poll(isOverflowing).toBe(false);
});

test.describe("after a switch to another file and back", () => {
  test.beforeEach(async ({ page }) => {
    await openCode(page, `${createNumberedLines(300)}‸!`);
    await page.keyboard.type("?");
    await expect(getLine(page, "// line 300?!")).toBeInViewport();
    await addFile(page, "Other.java");
    await page.getByRole("tab", { name: "Main.java" }).click();
    await expect(
      getEditorFrame(page).getByRole("textbox", { name: "Code of Main.java" }),
    ).toBeVisible();
  });

  test("the scroll position is kept", async ({ page }) => {
    await expect(getLine(page, "// line 300?!")).toBeInViewport();
  });

  test("the cursor is kept", async ({ page }) => {
    await getCodeArea(page).focus();
    await getButton(page, "Equals sign").click();
    await expect(getLine(page, "// line 300?=!")).toBeVisible();
  });

  test("the undo history is kept", async ({ page }) => {
    await getCodeArea(page).focus();
    await getButton(page, "Undo").click();
    await expect(getLine(page, "// line 300!")).toBeVisible();
  });
});

test("the cursor stays visible when the keyboard takes half the screen", async ({ page }) => {
  await openCode(page, createNumberedLines(28));
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(getLine(page, "// line 28")).toBeInViewport();
});

test("the cursor stays visible above the console", async ({ page }) => {
  await openCode(page, `${createMainSource()}${createNumberedLines(24)}`);
  await runProject(page);
  const consoleTitle = getConsole(page).getByRole("heading", { name: "Console" });
  await expect(getConsole(page).getByText("Exit code 0")).toBeVisible();
  await expect
    .poll(async () => {
      const lineBox = await getLine(page, "// line 24").boundingBox();
      return (await consoleTitle.boundingBox()).y - (lineBox.y + lineBox.height);
    })
    .toBeGreaterThan(0);
});

test("the code area turns the keyboard's text substitutions off", async ({ page }) => {
  await createProject(page);
  await expect(getCodeArea(page)).toHaveAttribute("autocorrect", "off");
  await expect(getCodeArea(page)).toHaveAttribute("autocapitalize", "off");
  await expect(getCodeArea(page)).toHaveAttribute("spellcheck", "false");
});

test("a curly quote from the keyboard becomes a straight pair", async ({ page }) => {
  await openCode(page, "s = ‸");
  await page.keyboard.insertText("“");
  await expectCode(page, 's = ""');
});

test("an IME composition is saved once", async ({ page }) => {
  await openCode(page, "// ‸");
  const session = await page.context().newCDPSession(page);
  for (const text of ["n", "ni", "にほ", "にほん"]) {
    await session.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expectCode(page, `// ${text}`);
  }
  await session.send("Input.insertText", { text: "日本" });
  await expectCode(page, "// 日本");
  await hideKeyboard(page);
  await waitUntilSaved(page);
  await page.reload();
  await expectCode(page, "// 日本");
});

test("the system's Select all and Copy take the whole of a long file", async ({ page }) => {
  const source = createNumberedLines(2000);
  await openCode(page, source);
  await getCodeArea(page).evaluate(() => document.execCommand("selectAll"));
  await expect.poll(() => copySelection(page)).toBe(source);
});

test("text with CRLF line endings edits line by line", async ({ page }) => {
  await createProject(page);
  await setCode(page, "a\r\nb");
  await getCodeArea(page).focus();
  await page.keyboard.press("Home");
  await page.keyboard.press("Backspace");
  await expectCode(page, "ab");
});

test("a paste past 512 KB is refused with a message", async ({ page }) => {
  await openCode(page, "int kept;");
  await setCode(page, "// filler\n".repeat(53_000));
  await expect(page.getByText(/larger than 512 KB/)).toBeVisible();
  await expectCode(page, "int kept;");
});

test("an error marker follows its line through an edit", async ({ page }) => {
  await openCode(page, createMainSource("int count = 1"));
  await runProject(page);
  const markedLine = getEditorFrame(page).locator(".cm-line.line-error");
  await expect(markedLine).toHaveText("int count = 1");
  await getCodeArea(page).focus();
  await page.keyboard.press("ControlOrMeta+Home");
  await page.keyboard.press("Enter");
  await expect(getEditorFrame(page).locator(".cm-gutterElement.line-error")).toHaveText("4");
});
