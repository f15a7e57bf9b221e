import { getStringAsync } from "expo-clipboard";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { needsMainWrapper } from "../../domain/java/wrapInMain";
import { getLoadedFiles, projectSaves } from "../../state/projects/projectStore";
import { Button } from "../../ui/Button";
import { runAction, showToast } from "../../ui/overlays/toasts";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";
import { wrapSnippetInMain } from "./quickRunCommands";
import type { WorkspaceState } from "./useWorkspace";

function classifySnippet(projectId: string): "empty" | "bareStatements" | "program" {
  const snippet = getLoadedFiles(projectId)[0]?.content ?? "";
  if (snippet.trim() === "") return "empty";
  return needsMainWrapper(snippet) ? "bareStatements" : "program";
}

/** Offers the next step for an empty Quick Run file or one of bare statements. */
export function QuickRunHint({ workspace }: { workspace: WorkspaceState }): ReactElement | null {
  const { projectId, editorRef, activeFile } = workspace;
  // Updated on save, that is when typing pauses, so that the hint does not flicker.
  const [snippetKind, setSnippetKind] = useState(() => classifySnippet(projectId));
  useEffect(
    () => projectSaves.subscribe(() => setSnippetKind(classifySnippet(projectId))),
    [projectId],
  );

  function wrapSnippet(): void {
    setSnippetKind("program");
    runAction("Could not add the main method", () => wrapSnippetInMain(workspace));
  }

  async function pasteSnippet(): Promise<void> {
    const text = await getStringAsync();
    if (text === "") return showToast("Copy some code first, then tap Paste.", { isError: true });
    editorRef.current?.insertText(text);
    // The cursor follows the paste, which would scroll a long last line's start out of view.
    if (activeFile) editorRef.current?.revealPosition(activeFile.id, 1, 1);
    await editorRef.current?.flush();
    setSnippetKind(classifySnippet(projectId));
  }

  if (snippetKind === "program") return null;
  return (
    <View style={styles.bar}>
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {snippetKind === "empty"
          ? "Type or paste a class, or just a few statements."
          : "Run puts these statements inside a main method."}
      </Text>
      {snippetKind === "empty" ? (
        <Button
          label="Paste"
          icon="clipboard-outline"
          variant="secondary"
          onPress={() => runAction("Could not read the clipboard", pasteSnippet)}
        />
      ) : (
        <Button label="Wrap in main" variant="secondary" onPress={wrapSnippet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: spacing.screen,
    paddingVertical: 8,
  },
  message: { flex: 1, minWidth: 130 },
});
