import { useValue } from "@legendapp/state/react";
import type { ComponentProps, ReactElement } from "react";

import type { AnswerFailure } from "../../services/api/assistant";
import { pendingAnswers$ } from "../../state/assistant/answers";
import { hasDraftText } from "../../state/assistant/drafts";
import { findMessages } from "../../state/assistant/threads";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { useIosAnnouncement } from "../../ui/useIosAnnouncement";
import { submitRetry } from "./questionActions";

type NoticeKind = AnswerFailure | "unanswered";

const NOTICES: Record<NoticeKind, ComponentProps<typeof Notice>> = {
  offline: {
    tone: "warning",
    icon: "cloud-offline",
    title: "Needs a connection",
    message: "Your question is kept. Send it when you're back online.",
  },
  connectionLost: {
    tone: "warning",
    icon: "cloud-offline",
    title: "The connection dropped",
    message: "The answer did not arrive in full.",
  },
  quotaExceeded: {
    tone: "accent",
    icon: "time",
    title: "No questions left today",
    message: "You get new ones at midnight.",
  },
  busy: {
    tone: "warning",
    title: "The assistant is busy",
    message: "Try again later. This question was not counted.",
  },
  serverError: {
    tone: "danger",
    title: "The assistant could not answer",
    message: "Something failed on our side. This question was not counted.",
  },
  unanswered: { title: "No answer", message: "This question has not been answered yet." },
};

function getNoticeKind(threadId: string): NoticeKind | null {
  const failure = pendingAnswers$[threadId]?.failure.get();
  if (findMessages(threadId)?.at(-1)?.role === "user") {
    return failure === undefined ? "unanswered" : failure;
  }
  // The failed question went back to the composer.
  return failure && hasDraftText(threadId) ? failure : null;
}

/** Says why the last question has no answer. Renders nothing when it has one or is waiting for it. */
export function AnswerFailureNotice({ threadId }: { threadId: string }): ReactElement | null {
  const kind = useValue(() => getNoticeKind(threadId));
  useIosAnnouncement(kind && NOTICES[kind].title);
  if (kind === null) return null;
  return (
    <Notice {...NOTICES[kind]}>
      <Button label="Retry" icon="refresh" onPress={() => submitRetry(threadId)} />
    </Notice>
  );
}
