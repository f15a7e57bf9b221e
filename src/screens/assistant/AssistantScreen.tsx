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

  const header = (
    <TabHeader title="Assistant">
      <Button
        label="New"
        aria-label="New conversation"
        icon="add"
        onPress={() => openThread(randomUUID())}
      />
    </TabHeader>
  );

  if (!isWideLayout) {
    return (
      <Screen>
        {header}
        <StoreLoader stores={STORES}>
          <ThreadList selectedThreadId={null} onOpenThread={openThread} />
        </StoreLoader>
      </Screen>
    );
  }
  return (
    <Screen>
      <StoreLoader stores={STORES} fallbackHeader={header}>
        <View style={styles.panes}>
          <View style={styles.listPane}>
            {header}
            <ThreadList selectedThreadId={selectedThreadId} onOpenThread={openThread} />
          </View>
          <View style={styles.pane}>
            <ThreadPaneHeader threadId={selectedThreadId} />
            <ThreadView key={selectedThreadId} threadId={selectedThreadId} />
          </View>
        </View>
      </StoreLoader>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: theme.colors.border },
}));
