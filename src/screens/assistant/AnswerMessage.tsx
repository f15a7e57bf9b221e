import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect, useRef } from "react";
import { AccessibilityInfo, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Markdown } from "../../components/Markdown/Markdown";
import type { MarkdownCodeBlock } from "../../components/Markdown/markdownContext";
import type { ChatAnswer } from "../../domain/assistant/thread";
import { isAnswerStreaming, pendingAnswers$ } from "../../state/assistant/answers";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { AnswerCodeBlock } from "./AnswerCodeBlock";
import { AnswerFooter } from "./AnswerFooter";
import { useRevealedText } from "./useRevealedText";

type AnswerMessageProps = {
  threadId: string;
  /** Null for the thread's pending answer. */
  answer: ChatAnswer | null;
  onReport: (answer: ChatAnswer) => void;
};

function renderCodeBlock({ code, language }: MarkdownCodeBlock): ReactElement {
  return <AnswerCodeBlock code={code} language={language} />;
}

export function AnswerMessage({ threadId, answer, onReport }: AnswerMessageProps): ReactElement {
  const isStreaming = useValue(() => !answer && isAnswerStreaming(threadId));
  const visibleText = useRevealedText(
    () => answer?.text ?? pendingAnswers$[threadId]?.text.get() ?? "",
  );
  const isFinished = answer !== null && visibleText === answer.text;

  const wasPending = useRef(answer === null);
  useEffect(() => {
    if (isFinished && wasPending.current)
      AccessibilityInfo.announceForAccessibility("Answer ready");
  }, [isFinished]);

  return (
    <View style={styles.answer}>
      {isStreaming && visibleText === "" ? (
        <View style={styles.progress}>
          <Spinner label="Waiting for the answer" />
          <Text color="textTertiary">Thinking</Text>
        </View>
      ) : (
        <Markdown
          source={visibleText}
          isStreaming={!isFinished || answer.ending !== "complete"}
          renderCodeBlock={renderCodeBlock}
        />
      )}
      {isFinished && <AnswerFooter answer={answer} onReport={() => onReport(answer)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 12, paddingBottom: 12 },
  progress: { flexDirection: "row", alignItems: "center", gap: 10 },
});
