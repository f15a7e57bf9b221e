import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { findProject } from "../../state/projects/projectStore";
import { FloatingBar, FloatingBarItem } from "../../ui/FloatingBar";
import { bookmarkActiveFile } from "./bookmarkActiveFile";
import { showVersionMenu } from "./editorMenus";
import { showExportMenu } from "./exportMenu";
import type { WorkspaceState } from "./useWorkspace";

type EditorToolbarProps = {
  workspace: WorkspaceState;
  onOpenRunSettings: () => void;
  onAskAssistant: () => void;
};

export function EditorToolbar({
  workspace,
  onOpenRunSettings,
  onAskAssistant,
}: EditorToolbarProps): ReactElement {
  const { projectId } = workspace;
  const javaVersion = useValue(() => findProject(projectId)?.javaVersion);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.container(bottom)}>
      <FloatingBar role="toolbar" label="Editor">
        <FloatingBarItem
          icon="cafe-outline"
          label={`Java ${javaVersion}`}
          onPress={() => showVersionMenu(projectId)}
        />
        <FloatingBarItem icon="terminal-outline" label="Args/Input" onPress={onOpenRunSettings} />
        <FloatingBarItem icon="sparkles-outline" label="Ask AI" onPress={onAskAssistant} />
        <FloatingBarItem
          icon="bookmark-outline"
          label="Bookmark"
          onPress={() => bookmarkActiveFile(workspace, null)}
        />
        <FloatingBarItem
          icon="share-outline"
          label="Export"
          onPress={() => showExportMenu(workspace)}
        />
      </FloatingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  container: (bottomInset: number) => ({
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: Math.max(bottomInset, 16),
  }),
});
