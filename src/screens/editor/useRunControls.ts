import { useState } from "react";

import { readsStandardInput } from "../../domain/java/standardInput";
import { matchQuickRunFileName } from "../../state/projects/fileActions";
import { getLoadedFiles } from "../../state/projects/projectStore";
import { getRunConfig } from "../../state/projects/runConfigs";
import { startRun } from "../../state/runs/runActions";
import { runAction } from "../../ui/overlays/toasts";
import { wrapBareStatements } from "./quickRunCommands";
import type { WorkspaceState } from "./useWorkspace";

/** "offerInput" opens before a run that would read empty input; "addInput" after one that did. */
export type RunSettingsMode = "settings" | "offerInput" | "addInput";

export type RunControls = {
  isConsoleOpen: boolean;
  setIsConsoleOpen: (isOpen: boolean) => void;
  settingsMode: RunSettingsMode | null;
  setSettingsMode: (mode: RunSettingsMode | null) => void;
  requestRun: () => void;
  /** Runs from the Run Settings sheet, where the user has already seen the input field. */
  runFromSettings: () => void;
};

function isMissingInput(projectId: string): boolean {
  return (
    getRunConfig(projectId).stdin === "" &&
    getLoadedFiles(projectId).some(
      ({ path, content }) => path.endsWith(".java") && readsStandardInput(content),
    )
  );
}

export function useRunControls(workspace: WorkspaceState): RunControls {
  const { projectId, editorRef } = workspace;
  const [isConsoleOpen, setIsConsoleOpen] = useState(false);
  const [settingsMode, setSettingsMode] = useState<RunSettingsMode | null>(null);
  const [hasDeclinedInput, setHasDeclinedInput] = useState(false);

  function runProject(shouldOfferInput: boolean): void {
    runAction("Could not start the run", async () => {
      editorRef.current?.blur();
      await editorRef.current?.flush();
      await wrapBareStatements(workspace);
      if (shouldOfferInput && isMissingInput(projectId)) return setSettingsMode("offerInput");
      matchQuickRunFileName(projectId);
      if ((await startRun(projectId)) !== "limitReached") setIsConsoleOpen(true);
    });
  }

  function runFromSettings(): void {
    setHasDeclinedInput(isMissingInput(projectId));
    setSettingsMode(null);
    runProject(false);
  }

  return {
    isConsoleOpen,
    setIsConsoleOpen,
    settingsMode,
    setSettingsMode,
    requestRun: () => runProject(!hasDeclinedInput),
    runFromSettings,
  };
}
