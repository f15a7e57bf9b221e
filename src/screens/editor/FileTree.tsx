import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { listTreeEntries, type TreeEntry } from "../../domain/fileTree";
import { findProject } from "../../state/projects/projectStore";
import { Button } from "../../ui/Button";
import { Icon, type IconName } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, radius } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { promptToAddDirectory, promptToAddFile, showEntryMenu } from "./fileCommands";
import type { WorkspaceState } from "./useWorkspace";

const INDENT_WIDTH = 14;
const MAX_INDENT_DEPTH = 5;

type FileTreeProps = { workspace: WorkspaceState; onOpenFile: (fileId: string) => void };

function getEntryIcon({ kind, path }: TreeEntry, isMainFile: boolean): IconName {
  if (kind === "directory") return "folder-outline";
  if (isMainFile) return "play-circle";
  return path.endsWith(".java") ? "code-slash" : "document-text-outline";
}

export function FileTree({ workspace, onOpenFile }: FileTreeProps): ReactElement {
  const { projectId, files, mainFile, activeFile } = workspace;
  const directories = useValue(() => findProject(projectId)?.directories) ?? [];
  const context = { projectId, onOpenFile };

  function handleEntryPress(entry: TreeEntry): void {
    const file = files.find(({ path }) => path === entry.path);
    if (file) onOpenFile(file.id);
    else showEntryMenu(context, entry);
  }

  return (
    <View style={styles.tree}>
      <View>
        {listTreeEntries(files, directories).map((entry) => {
          const isActive = entry.path === activeFile?.path;
          const isMainFile = entry.path === mainFile;
          return (
            <View key={entry.path} style={[styles.row, isActive && styles.activeRow]}>
              <Touchable
                aria-label={isMainFile ? `${entry.path}, main class` : entry.path}
                onPress={() => handleEntryPress(entry)}
                onLongPress={() => showEntryMenu(context, entry)}
                style={styles.entry(Math.min(entry.depth, MAX_INDENT_DEPTH))}
              >
                <Icon
                  name={getEntryIcon(entry, isMainFile)}
                  size={18}
                  color={isMainFile || isActive ? "accent" : "textTertiary"}
                />
                <Text
                  variant="code"
                  color={isActive ? "accent" : "textPrimary"}
                  numberOfLines={1}
                  ellipsizeMode="middle"
                  style={styles.name}
                >
                  {entry.name}
                </Text>
              </Touchable>
              <IconButton
                icon="ellipsis-horizontal"
                label={`Options for ${entry.path}`}
                variant="plain"
                color="textTertiary"
                iconSize={18}
                onPress={() => showEntryMenu(context, entry)}
              />
            </View>
          );
        })}
      </View>
      <View style={styles.actions}>
        <Button
          label="Add file"
          icon="add"
          variant="secondary"
          onPress={() => promptToAddFile(context)}
          style={styles.action}
        />
        <Button
          label="Add folder"
          icon="add"
          variant="secondary"
          onPress={() => promptToAddDirectory(context)}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tree: { gap: 16 },
  row: { flexDirection: "row", alignItems: "center", borderRadius: radius.control },
  activeRow: { backgroundColor: theme.colors.accentSoft },
  entry: (depth: number) => ({
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 10 + depth * INDENT_WIDTH,
  }),
  name: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1 },
}));
