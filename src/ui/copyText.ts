import { setStringAsync } from "expo-clipboard";

import { runAction, showToast } from "./overlays/toasts";

export function copyText(text: string, confirmation = "Copied"): void {
  runAction("Could not copy", async () => {
    await setStringAsync(text);
    showToast(confirmation);
  });
}
