import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";

import type { Exercise } from "../../domain/content/types";
import { type CheckRun, recordExerciseSolved, runChecks } from "../../state/exercises";
import { playLightHaptic } from "../../ui/haptics";
import { runAction } from "../../ui/overlays/toasts";
import { describeCheckRun } from "./describeCheckRun";

type Checks = {
  checkRun: CheckRun | null;
  isChecking: boolean;
  startChecks: () => Promise<void>;
  clearChecks: () => void;
};

/** The latest check run. Starting another, clearing or unmounting cancels the one in progress. */
export function useChecks(exercise: Exercise): Checks {
  const [checkRun, setCheckRun] = useState<CheckRun | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function clearChecks(): void {
    controllerRef.current?.abort();
    setCheckRun(null);
    setIsChecking(false);
  }

  async function startChecks(): Promise<void> {
    clearChecks();
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsChecking(true);
    const result = await runChecks(exercise, controller.signal);
    if (controller.signal.aborted) return;

    setCheckRun(result);
    setIsChecking(false);
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility(describeCheckRun(result));
    if (result.isPassed) {
      runAction("Could not save your progress", () => recordExerciseSolved(exercise));
    }
  }

  return { checkRun, isChecking, startChecks, clearChecks };
}
