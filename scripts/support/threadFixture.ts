import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { ChatMessage, ChatThread } from "../../src/domain/assistant/thread";
import { writePreviewRecords } from "./previewRecords";

const PARAGRAPH = "A `List` keeps its **order**. ".repeat(12);
const CODE = "names.add(name);\n".repeat(12);

export const ANSWER_TEXT = `${PARAGRAPH}\n\n\`\`\`java\n${CODE}\`\`\`\n\n`;

function createMessage(index: number, createdAt: string): ChatMessage {
  const fields = { id: `${index}`, createdAt };
  if (index % 2 === 0) {
    return { ...fields, role: "user", text: `Question ${index}`, attachment: null };
  }
  return {
    ...fields,
    role: "assistant",
    text: ANSWER_TEXT,
    ending: "complete",
    modelName: null,
    relatedLessonId: null,
  };
}

/** Stores "Long thread" in a fresh install and leaves the thread list open. */
export async function seedThread(page: Page, messageCount: number): Promise<void> {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  const messages = Array.from({ length: messageCount }, (_, index) =>
    createMessage(index, createdAt),
  );
  const thread: ChatThread = {
    id,
    title: "Long thread",
    preview: "",
    createdAt,
    updatedAt: createdAt,
  };

  await page.goto("/assistant");
  await page.getByText("No conversations yet").waitFor();
  await writePreviewRecords(page, "threads", [thread]);
  await writePreviewRecords(page, "transcripts", [{ id, messages }]);
  await page.reload();
}
