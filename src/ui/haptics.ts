import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export function playLightHaptic(): void {
  // Feedback is optional: hardware without a vibrator rejects the call.
  impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) => {
    console.warn("impactAsync() rejected", error);
  });
}
