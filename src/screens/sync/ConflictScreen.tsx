import { useValue } from "@legendapp/state/react";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { formatCount } from "../../domain/formatCount";
import { type Conflict, findFileDifferences } from "../../domain/sync/conflicts";
import { findLoadedFiles, loadProjectFiles } from "../../state/projects/projectStore";
import { keepBothVersions, keepCopy, keepOriginal } from "../../state/sync/conflictActions";
import { listConflicts } from "../../state/sync/syncStates";
import { Button } from "../../ui/Button";
import { EmptyState, LoadingState } from "../../ui/EmptyState";
import { navigateBack } from "../../ui/navigateBack";
import { Notice } from "../../ui/Notice";
import { confirmAction } from "../../ui/overlays/dialogs";
import { runAction, showToast } from "../../ui/overlays/toasts";
import { Screen, ScreenFooter, ScreenScrollView } from "../../ui/Screen";
import { SectionLabel } from "../../ui/SectionLabel";
import { StackHeader } from "../../ui/StackHeader";
import { Text } from "../../ui/Text";
import { FileComparison } from "./FileComparison";
import { VersionCard } from "./VersionCard";

const FILES_PER_PAGE = 5;
const FAILURE_MESSAGE = "Could not save your choice. Try again.";

function chooseOneVersion(conflict: Conflict, letter: "A" | "B"): void {
  runAction(FAILURE_MESSAGE, async () => {
    const isConfirmed = await confirmAction({
      title: `Keep version ${letter}?`,
      message: `“${conflict.project.name}” will hold version ${letter}. Version ${letter === "A" ? "B" : "A"} is deleted on all your synced devices.`,
      confirmLabel: `Keep only ${letter}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await (letter === "A" ? keepOriginal(conflict) : keepCopy(conflict));
    showToast(`Kept version ${letter}`);
    navigateBack();
  });
}

function chooseBothVersions(conflict: Conflict): void {
  runAction(FAILURE_MESSAGE, async () => {
    await keepBothVersions(conflict);
    showToast("Kept both as separate projects");
    navigateBack();
  });
}

export function ConflictScreen(): ReactElement {
  const { copyId } = useLocalSearchParams<{ copyId: string }>();
  const conflict = useValue(() => listConflicts().find(({ copy }) => copy.id === copyId));
  return (
    <Screen>
      <StackHeader title="Compare versions" subtitle={conflict?.project.name} />
      {conflict ? (
        <ConflictComparison conflict={conflict} />
      ) : (
        <EmptyState
          icon="checkmark-circle"
          title="Conflict resolved"
          message="There is nothing left to compare."
        >
          <Button label="Done" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

function ConflictComparison({ conflict }: { conflict: Conflict }): ReactElement {
  const { project, copy } = conflict;
  const files = useValue(() => findLoadedFiles(project.id));
  const copyFiles = useValue(() => findLoadedFiles(copy.id));
  const [visibleFileCount, setVisibleFileCount] = useState(FILES_PER_PAGE);

  useEffect(() => {
    runAction("Could not read the files. Go back and try again.", () =>
      Promise.all([loadProjectFiles(project.id), loadProjectFiles(copy.id)]),
    );
  }, [project.id, copy.id]);

  if (!files || !copyFiles) return <LoadingState />;

  const differences = findFileDifferences(files, copyFiles);
  return (
    <>
      <ScreenScrollView>
        <Text color="textSecondary">
          This project was edited on two devices before they synced. Both versions are safe. Choose
          what to keep.
        </Text>
        <VersionCard side="original" project={project} files={files} />
        <VersionCard side="copy" project={copy} files={copyFiles} />
        {differences.length === 0 ? (
          <Notice tone="success" message="The two versions now have the same files." />
        ) : (
          <View style={styles.label}>
            <SectionLabel>
              {formatCount(differences.length, "file differs", "files differ")}
            </SectionLabel>
          </View>
        )}
        {differences.slice(0, visibleFileCount).map((difference) => (
          <FileComparison key={difference.path} {...difference} />
        ))}
        {differences.length > visibleFileCount && (
          <Button
            label="Show more files"
            variant="secondary"
            onPress={() => setVisibleFileCount(visibleFileCount + FILES_PER_PAGE)}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <View style={styles.choices}>
          {(["A", "B"] as const).map((letter) => (
            <Button
              key={letter}
              label={`Keep ${letter}`}
              variant="secondary"
              style={styles.choice}
              onPress={() => chooseOneVersion(conflict, letter)}
            />
          ))}
        </View>
        <Button label="Keep both" size="large" onPress={() => chooseBothVersions(conflict)} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 12 },
  choices: { flexDirection: "row", gap: 8 },
  choice: { flex: 1 },
});
