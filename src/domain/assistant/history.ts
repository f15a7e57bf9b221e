import type { ChatMessage } from "./thread";

/** Both bound the upload. The server trims the history further, to its model's budget. */
export const MAX_HISTORY_MESSAGE_COUNT = 40;
export const MAX_HISTORY_LENGTH = 48_000;

/** Returns the newest whole messages that are sent along with a question. */
export function selectHistory(earlierMessages: readonly ChatMessage[]): ChatMessage[] {
  const history: ChatMessage[] = [];
  let totalLength = 0;
  for (const message of earlierMessages.slice(-MAX_HISTORY_MESSAGE_COUNT).reverse()) {
    const codeLength = message.role === "user" ? (message.attachment?.code.length ?? 0) : 0;
    totalLength += message.text.length + codeLength;
    if (totalLength > MAX_HISTORY_LENGTH) break;
    history.unshift(message);
  }
  return history;
}
