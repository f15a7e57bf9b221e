import { expect } from "@playwright/test";

import { getButton } from "../support/controls";
import { getCompletions, openCode } from "../support/editor";
import { getEditorFrame, runProject } from "../support/projects";
import type { Scene } from "../support/scenes";

function createSource(loopBody: string) {
  return `import java.util.*;

public class Main {
  // Prints the marks of the class.
  public static void main(String[] args) {
    var in = new Scanner("72 85 91");
    List<Integer> marks = new ArrayList<>();
    while (in.hasNextInt()) {
      ${loopBody}
    }
    System.out.println(marks);
  }
}
`;
}

async function openCompletions(page, typedText: string) {
  await openCode(page, createSource("‸"), { name: "Grade Book" });
  await page.keyboard.type(typedText);
  await expect(getCompletions(page).first()).toBeVisible();
}

async function openFind(page, text: string) {
  await openCode(page, createSource("marks.add(in.nextInt());"), { name: "Grade Book" });
  await page.keyboard.press("ControlOrMeta+f");
  await page.getByRole("textbox", { name: "Find" }).fill(text);
}

export const scenes: Scene[] = [
  { name: "member-completion", open: (page) => openCompletions(page, "marks.ad") },
  { name: "word-completion", open: (page) => openCompletions(page, "ma") },
  {
    name: "find",
    async open(page) {
      await openFind(page, "marks");
      await expect(page.getByText("1 of 4")).toBeVisible();
    },
  },
  {
    name: "find-no-match",
    async open(page) {
      await openFind(page, "average");
      await expect(page.getByText("No matches")).toBeVisible();
    },
  },
  {
    name: "error-marker",
    async open(page) {
      await openCode(page, createSource("marks.add(in.nextInt())‸"), { name: "Grade Book" });
      await runProject(page);
      await expect(getEditorFrame(page).locator(".cm-line.line-error")).toBeVisible();
      await expect(getButton(page, "Hide keyboard")).toBeHidden();
    },
  },
];
