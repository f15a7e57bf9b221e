import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FlushCard } from "../../ui/Card";
import { Icon, type IconName } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, spacing } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { HighlightedJava } from "../HighlightedJava";

export type CodeBlockAction = {
  label: string;
  icon: IconName;
  /** Drawn in the accent colour. */
  isPrimary?: boolean;
  onPress: () => void;
};

type CodeBlockProps = {
  code: string;
  /** Only "java" is highlighted. */
  language?: string;
  /** Defaults to `language`. Plain text without a title or actions has no header. */
  title?: string;
  actions?: CodeBlockAction[];
  /** What the code prints. */
  output?: string;
  /** Further `CodeBlockFooter` rows, shown above the output. */
  children?: ReactNode;
};

export function CodeBlock({
  code,
  language = "java",
  title,
  actions = [],
  output,
  children,
}: CodeBlockProps): ReactElement {
  const hasHeader = title !== undefined || language !== "text" || actions.length > 0;
  return (
    <FlushCard>
      {hasHeader && (
        <View style={styles.header}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
            {title ?? language}
          </Text>
          <View style={styles.actions}>
            {actions.map((action) => (
              <HeaderAction key={action.label} {...action} />
            ))}
          </View>
        </View>
      )}
      <ScrollView horizontal tabIndex={0}>
        <Text selectable variant="codeSmall" style={styles.body}>
          {language === "java" ? <HighlightedJava code={code} /> : code}
        </Text>
      </ScrollView>
      {children}
      {output ? <CodeBlockFooter label="Output" text={output} /> : null}
    </FlushCard>
  );
}

function HeaderAction({ label, icon, isPrimary, onPress }: CodeBlockAction): ReactElement {
  const color = isPrimary ? "accent" : "textSecondary";
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="captionStrong" color={color} style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

type CodeBlockFooterProps = { label: string; text: string; isError?: boolean };

/** Labelled text under the code. A single short line sits beside its label. */
export function CodeBlockFooter({ label, text, isError }: CodeBlockFooterProps): ReactElement {
  const trimmedText = text.trimEnd();
  return (
    <View style={[styles.footer, !trimmedText.includes("\n") && styles.singleLineFooter]}>
      <Text variant="codeSmall" color="textTertiary">
        {label}
      </Text>
      <Text
        selectable
        variant="codeSmall"
        color={isError ? "danger" : "textPrimary"}
        style={styles.footerText}
      >
        {trimmedText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: spacing.insideCard,
    paddingRight: spacing.insideCard / 2,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
  title: { flexShrink: 1, paddingVertical: 11 },
  actions: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap" },
  action: {
    maxWidth: "100%",
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: spacing.insideCard / 2,
  },
  actionLabel: { flexShrink: 1 },
  body: { padding: spacing.insideCard },
  footer: {
    paddingHorizontal: spacing.insideCard,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceRaised,
  },
  singleLineFooter: { flexDirection: "row", flexWrap: "wrap", columnGap: 14 },
  footerText: { flexShrink: 1 },
}));
