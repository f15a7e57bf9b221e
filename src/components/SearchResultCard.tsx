import { type ReactElement, type ReactNode, use } from "react";
import { Text as NativeText, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getExcerpt, type SearchEntry, splitByTerms } from "../domain/search";
import { Card } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme";
import { Touchable } from "../ui/Touchable";
import { SearchTermsContext } from "./searchTermsContext";

type SearchResultCardProps = {
  icon: IconName;
  caption: string;
  title: string;
  /** The excerpt comes from its body. */
  entry: SearchEntry<unknown>;
  isCode?: boolean;
  /** A button beside the text. */
  accessory?: ReactNode;
  onPress: () => void;
};

/** A row of a `SearchResultList`, with the search terms highlighted. */
export function SearchResultCard(props: SearchResultCardProps): ReactElement {
  const { icon, caption, title, entry, isCode, accessory, onPress } = props;
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.texts}>
        <View style={styles.caption}>
          <Icon name={icon} size={14} color="accent" />
          <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.shrink}>
            {caption}
          </Text>
        </View>
        <Text variant="rowTitle" numberOfLines={2}>
          <HighlightedText text={title} />
        </Text>
        {entry.getBody().text !== "" && (
          <Text variant={isCode ? "code" : "caption"} color="textSecondary" numberOfLines={2}>
            <Excerpt entry={entry} />
          </Text>
        )}
      </Touchable>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </Card>
  );
}

function Excerpt({ entry }: { entry: SearchEntry<unknown> }): ReactElement {
  return <HighlightedText text={getExcerpt(entry, use(SearchTermsContext))} />;
}

function HighlightedText({ text }: { text: string }): ReactNode {
  return splitByTerms(text, use(SearchTermsContext)).map((span, index) =>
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
  card: { padding: 0, flexDirection: "row" },
  texts: { flex: 1, gap: 4, padding: spacing.insideCard },
  caption: { flexDirection: "row", alignItems: "center", gap: 6 },
  shrink: { flexShrink: 1 },
  accessory: { marginLeft: -spacing.insideCard, padding: 2 },
  match: { color: theme.colors.accent, backgroundColor: theme.colors.accentSoft },
}));
