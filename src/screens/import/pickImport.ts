import { router } from "expo-router";

import { getServices } from "../../services/services";
import { ensureProjectAllowed } from "../../state/limits";
import { registerImport } from "../../state/projects/imports";
import { listProjects } from "../../state/projects/projectStore";
import { runAction } from "../../ui/overlays/toasts";

export function pickImport(navigation: "push" | "replace"): void {
  if (!ensureProjectAllowed(listProjects().length)) return;
  runAction("Could not open that file", async () => {
    const files = await getServices().fileTransfer.pickFiles();
    if (files.length === 0) return;
    router[navigation]({
      pathname: "/import",
      params: { importId: registerImport(async () => files) },
    });
  });
}
