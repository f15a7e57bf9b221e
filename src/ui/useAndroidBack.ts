import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isActive`, Android's back action calls `onBack` and does not leave the screen. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const navigation = use(NavigationContext);
  const handleBackPress = useEffectEvent(() => {
    // A screen stays mounted under the next one, and must not consume that one's back action.
    if (navigation?.isFocused() === false) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isActive || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
