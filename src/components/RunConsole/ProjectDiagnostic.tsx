import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { RunDiagnostic } from "../../domain/run/runRecord";
import { findLoadedFiles, findProject } from "../../state/projects/projectStore";
import type { RunConsoleActions } from "./actions";
import { DiagnosticCard } from "./DiagnosticCard";

type ProjectDiagnosticProps = {
  projectId: string;
  diagnostic: RunDiagnostic;
  diagnostics: RunDiagnostic[];
  actions: RunConsoleActions;
};

/** Follows the project's edits, which move or withdraw the card's fix. */
export function ProjectDiagnostic({
  projectId,
  ...props
}: ProjectDiagnosticProps): ReactElement | null {
  const files = useValue(() => findLoadedFiles(projectId));
  const javaVersion = useValue(() => findProject(projectId)?.javaVersion);
  if (!files || !javaVersion) return null;
  return (
    <View style={styles.row}>
      <DiagnosticCard {...props} files={files} javaVersion={javaVersion} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 10 } });
