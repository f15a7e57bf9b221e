import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ExerciseCheck } from "../../domain/content/types";
import {
  type CheckResult,
  describeActual,
  describeExpected,
} from "../../domain/exercise/checkResults";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { TONE_COLORS, type Tone } from "../../ui/tones";

/** Longer lines do not fit half of a phone's width, so the two values stack. */
const MAX_SIDE_BY_SIDE_LINE_LENGTH = 18;
const MAX_VISIBLE_LINE_COUNT = 40;

const STATUSES = {
  passed: { icon: "checkmark-circle", tone: "success", label: "Passed" },
  failed: { icon: "close-circle", tone: "danger", label: "Failed" },
  skipped: { icon: "remove-circle-outline", tone: "neutral", label: "Skipped" },
} as const;

type CheckCardProps = { check: ExerciseCheck; checkNumber: number; result?: CheckResult };

export function CheckCard({ check, checkNumber, result }: CheckCardProps): ReactElement {
  const status = result && getStatus(result);
  const color = TONE_COLORS[status?.tone ?? "neutral"].content;
  const expected = describeExpected(check);
  const actual = result ? describeActual(result) : "";
  const isStacked = `${expected}\n${actual}`
    .split("\n")
    .some((line) => line.length > MAX_SIDE_BY_SIDE_LINE_LENGTH);
  const { stdout = "", stderr = "" } = result?.execution ?? {};
  const isOutputCompared = check.expectedKind === "output" && actual === stdout;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={status?.icon ?? "ellipse-outline"} color={color} />
        <Text role="heading" variant="bodyStrong" style={styles.fill}>
          {check.name ?? `Check ${checkNumber}`}
        </Text>
        {status && (
          <Text variant="captionStrong" color={color}>
            {status.label}
          </Text>
        )}
      </View>
      {check.call !== null && (
        <Text selectable variant="codeSmall" color="textSecondary">
          {`${check.setup}\n${check.call}`.trim()}
        </Text>
      )}
      {check.stdin !== "" && <LabelledValue label="Input" text={check.stdin.trimEnd()} />}
      <View style={isStacked ? styles.stacked : styles.sideBySide}>
        <LabelledValue label="Expected" text={expected} isColumn={!isStacked} />
        {status && (
          <LabelledValue label="Actual" text={actual} tone={status.tone} isColumn={!isStacked} />
        )}
      </View>
      {stdout !== "" && !isOutputCompared && <LabelledValue label="Printed" text={stdout} />}
      {stderr !== "" && <LabelledValue label="Error output" text={stderr} />}
    </Card>
  );
}

function getStatus({ execution, isPassed }: CheckResult): (typeof STATUSES)[keyof typeof STATUSES] {
  if (execution === null) return STATUSES.skipped;
  return isPassed ? STATUSES.passed : STATUSES.failed;
}

type LabelledValueProps = { label: string; text: string; tone?: Tone; isColumn?: boolean };

function LabelledValue({
  label,
  text,
  tone = "neutral",
  isColumn,
}: LabelledValueProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={[styles.value(tone), isColumn && styles.fill]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text
        selectable
        variant="codeSmall"
        color={text === "" ? "textSecondary" : "textPrimary"}
        numberOfLines={MAX_VISIBLE_LINE_COUNT}
      >
        {text === "" ? "(nothing)" : text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 8 },
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
  sideBySide: { flexDirection: "row", gap: 8 },
  stacked: { gap: 8 },
  value: (tone: Tone) => ({
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 10,
    borderCurve: "continuous",
    backgroundColor: theme.colors[TONE_COLORS[tone].fill],
  }),
}));
