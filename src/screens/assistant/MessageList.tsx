import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ChatAnswer, ChatMessage } from "../../domain/assistant/thread";
import { pendingAnswers$ } from "../../state/assistant/answers";
import { IconButton } from "../../ui/IconButton";
import { columnStyle } from "../../ui/layout";
import { radius } from "../../ui/theme";
import { AnswerFailureNotice } from "./AnswerFailureNotice";
import { AnswerMessage } from "./AnswerMessage";
import { QuestionBubble } from "./QuestionBubble";
import { ReportSheet } from "./ReportSheet";

/** A pending answer has the id that it is saved under, so its row stays mounted when it ends. */
type Row = ChatMessage | { role: "pending"; id: string };

type MessageListProps = { threadId: string; messages: ChatMessage[] };

export function MessageList({ threadId, messages }: MessageListProps): ReactElement {
  const listRef = useRef<LegendListRef>(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [reportedAnswer, setReportedAnswer] = useState<ChatAnswer | null>(null);
  const pendingAnswerId = useValue(() => pendingAnswers$[threadId]?.id.get());
  const rows: Row[] =
    pendingAnswerId && messages.at(-1)?.role === "user"
      ? [...messages, { role: "pending", id: pendingAnswerId }]
      : messages;

  useEffect(() => {
    if (pendingAnswerId) void listRef.current?.scrollToEnd({ animated: false });
  }, [pendingAnswerId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsFarFromEnd(distanceToEnd > layoutMeasurement.height / 2);
  }

  return (
    <View style={styles.container}>
      <LegendList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.role === "user" ? "question" : "answer")}
        estimatedItemSize={240}
        recycleItems={false}
        initialScrollAtEnd
        maintainScrollAtEnd
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...columnStyle, paddingTop: 4, paddingBottom: 12 }}
        onScroll={handleScroll}
        ListFooterComponent={<AnswerFailureNotice threadId={threadId} />}
        renderItem={({ item }) =>
          item.role === "user" ? (
            <QuestionBubble question={item} />
          ) : (
            <AnswerMessage
              threadId={threadId}
              answer={item.role === "assistant" ? item : null}
              onReport={setReportedAnswer}
            />
          )
        }
      />
      {isFarFromEnd && (
        <View style={styles.endButton}>
          <IconButton
            icon="arrow-down"
            label="Go to the latest message"
            variant="plain"
            onPress={() => void listRef.current?.scrollToEnd()}
          />
        </View>
      )}
      <ReportSheet answer={reportedAnswer} onClose={() => setReportedAnswer(null)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1 },
  endButton: {
    position: "absolute",
    bottom: 12,
    alignSelf: "center",
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceRaised,
    boxShadow: `0 4px 12px ${theme.colors.shadow}`,
  },
}));
