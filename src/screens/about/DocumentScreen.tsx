import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Screen, ScreenScrollView } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { Text } from "../../ui/Text";

export type DocumentSection = { heading: string; paragraphs: string[] };

type DocumentScreenProps = { title: string; sections: DocumentSection[] };

export function DocumentScreen({ title, sections }: DocumentScreenProps): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView gap={24}>
        {sections.map(({ heading, paragraphs }) => (
          // Focusable, so that a hardware keyboard can scroll a page that has no controls.
          <View key={heading} tabIndex={0} style={styles.section}>
            <Text role="heading" variant="heading">
              {heading}
            </Text>
            {paragraphs.map((paragraph, index) => (
              <Text key={index} selectable color="textSecondary">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 } });
