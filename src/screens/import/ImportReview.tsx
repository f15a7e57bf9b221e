import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { formatCount } from "../../domain/formatCount";
import { createUniqueProjectName } from "../../domain/projectName";
import type { ImportPlan } from "../../domain/transfer/importTypes";
import { ensureProjectAllowed } from "../../state/limits";
import { createImportedProject } from "../../state/projects/imports";
import { listProjectNames, listProjects } from "../../state/projects/projectStore";
import { settings$ } from "../../state/settings";
import { Button } from "../../ui/Button";
import { IconTile } from "../../ui/IconTile";
import { ListSection } from "../../ui/ListSection";
import { Notice } from "../../ui/Notice";
import { runAction } from "../../ui/overlays/toasts";
import { ScreenFooter, ScreenScrollView } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { ExcludedFileSection, PathGroup } from "./PathGroups";
import { pickImport } from "./pickImport";

function ProjectSummary({ plan }: { plan: ImportPlan }): ReactElement {
  const [name] = useState(() => createUniqueProjectName(plan.name, listProjectNames()));
  return (
    <View style={styles.summary}>
      <IconTile name="folder" size={52} />
      <View style={styles.summaryTexts}>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatCount(plan.files.length, "file")} · Java{" "}
          {plan.javaVersion ?? settings$.defaultJavaVersion.peek()}
        </Text>
      </View>
    </View>
  );
}

export function ImportReview({ plan }: { plan: ImportPlan }): ReactElement {
  const [isImporting, setIsImporting] = useState(false);
  const { files, mainFile, refused, skipped } = plan;
  const hasFiles = files.length > 0;

  function importProject(): void {
    if (!ensureProjectAllowed(listProjects().length)) return;
    setIsImporting(true);
    runAction("Could not import the project. Nothing was added.", () =>
      createImportedProject(plan)
        .then(({ id }) =>
          router.replace({ pathname: "/editor/[projectId]", params: { projectId: id } }),
        )
        .finally(() => setIsImporting(false)),
    );
  }

  return (
    <>
      <ScreenScrollView gap={20}>
        {hasFiles ? (
          <ProjectSummary plan={plan} />
        ) : (
          <Notice
            tone="danger"
            title="Nothing to import"
            message="A project needs at least one readable .java or .txt file."
          />
        )}
        {hasFiles && refused.length > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(refused.length, "file")} cannot be imported. The rest can.`}
          />
        )}
        <ExcludedFileSection title="Cannot be imported" files={refused} />
        {hasFiles && (
          <ListSection title="Files">
            <PathGroup
              title={mainFile === "" ? "No file has a main method yet." : `Run starts ${mainFile}.`}
              paths={files.map(({ path }) => path).sort()}
            />
          </ListSection>
        )}
        <ExcludedFileSection title="Skipped" files={skipped} />
      </ScreenScrollView>
      <ScreenFooter>
        {hasFiles ? (
          <Button
            label={refused.length > 0 ? "Import without these files" : "Import"}
            size="large"
            isLoading={isImporting}
            onPress={importProject}
          />
        ) : (
          <Button label="Choose another file" size="large" onPress={() => pickImport("replace")} />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 14 },
  summaryTexts: { flex: 1, gap: 2 },
});
