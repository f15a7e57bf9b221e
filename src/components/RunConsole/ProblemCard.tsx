import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getBaseName } from "../../domain/fileTree";
import type { SourceLocation } from "../../domain/run/stackTrace";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { fonts, MIN_TOUCH_TARGET, radius, spacing } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";

const MAX_COLLAPSED_LINE_COUNT = 4;
const MAX_MESSAGE_LENGTH = 4000;

type ProblemCardProps = {
  severity: "error" | "warning";
  title: string;
  /** Plain text in which backticks enclose code. */
  body?: string;
  /** The compiler's or the exception's own words. */
  javaMessage: string;
  location: SourceLocation | null;
  onJump: (location: SourceLocation) => void;
  /** Buttons. */
  children?: ReactNode;
};

export function ProblemCard({
  severity,
  title,
  body,
  javaMessage,
  location,
  onJump,
  children,
}: ProblemCardProps): ReactElement {
  const isError = severity === "error";
  const fileName = location && getBaseName(location.path);
  const summary = (
    <>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Icon
            name={isError ? "alert-circle" : "warning"}
            color={isError ? "danger" : "warning"}
          />
          <Text variant="bodyStrong" style={styles.shrinkingText}>
            {title}
          </Text>
        </View>
        {location && (
          <Text variant="codeLabel" color="accent" style={styles.shrinkingText}>
            {fileName}:{location.line}
          </Text>
        )}
      </View>
      {body !== undefined && <BodyText text={body} />}
    </>
  );
  return (
    <View testID="problem-card" style={styles.card}>
      {location ? (
        <Touchable
          accessibilityHint="Shows this line in the editor"
          onPress={() => onJump(location)}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <JavaMessage message={javaMessage.slice(0, MAX_MESSAGE_LENGTH)} />
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

function BodyText({ text }: { text: string }): ReactElement {
  return (
    <Text color="textSecondary">
      {text.split("`").map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} color="accent" style={styles.inlineCode}>
            {`\u202f${part}\u202f`}
          </Text>
        ),
      )}
    </Text>
  );
}

function JavaMessage({ message }: { message: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = message.split("\n");
  const isLong = lines.length > MAX_COLLAPSED_LINE_COUNT;
  return (
    <View>
      <Text selectable variant="code" color="textTertiary" style={styles.message}>
        {isLong && !isExpanded ? lines[0] : message}
      </Text>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="captionStrong" color="accent">
            {isExpanded ? "Show less" : "Show the whole message"}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    paddingHorizontal: spacing.insideCard,
    paddingBottom: 12,
    borderWidth: 1,
    borderRadius: radius.card,
    borderCurve: "continuous",
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
  summary: { minHeight: MIN_TOUCH_TARGET, gap: 6, paddingTop: 12, paddingBottom: 6 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
    rowGap: 2,
  },
  title: { maxWidth: "100%", flexDirection: "row", gap: 8 },
  shrinkingText: { flexShrink: 1, minWidth: 0 },
  inlineCode: {
    fontFamily: fonts.mono,
    fontSize: 13,
    borderRadius: 5,
    backgroundColor: theme.colors.accentSoft,
  },
  message: { fontSize: 12, lineHeight: 18 },
  toggle: { minHeight: MIN_TOUCH_TARGET, justifyContent: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 10 },
}));
