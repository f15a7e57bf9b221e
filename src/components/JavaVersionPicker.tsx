import type { ReactElement } from "react";
import { View } from "react-native";

import { JAVA_VERSIONS, type JavaVersion } from "../domain/javaVersion";
import { SectionLabel } from "../ui/SectionLabel";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Text } from "../ui/Text";

const OPTIONS = JAVA_VERSIONS.map((version) => ({
  value: version,
  label: version,
  accessibilityLabel: `Java ${version}`,
}));

const VERSION_HIGHLIGHTS: Record<JavaVersion, string> = {
  "8": "Lambdas and streams. Common in older courses.",
  "11": "Adds var, List.of and more String methods.",
  "17": "Adds records, text blocks and switch expressions.",
  "21": "Adds patterns in switch and virtual threads.",
  "25": "Adds a main method that needs no class.",
};

type JavaVersionPickerProps = {
  label?: string;
  value: JavaVersion;
  onChange: (value: JavaVersion) => void;
};

export function JavaVersionPicker({
  label = "Java version",
  value,
  onChange,
}: JavaVersionPickerProps): ReactElement {
  return (
    <View style={{ gap: 8 }}>
      <SectionLabel>{label}</SectionLabel>
      <SegmentedControl label={label} options={OPTIONS} value={value} onChange={onChange} />
      <Text variant="caption" color="textTertiary">
        {VERSION_HIGHLIGHTS[value]}
      </Text>
    </View>
  );
}
