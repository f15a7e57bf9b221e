import { loadAsync } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { storageProblems } from "../../services/storage/storageProblems";
import { settings$ } from "../../state/settings";
import { initializeApp } from "../../state/startUp";
import { fontAssets } from "../../ui/fontAssets";
import { applyTheme } from "./applyTheme";
import { showStorageProblem } from "./showStorageProblem";

// Start-up runs once per process. Repeating it after a crash screen would replace unsaved edits.
let hasStarted = false;

async function startUpOnce(): Promise<void> {
  if (hasStarted) return;
  storageProblems.subscribe(showStorageProblem);
  await Promise.all([loadAsync(fontAssets), initializeApp()]);
  applyTheme(settings$.theme.peek());
  settings$.theme.onChange(({ value }) => applyTheme(value));
  hasStarted = true;
}

/** Returns true once the app can render. A failure is thrown to the error boundary. */
export function useStartUp(): boolean {
  const [isReady, setIsReady] = useState(hasStarted);
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    void startUpOnce()
      .then(() => setIsReady(true), setFailure)
      .finally(hideSplashScreen);
  }, []);

  if (failure !== undefined) throw failure;
  return isReady;
}
