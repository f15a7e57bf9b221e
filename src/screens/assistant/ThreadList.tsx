import { LegendList } from "@legendapp/list/react-native";
import { useValue } from "@legendapp/state/react";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { listHistoryEntries } from "../../state/assistant/history";
import { EmptyState } from "../../ui/EmptyState";
import { columnStyle, useScrollContentStyle } from "../../ui/layout";
import { ScreenScrollView } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { submitQuestion } from "./questionActions";
import { GENERAL_SUGGESTIONS } from "../../domain/assistant/questionTexts";
import { Suggestions } from "./Suggestions";
import { ThreadRow } from "./ThreadRow";
import { useQuotaLabel } from "./useQuotaLabel";

type ThreadListProps = {
  /** The thread shown beside the list, or null when the list fills the screen. */
  selectedThreadId: string | null;
  onOpenThread: (threadId: string) => void;
};

export function ThreadList({ selectedThreadId, onOpenThread }: ThreadListProps): ReactElement {
  const entries = useValue(listHistoryEntries);
  const quotaLabel = useQuotaLabel();
  const contentStyle = useScrollContentStyle();

  function askSuggestedQuestion(question: string): void {
    const threadId = randomUUID();
    onOpenThread(threadId);
    submitQuestion(threadId, question);
  }

  return (
    <>
      {quotaLabel !== undefined && (
        <View style={styles.quota}>
          <Text variant="caption" color="textTertiary">
            {quotaLabel}
          </Text>
        </View>
      )}
      {entries.length > 0 ? (
        <LegendList
          data={entries}
          extraData={selectedThreadId}
          keyExtractor={(entry) => entry.id}
          estimatedItemSize={104}
          recycleItems
          contentContainerStyle={contentStyle}
          renderItem={({ item }) => (
            <ThreadRow
              entry={item}
              isSelected={item.id === selectedThreadId}
              onOpen={onOpenThread}
            />
          )}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="sparkles"
            title="No conversations yet"
            message="Ask about Java, an error, or code that you don't understand."
          />
          {selectedThreadId === null && (
            <Suggestions questions={GENERAL_SUGGESTIONS} onSelect={askSuggestedQuestion} />
          )}
        </ScreenScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ quota: { ...columnStyle, marginTop: -6, paddingBottom: 12 } });
