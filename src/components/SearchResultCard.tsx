import type { ReactElement, ReactNode } from "react";
import { Text as NativeText, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { splitByTerms } from "../domain/search";
import { Card } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme";
import { Touchable } from "../ui/Touchable";

type SearchResultCardProps = {
  icon: IconName;
  caption: string;
  title: string;
  excerpt: string;
  isCode?: boolean;
  terms: string[];
  /** A button beside the text. */
  accessory?: ReactNode;
  onPress: () => void;
};

/** A row of a searchable list, with the search terms highlighted. */
export function SearchResultCard(props: SearchResultCardProps): ReactElement {
  const { icon, caption, title, excerpt, isCode, terms, accessory, onPress } = props;
  return (
    <View style={styles.row}>
      <Card style={styles.card}>
        <Touchable onPress={onPress} style={styles.texts}>
          <View style={styles.caption}>
            <Icon name={icon} size={14} color="accent" />
            <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.shrink}>
              {caption}
            </Text>
          </View>
          <Text variant="rowTitle" numberOfLines={2}>
            <HighlightedText text={title} terms={terms} />
          </Text>
          {excerpt !== "" && (
            <Text variant={isCode ? "code" : "caption"} color="textSecondary" numberOfLines={2}>
              <HighlightedText text={excerpt} terms={terms} />
            </Text>
          )}
        </Touchable>
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </Card>
    </View>
  );
}

function HighlightedText({ text, terms }: { text: string; terms: string[] }): ReactNode {
  return splitByTerms(text, terms).map((span, index) =>
    span.isMatch ? (
      <NativeText key={index} style={styles.match}>
        {span.text}
      </NativeText>
    ) : (
      span.text
    ),
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingBottom: spacing.betweenCards },
  card: { padding: 0, flexDirection: "row" },
  texts: { flex: 1, gap: 4, padding: spacing.insideCard },
  caption: { flexDirection: "row", alignItems: "center", gap: 6 },
  shrink: { flexShrink: 1 },
  accessory: { marginLeft: -spacing.insideCard, padding: 2 },
  match: { color: theme.colors.accent, backgroundColor: theme.colors.accentSoft },
}));
