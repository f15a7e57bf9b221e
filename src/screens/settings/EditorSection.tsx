import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MAX_EDITOR_FONT_SIZE, MIN_EDITOR_FONT_SIZE } from "../../domain/settings";
import { settings$, updateSettings } from "../../state/settings";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { ListSection } from "../../ui/ListSection";
import { Switch } from "../../ui/Switch";
import { Text } from "../../ui/Text";
import { EditorSample } from "./EditorSample";

export function EditorSection(): ReactElement {
  const fontSize = useValue(settings$.editorFontSize);
  const isWordWrapEnabled = useValue(settings$.isWordWrapEnabled);
  return (
    <ListSection title="Editor">
      <ListRow title="Font size" accessory={<FontSizeStepper fontSize={fontSize} />} />
      <ListRow
        title="Wrap long lines"
        accessory={
          <Switch
            label="Wrap long lines"
            value={isWordWrapEnabled}
            onValueChange={(value) => updateSettings({ isWordWrapEnabled: value })}
          />
        }
      />
      <EditorSample fontSize={fontSize} isWordWrapEnabled={isWordWrapEnabled} />
    </ListSection>
  );
}

function FontSizeStepper({ fontSize }: { fontSize: number }): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label="Smaller font"
        disabled={fontSize <= MIN_EDITOR_FONT_SIZE}
        onPress={() => updateSettings({ editorFontSize: fontSize - 1 })}
      />
      <Text variant="bodyStrong" aria-live="polite" style={styles.value}>
        {fontSize}
      </Text>
      <IconButton
        icon="add"
        label="Larger font"
        disabled={fontSize >= MAX_EDITOR_FONT_SIZE}
        onPress={() => updateSettings({ editorFontSize: fontSize + 1 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", marginVertical: -4 },
  value: { minWidth: 36, textAlign: "center", fontVariant: ["tabular-nums"] },
});
