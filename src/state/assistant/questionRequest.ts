import { selectHistory } from "../../domain/assistant/history";
import type { ChatMessage, ChatQuestion } from "../../domain/assistant/thread";
import type { QuestionRequest } from "../../services/api/assistant";
import { getActiveFile } from "../activeEditor";
import { settings$ } from "../settings";

export function createQuestionRequest(
  earlierMessages: ChatMessage[],
  question: ChatQuestion,
): QuestionRequest {
  const history = selectHistory(earlierMessages);
  const attachments = [...history, question].flatMap((message) =>
    message.role === "user" ? (message.attachment ?? []) : [],
  );
  return {
    messages: [
      ...history.map((message) => ({
        role: message.role,
        text: message.text,
        contextCode: message.role === "user" ? message.attachment?.code : undefined,
      })),
      { role: "user", text: question.text },
    ],
    contextCode: question.attachment?.code,
    javaVersion:
      attachments.at(-1)?.javaVersion ??
      getActiveFile()?.javaVersion ??
      settings$.defaultJavaVersion.peek(),
    locale: getLocale(),
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
  };
}

/** Keeps language, script and region, and drops preferences such as "-u-ca-buddhist". */
function getLocale(): string | undefined {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return /^[a-z]{2,3}(-[a-z\d]{2,4}\b){0,2}/i.exec(locale)?.[0];
}
