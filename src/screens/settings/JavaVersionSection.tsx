import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { JAVA_VERSIONS } from "../../domain/javaVersion";
import { settings$, updateSettings } from "../../state/settings";
import { ListSection } from "../../ui/ListSection";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { spacing } from "../../ui/theme";

const OPTIONS = JAVA_VERSIONS.map((value) => ({
  value,
  label: value,
  accessibilityLabel: `Java ${value}`,
}));

export function JavaVersionSection(): ReactElement {
  const defaultJavaVersion = useValue(settings$.defaultJavaVersion);
  return (
    <ListSection
      title="Default Java version"
      footer="New projects start with this version. Each project keeps its own."
    >
      <View style={styles.row}>
        <SegmentedControl
          label="Default Java version"
          options={OPTIONS}
          value={defaultJavaVersion}
          onChange={(value) => updateSettings({ defaultJavaVersion: value })}
        />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.insideCard } });
