import { randomUUID } from "expo-crypto";
import { router } from "expo-router";

import {
  type Attachment,
  createFileAttachment,
  createSelectionAttachment,
} from "../../domain/assistant/attachment";
import { createErrorAttachment, type RunError } from "../../domain/assistant/errorAttachment";
import { type ActiveFile, getActiveFile } from "../../state/activeEditor";
import { hasDraftText, updateDraft } from "../../state/assistant/drafts";
import { loadHistory } from "../../state/assistant/history";
import { runAction } from "../../ui/overlays/toasts";
import { submitQuestion } from "./questionActions";
import { ERROR_QUESTION, EXPLAIN_QUESTION } from "../../domain/assistant/questionTexts";

export type AssistantRequest =
  | { kind: "ask" }
  | { kind: "explain" }
  | ({ kind: "error" } & RunError);

/** Lets "Ask AI" return to the conversation that a project last had since the app started. */
const threadIdsByProjectId = new Map<string, string>();

/**
 * Opens a thread about the active editor's selection, or else its file. "explain" and "error" also
 * send their question.
 */
export function askAssistant(request: AssistantRequest): void {
  const activeFile = getActiveFile();
  runAction("Could not open the assistant", async () => {
    if (!activeFile) throw new Error("askAssistant() requires an active editor");
    await loadHistory();

    const { projectId } = activeFile.file;
    const lastThreadId = request.kind === "ask" ? threadIdsByProjectId.get(projectId) : undefined;
    const threadId = lastThreadId ?? randomUUID();
    threadIdsByProjectId.set(projectId, threadId);
    if (!hasDraftText(threadId)) {
      updateDraft(threadId, { attachment: createRequestAttachment(request, activeFile) });
    }
    router.push(`/thread/${threadId}`);

    if (request.kind === "explain") submitQuestion(threadId, EXPLAIN_QUESTION);
    if (request.kind === "error") submitQuestion(threadId, ERROR_QUESTION);
  });
}

function createRequestAttachment(
  request: AssistantRequest,
  { file, selection, javaVersion }: ActiveFile,
): Attachment | null {
  if (request.kind === "error") return createErrorAttachment(request, javaVersion);
  if (selection) return createSelectionAttachment(file, selection, javaVersion);
  return file.content.trim() ? createFileAttachment(file, javaVersion) : null;
}
