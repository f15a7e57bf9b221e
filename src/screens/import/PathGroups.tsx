import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ExcludedFile } from "../../domain/transfer/importTypes";
import { Button } from "../../ui/Button";
import { ListSection } from "../../ui/ListSection";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";

const INITIAL_PATH_COUNT = 5;
const PATH_COUNT_STEP = 100;

export function PathGroup({ title, paths }: { title: string; paths: string[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_PATH_COUNT);
  const hiddenCount = paths.length - visibleCount;
  return (
    <View style={styles.group}>
      <Text>{title}</Text>
      <Text variant="code" color="textSecondary">
        {paths.slice(0, visibleCount).join("\n")}
      </Text>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${Math.min(hiddenCount, PATH_COUNT_STEP)} more`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PATH_COUNT_STEP)}
          style={styles.moreButton}
        />
      )}
    </View>
  );
}

/** Lists `files` grouped by the reason for leaving them out. */
export function ExcludedFileSection({
  title,
  files,
}: {
  title: string;
  files: ExcludedFile[];
}): ReactElement | null {
  if (files.length === 0) return null;
  const reasons = [...new Set(files.map(({ reason }) => reason))];
  return (
    <ListSection title={title}>
      {reasons.map((reason) => (
        <PathGroup
          key={reason}
          title={reason}
          paths={files.filter((file) => file.reason === reason).map(({ path }) => path)}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  group: { gap: 4, padding: spacing.insideCard },
  moreButton: { alignSelf: "flex-start", marginLeft: -8, marginBottom: -8 },
});
