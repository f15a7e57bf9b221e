import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { findDraft, hasDraftText } from "../../state/assistant/drafts";
import { EmptyState } from "../../ui/EmptyState";
import { columnStyle } from "../../ui/layout";
import { AnswerFailureNotice } from "./AnswerFailureNotice";
import { submitQuestion } from "./questionActions";
import { CODE_SUGGESTIONS, GENERAL_SUGGESTIONS } from "../../domain/assistant/questionTexts";
import { Suggestions } from "./Suggestions";

/** Fills a thread that has no messages. */
export function ThreadWelcome({ threadId }: { threadId: string }): ReactElement {
  const hasAttachment = useValue(() => Boolean(findDraft(threadId)?.attachment));
  const isTyping = useValue(() => hasDraftText(threadId));
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...columnStyle, flexGrow: 1, paddingBottom: 16 }}
    >
      <EmptyState
        icon="sparkles"
        title={hasAttachment ? "Ask about your code" : "Ask about Java"}
        message="Answers come from an AI model and can be wrong. Run the code to check."
      />
      {!isTyping && (
        <Suggestions
          questions={hasAttachment ? CODE_SUGGESTIONS : GENERAL_SUGGESTIONS}
          onSelect={(question) => submitQuestion(threadId, question)}
        />
      )}
      <AnswerFailureNotice threadId={threadId} />
    </ScrollView>
  );
}
