import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { RunRecord } from "../../domain/run/runRecord";
import { listPhaseSteps, type PhaseStep } from "../../domain/run/runSummary";
import { Icon, type IconName } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { type ColorRole, radius, spacing } from "../../ui/theme";
import { TONE_COLORS, type Tone } from "../../ui/tones";

/** A narrower screen drops one chip, so that one row suffices: the last while queued, then the first. */
const MIN_WIDTH_FOR_ALL_CHIPS = 360;

const STEP_APPEARANCES: Record<
  PhaseStep["state"],
  { icon: IconName | null; tone: Tone; description: string }
> = {
  pending: { icon: null, tone: "neutral", description: "not reached" },
  active: { icon: "ellipsis-horizontal", tone: "accent", description: "in progress" },
  passed: { icon: "checkmark", tone: "success", description: "passed" },
  failed: { icon: "close", tone: "danger", description: "failed" },
  stopped: { icon: "remove", tone: "warning", description: "stopped" },
};

export function PhaseChips({ status, phase }: Pick<RunRecord, "status" | "phase">): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ALL_CHIPS;
  const allSteps = listPhaseSteps({ status, phase });
  const hiddenIndex = status === "queued" ? allSteps.length - 1 : 0;
  const steps = isNarrow ? allSteps.filter((_step, index) => index !== hiddenIndex) : allSteps;
  return (
    <View role="list" aria-label="Run progress" style={styles.row}>
      {steps.map((step) => (
        <PhaseChip key={step.label} step={step} isResult={step === allSteps.at(-1)} />
      ))}
    </View>
  );
}

function PhaseChip({ step, isResult }: { step: PhaseStep; isResult: boolean }): ReactElement {
  const { icon, tone, description } = STEP_APPEARANCES[step.state];
  const isPending = step.state === "pending";
  const isTinted = isResult || step.state === "active";
  const { fill, content } = TONE_COLORS[isTinted ? tone : "neutral"];
  const label = isResult && !isPending ? step.label : `${step.label}, ${description}`;
  return (
    <View
      accessible
      role="listitem"
      aria-label={label}
      style={styles.chip(isPending ? null : fill)}
    >
      {icon && !isResult && <Icon name={icon} size={13} color={TONE_COLORS[tone].content} />}
      <Text
        variant="captionStrong"
        color={isPending ? "textTertiary" : content}
        maxFontSizeMultiplier={1.4}
      >
        {step.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 4,
    paddingHorizontal: spacing.screen,
    paddingBottom: 10,
  },
  chip: (fill: ColorRole | null) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.pill,
    backgroundColor: fill ? theme.colors[fill] : "transparent",
  }),
}));
