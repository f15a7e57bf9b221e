import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { HighlightedJava } from "../../components/HighlightedJava";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";

const SAMPLE_SOURCE = `for (int cup = 1; cup <= 3; cup++) {
  System.out.println("Cup " + cup);
}`;

const LINE_HEIGHT_RATIO = 1.55;

type EditorSampleProps = { fontSize: number; isWordWrapEnabled: boolean };

export function EditorSample({ fontSize, isWordWrapEnabled }: EditorSampleProps): ReactElement {
  const code = (
    <Text variant="code" allowFontScaling={false} style={styles.code(fontSize)}>
      <HighlightedJava code={SAMPLE_SOURCE} />
    </Text>
  );
  return (
    <View style={styles.sample}>
      {isWordWrapEnabled ? (
        code
      ) : (
        <ScrollView horizontal tabIndex={0}>
          {code}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sample: { backgroundColor: theme.colors.background },
  code: (fontSize: number) => ({
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    padding: spacing.insideCard,
  }),
}));
