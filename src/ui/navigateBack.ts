import { router } from "expo-router";

/** Leaves the current screen. After a deep link there may be none beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
