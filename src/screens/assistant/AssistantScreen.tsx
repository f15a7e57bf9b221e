import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { StoreLoader } from "../../components/StoreLoader";
import { historyLoader } from "../../state/assistant/history";
import { Button } from "../../ui/Button";
import { useIsWideLayout } from "../../ui/layout";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";
import { ThreadList } from "./ThreadList";
import { ThreadPaneHeader } from "./ThreadPaneHeader";
import { ThreadView } from "./ThreadView";

const LIST_PANE_WIDTH = 340;
const STORES = [historyLoader];

export function AssistantScreen(): ReactElement {
  const isWideLayout = useIsWideLayout();
  const [selectedThreadId, setSelectedThreadId] = useState<string>(() => randomUUID());

  function openThread(threadId: string): void {
    setSelectedThreadId(threadId);
    if (!isWideLayout) router.navigate(`/thread/${threadId}`);
  }

  return (
    <Screen>
      <View style={styles.panes}>
        <View style={isWideLayout ? styles.listPane : styles.pane}>
          <TabHeader title="Assistant">
            <Button
              label="New"
              aria-label="New conversation"
              icon="add"
              onPress={() => openThread(randomUUID())}
            />
          </TabHeader>
          <StoreLoader stores={STORES}>
            <ThreadList
              selectedThreadId={isWideLayout ? selectedThreadId : null}
              onOpenThread={openThread}
            />
          </StoreLoader>
        </View>
        {isWideLayout && (
          <View style={styles.pane}>
            <ThreadPaneHeader threadId={selectedThreadId} />
            <ThreadView key={selectedThreadId} threadId={selectedThreadId} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: theme.colors.border },
}));
