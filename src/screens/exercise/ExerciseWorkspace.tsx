import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import type { CodeEditorHandle } from "../../components/CodeEditor/CodeEditor";
import { ProjectEditor } from "../../components/ProjectEditor/ProjectEditor";
import type { ProblemActions } from "../../components/RunConsole/actions";
import type { Exercise } from "../../domain/content/types";
import type { Diagnostic } from "../../domain/diagnostic";
import type { QuickFix } from "../../domain/explanations/explanation";
import { getAttemptFile, getAttemptProjectId } from "../../state/exercises";
import { useRecords } from "../../state/lazyStore";
import { exerciseProgressStore } from "../../state/progress";
import { updateProject } from "../../state/projects/projectActions";
import { findProject } from "../../state/projects/projectStore";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { columnStyle, useIsHeightConstrained, useIsWideLayout } from "../../ui/layout";
import { confirmAction, showAlert } from "../../ui/overlays/dialogs";
import { runAction } from "../../ui/overlays/toasts";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { StackHeader } from "../../ui/StackHeader";
import { ChecksPane } from "./ChecksPane";
import { TaskPane } from "./TaskPane";
import { useChecks } from "./useChecks";

const PANES = [
  { value: "task", label: "Task" },
  { value: "code", label: "Code" },
  { value: "checks", label: "Checks" },
] as const;

const SIDE_PANES = PANES.filter(({ value }) => value !== "code");
const NO_DIAGNOSTICS: Diagnostic[] = [];

type Pane = (typeof PANES)[number]["value"];

export function ExerciseWorkspace({ exercise }: { exercise: Exercise }): ReactElement {
  const projectId = getAttemptProjectId(exercise);
  const fileId = useValue(() => getAttemptFile(exercise).id);
  const javaVersion = useValue(() => findProject(projectId)?.javaVersion);
  const isSolved = useRecords(exerciseProgressStore)[exercise.id]?.isSolved ?? false;
  const { checkRun, isChecking, startChecks, clearChecks } = useChecks(exercise);
  const editorRef = useRef<CodeEditorHandle>(null);
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isHeightConstrained = useIsHeightConstrained();
  const [selectedPane, setSelectedPane] = useState<Pane>("task");
  const pane = isWide && selectedPane === "code" ? "task" : selectedPane;
  const isEditorCovered = !isWide && pane !== "code";

  function showPane(nextPane: Pane): void {
    if (nextPane !== "code") editorRef.current?.blur();
    if (nextPane !== "code" || !isWide) setSelectedPane(nextPane);
  }

  function checkAttempt(): void {
    showPane("checks");
    runAction("Could not run the checks", async () => {
      await editorRef.current?.flush();
      await startChecks();
    });
  }

  async function resetAttempt(): Promise<void> {
    editorRef.current?.blur();
    const isConfirmed = await confirmAction({
      title: "Start over?",
      message: "Your code is replaced by the starter code.",
      confirmLabel: "Reset",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await editorRef.current?.flush();
    const to = getAttemptFile(exercise).content.length;
    await editorRef.current?.applyEdits(fileId, [{ from: 0, to, insert: exercise.starter }]);
    clearChecks();
    showPane("code");
  }

  async function applyFix(fix: QuickFix): Promise<void> {
    if (fix.kind === "renameFile") {
      return showAlert("Keep the name Main", "The checks look for a public class named Main.");
    }
    if (fix.kind === "editText") await editorRef.current?.applyEdits(fileId, fix.edits);
    else updateProject(projectId, { javaVersion: fix.javaVersion });
    await startChecks();
  }

  const problemActions: ProblemActions = {
    onJump({ line, column }) {
      showPane("code");
      editorRef.current?.revealPosition(fileId, line, column);
    },
    onApplyFix: (fix) => runAction("Could not apply the fix", () => applyFix(fix)),
    onOpenLesson: (lessonId) => router.push(`/lesson/${lessonId}`),
  };

  const paneSelector = (
    <View style={styles.selector}>
      <SegmentedControl
        label="View"
        options={isWide ? SIDE_PANES : PANES}
        value={pane}
        onChange={showPane}
      />
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <View style={isHeightConstrained && styles.hidden}>
        <StackHeader
          title={exercise.title}
          subtitle={`${isSolved ? "Solved" : "Exercise"} · Java ${javaVersion}`}
        >
          <IconButton
            icon="refresh"
            label="Reset code"
            onPress={() => runAction("Could not reset the code", resetAttempt)}
          />
          <Button label="Check" icon="play" isLoading={isChecking} onPress={checkAttempt} />
        </StackHeader>
        {!isWide && paneSelector}
      </View>
      <View style={styles.panes}>
        {pane !== "code" && (
          <View style={[styles.pane, isWide ? styles.sidePane : styles.coveringPane]}>
            {isWide && paneSelector}
            {pane === "task" ? (
              <TaskPane exercise={exercise} onStart={isWide ? undefined : () => showPane("code")} />
            ) : (
              <ChecksPane
                exercise={exercise}
                checkRun={checkRun}
                isChecking={isChecking}
                actions={problemActions}
                onRetry={checkAttempt}
              />
            )}
          </View>
        )}
        {/* The editor stays mounted under the other panes, to keep its cursor and undo history. */}
        <View aria-hidden={isEditorCovered} collapsable={false} style={styles.editor}>
          <ProjectEditor
            editorRef={editorRef}
            projectId={projectId}
            activeFileId={fileId}
            diagnostics={checkRun?.record.diagnostics ?? NO_DIAGNOSTICS}
            onRun={checkAttempt}
          >
            <View style={{ height: insets.bottom }} />
          </ProjectEditor>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create((theme) => ({
  selector: { ...columnStyle, paddingBottom: 10 },
  hidden: { display: "none" },
  panes: { flex: 1, flexDirection: "row" },
  pane: { backgroundColor: theme.colors.background },
  sidePane: { width: "42%", borderRightWidth: 1, borderRightColor: theme.colors.border },
  coveringPane: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, zIndex: 1 },
  editor: { flex: 1 },
}));
