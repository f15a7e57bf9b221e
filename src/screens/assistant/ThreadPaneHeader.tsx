import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { columnStyle } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { useThreadTitle } from "./useThreadTitle";

/** The title of the thread that sits beside the list. */
export function ThreadPaneHeader({ threadId }: { threadId: string }): ReactElement {
  const title = useThreadTitle(threadId);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="rowTitle" numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...columnStyle, minHeight: 64, justifyContent: "center", paddingTop: 4 },
});
