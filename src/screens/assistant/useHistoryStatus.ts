import { useEffect, useState } from "react";

import { loadHistory } from "../../state/assistant/history";
import { loadTranscript } from "../../state/assistant/threads";

type HistoryStatus = "loading" | "loaded" | "failed";

/** Loads the thread list and, when given, one thread's messages. */
export function useHistoryStatus(threadId?: string): { status: HistoryStatus; reload: () => void } {
  const [status, setStatus] = useState<HistoryStatus>("loading");

  useEffect(() => {
    if (status !== "loading") return;
    loadHistory()
      .then(() => (threadId === undefined ? undefined : loadTranscript(threadId)))
      .then(
        () => setStatus("loaded"),
        (error: unknown) => {
          console.warn("the assistant history was not loaded", error);
          setStatus("failed");
        },
      );
  }, [status, threadId]);

  return { status, reload: () => setStatus("loading") };
}
