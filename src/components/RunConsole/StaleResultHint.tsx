import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import type { RunRecord } from "../../domain/run/runRecord";
import { findProject } from "../../state/projects/projectStore";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";

function hasProjectChanged({ projectId, projectUpdatedAt }: RunRecord): boolean {
  return projectUpdatedAt !== undefined && projectUpdatedAt !== findProject(projectId)?.updatedAt;
}

/** Tells the user that the errors on screen may be gone, after a fix or another edit. */
export function StaleResultHint({ record }: { record: RunRecord }): ReactElement | null {
  const isStale = useValue(() => hasProjectChanged(record));
  if (!isStale) return null;
  return (
    <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1.4} style={styles.hint}>
      Changed since this run. Run again to check.
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.screen, paddingVertical: 4, textAlign: "center" },
});
