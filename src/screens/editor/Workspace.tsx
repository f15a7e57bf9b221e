import { type ReactElement, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { ProjectEditor } from "../../components/ProjectEditor/ProjectEditor";
import { RunConsolePane } from "../../components/RunConsole/RunConsolePane";
import { RunConsoleSheet } from "../../components/RunConsole/RunConsoleSheet";
import { getLoadedFiles } from "../../state/projects/projectStore";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { useIsHeightConstrained, useIsWideLayout } from "../../ui/layout";
import { Sheet } from "../../ui/Sheet";
import { askAssistant } from "../assistant/askAssistant";
import { ConflictLink } from "../sync/ConflictLink";
import { bookmarkActiveFile } from "./bookmarkActiveFile";
import { createConsoleActions } from "./createConsoleActions";
import { showEditorMenu } from "./editorMenus";
import { EditorToolbar } from "./EditorToolbar";
import { promptToAddFile } from "./fileCommands";
import { FileTabs } from "./FileTabs";
import { FileTree } from "./FileTree";
import { QuickRunHint } from "./QuickRunHint";
import { RunSettingsSheet } from "./RunSettingsSheet";
import { SelectionBar } from "./SelectionBar";
import { useRunControls } from "./useRunControls";
import { useWorkspace } from "./useWorkspace";
import { WorkspaceHeader } from "./WorkspaceHeader";

type WorkspaceProps = { projectId: string; initialFileId?: string; initialLine?: number };

/** The content of the Editor screen for a loaded project. */
export function Workspace({ projectId, initialFileId, initialLine }: WorkspaceProps): ReactElement {
  const workspace = useWorkspace(projectId, initialFileId);
  const { editorRef, activeFile, openFile } = workspace;
  const controls = useRunControls(workspace);

  const isWide = useIsWideLayout();
  const headerStyle = useIsHeightConstrained() && styles.hidden;
  const [isFileSheetOpen, setIsFileSheetOpen] = useState(false);
  const [isFilePaneOpen, setIsFilePaneOpen] = useState(true);
  const [consoleHeight, setConsoleHeight] = useState(0);
  const isQuickRun = workspace.kind === "quickRun";
  const isConsoleSheetOpen = !isWide && controls.isConsoleOpen;

  useEffect(() => {
    if (initialFileId && initialLine)
      editorRef.current?.revealPosition(initialFileId, initialLine, 1);
  }, [editorRef, initialFileId, initialLine]);

  const consoleActions = createConsoleActions(workspace, controls, (error) =>
    askAssistant({ kind: "error", files: getLoadedFiles(projectId), ...error }),
  );

  function showFiles(): void {
    editorRef.current?.blur();
    if (isWide) setIsFilePaneOpen(!isFilePaneOpen);
    else setIsFileSheetOpen(true);
  }

  function openFileFromSheet(fileId: string): void {
    openFile(fileId);
    setIsFileSheetOpen(false);
  }

  return (
    <>
      <View style={headerStyle}>
        <WorkspaceHeader
          projectId={projectId}
          onRun={controls.requestRun}
          onMenuPress={() =>
            showEditorMenu(
              workspace,
              isWide || isConsoleSheetOpen ? null : () => controls.setIsConsoleOpen(true),
            )
          }
        />
        <ConflictLink projectId={projectId} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View style={[styles.panes, (isWide || isQuickRun) && styles.topBorder]}>
          {isWide && isFilePaneOpen && !isQuickRun && (
            <ScrollView style={styles.filePane} contentContainerStyle={styles.filePaneContent}>
              <FileTree workspace={workspace} onOpenFile={openFile} />
            </ScrollView>
          )}
          <View style={styles.editorPane}>
            {!isQuickRun && (
              <View style={headerStyle}>
                <FileTabs workspace={workspace} onFilesPress={showFiles} />
              </View>
            )}
            {activeFile ? (
              <ProjectEditor
                editorRef={editorRef}
                projectId={projectId}
                activeFileId={activeFile.id}
                diagnostics={workspace.diagnostics}
                bottomInset={consoleHeight}
                onRun={controls.requestRun}
                onFocus={() => controls.setIsConsoleOpen(false)}
                renderAccessory={(selection) =>
                  selection ? (
                    <SelectionBar
                      onExplain={() => askAssistant({ kind: "explain" })}
                      onBookmark={() => bookmarkActiveFile(workspace, selection)}
                    />
                  ) : (
                    isQuickRun && <QuickRunHint workspace={workspace} />
                  )
                }
              >
                <EditorToolbar
                  workspace={workspace}
                  onOpenRunSettings={() => controls.setSettingsMode("settings")}
                  onAskAssistant={() => askAssistant({ kind: "ask" })}
                />
              </ProjectEditor>
            ) : (
              <EmptyState
                icon="document"
                title="No files"
                message="Add a Java file to start writing."
              >
                <Button
                  label="Add file"
                  size="large"
                  onPress={() => promptToAddFile({ projectId, onOpenFile: openFile })}
                />
              </EmptyState>
            )}
          </View>
          {isWide && (
            <View style={styles.consolePane}>
              <RunConsolePane projectId={projectId} actions={consoleActions} />
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      {!isWide && (
        <RunConsoleSheet
          projectId={projectId}
          actions={consoleActions}
          isOpen={controls.isConsoleOpen}
          onClose={() => controls.setIsConsoleOpen(false)}
          onHeightChange={setConsoleHeight}
        />
      )}
      <Sheet isOpen={isFileSheetOpen} title="Files" onClose={() => setIsFileSheetOpen(false)}>
        <FileTree workspace={workspace} onOpenFile={openFileFromSheet} />
      </Sheet>
      <RunSettingsSheet projectId={projectId} controls={controls} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  hidden: { display: "none" },
  panes: { flex: 1, flexDirection: "row" },
  topBorder: { borderTopWidth: 1, borderColor: theme.colors.border },
  filePane: {
    flexGrow: 0,
    width: "21%",
    minWidth: 176,
    borderRightWidth: 1,
    borderColor: theme.colors.border,
  },
  filePaneContent: { padding: 8, paddingBottom: 32 },
  editorPane: { flex: 1, minWidth: 0 },
  consolePane: {
    width: "32%",
    minWidth: 260,
    borderLeftWidth: 1,
    borderColor: theme.colors.border,
  },
}));
