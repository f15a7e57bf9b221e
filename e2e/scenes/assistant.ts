import { expect, type Page } from "@playwright/test";

import {
  ASSISTANT_URL,
  failNextQuestion,
  getComposer,
  grantConsent,
  openNewThread,
  sendFirstQuestion,
  sendQuestion,
  stubNextAnswer,
  waitForAnswer,
} from "../support/assistant";
import { getButton } from "../support/controls";
import { createMainSource, createProject, setCode } from "../support/projects";
import type { Scene } from "../support/scenes";

const EQUALS_QUESTION = "Why is my password check always false?";

const EQUALS_ANSWER = `\`==\` asks whether two variables point to the **same object**. Text read by a \`Scanner\` is a new string, so the check fails even when the letters match.

Compare the contents instead:

\`\`\`java
if (password.equals(input)) {
  System.out.println("Welcome");
}
\`\`\``;

const LIST_QUESTION =
  "Should I use an ArrayList or a LinkedList for a queue of print jobs that keeps growing?";

const LIST_ANSWER = `## Neither: use a deque

| Operation | \`ArrayList\` | \`ArrayDeque\` |
| - | - | - |
| Add last | Fast | Fast |
| Remove first | Shifts every element | Fast |

1. Add each job with \`offer\`.
2. Take the oldest with \`poll\`, see [the API](https://example.com/deque).

> A deque *cannot* hold \`null\`.

\`\`\`java
import java.util.*;

public class Main {
  public static void main(String[] args) {
    Queue<String> jobs = new ArrayDeque<>(List.of("report.pdf"));
  }
}
\`\`\``;

async function openAnswer(page: Page, question = EQUALS_QUESTION, answer = EQUALS_ANSWER) {
  await stubNextAnswer(page, answer);
  await sendFirstQuestion(page, question);
  await waitForAnswer(page);
}

async function openThreadList(page: Page) {
  await openAnswer(page);
  await stubNextAnswer(page, LIST_ANSWER);
  await getButton(page, "New conversation").click();
  await sendQuestion(page, LIST_QUESTION);
  await waitForAnswer(page);
  await getButton(page, "New conversation").click();
  await getComposer(page).fill("What does volatile do?");
  // On a tablet the list is already beside the thread.
  if (page.url().includes("/thread/")) await getButton(page, "Back").click();
  await expect(page.getByText("Draft")).toBeVisible();
}

async function openWithAttachment(page: Page, code: string) {
  await createProject(page);
  await setCode(page, code);
  await getButton(page, "Ask AI").click();
  await expect(getComposer(page)).toBeVisible();
}

function createFailureScene(name: string, status: number, title: string): Scene {
  return {
    name,
    async open(page) {
      await failNextQuestion(page, status);
      await sendFirstQuestion(page, EQUALS_QUESTION);
      await expect(page.getByText(title)).toBeVisible();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: "empty",
    async open(page) {
      await page.goto("/assistant");
      await expect(page.getByText("No conversations yet")).toBeVisible();
    },
  },
  { name: "list", open: openThreadList },
  { name: "new-thread", open: openNewThread },
  {
    name: "consent",
    async open(page) {
      await openNewThread(page);
      await sendQuestion(page, EQUALS_QUESTION);
      await expect(getButton(page, "Allow")).toBeVisible();
    },
  },
  {
    name: "waiting",
    async open(page) {
      await page.route(ASSISTANT_URL, () => {});
      await sendFirstQuestion(page, EQUALS_QUESTION);
      await expect(page.getByText("Thinking")).toBeVisible();
    },
  },
  { name: "answer", open: (page) => openAnswer(page) },
  { name: "program", open: (page) => openAnswer(page, LIST_QUESTION, LIST_ANSWER) },
  {
    name: "truncated",
    async open(page) {
      await stubNextAnswer(page, EQUALS_ANSWER.slice(0, 90), { isTruncated: true });
      await sendFirstQuestion(page, EQUALS_QUESTION);
      await waitForAnswer(page);
    },
  },
  {
    name: "offline",
    async open(page) {
      await page.route(ASSISTANT_URL, (route) => route.abort("internetdisconnected"));
      await sendFirstQuestion(page, EQUALS_QUESTION);
      await expect(page.getByText("Needs a connection")).toBeVisible();
    },
  },
  {
    name: "attachment",
    async open(page) {
      await openWithAttachment(page, createMainSource("if (password == input) {}"));
      await stubNextAnswer(page, EQUALS_ANSWER);
      await sendQuestion(page, "Why does == say that two equal strings differ?");
      await grantConsent(page);
      await waitForAnswer(page);
    },
  },
  {
    name: "attachment-trimmed",
    async open(page) {
      await openWithAttachment(page, createMainSource(...Array(800).fill("System.out.println();")));
      await expect(page.getByText("Trimmed to the first 16 KB")).toBeVisible();
    },
  },
  {
    name: "attachment-menu",
    async open(page) {
      await openWithAttachment(page, createMainSource());
      await getButton(page, "Remove attached code").click();
      await getButton(page, "Attach code").click();
      await expect(page.getByText("Current file")).toBeVisible();
    },
  },
  createFailureScene("busy", 503, "The assistant is busy"),
  createFailureScene("error", 502, "The assistant could not answer"),
  {
    name: "insert-menu",
    async open(page) {
      await openAnswer(page);
      await getButton(page, "Insert into editor").click();
      await expect(page.getByRole("dialog", { name: "Insert into" })).toBeVisible();
    },
  },
  {
    name: "report",
    async open(page) {
      await openAnswer(page);
      await getButton(page, "Report answer").click();
      await getButton(page, "Review the answer to include it").click();
      await expect(page.getByRole("checkbox")).toBeVisible();
    },
  },
];
