import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { describeRunSummary, summarizeRun } from "../../domain/run/runSummary";
import { runCompletions } from "../../state/runs/runStore";
import { playLightHaptic } from "../../ui/haptics";
import { getFailureNotice } from "./RunNotices";

/** Announces each result of the project's runs to screen readers, with a light haptic. */
export function useResultFeedback(projectId: string): void {
  useEffect(
    () =>
      runCompletions.subscribe((record) => {
        if (record.projectId !== projectId) return;
        playLightHaptic();
        AccessibilityInfo.announceForAccessibility(
          record.status === "failed"
            ? getFailureNotice(record.failure).title
            : describeRunSummary(summarizeRun(record)).label,
        );
      }),
    [projectId],
  );
}
