import { useValue } from "@legendapp/state/react";
import { useEffect, useMemo, useRef } from "react";

import { findCurrentPosition } from "../../domain/explanations/sourcePosition";
import { type RunDiagnostic, type RunRecord } from "../../domain/run/runRecord";
import type { RunSummary } from "../../domain/run/runSummary";
import { findLoadedFiles } from "../projects/projectStore";
import { findRunRecord, loadRunRecord, runSummaries$ } from "./runStore";

function isEqualIgnoringOutput(left: RunRecord | undefined, right: RunRecord | undefined): boolean {
  if (!left || !right) return false;
  const hasOutput = left.output.length > 0 && right.output.length > 0;
  return hasOutput && left.id === right.id && left.status === right.status;
}

function useLoadRunRecord(projectId: string): void {
  useEffect(() => {
    loadRunRecord(projectId).catch((error: unknown) => {
      console.warn(`the last run of project ${projectId} was not loaded`, error);
    });
  }, [projectId]);
}

/**
 * The project's current or last run. While it is active, output after the first does not update the
 * result: a component that draws output subscribes to its own part of `findRunRecord`.
 */
export function useRunRecord(projectId: string): RunRecord | undefined {
  useLoadRunRecord(projectId);
  const lastRecordRef = useRef<RunRecord>(undefined);
  return useValue(() => {
    const record = findRunRecord(projectId);
    if (!isEqualIgnoringOutput(record, lastRecordRef.current)) lastRecordRef.current = record;
    return lastRecordRef.current;
  });
}

/**
 * The last run's diagnostics for the editor's gutter, without those whose line was edited before
 * the caller mounted. The array keeps its identity while the user types.
 */
export function useRunDiagnostics(projectId: string): RunDiagnostic[] {
  useLoadRunRecord(projectId);
  const diagnostics = useValue(() => findRunRecord(projectId)?.diagnostics);
  const areFilesLoaded = useValue(() => findLoadedFiles(projectId) !== undefined);
  return useMemo(() => {
    if (!diagnostics || !areFilesLoaded) return [];
    return diagnostics.flatMap((diagnostic) => {
      const position = findCurrentPosition(diagnostic, findLoadedFiles(projectId) ?? []);
      return position ? [{ ...diagnostic, line: position.line }] : [];
    });
  }, [diagnostics, areFilesLoaded, projectId]);
}

export function useLastRunSummary(projectId: string): RunSummary | undefined {
  return useValue(() => {
    const summary = runSummaries$[projectId]?.get();
    return summary && { ...summary };
  });
}
