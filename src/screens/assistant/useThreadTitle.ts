import { useValue } from "@legendapp/state/react";

import { findThread } from "../../state/assistant/threads";

export function useThreadTitle(threadId: string): string {
  return useValue(() => findThread(threadId)?.title) ?? "New conversation";
}
